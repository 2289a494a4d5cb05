import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { openTestCore } from '../support/core';
import { fixture, plan, preview } from './support';

const CLEAN = `Name,Dish,Rating,Price,Date,Latitude,Longitude,Notes,Tags
Café Ramiro,Prawns,5,1234.50,2025-05-23,38.7202,-9.13571,"Loud, great","seafood, date night"
O Trevo,Bifana,4,3.20,2025-05-04,38.7109,-9.14301,A 12" plate,
`;

const EUROPEAN = `sep=;
Lokal;Gericht;Bewertung;Preis;Datum;Breitengrad;Längengrad;Notizen;Tags
Café Ramiro;Prawns;5,0;1.234,50 €;23.05.2025;38,7202;-9,13571;Loud, great;seafood, date night
O Trevo;Bifana;4;3,20;04.05.2025;38,7109;-9,14301;A 12" plate;
`;

const withDates = (first, second) =>
  CLEAN.replace('2025-05-23', first).replace('2025-05-04', second);

let core;
beforeEach(async () => {
  core = await openTestCore();
});

test('a clean sheet', async () => {
  expect((await preview(core, 'a.csv', CLEAN))[0]).toEqual({
    name: 'Café Ramiro',
    lat: 38.7202,
    lng: -9.13571,
    dish: 'Prawns',
    rating: 5,
    priceAmount: 1234.5,
    currency: 'EUR',
    date: '2025-05-23',
    notes: 'Loud, great',
    tags: ['seafood', 'date night'],
    outcome: 'entry',
  });
});

test.each([
  ['semicolons, decimal commas and German headings', EUROPEAN],
  ['tabs', EUROPEAN.replace('sep=;\n', '').replaceAll(';', '\t')],
  [
    'a byte-order mark and Windows line ends',
    `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
  ],
  ['capital headings', CLEAN.replace(/.*/, line => line.toUpperCase())],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,,,,,,,\n  \n')],
  ['a title', `Restaurant notes, 2025,,,,,,,\nExported,2025-06-01\n\n${CLEAN}`],
  ['spaces after commas', CLEAN.replace(/,(?! )/g, ', ')],
  [
    'repeated headings',
    CLEAN.replace('O Trevo', `${CLEAN.split('\n')[0]}\nO Trevo`),
  ],
  ['separate accents', CLEAN.normalize('NFD')],
  ['day-first dates', withDates('23/05/2025', '04/05/2025')],
  ['month-first dates', withDates('5/23/25', '5/4/25')],
  ['month names', withDates('23-May-2025', '"May 4, 2025"')],
])('%s change nothing', async (_, text) => {
  expect(await preview(core, 'a.csv', text)).toEqual(
    await preview(core, 'a.csv', CLEAN),
  );
  const keys = async content =>
    (await plan(core, 'a.csv', content)).map(row => row.key);
  expect(await keys(text)).toEqual(await keys(CLEAN));
});

test('ambiguous dates are asked about once', async () => {
  const text = withDates('03/04/2025', '05/06/2025');
  await expect(preview(core, 'a.csv', text)).rejects.toThrow(
    /03\/04\/2025.*ambiguous/,
  );
  expect(
    await preview(core, 'a.csv', text, { dateOrder: 'month-first' }),
  ).toMatchObject([{ date: '2025-03-04' }, { date: '2025-05-06' }]);
});

test('a column that contradicts itself settles nothing', async () => {
  const text = 'Name,Date\nA,23/05/2025\nB,05/23/2025\nC,03/04/2025\n';
  await expect(preview(core, 'a.csv', text)).rejects.toThrow(/Row 3/);
  const items = await preview(core, 'a.csv', text, { dateOrder: 'day-first' });
  expect(items.map(item => item.date)).toEqual([
    '2025-05-23',
    '2025-05-23',
    '2025-04-03',
  ]);
});

test('a rating over 5 is asked about, and the answer holds for its column', async () => {
  const text = 'Name,Rating\nA,6\nB,4\n';
  const scaled = [{ rating: 3 }, { rating: 2 }];
  await expect(preview(core, 'a.csv', text)).rejects.toThrow(/rating of 6/);
  expect(await preview(core, 'a.csv', text, { ratingScale: 10 })).toMatchObject(
    scaled,
  );
  expect(
    await preview(core, 'a.csv', text.replace('Rating', 'Score (1-10)')),
  ).toMatchObject(scaled);
});

test('what cannot be read is kept in the notes', async () => {
  expect(
    await preview(core, 'sheet.csv', fixture('sheet.csv'), { ratingScale: 10 }),
  ).toMatchObject([
    {
      dish: 'Prawns',
      rating: 5,
      priceAmount: null,
      notes: 'Loud, great\nPrice: €€€',
    },
    { date: null },
  ]);
  expect(
    await preview(core, 'a.csv', 'Name,Rating,Date\nA,superb,last May\n'),
  ).toMatchObject([
    { rating: null, date: null, notes: 'Rating: superb\nDate: last May' },
  ]);
});

test('a list with no headings loses no row', async () => {
  const items = await preview(
    core,
    'a.csv',
    'Corner Cafe\nO Trevo\nTasca Restaurant\n',
  );
  expect(items.map(item => item.name)).toEqual([
    'Corner Cafe',
    'O Trevo',
    'Tasca Restaurant',
  ]);
});

test('a totals row is reported, and is neither a place nor a rating scale', async () => {
  const items = await preview(core, 'a.csv', `${CLEAN}Total,,9,1237.70,,,,,\n`);
  expect(items.map(item => item.outcome)).toEqual([
    'entry',
    'entry',
    'skipped',
  ]);
});

test('text over a limit is shortened with a remark', async () => {
  const tag = 'Places to take my parents when they visit';
  const text = `Name,Notes,Tags\nA,,${tag}\nB,${'👨‍👩‍👧'.repeat(MAX_NOTES_LENGTH + 1)},\n`;
  const [first, second] = (await plan(core, 'a.csv', text)).map(
    ({ row }) => row,
  );
  expect(first).toMatchObject({
    tags: ['Places to take my parents whe…'],
    notes: `Tag: ${tag}`,
    remarks: ['Tag shortened, and kept whole in the notes'],
  });
  expect(second.notes).toBe(`${'👨‍👩‍👧'.repeat(MAX_NOTES_LENGTH - 1)}…`);
  expect(second.remarks).toEqual(['Notes cut to 2,000 characters']);
});
