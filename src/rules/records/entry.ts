import type { Correction } from '@/types/importHistory';
import { isCurrencyCode } from '../price';
import { RATINGS } from '../rating';
import { entrySearchText } from '../search/searchText';
import type { Definition } from './definition';
import {
  between,
  idOf,
  json,
  name,
  oneOf,
  optional,
  text,
  time,
  typed,
  whole,
  withDefault,
} from './fields';
import { everyOne, shaped } from './shapes';

const correction = json<Correction>(
  shaped({
    before: shaped({}),
    after: shaped({}),
    tagsAdded: everyOne(idOf('tag').check),
    tagsRemoved: everyOne(idOf('tag').check),
  }),
);

export const ENTRY_FIELDS = {
  placeId: idOf('place'),
  dishName: typed('dish name', name),
  /** The family that the user gave it, by name. Empty means none but its namesakes. */
  family: optional(text),
  /** The family of a sure guess from its photo. */
  photoFamily: optional(text),
  rating: oneOf(RATINGS),
  notes: withDefault(typed('notes', text), ''),
  priceAmount: optional(between(0, Number.MAX_SAFE_INTEGER)),
  currency: optional({ ...text, check: isCurrencyCode }),
  caloriesEstimate: optional(whole(0)),
  caloriesSource: withDefault(oneOf(['none', 'suggested', 'user']), 'none'),
  eatenAt: time,
  utcOffset: whole(-18 * 60, 18 * 60),
  createdAt: time,
  /** What a later import changed in it. */
  correction: optional(correction),
};

export const ENTRY: Definition<typeof ENTRY_FIELDS> = {
  fields: ENTRY_FIELDS,
  together: [
    ['priceAmount', 'currency'],
    ['caloriesEstimate', 'caloriesSource'],
    ['eatenAt', 'utcOffset'],
  ],
  owner: 'placeId',
  searchText: entrySearchText,
};
