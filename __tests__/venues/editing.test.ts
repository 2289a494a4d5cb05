import { object } from 'yup';
import { findPlace, selectPlaces } from '@/db/places/places';
import { clause } from '@/db/sql';
import { changedFacts, factRules, factsOf } from '@/rules/places/placeFacts';
import {
  idFromName,
  pinChoice,
  venueChoice,
} from '@/rules/places/placeIdentity';
import { changePlace, mergePlaces } from '@/services/places/editPlace';
import { movePlace } from '@/services/places/movePlace';
import { suggestPlaces } from '@/services/places/suggestPlaces';
import { LISBON, logDish, openTestCore } from '../support/core';
import { gazetteer, northOf, packOf } from './support';

const PORTO = { lat: 41.147, lng: -8.6066 };
const BRANCH = northOf(LISBON, 700);
const ID = idFromName('osm:n1');
const { search } = packOf([
  {
    id: 'n1',
    name: 'Ramiro',
    ...LISBON,
    address: '104 Avenida',
    phone: '21 1',
    cuisine: 'seafood',
  },
  { id: 'n2', name: 'Ramiro', ...BRANCH, address: '7 Rua Nova' },
  { id: 'n3', name: 'Majestic', ...PORTO, address: '112 Santa Catarina' },
]);

const logVenue = async (core, { lat, lng }) =>
  logDish(core, { place: venueChoice((await search.nearby(lat, lng))[0]) });
const allPlaces = core =>
  selectPlaces(core.journal, clause('TRUE'), clause('lat'));

async function open() {
  const core = await openTestCore({ placeSearch: search, gazetteer });
  await logVenue(core, LISBON);
  return core;
}

describe('moving a pin', () => {
  test.each([
    [
      'a few metres',
      northOf(LISBON, 8),
      {
        externalId: 'osm:n1',
        address: '104 Avenida',
        phone: '21 1',
        city: 'Baixa',
      },
    ],
    [
      'to another branch',
      northOf(BRANCH, 20),
      {
        externalId: 'osm:n2',
        address: '7 Rua Nova',
        phone: null,
        city: 'Lisbon',
      },
    ],
    [
      'to another city',
      PORTO,
      { externalId: null, address: null, phone: null, city: 'Porto' },
    ],
  ])(
    '%s gives the facts of where it now is, and can be undone',
    async (_, to, facts) => {
      const core = await open();
      await changePlace(core, ID, { name: 'Our prawn place', town: 'Baixa' });
      const before = await findPlace(core.journal, ID);
      const undo = await movePlace(core, ID, to);
      expect(await findPlace(core.journal, ID)).toMatchObject({
        ...to,
        ...facts,
        name: 'Our prawn place',
        cuisine: 'Seafood',
      });
      await changePlace(core, ID, undo);
      expect(await findPlace(core.journal, ID)).toEqual(before);
    },
  );

  test('frees its venue, which two devices then save as one place', async () => {
    const ids = [];
    for (const core of [await open(), await open()]) {
      await movePlace(core, ID, PORTO);
      const { suggestions } = await suggestPlaces(core, {
        near: LISBON,
        query: '',
      });
      expect(suggestions[0]).toMatchObject({
        externalId: 'osm:n1',
        placeId: null,
      });
      await logVenue(core, LISBON);
      await logVenue(core, LISBON);
      const places = await allPlaces(core);
      expect(places).toMatchObject([
        { city: 'Lisbon', externalId: 'osm:n1', entryCount: 2 },
        { city: 'Porto', id: ID, entryCount: 1 },
      ]);
      ids.push(places[0].id);
    }
    expect(ids[0]).toBe(ids[1]);
  });

  test('to a branch makes later meals at that branch join it', async () => {
    const core = await open();
    await movePlace(core, ID, BRANCH);
    await logVenue(core, BRANCH);
    expect(await allPlaces(core)).toMatchObject([{ id: ID, entryCount: 2 }]);
  });

  test('never takes a venue from the place that has it', async () => {
    const core = await open();
    await logVenue(core, BRANCH);
    await movePlace(core, ID, northOf(BRANCH, 5));
    expect((await allPlaces(core)).map(place => place.externalId)).toEqual([
      'osm:n2',
      null,
    ]);
  });
});

test.each([
  [700, null, null],
  [30, '104 Avenida', '21 1'],
])(
  'merging into a pin %d m away gives it the address %s',
  async (metres, address, phone) => {
    const core = await open();
    await logDish(core, { place: pinChoice(northOf(LISBON, metres), 'Cart') });
    await mergePlaces(core, ID, (await allPlaces(core))[1].id);
    expect(await allPlaces(core)).toMatchObject([
      { name: 'Cart', address, phone, cuisine: 'Seafood' },
    ]);
  },
);

test('the form saves only the facts that were changed, and checks only those', async () => {
  const start = {
    ...factsOf(await findPlace((await open()).journal, ID)),
    phone: 'ask at the door',
  };
  const values = {
    ...start,
    town: 'Lisbon ',
    address: ' ',
    category: 'bar',
    cuisine: 'tapas;wine, Tapas',
  };
  expect(changedFacts(start, values)).toEqual({
    address: null,
    category: 'bar',
    cuisine: 'Tapas, Wine',
  });
  const accepts = changes =>
    object(factRules(start)).isValidSync({ ...values, ...changes });
  expect(accepts({ website: 'ramiro.example/menu' })).toBe(true);
  expect(accepts({ website: 'our site' })).toBe(false);
  expect(accepts({ phone: 'none' })).toBe(false);
  expect(accepts({ town: 'x'.repeat(201) })).toBe(false);
});
