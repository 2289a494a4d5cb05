import countryToCurrency from 'country-to-currency';
import { groupedBy } from '@/utils/collections';
import { foldText } from '@/utils/fold';
import { countryName } from './venues/areaNames';

const COMMON: Record<string, string> = {
  EUR: 'Euro',
  USD: 'US dollar',
  GBP: 'Pound sterling',
  JPY: 'Japanese yen',
  CHF: 'Swiss franc',
  AUD: 'Australian dollar',
};

/** Currencies by code, name or country. With no text, the common ones. */
export function findCurrencies(text: string) {
  const wanted = foldText(text.trim());
  const users = groupedBy(
    Object.entries(countryToCurrency),
    ([, code]): string => code,
  );
  const codes = new Set([
    ...Object.keys(COMMON),
    ...(wanted ? users.keys() : []),
  ]);
  return [...codes]
    .map(code => {
      const countries = (users.get(code) ?? []).flatMap(
        ([country]) => countryName(country) ?? [],
      );
      const name = COMMON[code] ?? countries.slice(0, 3).join(', ');
      return {
        code,
        name,
        at: foldText([code, name, ...countries].join('\n')).indexOf(wanted),
      };
    })
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at);
}
