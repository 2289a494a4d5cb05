import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { VENUE_SEARCH_METRES } from '@/constants/venues';
import {
  INDEX_COLUMNS,
  INDEX_FILE,
  STEPS_PER_DEGREE,
  tileFile,
} from '@/rules/venues/layout';
import { tableChecksum } from '@/rules/venues/table';
import { metresToBounds } from '@/rules/venues/tileIndex';
import type { Bounds } from '@/types/geo';
import {
  encodeTable,
  linesColumn,
  numberColumn,
  seriesColumn,
} from './encodeTable';

/** A named point, with its position in steps. */
export interface TileRow {
  lat: number;
  lng: number;
  name: string;
}

export const toSteps = (degrees: number): number =>
  Math.round(degrees * STEPS_PER_DEGREE) | 0;

function boundsOf(rows: readonly TileRow[]) {
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of rows) {
    south = Math.min(south, lat);
    west = Math.min(west, lng);
    north = Math.max(north, lat);
    east = Math.max(east, lng);
  }
  return { south, west, north, east };
}

/** Cuts across the longer side again and again, into as few even groups as `cap` allows. */
function splitByCount<Row extends TileRow>(rows: Row[], cap: number): Row[][] {
  const groups = Math.ceil(rows.length / cap);
  if (groups <= 1) {
    return [rows];
  }
  const { south, west, north, east } = boundsOf(rows);
  rows.sort(
    north - south > east - west
      ? (a, b) => a.lat - b.lat
      : (a, b) => a.lng - b.lng,
  );
  const cut = Math.round((rows.length * Math.floor(groups / 2)) / groups);
  return splitByCount(rows.slice(0, cut), cap).concat(
    splitByCount(rows.slice(cut), cap),
  );
}

/** From the middles of how many tiles a search reaches this one. */
function countInReach(tile: Bounds, all: readonly Bounds[]): number {
  const degrees = (steps: number) => steps / STEPS_PER_DEGREE;
  const area = {
    south: degrees(tile.south),
    west: degrees(tile.west),
    north: degrees(tile.north),
    east: degrees(tile.east),
  };
  return all
    .map(({ south, west, north, east }) => ({
      lat: degrees(south + north) / 2,
      lng: degrees(west + east) / 2,
    }))
    .filter(middle => metresToBounds(middle, area) <= VENUE_SEARCH_METRES)
    .length;
}

export const tileColumns = (rows: readonly TileRow[]) => ({
  lat: seriesColumn(rows.map(row => row.lat)),
  lng: seriesColumn(rows.map(row => row.lng)),
  name: linesColumn(rows.map(row => row.name)),
});

/** Writes the folder that `openTileSet` reads. */
export function writeTiles<Row extends TileRow>(
  folder: string,
  rows: Row[],
  rowsPerTile: number,
  encode: (rows: Row[], tilesInReach: number) => Uint8Array,
  onTile?: (written: number, total: number) => void,
): void {
  mkdirSync(folder, { recursive: true });
  const tiles = splitByCount(rows, rowsPerTile);
  const bounds = tiles.map(boundsOf);
  const checksums = tiles.map((tile, at) => {
    // Neighbours share streets and most of a position, so they deflate best side by side.
    const neighbourly = splitByCount(tile, 2).flat();
    const bytes = encode(neighbourly, countInReach(boundsOf(tile), bounds));
    writeFileSync(join(folder, tileFile(at)), bytes);
    onTile?.(at + 1, tiles.length);
    return tableChecksum(bytes);
  });
  const edge = (side: keyof Bounds) =>
    seriesColumn(bounds.map(tile => tile[side]));
  writeFileSync(
    join(folder, INDEX_FILE),
    encodeTable(INDEX_COLUMNS, tiles.length, {
      south: edge('south'),
      west: edge('west'),
      north: edge('north'),
      east: edge('east'),
      // So that the index's own checksum changes with any tile.
      checksum: numberColumn(checksums),
    }),
  );
}
