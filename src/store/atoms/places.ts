import { atom } from 'jotai/vanilla';
import { EVERY_PLACE } from '@/rules/places/listing';

export const placeChoicesAtom = atom(EVERY_PLACE);
