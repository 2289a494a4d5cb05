import { BACKUP_FORMAT, BACKUP_VERSION } from '@/constants/archive';
import type { AnyRecord, RecordKey } from '@/types/records';
import { ExplainedError } from '@/utils/errors';
import { referencesOf } from '../records/registry';
import { invalidField } from '../records/validation';
import { keyOf, travelForm } from '../versions';
import { jsonListLayout } from './listLayout';
import { damagedFile, foreignFile, quoted } from './refusals';

export interface JournalFile {
  exportedAt: number;
  records: AnyRecord[];
}

export const journalLayout = (exportedAt: number) =>
  jsonListLayout(
    {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt: new Date(exportedAt).toISOString(),
    },
    'records',
  );

export const recordLine = ({
  body,
  deleted,
}: {
  body: string;
  deleted: number;
}) =>
  deleted ? JSON.stringify(travelForm(JSON.parse(body) as AnyRecord)) : body;

function invalidRecord(value: unknown, index: number, problem: string) {
  const { dishName, name, type } = Object(value) as Record<string, unknown>;
  const title = [dishName, name, type].find(
    part => part && typeof part === 'string',
  );
  const label = title ? ` (${quoted(String(title))})` : '';
  return new ExplainedError(
    `Record ${index + 1}${label} of this backup is not valid: ${problem}.`,
  );
}

function checkedRecords(values: unknown[]): AnyRecord[] {
  const records = values as AnyRecord[];
  const seen = new Map<string, AnyRecord>();
  records.forEach((record, index) => {
    const field = invalidField(record);
    if (field || seen.has(keyOf(record))) {
      const problem = field
        ? `its ${field} is missing or wrong`
        : 'it appears twice';
      throw invalidRecord(record, index, problem);
    }
    seen.set(keyOf(record), record);
  });
  const isAbsent = (key: RecordKey) => seen.get(keyOf(key))?.deleted ?? true;
  records.forEach((record, index) => {
    const absent = referencesOf(record).find(isAbsent);
    if (absent) {
      throw invalidRecord(
        record,
        index,
        `its ${absent.type} is not in the backup`,
      );
    }
  });
  return records;
}

function parsedFields(text: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(text)) as Record<string, unknown>;
  } catch {
    throw text.includes(BACKUP_FORMAT) ? damagedFile() : foreignFile();
  }
}

/** Gives a whole, valid journal, or throws the reason why it is not one. */
export function parseJournalFile(text: string): JournalFile {
  const { format, version, exportedAt, records } = parsedFields(text);
  if (format !== BACKUP_FORMAT) {
    throw foreignFile();
  }
  if (Number(version) > BACKUP_VERSION) {
    throw new ExplainedError(
      'This backup was made by a newer Spoonmark. Update the app to restore it.',
    );
  }
  const time =
    typeof exportedAt === 'string' && /^\d{4}-/.test(exportedAt)
      ? Date.parse(exportedAt)
      : NaN;
  const isKnown = version === 1 || version === BACKUP_VERSION;
  if (!isKnown || isNaN(time) || !Array.isArray(records)) {
    throw damagedFile();
  }
  return { exportedAt: time, records: checkedRecords(records) };
}
