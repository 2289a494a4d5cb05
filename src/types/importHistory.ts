import type { RecordKey } from './records';

export interface ImportCounts {
  entries: number;
  wishes: number;
  waiting: number;
  changed: number;
}

export interface PastImport extends ImportCounts {
  id: string;
  fileName: string;
  importedAt: number;
}

/** What an import keeps of a row, to know it again. The keys are hashes. */
export interface RowReceipt {
  key: string;
  placeKey: string;
  /** The place or tip that it went to. */
  placeId: string;
  /** Only a meal has one. */
  entryId?: string;
  /** Its dish and stated day. */
  mealKey?: string;
  tagsKey?: string;
  /** Google's number for its place. */
  mapKey?: string;
  town?: string;
  list?: string;
}

/** Kept on a meal that an import has corrected, for Undo. */
export interface Correction {
  importId: string;
  /** The values that it replaced, among them the correction before it. */
  before: Record<string, unknown>;
  /** A hash of each value that corrections have left. */
  after: Record<string, string>;
  /** Ids of tags. */
  tagsAdded: string[];
  tagsRemoved: string[];
}

/** What Undo took from the journal, for Recently deleted to bring back. */
export interface TakenBack {
  records: RecordKey[];
  edits: {
    type: 'place' | 'tip';
    id: string;
    paragraphs: string[];
    wasWish: boolean;
  }[];
  /** The corrections that it reversed, with the values that they had made. */
  corrections: {
    id: string;
    values: Record<string, unknown>;
    correction: Correction;
  }[];
}
