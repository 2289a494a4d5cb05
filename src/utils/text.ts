import { countGraphemes } from 'unicode-segmenter/grapheme';
import { regionFormats } from './region';

/** Length as a person sees it: a family emoji is one character. */
export const visibleLength = (text: string): number => countGraphemes(text);

export const fitsLength = (text: string, limit: number): boolean =>
  text.length <= limit || visibleLength(text) <= limit;

export const singleLine = (text: string): string =>
  text.replace(/\s\s+|[^\S ]/g, ' ').trim();

/**
 * For keeping a small part of a large text. Engines let the part share the whole's memory, at
 * two bytes a letter if any letter of the whole needs them. A copy holds only what it needs.
 */
export const ownCopy = (text: string): string =>
  JSON.parse(JSON.stringify(text));

export const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** "1,200". Lists call this for every row, where `toLocaleString` is slow. */
export const grouped = (whole: number): string =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, regionFormats().groupMark);

/** "1 entry", "1,200 entries". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${grouped(count)} ${count === 1 ? one : many}`;
}

export const countedEntries = (count: number): string =>
  counted(count, 'entry', 'entries');

export const countedDishes = (count: number): string =>
  counted(count, 'dish', 'dishes');

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');

/** Drops halves of surrogate pairs, which URL and JSON readers refuse. */
export const wholeCharacters = (text: string): string =>
  [...text].filter(character => !/^[\ud800-\udfff]$/.test(character)).join('');

/** "a", "a and b", "a, b and c". */
export const listed = (parts: readonly string[]): string =>
  [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
