import fc from 'fast-check';
import { keepUnchanged } from '@/utils/keepUnchanged';

const copy = value => JSON.parse(JSON.stringify(value));

test('it always equals the new value, and is the old one when they are alike', () => {
  fc.assert(
    fc.property(
      fc.jsonValue().map(copy),
      fc.jsonValue().map(copy),
      (previous, next) => {
        expect(keepUnchanged(previous, next)).toEqual(next);
        expect(keepUnchanged(previous, copy(previous))).toBe(previous);
      },
    ),
    { seed: 1 },
  );
});

test('rows that only moved are the same objects', () => {
  const rows = [
    { id: 'a', stars: 4 },
    { id: 'b', stars: 2 },
  ];
  const next = keepUnchanged(rows, [
    { id: 'c', stars: 5 },
    { id: 'a', stars: 4 },
    { id: 'b', stars: 3 },
  ]);
  expect(next.map(row => rows.indexOf(row))).toEqual([-1, 0, -1]);
});
