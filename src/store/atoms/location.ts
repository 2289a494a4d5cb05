import { atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import type { LocationAccess, PositionFix } from '@/types/platform';

export const locationAccessAtom = atom<LocationAccess>('undetermined');

/** The latest fix, however old. Null without access. */
export const positionAtom = atom<PositionFix | null>(null);

/** The position to about 10 m and nothing else, so that a fresh fix on one spot asks the same question. */
export const roughPositionAtom = selectAtom(
  positionAtom,
  fix =>
    fix && { lat: Number(fix.lat.toFixed(4)), lng: Number(fix.lng.toFixed(4)) },
  (one, other) => one?.lat === other?.lat && one?.lng === other?.lng,
);

export const isLocatedAtom = atom(get => !!get(positionAtom));
