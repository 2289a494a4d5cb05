import { PACK_FOLDERS } from '@/constants/venues';
import type { BundledFiles } from '@/types/files';
import { openTileSet, type TileSet } from './tileSet';

/** Bounds both time and memory. It takes in all of the largest cities. */
export const MAX_TILES_SEARCHED = 44;
const TILES_KEPT = MAX_TILES_SEARCHED + 4;

const opened = new WeakMap<BundledFiles, TileSet>();

/** The search and the gazetteer read the same tiles, so they share one cache. */
export function venueTiles(bundled: BundledFiles): TileSet {
  const tiles =
    opened.get(bundled) ??
    openTileSet(bundled, PACK_FOLDERS.venues, TILES_KEPT);
  opened.set(bundled, tiles);
  return tiles;
}
