import { roughLinkPoint } from '@/rules/import/mapLinks';
import {
  clearMatch,
  type SearchArea,
  townNames,
  venueQuery,
} from '@/rules/import/venueMatch';
import { venueChoice } from '@/rules/placeIdentity';
import type { ImportRow } from '@/types/imports';
import type { PlaceChoice } from '@/types/journal';
import type { City, Gazetteer } from '@/types/venues';
import { logError } from '@/utils/log';
import type { Core } from '../core';

type Towns = Pick<Gazetteer, 'citiesNamed'>;

const LINK_REACHES = [300, 8000];
const TOWN_REACH = 12_000;
const MOST_AREAS = 4;

async function townAreas(gazetteer: Towns, text: string) {
  const areas: SearchArea[] = [];
  for (const { name, region, isWholePart } of townNames(text)) {
    const narrowed = region
      ? await gazetteer.citiesNamed(`${name}, ${region}`)
      : [];
    const cities = narrowed.length
      ? narrowed
      : await gazetteer.citiesNamed(name);
    cities.slice(0, 2).forEach(({ lat, lng }, rank) =>
      areas.push({
        lat,
        lng,
        metres: TOWN_REACH,
        town: name,
        needsStreet: rank > 0 || !isWholePart,
      }),
    );
  }
  return areas.slice(0, MOST_AREAS);
}

export async function searchAreas(
  gazetteer: Towns,
  row: ImportRow,
  town = '',
): Promise<SearchArea[]> {
  const rough = roughLinkPoint(row.link ?? '');
  if (rough) {
    return LINK_REACHES.map(metres => ({ ...rough, metres }));
  }
  const own = await townAreas(gazetteer, row.city ?? row.address ?? '');
  return own.length || row.city ? own : townAreas(gazetteer, town);
}

/** A file names the same few towns over and over, and each look-up reads a file. */
function remembering(gazetteer: Towns): Towns {
  const answers = new Map<string, Promise<City[]>>();
  return {
    citiesNamed(name) {
      const answer = answers.get(name) ?? gazetteer.citiesNamed(name);
      answers.set(name, answer);
      return answer;
    },
  };
}

/**
 * Finds the saved place or venue that a row with no position clearly means. A name alone
 * is never clear: the row, or the user's `town`, has to say where to look.
 */
export function createVenueMatcher({ device }: Core, town?: string) {
  const gazetteer = remembering(device.gazetteer);
  return async (row: ImportRow, saved: readonly PlaceChoice[] = []) => {
    const { name, address } = row;
    const query = venueQuery(name ?? '');
    if (!name || !query) {
      return null;
    }
    try {
      const areas = await searchAreas(gazetteer, row, town);
      for (const area of areas.filter(each => address || !each.needsStreet)) {
        const venues = await device.placeSearch.text(query, area);
        const candidates = [...saved, ...venues.map(venueChoice)];
        const match = clearMatch({ name, address }, area, candidates);
        if (match) {
          return match;
        }
      }
    } catch (error) {
      // Without the venue list the row waits for a pin, like any other that has no match.
      logError('import.matchVenue', error);
    }
    return null;
  };
}
