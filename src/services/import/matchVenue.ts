import { metresBetween } from '@/rules/geo';
import { roughLinkPoint } from '@/rules/import/mapLinks';
import {
  type SearchArea,
  townReadings,
  venueMatches,
  venueQuery,
} from '@/rules/import/venueMatch';
import { venueChoice } from '@/rules/places/placeIdentity';
import { countryNamed } from '@/rules/venues/areaNames';
import { namesRegion, stateNamed } from '@/rules/venues/regions';
import { countryAt } from '@/rules/places/borders';
import type { ImportRow, PlannedRow } from '@/types/imports';
import type { PlaceChoice } from '@/types/journal';
import { uniqueBy } from '@/utils/collections';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import type { StatedTown, Towns } from './towns';

const REACH = { spot: 300, link: 8000, town: 15_000 };
const SMALL_TOWN = 250_000;
const MOST_AREAS = 4;
export const MOST_GUESSES = 3;
const MOST_CHECKED = 6;

interface Area extends SearchArea {
  within?: StatedTown;
  /** Too unsure even to guess in. */
  isFarFetched?: boolean;
}

const townArea = (town: StatedTown, isFarFetched = false): Area => ({
  lat: town.lat,
  lng: town.lng,
  metres: REACH.town,
  town: town.name,
  within: town,
  isSmall: town.population < SMALL_TOWN,
  proof: town.isCertain && !isFarFetched ? 'name' : 'street',
  isFarFetched,
});

async function addressAreas(towns: Towns, address: string, regions: string) {
  const read = async (texts: string[]) => {
    const found: StatedTown[] = [];
    for (const text of texts) {
      // The "USA" that ends an address is not Usa in Japan, though "Singapore" is a town too.
      if (!found.length || !namesRegion(text.split(',')[0] ?? '')) {
        found.push(...(await towns.named(text + regions)));
      }
    }
    return found;
  };
  const { whole, loose } = townReadings(address);
  const named = await read(whole);
  const certain = named.filter(town => town.isCertain).slice(-1);
  return certain.length
    ? certain.map(town => townArea(town))
    : [...named.reverse(), ...(await read(loose))].map(town =>
        townArea(town, true),
      );
}

async function searchAreas(towns: Towns, row: ImportRow, given?: StatedTown) {
  const regions = [row.state, row.country]
    .map(part => (part ? `, ${part}` : ''))
    .join('');
  const areasOf = async (text: string) =>
    (await towns.named(text + regions)).map(town => townArea(town));
  let areas = row.city
    ? await areasOf(row.city)
    : await addressAreas(towns, row.address ?? '', regions);
  // A bare "Mission" or "Soho" is a part of the given town, whatever else goes by that name.
  const [own] = areas;
  const hasOwnTown =
    row.city ||
    (own?.proof === 'name' && (row.address?.includes(',') || !own.isSmall));
  if (given && !hasOwnTown) {
    const fits =
      !regions ||
      (await areasOf(given.name)).some(
        area => area.within?.label === given.label,
      );
    areas = fits ? [townArea({ ...given, isCertain: true })] : [];
  }
  const rough = roughLinkPoint(row.link ?? '');
  const stated = areas.flatMap(area =>
    area.isFarFetched ? [] : (area.within ?? []),
  );
  if (!rough || ((row.city || given) && !stated.length)) {
    return areas.slice(0, MOST_AREAS);
  }
  const [within] = stated.sort(
    (a, b) => metresBetween(a, rough) - metresBetween(b, rough),
  );
  const isAstray = within && metresBetween(within, rough) > REACH.town;
  return [
    { ...rough, within, metres: REACH.spot, proof: 'spot' },
    within
      ? { ...townArea(within), proof: isAstray ? 'street' : 'name' }
      : { ...rough, metres: REACH.link, proof: 'name' },
  ] satisfies Area[];
}

export interface VenueMatch {
  /** Likeliest first. */
  choices: PlaceChoice[];
  isSure: boolean;
  near: PlannedRow['near'];
}

/**
 * Finds the saved places and venues that a row with no position may mean. None lies outside
 * the town, state or country that the row names, or the town that was `given` for it.
 */
export function createVenueMatcher({ device }: Core, towns: Towns) {
  async function isInside(
    choice: PlaceChoice,
    { within }: Area,
    { state, country }: ImportRow,
  ) {
    if (within) {
      return towns.holds(within, choice);
    }
    const code = countryAt(choice) ?? '';
    const stateCode = state && stateNamed(state, code);
    return (
      (!country || countryNamed(country) === code) &&
      (!stateCode ||
        (await device.gazetteer.cityAt(choice))?.state === stateCode)
    );
  }

  return async (
    row: ImportRow,
    given: StatedTown | undefined,
    savedNear: (area: SearchArea) => PlaceChoice[],
  ): Promise<VenueMatch> => {
    const areas: Area[] = await searchAreas(towns, row, given);
    const centre = areas.find(area => !area.isFarFetched);
    const near = centre
      ? {
          lat: centre.lat,
          lng: centre.lng,
          countryCode: centre.within?.countryCode ?? countryAt(centre),
        }
      : null;
    const { name, address } = row;
    const query = areas.length ? venueQuery(name ?? '') : '';
    const guesses: PlaceChoice[] = [];
    for (const area of name && query ? areas : []) {
      // Without the venue list, the row is like any other that has no match.
      const venues = await device.placeSearch
        .text(query, area)
        .catch(logged('import.match', []));
      const { likely, isSure } = venueMatches(
        { name: name ?? '', address },
        area,
        [...savedNear(area), ...venues.map(venueChoice)],
      );
      for (const choice of isSure || !area.isFarFetched
        ? likely.slice(0, MOST_CHECKED)
        : []) {
        if (await isInside(choice, area, row)) {
          if (isSure) {
            return { choices: [choice], isSure, near };
          }
          guesses.push(choice);
        }
      }
    }
    const choices = uniqueBy(guesses, ({ lat, lng }) => `${lat} ${lng}`);
    return { choices: choices.slice(0, MOST_GUESSES), isSure: false, near };
  };
}
