import { openTestCore } from '../support/core';
import { fixture, PASTED, plan, preview, read, zipOf } from './support';

let core;
beforeEach(async () => {
  core = await openTestCore();
});

describe('a workbook', () => {
  test('is read as it shows: dates, times, money, shares, formulas and merged cells', async () => {
    const ramiro = {
      name: 'Café Ramiro',
      lat: 38.72,
      lng: -9.135,
      date: '2025-05-03',
    };
    expect(await preview(core, 'workbook.xlsx')).toMatchObject([
      {
        ...ramiro,
        dish: 'Prawns',
        rating: 5,
        priceAmount: 24.5,
        currency: 'GBP',
        notes: 'Loud, great\nGo back',
      },
      {
        ...ramiro,
        dish: 'Prego & beer',
        rating: 3,
        priceAmount: 1200,
        currency: 'JPY',
      },
      {
        name: 'O Trevo',
        date: '2025-05-04',
        priceAmount: 3.3,
        currency: 'EUR',
        notes: null,
      },
      { name: 'Gazela', outcome: 'needs-pin' },
    ]);
    expect(
      (await plan(core, 'workbook.xlsx')).map(({ row }) =>
        row.time?.reading.slice(11, 16),
      ),
    ).toEqual(['19:30', '19:30', '13:05', undefined]);
  });

  test('offers its sheets, but for hidden ones', async () => {
    const { sheets, notices } = await read(core, 'workbook.xlsx');
    expect(sheets.map(sheet => sheet.name)).toEqual([
      'Summary',
      'Eaten',
      'To try',
    ]);
    expect(notices).toContain('Hidden sheets left out: Lists.');
    expect(
      await preview(core, 'workbook.xlsx', undefined, { sheet: 'To try' }),
    ).toMatchObject([{ name: 'Gazela' }]);
  });

  test('may count its days from 1904', async () => {
    expect(await preview(core, 'workbook-1904.xlsx')).toMatchObject([
      { date: '2025-05-04' },
    ]);
  });
});

describe('a zip', () => {
  test('of tables gives each its own columns and rating scale', async () => {
    const zip = zipOf({
      '2024.csv': 'Name,Rating\nA,9\n',
      '2025.csv': 'Name,Rating\nB,4\n',
      'more/cafes.csv': 'Stars;Cafe\n4;C\n',
      'account.csv': 'Email,Joined\nme@example.com,2020-01-01\n',
    });
    expect(
      await preview(core, 'all.zip', zip, { ratingScale: 10 }),
    ).toMatchObject([
      { name: 'A', rating: 5 },
      { name: 'B', rating: 2 },
      { name: 'C', rating: 4 },
    ]);
  });

  test('may hold a zip, a KMZ or a workbook, but no third layer', async () => {
    const zip = zipOf({
      'Part-1.zip': fixture('awkward/notion.zip'),
      'My Maps/Food.kmz': fixture('organic-maps.kmz'),
      'book.xlsx': fixture('workbook-1904.xlsx'),
    });
    expect(await preview(core, 'all.zip', zip)).toHaveLength(5);
    await expect(
      preview(core, 'outer.zip', zipOf({ 'all.zip': zip })),
    ).rejects.toThrow(/no places.*Part-1.zip/);
  });
});

test('a JSON list is a table, whatever its records leave out or nest', async () => {
  const records = [
    {
      venue: { name: 'Trevo', city: 'Lisboa' },
      dish: 'Bifana',
      rating: 4.25,
      tags: ['pork, bread'],
    },
    null,
    { venue: { name: 'Gazela' }, visited: false, price: 4 },
  ];
  expect(
    (await plan(core, 'log.json', JSON.stringify(records))).map(
      ({ row }) => row,
    ),
  ).toMatchObject([
    {
      name: 'Trevo',
      city: 'Lisboa',
      dish: 'Bifana',
      rating: 4,
      tags: ['pork, bread'],
    },
    { name: 'Gazela', isEaten: false },
  ]);
});

test('Untappd’s check-ins at no venue or at home get no pin, and unrated ones are asked about', async () => {
  const beers = [
    {
      beer_name: 'Pale',
      venue_name: null,
      rating_score: 3.75,
      brewery_city: 'Ghent',
    },
    {
      beer_name: 'Stout',
      venue_name: 'Untappd at Home',
      venue_lat: 34.2,
      venue_lng: -77.9,
      rating_score: '',
      created_at: '2025-03-02 20:05:00',
    },
  ];
  expect(await preview(core, 'a.json', JSON.stringify(beers))).toMatchObject([
    { name: 'Check-ins with no venue', rating: 4, outcome: 'needs-pin' },
    { name: 'Untappd at Home', lat: null, outcome: 'needs-stars' },
  ]);
});

test('a row of totals under another app’s table is no check-in', async () => {
  const text = `${fixture('awkward/untappd.csv')}Total${','.repeat(12)}6\n`;
  expect(
    (await preview(core, 'a.csv', text)).map(item => item.outcome),
  ).toEqual(['entry', 'entry', 'skipped']);
});

describe('a pasted list', () => {
  const LINK =
    'https://www.google.com/maps/place/Tasca+Azul/@38.7,-9.2,17z/data=!3d38.75!4d-9.125';
  const AZUL = { name: 'Tasca Azul', point: { lat: 38.75, lng: -9.125 } };

  test.each([
    [
      '- Ramiro\n* O Trevo\n• Gazela\n☐ Zé',
      [
        { name: 'Ramiro' },
        { name: 'O Trevo' },
        { name: 'Gazela' },
        { name: 'Zé' },
      ],
    ],
    [
      '1. Ramiro - get the prawns, then a prego',
      [{ name: 'Ramiro', notes: 'get the prawns, then a prego' }],
    ],
    [
      '2) O Trevo (bifana) 4/5',
      [{ name: 'O Trevo', notes: 'bifana', rating: 4 }],
    ],
    [
      '- [ ] 🍷 **Taberna**: no bookings https://example.com/menu.',
      [{ name: 'Taberna', notes: 'no bookings\nhttps://example.com/menu' }],
    ],
    [
      '100 Maneiras\n7-Eleven\n1.5 Bar',
      [{ name: '100 Maneiras' }, { name: '7-Eleven' }, { name: '1.5 Bar' }],
    ],
    [
      'St. John, London\nBar 1884, Hull',
      [
        { name: 'St. John', address: 'London' },
        { name: 'Bar 1884', address: 'Hull' },
      ],
    ],
    [
      'Belcanto – 2 stars in the Michelin guide, open 24/7',
      [{ name: 'Belcanto', rating: null }],
    ],
    [
      '[12/03/2025, 19:30:11] Ana: Zé dos Cornos — ribs',
      [{ name: 'Zé dos Cornos', notes: 'ribs' }],
    ],
    [`[Tasca Azul](${LINK}) go early`, [{ ...AZUL, notes: 'go early' }]],
    [`Tasca Azul\r\n${LINK}`, [AZUL]],
    [`Ramiro\n${LINK}`, [{ name: 'Ramiro', point: null }, AZUL]],
    [
      'Ramiro\nAv. Almirante Reis 1, 1150-007 Lisboa\nhttps://maps.app.goo.gl/abc',
      [
        {
          name: 'Ramiro',
          address: 'Av. Almirante Reis 1, 1150-007 Lisboa',
          link: 'https://maps.app.goo.gl/abc',
        },
      ],
    ],
    [
      'My Lisbon list:\n\n1. Ramiro\n   - queue early\n2. O Trevo\n\nEnjoy!',
      [
        { skipped: 'A heading' },
        { name: 'Ramiro', notes: 'queue early' },
        { name: 'O Trevo' },
        { name: 'Enjoy!', isFood: false },
      ],
    ],
    ['Eleven Madison Park', [{ isFood: true }]],
  ])('%j', async (text, rows) => {
    expect(
      (await plan(core, PASTED, text)).map(({ row }) => row),
    ).toMatchObject(rows);
  });

  test('with nothing in it says so', async () => {
    await expect(plan(core, PASTED, '---\n\n')).rejects.toThrow(/no places/);
  });
});
