import { atom } from 'jotai/vanilla';
import type { JobProgress } from '@/types/job';

/** Work on the database that the whole app waits for: an upgrade or a repair. */
export const launchProgressAtom = atom<JobProgress | null>(null);

export const repairFailureAtom = atom<{
  error: unknown;
  retry(): void;
} | null>(null);

/** Work that can wait stays out of the way until this is set. */
export const firstScreenDrawnAtom = atom(false);
