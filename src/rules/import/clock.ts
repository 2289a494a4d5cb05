import { foldText } from '@/utils/fold';
import { LONGEST_VALUE } from './cellText';
import { readNumber } from './numbers';

const CLOCK =
  /(?<!\d)(\d{1,2})(?:[:h時](\d\d)(?::(\d\d)(?:[.,]\d+)?)?|(?=\s*[ap]\.?m\b)| ?(?:h|uhr)\b|時)\s*(?:([ap])\.?m\.?)?\s*\(?(z\b|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?/;
/** "19.30" alone or after a date, which may have dots of its own. */
const DOTTED_CLOCK =
  /(^|[^\s.]\s+|kl\. ?|\dt)(\d\d?)\.([0-5]\d)(?:\.[0-5]\d)?(?=\s*(?:[ap]\.?m\.?|uhr|h)?$)/;
const WIDEST_OFFSET = 14 * 60;
const MINUTES_A_DAY = 24 * 60;

export const twoDigits = (value: number | string): string =>
  String(value).padStart(2, '0');

function offsetOf(sign = '', hours = '', minutes = '0'): number | null {
  const size = Number(hours) * 60 + Number(minutes);
  if (!sign || size > WIDEST_OFFSET) {
    return null;
  }
  return sign === '-' ? 0 - size : size;
}

/** "3.5.25" is a date, so dots make a time only where a whole date comes before them. */
const withColons = (text: string) =>
  text.replace(DOTTED_CLOCK, (all, before, hours, minutes, at: number) => {
    const date = text.slice(0, at) + before;
    const isAlone = !/\d/.test(date) && !/\.\d+\./.test(all);
    return isAlone || /\d{4}|\d\D+\d/.test(date)
      ? `${before}${hours}:${minutes}`
      : all;
  });

/** Takes the time of day (`HH:mm:ss`) and its zone out of folded text. */
export function splitClock(folded: string) {
  const text = withColons(folded);
  const [, hour, minute = '00', second = '00', half, utc, ...zone] =
    CLOCK.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : hour;
  const exists = Number(hours) < 24 && minute <= '59' && second <= '59';
  return {
    rest: text.replace(CLOCK, ' '),
    clock: exists ? `${twoDigits(Number(hours))}:${minute}:${second}` : null,
    utcOffset: offsetOf(...zone) ?? (utc ? 0 : null),
  };
}

/** "1930", a spreadsheet's 19.3 for a typed 19.30, or its fraction of a day. */
function clockOfNumber(text: string): string {
  const value = readNumber(text);
  if (value > 0 && value < 1 && !/^00|^0[.,]\d0$/.test(text)) {
    const minutes = Math.round(value * MINUTES_A_DAY);
    return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  }
  return text
    .replace(/^(\d\d?)[.,](\d)$/, '$1:$20')
    .replace(/^(\d\d?)[.,]?(\d\d)$/, '$1:$2')
    .replace(/^\d\d$/, '$&:00');
}

/** A cell that holds only the time of day. */
export function readClock(cell: string) {
  if (!cell || cell.length > LONGEST_VALUE) {
    return null;
  }
  const { clock, utcOffset } = splitClock(clockOfNumber(foldText(cell)));
  return clock ? { clock, utcOffset } : null;
}

/** In minutes, from hours ("5.75"), minutes ("-300") or "UTC+05:30". */
export function readUtcOffset(cell: string): number | null {
  const [, ...written] =
    /^(?:utc|gmt)? ?([+-])(\d\d?(?=:|$)|0\d|1[0-4](?=\d\d)):?(\d\d)?$/i.exec(
      cell,
    ) ?? [];
  const count = readNumber(cell);
  const minutes = Math.round(Math.abs(count) <= 14 ? count * 60 : count);
  return (
    offsetOf(...written) ??
    (Math.abs(minutes) <= WIDEST_OFFSET ? minutes : null)
  );
}
