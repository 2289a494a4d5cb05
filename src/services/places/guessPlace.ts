import { SAME_PLACE_METRES } from '@/constants/limits';
import { pinChoice } from '@/rules/places/placeIdentity';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import type { Core } from '../core';
import { suggestPlaces } from './suggestPlaces';

/** The saved place, or else the venue, that a photo was taken in; failing both, a pin. */
export async function guessPlaceOfPhoto(
  core: Core,
  position: Point,
): Promise<PlaceChoice> {
  const { suggestions } = await suggestPlaces(core, {
    near: position,
    query: '',
  });
  const inside = suggestions.find(
    ({ metres }) => metres !== null && metres <= SAME_PLACE_METRES,
  );
  return inside ?? pinChoice(position);
}
