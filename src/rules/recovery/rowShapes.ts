import { PLACE_DRAFT } from '@/constants/drafts';
import type { AnyRecord, RecordKey } from '@/types/records';
import type { SqlRow } from '@/types/sql';
import { recordId } from '../records/fields';
import { RECORD_TYPES } from '../records/registry';
import { invalidField } from '../records/validation';
import type { FileRow } from './sqlitePage';

// A page does not say which table it belongs to, so these tell rows apart by what they hold.

const COLUMN = /(?:^|[(,])\s*(\w+) (?:TEXT|INTEGER|REAL)\b(?![^,]*\bAS \()/gm;

/** A table or index, as the file's schema lists it. */
export interface Tree {
  name: string;
  root: number;
  /** Those that are stored. An index has none. */
  columns: string[];
}

function objectIn(text: unknown): Record<string, unknown> {
  try {
    return typeof text === 'string' && text.startsWith('{')
      ? JSON.parse(text)
      : {};
  } catch {
    // Part of it was on a damaged page, so it is counted as lost.
    return {};
  }
}

export function recordIn(row: FileRow): AnyRecord | null {
  if (row.columns !== 9) {
    return null;
  }
  const body = objectIn(row.value(8));
  return !invalidField(body) &&
    body.type === row.value(0) &&
    body.id === row.value(1)
    ? (body as object as AnyRecord)
    : null;
}

/** The index of `records` lists every record's id and type. */
export function recordKeyIn(row: FileRow): RecordKey | null {
  const named = row.columns === 3 && row.value(1);
  const type = RECORD_TYPES.find(known => known === named);
  const id = type && typeof row.value(2) === 'number' && row.value(0);
  return type && recordId.check(id) ? { type, id } : null;
}

export function draftIn(row: FileRow): SqlRow | null {
  const form = row.value(3);
  const { id, photos, target, values } = objectIn(form);
  if (row.value(0) === PLACE_DRAFT && target && values) {
    return { id: PLACE_DRAFT, state: PLACE_DRAFT, savedAt: row.value(2), form };
  }
  if (typeof id !== 'string' || id !== row.value(0) || !photos) {
    return null;
  }
  // A meal from Add from photos becomes a plain draft, since the rest of that work may be gone.
  const state = row.value(1) === 'open' ? 'open' : 'kept';
  return { id, state, savedAt: row.value(2), form };
}

export function treeIn(row: FileRow): Tree | null {
  const kind = row.columns === 5 && row.value(0);
  const root = (kind === 'table' || kind === 'index') && row.value(3);
  if (typeof root !== 'number') {
    return null;
  }
  const declared = String(row.value(4)).matchAll(COLUMN);
  const columns = Array.from(declared, ([, name]) => name ?? '');
  return { name: String(row.value(1)), root, columns };
}
