import { atom } from 'jotai/vanilla';
import { EVERY_PLACE } from '@/rules/places/listing';
import type { PlaceDraft } from '@/types/drafts';

export const placeChoicesAtom = atom(EVERY_PLACE);

/** What was typed in a form that went away unasked, until the form has it again. */
export const interruptedFormAtom = atom<PlaceDraft | null>(null);
