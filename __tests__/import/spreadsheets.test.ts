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

test('a long tag is shortened, and kept whole in the notes', async () => {
  const tag = 'Places to take my parents when they visit';
  const [{ row }] = await plan(core, 'a.csv', `Name,Tags\nA,${tag}\n`);
  expect(row).toMatchObject({
    tags: ['Places to take my parents whe…'],
    notes: `Tag: ${tag}`,
    remarks: ['Tag shortened, and kept whole in the notes'],
  });
});

const ratingsOf = async (cells, answers) =>
  (
    await preview(
      core,
      'a.csv',
      `Name,Rating\n${cells.map(cell => `A,${cell}\n`).join('')}`,
      answers,
    )
  ).map(item => item.rating);

test.each([
  [
    ['8/10', '4', '9/10'],
    [4, 2, 5],
  ],
  [
    ['8/10', '4', '3', '7'],
    [4, 2, 2, 4],
  ],
  [
    ['8/10', '4', '★★★★', '4 stars'],
    [4, 2, 4, 4],
  ],
  [
    ['80%', '40'],
    [4, 2],
  ],
  [
    ['4/5', '4', '3'],
    [4, 4, 3],
  ],
])('the ratings %j are %j stars', async (cells, stars) => {
  expect(await ratingsOf(cells)).toEqual(stars);
});

test.each([[['8/10', '4', '3']], [['8/10', '4/5', '4']], [['80%', '4']]])(
  'the ratings %j are asked about',
  async cells => {
    await expect(ratingsOf(cells)).rejects.toThrow(/rating of 4.*ambiguous/);
  },
);

test('a time of day joins its date, or else stays in the notes', async () => {
  const text =
    'Name,Date,Time\nA,2025-05-03,19.30\nB,45780,19:30\nC,2025-05-03,lunch\n';
  expect(
    (await plan(core, 'a.csv', text)).map(({ row }) => [
      row.time.reading,
      row.notes,
    ]),
  ).toEqual([
    ['2025-05-03T19:30:00', ''],
    ['2025-05-03T19:30:00', ''],
    ['2025-05-03T12:00:00', 'Time: lunch'],
  ]);
});

test('a date in the future is a remark', async () => {
  const [{ row }] = await plan(
    core,
    'a.csv',
    'Name,Rating,Date\nA,4,15/02/2052\n',
  );
  expect(row).toMatchObject({
    time: null,
    notes: 'Date: 15/02/2052',
    remarks: ['Date “15/02/2052” is in the future, so it is kept in the notes'],
  });
});

test('a rated row in one’s own sheet is food, whatever its name ends in', async () => {
  const text =
    'Name,Rating,Lat,Lng\nEleven Madison Park,5,40.74,-73.98\nHyde Park,,51.5,-0.16\nTile Museum,4,38.72,-9.11\n';
  expect(
    (await preview(core, 'a.csv', text)).map(item => item.outcome),
  ).toEqual(['entry', 'not-food', 'not-food']);
});
