import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { ToastCard } from '@/components/feedback/ToastCard';
import { QuestionSheet } from '@/components/modals/QuestionSheet';
import { SECOND } from '@/constants/time';
import { currentToastAtom, openQuestionAtom } from '@/store/atoms/feedback';

export function CurrentToast() {
  const [toast, setToast] = useAtom(currentToastAtom);
  useEffect(() => {
    if (toast) {
      const seconds = toast.action || toast.tone ? 8 : 3;
      const timer = setTimeout(() => setToast(null), seconds * SECOND);
      return () => clearTimeout(timer);
    }
  }, [toast, setToast]);
  return toast && <ToastCard {...toast} onDone={() => setToast(null)} />;
}

export function OpenQuestion() {
  const question = useAtomValue(openQuestionAtom);
  return question && <QuestionSheet {...question} />;
}
