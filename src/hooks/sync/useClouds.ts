import { useAtomValue } from 'jotai';
import { CLOUD_NAMES, cloudOfKind, cloudsOf } from '@/rules/sync/clouds';
import { syncAccountAtom, syncProblemAtom } from '@/store/atoms/sync';
import { useCore } from '../useCore';
import { usePreference } from '../usePreferences';

/** The cloud in use with its account, and the other one, where the device has two. */
export function useClouds() {
  const { device } = useCore();
  const cloud = cloudOfKind(device, usePreference('cloud'));
  const problem = useAtomValue(syncProblemAtom);
  return {
    cloud,
    otherCloud: cloudsOf(device).find(other => other !== cloud),
    cloudName: CLOUD_NAMES[cloud.kind],
    account: useAtomValue(syncAccountAtom),
    needsSignIn: !!cloud.signIn && problem === 'signedOut',
  };
}
