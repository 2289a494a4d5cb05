import { type ComponentProps, useDeferredValue, useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { Later } from '@/components/layout/Later';
import { Page } from '@/components/layout/Page';
import { ChipStrip, Column } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { MIN_ENTRIES_FOR_INSIGHTS } from '@/constants/limits';
import { useInsights, useInsightsAhead } from '@/hooks/insights/useInsights';
import { useGo } from '@/hooks/useGo';
import type { Year } from '@/types/insights';
import type { ScreenProps } from '@/types/routes';
import { counted, countedEntries } from '@/utils/text';
import { Breakdowns } from './Breakdowns';
import { HeatMap } from './HeatMap';
import { Tastes, TotalsStrip } from './Overview';

/** After a change of year, this follows the first screenful. */
function Below(props: ComponentProps<typeof Breakdowns>) {
  const insights = useDeferredValue(props.insights);
  useInsightsAhead(true, insights.pageYear);
  return (
    <>
      <HeatMap year={insights.year} areas={insights.areas} />
      <Breakdowns insights={insights} />
    </>
  );
}

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>) {
  const go = useGo();
  const [year, setYear] = useState<Year>(null);
  const query = useInsights(year);
  const insights = query.data;
  if (year && insights && !insights.years.includes(year)) {
    setYear(null);
  }
  const missing =
    insights && !insights.year
      ? MIN_ENTRIES_FOR_INSIGHTS - insights.entryCount
      : 0;

  return (
    <Page title="Insights" onBack={navigation.goBack}>
      {!insights && <Pending query={query} />}
      {missing > 0 && (
        <BlankState
          icon="bar-chart-2"
          title={`Insights needs ${countedEntries(MIN_ENTRIES_FOR_INSIGHTS)}`}
          message={`Log ${counted(missing, 'more dish', 'more dishes')} to see what you like, and where.`}
          action={{
            text: 'Add a dish',
            onPress: () => go('EntryEditor'),
          }}
        />
      )}
      {insights && missing <= 0 && (
        <>
          <Column gap="sm">
            <ChipStrip>
              {[null, ...insights.years].map(option => (
                <Chip
                  key={option}
                  text={option ?? 'All time'}
                  selected={option === insights.year}
                  onPress={() => setYear(option)}
                />
              ))}
            </ChipStrip>
            <TotalsStrip totals={insights} />
          </Column>
          <Tastes insights={insights} />
          <Later>
            <Below insights={insights} />
          </Later>
        </>
      )}
    </Page>
  );
}
