import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, type View } from 'react-native';
import type MapView from 'react-native-maps';
import { focusView } from '@/components/ui/lastPressed';
import type { MapCamera, MapSurfaceProps } from '@/types/map';
import { logged } from '@/utils/log';
import { network } from '../network';
import { toCamera, toPoint } from './coordinates';

/** Gives the map view's key and camera props. A new key makes a new map, which starts where the old one was. */
export function useNativeCamera(
  { ref, initialCamera, onCameraChange }: MapSurfaceProps,
  focused: boolean,
) {
  const map = useRef<MapView>(null);
  const frame = useRef<View>(null);
  const ready = useRef(false);
  const leftUnready = useRef(false);
  const latest = useRef(initialCamera);
  const [start, setStart] = useState({ key: 0, camera: initialCamera });
  const [earlyCamera, setEarlyCamera] = useState<MapCamera | null>(
    initialCamera,
  );

  // Android drops a move made before the map is ready. On iOS the camera works from the start.
  const hasCamera = () => ready.current || Platform.OS === 'ios';

  function note(camera: MapCamera) {
    latest.current = camera;
    if (!ready.current) {
      setEarlyCamera(camera);
    }
  }

  function renew() {
    ready.current = false;
    setEarlyCamera(latest.current);
    setStart(({ key }) => ({ key: key + 1, camera: latest.current }));
  }

  // Google's map cannot be told to retry its tiles.
  useEffect(() => {
    let wasOffline = false;
    return network.subscribe(({ online }) => {
      if (online && wasOffline) {
        renew();
      }
      wasOffline = !online;
    });
  }, []);

  // On Android, a map that left the screen before it was ready never draws a pin again.
  useEffect(() => {
    if (focused && leftUnready.current) {
      renew();
    }
    leftUnready.current = !focused && !hasCamera();
  }, [focused]);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(camera, { animated } = { animated: true }) {
        note(camera);
        if (hasCamera()) {
          map.current?.[
            animated && ready.current ? 'animateCamera' : 'setCamera'
          ](toCamera(camera));
        }
      },
      focus: () => focusView(frame.current),
    }),
    [],
  );

  const holdStill = () => map.current?.setCamera(toCamera(latest.current));

  function onMapReady() {
    ready.current = true;
    setEarlyCamera(null);
    if (latest.current !== start.camera) {
      holdStill();
    }
  }

  async function onRegionChangeComplete() {
    if (!hasCamera()) {
      return;
    }
    // The event has no zoom in it. Asking fails when the map has just left the screen.
    const camera = await map.current?.getCamera().catch(logged('map.camera'));
    if (camera?.zoom !== undefined) {
      note({ ...toPoint(camera.center), zoom: camera.zoom });
      onCameraChange?.(latest.current);
    }
  }

  return {
    key: start.key,
    /** For the view around the map. */
    frame,
    /** Where the map is, for as long as it is not ready. */
    earlyCamera,
    holdStill,
    cameraProps: {
      ref: map,
      initialCamera: toCamera(start.camera),
      onMapReady,
      onRegionChangeComplete,
    },
  };
}
