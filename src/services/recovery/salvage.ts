import { saveDeviceState } from '@/db/deviceState';
import {
  copiedTables,
  copyRows,
  countEntries,
  countPlacelessEntries,
  unmendedEntries,
} from '@/db/recovery';
import { forgetSyncState, recallCloud } from '@/db/sync/state';
import type { Writer } from '@/db/writer';
import {
  draftIn,
  recordIn,
  recordKeyIn,
  type Tree,
  treeIn,
} from '@/rules/recovery/rowShapes';
import { keyOf } from '@/rules/versions';
import type { AnyRecord } from '@/types/records';
import type { Loss } from '@/types/recovery';
import type { SqlRow } from '@/types/sql';
import type { Pace } from '@/utils/pace';
import { mergeRecords } from '../sync/merge';
import type { DamagedFile } from './damagedFile';
import { remakeRecords } from './remakeRecords';

const RECORDS_PER_STEP = 1000;

const LOSS_OF_TYPE = new Map<string, keyof Loss>([
  ['entry', 'entries'],
  ['place', 'places'],
  ['photo', 'photos'],
]);

/** Knows rows by their shape, so it needs none of the pages that lead to them. */
async function readEveryPage(writer: Writer, file: DamagedFile, pace: Pace) {
  const found = {
    read: new Set<string>(),
    listed: new Set<string>(),
    trees: new Map<string, Tree>(),
    drafts: [] as SqlRow[],
  };
  let records: AnyRecord[] = [];
  for (let number = 1; number <= file.pageCount; number++) {
    for (const row of await file.rowsOn(number)) {
      const [record, key] = [recordIn(row), recordKeyIn(row)];
      const [draft, tree] = [draftIn(row), treeIn(row)];
      if (record) {
        records.push(record);
        found.read.add(keyOf(record));
      } else if (key) {
        found.listed.add(keyOf(key));
      } else if (draft) {
        found.drafts.push(draft);
      } else if (tree) {
        found.trees.set(tree.name, tree);
      }
    }
    if (records.length >= RECORDS_PER_STEP || number === file.pageCount) {
      await mergeRecords(writer, records);
      await writer.refreshViews();
      records = [];
    }
    await pace(number / file.pageCount);
  }
  return found;
}

/** Merges all that can be read of a damaged file into the journal, and notes what could not. */
export async function salvage(writer: Writer, file: DamagedFile, pace: Pace) {
  const { read, listed, trees, drafts } = await readEveryPage(
    writer,
    file,
    pace,
  );
  const rowsOf = (name: string) => file.readTree(trees.get(name));
  const unread = new Set([...listed].filter(key => !read.has(key)));
  const isListWhole = [...read].every(key => listed.has(key));
  const mayBeMore =
    !(read.size && isListWhole && !file.isCutShort) &&
    !(await file.isWhole(trees.get('records'))) &&
    !(await file.isWhole(trees.get('sqlite_autoindex_records_1')));
  const remade =
    unread.size || mayBeMore
      ? await remakeRecords(writer, rowsOf, { read, unread })
      : [];
  const partialIds = (await unmendedEntries(writer, remade)).map(
    ({ id }) => id,
  );

  await copyRows(writer, 'drafts', drafts);
  for (const table of await copiedTables(writer)) {
    await copyRows(writer, table, (await rowsOf(table)).rows);
  }
  // The next sync reads the whole cloud again, which brings back whatever it has.
  await forgetSyncState(writer);
  await copyRows(writer, 'sync_signs', (await rowsOf('sync_signs')).rows);
  await recallCloud(
    writer,
    (await rowsOf('sync_state')).rows,
    (await rowsOf('sync_batches')).rows,
  );

  const draftList = await rowsOf('sqlite_autoindex_drafts_1');
  const lost: Loss = {
    entries: await countPlacelessEntries(writer),
    places: 0,
    photos: 0,
    drafts: Math.max(0, draftList.rows.length - drafts.length),
    details: 0,
  };
  for (const key of unread) {
    lost[LOSS_OF_TYPE.get(key.slice(0, key.indexOf('/'))) ?? 'details']++;
  }
  await saveDeviceState(writer, 'recovery', {
    cause: 'damaged',
    seen: false,
    whole: (await countEntries(writer)) - partialIds.length,
    partial: partialIds.length,
    partialIds,
    lost,
    mayBeMore,
  });
}
