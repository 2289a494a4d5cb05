import currencyByCountry from 'country-to-currency';
import { MAX_PRICE } from '@/constants/limits';
import type { RowPrice } from '@/types/imports';
import { currencyDecimals, parsePrice } from '../price';
import { LONGEST_VALUE } from './cellText';
import { readNumber } from './numbers';

const CODES = new Set<string>(Object.values(currencyByCountry));

/** Signs and words, with the currencies that they can mean, likeliest first. */
const SIGNS: [RegExp, string][] = [
  [/^(€|EUROS?)$/, 'EUR'],
  [/^(£|POUNDS?)$/, 'GBP EGP GIP'],
  [/^(\$|DOLLARS?)$/, 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU'],
  [/^¥$/, 'JPY CNY'],
  [/^(円|YEN)$/, 'JPY'],
  [/^(元|RMB)$/, 'CNY TWD'],
  [/^KR\.?$/, 'SEK NOK DKK ISK'],
  [/^(₹|RS\.?)$/, 'INR PKR LKR NPR'],
  [/^[₩원]$/, 'KRW'],
  [/^[₫Đ]$/, 'VND'],
  [/^(฿|BAHT)$/, 'THB'],
  [/^(₺|TL)$/, 'TRY'],
  [/^₽$/, 'RUB'],
  [/^₴$/, 'UAH'],
  [/^₪$/, 'ILS'],
  [/^₱$/, 'PHP'],
  [/^ZŁ$/, 'PLN'],
  [/^KČ$/, 'CZK'],
  [/^FT$/, 'HUF'],
  [/^RM$/, 'MYR'],
  [/^RP\.?$/, 'IDR'],
  [/^R\$$/, 'BRL'],
  [/^US\$$/, 'USD'],
  [/^AU?\$$/, 'AUD'],
  [/^CA?\$$/, 'CAD'],
  [/^NZ\$$/, 'NZD'],
  [/^HK\$$/, 'HKD'],
  [/^NT\$$/, 'TWD'],
  [/^S\$$/, 'SGD'],
];

const AMOUNT = /(?:(?<!\p{L})[.,])?\d(?:[\d\s.,'’]*\d)?(?:e[+-]?\d+)?/iu;

/** What a code, sign or word can mean. Empty when it is no currency. */
export function currenciesOf(text: string): string[] {
  const sign = text.trim().toUpperCase();
  if (CODES.has(sign)) {
    return [sign];
  }
  return SIGNS.find(([pattern]) => pattern.test(sign))?.[1].split(' ') ?? [];
}

/** A formula's result has more decimals than anyone types. */
function amountOf(text: string, currency: string | null): number {
  const typed = parsePrice(text, currency) ?? NaN;
  return Number.isNaN(typed)
    ? Number(readNumber(text).toFixed(Math.max(2, currencyDecimals(currency))))
    : typed;
}

/** One amount, with or without a currency. Null for "££", "10–20" and the like. */
export function readPrice(cell: string, currency = ''): RowPrice | null {
  if (cell.length > LONGEST_VALUE || !/\p{N}|^free$/iu.test(cell)) {
    return null;
  }
  const text = cell
    .normalize('NFKC')
    .replace(/^free$/i, '0')
    .replace(/[.,]-/, '');
  const amount = AMOUNT.exec(text)?.[0] ?? '';
  const sign = text.replace(amount, '').trim();
  const [signed, named] = [currenciesOf(sign), currenciesOf(currency)];
  if (!(amountOf(amount, null) <= MAX_PRICE) || (sign && !signed.length)) {
    return null;
  }
  const agreed = named.filter(code => !sign || signed.includes(code));
  return { amount, currencies: agreed.length ? agreed : signed };
}

/** `usual` is the currency that a price typed at this place would get. */
export function settlePrice(price: RowPrice | null, usual: string | null) {
  if (!price) {
    return { priceAmount: null, currency: null };
  }
  const currency =
    price.currencies.find(code => code === usual) ??
    price.currencies[0] ??
    usual;
  return { priceAmount: amountOf(price.amount, currency), currency };
}
