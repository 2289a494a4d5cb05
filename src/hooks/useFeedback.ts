import { useStore } from 'jotai';
import { useMemo } from 'react';
import { currentToastAtom, openQuestionAtom } from '@/store/atoms/feedback';
import type { Question, ToastMessage } from '@/types/feedback';
import { explainError } from '@/utils/errors';
import { logError } from '@/utils/log';

interface Confirmation extends Pick<Question, 'title' | 'message'> {
  /** The text of the button that goes ahead. */
  verb: string;
  refusal?: string;
  danger?: boolean;
}

export function useFeedback() {
  const store = useStore();
  return useMemo(() => {
    const toast = (message: ToastMessage) =>
      store.set(currentToastAtom, message);

    const ask = <Answer extends string>(
      question: Omit<Question<Answer>, 'onAnswer'>,
    ) =>
      new Promise<Answer | null>(resolve => {
        store.get(openQuestionAtom)?.onAnswer(null);
        store.set(currentToastAtom, null);
        store.set(openQuestionAtom, {
          ...question,
          onAnswer(answer: Answer | null) {
            store.set(openQuestionAtom, null);
            resolve(answer);
          },
        });
      });

    const confirm = async ({
      verb,
      refusal = 'Cancel',
      danger,
      ...words
    }: Confirmation) =>
      !!(await ask({
        ...words,
        answers: [
          { text: refusal, kind: 'quiet', value: null },
          { text: verb, kind: danger ? 'danger' : 'filled', value: 'yes' },
        ],
      }));

    /** Runs work and says whether it succeeded. A failure is shown in a toast. */
    async function attempt(failure: string, work: () => Promise<unknown>) {
      try {
        await work();
        return true;
      } catch (error) {
        logError('action.attempt', error);
        toast({ tone: 'danger', text: explainError(error, failure) });
        return false;
      }
    }

    return { toast, ask, confirm, attempt };
  }, [store]);
}
