import { lazy, string, type StringSchema } from 'yup';
import type { Place } from '@/types/journal';
import type { PlaceFields } from '@/types/records';
import { singleLine } from '@/utils/text';
import { tidyCuisine } from '../venues/venueDetails';
import { namesAgree } from '../venues/venueNames';
import { optionalName } from '../formFields';

const FACTS = [
  'latinName',
  'address',
  'town',
  'category',
  'cuisine',
  'website',
  'phone',
] as const;

/** What the place form holds besides notes and tags. A blank is a fact that is not known. */
export type PlaceFacts = Record<'name' | (typeof FACTS)[number], string>;

const WEBSITE = /^(?:https?:\/\/)?[^\s/:@.]+\.[^\s/:@]+(?::\d+)?(?:\/\S*)?$/i;
const PHONE = /^\+?[\d\s()./-]*\d[\d\s()./-]*$/;

export const factsOf = (place: Place): PlaceFacts => ({
  name: place.name,
  latinName: place.latinName ?? '',
  address: place.address ?? '',
  town: place.city ?? '',
  category: place.category ?? '',
  cuisine: place.cuisine ?? '',
  website: place.website ?? '',
  phone: place.phone ?? '',
});

const shaped = (shape: RegExp, message: string) =>
  optionalName.test(
    'shape',
    message,
    (text = '') => !text.trim() || shape.test(text.trim()),
  );

const RULES: Partial<Record<keyof PlaceFacts, StringSchema>> = {
  website: shaped(WEBSITE, 'Enter a web address, such as example.com.'),
  phone: shaped(PHONE, 'Enter a number, such as +351 21 000 0000.'),
};

/** Only what a person types is checked, so a fact that came from a map or a file never blocks a save. */
export const factRules = (start: PlaceFacts) =>
  Object.fromEntries(
    FACTS.map(fact => [
      fact,
      lazy(text =>
        text === start[fact] ? string() : (RULES[fact] ?? optionalName),
      ),
    ]),
  );

/** Only the facts that were changed. A town left alone, or cleared, stays the device's to work out. */
export function changedFacts(start: PlaceFacts, values: PlaceFacts) {
  const changes: Partial<PlaceFields> = {};
  for (const fact of FACTS.filter(
    each => singleLine(values[each]) !== singleLine(start[each]),
  )) {
    const tidy = fact === 'cuisine' ? tidyCuisine : singleLine;
    changes[fact] = tidy(values[fact]) || null;
  }
  if (values.name !== start.name) {
    changes.name = singleLine(values.name);
    if (
      !values.name.includes(start.name) &&
      !namesAgree(values.name, start.name)
    ) {
      changes.spellings = null;
    }
  }
  return changes;
}
