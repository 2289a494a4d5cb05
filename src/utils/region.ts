import type { RegionFormats } from '@/types/platform';

const BRITISH: RegionFormats = {
  locale: 'en-GB',
  hour12: false,
  decimalMark: '.',
  groupMark: ',',
};

const NOVEMBER_22 = Date.UTC(2001, 10, 22);

let current = { ...BRITISH, monthFirst: false };

/** Words stay English. The region sets their order, the clock, number marks and currency signs. */
export function followRegion(formats = BRITISH): void {
  const date = new Intl.DateTimeFormat(formats.locale, {
    month: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  }).format(NOVEMBER_22);
  current = { ...formats, monthFirst: date.indexOf('11') < date.indexOf('22') };
}

export const regionFormats = () => current;

/** "1.200,5" in Germany for "1,200.5". */
export const withRegionMarks = (number: string): string =>
  number.replace(/[.,]/g, mark =>
    mark === '.' ? current.decimalMark : current.groupMark,
  );
