import { PACK_FOLDERS } from '@/constants/venues';
import { type Addressed, ADDRESSES } from '@/rules/venues/cityChoice';
import { VENUE_COLUMNS } from '@/rules/venues/layout';
import { cityIn, venueIdIn } from '@/rules/venues/tile';
import type { BundledFiles } from '@/types/files';
import type { Point } from '@/types/geo';
import { logged } from '@/utils/log';
import { loadBorders } from '../places/loadBorders';
import { openTileSet, WHOLE_WORLD_METRES } from './tileSet';
import { venueTiles } from './venueTiles';

const TILES_KEPT = { largeCities: 16, towns: 32 };
const AROUND = { metres: 30_000, largeCities: 30, towns: 12 };

/** Reads the addresses and cities around a point, on its side of any border. */
export function openSurroundings(bundled: BundledFiles) {
  const open = (set: 'largeCities' | 'towns') =>
    openTileSet(bundled, PACK_FOLDERS[set], TILES_KEPT[set]);
  const largeCities = open('largeCities');
  const towns = open('towns');

  async function citiesAround(point: Point, metres: number) {
    const found = await Promise.all([
      largeCities.nearest(point, metres, AROUND.largeCities),
      towns.nearest(point, metres, AROUND.towns),
    ]);
    return found.flat().map(({ tile, row }) => cityIn(tile, row));
  }

  async function addressesAround(point: Point, country: string | null) {
    const { countryAt } = await loadBorders();
    const hits = await venueTiles(bundled).nearest(
      point,
      ADDRESSES.metres,
      ADDRESSES.count,
      (tile, row) => tile.lines(VENUE_COLUMNS.town).has(row),
    );
    return hits
      .filter(({ tile, row }) => countryAt(tile.pointAt(row)) === country)
      .map(({ tile, row, cost }): Addressed => ({
        externalId: venueIdIn(tile, row),
        town: tile.lines(VENUE_COLUMNS.town).at(row),
        district: tile.lines(VENUE_COLUMNS.district).at(row),
        metres: cost,
      }));
  }

  async function surroundingsOf(point: Point) {
    const country = (await loadBorders()).countryAt(point);
    const [addresses, close] = await Promise.all([
      addressesAround(point, country).catch(logged('towns.addresses', [])),
      citiesAround(point, AROUND.metres),
    ]);
    const cities = close.length
      ? close
      : await citiesAround(point, WHOLE_WORLD_METRES);
    const inland = cities.filter(city => city.countryCode === country);
    return { country, addresses, cities: inland.length ? inland : cities };
  }

  const checksums = () =>
    Promise.all(
      [venueTiles(bundled), largeCities, towns].map(set => set.checksum()),
    );

  return { surroundingsOf, checksums };
}
