import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { moveInRanking } from '@/services/families/rank';
import {
  readRanking,
  readStanding,
  wholeRanking,
} from '@/services/families/readRanking';
import { ofJournal } from '@/services/queries/sharedQueries';
import type { RankingArea } from '@/types/families';
import type { EntrySummary } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery, useQuery } from '../useQuery';

const TOP = 10;
const MORE = 20;

export const useStanding = (entryId: string) =>
  useJournalQuery(readStanding, entryId);

export const rankingReading = (
  family: string,
  area: RankingArea = null,
  count = TOP,
) => ofJournal(readRanking, family, area, count);

export function useRanking(family: string) {
  const core = useCore();
  const { attempt } = useFeedback();
  const navigation = useNavigation();
  const [area, setArea] = useState<RankingArea>(null);
  const [count, setCount] = useState(TOP);
  return {
    query: useQuery(rankingReading(family, area, count)),
    area,
    setArea,
    showMore: () => setCount(count + MORE),
    exportAs: (title: string) =>
      attempt('The ranking could not be read.', async () =>
        navigation.navigate('ExportList', {
          title,
          of: 'entries',
          ids: await wholeRanking(core.journal, { family, area }),
        }),
      ),
    move: (entry: EntrySummary, step: 1 | -1) =>
      attempt('The order could not be changed.', () =>
        moveInRanking(core, family, entry, step),
      ),
  };
}
