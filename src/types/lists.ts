import type { Entry, Place } from './journal';
import type { PlaceListing } from './places';
import type { Tip } from './tips';

/** A list on its way out of the app. A list of places may hold tips. */
export interface ListToExport {
  title: string;
  of: 'places' | 'entries';
  ids: readonly string[];
  /** The list of places to export, of which `ids` are the first to show. */
  startOf?: PlaceListing;
}

export type ListFormat = 'text' | 'map' | 'spreadsheet';

export interface ListOptions {
  format: ListFormat;
  withNotes: boolean;
}

export type ListedPlace = Place & {
  kind: 'place';
  tagNames: string[];
  toOrder: string[];
};
export type ListedTip = Tip & { kind: 'tip'; tagNames: string[] };
export type ListedEntry = Entry & { kind: 'entry'; tagNames: string[] };

/** It holds only what may leave the app. */
export type ListItem = ListedPlace | ListedTip | ListedEntry;
