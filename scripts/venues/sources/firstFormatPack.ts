import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  ID_KINDS,
  INDEX_FILE,
  tileFile,
  VENUE_COLUMNS,
} from '@/rules/venues/layout';
import { Tile } from '@/rules/venues/tile';
import { VENUE_CATEGORIES } from '@/rules/venues/venueCategory';
import { toVenueRow, type VenueRow } from './venueRow';

/** The venues of a pack in format 1, whose tiles end after the address column. */
export function readFirstFormatPack(folder: string): VenueRow[] {
  const open = (file: string) => new Tile(readFileSync(join(folder, file)), 1);
  return Array.from({ length: open(INDEX_FILE).rows }).flatMap((_, number) => {
    const tile = open(tileFile(number));
    return Array.from({ length: tile.rows }).flatMap((__, row) => {
      const id = tile.number(VENUE_COLUMNS.id, row);
      const venue = toVenueRow({
        id:
          ID_KINDS.charAt(id % ID_KINDS.length) +
          Math.floor(id / ID_KINDS.length),
        name: tile.lines(VENUE_COLUMNS.name).at(row),
        ...tile.pointAt(row),
        address: tile.lines(VENUE_COLUMNS.address).at(row),
        category:
          VENUE_CATEGORIES[tile.number(VENUE_COLUMNS.category, row)] ?? '',
      });
      return venue ?? [];
    });
  });
}
