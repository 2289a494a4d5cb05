import type { ClassKind } from '@/types/families';
import type { SearchWord } from '@/types/search';

/** A word that finds only text. */
export const plainWord = (text: string): SearchWord => ({
  text,
  classes: [],
  tags: [],
  days: null,
});

/** The keys of the families, or of the cuisines, whose entries a word finds. */
export const membersFound = (word: SearchWord, kind: ClassKind): string[] =>
  word.classes.flatMap(found => (found.kind === kind ? found.members : []));

export const findsOnlyText = ({ classes, tags, days }: SearchWord): boolean =>
  !classes.length && !tags.length && !days;
