import { journalRevisionAtom } from '@/store/atoms/journal';
import type { SyncProblem } from '@/types/sync';
import type { Core } from '../../core';
import { reportStatus, runnerOf } from '../runner';
import { worstOf } from '../syncError';
import { pendingDownloads } from './download';
import { surveyPhotos } from './survey';
import { mayMovePhotos, runTransfers, type TransferOptions } from './transfers';
import { pendingUploads } from './upload';

export const downloadPhotos = async (core: Core, options: TransferOptions) =>
  runTransfers(core, await pendingDownloads(core), {
    ...options,
    onProgress(progress) {
      core.store.set(journalRevisionAtom, revision => revision + 1);
      options.onProgress?.(progress);
    },
  });

/** Moves photos both ways. It gives way to the next sync, which takes up where it left off. */
export async function movePhotos(core: Core): Promise<SyncProblem | null> {
  const cancelled = () => runnerOf(core).waiting > 0;
  if (!mayMovePhotos(core) || cancelled()) {
    return null;
  }
  const onProgress = () => reportStatus(core, { activity: 'photos' });
  const options = { cancelled, onProgress };
  return worstOf(
    await surveyPhotos(core),
    await runTransfers(core, await pendingUploads(core), options),
    await downloadPhotos(core, options),
  );
}
