import type { Point } from './geo';
import type { Rating } from './records';

/** `YYYY`, or null for all time. */
export type Year = string | null;

export interface Totals {
  entryCount: number;
  ratingSum: number;
}

/** A square of the stored map grid, `steps` wide. */
export interface GridCell {
  steps: number;
  across: number;
  down: number;
}

export type RatedCell = GridCell & Totals & Point;

/** The entries behind a figure: those that meet all of these. Days are the meals' own, and both ends count. */
export interface EntryScope {
  fromDay?: string;
  toDay?: string;
  placeId?: string;
  rating?: Rating;
  family?: string;
  cuisine?: string;
  tagKey?: string;
  countryCode?: string;
  metro?: string;
  currency?: string;
  squares?: number[];
  cell?: GridCell;
}

export interface Spending {
  currency: string;
  amount: number;
  /** The entries with a price in it. */
  entryCount: number;
}
