import { nameInCity, townsMeant } from '@/services/venues/nameInCity';
import { createVenueSearch } from '@/services/venues/venueSearch';
import { createNodeBundle } from '../../dev/node/files';
import { LISBON } from '../support/core';
import { gazetteer, namesOf, northOf, packOf } from './support';

const OSAKA = { lat: 34.6687, lng: 135.5013 };
const local = (name, metres = 100) => ({ name, ...northOf(LISBON, metres) });

const { folder, search } = packOf([
  local('Telepizza', 50),
  local('Pizzaria Lisboa', 100),
  local('Pizza Hut', 900),
  local('Pizza Bar', 200),
  local('Pizza', 700),
  local('Pizza Longe', 60_000),
  local('Pastéis de Belém'),
  local('Joe’s Smørrebrød'),
  local('Fish & Chips (No. 1) 100%'),
  local('Café Paris'),
  local('Burger King'),
  local('Time Out Market'),
  local('Cervejaria Ramiro', 50),
  local('The Kitchen', 50),
  { name: 'Burger Barn', lat: 36.2807, lng: -80.3592 },
  { name: 'Café de Flore', lat: 48.854, lng: 2.3326 },
  { name: 'Katz’s Delicatessen', lat: 40.7223, lng: -73.9874 },
  { name: 'Duckfat', lat: 43.6604, lng: -70.2496 },
  { name: '豚骨ラーメン', ...OSAKA },
  { name: 'パン工房', ...OSAKA },
]);
const find = async (query, near = LISBON) =>
  namesOf(await search.text(query, near));

test('the best match comes first, then the nearest, and none from far away', async () => {
  expect(await find('PIZZA')).toEqual([
    'Pizza',
    'Pizza Bar',
    'Pizza Hut',
    'Pizzaria Lisboa',
    'Telepizza',
  ]);
});

test('a good match is found beyond a crowd of nearer, weaker ones', async () => {
  const crowd = Array.from({ length: 80 }, (_, at) => local('Calmaria', at));
  const pack = packOf([...crowd, local('Alma', 4000)]);
  const found = await pack.search.text('alma', LISBON);
  expect(found).toHaveLength(40);
  expect(found[0].name).toBe('Alma');
});

test.each([
  ['belem pasteis', 'Pastéis de Belém'],
  ['timeout', 'Time Out Market'],
  [
    'Cervejaria Ramiro - the best seafood in town since 1956!',
    'Cervejaria Ramiro',
  ],
  ['Ramiro seafood and beer hall', 'Cervejaria Ramiro'],
  ['The Kitchen, where we had that long lunch', 'The Kitchen'],
  ['Restaurante Ramiro', 'Cervejaria Ramiro'],
  ['joes', 'Joe’s Smørrebrød'],
  ["joe's smorre", 'Joe’s Smørrebrød'],
  ['fish & chips (no. 1)', 'Fish & Chips (No. 1) 100%'],
  ['0%', 'Fish & Chips (No. 1) 100%'],
  ['&', 'Fish & Chips (No. 1) 100%'],
])('"%s" finds %s', async (query, name) => {
  expect(await find(query)).toEqual([name]);
});

test('kana match across type and width, but voicing marks count', async () => {
  for (const query of ['らーめん', 'ﾗｰﾒﾝ', '豚']) {
    expect(await find(query, OSAKA)).toEqual(['豚骨ラーメン']);
  }
  expect(await find('ハン', OSAKA)).toEqual([]);
});

test.each(['', '  ', '.*', 'pizza sushi', 'katz'])(
  '"%s" finds nothing',
  async query => {
    expect(await find(query)).toEqual([]);
  },
);

test.each([
  ['katz new york', 'Katz’s Delicatessen'],
  ['Katz’s in New York City', 'Katz’s Delicatessen'],
  ['flore, Paris', 'Café de Flore'],
  ['ラーメン osaka', '豚骨ラーメン'],
  ['大阪　ラーメン', '豚骨ラーメン'],
  ['Ramiro, Lisbon, Portugal', 'Cervejaria Ramiro'],
  ['ramiro lisbon portugal', 'Cervejaria Ramiro'],
  ['Duckfat, 43 Middle St, Portland, ME 04101, United States', 'Duckfat'],
  ['Café de Flore, 172 Bd Saint-Germain, 75006 Paris, France', 'Café de Flore'],
  ['katz lower east side', 'Katz’s Delicatessen'],
  ['duckfat portland', 'Duckfat'],
])(
  '"%s" looks in that city, with or without a position',
  async (query, name) => {
    expect(await find(query)).toEqual([name]);
    expect(await find(query, null)).toEqual([name]);
  },
);

test('a local name that ends in a city comes first, and outweighs a small town', async () => {
  expect(await find('cafe paris')).toEqual(['Café Paris', 'Café de Flore']);
  expect(await find('burger king')).toEqual(['Burger King']);
});

test('naming the city that you are in lists each venue once', async () => {
  expect(await find('pizzaria lisboa')).toEqual(['Pizzaria Lisboa']);
});

test('with no position, a small pack is searched whole', async () => {
  expect(await find('katz', null)).toEqual(['Katz’s Delicatessen']);
});

test('a damaged gazetteer does not stop a local search', async () => {
  const alone = createVenueSearch(createNodeBundle(folder), {
    citiesNamed: () => Promise.reject(new Error('damaged')),
  });
  expect(namesOf(await alone.text('pizza hut', LISBON))).toEqual(['Pizza Hut']);
});

test('a quick search gives the near matches without reading the far tiles', async () => {
  const pack = packOf(
    Array.from({ length: 40 }, (_, at) =>
      local(at % 39 ? 'Other' : 'Alma', at * 100),
    ),
  );
  expect(await pack.search.text('alma', LISBON, true)).toHaveLength(1);
  expect(await pack.search.text('alma', LISBON)).toHaveLength(2);
});

test('a slow search lets timers run before it ends', async () => {
  const pack = packOf(
    Array.from({ length: 40 }, (_, at) => local('Other', at * 100)),
  );
  await pack.search.text('nothing', LISBON);
  let time = 0;
  const now = jest.spyOn(Date, 'now').mockImplementation(() => (time += 10));
  const timer = jest.fn();
  setTimeout(timer);
  await pack.search.text('nothing', LISBON).finally(() => now.mockRestore());
  expect(timer).toHaveBeenCalled();
});

test.each([
  ['Unlisted Tokyo', ['Unlisted', 'Tokyo', true]],
  ['Zé’s Cart, Sintra', ['Zé’s Cart', 'Sintra', true]],
  ['Lobster Hut, Portland, Maine', ['Lobster Hut', 'Portland', true]],
  ['Unlisted Lisboa', ['Unlisted', 'Lisbon', false]],
  ['Pizzeria Napoli', null],
  ['Boston Market', null],
  ['Noodle King', null],
  ['New York', null],
])('"%s" as a name and a city is %j', async (text, expected) => {
  const found = await nameInCity(gazetteer, text, LISBON);
  expect(found && [found.name, found.city.name, found.isAway]).toEqual(
    expected,
  );
});

test('a city’s matches show among the first, however many here have its name', async () => {
  const crowd = Array.from({ length: 50 }, (_, at) =>
    local('Sushi Osaka', at * 30),
  );
  const pack = packOf([...crowd, { name: 'Sushi Endo', ...OSAKA }]);
  expect(
    namesOf(await pack.search.text('sushi osaka', LISBON)).slice(3, 6),
  ).toEqual(['Sushi Osaka', 'Sushi Endo', 'Sushi Osaka']);
});

test('a venue next door that has only the city’s name does not outrank the food', async () => {
  const pack = packOf([
    { name: 'Osaka Ohsho', ...OSAKA },
    { name: 'Pizza Napoli', ...northOf(OSAKA, 500) },
  ]);
  expect(namesOf(await pack.search.text('pizza osaka', OSAKA))[0]).toBe(
    'Pizza Napoli',
  );
});

test.each([
  ['Paris France', 'Paris FR'],
  ['75011 Paris', 'Paris FR'],
  ['Paris 9e', 'Paris FR'],
  ['Marais, Paris', 'Paris FR'],
  ['Paris TX', 'Paris US'],
  ['Brooklyn NY', 'Brooklyn US'],
  ['Somewhere near Sintra', null],
  ['75011', null],
])('a tip’s town %j is %s', async (text, expected) => {
  const [city] = await townsMeant(gazetteer, text);
  expect(city ? `${city.name} ${city.countryCode}` : null).toBe(expected);
});
