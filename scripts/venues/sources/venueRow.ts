import { MAX_NAME_LENGTH } from '@/constants/limits';
import { isRealPosition } from '@/rules/geo';
import { VENUE_CATEGORIES } from '@/rules/venues/venueCategory';
import { ID_KINDS, packedId, STEPS_PER_DEGREE } from '@/rules/venues/layout';
import { tidyCuisine, VENUE_DETAILS } from '@/rules/venues/venueDetails';
import type { Point } from '@/types/geo';
import { fitsLength, singleLine } from '@/utils/text';
import { type TileRow, toSteps } from '../pack/writeTiles';

/** A venue as a source file gives it. `id` is a letter of `ID_KINDS` and a number. */
export interface SourceVenue extends Point {
  id: string;
  category: string;
  name: string;
  address: string;
  /** Where the source has the address's town apart. */
  town?: string;
  cuisine?: string;
  /** English, romanised and brand names, the best to show first. */
  otherNames?: string[];
  website?: string;
  phone?: string;
}

export interface SourceListener {
  onVenue(venue: SourceVenue): void;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export const TEXT_COLUMNS = [
  'address',
  'town',
  'district',
  'sounds',
  ...VENUE_DETAILS,
] as const;

/** A venue as the pack stores it, once `describeVenues` has been over it. */
export interface VenueRow
  extends TileRow, Record<(typeof TEXT_COLUMNS)[number], string> {
  id: number;
  category: number;
}

export const pointOf = ({ lat, lng }: TileRow): Point => ({
  lat: lat / STEPS_PER_DEGREE,
  lng: lng / STEPS_PER_DEGREE,
});

const ID = new RegExp(`^[${ID_KINDS}]\\d{1,14}$`);
const NO_CATEGORY = 255;

const MAX_CUISINES = 4;

const tidy = (text = '') => text && singleLine(text.replace(/\p{Cc}/gu, ' '));

/** Nothing, if it is too long for a place to keep. */
const short = (text: string) => (fitsLength(text, MAX_NAME_LENGTH) ? text : '');

/** OpenStreetMap puts semicolons between several values. */
const firstOf = (text = '', count = 1) =>
  short(tidy(text.split(';', count).join(';')));

/** Null for a venue that could not be saved as a place. */
export function toVenueRow(venue: SourceVenue): VenueRow | null {
  const name = tidy(venue.name);
  const hasName = name && fitsLength(name, MAX_NAME_LENGTH);
  if (!hasName || !ID.test(venue.id) || !isRealPosition(venue)) {
    return null;
  }
  const category = VENUE_CATEGORIES.indexOf(venue.category);
  const [latinName = '', ...spellings] = (venue.otherNames ?? [])
    .map(other => short(tidy(other)))
    .filter(Boolean);
  return {
    id: packedId(venue.id.charAt(0), Number(venue.id.slice(1))),
    lat: toSteps(venue.lat),
    lng: toSteps(venue.lng),
    name,
    category: category < 0 ? NO_CATEGORY : category,
    address: tidy(venue.address),
    town: tidy(venue.town),
    district: '',
    cuisine: venue.cuisine
      ? tidyCuisine(firstOf(venue.cuisine.toLowerCase(), MAX_CUISINES))
      : '',
    latinName,
    spellings: spellings.join(', '),
    sounds: '',
    website: firstOf(venue.website),
    phone: firstOf(venue.phone),
  };
}

export const isStarter = ({ id }: VenueRow): boolean =>
  ID_KINDS[id % ID_KINDS.length] === 's';
