import Papa from 'papaparse';
import type { Entry } from '@/types/journal';
import { mealClockLabel } from '@/utils/format';
import { localDay } from '../mealTime';
import { photoFileName } from '../photoFiles';
import { guardedCell } from './cellText';
import type { ListLayout } from './listLayout';

type Cell = string | number | null;

// Without it Excel reads UTF-8 as the system's old code page.
const BYTE_ORDER_MARK = '\ufeff';

const text = (value: string | null) => value && guardedCell(value);

const COLUMNS: Record<string, (entry: Entry) => Cell> = {
  Date: localDay,
  Time: mealClockLabel,
  'UTC offset': entry => entry.utcOffset / 60,
  Dish: entry => text(entry.dishName),
  Rating: entry => entry.rating,
  Place: ({ place }) => text(place.name),
  Address: ({ place }) => text(place.address),
  City: ({ place }) => text(place.city),
  Country: ({ place }) => text(place.countryCode),
  Latitude: ({ place }) => place.lat,
  Longitude: ({ place }) => place.lng,
  Price: entry => entry.priceAmount,
  Currency: entry => entry.currency,
  'Estimated calories': entry => entry.caloriesEstimate,
  Tags: ({ tags }) => text(tags.map(tag => tag.name).join('; ')),
  Notes: entry => text(entry.notes),
  Photos: ({ photos }) =>
    text(photos.map(({ id }) => photoFileName(id)).join('; ')),
};

const isText = (cell: Cell) => typeof cell === 'string';

export const ENTRIES_LAYOUT: ListLayout = {
  head: `${BYTE_ORDER_MARK}${Object.keys(COLUMNS).join()}\r\n`,
  separator: '\r\n',
  tail: '',
};

export function entryLine(entry: Entry): string {
  const cells = Object.values(COLUMNS).map(cellOf => cellOf(entry));
  return Papa.unparse([cells], { quotes: isText });
}
