import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { syncCounts } from '@/db/sync/counts';
import { problemAndOutcome } from '@/rules/sync/problemText';
import {
  describeMissingPhotos,
  describeStatus,
  momentLabel,
  syncWarning,
} from '@/rules/sync/statusText';
import { syncStatusAtom } from '@/store/atoms/sync';
import { useCore } from '../useCore';
import { usePreference } from '../usePreferences';
import { useJournalQuery } from '../useQuery';
import { useClouds } from './useClouds';

/** Null until the counts are in, so that nothing is claimed without them. */
export function useSyncStatus() {
  const { clock } = useCore().device;
  const { cloud } = useClouds();
  const status = useAtomValue(syncStatusAtom);
  const enabled = usePreference('syncEnabled');
  const lastSyncAt = usePreference('lastSyncAt');
  // A sync changes the counts without changing the journal, so the status renews them too.
  const { data: counts } = useJournalQuery(
    (db, _status) => syncCounts(db),
    useIsFocused() && status,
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
  const trouble = problem !== 'signedOut' && problem;
  if (!isFirst || !(progress || trouble || (running && !problem))) {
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
  const { clock } = useCore().device;
  const facts = {
    ...useAtomValue(syncStatusAtom),
    lastSyncAt: usePreference('lastSyncAt'),
  };
  return syncWarning(facts, useClouds().cloud, clock.now());
}
