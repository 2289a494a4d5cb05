import { MAX_NAME_LENGTH } from '@/constants/limits';
import { isRealPosition } from '@/rules/geo';
import { VENUE_CATEGORIES } from '@/rules/venues/venueCategory';
import { ID_KINDS, packedId } from '@/rules/venues/layout';
import type { Point } from '@/types/geo';
import { fitsLength, singleLine } from '@/utils/text';
import { type TileRow, toSteps } from '../pack/writeTiles';

/** A venue as a source file gives it. `id` is a letter of `ID_KINDS` and a number. */
export interface SourceVenue extends Point {
  id: string;
  category: string;
  name: string;
  address: string;
}

export interface SourceListener {
  onVenue(venue: SourceVenue): void;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** A venue as the pack stores it. */
export interface VenueRow extends TileRow {
  id: number;
  category: number;
  address: string;
}

const ID = new RegExp(`^[${ID_KINDS}]\\d{1,14}$`);
const NO_CATEGORY = 255;

const tidy = (text: string) => singleLine(text.replace(/\p{Cc}/gu, ' '));

/** Null for a venue that could not be saved as a place. */
export function toVenueRow(venue: SourceVenue): VenueRow | null {
  const name = tidy(venue.name);
  const hasName = name && fitsLength(name, MAX_NAME_LENGTH);
  if (!hasName || !ID.test(venue.id) || !isRealPosition(venue)) {
    return null;
  }
  const category = VENUE_CATEGORIES.indexOf(venue.category);
  return {
    id: packedId(venue.id.charAt(0), Number(venue.id.slice(1))),
    lat: toSteps(venue.lat),
    lng: toSteps(venue.lng),
    name,
    category: category < 0 ? NO_CATEGORY : category,
    address: tidy(venue.address),
  };
}

export const isStarter = ({ id }: VenueRow): boolean =>
  ID_KINDS[id % ID_KINDS.length] === 's';
