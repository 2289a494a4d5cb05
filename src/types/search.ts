import type { ClassKind, ClassName } from './families';
import type { Point } from './geo';
import type { EntrySummary, Tag } from './journal';
import type { Rating } from './records';

export type EntryOrder = 'date' | 'rating' | 'distance';

export interface EntryFilter {
  /** An entry must have all of them. */
  tagKeys: string[];
  minRating: Rating;
  maxRating: Rating;
  /** Both ends are included, and are the meal's own `YYYY-MM-DD`. */
  fromDay: string | null;
  toDay: string | null;
  order: EntryOrder;
}

export interface EntrySearch extends EntryFilter {
  text: string;
  placeId?: string;
  /** Where distance is measured from. Without it, that order falls back to date. */
  origin?: Point | null;
}

export interface FoundClass extends ClassName {
  kind: ClassKind;
  /** Its own key and those within it. */
  members: string[];
}

/** One folded word of a search, with all that it finds besides text. */
export interface SearchWord {
  text: string;
  classes: FoundClass[];
  tags: Tag[];
  /** The meals' days that it names, as a pattern for `LIKE`. */
  days: string | null;
}

export interface EntryResults {
  entries: EntrySummary[];
  hasMore: boolean;
  /** What was searched for instead, when the text as typed matched nothing. */
  correction: string | null;
}
