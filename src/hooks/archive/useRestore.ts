import { useState } from 'react';
import type { DeletedKind } from '@/rules/archive/bringBack';
import {
  type Backup,
  closeBackup,
  openBackup,
} from '@/services/archive/openBackup';
import { restoreBackup } from '@/services/archive/restoreBackup';
import { reviewBackup } from '@/services/archive/reviewBackup';
import { discardPicked } from '@/services/archive/workspace';
import type { BackupSummary, RestoreOutcome } from '@/types/archive';
import type { ToastMessage } from '@/types/feedback';
import { partOfJob } from '@/utils/pace';
import { counted, countedEntries } from '@/utils/text';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJob } from '../useJob';

const CHECKING = {
  doing: 'Checking the backup',
  failure: 'This file could not be read.',
  aftermath: 'Nothing has changed.',
};
const RESTORING = { ...CHECKING, failure: 'The backup could not be restored.' };

interface ReviewedBackup {
  uri: string;
  backup: Backup;
  summary: BackupSummary;
}

function outcomeToast({
  entries,
  photos,
  photosUnreadable,
}: RestoreOutcome): ToastMessage {
  const parts = [
    entries && countedEntries(entries),
    photos && counted(photos, 'photo'),
  ];
  const text = `Restored ${parts.filter(Boolean).join(' and ') || 'the backup'}`;
  return photosUnreadable
    ? {
        tone: 'warning',
        text: `${text}. ${counted(photosUnreadable, 'photo is', 'photos are')} damaged and may not show.`,
      }
    : { tone: 'success', text };
}

export function useRestore() {
  const core = useCore();
  const { device } = core;
  const { toast } = useFeedback();
  const job = useJob<ReviewedBackup>();
  // The picker copies the file before it answers, which takes a while for a large one.
  const [picking, setPicking] = useState(false);

  const putAway = (uri: string) =>
    Promise.all([closeBackup(device), discardPicked(device, uri)]);

  const check = (uri: string) =>
    job.run(CHECKING, async work => {
      try {
        const backup = await openBackup(core, uri, partOfJob(work, 0, 0.7));
        return {
          uri,
          backup,
          summary: await reviewBackup(core, backup, partOfJob(work, 0.7, 1)),
        };
      } catch (error) {
        await putAway(uri);
        throw error;
      }
    });

  async function choose() {
    if (!picking) {
      setPicking(true);
      await device.documents
        .pick()
        .finally(() => setPicking(false))
        .then(
          picked => picked && check(picked.uri),
          error => job.run(CHECKING, () => Promise.reject(error)),
        );
    }
  }

  const restore = ({ uri, backup }: ReviewedBackup, bringBack: DeletedKind[]) =>
    job.run(RESTORING, async work => {
      try {
        toast(
          outcomeToast(
            await restoreBackup(core, backup, { ...work, bringBack }),
          ),
        );
      } finally {
        await discardPicked(device, uri);
      }
    });

  function reset() {
    if (job.result) {
      void putAway(job.result.uri);
    }
    job.reset();
  }

  return { job: { ...job, reset }, picking, choose, restore };
}
