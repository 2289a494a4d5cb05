import type { Tone } from '@/types/feedback';
import type { CloudVerdict, Unsynced } from '@/types/sync';
import { counted } from '@/utils/text';

const ONLY_COPY =
  'This may be the only copy of your journal. Export it first if you want to keep it.';

/** "2 changes and 1 photo are", or null when there are none. */
function unsyncedAre({ changes, photos }: Unsynced): string | null {
  const parts = [
    changes && counted(changes, 'change'),
    photos && counted(photos, 'photo'),
  ];
  const subject = parts.filter(Boolean).join(' and ');
  return subject ? `${subject} ${changes + photos === 1 ? 'is' : 'are'}` : null;
}

/** What erasing this device would lose. `verdict` is null while the cloud has yet to answer. */
export function deviceWarning(
  verdict: CloudVerdict | null,
  unsynced: Unsynced,
  cloudName: string,
): { tone: Tone; text: string } {
  const unsent = unsyncedAre(unsynced);
  const loss = unsent && `${unsent} not synced yet and will be lost for good.`;
  if (verdict === 'checked') {
    return loss
      ? { tone: 'warning', text: loss }
      : {
          tone: 'success',
          text: `Checked just now: ${cloudName} has your journal.`,
        };
  }
  const doubts = {
    checking: `Checking ${cloudName}…`,
    missing: `Your journal is not in ${cloudName}.`,
    syncOff: `Sync is off, so ${cloudName} has not been checked.`,
    unchecked: `${cloudName} could not be checked.`,
  };
  const parts = [
    doubts[verdict ?? 'checking'],
    verdict === 'unchecked' && loss,
    ONLY_COPY,
  ];
  return { tone: 'warning', text: parts.filter(Boolean).join(' ') };
}

/** Said before a cloud is erased or left. Null when this device has every photo. */
export function fetchFirstNote(missingPhotos: number, onMobileData: boolean) {
  return missingPhotos
    ? `${counted(missingPhotos, 'photo is', 'photos are')} not on this device. Any that the cloud has will be fetched first${onMobileData ? ', using mobile data' : ''}.`
    : null;
}
