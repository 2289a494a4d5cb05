import { PACK_FOLDERS } from '@/constants/venues';
import { chooseTown, TOWN_RULES_REVISION } from '@/rules/venues/cityChoice';
import { CITY_NAME_COLUMNS, cityNameFile } from '@/rules/venues/layout';
import { cityKey } from '@/rules/venues/names';
import { fitsRegions } from '@/rules/venues/regions';
import { cityIn } from '@/rules/venues/tile';
import type { BundledFiles } from '@/types/files';
import type { Gazetteer } from '@/types/venues';
import { openSurroundings } from './surroundings';
import { tileReader } from './tileSet';
import { inTurn } from './turns';

const NAME_FILES_KEPT = 8;

export function createGazetteer(bundled: BundledFiles): Gazetteer {
  const { surroundingsOf, checksums } = openSurroundings(bundled);
  const readNames = tileReader(
    bundled,
    PACK_FOLDERS.cityNames,
    NAME_FILES_KEPT,
  );

  return {
    edition: async () =>
      [TOWN_RULES_REVISION, ...(await checksums())].join(' '),

    async cityAt(spot) {
      const { country, addresses, cities } = await surroundingsOf(spot);
      const town = await inTurn(() => chooseTown(spot, addresses, cities));
      return town && { ...town, countryCode: country ?? town.countryCode };
    },

    async citiesNamed(text) {
      const [name = '', ...rest] = text.split(',');
      const key = cityKey(name);
      if (!key) {
        return [];
      }
      const regions = rest
        .map(part => part.replace(/\S*\d\S*/g, '').trim())
        .filter(Boolean);
      const tile = await readNames(cityNameFile(key));
      const keys = await inTurn(() => tile.lines(CITY_NAME_COLUMNS.key));
      return keys
        .rowsContaining(key)
        .filter(row => keys.at(row) === key)
        .map(row => cityIn(tile, row))
        .filter(city => fitsRegions(city, regions))
        .sort((a, b) => b.population - a.population);
    },
  };
}
