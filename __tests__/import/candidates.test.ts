import { selectPlaces } from '@/db/places/places';
import { clause } from '@/db/sql';
import { selectTips } from '@/db/tips';
import { pinChoice } from '@/rules/places/placeIdentity';
import { candidatesForRows, MOST_POINTS } from '@/services/import/candidates';
import { generateJournal } from '../../dev/generator/generateJournal';
import { logDish, openTestCore } from '../support/core';
import { plan } from './support';

const HEADINGS = 'Name,Latitude,Longitude,Address,City';
const planOf = (core, rows) =>
  plan(core, 'a.csv', [HEADINGS, ...rows].join('\n'));
const found = rows => rows.map(row => row.place?.record.id ?? row.tipId);

let core, places;
beforeAll(async () => {
  core = await openTestCore();
  await generateJournal(core.journal, { entries: 600, toTry: 200, seed: 2 });
  places = await selectPlaces(core.journal, clause('entryCount'));
});

test('a short file reads only the places and tips that it may repeat, and finds them', async () => {
  const [near, addressed] = places;
  const [tip] = await selectTips(core.journal, clause('TRUE'), 1);
  const rows = await planOf(core, [
    [`${near.name} - Centro`, near.lat + 0.0008, near.lng, '', ''],
    [addressed.name.toUpperCase(), '', '', addressed.address, ''],
    [tip.name, '', '', '', tip.town],
  ]);
  expect(found(rows)).toEqual([near.id, addressed.id, tip.id]);

  const read = await candidatesForRows(core.journal, rows, () => undefined);
  expect(read.places.length).toBeLessThan(6);
  expect(read.tips).toEqual([tip.id]);
});

test('a file with too many positions to look around each finds its places too', async () => {
  const strangers = Array.from({ length: MOST_POINTS }, (_, index) => [
    `Stranger ${index}`,
    10,
    index / 100,
  ]);
  const rows = await planOf(core, [
    ...places.map(({ name, lat, lng }) => [name, lat, lng]),
    ...strangers,
  ]);
  expect(found(rows).slice(0, places.length)).toEqual(
    places.map(place => place.id),
  );
});

test('a place is found from across the date line', async () => {
  const { place } = await logDish(core, {
    place: pinChoice({ lat: -16.8, lng: 179.9998 }, 'Meridian Café'),
  });
  const [row] = await planOf(core, [[place.name, -16.8, -179.9998]]);
  expect(row.place).toMatchObject({
    isVisited: true,
    record: { lng: 179.9998 },
  });
});
