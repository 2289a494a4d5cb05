import { nameKey } from '@/rules/venues/names';
import type { PlaceSearch } from '@/types/venues';
import { readAssetTable } from '../sources/assetTable';

const LABELLED = 'scripts/venues/eval/model-labelled-venues.tsv';
const FIRST_RESULTS = 5;

/** Searches for each venue of one half by its guidebook name, from the middle of its city. */
export async function tryLatinNames(search: PlaceSearch, half: string) {
  const rows = readAssetTable<
    'half' | 'script' | 'lat' | 'lng' | 'local' | 'guidebook'
  >(LABELLED).filter(row => row.half === half);
  const results = [];
  for (const { script, lat, lng, local, guidebook } of rows) {
    const venues = await search.text(guidebook, {
      lat: Number(lat),
      lng: Number(lng),
    });
    const found = venues
      .slice(0, FIRST_RESULTS)
      .some(({ name }) => nameKey(name).includes(nameKey(local)));
    results.push({ script, guidebook, found });
  }
  return results;
}
