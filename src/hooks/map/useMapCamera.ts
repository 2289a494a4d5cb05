import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { cameraFitting, PIN_ROOM } from '@/rules/map/viewport';
import { useIsStill } from '@/theme';
import type { Point, Size } from '@/types/geo';
import type { MapCamera, MapHandle } from '@/types/map';
import type { Viewport } from '@/types/pins';
import { keepUnchanged } from '@/utils/keepUnchanged';

/** Where a map looks. It has no viewport until it has been laid out and moved somewhere, unless one is `expected`. */
export function useMapCamera(margins = PIN_ROOM, expected?: Viewport) {
  const handle = useRef<MapHandle>(null);
  const [size, setSize] = useState(expected?.size ?? null);
  const [camera, setCamera] = useState(expected?.camera ?? null);
  const smooth = !useIsStill();

  const frame = useRef<View>(null);
  const resize = useLatestCallback(({ width, height }: Size) => {
    if (width && height && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  });
  // `onLayout` comes a frame or two later, and the pins wait for the size.
  useLayoutEffect(() => {
    if (frame.current) {
      resize(frame.current.getBoundingClientRect());
    }
  }, [resize]);

  function moveTo(target: MapCamera, animated = smooth) {
    if (!animated || !camera) {
      setCamera(known => keepUnchanged(known, target));
    }
    handle.current?.moveTo(target, { animated });
  }

  return {
    handle,
    size,
    viewport: useMemo(() => camera && size && { camera, size }, [camera, size]),
    /** The props of the view that the map fills. */
    frame: {
      ref: frame,
      onLayout: (event: LayoutChangeEvent) => resize(event.nativeEvent.layout),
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
