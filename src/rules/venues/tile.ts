import type { Point } from '@/types/geo';
import type { City, Venue } from '@/types/venues';
import { foldText } from '@/utils/fold';
import { boundsAround } from '../geo';
import { VENUE_CATEGORIES } from './venueCategory';
import {
  CITY_COLUMNS,
  externalIdOf,
  STEPS_PER_DEGREE,
  TILE_COLUMNS,
  VENUE_COLUMNS,
} from './layout';
import { unspaced } from './names';
import { Lines, Table } from './table';
import { VENUE_DETAILS } from './venueDetails';

/** A table whose rows are named points. */
export class Tile extends Table {
  private steps: [lats: Int32Array, lngs: Int32Array] | null = null;
  private readonly derived: Record<string, Lines> = {};

  private positions() {
    return (this.steps ??= [
      this.series(TILE_COLUMNS.lat),
      this.series(TILE_COLUMNS.lng),
    ]);
  }

  pointAt(row: number): Point {
    const steps = this.positions();
    return {
      lat: (steps[0][row] ?? 0) / STEPS_PER_DEGREE,
      lng: (steps[1][row] ?? 0) / STEPS_PER_DEGREE,
    };
  }

  /** The rows in the square around a point: a cheap test to run before measuring. */
  rowsAround(centre: Point, metres: number): number[] {
    const [lats, lngs] = this.positions();
    const bounds = boundsAround(centre, metres);
    const south = Math.floor(bounds.south * STEPS_PER_DEGREE);
    const west = Math.floor(bounds.west * STEPS_PER_DEGREE);
    const north = Math.ceil(bounds.north * STEPS_PER_DEGREE);
    const east = Math.ceil(bounds.east * STEPS_PER_DEGREE);
    const wraps = bounds.west > bounds.east;
    const rows: number[] = [];
    for (let row = 0, count = this.rows; row < count; row++) {
      const lat = lats[row] ?? 0;
      if (lat >= south && lat <= north) {
        const lng = lngs[row] ?? 0;
        if (wraps ? lng >= west || lng <= east : lng >= west && lng <= east) {
          rows.push(row);
        }
      }
    }
    return rows;
  }

  private derive(name: string, text: () => string): Lines {
    return (this.derived[name] ??= new Lines(text(), this.rows));
  }

  folded(column: number): Lines {
    return this.derive(`${column}`, () => foldText(this.lines(column).text));
  }

  unspacedNames(): Lines {
    return this.derive('unspaced', () =>
      unspaced(this.folded(TILE_COLUMNS.name).text),
    );
  }
}

export const venueIdIn = (tile: Tile, row: number): string =>
  externalIdOf(tile.number(VENUE_COLUMNS.id, row));

export function venueIn(tile: Tile, row: number): Venue {
  const venue: Venue = {
    externalId: venueIdIn(tile, row),
    name: tile.lines(VENUE_COLUMNS.name).at(row),
    ...tile.pointAt(row),
    address: tile.lines(VENUE_COLUMNS.address).at(row) || null,
    category:
      VENUE_CATEGORIES[tile.number(VENUE_COLUMNS.category, row)] ?? null,
  };
  for (const detail of VENUE_DETAILS) {
    const text = tile.lines(VENUE_COLUMNS[detail]).at(row);
    if (text) {
      venue[detail] = text;
    }
  }
  return venue;
}

export function cityIn(tile: Tile, row: number): City {
  const text = (column: number) => tile.lines(column).at(row);
  const region = text(CITY_COLUMNS.region);
  return {
    name: text(CITY_COLUMNS.name),
    ...tile.pointAt(row),
    countryCode: region.slice(0, 2),
    state: region.slice(2) || null,
    population: tile.number(CITY_COLUMNS.population, row),
    partOf: text(CITY_COLUMNS.partOf) || null,
    borough: text(CITY_COLUMNS.borough) || null,
    metro: text(CITY_COLUMNS.metro) || null,
  };
}
