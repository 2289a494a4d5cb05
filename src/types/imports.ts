import type { NewPlace } from './journal';
import type { Point } from './geo';
import type { Rating } from './records';

/** What a column or property can hold. */
export type ImportField =
  | 'name'
  | 'dish'
  | 'rating'
  | 'date'
  | 'time'
  | 'utcOffset'
  | 'price'
  | 'currency'
  | 'calories'
  | 'notes'
  | 'tags'
  | 'category'
  | 'address'
  | 'city'
  | 'lat'
  | 'lng'
  | 'position'
  | 'link';

export type Cells = Partial<Record<Exclude<ImportField, 'tags'>, string>>;

/** A row as every reader gives it: still text, as the file spells it. */
export interface SourceRow {
  cells: Cells;
  tags: string[];
  /** Set only where the file itself says so. */
  isFood?: boolean;
  /** Why the row is no place at all. */
  skipped?: string;
}

/** A table, with what each of its columns holds. */
export interface Spreadsheet {
  headers: string[];
  rows: string[][];
  fields: (ImportField | null)[];
}

export interface ImportSource {
  /** The kind of file, as the user knows it. */
  format: string;
  rows: SourceRow[];
  /** What the file holds besides its rows, and is left out. */
  notices: string[];
  /** A person's own table, whose columns they confirm. */
  sheet?: Spreadsheet;
}

export type DateOrder = 'day-first' | 'month-first';

export interface ImportAnswers {
  dateOrder?: DateOrder;
  ratingScale?: number;
  /** Where to look for rows that do not say where they are. */
  town?: string;
}

export interface ImportQuestion {
  about: 'dateOrder' | 'ratingScale';
  title: string;
  cause: string;
  options: { label: string; value: DateOrder | number }[];
}

/** An instant, or a wall-clock reading (`YYYY-MM-DDTHH:mm:ss`) whose zone may be unknown. */
export type RowTime =
  { instant: number } | { reading: string; utcOffset: number | null };

/** Settled only once the row has a place, since "$" depends on the country. */
export interface RowPrice {
  amount: string;
  /** What its sign can mean, likeliest first. Empty when it has none. */
  currencies: string[];
}

/** A row with its cells understood and fitted to the journal's limits. */
export interface ImportRow {
  name: string | null;
  point: Point | null;
  address: string | null;
  city: string | null;
  category: string | null;
  link: string | null;
  dish: string | null;
  rating: Rating | null;
  time: RowTime | null;
  price: RowPrice | null;
  calories: number | null;
  notes: string;
  tags: string[];
  isFood: boolean;
  skipped: string | null;
  /** What could not be carried over as it stood. */
  remarks: string[];
}

export interface KeyedRow {
  /** The same for the same row in any file on any device. It is also its entry's id. */
  key: string;
  /** Shared by the rows that describe one place. */
  placeKey: string;
  row: ImportRow;
}

export interface PlacedRow extends KeyedRow {
  place: NewPlace;
}

export type RowOutcome =
  'entry' | 'want-to-try' | 'needs-pin' | 'duplicate' | 'skipped';

export interface PlannedRow extends KeyedRow {
  place: PlacedRow['place'] | null;
  outcome: RowOutcome;
}

/** What entries get where their row has no dish or no date (`YYYY-MM-DD`). */
export interface StandIns {
  dish: string;
  day: string;
}

export interface ImportCounts {
  entries: number;
  wishes: number;
  waiting: number;
}

export interface ImportResult {
  importId: string;
  /** The places whose notes had no room for all that was added. */
  cutNotes: string[];
}

export interface PastImport extends ImportCounts {
  id: string;
  fileName: string;
  importedAt: number;
}

export interface WaitingRow extends KeyedRow {
  importId: string;
}

/** A place that needs a pin, shown by the first of its rows. */
export interface WaitingPlace {
  placeKey: string;
  row: ImportRow;
  rowCount: number;
}
