import { shortened } from '@/rules/import/cellText';
import { createRowReader } from '@/rules/import/sheetRows';
import type {
  ImportSource,
  SourcePart,
  SourceRow,
  Spreadsheet,
} from '@/types/imports';
import type { Device } from '@/types/platform';
import { mapPaced, type Pace } from '@/utils/pace';
import type { createRowTally } from '../refusals';

const NAMES_LISTED = 8;

export interface Reading {
  pace: Pace;
  /** Told of every row that is kept, so that reading stops at the limit. */
  tally: ReturnType<typeof createRowTally>;
}

export interface SourceFile extends Reading {
  device: Device;
  uri: string;
  name: string;
  /** For a file from a zip: how many zips it is inside, and the bytes unpacked from all of them. */
  unpacking?: { depth: number; total: { bytes: number } };
}

export const sourceOf = (
  format: string,
  source: Partial<ImportSource>,
): ImportSource => ({
  formats: [format],
  parts: [],
  sheets: [],
  notices: [],
  ...source,
});

export const joinedSources = (
  sources: readonly Partial<ImportSource>[],
): ImportSource => ({
  formats: [...new Set(sources.flatMap(source => source.formats ?? []))],
  parts: sources.flatMap(source => source.parts ?? []),
  sheets: sources.flatMap(source => source.sheets ?? []),
  notices: [...new Set(sources.flatMap(source => source.notices ?? []))],
});

export function leftOutNotice(what: string, names: readonly string[]) {
  const more = names.length > NAMES_LISTED ? ' and more' : '';
  const listed = names.slice(0, NAMES_LISTED).map(name => shortened(name, 80));
  return names.length ? [`${what} left out: ${listed.join(', ')}${more}.`] : [];
}

export function sheetPart(sheet: Spreadsheet): SourcePart {
  const { name, lines } = sheet;
  const readRow = createRowReader(sheet);
  return {
    name,
    rows: {
      length: lines.length,
      at: index => readRow(lines[index] ?? '', index),
    },
  };
}

export const mapRows = <Result>(
  { rows }: SourcePart,
  pace: Pace,
  work: (row: SourceRow, index: number) => Result,
) =>
  mapPaced(Array(rows.length).fill(0), pace, (_, index) =>
    work(rows.at(index) ?? { cells: {}, tags: [] }, index),
  );
