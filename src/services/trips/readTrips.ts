import { entrySummaries } from '@/db/entries';
import {
  bestIn,
  citiesIn,
  coverOf,
  earliestIn,
  spendingIn,
  visitedIn,
} from '@/db/insights/scope';
import { selectPlaces } from '@/db/places/places';
import type { Sql } from '@/db/sql';
import { allStays, tripChoices } from '@/db/trips/stays';
import { applyChoices, overlaps } from '@/rules/trips/applyChoices';
import { findJourneys } from '@/rules/trips/findJourneys';
import { nameAfter } from '@/rules/trips/wording';
import { areaNames } from '@/rules/venues/areaNames';
import type { Trip, TripDays } from '@/types/trips';
import { foldedWords, foldText } from '@/utils/fold';

/** Oldest first, dismissed ones included. */
export async function allTrips(db: Sql): Promise<Trip[]> {
  const [stays, choices] = await Promise.all([allStays(db), tripChoices(db)]);
  return applyChoices(findJourneys(stays), choices);
}

async function summarise(db: Sql, trip: Trip) {
  const [cities, cover] = await Promise.all([
    citiesIn(db, trip),
    coverOf(db, trip),
  ]);
  return {
    ...trip,
    cities,
    cover,
    title: trip.name ?? nameAfter(cities),
    entryCount: cities.reduce((sum, city) => sum + city.entryCount, 0),
  };
}

export type TripSummary = Awaited<ReturnType<typeof summarise>>;

function hasWords(
  { title, cities, fromDay, toDay }: TripSummary,
  words: string[],
) {
  const own = foldText(
    [
      title,
      fromDay.slice(0, 4),
      toDay.slice(0, 4),
      ...cities.flatMap(areaNames),
    ].join('\n'),
  );
  return words.every(word => own.includes(word));
}

/** The latest `count` trips whose name, year, cities or countries have every word of `text`. */
export async function listTrips(
  db: Sql,
  { text, dismissed }: { text: string; dismissed: boolean },
  count: number,
) {
  const all = await allTrips(db);
  const left = all.filter(trip => trip.dismissed === dismissed).reverse();
  const words = foldedWords(text);
  const trips: TripSummary[] = [];
  while (left.length && trips.length < count) {
    const page = await Promise.all(
      left.splice(0, count - trips.length).map(trip => summarise(db, trip)),
    );
    trips.push(...page.filter(trip => !words.length || hasWords(trip, words)));
  }
  return {
    trips,
    hasMore: left.length > 0,
    dismissedCount: all.filter(trip => trip.dismissed).length,
  };
}

const BEST = 6;

/** The trip that overlaps these days, with its first `count` entries. Null once there is none. */
export async function readTrip(db: Sql, days: TripDays, count: number) {
  const all = await allTrips(db);
  const trip = all.find(other => overlaps(other, days));
  if (!trip) {
    return null;
  }
  const following = all[all.indexOf(trip) + 1];
  const [summary, next, places, spending, best, entries] = await Promise.all([
    summarise(db, trip),
    following && !following.dismissed ? summarise(db, following) : null,
    selectPlaces(db, visitedIn(trip)),
    spendingIn(db, trip),
    bestIn(db, trip, BEST).then(ids => entrySummaries(db, ids)),
    earliestIn(db, trip, count).then(ids => entrySummaries(db, ids)),
  ]);
  return { ...summary, next, places, spending, best, entries };
}

export type TripInFull = NonNullable<Awaited<ReturnType<typeof readTrip>>>;
