import type {
  ListedEntry,
  ListedPlace,
  ListedTip,
  ListFormat,
  ListItem,
  ListToExport,
} from '@/types/lists';
import { foldText } from '@/utils/fold';
import { singleLine } from '@/utils/text';
import { csvWriter, textCell } from '../archive/csvWriter';
import { ENTRIES_LAYOUT, entryLine } from '../archive/entriesCsv';
import type { ListLayout } from '../archive/listLayout';
import {
  featureLine,
  placeLine,
  PLACES_LAYOUT,
  tipLine,
} from '../archive/placesGeoJson';
import { mapLink } from '../places/directions';
import { localDay } from '../meals/mealTime';
import { itemLines } from './listText';

const pinned =
  <Cell>(cellOf: (place: ListedPlace) => Cell) =>
  (item: ListedPlace | ListedTip) =>
    item.kind === 'place' ? cellOf(item) : null;

const PLACES_CSV = csvWriter<ListedPlace | ListedTip>({
  Place: item => textCell(item.name),
  Rating: pinned(place => place.meanRating),
  'What to order': pinned(place => textCell(place.toOrder.join('; '))),
  Cuisine: pinned(place => textCell(place.cuisine)),
  Address: item => textCell(item.address),
  City: item => textCell(item.kind === 'tip' ? item.town : item.city),
  Country: pinned(place => textCell(place.countryCode)),
  Latitude: pinned(place => place.lat),
  Longitude: pinned(place => place.lng),
  Link: item => textCell(item.kind === 'tip' ? item.link : mapLink(item)),
  Closed: pinned(place => (place.closed ? 'Closed' : null)),
  Tags: item => textCell(item.tagNames.join('; ')),
  Notes: item => textCell(item.notes),
  'In Latin letters': pinned(place => textCell(place.latinName)),
});

const entryFeature = ({ place, ...entry }: ListedEntry) =>
  featureLine(place, {
    name: place.name,
    latinName: place.latinName ?? undefined,
    address: place.address,
    city: place.city,
    country: place.countryCode,
    dish: entry.dishName,
    rating: entry.rating,
    date: localDay(entry),
    notes: entry.notes,
    tags: entry.tagNames,
  });

interface ListWriter {
  extension: string;
  mimeType: string;
  layout(list: ListToExport): ListLayout;
  line(item: ListItem): string;
}

export const LIST_WRITERS: Record<ListFormat, ListWriter> = {
  text: {
    extension: 'txt',
    mimeType: 'text/plain',
    layout: ({ title }) => ({
      head: `${title}\n\n`,
      separator: '\n\n',
      tail: '\n',
    }),
    line: item => itemLines(item, 'text').join('\n'),
  },
  map: {
    extension: 'geojson',
    mimeType: 'application/geo+json',
    layout: () => PLACES_LAYOUT,
    line(item) {
      if (item.kind === 'entry') {
        return entryFeature(item);
      }
      return item.kind === 'tip' ? tipLine(item) : placeLine(item);
    },
  },
  spreadsheet: {
    extension: 'csv',
    mimeType: 'text/csv',
    layout: ({ of }) => (of === 'entries' ? ENTRIES_LAYOUT : PLACES_CSV.layout),
    line: item =>
      item.kind === 'entry' ? entryLine(item) : PLACES_CSV.line(item),
  },
};

/** The title without what a file system or a URI would misread. */
export function listFileName(title: string, format: ListFormat): string {
  const words = singleLine(
    foldText(title)
      .replace(/[^a-z\d]/g, ' ')
      .slice(0, 60),
  );
  return `${words.replaceAll(' ', '-') || 'list'}.${LIST_WRITERS[format].extension}`;
}
