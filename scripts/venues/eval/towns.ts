import { RADIANS } from '@/rules/geo';
import { citySpellings } from '@/rules/venues/areaNames';
import { chooseTown } from '@/rules/venues/cityChoice';
import { externalIdOf } from '@/rules/venues/layout';
import { cityKey } from '@/rules/venues/names';
import { openSurroundings } from '@/services/venues/surroundings';
import type { BundledFiles } from '@/types/files';
import type { Town } from '@/types/venues';
import { createRandom } from '../../../dev/random';
import { withoutDuplicates } from '../pack/duplicates';
import { readSources } from '../sources/readSources';
import { pointOf } from '../sources/venueRow';

const PIN_DEGREES = 80 / 111_195;

/** A street, a postcode and a town. Read here afresh, so that the pack's own reading is tested too. */
const FULL_ADDRESS =
  /\p{L}.*, (?:\d{5}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}) ([^,\d]+)$/u;

/** The share of pins, each 80 m from an addressed venue of the source, that get its address's town. */
export async function tryTowns(
  bundled: BundledFiles,
  source: string,
  pins: number,
  seed: number,
) {
  const random = createRandom(seed);
  const addressed = withoutDuplicates(
    (await readSources([source])).venues,
  ).filter(venue => FULL_ADDRESS.test(venue.address));
  if (!addressed.length) {
    throw new Error(
      `${source} has no address with a street, a postcode and a town.`,
    );
  }
  const { surroundingsOf } = openSurroundings(bundled);
  const right = { withVenue: 0, leftOut: 0, gazetteerAlone: 0 };
  const sample = Array.from({ length: pins }, () => random.pick(addressed));
  // In order of latitude, so that tiles are still in memory when they are next needed.
  for (const venue of sample.sort((a, b) => a.lat - b.lat)) {
    const wanted = cityKey(FULL_ADDRESS.exec(venue.address)?.[1] ?? '');
    const score = (town: Town | null) =>
      town &&
      citySpellings(town.name, town.countryCode).map(cityKey).includes(wanted)
        ? 1 / pins
        : 0;
    const { lat, lng } = pointOf(venue);
    const bearing = random.next() * 2 * Math.PI;
    const pin = {
      lat: lat + PIN_DEGREES * Math.cos(bearing),
      lng: lng + (PIN_DEGREES * Math.sin(bearing)) / Math.cos(lat * RADIANS),
    };
    const { addresses, cities } = await surroundingsOf(pin);
    const others = addresses.filter(
      each => each.externalId !== externalIdOf(venue.id),
    );
    right.withVenue += score(chooseTown(pin, addresses, cities));
    right.leftOut += score(chooseTown(pin, others, cities));
    right.gazetteerAlone += score(chooseTown(pin, [], cities));
  }
  return right;
}
