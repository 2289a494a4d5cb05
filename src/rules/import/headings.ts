import type { ImportField } from '@/types/imports';
import { groupedBy, uniqueBy } from '@/utils/collections';
import { LONGEST_VALUE, plainWords, wordSet } from './cellText';
import { HEADER_WORDS } from './headerWords';

const FILLER = wordSet(
  'my our your the of i we what du de del do name nom nombre',
);
const ABOUT_SOMETHING_ELSE = wordSet(
  'id ids code count number no total photo photos image phone email google yelp tripadvisor michelin',
);
const ONLY_ALONE = wordSet(
  'x y long with mit avec friends land done tried drink drinks beer wine',
);

/** Of several ratings, the one for the whole meal goes before those for a side of it. */
const WHOLE = wordSet(
  'overall final average avg combined general gesamt globale',
);
const ASPECT = wordSet(
  'service ambience ambiance atmosphere vibe vibes decor value price drinks cleanliness',
);

const PHRASES = groupedBy(
  Object.entries(HEADER_WORDS).flatMap(([field, list], order) =>
    list.split(',').map((phrase, place) => ({
      field: field as ImportField,
      phrase: plainWords(phrase).join(' '),
      order,
      place,
    })),
  ),
  ({ phrase }) => phrase,
);

/** The fields that a heading may name. The lower the rank, the likelier. */
export function fieldsNamedBy(header: string) {
  const words = plainWords(
    header
      .slice(0, LONGEST_VALUE)
      .replace(/\(.*\)/, '')
      .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'),
  );
  const telling = words.filter(word => !FILLER.has(word));
  const has = (set: Set<string>) => words.some(word => set.has(word));
  const whole = PHRASES.get((telling.length ? telling : words).join(' ')) ?? [];
  const parts = (has(ABOUT_SOMETHING_ELSE) ? [] : words)
    .flatMap(word => (ONLY_ALONE.has(word) ? [] : (PHRASES.get(word) ?? [])))
    .sort((a, b) => a.place - b.place);
  const lean = has(WHOLE) ? 0 : has(ASPECT) ? 2000 : 1000;
  const matches = [
    ...whole.map(({ field, order, place }) => ({
      field,
      rank: order + 100 * place,
      isWhole: true,
      isPlain: place === 0,
    })),
    ...parts.map(({ field, order, place }) => ({
      field,
      rank:
        field === 'rating' && !lean
          ? 100 + place
          : 1e4 * (order + 1) + lean + place,
      isWhole: false,
      isPlain: false,
    })),
  ];
  return matches.length > 1 ? uniqueBy(matches, match => match.field) : matches;
}
