import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { Page } from '@/components/layout/Page';
import { ReadingColumn } from '@/components/layout/Stack';
import { useFigureEntries } from '@/hooks/insights/useInsights';
import { useGo } from '@/hooks/useGo';
import { dishRow } from '@/rules/meals/journalRows';
import type { ScreenProps } from '@/types/routes';
import { EntryList } from '../entries/EntryList';

/** The entries behind a figure of Insights, a year or a trip. */
export function FigureEntriesScreen({
  navigation,
  route,
}: ScreenProps<'FigureEntries'>) {
  const go = useGo();
  const { title, scope } = route.params;
  const query = useFigureEntries(scope);
  return (
    <Page title={title} scroll={false} onBack={navigation.goBack}>
      {query.data ? (
        <ReadingColumn>
          <EntryList
            rows={query.data.map(entry => dishRow(entry))}
            empty={
              <BlankState
                icon="book-open"
                title="No entries"
                message="Nothing in your journal fits this."
              />
            }
            onOpen={entryId => go('EntryDetail', { entryId }, 'push')}
            onEndReached={query.loadMore}
          />
        </ReadingColumn>
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}
