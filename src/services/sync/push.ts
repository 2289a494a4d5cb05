import { clearChanges } from '@/db/sync/outbox';
import { highestBatchName, moveHomes, rememberBatch } from '@/db/sync/cursor';
import { outgoingRecords } from '@/db/sync/outgoing';
import { createBatchPacker } from '@/rules/sync/batchFormat';
import { nextBatchName } from '@/rules/sync/fileNames';
import { uploadProblem } from '@/rules/sync/listing';
import { keyOf } from '@/rules/versions';
import type { CloudFile } from '@/types/cloud';
import type { SyncChange } from '@/types/records';
import type { SyncProblem } from '@/types/sync';
import { letScreenUpdate } from '@/utils/async';
import { chunked } from '@/utils/collections';
import type { Core } from '../core';
import { cloudFiles, isSyncOn } from './runner';
import { SyncError } from './syncError';

const RECORDS_PER_READ = 1000;

const recordKey = (change: SyncChange) => ({
  type: change.entityType,
  id: change.entityId,
});

const emptyLoad = () => ({
  batch: createBatchPacker(),
  changeIds: [] as string[],
});

async function send(core: Core, load: ReturnType<typeof emptyLoad>) {
  const { device, journal } = core;
  const { batch, changeIds } = load;
  if (!isSyncOn(core)) {
    throw new SyncError('waiting');
  }
  const name = nextBatchName(await highestBatchName(journal), device.newId());
  const file = await cloudFiles(core).batches.write(name, batch.text());
  await journal.transaction(async db => {
    const cleared = await clearChanges(db, changeIds);
    await rememberBatch(db, {
      name,
      size: file.size,
      state: 'written',
      seenAt: device.clock.now(),
      recordCount: batch.records.length,
      pendingCount: file.upload === 'done' ? 0 : cleared,
    });
    await moveHomes(db, batch.records, name);
  });
  return file;
}

export async function push(
  core: Core,
  changes: readonly SyncChange[],
): Promise<SyncProblem | null> {
  const sent: CloudFile[] = [];
  let load = emptyLoad();
  for (const chunk of chunked(changes, RECORDS_PER_READ)) {
    const outgoing = await core.journal.transaction(db =>
      outgoingRecords(db, chunk.map(recordKey)),
    );
    for (const change of chunk) {
      const record = outgoing.get(keyOf(recordKey(change)));
      const place = record?.placeId
        ? outgoing.get(keyOf({ type: 'place', id: record.placeId }))
        : undefined;
      while (record && !load.batch.add(record, place)) {
        sent.push(await send(core, load));
        load = emptyLoad();
      }
      load.changeIds.push(change.id);
    }
    if (chunk.length === RECORDS_PER_READ) {
      await letScreenUpdate();
    }
  }
  if (load.changeIds.length) {
    sent.push(await send(core, load));
  }
  return uploadProblem(sent);
}
