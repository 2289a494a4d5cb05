import { createVenueSearch } from '@/services/venues/venueSearch';
import { createNodeBundle } from '../../dev/node/files';
import { LISBON } from '../support/core';
import { namesOf, northOf, packOf } from './support';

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
  expect(found).toHaveLength(25);
  expect(found[0].name).toBe('Alma');
});

test.each([
  ['belem pasteis', 'Pastéis de Belém'],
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
