import { isLink, splitTags } from '@/rules/import/cellText';
import { isMapLink, linkQuery } from '@/rules/import/mapLinks';
import { createRowReader, unlessTotals } from '@/rules/import/sheetRows';
import { hasHeaders, namedCells } from '@/rules/import/sheets';
import type {
  ImportField,
  ImportSource,
  SourceRow,
  Spreadsheet,
} from '@/types/imports';
import { mapPaced, nthStretch } from '@/utils/pace';
import { isBeliTable, readBeli } from './beli';
import { joinedSources, leftOutNotice, type Reading, sourceOf } from './source';

interface AppTable {
  format: string;
  list?: string;
  readRow(line: string, index: number): SourceRow;
}

const GOOGLE_LIST: ImportField[] = ['name', 'notes', 'link', 'tags', 'notes'];
const OLD_GOOGLE_LIST: ImportField[] = ['name', 'notes', 'link', 'notes'];
const OWN_FORMATS = ['Spreadsheet', 'JSON', 'Excel workbook'];

/** Google translates a list's headings, all but "URL", and keeps their order. */
function googleListFields(sheet: Spreadsheet): Spreadsheet['fields'] | null {
  if (hasHeaders(sheet, 'title', 'note', 'url')) {
    return sheet.fields.map((field, column) =>
      /^note$/i.test(sheet.headers[column] ?? '') ? 'notes' : field,
    );
  }
  const width = sheet.headers.filter(Boolean).length;
  const isTranslated =
    /url/i.test(sheet.headers[2] ?? '') &&
    width <= GOOGLE_LIST.length &&
    sheet.fields.every(field => !field || GOOGLE_LIST.includes(field)) &&
    sheet.samples[2]?.some(isMapLink);
  if (!isTranslated) {
    return null;
  }
  return width === GOOGLE_LIST.length ? GOOGLE_LIST : OLD_GOOGLE_LIST;
}

/** Takeout names each file after its list, and also exports lists of web pages. */
function googleList(sheet: Spreadsheet): AppTable | null {
  const fields = googleListFields(sheet);
  if (!fields) {
    return null;
  }
  const read = createRowReader({ ...sheet, headers: [], fields });
  return {
    format: 'Google Maps list',
    list: sheet.name.replace(/ ?(?:\(\d+\))?\.\w+$/, ''),
    readRow(line, index) {
      const row = read(line, index);
      const { name, link = '' } = row.cells;
      row.cells.name = name || linkQuery(link);
      row.isFood = isLink(link) && !isMapLink(link) ? false : undefined;
      return row;
    },
  };
}

function mapstr(sheet: Spreadsheet): AppTable | null {
  if (!hasHeaders(sheet, 'icon', 'usercomment')) {
    return null;
  }
  const readRow = createRowReader(sheet, cell =>
    cell.includes('#') ? cell.split('#') : splitTags(cell),
  );
  return { format: 'Mapstr', readRow };
}

/** The brewery's columns are not the place, and "Untappd at Home" has a made-up position. */
function untappd(sheet: Spreadsheet): AppTable | null {
  if (!hasHeaders(sheet, 'beer_name', 'venue_name')) {
    return null;
  }
  const readRow = namedCells(sheet, (cell): SourceRow => {
    const venue = cell('venue_name');
    const place = venue &&
      !/^untappd at home$/i.test(venue) && {
        city: cell('venue_city'),
        state: cell('venue_state'),
        country: cell('venue_country'),
        lat: cell('venue_lat'),
        lng: cell('venue_lng'),
      };
    const cells = {
      ...place,
      name: venue || 'Check-ins with no venue',
      dish: cell('beer_name'),
      rating: cell('rating_score'),
      date: cell('created_at'),
      notes: cell('comment'),
    };
    return { cells, tags: [], isFood: true };
  });
  return { format: 'Untappd', readRow };
}

/** Swarm's times are UTC, though nothing in them says so. */
function swarm(sheet: Spreadsheet): AppTable | null {
  if (!hasHeaders(sheet, 'createdAt', 'timeZoneOffset', 'venue.name')) {
    return null;
  }
  const readRow = namedCells(sheet, (cell): SourceRow => {
    const cells = {
      name: cell('venue.name'),
      date: cell('createdAt').replace(
        /[\sT]\d\d?:[\d:.,]{2,15}(?: ?[ap]m)?$/i,
        '$& UTC',
      ),
      utcOffset: cell('timeZoneOffset'),
      notes: cell('shout'),
      address: cell('venue.location.address'),
      city: cell('venue.location.city'),
      lat: cell('venue.location.lat') || cell('lat'),
      lng: cell('venue.location.lng') || cell('lng'),
    };
    return { cells, tags: [] };
  });
  return { format: 'Swarm', readRow };
}

/** Turns the tables that other apps wrote into rows, since their columns need no asking. */
export async function withAppTables(
  source: ImportSource,
  { pace, tally }: Reading,
): Promise<ImportSource> {
  const beli = source.sheets.filter(isBeliTable);
  const others = source.sheets.filter(sheet => !beli.includes(sheet));
  const read = beli.length ? [await readBeli(beli, { pace, tally })] : [];
  const own: Spreadsheet[] = [];
  for (const [index, sheet] of others.entries()) {
    const share = nthStretch(pace, index, others.length);
    const app =
      googleList(sheet) ?? mapstr(sheet) ?? untappd(sheet) ?? swarm(sheet);
    if (app) {
      const rows = await mapPaced(sheet.lines, share, (line, at) =>
        unlessTotals(app.readRow(line, at), sheet.lines, at),
      );
      const parts = [{ name: sheet.name, rows, list: app.list }];
      read.push(sourceOf(app.format, { parts }));
    } else {
      own.push(sheet);
      await share(1);
    }
  }
  // Beli's other files hold account data and links to photos.
  const leftOut = beli.length ? own.splice(0).map(sheet => sheet.name) : [];
  const formats = source.formats.filter(
    format => own.length || !OWN_FORMATS.includes(format),
  );
  return joinedSources([
    { ...source, formats, sheets: own },
    ...read,
    { notices: leftOutNotice('Files', leftOut) },
  ]);
}
