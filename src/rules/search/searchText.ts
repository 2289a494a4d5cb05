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

const WORD = /[^\s!-@[-`{-~“”„«»…–—。、，！？]+/g;

/** Shorter words are too easily mistaken for others. */
const MIN_WORD_LENGTH = 4;

/** The words of folded text that a typo may be corrected to. */
export const vocabularyOf = (folded: string): Set<string> =>
  new Set(folded.match(WORD)?.filter(word => word.length >= MIN_WORD_LENGTH));
