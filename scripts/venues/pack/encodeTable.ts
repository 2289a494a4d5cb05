import { deflateRawSync } from 'node:zlib';
import {
  COLUMN_HEADER_BYTES,
  HEADER_BYTES,
  PACK_FORMAT,
  tableChecksum,
} from '@/rules/venues/table';

export const linesColumn = (lines: string[]): Uint8Array =>
  Buffer.from(lines.map(line => `${line}\n`).join(''));

export function numberColumn(values: number[]): Uint8Array {
  const planes: Uint8Array[] = [];
  for (let rest = values; !planes.length || rest.some(Boolean);) {
    planes.push(Uint8Array.from(rest.map(value => value % 256)));
    rest = rest.map(value => Math.floor(value / 256));
  }
  return Buffer.concat(planes);
}

export const seriesColumn = (values: number[]): Uint8Array =>
  numberColumn(
    values.map((value, row) => {
      const step = value - (values[row - 1] ?? 0);
      return (step << 1) ^ (step >> 31);
    }),
  );

/** The file that `Table` reads. `layout` gives each column's position. */
export function encodeTable<Name extends string>(
  layout: Record<Name, number>,
  rows: number,
  columns: Record<NoInfer<Name>, Uint8Array>,
): Uint8Array {
  const names = (Object.keys(layout) as Name[]).sort(
    (a, b) => layout[a] - layout[b],
  );
  const header = Buffer.alloc(
    HEADER_BYTES + names.length * COLUMN_HEADER_BYTES,
  );
  const words = [0, PACK_FORMAT, rows, names.length];
  const bodies = names.map(name => {
    const deflated = deflateRawSync(columns[name], { level: 9 });
    words.push(deflated.length, columns[name].length);
    return deflated;
  });
  words.forEach((word, at) => header.writeUInt32LE(word, at * 4));
  const size = bodies.reduce((sum, body) => sum + body.length, header.length);
  const file = Buffer.concat([header, ...bodies], Math.ceil(size / 4) * 4);
  file.writeUInt32LE(tableChecksum(file));
  return file;
}
