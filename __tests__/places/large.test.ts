import { countPins, pinGroups } from '@/db/map/pins';
import {
  citiesIn,
  citiesMatching,
  placesMatching,
} from '@/db/places/placeLists';
import { HAS_PIN, searchPlaces, selectPlaces } from '@/db/places/places';
import { fewWithWords, withWords } from '@/db/places/placeWords';
import { allOf, sqlOver } from '@/db/sql';
import { boundsAround } from '@/rules/geo';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { changePlace } from '@/services/places/editPlace';
import { idsInList, readPlaceList } from '@/services/places/placeList';
import { generateJournal } from '../../dev/generator/generateJournal';
import { LISBON, logDish } from '../support/core';
import { expectViewsToEqualRebuild } from '../support/views';
import {
  idOf,
  listing,
  MAINE,
  openWorld,
  OREGON,
  venue,
  wishFor,
} from './support';

let core;
beforeAll(async () => {
  core = await openWorld();
  await generateJournal(core.journal, { entries: 300, toTry: 600, seed: 4 });
});

async function expectTotalsToEqualACount() {
  const rounded = cities =>
    cities
      .map(({ name, countryCode, count, latest, lat, lng }) =>
        [
          name,
          countryCode,
          count,
          latest,
          lat.toFixed(6),
          lng.toFixed(6),
        ].join(),
      )
      .sort();
  for (const shelf of ['been', 'wish', null]) {
    const filter = listing({ shelf });
    expect(rounded(await citiesIn(core.journal, filter))).toEqual(
      rounded(await citiesMatching(core.journal, placesMatching(filter))),
    );
  }
}

test('the cities’ stored totals follow a place as it is wished for, visited, emptied and dropped', async () => {
  await wishFor(core, venue('Eventide', MAINE));
  await wishFor(core, venue('Kachka', OREGON));
  await wishFor(core, venue('A raft', { lat: -0.2, lng: -30 }));
  await expectTotalsToEqualACount();

  const { id } = await logDish(core, { place: venue('Eventide', MAINE) });
  await expectTotalsToEqualACount();
  await deleteEntry(core, id);
  await changePlace(core, idOf('Kachka'), { wantToTry: false });
  await expectTotalsToEqualACount();
  await expectViewsToEqualRebuild(core);
});

test.each([
  ['bel', true],
  ['izakaya lisb', true],
  ['terrace', true],
  ['ramen', true],
  ['recommended wen', true],
  ['recomm', false],
  ['sk', false],
])(
  'searching for “%s” finds what reading every place would',
  async (text, isRare) => {
    const { journal } = core;
    const idsOf = places => places.map(place => place.id).sort();
    const expected = await selectPlaces(
      journal,
      allOf([HAS_PIN, withWords(text)]),
    );

    expect(!!(await fewWithWords(journal, text))).toBe(isRare);
    expect(expected.length).toBeGreaterThan(0);
    expect(
      idsOf(
        await searchPlaces(journal, {
          text,
          among: HAS_PIN,
          near: LISBON,
          limit: 999,
        }),
      ),
    ).toEqual(idsOf(expected));
    for (const shelf of ['been', 'wish']) {
      const { rows } = await readPlaceList(
        journal,
        listing({ shelf, text }),
        999,
      );
      expect(idsOf(rows.flatMap(row => row.place ?? row.tip ?? []))).toEqual(
        (await idsInList(journal, listing({ shelf, text }))).sort(),
      );
    }
  },
);

const WISHES = listing({ shelf: 'wish' });
const STREET = boundsAround(LISBON, 300);

test.each([
  ['listing them', db => readPlaceList(db, WISHES, 16)],
  ['counting them', db => countPins(db, WISHES)],
  ['counting those in view', db => countPins(db, WISHES, STREET)],
  ['pinning those in view', db => pinGroups(db, WISHES, STREET, 1000)],
  [
    'a word that only tips have',
    db => readPlaceList(db, { ...WISHES, text: 'overheard' }, 16),
  ],
])('%s does not go through every place to try', async (_name, read) => {
  const steps = [];
  await read(
    sqlOver(async (sql, params) => {
      steps.push(
        ...(await core.journal.all(`EXPLAIN QUERY PLAN ${sql}`, params)),
      );
      return core.journal.all(sql, params);
    }),
  );
  expect(steps.length).toBeGreaterThan(0);
  expect(JSON.stringify(steps)).not.toMatch(
    /SCAN places|places_by_city \(<expr>=\?\)/,
  );
});
