import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { metresBetween } from '@/rules/geo';
import { locate } from '@/services/location';
import { locationAccessAtom, positionAtom } from '@/store/atoms/location';
import type { Point } from '@/types/geo';
import { distanceLabel } from '@/rules/labels';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';
import { usePreference } from './usePreferences';

export function usePosition() {
  const core = useCore();
  const { toast } = useFeedback();
  const refresh = useCallback(() => locate(core, { ask: true }), [core]);
  return {
    position: useAtomValue(positionAtom),
    access: useAtomValue(locationAccessAtom),
    /** Gets a fresh fix, asking for permission if that has never been asked. */
    refresh,
    /** The same, for a "My location" button: it says so when there is no fix. */
    async findUser() {
      const fix = await refresh();
      if (!fix) {
        toast({ tone: 'warning', text: 'Your location is not available.' });
      }
      return fix;
    },
  };
}

/** Gives how far a point is from the user, in their unit, or null without a position. */
export function useDistanceLabel() {
  const position = useAtomValue(positionAtom);
  const unit = usePreference('distanceUnit');
  return useCallback(
    (point: Point) =>
      position && distanceLabel(metresBetween(position, point), unit),
    [position, unit],
  );
}
