import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { Sql } from '@/db/sql';
import { syncCounts } from '@/db/sync/counts';
import { problemAndOutcome } from '@/rules/sync/problemText';
import {
  describeMissingPhotos,
  describeStatus,
  momentLabel,
  syncWarning,
} from '@/rules/sync/statusText';
import { ofJournal } from '@/services/queries/sharedQueries';
import { launchSyncDoneAtom, syncStatusAtom } from '@/store/atoms/sync';
import { useCore } from '../useCore';
import { usePreference } from '../usePreferences';
import { useQuery } from '../useQuery';
import { useNow } from '../useToday';
import { useClouds } from './useClouds';

// A sync changes the counts without changing the journal, so the status renews them too.
const countsAt = (db: Sql, _status: unknown) => syncCounts(db);

/** Null until the counts are in, so that nothing is claimed without them. */
export function useSyncStatus() {
  const { clock } = useCore().device;
  const { cloud } = useClouds();
  const status = useAtomValue(syncStatusAtom);
  const enabled = usePreference('syncEnabled');
  const lastSyncAt = usePreference('lastSyncAt');
  const { data: counts } = useQuery(
    useIsFocused() ? ofJournal(countsAt, status) : null,
  );
  if (!counts) {
    return null;
  }
  const facts = { ...status, ...counts, enabled, lastSyncAt };
  return {
    ...facts,
    ...describeStatus(facts, cloud),
    missing: describeMissingPhotos(facts, cloud),
    lastSynced:
      lastSyncAt === null
        ? 'Not synced'
        : `Last synced ${momentLabel(lastSyncAt, clock)}`,
    nextTry: status.retryAt && momentLabel(status.retryAt, clock),
  };
}

/** Not null while a journal may still be on its way to this device for the first time. */
export function useFirstSync() {
  const { cloud, cloudName } = useClouds();
  const { running, progress, problem } = useAtomValue(syncStatusAtom);
  const isFirst = usePreference('lastSyncAt') === null;
  const isOn = usePreference('syncEnabled');
  const isDue = !useAtomValue(launchSyncDoneAtom) && isOn;
  const trouble = problem !== 'signedOut' && problem;
  if (!isFirst || !(progress || trouble || ((running || isDue) && !problem))) {
    return null;
  }
  return {
    cloudName,
    fraction: progress && progress.done / progress.total,
    holdUp:
      trouble && !(running && progress)
        ? problemAndOutcome(
            trouble,
            cloud,
            progress
              ? 'your journal has not all arrived yet'
              : 'a journal from another device cannot show yet',
          )
        : null,
  };
}

export function useSyncWarning(): string | null {
  const facts = {
    ...useAtomValue(syncStatusAtom),
    lastSyncAt: usePreference('lastSyncAt'),
  };
  return syncWarning(facts, useClouds().cloud, useNow());
}
