import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type MapView from 'react-native-maps';
import type { MapSurfaceProps } from '@/types/map';
import { logged } from '@/utils/log';
import { network } from '../network';
import { toCamera, toPoint } from './coordinates';

/**
 * Gives the map view's key and camera props. Google's map cannot be told to retry its tiles, so
 * each reconnection changes the key, and the new map starts where the old one was.
 */
export function useNativeCamera({
  ref,
  initialCamera,
  onCameraChange,
}: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const ready = useRef(false);
  const latest = useRef(initialCamera);
  const [start, setStart] = useState({ key: 0, camera: initialCamera });

  useEffect(() => {
    let wasOffline = false;
    return network.subscribe(({ online }) => {
      if (online && wasOffline) {
        ready.current = false;
        setStart(({ key }) => ({ key: key + 1, camera: latest.current }));
      }
      wasOffline = !online;
    });
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveTo(camera, { animated } = { animated: true }) {
        latest.current = camera;
        // Android drops a move made before the map is ready, so that one waits.
        if (ready.current) {
          map.current?.[animated ? 'animateCamera' : 'setCamera'](
            toCamera(camera),
          );
        }
      },
    }),
    [],
  );

  function onMapReady() {
    ready.current = true;
    if (latest.current !== start.camera) {
      map.current?.setCamera(toCamera(latest.current));
    }
  }

  async function onRegionChangeComplete() {
    if (!ready.current) {
      return;
    }
    // The event has no zoom in it. Asking fails when the map has just left the screen.
    const camera = await map.current?.getCamera().catch(logged('map.camera'));
    if (camera?.zoom !== undefined) {
      latest.current = { ...toPoint(camera.center), zoom: camera.zoom };
      onCameraChange?.(latest.current);
    }
  }

  return {
    key: start.key,
    cameraProps: {
      ref: map,
      initialCamera: toCamera(start.camera),
      onMapReady,
      onRegionChangeComplete,
    },
  };
}
