import { useAtom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { metresBetween } from '@/rules/geo';
import {
  cameraAt,
  cameraFitting,
  isWellInView,
  PIN_ROOM,
  STREET_ZOOM,
} from '@/rules/map/viewport';
import { nearestPins, openingCamera } from '@/services/places/mapView';
import { positionAtom } from '@/store/atoms/location';
import {
  mapCentreAtom,
  newPinAtom,
  NO_PIN_FILTER,
  pinFilterAtom,
} from '@/store/atoms/map';
import type { Point, Size } from '@/types/geo';
import type { MapCamera, MapHandle } from '@/types/map';
import type { PinFilter } from '@/types/pins';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

const UNMOVED_METRES = 10;
const UNREADABLE = 'Your pins could not be read.';

function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width && layout.height) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size, onLayout] as const;
}

/** Where the home map looks, and every reason that it moves by itself. */
export function useMapCamera() {
  const { journal, store } = useCore();
  const { attempt } = useFeedback();
  const handle = useRef<MapHandle>(null);
  const opened = useRef<MapCamera>(null);
  const [size, onLayout] = useLayoutSize();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [newPin, setNewPin] = useAtom(newPinAtom);
  const position = useAtomValue(positionAtom);
  const smooth = !useReducedMotion();
  const viewport = useMemo(
    () => camera && size && { camera, size },
    [camera, size],
  );

  function moveTo(target: MapCamera, animated = smooth) {
    if (!animated) {
      setCamera(target);
    }
    handle.current?.moveTo(target, { animated });
  }

  // A first fix that comes late moves the map only if the user has not.
  const open = useEffectEvent(() => {
    const unmoved =
      !camera ||
      !opened.current ||
      metresBetween(camera, opened.current) < UNMOVED_METRES;
    if (size && unmoved) {
      void attempt(UNREADABLE, async () => {
        opened.current = await openingCamera(
          journal,
          NO_PIN_FILTER,
          position,
          size,
        );
        moveTo(opened.current, false);
      });
    }
  });
  const [measured, located] = [!!size, !!position];
  useEffect(() => open(), [measured, located]);

  const reveal = useEffectEvent((pin: Point) => {
    setNewPin(null);
    store.set(pinFilterAtom, NO_PIN_FILTER);
    if (
      viewport &&
      !(
        isWellInView(viewport, pin, PIN_ROOM) &&
        viewport.camera.zoom > STREET_ZOOM - 3
      )
    ) {
      moveTo(cameraAt(pin), false);
    }
  });
  useEffect(() => (newPin ? reveal(newPin) : undefined), [newPin]);

  useEffect(() => store.set(mapCentreAtom, camera), [store, camera]);

  /** Filters the pins, and goes to the nearest matches if none is in view. */
  function applyFilter(filter: PinFilter) {
    store.set(pinFilterAtom, filter);
    if (viewport && (filter.wishesOnly || filter.tagKeys.length)) {
      void attempt(UNREADABLE, async () => {
        const pins = await nearestPins(journal, filter, viewport.camera);
        if (
          pins.length &&
          !pins.some(pin => isWellInView(viewport, pin, PIN_ROOM))
        ) {
          moveTo(cameraFitting(pins, viewport.size));
        }
      });
    }
  }

  return {
    handle,
    viewport,
    onLayout,
    onCameraChange: setCamera,
    moveTo,
    applyFilter,
  };
}
