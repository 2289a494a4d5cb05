// prettier-ignore
const MONTHS = ['january', 'february', 'march', 'april', 'may', 'june', 'july', 'august',
  'september', 'october', 'november', 'december'];

const YEAR = /^(19|20)\d\d$/;
const MONTH_OR_DAY = /^(19|20)\d\d-\d\d(-\d\d)?$/;

/**
 * The meals' days that a word of a search stands for, as a pattern for `LIKE`. A month may be cut
 * short only beside a year: alone, "oct" is on its way to "octopus".
 */
export function daysNamed(words: readonly string[], index: number) {
  const word = words[index] ?? '';
  if (YEAR.test(word) || MONTH_OR_DAY.test(word)) {
    return `${word}%`;
  }
  const mayBeShort =
    word.length >= 3 &&
    [index - 1, index + 1].some(beside => YEAR.test(words[beside] ?? ''));
  const month = MONTHS.findIndex(name =>
    mayBeShort ? name.startsWith(word) : name === word,
  );
  return month < 0 ? null : `____-${String(month + 1).padStart(2, '0')}%`;
}

export const isAmongDays = (day: string, days: string | null): boolean =>
  !!days &&
  [...days].every((mark, index) => '_%'.includes(mark) || mark === day[index]);
