import { atom } from 'jotai/vanilla';
import { EVERY_PLACE } from '@/rules/places/listing';
import type { PlaceDraft } from '@/types/drafts';

export const placeChoicesAtom = atom(EVERY_PLACE);

/** What a killed app left typed, until its form has it again. */
export const interruptedFormAtom = atom<PlaceDraft | null>(null);
