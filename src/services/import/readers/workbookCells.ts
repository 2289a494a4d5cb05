import { DAY, SECOND } from '@/constants/time';
import { SPREADSHEET_DAY_ZERO } from '@/rules/import/dates';
import { currenciesOf } from '@/rules/import/prices';
import { textOf } from './jsonValues';
import { descendants, textAt, type XmlElement } from './xml';

/** Writes a number as text that the cell rules read as the workbook showed it. */
export type NumberStyle = (value: number) => string;

export interface Workbook {
  texts: string[];
  styles: NumberStyle[];
}

const LAST_DAY = 2_958_465;
const DAYS_FROM_1900_TO_1904 = 1462;
const LITERALS = /"[^"]*"|\[[^[\]]*\]|[\\_*]./g;
const CURRENCY = /\[\$([^\]-]+)|"([^"]+)"|(?<!\[)(\p{Sc})/gu;

/** The formats that a workbook names by number alone: ECMA-376, 18.8.30. */
const BUILT_IN_DATES = /^(?:1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const BUILT_IN_SHARES = /^(?:9|10)$/;

const plain: NumberStyle = value => textOf(Number(value.toPrecision(15)));

function dateText(days: number, isFrom1904: boolean): string {
  const since = days + (isFrom1904 ? DAYS_FROM_1900_TO_1904 : 0);
  const seconds = Math.round((since * DAY) / SECOND);
  const [day = '', time = ''] = new Date(
    SPREADSHEET_DAY_ZERO + seconds * SECOND,
  )
    .toISOString()
    .split(/[T.]/);
  if (days < 1) {
    return time;
  }
  return Number.isInteger(days) ? day : `${day} ${time}`;
}

export function numberStyle(
  id: string,
  code: string,
  isFrom1904: boolean,
): NumberStyle {
  const symbols = code.replace(LITERALS, '');
  if (code ? /[dmyh]/i.test(symbols) : BUILT_IN_DATES.test(id)) {
    return value =>
      value >= 0 && value <= LAST_DAY
        ? dateText(value, isFrom1904)
        : plain(value);
  }
  if (code ? symbols.includes('%') : BUILT_IN_SHARES.test(id)) {
    return value => `${plain(value * 100)}%`;
  }
  const sign = [...code.matchAll(CURRENCY)]
    .map(([, named, quoted, bare]) => (named ?? quoted ?? bare ?? '').trim())
    .find(text => currenciesOf(text).length);
  return sign ? value => `${sign} ${plain(value)}` : plain;
}

/** The runs of a rich text, joined. */
export const richText = (element: XmlElement): string =>
  descendants(element, ['t'])
    .map(run => run.text)
    .join('')
    .replace(/_x([\da-f]{4})_/gi, (_, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    );

export function cellText(cell: XmlElement, book: Workbook): string {
  const { t: type = 'n', s: style = '0' } = cell.attributes;
  const value = textAt(cell, 'v');
  switch (type) {
    case 'inlineStr':
      return richText(cell);
    case 's':
      return (value && book.texts[Number(value)]) ?? '';
    case 'b':
      return value && textOf(value === '1');
    case 'e':
      return '';
    case 'n':
      return value && (book.styles[Number(style)] ?? plain)(Number(value));
    default:
      return value;
  }
}
