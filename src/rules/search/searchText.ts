import type { EntryFields, PlaceFields } from '@/types/records';
import { foldText } from '@/utils/fold';
import { singleLine } from '@/utils/text';
import { otherNames } from '../venues/venueDetails';

/** Dishes with the same key count as the same dish. */
export const dishKey = (dishName: string): string =>
  singleLine(foldText(dishName));

/** The dish's key on the first line, then the notes. */
export const entrySearchText = (entry: EntryFields): string =>
  `${dishKey(entry.dishName)}\n${foldText(entry.notes)}`;

export const dishKeyIn = (entryText: string): string =>
  entryText.slice(0, entryText.indexOf('\n'));

export const placeSearchText = (
  place: PlaceFields,
  areaNames: string[],
): string =>
  foldText(
    [
      place.name,
      ...otherNames(place),
      place.cuisine,
      place.address,
      ...areaNames,
      place.notes,
    ]
      .filter(Boolean)
      .join('\n'),
  );

const WORD = /[^\s!-@[-`{-~“”„«»…–—。、，！？]{3,}/g;

/** The runs of three letters or more in folded text, in the order that they first come. */
export const vocabularyOf = (folded: string): Set<string> =>
  new Set(folded.match(WORD));

export const longestWordIn = (folded: string): string | null =>
  folded.match(WORD)?.sort((one, other) => other.length - one.length)[0] ??
  null;
