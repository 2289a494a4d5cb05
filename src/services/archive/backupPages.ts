import { withKeySet } from '@/db/archive/backupKeys';
import type { Sql } from '@/db/sql';
import {
  createJournalReader,
  invalidRecord,
  type NumberedRecord,
} from '@/rules/archive/journalFile';
import { isLink } from '@/rules/archive/references';
import { RECORD_TYPES, referencesOf } from '@/rules/records/registry';
import { keyOf } from '@/rules/versions';
import type { FileSystem } from '@/types/files';
import type { Job } from '@/types/job';
import type { AnyRecord } from '@/types/records';
import { groupedBy } from '@/utils/collections';
import { checkpoint } from './job';
import { requireSpace, restoreFolder } from './workspace';

const PIECE_BYTES = 256 * 1024;

/** A type from a newer app comes last. */
function rankOf([, record]: NumberedRecord) {
  const index = RECORD_TYPES.findIndex(type => type === record.type);
  return index < 0 ? RECORD_TYPES.length : index;
}

/**
 * Checks each record of journal.json, and sorts them into small files in the cache. Gives
 * those with each record after what it refers to, so no step needs more than one in memory.
 */
export async function splitIntoPages(files: FileSystem, uri: string, job: Job) {
  const size = (await files.stat(uri))?.size ?? 0;
  await requireSpace({ files }, size);
  const reader = createJournalReader();
  const decoder = new TextDecoder();
  const byRank: string[][] = [];
  for (let start = 0; start < size; start += PIECE_BYTES) {
    checkpoint(job, 'reading', start / size);
    const bytes = await files.readBytes(uri, { start, length: PIECE_BYTES });
    const records = reader.read(decoder.decode(bytes, { stream: true }));
    for (const [rank, page] of groupedBy(records, rankOf)) {
      const pageUri = `${restoreFolder({ files })}/pages/${rank}-${start}.json`;
      await files.writeText(pageUri, JSON.stringify(page));
      (byRank[rank] ??= []).push(pageUri);
    }
  }
  return { exportedAt: reader.finish(), pages: byRank.flat() };
}

const readPage = async (files: FileSystem, uri: string) =>
  JSON.parse(await files.readText(uri)) as NumberedRecord[];

/** Whatever a file says, restoring it deletes no entry, place, photo or tag. */
export const recordsOfPage = async (
  files: FileSystem,
  uri: string,
): Promise<AnyRecord[]> =>
  (await readPage(files, uri))
    .map(([, record]) => record)
    .filter(record => !record.deleted || isLink(record));

/** Refuses a record that is there twice, or that refers to one that is not there. */
export const checkReferences = (
  db: Sql,
  files: FileSystem,
  pages: readonly string[],
  job: Job,
) =>
  withKeySet(db, async keys => {
    for (const [index, uri] of pages.entries()) {
      checkpoint(job, 'reading', index / pages.length);
      const page = (await readPage(files, uri)).filter(
        ([, record]) => !record.deleted,
      );
      const fresh = await keys.add(page.map(([, record]) => keyOf(record)));
      const absent = await keys.lacking(
        page.flatMap(([, record]) => referencesOf(record).map(keyOf)),
      );
      for (const numbered of page) {
        const [, record] = numbered;
        if (!fresh.delete(keyOf(record))) {
          throw invalidRecord(numbered, 'it appears twice');
        }
        const needed =
          absent.size &&
          referencesOf(record).find(key => absent.has(keyOf(key)));
        if (needed) {
          throw invalidRecord(
            numbered,
            `its ${needed.type} is not in the backup`,
          );
        }
      }
    }
  });
