import type { Writer } from '@/db/writer';
import type { PlannedRow, StandIns } from '@/types/imports';
import type { Core } from '../core';

export interface Importing {
  core: Core;
  writer: Writer;
  importId: string;
  standIns: StandIns;
  format1Stamps: ReadonlyMap<string, number>;
  /** The places where this import logs a meal, in whichever step. */
  eatenAt: ReadonlySet<string | undefined>;
}

/** A row with the place or tip that it goes to. */
export type OwnedRow = PlannedRow & {
  owner: { type: 'place' | 'tip'; id: string };
  isNew: boolean;
};

export interface Claims {
  added: Set<string>;
  needed: Set<string>;
}
