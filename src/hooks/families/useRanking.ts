import { useState } from 'react';
import { moveInRanking } from '@/services/families/rank';
import { readRanking, readStanding } from '@/services/families/readRanking';
import type { RankingArea } from '@/types/families';
import type { EntrySummary } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

const TOP = 10;
const MORE = 20;

export const useStanding = (entryId: string) =>
  useJournalQuery(readStanding, entryId);

export function useRanking(family: string) {
  const core = useCore();
  const { attempt } = useFeedback();
  const [area, setArea] = useState<RankingArea>(null);
  const [count, setCount] = useState(TOP);
  return {
    query: useJournalQuery(readRanking, family, area, count),
    area,
    setArea,
    showMore: () => setCount(count + MORE),
    move: (entry: EntrySummary, step: 1 | -1) =>
      attempt('The order could not be changed.', () =>
        moveInRanking(core, family, entry, step),
      ),
  };
}
