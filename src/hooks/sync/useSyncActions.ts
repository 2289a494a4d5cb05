import { useSetAtom } from 'jotai';
import { type SyncAnswer, wordQuestion } from '@/rules/sync/questions';
import {
  keepPhotosToWifi,
  removeDamagedFiles,
  signInAndSync,
  signOut,
  turnSyncOff,
  turnSyncOn,
  uploadJournal,
} from '@/services/sync/controls';
import { restartSync } from '@/services/sync/engine';
import { wantedCloudAtom } from '@/store/atoms/sync';
import type { SyncQuestion } from '@/types/sync';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useClouds } from './useClouds';

const NOT_SAVED = 'That setting could not be saved.';

export function useSyncActions() {
  const core = useCore();
  const { cloud, otherCloud, cloudName } = useClouds();
  const { ask, attempt, confirm } = useFeedback();
  const switchTo = useSetAtom(wantedCloudAtom);
  const setEnabled = (enabled: boolean) =>
    attempt(NOT_SAVED, () => (enabled ? turnSyncOn : turnSyncOff)(core));

  async function askAbout(question: SyncQuestion | 'undecided') {
    const steps: Record<SyncAnswer, () => unknown> = {
      on: () => setEnabled(true),
      off: () => setEnabled(false),
      upload: () =>
        attempt('The upload could not start.', () => uploadJournal(core)),
      follow: () => switchTo(otherCloud?.kind ?? null),
    };
    const answer = await ask(wordQuestion(question, cloud, !!otherCloud));
    if (answer) {
      await steps[answer]();
    }
  }

  async function removeDamaged() {
    const agreed = await confirm({
      title: 'Remove damaged files?',
      message: `Each is fetched once more, and deleted from ${cloudName} if it is still damaged. Any device that has what they held will upload it again.`,
      verb: 'Remove',
      danger: true,
    });
    if (agreed) {
      await attempt('The files could not be removed.', () =>
        removeDamagedFiles(core),
      );
    }
  }

  async function askToSignOut() {
    const agreed = await confirm({
      title: `Sign out of ${cloudName}?`,
      message: `Sync will be off. This device keeps its journal, and ${cloudName} keeps what it has.`,
      verb: 'Sign out',
    });
    if (agreed) {
      await attempt(
        'Sync is off, but signing out did not work. Try again.',
        () => signOut(core),
      );
    }
  }

  return {
    setEnabled,
    askAbout,
    removeDamaged,
    signOut: askToSignOut,
    sync: () => restartSync(core),
    signIn: () =>
      attempt(`Signing in to ${cloudName} did not work. Try again.`, () =>
        signInAndSync(core),
      ),
    setWifiOnly: (wifiOnly: boolean) =>
      attempt(NOT_SAVED, () => keepPhotosToWifi(core, wifiOnly)),
  };
}
