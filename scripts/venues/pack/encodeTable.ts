import { constants, deflateRawSync } from 'node:zlib';
import {
  COLUMN_HEADER_BYTES,
  HEADER_BYTES,
  PACK_FORMAT,
  tableChecksum,
} from '@/rules/venues/table';

/** Its parts are each deflated in their own way, into one stream. */
type Column = Uint8Array[];

/** A part that would shrink by less is stored as it is, which is far quicker to read. */
const LEAST_SAVING = 0.1;

function deflatePart(part: Uint8Array, isLast: boolean): Uint8Array {
  const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
  const [smallest = part] = [constants.Z_DEFAULT_STRATEGY, constants.Z_RLE]
    .map(strategy => deflateRawSync(part, { level: 9, strategy, finishFlush }))
    .sort((a, b) => a.length - b.length);
  return smallest.length > part.length * (1 - LEAST_SAVING)
    ? deflateRawSync(part, { level: 0, finishFlush })
    : smallest;
}

export const linesColumn = (lines: string[]): Column => [
  Buffer.from(lines.map(line => `${line}\n`).join('')),
];

export function numberColumn(values: number[]): Column {
  const planes: Column = [];
  for (let rest = values; !planes.length || rest.some(Boolean);) {
    planes.push(Uint8Array.from(rest.map(value => value % 256)));
    rest = rest.map(value => Math.floor(value / 256));
  }
  return planes;
}

export const seriesColumn = (values: number[]): Column =>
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
  columns: Record<NoInfer<Name>, Column>,
): Uint8Array {
  const names = (Object.keys(layout) as Name[]).sort(
    (a, b) => layout[a] - layout[b],
  );
  const header = Buffer.alloc(
    HEADER_BYTES + names.length * COLUMN_HEADER_BYTES,
  );
  const words = [0, PACK_FORMAT, rows, names.length];
  const bodies = names.map(name => {
    const parts = columns[name];
    const deflated = Buffer.concat(
      parts.map((part, at) => deflatePart(part, at === parts.length - 1)),
    );
    words.push(deflated.length, Buffer.concat(parts).length);
    return deflated;
  });
  words.forEach((word, at) => header.writeUInt32LE(word, at * 4));
  const size = bodies.reduce((sum, body) => sum + body.length, header.length);
  const file = Buffer.concat([header, ...bodies], Math.ceil(size / 4) * 4);
  file.writeUInt32LE(tableChecksum(file));
  return file;
}
