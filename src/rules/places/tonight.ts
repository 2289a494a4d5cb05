import { DAY } from '@/constants/time';
import type { Point } from '@/types/geo';
import type { Place } from '@/types/journal';
import type { PlaceGlance, TonightOrigin } from '@/types/places';
import type { Viewport } from '@/types/pins';
import type { Clock } from '@/types/platform';
import { uniqueBy } from '@/utils/collections';
import { monthLabel, starsLabel, tenthsLabel } from '@/rules/labels';
import { counted, countedDishes } from '@/utils/text';
import { metresBetween } from '../geo';
import { isWellInView } from '../map/viewport';
import { localDay, mealTimeAt } from '../meals/mealTime';
import { briefNote } from './listing';
import { FAVOURITE_MEAN } from '../rating';

const PICK_COUNT = 3;
export const REACH_METRES = 30_000;
/** After this many, "Show others" starts again. */
export const MAX_PICKS = 30;

const MISSED_FULLY_AFTER = 180 * DAY;
const JUST_BEEN = 7 * DAY;
const A_WHILE = 45 * DAY;
const WISH_SCORE = 4.5;

/** A place that is worth going to. One with no rating is a place to try. */
export type Candidate = Pick<
  Place,
  'id' | 'lat' | 'lng' | 'meanRating' | 'lastEatenAt' | 'isFavorite'
>;

/** In stars: how good it is, up to one more for being missed, and less the farther it is. */
function appeal(place: Candidate, from: Point, now: number): number {
  const quality = place.meanRating ?? WISH_SCORE;
  const away = place.lastEatenAt === null ? null : now - place.lastEatenAt;
  const missed =
    away === null
      ? 0
      : Math.min(1, away / MISSED_FULLY_AFTER) - Number(away < JUST_BEEN);
  const journey = Math.log2(1 + metresBetween(from, place) / 1000) / 3;
  return quality + Number(place.isFavorite) / 2 + missed - journey;
}

const isUntried = (place: Candidate) => place.meanRating === null;

/** The most appealing places, in threes. Each three has at most one untried place while tried ones last. */
export function planTonight(
  places: readonly Candidate[],
  from: Point,
  now: number,
): Candidate[][] {
  const ranked = places
    .filter(place => metresBetween(from, place) <= REACH_METRES)
    .map(place => ({ place, score: appeal(place, from, now) }))
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => place);

  const rounds: Candidate[][] = [];
  while (ranked.length && rounds.length < MAX_PICKS / PICK_COUNT) {
    const round: Candidate[] = [];
    while (ranked.length && round.length < PICK_COUNT) {
      const tried = round.some(isUntried)
        ? ranked.findIndex(place => !isUntried(place))
        : 0;
      round.push(...ranked.splice(Math.max(0, tried), 1));
    }
    rounds.push(round);
  }
  return rounds;
}

/** A dish's name is quoted as it was typed, so that any name makes a sound sentence. */
function praise({ toOrder, isFavorite, meanRating }: PlaceGlance): string {
  if (toOrder) {
    return `You gave ${starsLabel(toOrder.rating)} to “${toOrder.dishName}”`;
  }
  return isFavorite
    ? 'You gave it a heart'
    : `You gave it ${tenthsLabel(meanRating ?? 0)} stars on average`;
}

export function reasonToGo(place: PlaceGlance, clock: Clock): string {
  const now = clock.now();
  const dayOf = (instant: number) =>
    localDay(mealTimeAt(instant, clock.utcOffsetAt));
  const since = (day: string) => `since ${monthLabel(day, dayOf(now))}`;
  if (place.isWish) {
    const wish =
      now - place.createdAt > A_WHILE
        ? `You have wanted to try it ${since(dayOf(place.createdAt))}.`
        : 'You saved it to try.';
    return place.notes ? `${wish} “${briefNote(place.notes)}”` : wish;
  }
  if (place.lastDay && now - (place.lastEatenAt ?? now) > A_WHILE) {
    return `${praise(place)}, and haven’t been ${since(place.lastDay)}.`;
  }
  return place.visitCount > 2
    ? `${praise(place)}, and have been ${counted(place.visitCount, 'time')}.`
    : `${praise(place)}.`;
}

export interface RatedCuisine {
  name: string;
  entryCount: number;
  mean: number | null;
}

/** Best first. Of two counts of one cuisine the fuller is believed, and one good dish is not yet a taste. */
export const likedCuisines = (cuisines: readonly RatedCuisine[]) =>
  uniqueBy(
    [...cuisines].sort((a, b) => b.entryCount - a.entryCount),
    cuisine => cuisine.name,
  )
    .filter(
      ({ mean, entryCount }) => entryCount > 1 && (mean ?? 0) >= FAVOURITE_MEAN,
    )
    .sort(
      (a, b) => (b.mean ?? 0) - (a.mean ?? 0) || b.entryCount - a.entryCount,
    );

export const reasonToTry = ({ name, mean, entryCount }: RatedCuisine): string =>
  `${name} averages ${tenthsLabel(mean ?? 0)} stars over your ${countedDishes(entryCount)}. You have not logged anything here.`;

/** From the map, Tonight is about what the map shows, unless the user is on it or close by. */
export function originOfView(
  viewport: Viewport,
  user: Point | null,
): TonightOrigin | undefined {
  const { lat, lng } = viewport.camera;
  const isHere =
    user &&
    (isWellInView(viewport, user, { top: 0, right: 0, bottom: 0, left: 0 }) ||
      metresBetween(user, viewport.camera) < 2000);
  return isHere ? undefined : { kind: 'map', lat, lng };
}
