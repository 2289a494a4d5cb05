import type { SyncCounts } from '@/types/sync';
import { counted } from '@/utils/text';

/** "2 changes and 1 photo are not synced yet", or null when all is. */
function notSynced({ changes, photos }: SyncCounts): string | null {
  const parts = [
    changes && counted(changes, 'change'),
    photos && counted(photos, 'photo'),
  ];
  const subject = parts.filter(Boolean).join(' and ');
  return subject
    ? `${subject} ${changes + photos === 1 ? 'is' : 'are'} not synced yet`
    : null;
}

export function deviceWarning(counts: SyncCounts, cloudName: string): string {
  const unsynced = notSynced(counts);
  return [
    `This removes every entry, place, tag and photo from this device, with any drafts and unfinished imports, and turns sync off. Whatever is in ${cloudName} stays there.`,
    unsynced
      ? `${unsynced} and will be lost for good.`
      : 'Nothing is waiting to sync.',
  ].join('\n\n');
}

export function cloudWarning(counts: SyncCounts, cloudName: string): string {
  const unsynced = notSynced(counts);
  const { missingPhotos } = counts;
  return [
    `This removes your journal from ${cloudName} and turns sync off. Each device keeps only what it already has.`,
    unsynced
      ? `${unsynced} and will stay on this device.`
      : 'Nothing is waiting to sync.',
    missingPhotos &&
      `${counted(missingPhotos, 'photo is', 'photos are')} not on this device and may be lost for good.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
