import { countUnstudied } from '@/db/food/looks';
import { learnFromOlderPhotos } from '@/services/food/learning';
import { useCore } from '../useCore';
import { useJob } from '../useJob';
import { useJournalQuery } from '../useQuery';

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
    waiting: useJournalQuery(countUnstudied).data,
    start: () => job.run(WORDING, work => learnFromOlderPhotos(core, work)),
  };
}
