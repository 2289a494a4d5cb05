import type { Job } from '@/types/job';
import { stopIfCancelled } from '@/utils/async';

export const STAGES = {
  writing: 'Writing entries and places',
  packing: 'Making the zip',
  reading: 'Checking the backup',
  unpacking: 'Unpacking photos',
  preparing: 'Preparing photos',
  saving: 'Adding to your journal',
};

type Stage = keyof typeof STAGES;

/** Reports progress, and is where a cancelled job stops. */
export function checkpoint(job: Job, stage: Stage, fraction: number) {
  stopIfCancelled(job.signal);
  job.onProgress?.(fraction, STAGES[stage]);
}

/** One stage of a job, for a part that reports a bare fraction. */
export const stageOf = (job: Job, stage: Stage): Job => ({
  signal: job.signal,
  onProgress: fraction => job.onProgress?.(fraction, STAGES[stage]),
});
