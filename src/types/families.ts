/** A family, a group or a cuisine, as `assets/food/families.json` holds it. */
export interface TopicRow {
  name: string;
  /** The names of the broader ones that it is part of: ramen is noodles. */
  within?: string[];
  /** The same thing in other spellings, languages and scripts. */
  localNames?: string[];
}

export interface FamilyRow extends TopicRow {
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
  cuisines: TopicRow[];
}

export type TopicKind = 'family' | 'cuisine';

/** A family or a cuisine. A group is a family that others are within. */
export interface Topic {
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
