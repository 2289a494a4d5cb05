import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef } from 'react';
import { syncQuestionAtom } from '@/store/atoms/sync';
import { useSyncActions } from './useSyncActions';

/** Asks once each time that sync stops for an answer, and only while the calling screen is in front. */
export function useSyncQuestion(): void {
  const question = useAtomValue(syncQuestionAtom);
  const inFront = useIsFocused();
  const asked = useRef<typeof question>(null);
  const ask = useEffectEvent(useSyncActions().askAbout);
  useEffect(() => {
    if (!question) {
      asked.current = null;
    } else if (inFront && asked.current !== question) {
      asked.current = question;
      void ask(question);
    }
  }, [question, inFront]);
}
