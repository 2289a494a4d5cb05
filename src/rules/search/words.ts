import type { ClassKind } from '@/types/families';
import type { SearchWord } from '@/types/search';
import { vocabularyOf } from './searchText';

/** A word that finds only text. */
export const plainWord = (text: string): SearchWord => ({
  text,
  classes: [],
  tags: [],
  days: null,
  holders: null,
});

/** The keys of the families, or of the cuisines, whose entries a word finds. */
export const membersFound = (word: SearchWord, kind: ClassKind): string[] =>
  word.classes.flatMap(found => (found.kind === kind ? found.members : []));

export const findsOnlyText = ({ classes, tags, days }: SearchWord): boolean =>
  !classes.length && !tags.length && !days;

/** Shorter words are too easily mistaken for others. */
export const SHORTEST_MENDED = 4;

/** Whether it finds nothing in the journal, and may be a typo. */
export const isUnknown = (word: SearchWord): boolean =>
  word.holders?.length === 0 &&
  findsOnlyText(word) &&
  word.text.length >= SHORTEST_MENDED &&
  vocabularyOf(word.text).has(word.text);

/** Whether it is known that no place or tip has it, in its text or a tag. */
export const isOnlyInEntries = ({ holders, tags }: SearchWord): boolean =>
  !tags.length && !!holders?.every(holder => typeof holder === 'number');
