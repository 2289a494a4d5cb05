import { useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { cameraFitting, PIN_ROOM } from '@/rules/map/viewport';
import type { Point, Size } from '@/types/geo';
import type { MapCamera, MapHandle } from '@/types/map';

/** Where a map looks. It has no viewport until it has been laid out and moved somewhere. */
export function useMapCamera(margins = PIN_ROOM) {
  const handle = useRef<MapHandle>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const smooth = !useReducedMotion();

  function moveTo(target: MapCamera, animated = smooth) {
    if (!animated || !camera) {
      setCamera(target);
    }
    handle.current?.moveTo(target, { animated });
  }

  return {
    handle,
    size,
    viewport: useMemo(() => camera && size && { camera, size }, [camera, size]),
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      if (layout.width && layout.height) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
    onCameraChange: setCamera,
    moveTo,
    /** Shows all the points, clear of whatever floats over the map. */
    fit(
      points: Point[],
      { maxZoom, animated }: { maxZoom?: number; animated?: false } = {},
    ) {
      if (size && points.length) {
        moveTo(cameraFitting(points, size, maxZoom, margins), animated);
      }
    },
  };
}

export type MapCameraState = ReturnType<typeof useMapCamera>;
