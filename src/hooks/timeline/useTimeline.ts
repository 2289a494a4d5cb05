import { useAtomValue } from 'jotai';
import { listMonths } from '@/db/timeline';
import { readTimeline } from '@/services/timeline/readTimeline';
import { timelineMonthAtom } from '@/store/atoms/timeline';
import { usePagedQuery } from '../usePagedQuery';
import { useJournalQuery } from '../useQuery';

export const useMonths = () => useJournalQuery(listMonths);

/** The meals so far, back from the chosen month. */
export const useTimeline = () =>
  usePagedQuery(readTimeline, useAtomValue(timelineMonthAtom));
