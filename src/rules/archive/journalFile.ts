import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_RECORD_LENGTH,
} from '@/constants/archive';
import type { AnyRecord } from '@/types/records';
import { ExplainedError } from '@/utils/errors';
import { invalidField } from '../records/validation';
import { travelForm } from '../versions';
import { jsonListLayout } from './listLayout';
import { createListSplitter } from './listSplitter';
import { damagedFile, foreignFile, quoted } from './refusals';

const LIST_NAME = 'records';

/** A record with its position in the file, from 1. */
export type NumberedRecord = [number, AnyRecord];

export const journalLayout = (exportedAt: number) =>
  jsonListLayout(
    {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt: new Date(exportedAt).toISOString(),
    },
    LIST_NAME,
  );

export const recordLine = ({
  body,
  deleted,
}: {
  body: string;
  deleted: number;
}) =>
  deleted ? JSON.stringify(travelForm(JSON.parse(body) as AnyRecord)) : body;

const fieldsOf = (value: unknown) => Object(value) as Record<string, unknown>;

export function invalidRecord(
  [number, value]: NumberedRecord,
  problem: string,
) {
  const { dishName, name, type } = fieldsOf(value);
  const title = [dishName, name, type].find(
    part => part && typeof part === 'string',
  );
  const label = title ? ` (${quoted(String(title))})` : '';
  return new ExplainedError(
    `Record ${number}${label} of this backup is not valid: ${problem}.`,
  );
}

function checkFormat({ format, version }: Record<string, unknown>) {
  if (format !== BACKUP_FORMAT) {
    throw foreignFile();
  }
  if (Number(version) > BACKUP_VERSION) {
    throw new ExplainedError(
      'This backup was made by a newer Spoonmark. Update the app to restore it.',
    );
  }
}

function exportTime(fields: Record<string, unknown>): number {
  checkFormat(fields);
  const { version, exportedAt, records } = fields;
  const time =
    typeof exportedAt === 'string' && /^\d{4}-/.test(exportedAt)
      ? Date.parse(exportedAt)
      : NaN;
  const isKnown = version === 1 || version === BACKUP_VERSION;
  if (!isKnown || isNaN(time) || !Array.isArray(records) || records.length) {
    throw damagedFile();
  }
  return time;
}

/** Reads journal.json in pieces, however it is laid out. Either call throws the reason why it is no valid journal. */
export function createJournalReader() {
  const splitter = createListSplitter(LIST_NAME);
  let count = 0;

  const unreadable = (cause?: unknown) =>
    splitter.rest().includes(BACKUP_FORMAT)
      ? damagedFile(cause)
      : foreignFile();

  function parsed<T>(parse: () => T): T {
    try {
      return parse();
    } catch (error) {
      throw unreadable(error);
    }
  }

  function checked(value: unknown): NumberedRecord {
    const record: NumberedRecord = [++count, value as AnyRecord];
    const field = invalidField(value);
    if (field) {
      checkFormat(fieldsOf(parsed(splitter.head)));
      throw invalidRecord(record, `its ${field} is missing or wrong`);
    }
    return record;
  }

  return {
    /** Gives the records that this piece completes. */
    read(piece: string): NumberedRecord[] {
      if (splitter.held() > MAX_RECORD_LENGTH) {
        throw unreadable();
      }
      return parsed(() => splitter.push(piece)).map(checked);
    },
    /** Gives the time of the export. */
    finish: () =>
      exportTime(fieldsOf(parsed(() => JSON.parse(splitter.rest())))),
  };
}
