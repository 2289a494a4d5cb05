import type { ArchiveJob, ArchiveProgress } from '@/types/archive';
import type { Job } from '@/types/job';

type Stage = ArchiveProgress['stage'];

/** Reports progress, and is where a cancelled job stops. */
export function checkpoint(job: ArchiveJob, stage: Stage, fraction: number) {
  if (job.signal?.aborted) {
    throw new Error('Cancelled');
  }
  job.onProgress?.({ stage, fraction });
}

/** One stage of a job, for a part that reports a bare fraction. */
export const stageOf = (job: ArchiveJob, stage: Stage): Job => ({
  signal: job.signal,
  onProgress: fraction => job.onProgress?.({ stage, fraction }),
});
