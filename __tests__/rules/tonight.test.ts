import { DAY } from '@/constants/time';
import { planTonight, reasonToGo } from '@/rules/tonight';
import { LISBON } from '../support/core';

const NOW = Date.UTC(2026, 9, 10, 18);

const place = (name, changes = {}) => ({
  ...LISBON,
  name,
  notes: '',
  isFavorite: false,
  entryCount: 1,
  visitCount: 1,
  meanRating: 4.5,
  lastEatenAt: NOW - 30 * DAY,
  createdAt: NOW - 30 * DAY,
  ...changes,
});
const wish = (name, changes = {}) =>
  place(name, {
    wantToTry: true,
    entryCount: 0,
    meanRating: null,
    lastEatenAt: null,
    ...changes,
  });
const names = places =>
  planTonight(places, LISBON, NOW).map(round => round.map(({ name }) => name));

test('closed, poor and distant places are never picked', () => {
  const places = [
    place('closed', { closed: true }),
    place('poor', { meanRating: 3 }),
    place('Porto', { lat: 41.15 }),
    place('hearted', { meanRating: 3, isFavorite: true }),
  ];
  expect(names(places)).toEqual([['hearted']]);
});

test.each([
  ['better', { meanRating: 5 }, {}],
  ['longer missed', { lastEatenAt: NOW - 200 * DAY }, {}],
  ['nearer', {}, { lat: LISBON.lat + 0.1 }],
  [
    'not just visited',
    { meanRating: 4 },
    { meanRating: 5, lastEatenAt: NOW - DAY },
  ],
])('the %s place comes first', (_, winner, loser) => {
  expect(names([place('loser', loser), place('winner', winner)])).toEqual([
    ['winner', 'loser'],
  ]);
});

test('others come in threes, each place once, with one untried place while tried ones last', () => {
  const tried = ['a', 'b', 'c'].map(name => place(name, { meanRating: 4 }));
  expect(names([wish('x'), wish('y'), wish('z'), ...tried])).toEqual([
    ['x', 'a', 'b'],
    ['y', 'c', 'z'],
  ]);
});

test('the reason names the dish and how long it has been', () => {
  const ramen = { dishName: 'ramen', rating: 5 };
  const since = lastEatenAt =>
    reasonToGo(place('a', { lastEatenAt }), ramen, NOW);
  expect(since(Date.UTC(2026, 2, 14))).toBe(
    'You gave the ramen 5 stars, and haven’t been since March.',
  );
  expect(since(Date.UTC(2024, 2, 14))).toContain('since March 2024');
  expect(reasonToGo(wish('a', { notes: 'Octopus' }), null, NOW)).toBe(
    'You saved it to try. “Octopus”',
  );
});
