import { storedVersions } from '@/db/records';
import { mergeVersions } from '@/rules/records/merge';
import { keyOf } from '@/rules/versions';
import type { BackupSummary } from '@/types/archive';
import type { Job } from '@/types/job';
import type { AnyRecord, JournalRecord } from '@/types/records';
import type { Core } from '../core';
import { recordsOfPage } from './backupPages';
import { createDeletionSieve } from './deletedSince';
import { checkpoint } from './job';
import type { Backup } from './openBackup';
import { photosOnDevice } from './restorePhotos';

/** Counts as the app shows, with merged places as one. */
function createHoldings({ zip }: Backup) {
  const mergedInto = new Map<string, string | null>();
  const counts = { entries: 0, photos: 0 };
  return {
    add(record: AnyRecord) {
      const { type, id } = record;
      counts.entries += Number(type === 'entry');
      counts.photos += Number(type === 'photo' && !!zip?.photos.has(id));
      if (type === 'place') {
        mergedInto.set(id, (record as JournalRecord<'place'>).mergedInto);
      }
    },
    total: () => ({
      ...counts,
      places: [...mergedInto.values()].filter(id => !mergedInto.has(id ?? ''))
        .length,
    }),
  };
}

/** What a backup holds, and what restoring it would do to the journal as it is now. */
export async function reviewBackup(
  { journal, device }: Core,
  backup: Backup,
  job: Job = {},
): Promise<BackupSummary> {
  const { pages, zip, exportedAt } = backup;
  const holdings = createHoldings(backup);
  const sieve = createDeletionSieve(journal, device.clock.now(), []);
  const onDevice = await photosOnDevice(journal, device);
  const effects = {
    newEntries: 0,
    updatedEntries: 0,
    photosMissing: 0,
    addsAnything: false,
  };
  for (const [index, uri] of pages.entries()) {
    checkpoint(job, 'reading', index / pages.length);
    const page = await recordsOfPage(device.files, uri);
    page.forEach(holdings.add);
    const { records } = await sieve.sift(page);
    const stored = await storedVersions(journal, records);
    for (const record of records) {
      const known = stored.get(keyOf(record));
      const gained = !known || mergeVersions(known, record).gained;
      const lacksFile = record.type === 'photo' && !onDevice.has(record.id);
      const bringsFile = lacksFile && !!zip?.photos.has(record.id);
      effects[known ? 'updatedEntries' : 'newEntries'] += Number(
        gained && record.type === 'entry',
      );
      effects.photosMissing += Number(lacksFile && !bringsFile);
      effects.addsAnything ||= gained || bringsFile;
    }
  }
  sieve.finish();
  return { ...holdings.total(), ...effects, exportedAt, deleted: sieve.counts };
}
