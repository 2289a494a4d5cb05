import {
  MAX_CELL_LENGTH,
  MAX_IMPORT_ROWS,
  MAX_NESTING,
} from '@/constants/imports';
import { openTestCore } from '../support/core';
import { PASTED, plan, preview, read, zipOf } from './support';

const LONG = 'a'.repeat(MAX_CELL_LENGTH);
const placemark = inside =>
  `<kml><Placemark><name>A</name>${inside}</Placemark></kml>`;
const half = `Name\n${'A\n'.repeat(MAX_IMPORT_ROWS / 2 + 1)}`;

let core;
beforeAll(async () => {
  core = await openTestCore();
});

test.each([
  [
    'cell.csv',
    /Row 3 has a cell that is too long.*50,000/,
    `Name,Notes\nA,b\nB,${LONG}a\n`,
  ],
  [
    'cell.json',
    /Row 1 has a cell that is too long/,
    JSON.stringify([{ name: LONG.repeat(10) }]),
  ],
  [
    'cell.kml',
    /Row 1 has a cell that is too long/,
    placemark(`<description>${LONG}a</description>`),
  ],
  [PASTED, /Row 2 has a cell that is too long/, `A\n${LONG}a`],
  [
    'row.csv',
    /Row 2 is too long.*100,000/,
    `Name,Notes,Review\n${LONG},${LONG},a\n`,
  ],
  ['line.csv', /Row 2 is too long/, `Name,Notes\n${LONG.repeat(9)}`],
  [
    'open.csv',
    /Row 2 has a quotation mark/,
    `Name,Notes\nA,"b\n${'C,d\n'.repeat(MAX_IMPORT_ROWS + 9000)}`,
  ],
  ['wide.csv', /too many columns.*200/, `Name${',x'.repeat(200)}\n`],
  ['deep.json', /nested too deeply.*100/, '['.repeat(MAX_NESTING + 1)],
  ['deep.kml', /nested too deeply/, `<kml>${'<Folder>'.repeat(MAX_NESTING)}`],
  [
    'html.kml',
    /nested too deeply/,
    placemark(
      `<description><![CDATA[${'<div>'.repeat(MAX_NESTING + 1)}]]></description>`,
    ),
  ],
  ['rows.zip', /50,000 rows/, zipOf({ 'a.csv': half, 'b.csv': half })],
  [
    'echo.kml',
    /20 MB/,
    `<kml><Folder><name>${LONG}</name>${'<Placemark/>'.repeat(500)}</Folder></kml>`,
  ],
  ['old.xls', /\.xlsx or CSV/, Buffer.from('d0cf11e0a1b11ae1', 'hex')],
])('%s is refused with %s', async (name, reason, content) => {
  await expect(read(core, name, content)).rejects.toThrow(reason);
});

test('reading stops at the row limit', async () => {
  const reads = jest.spyOn(core.device.files, 'readBytes');
  await expect(
    read(core, 'a.csv', `Name\n${'A\n'.repeat(5_000_000)}`),
  ).rejects.toThrow(/50,000 rows/);
  expect(
    Math.max(
      ...reads.mock.calls.map(([, { start, length }]) => start + length),
    ),
  ).toBeLessThan(300_000);
  reads.mockRestore();
});

test('empty rows count for nothing, and a line of slashes is only a title', async () => {
  const text = `${'/'.repeat(5000)}\nName,Rating\nA,4\n${',\n'.repeat(1_000_000)}B,5\n`;
  expect(await preview(core, 'a.csv', text)).toMatchObject([
    { name: 'A' },
    { name: 'B' },
  ]);
});

test('routes and areas may be any length', async () => {
  const points = Array(30_000).fill([1.5, 2.5]);
  const features = [
    { geometry: { coordinates: [points] } },
    { geometry: { coordinates: points } },
    { geometry: { coordinates: [1.5, 2.5] } },
  ];
  expect(
    await preview(core, 'a.json', JSON.stringify({ features })),
  ).toMatchObject([
    { outcome: 'skipped' },
    { outcome: 'skipped' },
    { lat: 2.5 },
  ]);
  const route = placemark(
    `<LineString><coordinates>${points.join(' ')}</coordinates></LineString>`,
  );
  expect(await preview(core, 'a.kml', route)).toMatchObject([
    { outcome: 'skipped' },
  ]);
});

test('tags past the thirtieth go to the notes', async () => {
  const tags = Array.from({ length: 32 }, (_, index) => `t${index}`);
  const [{ row }] = await plan(
    core,
    'a.csv',
    `Name,Tags\nA,${tags.join(';')}\n`,
  );
  expect(row).toMatchObject({
    tags: tags.slice(0, 30),
    notes: 'More tags: t30, t31',
  });
});
