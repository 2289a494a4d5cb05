import { VENUE_COLUMNS } from '@/rules/venues/layout';
import { Table } from '@/rules/venues/table';
import { createRandom } from '../../dev/random';
import { LISBON } from '../support/core';
import { namesOf, northOf, packOf } from './support';

const random = createRandom(1);
const LETTERS = [..."abcdeÉßøΣΟλжЯ豚骨亭らラｰ명동😀 -'&"];
const someText = () =>
  `x${Array.from({ length: 4 + random.below(8) }, () => random.pick(LETTERS)).join('')}`;
const venues = Array.from({ length: 120 }, (_, at) => ({
  name: someText(),
  cuisine: random.pick(['georgian', 'ice_cream;crêpe', '']),
  ...northOf(LISBON, 30 * at),
}));
const crowded = () => packOf(venues, 4).search;

test('tiles with sieves give the same answers as one tile without', async () => {
  const [sieved, plain] = [crowded(), packOf(venues, venues.length).search];
  const queries = venues.flatMap(({ name }) => [
    name,
    [...name].slice(random.below(4), 4 + random.below(5)).join(''),
  ]);
  let found = 0;
  for (const query of [...queries, 'Georgian', 'ice cream', 'crepe']) {
    const expected = await plain.text(query, LISBON);
    expect([query, await sieved.text(query, LISBON)]).toEqual([
      query,
      expected,
    ]);
    found += expected.length;
  }
  expect(found).toBeGreaterThan(venues.length);
});

test('a rare name unpacks few of the 30 tiles’ names', async () => {
  const search = packOf(
    [...venues.slice(1), { name: 'Zabaglione', ...northOf(LISBON, 9000) }],
    4,
  ).search;
  const lines = jest.spyOn(Table.prototype, 'lines');

  expect(namesOf(await search.text('zabaglione', LISBON))).toEqual([
    'Zabaglione',
  ]);
  const unpacked = lines.mock.contexts.filter(
    (_, call) => lines.mock.calls[call][0] === VENUE_COLUMNS.name,
  );
  expect(new Set(unpacked).size).toBeLessThan(4);
});
