import type { Point } from './geo';
import type { RowReceipt } from './importHistory';
import type { NewPlace } from './journal';
import type { Rating } from './records';

/** What a column or property can hold. */
export type ImportField =
  | 'name'
  | 'dish'
  | 'rating'
  | 'rank'
  | 'visited'
  | 'date'
  | 'savedDate'
  | 'time'
  | 'utcOffset'
  | 'price'
  | 'currency'
  | 'calories'
  | 'notes'
  | 'tags'
  | 'people'
  | 'category'
  | 'cuisine'
  | 'address'
  | 'city'
  | 'state'
  | 'country'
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

/** The rows of one file, sheet or list, which share a town and a way of writing things. */
export interface SourcePart {
  name: string;
  /** A sheet makes each row only when it is asked for, to spare memory. */
  rows: Pick<SourceRow[], 'length' | 'at'>;
  /** A tag for all its rows that comes from the file's name, and not from what it says. */
  list?: string;
  /** A person wrote it as a food log, so it is no export with all sorts of places. */
  isOwn?: boolean;
}

/** A table, with what each of its columns holds. */
export interface Spreadsheet {
  name: string;
  headers: string[];
  /** A row's cells are packed into one string, which takes a fraction of the memory. */
  lines: string[];
  /** The first values of each column. */
  samples: string[][];
  fields: (ImportField | null)[];
}

export interface ImportSource {
  /** The kinds of file, as the user knows them. */
  formats: string[];
  parts: SourcePart[];
  /** A person's own tables. Each becomes a part once they have confirmed its columns. */
  sheets: Spreadsheet[];
  /** What the file holds besides its rows, and is left out. */
  notices: string[];
}

export type DateOrder = 'day-first' | 'month-first';

/** What is known about one part, from its rows or from the user. */
export interface ImportAnswers {
  dateOrder?: DateOrder;
  /** What a bare number is out of. */
  ratingScale?: number;
  /** Where the rows are that do not say. */
  town?: string;
}

/** All that a row needs, besides its cells, to be understood. */
export interface RowContext extends ImportAnswers {
  now: number;
  isOwn?: boolean;
  /** Drawn stars run past five, so they are on `ratingScale` too. */
  hasLongStars?: boolean;
  lastRank?: number;
}

export interface ImportQuestion {
  about: 'dateOrder' | 'ratingScale';
  title: string;
  cause: string;
  options: { label: string; value: DateOrder | number }[];
}

/** An instant, or a wall-clock reading (`YYYY-MM-DDTHH:mm:ss`) whose zone may be unknown. */
export type RowTime =
  | { instant: number; utcOffset?: number }
  | { reading: string; utcOffset: number | null };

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
  state: string | null;
  country: string | null;
  category: string | null;
  cuisine: string | null;
  link: string | null;
  dish: string | null;
  rating: Rating | null;
  /** It has a rating, or shows in another way that the person has been. */
  isEaten: boolean;
  /** The share of its ranking that is above it. */
  standing: number | null;
  time: RowTime | null;
  price: RowPrice | null;
  calories: number | null;
  notes: string;
  tags: string[];
  /** Who the meal was with. */
  people?: string[];
  isFood: boolean;
  skipped: string | null;
  /** What could not be carried over as it stood. */
  remarks: readonly string[];
}

export interface KeyedRow {
  /** The same for the same row in any file on any device. */
  key: string;
  /** Shared by the rows that describe one place. */
  placeKey: string;
  row: ImportRow;
}

/** A part, with what its rows settle and what they leave to ask. */
export interface SurveyedPart extends SourcePart {
  id: number;
  /** The first of the sheets with its headings, which holds the questions for them all. */
  askedWith: number;
  settled: Omit<RowContext, 'now'>;
  questions: ImportQuestion[];
  /** How many of its rows give neither a position nor a town. */
  townless: number;
}

/** A saved place or one to make, with its town and country as the review shows them. */
export interface ImportPlace {
  record: NewPlace;
  area: string;
  countryCode: string | null;
  /** The journal or the file has a meal there, so it is no place to try. */
  isVisited: boolean;
}

export type RowOutcome =
  | 'entry'
  | 'want-to-try'
  | 'needs-pin'
  | 'needs-stars'
  | 'changed'
  | 'duplicate'
  | 'skipped';

/** How a row differs from the meal that an earlier import made of it. */
export interface RowChange {
  /** What the review says of each difference. */
  labels: string[];
  /** The fields that differ too, but that the user has edited. */
  kept: string[];
}

export interface PlannedRow extends KeyedRow {
  /** Its position in the file, which no answer changes. */
  id: string;
  /** The id of its entry, if it is a meal. */
  entryId: string;
  /** Shared by the rows of one place in one town. It is their tip's id, until they have a pin. */
  spot: string;
  place: ImportPlace | null;
  /** The places that its name may mean. One that is sure is also its `place`. */
  guesses: readonly ImportPlace[];
  /** Roughly where it is, from its town or its link. */
  near: (Point & { countryCode: string | null }) | null;
  outcome: RowOutcome;
  /** The town that the user gave for it, as the gazetteer spells it. */
  town?: string;
  list?: string;
  earlier?: RowReceipt;
  change?: RowChange;
  /** An earlier import brought its meal, and the user deleted that. */
  wasDeleted?: boolean;
  /** Its place is not on the map yet, and this import may put it there. */
  tipId?: string;
}

/** What becomes of meals with no rating: stars for all or by rank, places to try, or nothing. */
export type StarsAnswer = Rating | 'by-rank' | 'want-to-try' | 'leave-out';

/** What entries get where their row has no dish or no date (`YYYY-MM-DD`). */
export interface StandIns {
  dish: string;
  day: string;
}

/** What the user has changed in a plan. It outlasts the plan, so going back loses none of it. */
export interface ReviewChoices extends StandIns {
  stars?: StarsAnswer;
  /** By a row's `id`. */
  ticks: ReadonlyMap<string, boolean>;
  /** The id of the guess that was taken for a `spot`, or null for none. */
  places: ReadonlyMap<string, string | null>;
}
