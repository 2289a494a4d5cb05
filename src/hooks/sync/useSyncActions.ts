import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef } from 'react';
import { describeProblem } from '@/rules/sync/problemText';
import {
  keepPhotosToWifi,
  removeDamagedFiles,
  signInAndSync,
  turnSyncOff,
  turnSyncOn,
  uploadJournal,
} from '@/services/sync/controls';
import { syncNow } from '@/services/sync/engine';
import { syncQuestionAtom } from '@/store/atoms/sync';
import type { SyncQuestion } from '@/types/sync';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

const NOT_SAVED = 'That setting could not be saved.';

const OFFERS: Record<SyncQuestion, string> = {
  accountChanged:
    'Upload it? It will be merged with any journal that is already there. Photos that this device lacks stay in the old account.',
  cloudEmptied: 'Upload it again?',
};

export function useSyncActions() {
  const core = useCore();
  const { cloud } = core.device;
  const { ask, attempt, confirm } = useFeedback();
  const setEnabled = (enabled: boolean) =>
    attempt(NOT_SAVED, () => (enabled ? turnSyncOn : turnSyncOff)(core));

  async function askToUpload(question: SyncQuestion) {
    const { title, advice } = describeProblem(question, cloud);
    const answer = await ask({
      title,
      message: `${advice} ${OFFERS[question]}`,
      answers: [
        { text: 'Turn sync off', kind: 'quiet', value: 'off' },
        { text: 'Upload', kind: 'filled', value: 'upload' },
      ],
    });
    if (answer === 'upload') {
      await attempt('The upload could not start.', () => uploadJournal(core));
    } else if (answer === 'off') {
      await setEnabled(false);
    }
  }

  async function removeDamaged() {
    const agreed = await confirm({
      title: 'Remove damaged files?',
      message: `They will be deleted from ${cloud.name}. Any device that has what they held will upload it again.`,
      verb: 'Remove',
      danger: true,
    });
    if (agreed) {
      await attempt('The files could not be removed.', () =>
        removeDamagedFiles(core),
      );
    }
  }

  return {
    setEnabled,
    askToUpload,
    removeDamaged,
    sync: () => syncNow(core),
    signIn: () =>
      attempt(`Signing in to ${cloud.name} did not work. Try again.`, () =>
        signInAndSync(core),
      ),
    setWifiOnly: (wifiOnly: boolean) =>
      attempt(NOT_SAVED, () => keepPhotosToWifi(core, wifiOnly)),
  };
}

/** Asks once each time that sync stops for an answer, and only while the calling screen is in front. */
export function useSyncQuestion(): void {
  const question = useAtomValue(syncQuestionAtom);
  const inFront = useIsFocused();
  const asked = useRef<SyncQuestion | null>(null);
  const ask = useEffectEvent(useSyncActions().askToUpload);
  useEffect(() => {
    if (!question) {
      asked.current = null;
    } else if (inFront && asked.current !== question) {
      asked.current = question;
      void ask(question);
    }
  }, [question, inFront]);
}
