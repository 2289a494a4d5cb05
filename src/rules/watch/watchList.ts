import type { Place } from '@/types/journal';
import type { WatchPlace } from '@/types/watch';
import { singleLine, wholeCharacters } from '@/utils/text';

// A Wear OS data item holds 100 KB. An Apple Watch context holds about 262 KB,
// but may keep a string as UTF-16, at up to twice this size.
export const MAX_WATCH_PAYLOAD_BYTES = 100_000;

const MAX_LABEL_LENGTH = 100;

/** Swift's decoder refuses a whole list for half a surrogate pair. */
function label(text: string): string {
  const characters = [...singleLine(wholeCharacters(text))];
  const cut = characters.length > MAX_LABEL_LENGTH ? '…' : '';
  return characters.slice(0, MAX_LABEL_LENGTH).join('') + cut;
}

const toSixDecimals = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

export const watchPlaceOf = (
  place: Pick<Place, 'name' | 'lat' | 'lng' | 'meanRating'>,
  bestDish: string | null,
): WatchPlace => ({
  name: label(place.name),
  lat: toSixDecimals(place.lat),
  lng: toSixDecimals(place.lng),
  rating: place.meanRating ?? undefined,
  dish: bestDish ? label(bestDish) : undefined,
});

/** The size of a value as JSON in UTF-8. */
export const jsonBytes = (value: unknown): number =>
  encodeURI(JSON.stringify(value)).replace(/%../g, '.').length;
