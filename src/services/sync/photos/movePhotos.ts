import type { SyncProblem } from '@/types/sync';
import type { Core } from '../../core';
import { reportStatus, runnerOf } from '../runner';
import { worstOf } from '../syncError';
import { pendingDownloads } from './download';
import { surveyPhotos } from './survey';
import {
  mayMovePhotos,
  runTransfers,
  type TransferOptions,
  type Transfers,
} from './transfers';
import { pendingUploads } from './upload';

/** Screens reload when a photo that they want has come, and at the end, rather than for each. */
export async function runDownloads(
  core: Core,
  transfers: Transfers,
  options: TransferOptions,
) {
  const runner = runnerOf(core);
  const reload = () => core.journal.announce('photo_files');
  if (!transfers.size) {
    return null;
  }
  return runTransfers(core, transfers, {
    ...options,
    onProgress(progress) {
      const toCome = runner.wantedPhotos.filter(id => transfers.has(id));
      if (toCome.length < runner.wantedPhotos.length) {
        runner.wantedPhotos = toCome;
        reload();
      }
      options.onProgress?.(progress);
    },
  }).finally(reload);
}

/** Moves photos both ways. It gives way to the next sync, which takes up where it left off. */
export async function movePhotos(core: Core): Promise<SyncProblem | null> {
  const carryOn = () => mayMovePhotos(core) && !runnerOf(core).waiting.sync;
  if (!carryOn()) {
    return null;
  }
  const options: TransferOptions = {
    carryOn,
    onProgress: photoProgress => reportStatus(core, { photoProgress }),
  };
  return worstOf(
    await surveyPhotos(core),
    await runTransfers(core, await pendingUploads(core), options),
    await runDownloads(core, await pendingDownloads(core), options),
  );
}
