import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldText } from '@/utils/fold';
import { fitsLength, wholeCharacters } from '@/utils/text';

const PLAIN_ASCII = /^[ -~\n]*$/;
const UNPRINTABLE = /[^\P{Cc}\n\t]|\ufeff/gu;
const NO_VALUE = /^(?:[-–—?]*|#?n\/a|nan|null|none|tb[cd])$/i;

/** Text without the control characters and odd spaces that exports leave in it. */
export const cleanText = (text: string): string =>
  (PLAIN_ASCII.test(text)
    ? text
    : wholeCharacters(text)
        .replace(/\r\n?/g, '\n')
        .replace(UNPRINTABLE, '')
        .replace(/[\u00a0\u202f]/g, ' ')
        .normalize('NFC')
  ).trim();

/** Empty, or what people type in place of a number or date that they lack. */
export const holdsNoValue = (text: string): boolean => NO_VALUE.test(text);

export const isLink = (text: string): boolean => /^https?:\/\//i.test(text);

/** Folded words, without punctuation. */
export const plainWords = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export const wordSet = (words: string): Set<string> =>
  new Set(plainWords(words));

export function shortened(text: string, limit: number): string {
  if (fitsLength(text, limit)) {
    return text;
  }
  const kept = [...splitGraphemes(text)].slice(0, limit - 1);
  return `${kept.join('').trimEnd()}…`;
}

/** A cell with semicolons may have commas inside its tags. */
export const splitTags = (cell: string): string[] =>
  cell.split(cell.includes(';') ? /[;\n]/ : /[,|\n]|#(?=\D)/);
