import { SAME_PLACE_METRES } from '@/constants/limits';
import { pinChoice } from '@/rules/places/placeIdentity';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import type { Core } from '../core';
import { suggestPlaces } from './suggestPlaces';

/** The one saved place, or else the one venue, where a photo was taken. Among several it is a pin, since the nearest is often wrong. */
export async function guessPlaceOfPhoto(
  core: Core,
  position: Point,
): Promise<PlaceChoice> {
  const { suggestions } = await suggestPlaces(core, {
    near: position,
    query: '',
  });
  const inside = suggestions.filter(
    ({ metres }) => metres !== null && metres <= SAME_PLACE_METRES,
  );
  const saved = inside.filter(place => place.saved);
  const [only, another] = saved.length ? saved : inside;
  return only && !another ? only : pinChoice(position);
}
