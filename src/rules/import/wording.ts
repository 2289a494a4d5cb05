import type { ImportCounts } from '@/types/importHistory';
import type { ImportField, ImportRow, PlannedRow } from '@/types/imports';
import { counted, countedEntries, dotted } from '@/utils/text';

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Place name',
  dish: 'Dish',
  rating: 'Rating',
  date: 'Date of the visit',
  notes: 'Notes',
  tags: 'Tags',
  people: 'Who you were with',
  price: 'Price',
  currency: 'Currency',
  address: 'Address',
  city: 'Town or city',
  state: 'State or province',
  country: 'Country',
  lat: 'Latitude',
  lng: 'Longitude',
  position: 'Latitude and longitude',
  link: 'Map link',
  category: 'Kind of place',
  cuisine: 'Cuisine',
  visited: 'Been there or not',
  rank: 'Rank',
  savedDate: 'Date saved',
  calories: 'Calories',
  time: 'Time',
  utcOffset: 'Hours from UTC',
};

export const PASTED_LIST = 'Pasted list';

export const rowTitle = ({ name, point, address }: ImportRow): string =>
  name ?? (point ? 'Saved pin' : (address ?? 'Unnamed place'));

/** The town of a row's tip. */
export const townText = ({ town, row }: PlannedRow): string | null =>
  town ??
  ([row.city, row.state, row.country].filter(Boolean).join(', ') || null);

/** Without its file's ending, or the id that Notion puts after a database's name. */
export const partTitle = (name: string): string =>
  name.replace(
    /(?: [\da-f]{32}(?:_all)?)?\.(?:[ct]sv|(?:geo)?json|kml|gpx)$/i,
    '',
  );

export const countsLabel = ({
  entries,
  wishes,
  waiting,
  changed,
}: ImportCounts) =>
  dotted(
    entries > 0 && countedEntries(entries),
    wishes > 0 && `${counted(wishes, 'place')} to try`,
    waiting > 0 && `${counted(waiting, 'place')} with no pin`,
    changed > 0 && counted(changed, 'change'),
  );
