import { atom } from 'jotai/vanilla';

/** The month, as `YYYY-MM`, that the Journal starts from. Null is the latest. */
export const timelineMonthAtom = atom<string | null>(null);

export const choosingMonthAtom = atom(false);
