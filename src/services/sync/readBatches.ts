import {
  dropNeedlessChanges,
  moveHomes,
  noteAlsoIn,
  offerHome,
  rememberBatch,
} from '@/db/sync/cursor';
import {
  type Batch,
  MAX_BATCH_BYTES,
  parseBatch,
  UNREADABLE_BATCH,
} from '@/rules/sync/batchFormat';
import { keyOf } from '@/rules/versions';
import type { CloudFile } from '@/types/cloud';
import type { AnyRecord } from '@/types/records';
import { letScreenUpdate } from '@/utils/async';
import { chunked } from '@/utils/collections';
import type { Core } from '../core';
import { mergeRecords } from './merge';
import { cloudFiles, isSyncOn, reportStatus } from './runner';
import { SyncError } from './syncError';

const RECORDS_PER_TRANSACTION = 400;
const TOO_BIG_TO_READ = 16 * MAX_BATCH_BYTES;

const isPlaceMarker = (record: AnyRecord) =>
  record.type === 'place' && record.deleted;

const withoutPlaceMarkers = (records: readonly AnyRecord[]) =>
  records.filter(record => !isPlaceMarker(record));

export async function fetchBatch(core: Core, file: CloudFile) {
  if (file.size > TOO_BIG_TO_READ) {
    return UNREADABLE_BATCH;
  }
  const text = await cloudFiles(core).batches.read(file.id);
  const batch = text === null ? null : parseBatch(text);
  if (batch === 'newerFormat') {
    throw new SyncError('updateNeeded');
  }
  return batch;
}

interface Part {
  file: CloudFile;
  batch: Batch;
  records: AnyRecord[];
  /** Whether the file has been read once these records are in. */
  last: boolean;
}

/** Records and their homes go in together, and a file counts as read only with its last record. */
async function mergePart({ journal }: Core, part: Part) {
  const { file, batch } = part;
  const chunks = chunked(part.records, RECORDS_PER_TRANSACTION);
  const finished = batch.damaged ? 'damaged' : 'read';
  do {
    const records = chunks.shift() ?? [];
    await journal.write(async writer => {
      await rememberBatch(writer, {
        name: file.name,
        size: file.size,
        state: part.last && !chunks.length ? finished : 'reading',
        seenAt: writer.now,
        recordCount: batch.records.length,
        pendingCount: 0,
      });
      const merged = await mergeRecords(writer, records, batch.places);
      if (batch.damaged) {
        await writer.queue(null, merged.stored);
        return;
      }
      await dropNeedlessChanges(writer, merged.adopted, merged.matched);
      await moveHomes(writer, merged.adopted, file.name);
      await offerHome(writer, merged.matched, file.name);
      const homed = new Set([...merged.adopted, ...merged.matched].map(keyOf));
      const others = records.filter(record => !homed.has(keyOf(record)));
      await noteAlsoIn(writer, others, file.name);
    });
    if (chunks.length) {
      await letScreenUpdate();
    }
  } while (chunks.length);
}

/** Reads and merges these files. False when some could not be read yet. */
export async function readBatches(core: Core, files: readonly CloudFile[]) {
  const total = files.reduce((sum, file) => sum + file.size, 0);
  const deletedPlaces: Part[] = [];
  let done = 0;
  let complete = true;
  for (const file of files) {
    reportStatus(core, { progress: { done, total } });
    const batch = isSyncOn(core) ? await fetchBatch(core, file) : null;
    if (!batch) {
      complete = false;
      continue;
    }
    const markers = batch.records.filter(isPlaceMarker);
    const records = withoutPlaceMarkers(batch.records);
    await mergePart(core, { file, batch, records, last: !markers.length });
    if (markers.length) {
      deletedPlaces.push({ file, batch, records: markers, last: true });
    }
    done += file.size;
  }
  if (complete) {
    // These wait for all else, or an entry whose delete is still unread would bring its place back.
    for (const part of deletedPlaces) {
      await mergePart(core, part);
    }
    reportStatus(core, { progress: null });
  }
  return complete;
}
