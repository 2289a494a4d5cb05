import { DAY } from '@/constants/time';
import { localDay } from '@/rules/meals/mealTime';
import type { Cloud } from '@/types/cloud';
import type { Clock } from '@/types/platform';
import type { SyncCounts, SyncStatus } from '@/types/sync';
import { mealClockLabel, mealDateLabel } from '@/rules/labels';
import { counted } from '@/utils/text';
import { CLOUD_NAMES } from './clouds';
import { describeProblem, problemAndOutcome } from './problemText';

export interface SyncFacts extends SyncStatus, SyncCounts {
  enabled: boolean;
  lastSyncAt: number | null;
}

export type SyncStanding = 'off' | 'busy' | 'stopped' | 'synced';

/** It says "Synced" only when nothing at all is left to move. */
export function describeStatus(
  facts: SyncFacts,
  cloud: Pick<Cloud, 'kind' | 'signIn'>,
): { standing: SyncStanding; title: string; advice?: string } {
  const { enabled, problem, running, photoProgress, lastSyncAt } = facts;
  if (!enabled) {
    return { standing: 'off', title: 'Sync is off' };
  }
  if (problem) {
    const standing =
      problem === 'waiting' || problem === 'missing' ? 'busy' : 'stopped';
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

/** Where the photos are that this device lacks. Only those known to be in the cloud are said to be coming. */
export function describeMissingPhotos(
  { enabled, running, missingPhotos, photosToFetch }: SyncFacts,
  { kind }: Pick<Cloud, 'kind'>,
): { title: string; subtitle: string | null } {
  const photos = counted(missingPhotos, 'photo');
  if (enabled && photosToFetch === missingPhotos) {
    return { title: `${photos} still to arrive`, subtitle: null };
  }
  const whereabouts = enabled
    ? `${counted(missingPhotos - photosToFetch, 'has', 'have')} not been found in ${CLOUD_NAMES[kind]}`
    : 'Nothing is fetched while sync is off';
  return {
    title: `${photos} not on this device`,
    subtitle: running ? null : whereabouts,
  };
}

/**
 * What the Journal says when sync has failed for a day, or has never worked on this device.
 * Being signed out is a choice at first, and waiting is no failure, so those get their day.
 */
export function syncWarning(
  facts: Pick<SyncFacts, 'problem' | 'failingSince' | 'lastSyncAt'>,
  cloud: Pick<Cloud, 'kind' | 'signIn'>,
  now: number,
): string | null {
  const { problem, failingSince, lastSyncAt } = facts;
  const days = Math.floor((now - (failingSince ?? now)) / DAY);
  const isNew = lastSyncAt === null;
  const canWait = !isNew || problem === 'signedOut' || problem === 'waiting';
  if (!problem || (days < 1 && canWait)) {
    return null;
  }
  const outcome = isNew
    ? 'this device has not synced yet'
    : `sync has not finished for ${counted(days, 'day')}`;
  return problemAndOutcome(problem, cloud, outcome);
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
