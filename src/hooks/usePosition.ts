import { useAtomValue } from 'jotai';
import { metresBetween } from '@/rules/geo';
import { distanceLabel } from '@/rules/labels';
import { locate } from '@/services/location';
import {
  isLocatedAtom,
  positionAtom,
  roughPositionAtom,
} from '@/store/atoms/location';
import type { Point } from '@/types/geo';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';
import { usePreference } from './usePreferences';

/** The latest fix. Each new one renders again, so prefer the two below. */
export const useFix = () => useAtomValue(positionAtom);
export const useRoughPosition = () => useAtomValue(roughPositionAtom);
export const useIsLocated = () => useAtomValue(isLocatedAtom);

/** Gives a function that gets a fresh fix, asking for permission if need be, and says so when there is none. */
export function useFindUser() {
  const core = useCore();
  const { toast } = useFeedback();
  return async () => {
    const fix = await locate(core, { ask: true });
    if (!fix) {
      toast({ tone: 'warning', text: 'Your location is not available.' });
    }
    return fix;
  };
}

/** Gives how far a point is from the user, in their unit, or null without a position. */
export function useDistanceLabel() {
  const position = useRoughPosition();
  const unit = usePreference('distanceUnit');
  return (point: Point) =>
    position && distanceLabel(metresBetween(position, point), unit);
}
