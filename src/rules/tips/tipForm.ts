import { object, string } from 'yup';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import type { PlaceSuggestion } from '@/types/venues';
import { counted, fitsLength, singleLine } from '@/utils/text';
import { readTip } from './tips';
import {
  finishNotesAndTags,
  NOTES_AND_TAGS,
  type NotesAndTags,
  optionalName,
} from '../formFields';

/** A new tip takes its link in `name` too. */
export interface TipForm extends NotesAndTags {
  name: string;
  link: string;
  town: string;
  /** The one that is ticked, of those offered. */
  venue: PlaceSuggestion | null;
}

const LINK_LIMIT = `A link can have up to ${counted(MAX_NOTES_LENGTH, 'character')}.`;
const linkFits = (text = '') =>
  (readTip(text).link ?? '').length <= MAX_NOTES_LENGTH;

export const TIP_FORM = object({
  name: string()
    .test(
      'present',
      'Enter a name or paste a link.',
      (text = '') => text.trim() !== '',
    )
    .test(
      'name',
      `A name can have up to ${counted(MAX_NAME_LENGTH, 'character')}.`,
      (text = '') => fitsLength(readTip(text).name, MAX_NAME_LENGTH),
    )
    .test('link', LINK_LIMIT, linkFits),
  link: string()
    .test(
      'web',
      'A link starts with https:// or www.',
      (text = '') => !text.trim() || !!readTip(text).link,
    )
    .test('link', LINK_LIMIT, linkFits),
  town: optionalName,
  ...NOTES_AND_TAGS,
});

export function finishTip(form: TipForm) {
  const [named, linked] = [readTip(form.name), readTip(form.link)];
  return {
    ...(linked.link ? { ...linked, name: singleLine(form.name) } : named),
    town: singleLine(form.town) || null,
    ...finishNotesAndTags(form),
  };
}
