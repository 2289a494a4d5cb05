import type { City } from '@/types/venues';
import { citySpellings, countryNamed } from './areaNames';
import { nameKey } from './names';

/** The countries whose addresses name a state: each state's code, then its name. */
const STATES: Partial<Record<string, string>> = {
  US: `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
    DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois,
    IN Indiana, IA Iowa, KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland,
    MA Massachusetts, MI Michigan, MN Minnesota, MS Mississippi, MO Missouri, MT Montana,
    NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico, NY New York,
    NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania,
    RI Rhode Island, SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah,
    VT Vermont, VA Virginia, WA Washington, WV West Virginia, WI Wisconsin, WY Wyoming`,
  CA: `AB Alberta, BC British Columbia, MB Manitoba, NB New Brunswick,
    NL Newfoundland and Labrador, NS Nova Scotia, NT Northwest Territories, NU Nunavut, ON Ontario,
    PE Prince Edward Island, QC Quebec, SK Saskatchewan, YT Yukon`,
  AU: `ACT Australian Capital Territory, NSW New South Wales, NT Northern Territory,
    QLD Queensland, SA South Australia, TAS Tasmania, VIC Victoria, WA Western Australia`,
};

const STATE_CODES = new Map(
  Object.entries(STATES).flatMap(([country, list = '']) =>
    list.split(',').flatMap(state => {
      const [code = '', ...name] = state.trim().split(' ');
      return [code, name.join('')].map(
        text => [country + nameKey(text), code] as const,
      );
    }),
  ),
);

/** `ME` for "Maine" or "me" in the US. */
export const stateNamed = (text: string, countryCode: string): string | null =>
  STATE_CODES.get(countryCode + nameKey(text)) ?? null;

export const namesRegion = (text: string): boolean =>
  !!countryNamed(text) ||
  Object.keys(STATES).some(country => stateNamed(text, country));

function liesIn(city: City, region: string): boolean {
  const { countryCode, state, partOf, borough, metro } = city;
  return (
    countryNamed(region) === countryCode ||
    (!!state && stateNamed(region, countryCode) === state) ||
    [partOf, borough, metro]
      .flatMap(name => (name ? citySpellings(name, countryCode) : []))
      .some(name => nameKey(name) === nameKey(region))
  );
}

/**
 * Whether a city fits what follows its name, as in "Portland, ME, USA". The last part must hold
 * it. An earlier one may be unknown here, like "Bavaria", but may not be another state.
 */
export const fitsRegions = (city: City, regions: string[]): boolean =>
  regions.every(
    (region, at) =>
      liesIn(city, region) ||
      (at < regions.length - 1 && !stateNamed(region, city.countryCode)),
  );
