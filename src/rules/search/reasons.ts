import type { FoundEntry, MatchClues, SearchWord } from '@/types/search';
import { uniqueBy } from '@/utils/collections';
import { foldText } from '@/utils/fold';
import { localDay } from '../meals/mealTime';
import { areaNames } from '../venues/areaNames';
import { cuisinesOf, otherNames } from '../venues/venueDetails';
import { isAmongDays } from './dates';
import { type Snippet, snippetOf } from './snippet';

const saying = (before: string, match?: string, after = ''): Snippet | null =>
  match ? { before, match, after } : null;

const labelled = (label: string, snippet: Snippet | null) =>
  snippet && { ...snippet, before: label + snippet.before };

function reasonFor(entry: FoundEntry, clues: MatchClues, word: SearchWord) {
  const classOf = (kind: 'family' | 'cuisine') =>
    word.classes.find(
      found => found.kind === kind && found.members.includes(clues[kind] ?? ''),
    )?.name;
  const tagAmong = (keys: string[]) =>
    word.tags.find(tag => keys.includes(tag.key))?.name;
  const nameAmong = (names: string[]) =>
    names.find(name => foldText(name).includes(word.text));
  return (
    saying('A kind of ', classOf('family')) ??
    saying('Tagged ', tagAmong(entry.tags.map(tag => tag.key))) ??
    saying('With ', tagAmong(entry.people.map(person => person.key))) ??
    snippetOf(clues.notes, word.text) ??
    saying('', classOf('cuisine'), ' cuisine') ??
    saying('Place tagged ', tagAmong(clues.placeTagKeys)) ??
    saying('In ', nameAmong(areaNames(clues))) ??
    saying(
      'Place serves ',
      nameAmong(cuisinesOf({ cuisine: clues.placeCuisine })),
    ) ??
    saying('Also spelt ', nameAmong(otherNames(clues))) ??
    labelled('At ', snippetOf(clues.address ?? '', word.text)) ??
    labelled('Place note: ', snippetOf(clues.placeNotes, word.text))
  );
}

/** Why an entry matched each word that its card does not show. */
export function matchReasons(entry: FoundEntry): Snippet[] {
  const { clues, dishName, place } = entry;
  if (!clues) {
    return [];
  }
  // A card has room for its first companion or tag, and may cut off the rest.
  const [first] = [...entry.people, ...entry.tags];
  const shown = foldText(
    [dishName, place.name, place.city, first?.name].join(' '),
  );
  return uniqueBy(
    clues.words
      .filter(
        ({ text, days }) =>
          !shown.includes(text) && !isAmongDays(localDay(entry), days),
      )
      .flatMap(word => reasonFor(entry, clues, word) ?? []),
    reason => reason.match,
  );
}
