import { metresBetween } from '@/rules/geo';
import { INDEX_FILE, tileFile } from '@/rules/venues/layout';
import { Table } from '@/rules/venues/table';
import { Tile } from '@/rules/venues/tile';
import { readTileIndex } from '@/rules/venues/tileIndex';
import type { BundledFiles } from '@/types/files';
import type { Point } from '@/types/geo';
import { inTurn } from './turns';

const FIRST_LOOK_METRES = 100;

/** Further than any two points are apart. */
export const WHOLE_WORLD_METRES = 20_100_000;

export interface Hit {
  tile: Tile;
  row: number;
  cost: number;
}

type RowTest = (tile: Tile, row: number) => boolean;

interface TileSearch<Found extends Hit> {
  centre: Point;
  metres: number;
  limit: number;
  maxTiles?: number;
  /** The least that a row so far from the centre can cost. */
  leastCost(metres: number): number;
  /** The rows worth keeping. Those that cost more than `toBeat` may be left out. */
  hitsIn(tile: Tile, toBeat: number): Found[];
}

/** Remembers the latest answers of `load`. A failure is forgotten, so the next call tries again. */
function keepingLatest<Key, Value>(
  capacity: number,
  load: (key: Key) => Promise<Value>,
) {
  const kept = new Map<Key, { value: Promise<Value>; usedAt: number }>();
  let uses = 0;
  return (key: Key): Promise<Value> => {
    const answer = kept.get(key) ?? {
      usedAt: 0,
      value: load(key).catch(error => {
        kept.delete(key);
        throw error;
      }),
    };
    answer.usedAt = uses++;
    if (kept.set(key, answer).size > capacity) {
      const [oldest] = [...kept].reduce((a, b) =>
        a[1].usedAt < b[1].usedAt ? a : b,
      );
      kept.delete(oldest);
    }
    return answer.value;
  };
}

export const tileReader = (
  bundled: BundledFiles,
  folder: string,
  tilesKept: number,
) =>
  keepingLatest(
    tilesKept,
    async (tile: number) =>
      new Tile(await bundled.read(`${folder}/${tileFile(tile)}`)),
  );

/** Widens its look until it has enough, so that few rows of a dense tile are measured. */
function nearestIn(
  tile: Tile,
  centre: Point,
  metres: number,
  limit: number,
  among?: RowTest,
) {
  const first = limit < tile.rows ? FIRST_LOOK_METRES : metres;
  for (let look = first; ; look *= 3) {
    const reach = Math.min(look, metres);
    const hits = tile
      .rowsAround(centre, reach)
      .filter(row => !among || among(tile, row))
      .map(row => ({
        tile,
        row,
        cost: metresBetween(centre, tile.pointAt(row)),
      }))
      .filter(hit => hit.cost <= reach);
    if (hits.length >= limit || reach === metres) {
      return hits;
    }
  }
}

/** A folder of tiles with its index. Nothing is read until the first question. */
export function openTileSet(
  bundled: BundledFiles,
  folder: string,
  tilesKept: number,
) {
  const readTile = tileReader(bundled, folder, tilesKept);
  const readIndex = keepingLatest(1, async (file: string) =>
    readTileIndex(new Table(await bundled.read(`${folder}/${file}`))),
  );

  /** The cheapest rows. Reads outwards from the centre, until no further tile could do better. */
  async function best<Found extends Hit>(search: TileSearch<Found>) {
    const { tilesAround } = await readIndex(INDEX_FILE);
    const tiles = tilesAround(search.centre, search.metres);
    let hits: Found[] = [];
    for (const { tile, metres } of tiles.slice(0, search.maxTiles)) {
      const toBeat = hits[search.limit - 1]?.cost ?? Infinity;
      if (search.leastCost(metres) > toBeat) {
        break;
      }
      const opened = await readTile(tile);
      hits = hits
        .concat(await inTurn(() => search.hitsIn(opened, toBeat)))
        .sort((a, b) => a.cost - b.cost)
        .slice(0, search.limit);
    }
    return hits;
  }

  const nearest = (
    centre: Point,
    metres: number,
    limit = Infinity,
    among?: RowTest,
  ) =>
    best({
      centre,
      metres,
      limit,
      leastCost: distance => distance,
      hitsIn: (tile, toBeat) =>
        nearestIn(tile, centre, Math.min(metres, toBeat), limit, among),
    });

  const tileCount = async () => (await readIndex(INDEX_FILE)).tileCount;

  const checksum = async () => (await readIndex(INDEX_FILE)).checksum;

  return { best, nearest, tileCount, checksum };
}

export type TileSet = ReturnType<typeof openTileSet>;
