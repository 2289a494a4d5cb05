import type { ClassKind, ClassName } from './families';
import type { Point } from './geo';
import type { EntrySummary, Tag, TagKind } from './journal';
import type { Rating } from './records';
import type { PlaceArea, VenueDetails } from './venues';

export type EntryOrder = 'date' | 'rating' | 'distance';

export interface EntryFilter {
  /** An entry must have all of them. */
  tagKeys: string[];
  minRating: Rating;
  maxRating: Rating;
  /** Both ends are included, and are the meal's own `YYYY-MM-DD`. */
  fromDay: string | null;
  toDay: string | null;
  /** With all that is within it. */
  family: ClassName | null;
  cuisine: ClassName | null;
  city: string | null;
  order: EntryOrder;
}

export interface EntrySearch extends EntryFilter {
  text: string;
  /** Where distance is measured from. Without it, that order falls back to date. */
  origin?: Point | null;
}

export interface FoundClass extends ClassName {
  kind: ClassKind;
  /** Its own key and those within it. */
  members: string[];
}

export interface FoundTag extends Pick<Tag, 'key' | 'name'> {
  kind: TagKind;
  searchText: string;
  /** Whether any place has it itself. */
  onPlaces: number;
}

/** What leads from a word to a record that has it: an entry's `eatenAt`, or any other record's id. */
export type WordHolder = number | string;

/** One folded word of a search, with all that it finds besides text. */
export interface SearchWord {
  text: string;
  classes: FoundClass[];
  tags: FoundTag[];
  /** The meals' days that it names, as a pattern for `LIKE`. */
  days: string | null;
  /** No other record has the text. Null when many may. */
  holders: WordHolder[] | null;
}

/** Some of a search's words, from `start` up to `end`. */
export interface WordSpan {
  start: number;
  end: number;
}

/** The text of a search, as it was understood. */
export interface SearchReading {
  /** Folded, with any typos mended. */
  text: string;
  corrected: boolean;
  /** True when one of its words is nowhere in the journal, nor anything like it. */
  hopeless: boolean;
  words: SearchWord[];
  /** The families and cuisines that it names in full, longest first. */
  named: (FoundClass & WordSpan)[];
}

/** What a search looked for, and what else it could have matched on one entry. */
export interface MatchClues
  extends PlaceArea, Pick<VenueDetails, 'latinName' | 'spellings'> {
  words: SearchWord[];
  family: string;
  cuisine: string | null;
  /** Empty unless they hold a word that the dish's name lacks. */
  notes: string;
  address: string | null;
  placeCuisine: string | null;
  placeNotes: string;
  placeTagKeys: string[];
}

export interface FoundEntry extends EntrySummary {
  clues?: MatchClues;
}

export interface EntryResults {
  entries: FoundEntry[];
  reading: SearchReading;
  hasMore: boolean;
  /** What was searched for instead, when the text as typed matched nothing. */
  correction: string | null;
}
