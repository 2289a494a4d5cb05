import { roughLinkPoint } from '@/rules/import/mapLinks';
import { pinChoice } from '@/rules/places/placeIdentity';
import { undoImport } from '@/services/import/undoImport';
import { createFakePlaceSearch } from '../../dev/fakes/placeSearch';
import { LISBON, logDish } from '../support/core';
import {
  contents,
  importFile,
  openWithVenues,
  outcomes,
  PASTED,
  plan,
} from './support';

const venueAt = (name, lat, lng, address = null) => ({
  externalId: `${name} ${address ?? lat}`,
  name,
  lat,
  lng,
  address,
  category: 'restaurant',
});
const venue = (name, north, address) =>
  venueAt(name, LISBON.lat + north, LISBON.lng, address);

const LINK =
  'https://www.google.com/maps/place/R/data=!1s0xd19340000000001:0x1';
const ROUGH = roughLinkPoint(LINK);

const VENUES = [
  venueAt('Café Mesmo', ROUGH.lat, ROUGH.lng),
  venue('Cervejaria Ramiro', 0.01, '1 Avenida Almirante Reis'),
  venue('Pizzeria Roma', 0.01),
  venue('Padaria Azul', 0.01, '5 Rua Augusta'),
  venue('Padaria Azul', 0.02, '9 Rua da Prata'),
  venue('Muito Longe', 0.3),
  venue('Honest Greens', 0.01),
  venueAt('Honest Greens', 55.953, -3.19),
  venueAt('Blue Heron', 42.3736, -71.119, '1 Quay Street'),
  venueAt('Grey Heron', 42.3736, -71.12),
  venueAt('Old Mill', 42.3149, -83.0364),
  venueAt('Green Door', 39.1142, -94.6275),
  venueAt('Zum Goldenen Hahn', 49.893, 10.888, 'Markt 1'),
  venueAt('Red Lion', 51.588, -2.997),
];

let core;
beforeEach(async () => {
  core = await openWithVenues(VENUES);
});

async function matchOf(cells, answers) {
  const [{ place, guesses }] = await plan(
    core,
    'a.csv',
    `Name;City;Address;Link;State;Country\n${cells}\n`,
    answers,
  );
  const label = ({ record }) => record.address ?? record.name;
  return place ? label(place) : guesses.map(label);
}

const RAMIRO = '1 Avenida Almirante Reis';

test.each([
  ['Ramiro;;Av. Almirante Reis 1 Lisboa Portugal', RAMIRO],
  [`Mesmo;;;${LINK}`, 'Café Mesmo'],
  ['Padaria Azul;;Rua da Prata 9, 1100-052 Lisboa', '9 Rua da Prata'],
  ['Blue Heron;Cambridge;;;Massachusetts', '1 Quay Street'],
  ['zum goldenen hahn;Bamberg;;;Bayern;Deutschland', 'Markt 1'],
])('%s is taken unasked', async (cells, match) => {
  expect(await matchOf(cells)).toBe(match);
});

test.each([
  ['a name in a large city', 'Cervejaria Ramiro;Lisboa', [RAMIRO]],
  ['a name some way from its link', `Cervejaria Ramiro;;;${LINK}`, [RAMIRO]],
  [
    'a name that is not word for word',
    'Blue Heron Cafe;Cambridge, MA',
    ['1 Quay Street'],
  ],
  ['a venue with no address', 'Grey Heron;Cambridge, MA', ['Grey Heron']],
  ['a chain', 'Padaria Azul;Lisboa', ['5 Rua Augusta', '9 Rua da Prata']],
  ['a town with a namesake', 'Blue Heron;Cambridge', ['1 Quay Street']],
  [
    'a street that the venue does not confirm',
    'Pizzeria Roma;;2 Rua Garrett, Lisboa',
    ['Pizzeria Roma'],
  ],
])('%s gives only guesses', async (_, cells, guesses) => {
  expect(await matchOf(cells)).toEqual(guesses);
});

test.each([
  ['says nowhere', 'Cervejaria Ramiro'],
  ['is in an unknown town', 'Cervejaria Ramiro;Xanadoo'],
  ['is on another street', 'Ramiro;;2 Rua Garrett, Lisboa'],
  ['is another kind of venue', 'Café Roma;Lisboa'],
  ['is far from its town', 'Muito Longe;Lisboa'],
  ['is in the next town', 'Blue Heron;Boston;;;MA'],
  ['is across a border', 'Old Mill;Detroit'],
  ['is across a state line', 'Green Door;Kansas City;;;MO'],
  ['is in another country', 'Cervejaria Ramiro;Lisbon;;;;USA'],
  ['has a link to another country', `Cervejaria Ramiro;;;${LINK};;Spain`],
  ['has a link to another town', `Cervejaria Ramiro;Porto;;${LINK}`],
  ['has a link and an unknown town', `Cervejaria Ramiro;Xanadoo;;${LINK}`],
  [
    'names a county that cannot be checked',
    'Red Lion;Newport;;;Isle of Wight;UK',
  ],
])('a row that %s has no match and no guess', async (_, cells) => {
  expect(await matchOf(cells)).toEqual([]);
});

test('a guess is used only once the user takes it', async () => {
  const [{ spot, guesses }] = await plan(core, PASTED, 'Padaria Azul', {
    town: 'Lisbon',
  });
  expect(guesses[1].area).toBe('Lisbon, Portugal');
  await importFile(core, PASTED, 'Padaria Azul\nRamiro', {
    town: 'Lisbon',
    places: new Map([[spot, guesses[1].record.id]]),
  });
  expect(await contents(core)).toMatchObject({
    places: [{ name: 'Padaria Azul', lat: LISBON.lat + 0.02 }],
    tips: [{ name: 'Ramiro', town: 'Lisbon, Portugal' }],
  });
});

describe('the town that the user gives', () => {
  test('counts for rows that have none', async () => {
    expect(await matchOf('Cervejaria Ramiro', { town: 'Lisboa' })).toEqual([
      RAMIRO,
    ]);
    expect(
      await matchOf('Cervejaria Ramiro;Porto', { town: 'Lisboa' }),
    ).toEqual([]);
  });

  test('does not count for a line that names another city', async () => {
    await importFile(core, PASTED, 'Honest Greens, Edinburgh', {
      town: 'Lisbon',
    });
    expect((await contents(core)).tips).toMatchObject([{ town: null }]);
    const [{ guesses }] = await plan(
      core,
      PASTED,
      'Honest Greens, Edinburgh 4/5',
      { town: 'Lisbon' },
    );
    expect(guesses).toMatchObject([{ area: 'Edinburgh, United Kingdom' }]);
  });

  test('counts for a Google list', async () => {
    const list =
      'Title,Note,URL,Comment\nBlue Heron,,https://maps.google.com/?cid=1,\n';
    expect(await outcomes(core, 'Food.csv', list)).toEqual(['needs-pin']);
    expect(
      await outcomes(core, 'Food.csv', list, { town: 'Cambridge, MA' }),
    ).toEqual(['want-to-try']);
  });

  test.each([
    ['Lisbn', /no town called Lisbn/],
    ['Cambridge', /Say which one.*United Kingdom/],
  ])('is refused if it is %s', async (town, reason) => {
    await expect(matchOf('Ramiro', { town })).rejects.toThrow(reason);
  });

  const chain = dish =>
    `Name,Dish,Rating,Price,Date\nHonest Greens,${dish},4,14,2025-05-03\n`;
  /** Says yes to the first guess. */
  async function importIn(town, file) {
    const [{ spot, guesses }] = await plan(core, 'a.csv', file, { town });
    return importFile(core, 'a.csv', file, {
      town,
      places: new Map([[spot, guesses[0].record.id]]),
    });
  }
  const BOTH = {
    places: [{}, {}],
    entries: expect.arrayContaining(
      ['EUR', 'GBP'].map(code =>
        expect.objectContaining({ price: [14, code] }),
      ),
    ),
  };

  test.each(['Salad', 'Soup'])(
    'keeps a chain’s branches apart, when the second meal is %s',
    async dish => {
      await importIn('Lisbon', chain('Salad'));
      await importIn('Edinburgh', chain(dish));
      expect(await contents(core)).toMatchObject(BOTH);
      for (const town of ['Edinburgh, UK', undefined]) {
        expect(await outcomes(core, 'b.csv', chain(dish), { town })).toEqual([
          'duplicate',
        ]);
      }
    },
  );

  test('can be put right after Undo', async () => {
    await undoImport(core, await importIn('Lisbon', chain('Salad')));
    await importIn('Edinburgh', chain('Salad'));
    expect(await contents(core)).toMatchObject({
      entries: [{ price: [14, 'GBP'] }],
      places: [{ lat: 55.953 }],
    });
  });

  test('puts on the map what was imported without it', async () => {
    await importFile(core, 'a.csv', chain('Salad'));
    await importIn('Edinburgh', chain('Salad'));
    expect(await contents(core)).toMatchObject({
      entries: [{ price: [14, 'GBP'] }],
      places: [{ wantToTry: false }],
      tips: [],
    });
    expect(
      await outcomes(core, 'a.csv', chain('Salad'), { town: 'Edinburgh' }),
    ).toEqual(['duplicate']);
  });
});

test('a match that was turned down does not come back', async () => {
  const file = 'Name,City\nCervejaria Ramiro,Lisboa\n';
  const [{ spot }] = await plan(core, 'a.csv', file);
  await importFile(core, 'a.csv', file, { places: new Map([[spot, null]]) });
  expect(await outcomes(core, 'a.csv', file)).toEqual(['duplicate']);
  expect(await contents(core)).toMatchObject({
    places: [],
    tips: [{ town: 'Lisboa' }],
  });
});

test('a failing venue search leaves the row with no pin', async () => {
  core.device.placeSearch = createFakePlaceSearch('timeout');
  expect(await matchOf('Cervejaria Ramiro;Lisboa')).toEqual([]);
});

test('a place in the journal is matched in its town, and offered when no town is given', async () => {
  await logDish(core, { place: pinChoice(LISBON, 'Trevo') });
  expect(await matchOf('trevo;Lisboa')).toBe('Trevo');
  expect(await matchOf('trevo')).toEqual(['Trevo']);
});
