import { useAtomValue } from 'jotai';
import { shareProblemLog } from '@/services/problemLog';
import { problemLogAtom } from '@/store/atoms/problemLog';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';

export function useProblemLog() {
  const core = useCore();
  const { attempt } = useFeedback();
  return {
    isEmpty: !useAtomValue(problemLogAtom).length,
    share: () =>
      attempt('The log could not be shared.', () => shareProblemLog(core)),
  };
}
