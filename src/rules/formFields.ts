import { array, string } from 'yup';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import type { TagKind } from '@/types/journal';
import { uniqueBy } from '@/utils/collections';
import { counted, fitsLength } from '@/utils/text';
import { cleanTagName, tagKey, tagNameProblem } from './tags';

/** The fields that an entry's form and a place's form share. */
export interface NotesAndTags {
  notes: string;
  tagNames: string[];
  /** A tag that is typed but not yet added. Saving adds it. */
  tagText: string;
  /** What the form was opened on. */
  original?: { notes: string; tagNames: string[] } | null;
}

const upTo = (limit: number) =>
  string().test(
    'length',
    `Use at most ${counted(limit, 'character')}.`,
    (text = '') => fitsLength(text.trim(), limit),
  );

export const optionalName = upTo(MAX_NAME_LENGTH);

export const requiredName = (message: string) =>
  optionalName.test('present', message, (text = '') => text.trim() !== '');

/** Commas, in any script, part the names that were typed in one go. */
export const typedNames = (text: string): string[] =>
  text
    .split(/[,，、،]/)
    .map(cleanTagName)
    .filter(Boolean);

export const typedTagsProblem = (text: string, kind?: TagKind): string | null =>
  typedNames(text)
    .map(name => tagNameProblem(name, kind))
    .find(Boolean) ?? null;

/** Notes that an import or a merge has already made too long stay editable as they are. */
export const hasNotesLimit = (original: NotesAndTags['original']): boolean =>
  fitsLength(original?.notes ?? '', MAX_NOTES_LENGTH);

export const NOTES_AND_TAGS = {
  notes: string().when('original', ([original], anyLength) =>
    hasNotesLimit(original) ? upTo(MAX_NOTES_LENGTH) : anyLength,
  ),
  tagNames: array(string()),
  tagText: string().test('tag', (text = '', { createError }) => {
    const message = typedTagsProblem(text);
    return !message || createError({ message });
  }),
};

export const withNames = (names: string[], added: string[]): string[] =>
  uniqueBy([...names, ...added], tagKey);

export const finishNotesAndTags = ({
  notes,
  tagNames,
  tagText,
}: NotesAndTags) => ({
  notes: notes.trim(),
  tagNames: withNames(tagNames, typedNames(tagText)),
});
