import { useRef, useState } from 'react';
import { metresBetween } from '@/rules/geo';
import type { Point } from '@/types/geo';
import type { MapCamera, MapHandle } from '@/types/map';

/** A map reports its centre only to the nearest pixel. */
const ROUNDING_METRES = 5;
/** Further out than this, the middle of the map is nowhere in particular. */
const MIN_SEARCH_ZOOM = 8;

const pointOf = ({ lat, lng }: Point): Point => ({ lat, lng });

/** The picker's map. Its middle is "here", for the list and for a dropped pin. */
export function usePickerCamera(start: MapCamera) {
  const handle = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(start);
  const [beforeGlance, setBeforeGlance] = useState<MapCamera | null>(null);
  const searched = beforeGlance ?? camera;

  function moveTo(target: MapCamera) {
    setBeforeGlance(null);
    setCamera(target);
    handle.current?.moveTo(target, { animated: false });
  }

  return {
    handle,
    camera,
    near: searched.zoom >= MIN_SEARCH_ZOOM ? pointOf(searched) : null,
    moveTo,
    /** A move that `glanceBack` undoes, and that the list does not follow. */
    glanceAt(target: MapCamera) {
      moveTo(target);
      setBeforeGlance(searched);
    },
    glanceBack: () => beforeGlance && moveTo(beforeGlance),
    stay: () => setBeforeGlance(null),
    onCameraChange: (next: MapCamera) =>
      setCamera(last =>
        metresBetween(last, next) < ROUNDING_METRES
          ? { ...last, zoom: next.zoom }
          : next,
      ),
  };
}
