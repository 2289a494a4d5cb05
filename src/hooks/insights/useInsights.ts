import { useNavigation } from '@react-navigation/native';
import { entrySummaries } from '@/db/entries';
import { latestIn } from '@/db/insights/scope';
import type { Sql } from '@/db/sql';
import { readInsights } from '@/services/insights/readInsights';
import { readYear } from '@/services/insights/readYear';
import { ofJournal } from '@/services/queries/sharedQueries';
import type { EntryScope, Year } from '@/types/insights';
import { scopeOfYear, yearToLookBackOn } from '@/rules/insights/figures';
import { dotted } from '@/utils/text';
import { useMonths } from '../timeline/useTimeline';
import { usePaging } from '../usePaging';
import { useJournalQuery, useQuery } from '../useQuery';
import { useReadAhead } from '../useReadAhead';

export const insightsReading = (year: Year) => ofJournal(readInsights, year);
export const useInsights = (year: Year) => useQuery(insightsReading(year));

export const useInsightsAhead = (wanted: boolean, year: Year = null) =>
  useReadAhead(wanted ? insightsReading(year) : null);

export const yearReading = (year: string) => ofJournal(readYear, year);
export const useYearInFood = (year: string) => useQuery(yearReading(year));

/** Null while the journal is empty. */
export function useYearToLookBackOn(): string | null {
  const months = useMonths().data?.map(({ month }) => month) ?? [];
  const years = new Set(months.map(month => month.slice(0, 4)));
  return yearToLookBackOn([...years], months[0]);
}

/** Gives a function that opens the entries behind one of a year's figures. */
export function useOpenFigure(year: Year) {
  const { navigate } = useNavigation();
  return (title: string, scope: EntryScope = {}) =>
    navigate('FigureEntries', {
      title: dotted(title, year),
      scope: { ...scopeOfYear(year), ...scope },
    });
}

const entriesIn = async (db: Sql, scope: EntryScope, limit: number) =>
  entrySummaries(db, await latestIn(db, scope, limit));

export function useFigureEntries(scope: EntryScope) {
  const { limit, showMore } = usePaging(JSON.stringify(scope));
  const query = useJournalQuery(entriesIn, scope, limit);
  return {
    ...query,
    loadMore: () => query.data?.length === limit && showMore(),
  };
}
