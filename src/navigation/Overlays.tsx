import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { ToastCard } from '@/components/feedback/ToastCard';
import { QuestionSheet } from '@/components/modals/QuestionSheet';
import { SheetHost } from '@/components/modals/SheetHost';
import { SECOND } from '@/constants/time';
import {
  currentToastAtom,
  openQuestionAtom,
  toastRaisedAtom,
} from '@/store/atoms/feedback';
import { firstScreenDrawnAtom } from '@/store/atoms/launch';
import type { ToastMessage } from '@/types/feedback';

function Toast(props: ToastMessage & { onDone(): void }) {
  return <ToastCard {...props} raised={useAtomValue(toastRaisedAtom)} />;
}

export function CurrentToast() {
  const [toast, setToast] = useAtom(currentToastAtom);
  useEffect(() => {
    if (toast) {
      const seconds = toast.action || toast.tone ? 8 : 3;
      const timer = setTimeout(() => setToast(null), seconds * SECOND);
      return () => clearTimeout(timer);
    }
  }, [toast, setToast]);
  return toast && <Toast {...toast} onDone={() => setToast(null)} />;
}

function OpenQuestion() {
  const question = useAtomValue(openQuestionAtom);
  return question && <QuestionSheet {...question} />;
}

export function WithSheets({ children }: { children: ReactNode }) {
  const setToast = useSetAtom(currentToastAtom);
  return (
    <SheetHost
      ahead={useAtomValue(firstScreenDrawnAtom)}
      onOpen={() => setToast(null)}>
      {children}
      <OpenQuestion />
    </SheetHost>
  );
}
