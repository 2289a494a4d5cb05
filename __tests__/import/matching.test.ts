import { createFakePlaceSearch } from '../../dev/fakes/placeSearch';
import { LISBON, logDish, openTestCore } from '../support/core';
import { plan } from './support';

const venue = (name, north, address = null) => ({
  externalId: `${name} ${north}`,
  name,
  lat: LISBON.lat + north,
  lng: LISBON.lng,
  address,
  category: 'restaurant',
});

const VENUES = [
  venue('Cervejaria Ramiro', 0.01, '1 Avenida Almirante Reis'),
  venue('Pizzeria Roma', 0.01),
  venue('Padaria Azul', 0.01, '5 Rua Augusta'),
  venue('Padaria Azul', 0.02, '9 Rua da Prata'),
  venue('Longe', 0.3),
];

const gazetteer = {
  cityAt: async () => null,
  citiesNamed: async name => (name === 'Lisboa' ? [{ ...LISBON, name }] : []),
};

const open = (placeSearch = { text: async () => VENUES }) =>
  openTestCore({ gazetteer, placeSearch });

async function matchOf(core, cells, answers) {
  const [row] = await plan(
    core,
    'a.csv',
    `Name;City;Address;Link\n${cells}\n`,
    answers,
  );
  return row.place?.externalId ?? row.outcome;
}

test.each([
  ['ramiro;Lisboa', 'Cervejaria Ramiro 0.01'],
  ['Ramiro;;Av. Almirante Reis 1 Lisboa Portugal', 'Cervejaria Ramiro 0.01'],
  [
    'Ramiro;;;https://www.google.com/maps/place/R/data=!1s0xd19340000000001:0x1',
    'Cervejaria Ramiro 0.01',
  ],
  ['Padaria Azul;;Rua da Prata 9, 1100-052 Lisboa', 'Padaria Azul 0.02'],
])('%s is clear', async (cells, id) => {
  expect(await matchOf(await open(), cells)).toBe(id);
});

test.each([
  ['says nowhere', 'Cervejaria Ramiro'],
  ['is in an unknown town', 'Cervejaria Ramiro;Atlantis'],
  ['is on another street', 'Ramiro;;2 Rua Garrett, Lisboa'],
  ['has two branches', 'Padaria Azul;Lisboa'],
  ['is another kind of venue', 'Café Roma;Lisboa'],
  ['is far from its town', 'Longe;Lisboa'],
])('a row that %s waits for a pin', async (_, cells) => {
  expect(await matchOf(await open(), cells)).toBe('needs-pin');
});

test('the user can name the town for rows that have none', async () => {
  const answers = { town: 'Lisboa' };
  expect(await matchOf(await open(), 'Ramiro', answers)).toBe(
    'Cervejaria Ramiro 0.01',
  );
  expect(await matchOf(await open(), 'Ramiro;Atlantis', answers)).toBe(
    'needs-pin',
  );
});

test('a misspelt town is refused', async () => {
  await expect(
    matchOf(await open(), 'Ramiro', { town: 'Lisbn' }),
  ).rejects.toThrow(/no town called Lisbn/);
});

test('a failing venue search leaves the row waiting', async () => {
  const core = await open(createFakePlaceSearch('timeout'));
  expect(await matchOf(core, 'Ramiro;Lisboa')).toBe('needs-pin');
});

test('a place in the journal is matched like a venue', async () => {
  const core = await open();
  await logDish(core);
  const [row] = await plan(core, 'a.csv', 'Name,City,Rating\ntasca,Lisboa,5\n');
  expect(row).toMatchObject({
    outcome: 'entry',
    place: { name: 'Tasca', ...LISBON },
  });
});
