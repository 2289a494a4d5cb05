import { DAY } from '@/constants/time';
import type { Point } from '@/types/geo';
import type { EntrySummary, Place } from '@/types/journal';
import { dayLabel, starsLabel } from '@/utils/format';
import { metresBetween } from './geo';

const PICK_COUNT = 3;
export const REACH_METRES = 30_000;

const MISSED_FULLY_AFTER = 180 * DAY;
const JUST_BEEN = 7 * DAY;
const A_WHILE = 45 * DAY;
const WISH_SCORE = 4.5;

const isWish = (place: Place) => place.wantToTry && !place.entryCount;

const isWorthGoing = (place: Place) =>
  !place.closed &&
  (isWish(place) || place.isFavorite || (place.meanRating ?? 0) >= 3.5);

/** In stars: how good it is, up to one more for being missed, and less the farther it is. */
function appeal(place: Place, from: Point, now: number): number {
  const quality = place.meanRating ?? WISH_SCORE;
  const away = place.lastEatenAt === null ? null : now - place.lastEatenAt;
  const missed =
    away === null
      ? 0
      : Math.min(1, away / MISSED_FULLY_AFTER) - Number(away < JUST_BEEN);
  const journey = Math.log2(1 + metresBetween(from, place) / 1000) / 3;
  return quality + Number(place.isFavorite) / 2 + missed - journey;
}

/** Every place worth going to tonight, in threes. Each three has at most one untried place while tried ones last. */
export function planTonight(
  places: readonly Place[],
  from: Point,
  now: number,
): Place[][] {
  const ranked = places
    .filter(
      place =>
        isWorthGoing(place) && metresBetween(from, place) <= REACH_METRES,
    )
    .map(place => ({ place, score: appeal(place, from, now) }))
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => place);

  const rounds: Place[][] = [];
  while (ranked.length) {
    const round: Place[] = [];
    while (ranked.length && round.length < PICK_COUNT) {
      const tried = round.some(isWish)
        ? ranked.findIndex(place => !isWish(place))
        : 0;
      round.push(...ranked.splice(Math.max(0, tried), 1));
    }
    rounds.push(round);
  }
  return rounds;
}

/** "Prawn curry" loses its capital; "Eggs Benedict" keeps both. */
const midSentence = (name: string) =>
  name.slice(1) === name.slice(1).toLowerCase() ? name.toLowerCase() : name;

function monthOf(instant: number, now: number): string {
  const day = new Date(instant).toISOString().slice(0, 10);
  return dayLabel(day, now - instant < 330 * DAY ? 'MMMM' : 'MMMM yyyy');
}

export function reasonToGo(
  place: Place,
  best: Pick<EntrySummary, 'dishName' | 'rating'> | null,
  now: number,
): string {
  if (!best || place.lastEatenAt === null) {
    const waiting = now - place.createdAt > A_WHILE;
    const wish = waiting
      ? `You have wanted to try it since ${monthOf(place.createdAt, now)}.`
      : 'You saved it to try.';
    return place.notes ? `${wish} “${place.notes}”` : wish;
  }
  const praise = `You gave the ${midSentence(best.dishName)} ${starsLabel(best.rating)}`;
  if (now - place.lastEatenAt > A_WHILE) {
    return `${praise}, and haven’t been since ${monthOf(place.lastEatenAt, now)}.`;
  }
  return place.visitCount > 2
    ? `${praise}, and have been ${place.visitCount} times.`
    : `${praise}.`;
}
