import { array, string } from 'yup';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import { uniqueBy } from '@/utils/collections';
import { counted, fitsLength } from '@/utils/text';
import { cleanTagName, tagKey, tagNameProblem } from '../tags';

/** The fields that an entry's form and a place's form share. */
export interface NotesAndTags {
  notes: string;
  tagNames: string[];
  /** A tag that is typed but not yet added. Saving adds it. */
  tagText: string;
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

export const NOTES_AND_TAGS = {
  notes: upTo(MAX_NOTES_LENGTH),
  tagNames: array(string()),
  tagText: string().test('tag', (text = '', { createError }) => {
    const message = text.trim() && tagNameProblem(text);
    return !message || createError({ message });
  }),
};

export const withTag = (names: string[], name: string): string[] =>
  uniqueBy([...names, cleanTagName(name)].filter(Boolean), tagKey);

export const finishNotesAndTags = ({
  notes,
  tagNames,
  tagText,
}: NotesAndTags) => ({
  notes: notes.trim(),
  tagNames: withTag(tagNames, tagText),
});
