import { entrySummaries } from '@/db/entries';
import { findFamily } from '@/db/families/classes';
import { bestValueIn, coverOf } from '@/db/insights/scope';
import {
  classTotals,
  cuisineName,
  tagTotals,
  totalsOf,
  yearsWithEntries,
} from '@/db/insights/totals';
import { countVisitedPlaces, mostVisitedPlaces } from '@/db/insights/visits';
import type { Sql } from '@/db/sql';
import {
  meanOf,
  MIN_ENTRIES_FOR_A_TASTE,
  monthsUpTo,
  scopeOfYear,
  strongestTastes,
  sumOf,
  yearToLookBackOn,
} from '@/rules/insights/figures';
import { RATINGS } from '@/rules/rating';
import { dishKey } from '@/rules/search/searchText';
import type { Totals, Year } from '@/types/insights';
import { groupedBy, uniqueBy } from '@/utils/collections';

const TOP = 5;
const TASTES = 6;
const BARGAINS = 3;

export function cityOfKey(key: string) {
  const [countryCode, metro] = JSON.parse(key) as [string, string];
  return { countryCode, metro };
}

/** The plain counts of a year, or of all time. Lists are busiest first. */
export async function readTotals(db: Sql, year: Year) {
  const [rows, placeCount, regulars] = await Promise.all([
    totalsOf(db, ['rating', 'month', 'city', 'currency'], year),
    countVisitedPlaces(db, year),
    mostVisitedPlaces(db, year, TOP),
  ]);
  const ofKind = (kind: (typeof rows)[number]['kind']) =>
    rows.filter(row => row.kind === kind);
  const countOf = (kind: 'month' | 'rating', key: string) =>
    ofKind(kind).find(row => row.key === key)?.entryCount ?? 0;
  const areas = ofKind('city').map(row => ({
    ...sumOf([row]),
    ...cityOfKey(row.key),
  }));
  const lastMonth = year
    ? `${year}-12`
    : ofKind('month')
        .map(row => row.key)
        .sort()
        .at(-1);
  return {
    year,
    ...sumOf(ofKind('rating')),
    placeCount,
    /** Cities, and what lies outside any. */
    areas,
    cities: areas.filter(area => area.metro),
    countries: [...groupedBy(areas, area => area.countryCode)]
      .flatMap(([countryCode, within]) =>
        countryCode ? { countryCode, ...sumOf(within) } : [],
      )
      .sort((a, b) => b.entryCount - a.entryCount),
    months: (lastMonth ? monthsUpTo(lastMonth) : []).map(month => ({
      month,
      count: countOf('month', month),
    })),
    distribution: [...RATINGS]
      .reverse()
      .map(rating => ({ rating, count: countOf('rating', String(rating)) })),
    spending: ofKind('currency').map(({ key, amount, entryCount }) => ({
      currency: key,
      amount,
      entryCount,
    })),
    mostVisited: await Promise.all(
      regulars.map(async place => ({
        ...place,
        cover: await coverOf(db, { placeId: place.id }),
      })),
    ),
  };
}

export type JournalTotals = Awaited<ReturnType<typeof readTotals>>;

export async function readTastes(db: Sql, year: Year, all: Totals) {
  const rows = await classTotals(db, year, MIN_ENTRIES_FOR_A_TASTE);
  return Promise.all(
    strongestTastes(rows, all)
      .slice(0, TASTES)
      .map(async taste => {
        const scope = { ...scopeOfYear(year), [taste.kind]: taste.key };
        const [named, cover] = await Promise.all([
          (taste.kind === 'family' ? findFamily : cuisineName)(db, taste.key),
          coverOf(db, scope),
        ]);
        return { ...taste, name: named?.name ?? taste.key, scope, cover };
      }),
  );
}

export async function readInsights(db: Sql, year: Year) {
  const [totals, years, tags] = await Promise.all([
    readTotals(db, year),
    yearsWithEntries(db),
    tagTotals(db, year),
  ]);
  const pageYear = year ?? yearToLookBackOn(years, totals.months.at(-1)?.month);
  const currency = totals.spending[0]?.currency;
  const [tastes, bargains, yearCover] = await Promise.all([
    readTastes(db, year, totals),
    currency === undefined
      ? []
      : bestValueIn(db, { ...scopeOfYear(year), currency }, 10 * BARGAINS),
    coverOf(db, scopeOfYear(pageYear)),
  ]);
  return {
    ...totals,
    years,
    tastes,
    pageYear,
    yearCover,
    bestValue: uniqueBy(
      await entrySummaries(db, bargains),
      entry => entry.place.id + dishKey(entry.dishName),
    ).slice(0, BARGAINS),
    topTags: tags
      .filter(tag => tag.kind === 'tag')
      .sort((a, b) => meanOf(b) - meanOf(a))
      .slice(0, TOP),
    company: tags.filter(tag => tag.kind === 'person').slice(0, TOP),
  };
}

export type Insights = Awaited<ReturnType<typeof readInsights>>;
