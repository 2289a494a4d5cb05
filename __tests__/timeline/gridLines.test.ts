import { dishRow, inLinesOf } from '@/rules/meals/journalRows';

test('the grid fills its lines in order, and starts a new one under each month', () => {
  const month = id => ({ kind: 'month', id });
  const dishes = names => [...names].map(id => dishRow({ id }));
  const rows = [month('May'), ...dishes('abcd'), month('June'), ...dishes('e')];
  expect(
    inLinesOf(3, rows).map(
      line => line.entries?.map(({ id }) => id).join('') ?? line.id,
    ),
  ).toEqual(['May', 'abc', 'd', 'June', 'e']);
});
