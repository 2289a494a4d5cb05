import { MINUTE, SECOND } from '@/constants/time';

const formats = new Map<string, Intl.DateTimeFormat>();

/** What the phones' time-zone module answers: minutes east of UTC, in a zone or in this machine's. */
export function zoneOffset(instant: number, zone?: string): number {
  if (!zone) {
    return 0 - new Date(instant).getTimezoneOffset();
  }
  const format =
    formats.get(zone) ??
    new Intl.DateTimeFormat('sv', {
      timeZone: zone,
      dateStyle: 'short',
      timeStyle: 'medium',
    });
  formats.set(zone, format);
  const reading = Date.parse(`${format.format(instant).replace(' ', 'T')}Z`);
  return Math.trunc((reading - Math.floor(instant / SECOND) * SECOND) / MINUTE);
}
