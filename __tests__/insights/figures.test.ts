import { DAY, HOUR, MINUTE } from '@/constants/time';
import { loadFamilyTable } from '@/db/families/loadFamilyTable';
import { latestIn } from '@/db/insights/scope';
import { ratedCells } from '@/db/insights/visits';
import { findPlace } from '@/db/places/places';
import { kindOfEntry } from '@/rules/families/kindOfEntry';
import { metresBetween } from '@/rules/geo';
import { scopeOfYear } from '@/rules/insights/figures';
import { pinChoice } from '@/rules/places/placeIdentity';
import { withDefaults } from '@/rules/records/registry';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { readInsights } from '@/services/insights/readInsights';
import { readYear } from '@/services/insights/readYear';
import { changePlace } from '@/services/places/editPlace';
import { mergePlaces } from '@/services/places/editPlace';
import { allTrips, readTrip } from '@/services/trips/readTrips';
import { createRandom } from '../../dev/random';
import { exportOf } from '../archive/support';
import { logDish } from '../support/core';
import { nameTowns } from '../support/towns';
import { expectViewsToEqualRebuild } from '../support/views';
import { editEntry, openPair, syncInTurn } from '../sync/devices';

const SPOTS = [
  { lat: 38.71, lng: -9.14 },
  { lat: 38.72, lng: -9.15 },
  { lat: 41.15, lng: -8.61 },
  { lat: 41.9, lng: 12.48 },
  { lat: 35.68, lng: 139.7 },
  { lat: 35.66, lng: 139.71 },
];
const DISHES = ['Ramen', 'Udon', 'Carbonara', 'Lasagne', 'Grandma’s special'];

/** Around New Year, where a meal's own date and its date in UTC fall in different years. */
const someFields = random => ({
  dishName: random.pick(DISHES),
  rating: 1 + random.below(5),
  eatenAt:
    Date.UTC(2025, 0, 1) +
    (random.below(5) - 2) * DAY +
    (random.below(13) - 6) * HOUR,
  utcOffset: random.pick([-600, 0, 540]),
  ...random.pick([
    { priceAmount: null, currency: null },
    {
      priceAmount: random.below(300) / 10,
      currency: random.pick(['EUR', 'JPY']),
    },
  ]),
  tagNames: ['spicy', 'cheap'].filter(() => random.chance(0.4)),
  companions: ['Ana', 'Rui'].filter(() => random.chance(0.3)),
});

async function act(core, random, sync) {
  const any = async table =>
    random.pick(
      await core.journal.column(`SELECT id FROM ${table} ORDER BY id`),
    );
  const [entryId, placeId, otherId] = [
    await any('entries'),
    await any('places'),
    await any('places'),
  ];
  const spot = random.below(SPOTS.length);
  const log = () =>
    logDish(core, {
      ...someFields(random),
      id: random.uuid(),
      place: {
        ...pinChoice(SPOTS[spot], `Place ${spot}`),
        externalId: `n${spot}`,
      },
    });
  const edit = () => editEntry(core, entryId, someFields(random));
  const changes = [
    edit,
    edit,
    sync,
    sync,
    () => deleteEntry(core, entryId),
    () =>
      changePlace(core, placeId, random.pick([SPOTS[spot], { isHome: true }])),
    () =>
      placeId !== otherId &&
      random.chance(0.5) &&
      mergePlaces(core, placeId, otherId),
  ];
  await (entryId && random.chance(0.5) ? random.pick(changes) : log)();
}

/** The exported entries, each with what a person would read off it. Towns are worked out on the device. */
async function plainEntries(core) {
  await nameTowns(core);
  const records = (await exportOf(core)).json.records
    .filter(record => !record.deleted)
    .map(withDefaults);
  const table = await loadFamilyTable();
  return Promise.all(
    records
      .filter(record => record.type === 'entry')
      .map(async entry => {
        const kinds = kindOfEntry(table, entry);
        return {
          ...entry,
          ...kinds,
          day: new Date(entry.eatenAt + entry.utcOffset * MINUTE)
            .toISOString()
            .slice(0, 10),
          place: await findPlace(core.journal, entry.placeId),
          isIn: (kind, key) =>
            kinds[kind] === key ||
            !!table.classes[kind].get(kinds[kind])?.within.includes(key),
          tags: records
            .filter(
              link => link.type === 'entryTag' && link.entryId === entry.id,
            )
            .map(link => records.find(tag => tag.id === link.tagId).name),
        };
      }),
  );
}

const sum = values => values.reduce((total, value) => total + value, 0);
const distinct = values => new Set(values).size;
const totalsOf = entries => ({
  entryCount: entries.length,
  ratingSum: sum(entries.map(entry => entry.rating)),
});
const idsOf = entries => entries.map(entry => entry.id).sort();

function expectSpending(spending, entries) {
  const priced = entries.filter(entry => entry.priceAmount !== null);
  expect(sum(spending.map(paid => paid.entryCount))).toBe(priced.length);
  for (const { currency, amount } of spending) {
    expect(amount).toBeCloseTo(
      sum(
        priced
          .filter(entry => entry.currency === currency)
          .map(entry => entry.priceAmount),
      ),
      6,
    );
  }
}

async function checkInsights({ journal }, entries, year) {
  const insights = await readInsights(journal, year);
  async function expectFigure(figure, scope, keeps) {
    const behind = entries.filter(keeps);
    expect(figure).toMatchObject(totalsOf(behind));
    expect(
      (await latestIn(journal, { ...scopeOfYear(year), ...scope }, -1)).sort(),
    ).toEqual(idsOf(behind));
  }
  const count = keeps => entries.filter(keeps).length;

  await expectFigure(insights, {}, () => true);
  expect(insights.placeCount).toBe(
    distinct(entries.map(entry => entry.place.id)),
  );
  expect(insights.cities).toHaveLength(
    distinct(entries.map(entry => entry.place.metro)),
  );
  expect(insights.countries).toHaveLength(
    distinct(entries.map(entry => entry.place.countryCode)),
  );
  for (const { metro, countryCode, ...totals } of [
    ...insights.cities,
    ...insights.countries,
  ]) {
    await expectFigure(
      totals,
      { metro, countryCode },
      ({ place }) =>
        place.countryCode === countryCode && (!metro || place.metro === metro),
    );
  }
  const tags = [...insights.topTags, ...insights.company];
  expect(tags).toHaveLength(distinct(entries.flatMap(entry => entry.tags)));
  for (const tag of tags) {
    await expectFigure(tag, { tagKey: tag.key }, entry =>
      entry.tags.includes(tag.name),
    );
  }
  for (const taste of insights.tastes) {
    await expectFigure(taste, taste.scope, entry =>
      entry.isIn(taste.kind, taste.key),
    );
    expect(taste.entryCount).toBeGreaterThan(2);
    expect(taste.ratingSum / taste.entryCount).toBeGreaterThan(
      insights.ratingSum / insights.entryCount,
    );
  }
  for (const bar of insights.months) {
    expect(bar.count).toBe(count(entry => entry.day.startsWith(bar.month)));
  }
  for (const bar of insights.distribution) {
    expect(bar.count).toBe(count(entry => entry.rating === bar.rating));
  }
  const visitsTo = id =>
    distinct(
      entries.filter(({ place }) => place.id === id).map(entry => entry.day),
    );
  const out = [
    ...new Set(
      entries.filter(({ place }) => !place.isHome).map(({ place }) => place.id),
    ),
  ];
  expect(
    insights.mostVisited.map(place => [place.visitCount, visitsTo(place.id)]),
  ).toEqual(
    out
      .map(visitsTo)
      .sort((a, b) => b - a)
      .slice(0, 5)
      .map(visits => [visits, visits]),
  );
  expectSpending(insights.spending, entries);
  const value = entry => [entry.rating, entry.priceAmount];
  expect(insights.bestValue.map(value)).toEqual(
    entries
      .filter(
        entry =>
          entry.priceAmount &&
          entry.rating >= 4 &&
          entry.currency === insights.spending[0].currency,
      )
      .sort((a, b) => b.rating - a.rating || a.priceAmount - b.priceAmount)
      .filter(
        (entry, index, all) =>
          index ===
          all.findIndex(
            other =>
              other.dishName === entry.dishName &&
              other.place.id === entry.place.id,
          ),
      )
      .slice(0, 3)
      .map(value),
  );
  const cells = await ratedCells(
    journal,
    year,
    { south: -90, north: 90, west: -180, east: 180 },
    2 ** 20,
  );
  expect(sum(cells.map(cell => cell.entryCount))).toBe(entries.length);
  for (const cell of cells) {
    const ids = await latestIn(journal, { ...scopeOfYear(year), cell }, -1);
    expect(cell).toMatchObject(
      totalsOf(entries.filter(entry => ids.includes(entry.id))),
    );
  }
  return insights.tastes.length;
}

async function checkYear({ journal }, all, year) {
  const entries = all.filter(entry => entry.day.startsWith(year));
  const earlier = all
    .filter(entry => entry.day < year)
    .map(entry => entry.family);
  const { dishes, newDishCount, furthest } = await readYear(journal, year);
  const families = [...new Set(entries.map(entry => entry.family))];
  const bestOf = family =>
    Math.max(
      ...entries
        .filter(entry => entry.family === family)
        .map(entry => entry.rating),
    );

  expect(dishes.map(dish => dish.rating)).toEqual(
    families
      .map(bestOf)
      .sort((a, b) => b - a)
      .slice(0, 5),
  );
  expect(idsOf(entries)).toEqual(expect.arrayContaining(idsOf(dishes)));
  expect(newDishCount).toBe(
    earlier.length &&
      families.filter(family => !earlier.includes(family)).length,
  );
  if (furthest) {
    const reaches = entries
      .filter(({ place }) => place.metro === furthest.from)
      .map(origin =>
        Math.max(
          ...entries.map(({ place }) => metresBetween(origin.place, place)),
        ),
      );
    expect(reaches).toContain(furthest.metres);
  }
}

test('every figure equals a plain count of the exported records, through edits, deletes, merges and sync', async () => {
  const seen = { tastes: 0, trips: 0 };
  for (let seed = 1; seed <= 6; seed++) {
    const random = createRandom(seed);
    const { a, b, clock } = await openPair();
    for (let step = 1; step <= 60; step++) {
      clock.advance(MINUTE);
      const core = random.pick([a, b]);
      await act(core, random, () => syncInTurn(a, b, a));
      if (step % 20 === 0) {
        const all = await plainEntries(core);
        seen.tastes += await checkInsights(core, all, null);
        for (const year of ['2024', '2025']) {
          await checkInsights(
            core,
            all.filter(entry => entry.day.startsWith(year)),
            year,
          );
          await checkYear(core, all, year);
        }
        for (const days of await allTrips(core.journal)) {
          const trip = await readTrip(core.journal, days, 1000);
          const homes = all.filter(({ place }) => place.isHome);
          const away = all.filter(
            ({ day, place }) =>
              day >= days.fromDay &&
              day <= days.toDay &&
              homes.every(home => metresBetween(home.place, place) > 80_000),
          );
          expect([trip.entryCount, idsOf(trip.entries)]).toEqual([
            away.length,
            idsOf(away),
          ]);
          expect(trip.places).toHaveLength(
            distinct(away.map(entry => entry.place.id)),
          );
          expectSpending(trip.spending, away);
          seen.trips += 1;
        }
      }
    }
    await expectViewsToEqualRebuild(a);
  }
  expect(Math.min(seen.tastes, seen.trips)).toBeGreaterThan(3);
});
