import { MAX_PRICE } from '@/constants/limits';
import { withRegionMarks } from '@/utils/region';
import { grouped } from '@/utils/text';

const WHOLE_PART = /^(\d*|[1-9]\d{0,2}(?:([.,])\d{2,3})*[.,]\d{3})$/;

export const isCurrencyCode = (value: unknown): value is string =>
  typeof value === 'string' && /^[A-Z]{3}$/.test(value);

const formats = new Map<string | null, Intl.NumberFormat>();

/** The same in every region. Shows the currency's usual decimals, and more rather than round an amount. */
export function priceFormat(currency: string | null): Intl.NumberFormat {
  const format =
    formats.get(currency) ??
    new Intl.NumberFormat('en-GB', {
      ...(currency && { style: 'currency', currency }),
      maximumFractionDigits: 4,
    });
  formats.set(currency, format);
  return format;
}

export const currencyDecimals = (currency: string | null): number =>
  currency
    ? (priceFormat(currency)
        .format(1)
        .match(/1\.(0+)/)?.[1]?.length ?? 0)
    : 2;

const westernDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');

/**
 * Reads an amount typed with a comma or a dot, grouped or not. A lone mark before
 * three digits groups thousands, unless the currency has three decimals.
 * Blank gives null, and anything unreadable NaN.
 */
export function parsePrice(text: string, currency: string | null) {
  const typed = westernDigits(text).replace(/[\s'’]/g, '');
  if (!typed) {
    return null;
  }
  const [, head, mark, tail] = /^([\d.,]*)([.,])(\d*)$/.exec(typed) ?? [];
  if (head === undefined || !mark || tail === undefined) {
    return /^\d+$/.test(typed) ? Number(typed) : NaN;
  }
  const isDecimalMark =
    !head.includes(mark) &&
    tail.length <= Math.max(2, currencyDecimals(currency));
  const whole = isDecimalMark ? head : typed;
  if (!WHOLE_PART.test(whole) || (whole.includes('.') && whole.includes(','))) {
    return NaN;
  }
  const digits = whole.replace(/[.,]/g, '');
  return Number(isDecimalMark ? `${digits}.${tail}` : digits);
}

/** An amount as the price field shows it, which `parsePrice` reads back unchanged. */
export function priceText(amount: number | null, currency: string | null) {
  if (amount === null) {
    return '';
  }
  return Number.isInteger(amount)
    ? String(amount)
    : withRegionMarks(amount.toFixed(Math.max(2, currencyDecimals(currency))));
}

export function priceProblem(
  text: string,
  currency: string | null,
): string | null {
  const amount = parsePrice(text, currency) ?? 0;
  if (amount > MAX_PRICE) {
    return `Enter at most ${grouped(MAX_PRICE)}.`;
  }
  if (currencyDecimals(currency) === 0 && !Number.isInteger(amount)) {
    return `Enter a whole amount in ${currency}, such as 1200.`;
  }
  return Number.isNaN(amount)
    ? `Enter a price such as ${withRegionMarks('12.50')}.`
    : null;
}
