import { atom } from 'jotai/vanilla';

/** Rises after every committed change, so that mounted queries run again. */
export const journalRevisionAtom = atom(0);
