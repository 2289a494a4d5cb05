import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { syncCounts } from '@/db/sync/counts';
import { describeProblem } from '@/rules/sync/problemText';
import { describeStatus, momentLabel } from '@/rules/sync/statusText';
import { syncStatusAtom } from '@/store/atoms/sync';
import { useCore } from '../useCore';
import { usePreference } from '../usePreferences';
import { useJournalQuery } from '../useQuery';

/** Null until the counts are in, so that nothing is claimed without them. */
export function useSyncStatus() {
  const { cloud, clock } = useCore().device;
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
    lastSynced:
      lastSyncAt === null
        ? 'Never synced'
        : `Last synced ${momentLabel(lastSyncAt, clock)}`,
    nextTry: status.retryAt && momentLabel(status.retryAt, clock),
  };
}

/** Not null while a journal may still be on its way to this device for the first time. */
export function useFirstSync() {
  const { cloud } = useCore().device;
  const { running, progress, problem } = useAtomValue(syncStatusAtom);
  const isFirst = usePreference('lastSyncAt') === null;
  if (!isFirst || !(progress || (running && !problem))) {
    return null;
  }
  return {
    cloudName: cloud.name,
    fraction: progress && progress.done / progress.total,
    holdUp: problem && !running ? describeProblem(problem, cloud) : null,
  };
}

export function useSyncAccount() {
  const { cloud } = useCore().device;
  const { account, problem } = useAtomValue(syncStatusAtom);
  return {
    cloudName: cloud.name,
    label: account?.label ?? null,
    canChoose: !!cloud.signIn,
    needsSignIn: !!cloud.signIn && problem === 'signedOut',
  };
}
