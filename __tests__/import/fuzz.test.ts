import fc from 'fast-check';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { recordsWhere } from '@/db/records';
import { clause } from '@/db/sql';
import { cleanText } from '@/rules/import/cellText';
import { cellsOf } from '@/rules/import/sheets';
import { FIELD_LABELS } from '@/rules/import/wording';
import { invalidField } from '@/rules/records/validation';
import { runImport } from '@/services/import/runImport';
import { undoImport } from '@/services/import/undoImport';
import { ExplainedError } from '@/utils/errors';
import { planSource, previewSource } from '../../scripts/import/previewFile';
import { openTestCore } from '../support/core';
import {
  choicesOf,
  contents,
  fixture,
  NOTHING,
  PASTED,
  preview,
  read,
  zipOf,
} from './support';

const runs = count => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: count * Number(process.env.FUZZ_TIMES ?? 1),
});
const ANSWERS = { dateOrder: 'day-first', ratingScale: 10, stars: 3 };

const SCRAPS = [
  ...'0123456789 \n\r\t,;|.:/-+"\'()[]{}<>&#%$€½★°\\\0\ufeff\u0301\ud83d',
  ...[
    '2025',
    '12',
    '31',
    '99999',
    '1e400',
    'May',
    'pm',
    'T',
    'Z',
    '+14:00',
    '→',
    'free',
    '38.7, -9.1',
    'null',
    '__proto__',
    'constructor',
  ],
  ...[
    'https://maps.google.com/?q=',
    '!1s0xffffffffffffffff:0x1',
    '%E0%A4',
    'Lisbon',
    'USA',
    '</name>',
    '<![CDATA[',
    '&#0;',
    '👨‍👩‍👧',
  ],
];
const scraps = fc
  .array(fc.constantFrom(...SCRAPS), { maxLength: 9 })
  .map(parts => parts.join(''));
const junk = fc.oneof(
  scraps,
  scraps,
  fc.string({ unit: 'binary', maxLength: 8 }),
);

const mangled = text =>
  fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(12), junk), {
      minLength: 1,
      maxLength: 3,
    })
    .map(edits =>
      edits.reduce(
        (all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut),
        text,
      ),
    );

let core;
beforeAll(async () => {
  core = await openTestCore();
});

const isReadOrRefused = (name, content) =>
  preview(core, name, content, ANSWERS).then(
    items =>
      items.length > 0 &&
      !JSON.stringify(items, (_, value) =>
        Number.isNaN(value) ? 'NaN!' : value,
      ).includes('NaN!'),
    error => (error instanceof ExplainedError ? true : Promise.reject(error)),
  );

test.each([
  'sheet.csv',
  'mapstr.csv',
  'mapstr.geojson',
  'google-reviews-new.json',
  'my-maps.kml',
  'waypoints.gpx',
  'awkward/untappd.json',
  'awkward/beli-rankings.csv',
  'awkward/swarm-flattened.csv',
  'awkward/takeout-converted.kml',
])('a mangled %s gives rows or a clear refusal', name =>
  fc.assert(
    fc.asyncProperty(mangled(fixture(name).toString()), text =>
      isReadOrRefused(name, text),
    ),
    runs(40),
  ),
);

test.each(['workbook.xlsx', 'awkward/beli.zip'])(
  '%s with a mangled part gives rows or a clear refusal',
  name => {
    const parts = unzipSync(fixture(name));
    const changes = Object.entries(parts)
      .filter(([path]) => !/theme|docProps/.test(path))
      .map(([path, bytes]) =>
        mangled(Buffer.from(bytes).toString()).map(text => ({ [path]: text })),
      );
    return fc.assert(
      fc.asyncProperty(fc.oneof(...changes), change =>
        isReadOrRefused(name, zipOf({ ...parts, ...change })),
      ),
      runs(40),
    );
  },
);

test('any pasted text gives rows or a clear refusal', () =>
  fc.assert(
    fc.asyncProperty(fc.array(junk), parts =>
      isReadOrRefused(PASTED, parts.join(' ')),
    ),
    runs(100),
  ));

test('a table comes out cell for cell, wherever its chunks end', () => {
  const cell = fc.array(
    fc.constantFrom(
      'a',
      'é',
      '日本',
      '😋',
      '"',
      ',',
      ';',
      '\n',
      '\r\n',
      'x'.repeat(900),
    ),
    { maxLength: 8 },
  );
  const rows = fc.array(fc.tuple(cell, cell), { minLength: 20, maxLength: 60 });
  return fc.assert(
    fc.asyncProperty(
      rows,
      fc.constantFrom('\n', '\r\n', '\r'),
      async (given, newline) => {
        const table = given.map(row => row.map(parts => `a${parts.join('')}`));
        const { sheets } = await read(
          core,
          'a.csv',
          Papa.unparse([['Name', 'Notes'], ...table], { newline }),
        );
        expect(sheets[0].lines.map(cellsOf)).toEqual(
          table.map(row => row.map(cleanText)),
        );
      },
    ),
    runs(25),
  );
});

test('rows of any cells make valid records, add nothing a second time, and are wholly undone', () => {
  const likely = fc.constantFrom(
    '4',
    '9',
    '38.7',
    '-9.1',
    '2025-05-03',
    '19.30',
    '€12',
    'Ramiro',
    'Lisbon',
    'yes',
  );
  const cell = fc.oneof(junk, likely);
  const cells = fc.record(
    Object.fromEntries(Object.keys(FIELD_LABELS).map(field => [field, cell])),
    { requiredKeys: [] },
  );
  const rows = fc.array(
    fc.record({ cells, tags: fc.array(cell, { maxLength: 2 }) }),
    { minLength: 20, maxLength: 30 },
  );
  return fc.assert(
    fc.asyncProperty(rows, async given => {
      const fresh = await openTestCore();
      const source = {
        formats: [],
        sheets: [],
        notices: [],
        parts: [{ name: 'a', rows: given }],
      };
      const { plan } = await planSource(fresh, source, ANSWERS);
      const id = await runImport(fresh, {
        fileName: 'a',
        plan,
        choices: choicesOf(ANSWERS),
      });
      const records = await recordsWhere(fresh.journal, clause('TRUE'));
      expect(records.map(invalidField).filter(Boolean)).toEqual([]);

      const { items } = await previewSource(fresh, source, ANSWERS);
      expect(items.filter(item => item.outcome !== 'duplicate')).toEqual([]);
      await undoImport(fresh, id);
      expect(await contents(fresh)).toEqual(NOTHING);
    }),
    runs(12),
  );
});
