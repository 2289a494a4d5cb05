import { LARGE_CITY_POPULATION, PACK_FOLDERS } from '@/constants/venues';
import { countrySpellings } from '@/rules/venues/areaNames';
import { chooseCity, cityReach } from '@/rules/venues/cityChoice';
import { CITY_NAME_COLUMNS, cityNameFile } from '@/rules/venues/layout';
import { cityKey, nameKey } from '@/rules/venues/names';
import { cityIn } from '@/rules/venues/tile';
import type { BundledFiles } from '@/types/files';
import type { City, Gazetteer } from '@/types/venues';
import { openTileSet, tileReader, WHOLE_WORLD_METRES } from './tileSet';

const TILES_KEPT = { largeCities: 16, towns: 48, cityNames: 8 };

const isIn = (city: City, region: string) =>
  [city.countryCode, city.state ?? '', ...countrySpellings(city.countryCode)]
    .map(nameKey)
    .includes(region);

export function createGazetteer(bundled: BundledFiles): Gazetteer {
  const open = (set: 'largeCities' | 'towns') =>
    openTileSet(bundled, PACK_FOLDERS[set], TILES_KEPT[set]);
  const largeCities = open('largeCities');
  const towns = open('towns');
  const readNames = tileReader(
    bundled,
    PACK_FOLDERS.cityNames,
    TILES_KEPT.cityNames,
  );

  return {
    async cityAt(point) {
      const [large, small] = await Promise.all([
        largeCities.nearest(point, cityReach(Infinity)),
        towns.nearest(point, cityReach(LARGE_CITY_POPULATION)),
      ]);
      const hits = [...large, ...small];
      if (!small.length) {
        const toBeat = large[0]?.cost ?? WHOLE_WORLD_METRES;
        hits.push(...(await towns.nearest(point, toBeat, 1)));
      }
      if (!large.length) {
        const toBeat = hits[0]?.cost ?? WHOLE_WORLD_METRES;
        hits.push(...(await largeCities.nearest(point, toBeat, 1)));
      }
      return chooseCity(
        point,
        hits.map(({ tile, row }) => cityIn(tile, row)),
      );
    },

    async citiesNamed(text) {
      const [name = '', ...regions] = text.split(',');
      const key = cityKey(name);
      if (!key) {
        return [];
      }
      const region = nameKey(regions.at(-1) ?? '');
      const tile = await readNames(cityNameFile(key));
      const keys = tile.lines(CITY_NAME_COLUMNS.key);
      return keys
        .rowsContaining(key)
        .filter(row => keys.at(row) === key)
        .map(row => cityIn(tile, row))
        .filter(city => !region || isIn(city, region))
        .sort((a, b) => b.population - a.population);
    },
  };
}
