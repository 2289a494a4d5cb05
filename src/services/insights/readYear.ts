import { entrySummaries } from '@/db/entries';
import { findFamily } from '@/db/families/classes';
import { coverOf, latestIn } from '@/db/insights/scope';
import {
  bestFamiliesOf,
  firstsOf,
  topOfFamily,
  yearsWithEntries,
} from '@/db/insights/totals';
import { busiestPlacesIn, furthestPlace } from '@/db/insights/visits';
import type { Sql } from '@/db/sql';
import { metresBetween } from '@/rules/geo';
import { scopeOfMonth, scopeOfYear } from '@/rules/insights/figures';
import { uniqueBy } from '@/utils/collections';
import { inOrder, readTiers } from '../families/readRanking';
import { cityOfKey, type JournalTotals, readTotals } from './readInsights';

const DISHES = 5;
const FIRSTS = 8;
const FAR_METRES = 50_000;

/** The best of each of the year's best families. "Which was better?" settles a tie within one. */
async function dishesOfYear(db: Sql, year: string) {
  const families = await bestFamiliesOf(db, year, DISHES);
  const best = await Promise.all(
    families.map(async family => {
      const tied = await topOfFamily(db, family, year, 50);
      const tiers = tied.length > 1 ? await readTiers(db, { family }, 0) : [];
      return (
        tiers.flatMap(inOrder).find(id => tied.includes(id)) ?? tied[0] ?? []
      );
    }),
  );
  return entrySummaries(db, best.flat());
}

/** Measured from the busiest place of the year's busiest city. */
async function furthestMeal(db: Sql, { year, areas: [base] }: JournalTotals) {
  const [origin] = base ? await busiestPlacesIn(db, year, base, 1) : [];
  const place = origin && (await furthestPlace(db, year, origin));
  const metres = place ? metresBetween(origin, place) : 0;
  if (!base || !place || metres < FAR_METRES) {
    return null;
  }
  const ids = await latestIn(
    db,
    { ...scopeOfYear(year), placeId: place.id },
    1,
  );
  const [entry] = await entrySummaries(db, ids);
  return entry ? { entry, metres, from: base.metro || origin.name } : null;
}

export async function readYear(db: Sql, year: string) {
  const [totals, years, dishes] = await Promise.all([
    readTotals(db, year),
    yearsWithEntries(db),
    dishesOfYear(db, year),
  ]);
  // In the journal's first year everything would be a first.
  const hasPast = years.some(other => other < year);
  const [newFamilies, newCities, furthest, covers] = await Promise.all([
    hasPast ? firstsOf(db, 'family', year) : [],
    hasPast ? firstsOf(db, 'city', year) : [],
    furthestMeal(db, totals),
    Promise.all(
      totals.months.map(({ month, count }) =>
        count ? coverOf(db, scopeOfMonth(month)) : null,
      ),
    ),
  ]);
  const firstDishes = await Promise.all(
    newFamilies.slice(0, FIRSTS).map(key => findFamily(db, key)),
  );
  return {
    ...totals,
    year,
    dishes,
    furthest,
    mosaic: uniqueBy(
      [...dishes.map(dish => dish.cover), ...covers].filter(photo => !!photo),
      photo => photo.id,
    ),
    newDishCount: newFamilies.length,
    firstDishes: firstDishes.filter(family => !!family),
    firstCities: newCities
      .map(cityOfKey)
      .filter(city => city.metro)
      .slice(0, FIRSTS),
  };
}

export type YearInFood = Awaited<ReturnType<typeof readYear>>;
