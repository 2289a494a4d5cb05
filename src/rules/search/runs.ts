import type { WordSpan } from '@/types/search';
import { phraseKey } from '../families/nameWords';

/** Neighbouring words of a search, which together may name something: "ice cream". */
export interface Run extends WordSpan {
  phrase: string;
}

const LONGEST_RUN = 4;

export function runsOf(words: readonly string[]): Run[] {
  const keys = words.map(phraseKey);
  return keys
    .flatMap((_, start) =>
      keys.slice(start, start + LONGEST_RUN).map((__, index) => {
        const end = start + index + 1;
        return { start, end, phrase: keys.slice(start, end).join('') };
      }),
    )
    .filter(({ start, end }) => keys.slice(start, end).every(Boolean));
}

export const singular = (phrase: string): string =>
  phrase.replace(/(...)s$/, '$1');

export const isInRun = ({ start, end }: WordSpan, index: number) =>
  index >= start && index < end;
