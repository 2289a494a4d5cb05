import { localDay } from '@/rules/mealTime';
import type { Cloud } from '@/types/cloud';
import type { Clock } from '@/types/platform';
import type { SyncCounts, SyncStatus } from '@/types/sync';
import { mealClockLabel, mealDateLabel } from '@/utils/format';
import { describeProblem } from './problemText';

export interface SyncFacts extends SyncStatus, SyncCounts {
  enabled: boolean;
  lastSyncAt: number | null;
}

export type SyncStanding = 'off' | 'busy' | 'stopped' | 'synced';

/** It says "Synced" only when nothing at all is left to move. */
export function describeStatus(
  facts: SyncFacts,
  cloud: Pick<Cloud, 'name' | 'signIn'>,
): { standing: SyncStanding; title: string; advice?: string } {
  const { enabled, problem, running, photoProgress, lastSyncAt } = facts;
  if (!enabled) {
    return { standing: 'off', title: 'Sync is off' };
  }
  if (problem) {
    const standing = problem === 'waiting' ? 'busy' : 'stopped';
    return { standing, ...describeProblem(problem, cloud) };
  }
  if (running) {
    const title = photoProgress ? 'Syncing photos…' : 'Syncing…';
    return { standing: 'busy', title };
  }
  if (facts.changes || lastSyncAt === null) {
    return { standing: 'busy', title: 'About to sync' };
  }
  if (facts.damagedFiles) {
    return { standing: 'stopped', title: 'Partly synced' };
  }
  const title =
    facts.photos || facts.missingPhotos ? 'Entries synced' : 'Synced';
  return { standing: 'synced', title };
}

/** "today at 14:02", or "3 Apr 2026 at 14:02". */
export function momentLabel(instant: number, clock: Clock): string {
  const at = (eatenAt: number) => ({
    eatenAt,
    utcOffset: clock.utcOffsetAt(eatenAt),
  });
  const then = at(instant);
  const isToday = localDay(then) === localDay(at(clock.now()));
  return `${isToday ? 'today' : mealDateLabel(then)} at ${mealClockLabel(then)}`;
}
