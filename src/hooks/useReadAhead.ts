import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { LULL } from '@/constants/time';
import { queryFor, type Reading } from '@/services/queries/sharedQueries';
import { firstScreenDrawnAtom } from '@/store/atoms/launch';
import { useCore } from './useCore';

/** While this screen is in front, keeps ready what is one tap away from it. */
export function useReadAhead(reading: Reading<unknown> | null): void {
  const core = useCore();
  const wanted = useAtomValue(firstScreenDrawnAtom) ? reading : null;
  useFocusEffect(
    useCallback(() => {
      if (wanted) {
        const stops: (() => void)[] = [];
        const request = requestIdleCallback(() => {
          const query = queryFor(core, wanted);
          stops.push(
            query.watch({ patience: () => LULL }),
            // It may depend on the date.
            core.device.onForeground(query.retry),
          );
        });
        return () => {
          cancelIdleCallback(request);
          stops.forEach(stop => stop());
        };
      }
    }, [core, wanted]),
  );
}
