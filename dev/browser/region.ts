import type { RegionFormats } from '@/types/platform';

export function browserFormats(): RegionFormats {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const parts = new Intl.NumberFormat(locale, {
    numberingSystem: 'latn',
  }).formatToParts(10_000.5);
  const mark = (type: string) =>
    parts.find(part => part.type === type)?.value ?? '';
  return {
    locale,
    hour12: !!hour12,
    decimalMark: mark('decimal'),
    groupMark: mark('group'),
  };
}
