import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { LULL } from '@/constants/time';
import { queryFor, type Reading } from '@/services/queries/sharedQueries';
import { firstScreenDrawnAtom } from '@/store/atoms/launch';
import { useCore } from './useCore';

/** While this screen is in front, keeps ready what is one tap away from it. Give the same reading at each render. */
export function useReadAhead(reading: Reading<unknown> | null, delay = LULL): void {
  const core = useCore();
  const wanted = useAtomValue(firstScreenDrawnAtom) ? reading : null;
  useFocusEffect(
    useCallback(() => {
      if (wanted) {
        let stop: (() => void) | undefined;
        const timer = setTimeout(() => {
          stop = queryFor(core, wanted).watch({ isInFront: () => false });
        }, delay);
        return () => {
          clearTimeout(timer);
          stop?.();
        };
      }
    }, [core, wanted, delay]),
  );
}
