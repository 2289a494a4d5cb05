import { ratedAreas, readInsights } from '@/services/insights';
import type { Viewport } from '@/types/pins';
import { useJournalQuery } from './useQuery';

export const useInsights = () => useJournalQuery(readInsights);

export const useRatedAreas = (viewport: Viewport) =>
  useJournalQuery(ratedAreas, viewport).data;
