import { MAX_PHOTOS } from '@/constants/limits';
import type { SetBy } from '@/types/drafts';
import type { RollDish } from '@/types/roll';
import { uniqueBy } from '@/utils/collections';
import { starsLabel } from '@/rules/labels';
import { singleLine } from '@/utils/text';
import { dishKey } from '../search/searchText';
import { withoutCalories } from './dishes';
import { isOnePlace } from './places';
import { dishWhen, inWords } from './wording';

export const TOO_MANY_TO_JOIN = `An entry can have up to ${MAX_PHOTOS} photos, so these cannot be joined.`;

export const fitInOneEntry = (first: RollDish, second: RollDish): boolean =>
  first.photos.length + second.photos.length <= MAX_PHOTOS;

const AUTHORITY: Record<SetBy, number> = { default: 0, photo: 1, user: 2 };

/** The user's choices beat suggestions, and otherwise `first` wins. */
export function joined(first: RollDish, second: RollDish): RollDish {
  const surer = (field: 'timeSetBy' | 'placeSetBy') =>
    AUTHORITY[second[field]] > AUTHORITY[first[field]] ? second : first;
  const { time, timeSetBy } = surer('timeSetBy');
  const { place, placeSetBy } = surer('placeSetBy');
  const named = [first, second].filter(dish => dish.dishName.trim());
  const typed = uniqueBy(
    named.filter(dish => dish.dishSetBy === 'user'),
    dish => dishKey(dish.dishName),
  );
  const both = typed.map(dish => singleLine(dish.dishName)).join(' and ');
  return {
    ...(typed.length > 1
      ? { ...withoutCalories(first), dishName: both }
      : (typed[0] ?? named[0] ?? first)),
    id: first.id,
    // With the time of one meal and the place of another, it belongs to neither.
    mealId: [
      ...new Set([surer('timeSetBy').mealId, surer('placeSetBy').mealId]),
    ].join(),
    rating: first.rating ?? second.rating,
    time,
    timeSetBy,
    place,
    placeSetBy,
    photos: [...first.photos, ...second.photos],
  };
}

/** What to ask before a join that would drop a rating, a date or a place. Null when it drops none. */
export function joinQuestion(first: RollDish, second: RollDish) {
  const result = joined(first, second);
  const apart = first.mealId !== second.mealId;
  const [when, otherWhen] = [first, second].map(dishWhen);
  const times = apart && !!when && !!otherWhen && when !== otherWhen;
  const places =
    !!first.place && !!second.place && !isOnePlace(first.place, second.place);
  const ratings =
    first.rating && second.rating && first.rating !== second.rating
      ? [first.rating, second.rating]
      : [];
  const differing = [times && 'times', places && 'places'].filter(Boolean);
  const pin = `the ${result.place === first.place ? 'first' : 'second'} pin`;
  const kept = [
    times && dishWhen(result),
    places && (result.place?.name || pin),
  ];
  const message = [
    differing.length > 0 &&
      `They are from different ${inWords(differing)}. The entry will keep ${inWords(kept)}.`,
    ratings.length > 0 &&
      `You gave them ${inWords(ratings.map(starsLabel))}. Which should the entry keep?`,
  ]
    .filter(Boolean)
    .join(' ');
  return message ? { message, ratings } : null;
}
