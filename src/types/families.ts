import type { Point } from './geo';
import type { EntrySummary, Photo } from './journal';

/** A family, a group or a cuisine, as `assets/food/families.json` holds it. */
export interface ClassRow {
  name: string;
  /** The names of the broader ones that it is part of: ramen is noodles. */
  within?: string[];
  /** The same thing in other spellings, languages and scripts. */
  localNames?: string[];
}

export interface FamilyRow extends ClassRow {
  /**
   * A `form` takes any filling, so it outranks the dish beside it: "pizza carbonara".
   * An `ingredient` counts only when nothing else is named: "salmon", but not "salmon sushi".
   */
  role?: string;
  cuisine?: string;
  /** Dishes that belong to it without saying so: a margherita is a pizza. */
  kinds?: string[];
  /** Kinds with a cuisine of their own. */
  regional?: { cuisine: string; kinds: string[] }[];
}

export interface FamilyFile {
  families: FamilyRow[];
  cuisines: ClassRow[];
}

export type ClassKind = 'family' | 'cuisine';

/** A family or a cuisine. A group is a family that others are within. */
export interface DishClass {
  key: string;
  name: string;
  localNames: string[];
  /** The keys of everything that it is part of, nearest first. */
  within: string[];
}

/** What a name says of its dish, as keys. */
export interface DishKind {
  family: string | null;
  cuisine: string | null;
}

/** One answer to "Which was better?". When tied, the two ids are in no order. */
export interface Answer {
  betterId: string;
  worseId: string;
  tied: boolean;
}

export type ClassName = Pick<DishClass, 'key' | 'name'>;

/** A family as the list of dishes shows it. */
export interface FamilySummary extends ClassName {
  entryCount: number;
  best: EntrySummary;
  cover: Photo | null;
}

/** Narrows a ranking to a city, or to around a point. */
export type RankingArea = { city: string } | { near: Point } | null;

/** Two entries with equal stars, to choose between. */
export interface Choice {
  entry: EntrySummary;
  rival: EntrySummary;
  /** The most questions that placing `entry` can still take, with this one. */
  atMost: number;
}

/** Where an entry comes in its family. Entries that nothing separates share `first` to `last`. */
export interface Standing {
  first: number;
  last: number;
  of: number;
  /** False when others with its stars have been compared, and it has not. */
  placed: boolean;
}

/** What an entry's screen says of its family. */
export interface EntryRank {
  entryId: string;
  family: ClassName;
  /** True when its family is no more than the entries with the same name. */
  byNameOnly: boolean;
  groups: ClassName[];
  cuisine: string | null;
  standing: Standing;
  /** The next question that would settle its place. */
  choice: Choice | null;
}

export interface FamilyOption {
  key: string;
  /** What the entry's `family` becomes. */
  value: string | null;
  title: string;
  detail: string;
  current: boolean;
}
