import { findPlace } from '@/db/places/places';
import { liveRecords } from '@/db/records';
import {
  idFromName,
  pinChoice,
  venueChoice,
} from '@/rules/places/placeIdentity';
import { placesUnderPin, suggestPlaces } from '@/services/places/suggestPlaces';
import { createFakePlaceSearch } from '../../dev/fakes/placeSearch';
import { LISBON, logDish, openTestCore } from '../support/core';
import { gazetteer, namesOf, northOf, packOf } from './support';

const at = metres => northOf(LISBON, metres);
const { search } = packOf([
  { id: 'n1', name: 'Padaria', ...at(10) },
  { id: 'n2', name: 'Café Nicola', ...at(200) },
  { id: 'n3', name: 'Padaria', ...at(70) },
  { id: 'n4', name: 'Café de Flore', lat: 48.854, lng: 2.3326 },
]);

const open = (placeSearch = search) => openTestCore({ placeSearch, gazetteer });
const suggest = async (core, query = '', near = LISBON) =>
  (await suggestPlaces(core, { near, query })).suggestions;
const summary = suggestions =>
  suggestions.map(({ name, placeId }) => (placeId ? `saved ${name}` : name));

async function saveVenue(core, query, index = 0) {
  const venue = (await search.text(query, LISBON))[index];
  await logDish(core, { place: venueChoice(venue) });
  return idFromName(venue.externalId);
}

const changePlace = (core, id, changes) =>
  core.journal.write(async writer => {
    const [place] = await liveRecords(writer, 'place', 'id', [id]);
    await writer.store([{ ...place, ...changes }]);
  });

test('saved places come first, and every row has its distance', async () => {
  const core = await open();
  await logDish(core, { place: pinChoice(at(500), 'Tasca') });
  await logDish(core, { place: pinChoice(at(30_000), 'Too far') });
  const rows = await suggest(core);
  expect(summary(rows)).toEqual([
    'saved Tasca',
    'Padaria',
    'Padaria',
    'Café Nicola',
  ]);
  expect(rows.map(row => Math.round(row.metres / 10))).toEqual([50, 1, 7, 20]);
});

test('a saved venue is offered once as its place, even after a rename', async () => {
  const core = await open();
  const id = await saveVenue(core, 'nicola');
  await changePlace(core, id, { name: 'Our café' });
  expect(summary(await suggest(core, 'nicola'))).toEqual(['saved Our café']);
  expect(await suggest(core)).toHaveLength(3);
});

test('a later pack makes no second pin for a place from the starter list', async () => {
  const core = await open();
  const starter = {
    ...pinChoice(at(240), 'CAFE NICOLA'),
    externalId: 'starter:9',
  };
  await logDish(core, { place: starter });
  expect(await suggest(core, 'nicola')).toMatchObject([
    { placeId: idFromName('starter:9') },
  ]);
});

test('the next branch of a chain is still offered', async () => {
  const core = await open();
  await saveVenue(core, 'padaria', 1);
  expect(await suggest(core, 'padaria')).toMatchObject([
    { externalId: 'osm:n3', placeId: idFromName('osm:n3') },
    { externalId: 'osm:n1', placeId: null },
  ]);
});

test('a venue that was merged away offers the place that was kept', async () => {
  const core = await open();
  const kept = await saveVenue(core, 'padaria');
  await changePlace(core, await saveVenue(core, 'nicola'), {
    mergedInto: kept,
  });
  expect(await suggest(core, 'nicola')).toMatchObject([{ placeId: kept }]);
  expect((await findPlace(core.journal, kept)).entryCount).toBe(2);
});

test('a closed place and its venue leave the nearby list, but a search finds it', async () => {
  const core = await open();
  await changePlace(core, await saveVenue(core, 'nicola'), { closed: true });
  expect(namesOf(await suggest(core))).toEqual(['Padaria', 'Padaria']);
  expect(await suggest(core, 'nicola')).toMatchObject([
    { saved: { closed: true } },
  ]);
});

test('with no position, saved places and "name city" still work', async () => {
  const core = await open();
  await logDish(core);
  expect(summary(await suggest(core, '', null))).toEqual(['saved Tasca']);
  expect(await suggest(core, 'flore paris', null)).toMatchObject([
    { name: 'Café de Flore', city: 'Paris', metres: null },
  ]);
});

test('a pin offers every place within 25 m, nearest first', async () => {
  const core = await open();
  for (const metres of [24, -5, 26]) {
    await logDish(core, { place: pinChoice(at(metres), `${metres} m`) });
  }
  expect(namesOf(await placesUnderPin(core, LISBON))).toEqual(['-5 m', '24 m']);
});

describe('when the venue search lets us down', () => {
  const request = { near: LISBON, query: '' };
  const fallback = { venuesFailed: true, suggestions: [{ name: 'Tasca' }] };
  afterEach(() => jest.useRealTimers());

  test('a refusal leaves the saved places', async () => {
    const core = await open(createFakePlaceSearch('timeout'));
    await logDish(core);
    expect(await suggestPlaces(core, request)).toMatchObject(fallback);
  });

  test('silence is given eight seconds', async () => {
    const core = await open(createFakePlaceSearch('silent'));
    await logDish(core);
    jest.useFakeTimers();
    const answered = jest.fn();
    suggestPlaces(core, request).then(answered);
    await jest.advanceTimersByTimeAsync(7999);
    expect(answered).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(answered.mock.calls).toMatchObject([[fallback]]);
  });

  test('an empty answer is no failure', async () => {
    const core = await open(createFakePlaceSearch('empty'));
    expect(await suggestPlaces(core, request)).toEqual({
      venuesFailed: false,
      suggestions: [],
    });
  });
});
