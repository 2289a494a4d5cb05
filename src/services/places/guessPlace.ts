import { SAME_PLACE_METRES } from '@/constants/limits';
import { pinChoice } from '@/rules/placeIdentity';
import { placeAtFix } from '@/rules/forms/preselect';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import type { PositionFix } from '@/types/platform';
import type { Core } from '../core';
import { placesUnderPin, suggestPlaces } from './suggestPlaces';

export async function guessPlaceHere(core: Core, fix: PositionFix) {
  const open = (await placesUnderPin(core, fix)).filter(
    place => !place.saved?.closed,
  );
  return placeAtFix(fix, open, core.device.clock.now());
}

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
