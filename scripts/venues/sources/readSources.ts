import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readOsm } from './osm';
import { readTsv } from './tsv';
import { toVenueRow, type VenueRow } from './venueRow';

const OSM = /\.pbf$/i;
const TSV = /\.tsv(\.gz)?$/i;
const KINDS = '.osm.pbf, .tsv or .tsv.gz';

const isSource = (path: string) => OSM.test(path) || TSV.test(path);

function sourceFiles(path: string): string[] {
  const info = statSync(path, { throwIfNoEntry: false });
  if (!info) {
    throw new Error(`There is nothing at ${path}.`);
  }
  if (!info.isDirectory()) {
    if (!isSource(path)) {
      throw new Error(`${path} is not an ${KINDS} file.`);
    }
    return [path];
  }
  const names = readdirSync(path, { recursive: true, encoding: 'utf8' });
  if (!names.some(isSource)) {
    throw new Error(`${path} holds no ${KINDS} file.`);
  }
  return names
    .filter(isSource)
    .sort()
    .map(name => join(path, name));
}

/** Every venue in these files and folders, and how many rows were of no use. */
export async function readSources(
  paths: string[],
  onProgress?: (fraction: number, venues: number) => void,
) {
  const files = paths
    .flatMap(sourceFiles)
    .map(path => ({ path, size: statSync(path).size }));
  const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
  const venues: VenueRow[] = [];
  let skipped = 0;
  let bytesDone = 0;

  for (const { path, size } of files) {
    const read = OSM.test(path) ? readOsm : readTsv;
    await read(path, {
      onVenue(venue) {
        const row = toVenueRow(venue);
        if (row) {
          venues.push(row);
        } else {
          skipped++;
        }
      },
      onProgress: fraction =>
        onProgress?.((bytesDone + size * fraction) / totalBytes, venues.length),
    }).catch((cause: Error) => {
      throw new Error(`Cannot read ${path}: ${cause.message}.`, { cause });
    });
    bytesDone += size;
  }
  return { venues, skipped };
}
