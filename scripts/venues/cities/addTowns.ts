import { metresBetween } from '@/rules/geo';
import { likeliest } from '@/rules/venues/cityChoice';
import { cityKey, isLatin } from '@/rules/venues/names';
import { namesRegion } from '@/rules/venues/regions';
import type { Point } from '@/types/geo';
import { groupedBy } from '@/utils/collections';
import { pointOf, type VenueRow } from '../sources/venueRow';
import type { Romaniser } from '../spelling/romanise';
import { townText } from './addressTown';
import { type SourceCity, WARD } from './geoNames';

/** How far from a town's centre its name is taken to mean it. Other languages' names mislead more. */
const NAMED_WITHIN = { spellings: 50_000, alternates: 25_000 };
const ONE_VILLAGE_METRES = 10_000;

const CITY_SUFFIX = /(?<=..)(?:[市町村都]|특별자치시|특별시|광역시|시)$/;
/** In these, only a suffix tells a town from a county or a street. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hangul}]/u;
const CITY_PREFIX = /^(?:г\.|город |с\.|м\.|гр\.)\s*/;
/** "横浜市中区" and "神奈川県横浜市" are in 横浜市. */
const INNER_CITY = /^(?:.{2,3}[都道府県省])?(.+?[市시]|.+区)(?:.+[区區구])?$/;

const capitalised = (name: string) =>
  name === name.toLowerCase() || name === name.toUpperCase()
    ? name
        .toLowerCase()
        .replace(/(?<=^|[ -])\p{L}/gu, first => first.toUpperCase())
    : name;

/** Indexing the world's names takes longer than packing a small country. */
function citiesAround(venues: VenueRow[], cities: SourceCity[]) {
  const cell = ({ lat, lng }: Point, up = 0, across = 0) =>
    (Math.round(lat) + up) * 1000 + Math.round(lng) + across;
  const cells = new Set(venues.map(venue => cell(pointOf(venue))));
  const steps = [-1, 0, 1];
  return cities.filter(city =>
    steps.some(up => steps.some(across => cells.has(cell(city, up, across)))),
  );
}

function indexBy(cities: SourceCity[], names: keyof typeof NAMED_WITHIN) {
  const index = groupedBy(
    cities.flatMap(city => city[names].map(name => ({ city, name }))),
    ({ name }) => cityKey(name),
  );
  return (name: string, point: Point) =>
    likeliest(
      point,
      (index.get(cityKey(name)) ?? [])
        .map(({ city }) => city)
        .filter(city => metresBetween(city, point) <= NAMED_WITHIN[names]),
    );
}

/**
 * Gives each venue the town of its address, under the gazetteer's name when it has one, so that
 * "Milano" and "MILAN" are one town. A ward, such as 渋谷区, is a district of its city.
 */
export function addTowns(
  venues: VenueRow[],
  cities: SourceCity[],
  romanise: Romaniser,
): void {
  const around = citiesAround(venues, cities);
  const bySpelling = indexBy(around, 'spellings');
  const byAlternate = indexBy(around, 'alternates');
  const unlisted: { venue: VenueRow; name: string; sure: boolean }[] = [];

  for (const venue of venues) {
    const written = townText(
      venue.town ? `Street, ${venue.town}` : venue.address,
    );
    venue.town = '';
    if (!written) {
      continue;
    }
    const point = pointOf(venue);
    const full = written.text
      .replace(CITY_PREFIX, '')
      .replace(INNER_CITY, '$1');
    const bare = full.replace(CITY_SUFFIX, '');
    const latin = isLatin(bare) ? bare : romanise(bare, point)?.reading;
    const city =
      bySpelling(full, point) ??
      bySpelling(bare, point) ??
      byAlternate(full, point) ??
      byAlternate(bare, point) ??
      bySpelling(latin ?? '', point);
    if (WARD.test(full)) {
      venue.town = city?.partOf ?? '';
      venue.district = city?.partOf ? city.name : '';
    } else if (city) {
      venue.town = city.name;
    } else if (
      latin &&
      !namesRegion(latin) &&
      (bare !== full || !UNSPACED_SCRIPT.test(full))
    ) {
      const name = bare === full ? latin : latin.replaceAll(' ', '');
      unlisted.push({ venue, name: capitalised(name), sure: written.sure });
    }
  }

  // A village that the gazetteer lacks needs one address that is sure to name it, and takes its spelling.
  for (const namesakes of groupedBy(unlisted, ({ name }) =>
    cityKey(name),
  ).values()) {
    const sure = namesakes.filter(each => each.sure);
    for (const { venue } of namesakes) {
      venue.town =
        sure.find(
          other =>
            metresBetween(pointOf(venue), pointOf(other.venue)) <=
            ONE_VILLAGE_METRES,
        )?.name ?? '';
    }
  }
}
