import { join } from 'node:path';
import { PACK_FOLDERS } from '@/constants/venues';
import { VENUE_COLUMNS } from '@/rules/venues/layout';
import { unspaced } from '@/rules/venues/names';
import { sieveOf } from '@/rules/venues/sieve';
import { foldText } from '@/utils/fold';
import {
  isStarter,
  type TEXT_COLUMNS,
  type VenueRow,
} from '../sources/venueRow';
import { encodeTable, linesColumn, numberColumn } from './encodeTable';
import { replacePack } from './packFolder';
import { tileColumns, writeTiles } from './writeTiles';

const VENUES_PER_TILE = 1600;
/** A sieve is worth its size only where one search may read this many tiles. */
const CROWD_OF_TILES = 14;

interface VenueOptions {
  venuesPerTile?: number;
  fingerprint?: string;
  onTile?(written: number, total: number): void;
}

const venueSieve = (rows: VenueRow[]) =>
  sieveOf([
    [VENUE_COLUMNS.name, rows.map(row => unspaced(foldText(row.name)))],
    [VENUE_COLUMNS.cuisine, rows.map(row => foldText(row.cuisine))],
    [VENUE_COLUMNS.sounds, rows.map(row => row.sounds)],
  ]);

function encodeVenues(rows: VenueRow[], tilesInReach: number) {
  const text = (column: (typeof TEXT_COLUMNS)[number]) =>
    linesColumn(rows.map(row => row[column]));
  return encodeTable(VENUE_COLUMNS, rows.length, {
    ...tileColumns(rows),
    id: numberColumn(rows.map(row => row.id)),
    category: numberColumn(rows.map(row => row.category)),
    address: text('address'),
    town: text('town'),
    district: text('district'),
    cuisine: text('cuisine'),
    latinName: text('latinName'),
    spellings: text('spellings'),
    sounds: text('sounds'),
    website: text('website'),
    phone: text('phone'),
    sieve: tilesInReach >= CROWD_OF_TILES ? [venueSieve(rows)] : [],
  });
}

/** Replaces the venue pack under `out`. */
export function writeVenues(
  out: string,
  venues: VenueRow[],
  { venuesPerTile = VENUES_PER_TILE, fingerprint, onTile }: VenueOptions = {},
): void {
  replacePack(
    join(out, PACK_FOLDERS.venues),
    {
      source: venues.every(isStarter) ? 'starter' : 'openstreetmap',
      credit: '© OpenStreetMap contributors, ODbL 1.0',
      rows: venues.length,
      fingerprint,
    },
    draft => writeTiles(draft, venues, venuesPerTile, encodeVenues, onTile),
  );
}
