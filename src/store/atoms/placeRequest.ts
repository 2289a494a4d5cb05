import { atom } from 'jotai/vanilla';
import type { PlaceChoice } from '@/types/journal';
import type { PlaceRequest } from '@/types/venues';

interface OpenPlaceRequest extends PlaceRequest {
  /** Only the first answer counts. */
  answer(choice: PlaceChoice | null): void;
}

/** What the place picker was opened for. A route's params cannot carry the callback. */
export const placeRequestAtom = atom<OpenPlaceRequest | null>(null);
