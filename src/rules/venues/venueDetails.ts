import type { Venue, VenueDetails } from '@/types/venues';
import { uniqueBy } from '@/utils/collections';
import { foldText } from '@/utils/fold';
import { singleLine } from '@/utils/text';
import { nameKey, unspaced } from './names';

export const VENUE_DETAILS = [
  'cuisine',
  'latinName',
  'spellings',
  'website',
  'phone',
] as const;

/** Only the details that it has. */
export const knownDetails = (
  venue: Partial<VenueDetails>,
): Partial<VenueDetails> =>
  Object.fromEntries(
    VENUE_DETAILS.filter(detail => venue[detail]).map(detail => [
      detail,
      venue[detail],
    ]),
  );

/** "Italian, Ice cream" for what a person typed, or for OpenStreetMap's `italian;ice_cream`. */
export function tidyCuisine(text: string): string {
  const cuisines = text
    .split(/[,;]/)
    .map(each => singleLine(each.replaceAll('_', ' ')))
    .filter(Boolean)
    .map(each => each.charAt(0).toUpperCase() + each.slice(1));
  return uniqueBy(cuisines, foldText).join(', ');
}

export const cuisinesOf = ({
  cuisine,
}: Partial<Pick<VenueDetails, 'cuisine'>>): string[] =>
  cuisine ? cuisine.split(', ') : [];

/** What the journal's search finds a place by, besides its own name: each spelling, and its words run together. */
export const otherNames = ({
  latinName,
  spellings,
}: Partial<VenueDetails>): string[] => [
  ...new Set(
    [latinName, spellings].flatMap(text =>
      text ? [text, unspaced(text)] : [],
    ),
  ),
];

/** A venue with no Latin name takes the one that the user typed, if that is a whole reading of its own. */
export function alsoCalled<Named extends Partial<VenueDetails>>(
  venue: Named,
  typed: string,
): Named {
  const readings = venue.spellings?.split(', ').map(nameKey);
  return !venue.latinName && readings?.includes(nameKey(typed))
    ? { ...venue, latinName: typed }
    : venue;
}

/** Keeps the words that a venue was found by, so that they find it in the journal too. */
export function knownAs(venue: Venue, words: string[]): Venue {
  const known = foldText([venue.name, ...otherNames(venue)].join(' '));
  return words.every(word => known.includes(word))
    ? venue
    : {
        ...venue,
        spellings: [venue.spellings, words.join(' ')]
          .filter(Boolean)
          .join(', '),
      };
}
