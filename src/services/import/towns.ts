import { metresBetween } from '@/rules/geo';
import { regionLabel } from '@/rules/venues/areaNames';
import { fitsRegions, namesRegion } from '@/rules/venues/regions';
import type { City, Gazetteer, Spot } from '@/types/venues';
import { logged } from '@/utils/log';
import type { Core } from '../core';

export const WIDEST_TOWN_METRES = 40_000;
const DISTRICT_METRES = 2500;
/** "Paris" means the one in France, as it is this many times larger than the next. */
const DOMINANT = 8;
const MOST_NAMESAKES = 3;

export interface StatedTown extends City {
  label: string;
  /** No other town can well be meant, and every region that was named is known to hold it. */
  isCertain: boolean;
}

/**
 * The towns that a text such as "Portland, ME, USA" can mean. A region that the gazetteer
 * does not know, such as "Bavaria", cannot choose among namesakes, so then there are none.
 */
async function townsNamed(
  gazetteer: Gazetteer,
  text: string,
): Promise<StatedTown[]> {
  const [name = '', ...rest] = text.split(',');
  const regions = rest
    .map(part => part.trim())
    .filter(part => part && !/\d/.test(part));
  const known = regions.filter(namesRegion);
  let cities = await gazetteer.citiesNamed(text);
  const isNarrowed = cities.length > 0;
  if (!isNarrowed && known.length < regions.length) {
    cities = await gazetteer.citiesNamed([name, ...known].join(', '));
  }
  const [first] = cities;
  if (!first) {
    return [];
  }
  const isChecked = regions.every(region => fitsRegions(first, [region]));
  const rivals = cities.filter(city => {
    const times =
      isChecked || city.countryCode !== first.countryCode
        ? DOMINANT
        : DOMINANT ** 2;
    return (
      times * city.population > first.population &&
      metresBetween(city, first) > WIDEST_TOWN_METRES
    );
  });
  const meant = isChecked || !rivals.length ? [first, ...rivals] : [];
  return meant.slice(0, MOST_NAMESAKES).map(city => ({
    ...city,
    label: `${city.name}, ${regionLabel(city)}`,
    isCertain: !rivals.length && (isChecked || isNarrowed),
  }));
}

/** A file names the same few towns over and over, and each look-up reads a file. */
export function createTowns({ gazetteer }: Core['device']) {
  const answers = new Map<string, Promise<StatedTown[]>>();
  return {
    named(text: string) {
      const answer =
        answers.get(text) ??
        townsNamed(gazetteer, text).catch(logged('import.towns', []));
      answers.set(text, answer);
      return answer;
    },

    /** Whether the town that the app would show for a spot is this one. */
    async holds(town: City, spot: Spot): Promise<boolean> {
      const metres = metresBetween(town, spot);
      const here =
        metres <= WIDEST_TOWN_METRES &&
        (await gazetteer.cityAt(spot).catch(logged('import.towns', null)));
      return (
        !!here &&
        here.countryCode === town.countryCode &&
        here.state === town.state &&
        ([here.name, here.district, here.borough].includes(town.name) ||
          (here.name === town.partOf && metres <= DISTRICT_METRES))
      );
    },
  };
}

export type Towns = ReturnType<typeof createTowns>;

/** Why the town that the user typed will not do. */
export async function townProblem({ device }: Core, text?: string) {
  const towns = text ? await createTowns(device).named(text) : null;
  if (!towns || new Set(towns.map(town => town.label)).size === 1) {
    return null;
  }
  return towns.length
    ? `Say which one: ${towns.map(town => `“${town.label}”`).join(' or ')}.`
    : `Spoonmark knows no town called ${text}. Check the spelling, or leave it blank.`;
}
