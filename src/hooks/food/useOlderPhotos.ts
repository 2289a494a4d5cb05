import { useIsFocused } from '@react-navigation/native';
import { countUnstudied } from '@/db/food/looks';
import { learnFromOlderPhotos } from '@/services/food/learning';
import { ofJournal } from '@/services/queries/sharedQueries';
import { useCore } from '../useCore';
import { useJob } from '../useJob';
import { useQuery } from '../useQuery';

const WORDING = {
  doing: 'Looking at your photos',
  failure: 'Identify could not look at your photos.',
};

/** The photos that Identify has yet to learn from, and the work of catching up. */
export function useOlderPhotos() {
  const core = useCore();
  const job = useJob<Awaited<ReturnType<typeof learnFromOlderPhotos>>>();
  return {
    ...job,
    waiting: useQuery(useIsFocused() ? ofJournal(countUnstudied) : null).data,
    start: () => job.run(WORDING, work => learnFromOlderPhotos(core, work)),
  };
}
