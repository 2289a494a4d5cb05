import { atom } from 'jotai/vanilla';
import { preferencesAtom } from './preferences';

/** Whether the owner has proved who they are since the app last left the screen. */
export const ownerPresentAtom = atom(false);

export const lockedAtom = atom(
  get => get(preferencesAtom).lockJournal && !get(ownerPresentAtom),
);
