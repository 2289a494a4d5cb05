import type { Point } from '@/types/geo';
import type { Links } from '@/types/platform';
import { wholeCharacters } from '@/utils/text';

const degrees = (value: number) => (Number(value.toFixed(6)) || 0).toFixed(6);

const escapeLabel = (name: string) =>
  encodeURIComponent(wholeCharacters(name))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');

export function directionsUrl(
  scheme: Links['mapsScheme'],
  place: Point & { name: string },
): string {
  const position = `${degrees(place.lat)},${degrees(place.lng)}`;
  return scheme === 'maps'
    ? `maps://?daddr=${position}`
    : `geo:0,0?q=${position}(${escapeLabel(place.name)})`;
}

/** For an exported list: it opens on any phone or computer. The app itself never follows it. */
export const mapLink = ({ lat, lng }: Point): string =>
  `https://maps.google.com/?q=${degrees(lat)},${degrees(lng)}`;

/** The first of a venue's numbers. */
export const phoneUrl = (phone: string): string =>
  `tel:${phone.replace(/[;,].*|[^\d+]/g, '')}`;
