import { LONGEST_VALUE } from './cellText';

const NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

/** A number with no grouping and either decimal mark, or NaN. */
export function readNumber(text: string): number {
  if (!text || text.length > LONGEST_VALUE) {
    return NaN;
  }
  if (NUMBER.test(text)) {
    return Number(text);
  }
  const plain = text
    .normalize('NFKC')
    .trim()
    .replace(/[−–]/, '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(',', '.');
  return NUMBER.test(plain) ? Number(plain) : NaN;
}
