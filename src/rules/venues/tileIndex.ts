import type { Bounds, Point } from '@/types/geo';
import { boundsAround, metresBetween, RADIANS, wrapLongitude } from '../geo';
import { INDEX_COLUMNS, STEPS_PER_DEGREE } from './layout';
import type { Table } from './table';

/** The great-circle distance to the nearest point of bounds that do not cross the date line. */
export function metresToBounds(point: Point, bounds: Bounds): number {
  const { south, west, north, east } = bounds;
  const gapTo = (lng: number) => Math.abs(wrapLongitude(lng - point.lng));
  const side = gapTo(west) < gapTo(east) ? west : east;
  const lng = point.lng >= west && point.lng <= east ? point.lng : side;
  // A meridian passes closest a little nearer the pole than the point itself.
  const closest =
    Math.atan2(
      Math.sin(point.lat * RADIANS),
      Math.cos(point.lat * RADIANS) * Math.cos(gapTo(lng) * RADIANS),
    ) / RADIANS;
  const lats = closest > south && closest < north ? [closest] : [south, north];
  return Math.min(...lats.map(lat => metresBetween(point, { lat, lng })));
}

export function readTileIndex(table: Table) {
  const souths = table.series(INDEX_COLUMNS.south);
  const wests = table.series(INDEX_COLUMNS.west);
  const norths = table.series(INDEX_COLUMNS.north);
  const easts = table.series(INDEX_COLUMNS.east);

  /** The tiles within reach of a point, nearest first. */
  function tilesAround(point: Point, reach: number) {
    const area = boundsAround(point, reach);
    const found: { tile: number; metres: number }[] = [];
    for (let tile = 0; tile < souths.length; tile++) {
      const south = (souths[tile] ?? 0) / STEPS_PER_DEGREE;
      const north = (norths[tile] ?? 0) / STEPS_PER_DEGREE;
      if (south <= area.north && north >= area.south) {
        const west = (wests[tile] ?? 0) / STEPS_PER_DEGREE;
        const east = (easts[tile] ?? 0) / STEPS_PER_DEGREE;
        if (area.west > area.east || (west <= area.east && east >= area.west)) {
          const metres = metresToBounds(point, { south, west, north, east });
          found.push({ tile, metres });
        }
      }
    }
    return found
      .filter(({ metres }) => metres <= reach)
      .sort((a, b) => a.metres - b.metres);
  }

  return { tilesAround, tileCount: table.rows, checksum: table.checksum };
}
