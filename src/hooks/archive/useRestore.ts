import { useState } from 'react';
import { type Backup, openBackup } from '@/services/archive/openBackup';
import { restoreBackup } from '@/services/archive/restoreBackup';
import { reviewBackup } from '@/services/archive/reviewBackup';
import { discardPicked } from '@/services/archive/workspace';
import type { BackupSummary, RestoreOutcome } from '@/types/archive';
import type { ToastMessage } from '@/types/feedback';
import { counted, countedEntries } from '@/utils/text';
import { useArchiveJob } from './useArchiveJob';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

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
  const { state, run, cancel, close } = useArchiveJob<ReviewedBackup>();
  // The picker copies the file before it answers, which takes a while for a large one.
  const [picking, setPicking] = useState(false);

  const choose = () =>
    run('This file could not be read.', async job => {
      setPicking(true);
      const picked = await device.documents
        .pick()
        .finally(() => setPicking(false));
      if (!picked) {
        return null;
      }
      const { uri } = picked;
      try {
        const backup = await openBackup(device, uri, job);
        return { uri, backup, summary: await reviewBackup(core, backup, job) };
      } catch (error) {
        await discardPicked(device, uri);
        throw error;
      }
    });

  const restore = ({ uri, backup }: ReviewedBackup, bringBack: boolean) =>
    run('The backup could not be restored.', async job => {
      try {
        toast(
          outcomeToast(
            await restoreBackup(core, backup, { ...job, bringBack }),
          ),
        );
        return null;
      } finally {
        await discardPicked(device, uri);
      }
    });

  function dismiss() {
    if (state.status === 'done') {
      void discardPicked(device, state.result.uri);
    }
    close();
  }

  return { state, picking, choose, restore, cancel, close: dismiss };
}
