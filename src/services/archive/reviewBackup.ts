import { registeredPhotoIds, storedDeletions } from '@/db/archive';
import { storedVersions } from '@/db/records';
import type { Sql } from '@/db/sql';
import { wholeOf } from '@/rules/archive/references';
import { photoFileName } from '@/rules/photoFiles';
import type { BackupSummary } from '@/types/archive';
import type { Job } from '@/types/job';
import { mergeVersions } from '@/rules/records/merge';
import { keyOf } from '@/rules/versions';
import type { Device } from '@/types/platform';
import type { AnyRecord, JournalRecord, RecordType } from '@/types/records';
import { chunked } from '@/utils/collections';
import type { Core } from '../core';
import { checkpoint } from './job';
import type { Backup } from './openBackup';

export const RECORDS_PER_STEP = 2000;

export const ofType = <T extends RecordType>(
  type: T,
  records: readonly AnyRecord[],
) => records.filter(record => record.type === type) as JournalRecord<T>[];

/** The records that a newer deletion outranks, each with whatever content the journal still has. */
async function deletedSince<R extends AnyRecord>(
  db: Sql,
  records: R[],
): Promise<R[]> {
  const deletions = await storedDeletions(db, records);
  return records.flatMap(record => {
    const deletion = deletions.get(keyOf(record));
    const merged = deletion && mergeVersions(deletion, record).record;
    return merged?.deleted ? (merged as R) : [];
  });
}

async function withoutFiles(db: Sql, { files }: Device, ids: string[]) {
  const registered = new Set(await registeredPhotoIds(db));
  const names = new Set(
    (await files.list(files.photoFolder)).map(file => file.name),
  );
  return ids.filter(id => !registered.has(id) || !names.has(photoFileName(id)));
}

/** What a restore would do to the journal as it is now. */
export async function planRestore(
  db: Sql,
  device: Device,
  backup: Backup,
  bringBack: boolean,
) {
  const deleted = await deletedSince(db, ofType('entry', backup.records));
  const leftOut = new Set(bringBack ? [] : deleted.map(entry => entry.id));
  const records = backup.records.filter(
    record => !leftOut.has(wholeOf(record)),
  );
  const photos = ofType('photo', records);
  const removed = new Set((await deletedSince(db, photos)).map(({ id }) => id));
  const shown = photos.map(({ id }) => id).filter(id => !removed.has(id));
  return {
    records,
    deleted,
    photosNeeded: await withoutFiles(db, device, shown),
  };
}

/** Counted as the app shows them, with merged places and tags as one. */
function holdings({ records, zip }: Backup) {
  const places = ofType('place', records);
  const placeIds = new Set(places.map(place => place.id));
  return {
    entries: ofType('entry', records).length,
    places: places.filter(place => !placeIds.has(place.mergedInto ?? ''))
      .length,
    photos: ofType('photo', records).filter(({ id }) => zip?.photos.has(id))
      .length,
  };
}

export async function reviewBackup(
  { journal, device }: Core,
  backup: Backup,
  job: Job = {},
): Promise<BackupSummary> {
  const { records, deleted, photosNeeded } = await planRestore(
    journal,
    device,
    backup,
    false,
  );
  const added: AnyRecord[] = [];
  const updated: AnyRecord[] = [];
  const steps = chunked(records, RECORDS_PER_STEP);
  for (const [index, step] of steps.entries()) {
    checkpoint(job, 'reading', index / steps.length);
    const stored = await storedVersions(journal, step);
    for (const record of step) {
      const known = stored.get(keyOf(record));
      if (!known) {
        added.push(record);
      } else if (mergeVersions(known, record).gained) {
        updated.push(record);
      }
    }
  }
  const supplied = photosNeeded.filter(id => backup.zip?.photos.has(id)).length;
  return {
    ...holdings(backup),
    exportedAt: backup.exportedAt,
    newEntries: ofType('entry', added).length,
    updatedEntries: ofType('entry', updated).length,
    deletedEntries: deleted.length,
    photosMissing: photosNeeded.length - supplied,
    addsAnything: added.length + updated.length + supplied > 0,
  };
}
