import { PACK_FOLDERS } from '@/constants/venues';
import { CITY_COLUMNS, TILE_COLUMNS } from '@/rules/venues/layout';
import { createGazetteer } from '@/services/venues/gazetteer';
import { type Hit, openTileSet } from '@/services/venues/tileSet';
import { venueTiles } from '@/services/venues/venueTiles';
import type { Point } from '@/types/geo';
import { browserBundle } from '../files';

export const FROM_ZOOM = {
  towns: 8,
  districts: 11,
  venues: 14,
  venueNames: 15.5,
};

export interface Label extends Point {
  kind: 'town' | 'district' | 'venue';
  name: string;
}

const largeCities = openTileSet(browserBundle, PACK_FOLDERS.largeCities, 16);
const towns = openTileSet(browserBundle, PACK_FOLDERS.towns, 32);
const gazetteer = createGazetteer(browserBundle);

const populationOf = ({ tile, row }: Hit) =>
  tile.number(CITY_COLUMNS.population, row);

const isDistrict = ({ tile, row }: Hit) =>
  tile.lines(CITY_COLUMNS.partOf).has(row);

const labelled = (hits: Hit[], kind: Label['kind']): Label[] =>
  hits.map(({ tile, row }) => ({
    kind,
    name: tile.lines(TILE_COLUMNS.name).at(row),
    ...tile.pointAt(row),
  }));

/** What lies within `metres`, with the first to be named first. */
export async function labelsAround(
  centre: Point,
  metres: number,
  zoom: number,
): Promise<Label[]> {
  const [large, small, venues] = await Promise.all([
    largeCities.nearest(centre, metres),
    zoom >= FROM_ZOOM.towns ? towns.nearest(centre, metres) : [],
    zoom >= FROM_ZOOM.venues
      ? venueTiles(browserBundle).nearest(centre, metres)
      : [],
  ]);
  const areas = [...large, ...small].sort(
    (a, b) => populationOf(b) - populationOf(a),
  );
  return [
    ...labelled(
      areas.filter(area => !isDistrict(area)),
      'town',
    ),
    ...labelled(
      zoom >= FROM_ZOOM.districts ? areas.filter(isDistrict) : [],
      'district',
    ),
    ...labelled(venues, 'venue'),
  ];
}

/** The district or town that a point is in, for a view too close to hold the centre of any. */
export async function labelAt(point: Point): Promise<Label[]> {
  const { countryAt } = await import('@/rules/places/borders');
  const town = countryAt(point) && (await gazetteer.cityAt(point));
  return town
    ? [{ ...point, kind: 'district', name: town.district ?? town.name }]
    : [];
}
