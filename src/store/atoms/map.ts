import { atom } from 'jotai/vanilla';
import { filtersPins } from '@/rules/places/listing';
import type { Point } from '@/types/geo';
import type { PinFilter } from '@/types/pins';

export const NO_PIN_FILTER: PinFilter = {
  tagKeys: [],
  shelf: null,
  cuisine: null,
};

export const pinFilterAtom = atom(NO_PIN_FILTER);

export const mapCentreAtom = atom<Point | null>(null);

/** Set when a pin has been added, for the map to bring it into view. */
export const newPinAtom = atom<Point | null>(null);

/** Set for the map to take this filter, and go to its city. */
export const wantedPinsAtom = atom<PinFilter | null>(null);

const wantsAreasAtom = atom(false);

/** Whether the map shows the mean rating of each area in place of its pins. A filter brings the pins back. */
export const mapByAreaAtom = atom(
  get => get(wantsAreasAtom) && !filtersPins(get(pinFilterAtom)),
  (_get, set, wanted: boolean) => {
    set(wantsAreasAtom, wanted);
    set(pinFilterAtom, NO_PIN_FILTER);
  },
);
