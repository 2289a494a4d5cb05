import type { SyncCounts } from '@/types/sync';
import { counted } from '@/utils/text';

const ALL_SYNCED = 'Nothing is waiting to sync.';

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

type SyncStanding = SyncCounts & { cloudEmptied?: boolean };

function deviceLoss(standing: SyncStanding, cloudName: string): string {
  if (standing.cloudEmptied) {
    return `Your journal was missing from ${cloudName} at the last sync, so all of it may be lost for good.`;
  }
  const unsynced = notSynced(standing);
  return unsynced ? `${unsynced} and will be lost for good.` : ALL_SYNCED;
}

export const deviceWarning = (standing: SyncStanding, cloudName: string) =>
  [
    `This removes every entry, place, tag and photo from this device, with any drafts and unfinished imports, and turns sync off. Whatever is in ${cloudName} stays there.`,
    deviceLoss(standing, cloudName),
  ].join('\n\n');

export function cloudWarning(counts: SyncCounts, cloudName: string): string {
  const unsynced = notSynced(counts);
  const { missingPhotos } = counts;
  return [
    `This removes your journal from ${cloudName} and turns sync off. Each device keeps only what it already has.`,
    unsynced ? `${unsynced} and will stay on this device.` : ALL_SYNCED,
    missingPhotos &&
      `${counted(missingPhotos, 'photo is', 'photos are')} not on this device and may be lost for good.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
