import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { ImportCounts, ImportField, ImportRow } from '@/types/imports';
import { counted, countedEntries, dotted } from '@/utils/text';

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Place name',
  dish: 'Dish',
  rating: 'Rating',
  date: 'Date',
  notes: 'Notes',
  tags: 'Tags',
  price: 'Price',
  currency: 'Currency',
  address: 'Address',
  city: 'Town or city',
  lat: 'Latitude',
  lng: 'Longitude',
  position: 'Latitude and longitude',
  link: 'Map link',
  category: 'Kind of place',
  calories: 'Calories',
  time: 'Time',
  utcOffset: 'Hours from UTC',
};

export const rowTitle = (row: ImportRow): string => row.name ?? 'Saved pin';

export const countsLabel = ({ entries, wishes, waiting }: ImportCounts) =>
  dotted(
    entries > 0 && countedEntries(entries),
    wishes > 0 && `${counted(wishes, 'place')} to try`,
    waiting > 0 && counted(waiting, 'needs a pin', 'need a pin'),
  );

export const cutNotesWarning = (placeNames: readonly string[]): string =>
  `Notes hold ${counted(MAX_NOTES_LENGTH, 'character')}, so not all of the file’s fitted at ${placeNames.join(', ')}.`;
