import { NEXT_DOOR_METRES } from '@/constants/roll';
import { MINUTE } from '@/constants/time';
import type { PlaceChoice } from '@/types/journal';
import type { RollDish, RollMeal } from '@/types/roll';
import { metresBetween } from '../geo';
import { choiceKey, idFromName, isDroppedPin } from '../places/placeIdentity';

const pinName = ({ lat, lng, name }: PlaceChoice) =>
  `pin:${lat},${lng}:${JSON.stringify(name)}`;

export const isOnePlace = (a: PlaceChoice, b: PlaceChoice): boolean =>
  (choiceKey(a) ?? pinName(a)) === (choiceKey(b) ?? pinName(b));

/** Gives a dropped pin an id from its spot and name, so that the dishes that share it become one place. */
export const withPinId = (place: PlaceChoice): PlaceChoice =>
  isDroppedPin(place)
    ? { ...place, placeId: idFromName(pinName(place)) }
    : place;

/** A meal's pin, if it has no place but that of its photos. */
export const barePinOf = ({ lead }: RollMeal) =>
  lead.placeSetBy === 'photo' && !lead.place?.name ? lead.place : null;

/** Whether a meal has only such a pin, close enough to `place` to have been there. */
export function mayHaveBeenAt(meal: RollMeal, place: PlaceChoice): boolean {
  const pin = barePinOf(meal);
  return !!place.name && !!pin && metresBetween(pin, place) <= NEXT_DOOR_METRES;
}

/** By meal id: a place that the user chose for another meal at the same spot. */
export function placeOffers(meals: readonly RollMeal[]) {
  const chosen = meals.flatMap(({ lead }) =>
    lead.placeSetBy === 'user' && lead.place ? [lead.place] : [],
  );
  return new Map(
    meals.map(meal => [
      meal.id,
      chosen.find(place => mayHaveBeenAt(meal, place)),
    ]),
  );
}

/** Where the roll was at the nearest time: a start for looking, never the dish's place. */
export function placeAroundThen(dish: RollDish, dishes: readonly RollDish[]) {
  // By the clock on the wall, since a photo with no position may have no zone either.
  const reading = ({ time }: RollDish) =>
    time.eatenAt + time.utcOffset * MINUTE;
  const apart = (other: RollDish) => Math.abs(reading(other) - reading(dish));
  const placed = dishes.filter(other => other.place);
  return placed.sort((a, b) => apart(a) - apart(b))[0]?.place ?? null;
}
