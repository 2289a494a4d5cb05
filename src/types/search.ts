import type { Point } from './geo';
import type { EntrySummary } from './journal';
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

export interface EntryResults {
  entries: EntrySummary[];
  hasMore: boolean;
  /** What was searched for instead, when the text as typed matched nothing. */
  correction: string | null;
}
