import { MAX_NAME_LENGTH, MAX_PHOTOS } from '@/constants/limits';
import { NEXT_DOOR_METRES } from '@/constants/roll';
import type { SetBy } from '@/types/drafts';
import type { DishSuggestion } from '@/types/food';
import type { PlaceChoice } from '@/types/journal';
import type { MealTime } from '@/types/records';
import type { RollMeal, RollPhoto } from '@/types/roll';
import { fitsLength, singleLine } from '@/utils/text';
import { blankForm } from '../forms/entryForm';
import { metresBetween } from '../geo';
import { idFromName, isDroppedPin } from '../placeIdentity';
import { centralPosition, oldestFirst, takenAt } from './grouping';

/** `now` is only where the date picker starts for undated photos. */
export function mealOfPhotos(
  id: string,
  photos: RollPhoto[],
  place: PlaceChoice | null,
  now: MealTime,
): RollMeal {
  const time = oldestFirst(photos)[0]?.time;
  return {
    ...blankForm(id, time ?? now),
    timeSetBy: time ? 'photo' : 'default',
    place,
    placeSetBy: place ? 'photo' : 'default',
    photos,
    dishSetBy: 'default',
    skipped: false,
  };
}

/** By the photos' own times, so that correcting a date does not move its meal. */
export const inOrderTaken = (meals: readonly RollMeal[]): RollMeal[] =>
  meals
    .map(meal => ({ meal, start: Math.min(...meal.photos.map(takenAt)) }))
    .sort((a, b) => a.start - b.start)
    .map(({ meal }) => meal);

export const isDated = (meal: RollMeal) => meal.timeSetBy !== 'default';

/** Where the roll was at the nearest time: a start for looking, never the meal's place. */
export function placeAroundThen(meal: RollMeal, meals: readonly RollMeal[]) {
  const apart = ({ time }: RollMeal) =>
    Math.abs(time.eatenAt - meal.time.eatenAt);
  const placed = meals.filter(other => other.place);
  return placed.sort((a, b) => apart(a) - apart(b))[0]?.place ?? null;
}

/** What a meal needs before it can be saved, in words. */
export function stillNeeded(meal: RollMeal): string[] {
  const name = singleLine(meal.dishName);
  return [
    !name && 'a name',
    !fitsLength(name, MAX_NAME_LENGTH) && 'a shorter name',
    !meal.place && 'a place',
    !isDated(meal) && 'a date',
    !meal.rating && 'a rating',
  ].filter(need => need !== false);
}

export const isReady = (meal: RollMeal): boolean =>
  !meal.skipped && !stillNeeded(meal).length;

const NO_DISH: DishSuggestion = { dish: '', kcal: null };

/** Calories go with the name that they were estimated for. */
export const withDish = (
  meal: RollMeal,
  dishSetBy: SetBy,
  { dish, kcal } = NO_DISH,
): RollMeal => ({
  ...meal,
  dishSetBy,
  dishName: dish,
  calories: String(kcal ?? ''),
  caloriesSource: kcal === null ? 'none' : 'suggested',
});

/** A suggestion goes with the cover that it was made from. */
export function withPhotos(meal: RollMeal, photos: RollPhoto[]): RollMeal {
  const keepsDish =
    meal.dishSetBy === 'user' || photos[0]?.id === meal.photos[0]?.id;
  return { ...(keepsDish ? meal : withDish(meal, 'default')), photos };
}

/** `fresh` is a part as its own photos describe it. The part that keeps the meal's id keeps its dish and rating. */
export function asPartOf(whole: RollMeal, fresh: RollMeal): RollMeal {
  const from = centralPosition(whole.photos);
  const to = centralPosition(fresh.photos);
  const movedOn = from && to && metresBetween(from, to) > NEXT_DOOR_METRES;
  const { place, placeSetBy } = movedOn ? fresh : whole;
  const { time, timeSetBy } = whole.timeSetBy === 'user' ? whole : fresh;
  return {
    ...(fresh.id === whole.id ? withPhotos(whole, fresh.photos) : fresh),
    place,
    placeSetBy,
    time,
    timeSetBy,
  };
}

export const TOO_MANY_TO_JOIN = `An entry can have up to ${MAX_PHOTOS} photos, so these cannot be joined.`;

const AUTHORITY = { default: 0, table: 1, photo: 1, user: 2 };

/** The user's choices beat suggestions, and otherwise `first` wins. Null when the photos would not fit. */
export function joined(first: RollMeal, second: RollMeal): RollMeal | null {
  const surer = (field: 'timeSetBy' | 'placeSetBy') =>
    AUTHORITY[second[field]] > AUTHORITY[first[field]] ? second : first;
  const { time, timeSetBy } = surer('timeSetBy');
  const { place, placeSetBy } = surer('placeSetBy');
  const named = [first, second].filter(meal => meal.dishName.trim());
  const typed = named
    .filter(meal => meal.dishSetBy === 'user')
    .map(meal => singleLine(meal.dishName));
  const dish = [...new Set(typed)].join(' and ');
  const photos = [...first.photos, ...second.photos];
  return photos.length > MAX_PHOTOS
    ? null
    : {
        ...(dish
          ? withDish(first, 'user', { dish, kcal: null })
          : (named[0] ?? first)),
        id: first.id,
        rating: first.rating ?? second.rating,
        time,
        timeSetBy,
        place,
        placeSetBy,
        photos,
      };
}

/** Gives a dropped pin an id from its spot and name, so that the meals that share it become one place. */
export function withPlaceId(meal: RollMeal): RollMeal {
  const { place } = meal;
  if (!place || !isDroppedPin(place)) {
    return meal;
  }
  const placeId = idFromName(
    `pin:${place.lat},${place.lng}:${JSON.stringify(place.name)}`,
  );
  return { ...meal, place: { ...place, placeId } };
}
