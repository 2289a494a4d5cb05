import { currencies } from 'countries-list/currencies';
import countryToCurrency from 'country-to-currency';
import { groupedBy } from '@/utils/collections';
import { foldedWords } from '@/utils/fold';
import { countryName } from './venues/areaNames';

const COMMON = ['EUR', 'USD', 'GBP', 'JPY', 'CHF', 'AUD'];

const OTHER_NAMES: Partial<Record<string, string>> = {
  CNY: 'renminbi RMB',
  GBP: 'sterling',
};

/**
 * The currencies in use, by code, name, symbol or country. Whole words come before their
 * starts, and common currencies before the rest. With no text, `current` and the common ones.
 */
export function findCurrencies(text: string, current?: string | null) {
  const typed = text.trim();
  const wanted = foldedWords(typed);
  const users = groupedBy(
    Object.entries(countryToCurrency),
    ([, code]): string => code,
  );
  const chosen = current && current in currencies ? [current] : [];
  const codes = typed ? [...COMMON, ...users.keys()] : [...chosen, ...COMMON];
  return [...new Set(codes)]
    .flatMap(code => {
      const { name, native, symbol } =
        currencies[code as keyof typeof currencies];
      const countries = (users.get(code) ?? []).map(([country]) =>
        countryName(country),
      );
      const words = foldedWords(
        [code, name, `${name}s`, native, OTHER_NAMES[code], ...countries].join(
          ' ',
        ),
      );
      const named = wanted.every(start =>
        words.some(word => word.startsWith(start)),
      );
      const whole = wanted.filter(word => words.includes(word)).length;
      return symbol === typed || (named && (wanted.length > 0 || !typed))
        ? { code, name, whole }
        : [];
    })
    .sort((a, b) => b.whole - a.whole);
}
