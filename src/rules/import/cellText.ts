import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldText } from '@/utils/fold';

/** No date, number, price or heading is longer, so no rule for one need look at more. */
export const LONGEST_VALUE = 100;

const PLAIN_ASCII = /^[ -~\n]*$/;
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\ufeff\ud800-\udfff]/gu;
/** Unicode's own limit for a run of accents, whose sorting is quadratic. */
const PILED_MARKS = /(\p{M}{30})\p{M}+/gu;
const LONGEST_GRAPHEME = 16;
const NO_VALUE = /^(?:[-–—?]*|#?n\/a|nan|null|none|tb[cd])$/i;
const NOTION_LINK =
  / \((?:https:\/\/(?:www\.|app\.)?notion\.(?:so|com)\/[^\s()]*|[^\s()]*%20[\da-f]{32}\.(?:md|csv))\)/g;

/** Text without the control characters and odd spaces that exports leave in it. */
export const cleanText = (text: string): string =>
  (PLAIN_ASCII.test(text)
    ? text
    : text
        .replace(/\r\n?/g, '\n')
        .replace(UNPRINTABLE, '')
        .replace(PILED_MARKS, '$1')
        .replace(/[\u00a0\u202f]/g, ' ')
        .normalize('NFC')
  ).trim();

/** Notion writes the address of a related page after its name. */
export const withoutNotionLinks = (text: string): string =>
  text.includes(' (') ? text.replace(NOTION_LINK, '') : text;

/** Empty, or what people type in place of a number or date that they lack. */
export const holdsNoValue = (text: string): boolean =>
  !text || NO_VALUE.test(text);

export const isLink = (text: string): boolean => /^https?:\/\//i.test(text);

/** Folded words, without punctuation. */
export const plainWords = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export const wordSet = (words: string): Set<string> =>
  new Set(plainWords(words));

/** It looks at no more of a long text than it could keep. */
export function shortened(text: string, limit: number): string {
  if (text.length <= limit) {
    return text;
  }
  const kept: string[] = [];
  for (const grapheme of splitGraphemes(
    text.slice(0, limit * LONGEST_GRAPHEME),
  )) {
    if (kept.push(grapheme) === limit) {
      break;
    }
  }
  return kept.join('') === text
    ? text
    : `${kept.slice(0, -1).join('').trimEnd()}…`;
}

/** A cell with semicolons may have commas inside its tags, and "#1 pizza" is one tag. */
export const splitTags = (cell: string): string[] =>
  cell.split(cell.includes(';') ? /[;\n]/ : /[,|\n]|#(?=\D)|(?<=[^\s,|])#/);
