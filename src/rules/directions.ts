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
