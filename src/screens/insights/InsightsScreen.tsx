import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { Group } from '@/components/layout/Group';
import { Page } from '@/components/layout/Page';
import { PlaceBadge } from '@/components/place/PlaceBadge';
import { ListRow } from '@/components/ui/ListRow';
import { countStat, StatTiles } from '@/components/ui/StatTiles';
import { MIN_ENTRIES_FOR_INSIGHTS } from '@/constants/limits';
import { useInsights } from '@/hooks/useInsights';
import type { ScreenProps } from '@/types/routes';
import { counted, countedEntries, dotted } from '@/utils/text';
import { RatingBars, TagBars } from './Bars';
import { HeatMap } from './HeatMap';

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>) {
  const query = useInsights();
  const insights = query.data;
  const missing = MIN_ENTRIES_FOR_INSIGHTS - (insights?.entryCount ?? 0);
  const home = missing <= 0 && insights?.homeArea;

  return (
    <Page title="Insights" onBack={navigation.goBack}>
      {!insights && <Pending query={query} />}
      {insights && !home && (
        <BlankState
          icon="bar-chart-2"
          title={`Insights needs ${countedEntries(MIN_ENTRIES_FOR_INSIGHTS)}`}
          message={`Log ${counted(missing, 'more dish', 'more dishes')} to see what you like, and where.`}
          action={{
            text: 'Add a dish',
            onPress: () => navigation.navigate('EntryEditor'),
          }}
        />
      )}
      {insights && home && (
        <>
          <StatTiles
            tinted
            stats={[
              countStat(insights.entryCount, 'Entry', 'Entries'),
              countStat(insights.placeCount, 'Place', 'Places'),
              { value: insights.mean.toFixed(1), caption: 'Average' },
            ]}
          />
          <HeatMap area={home} city={insights.mostVisited[0]?.city} />
          <TagBars tags={insights.topTags} />
          <Group title="Most visited">
            {insights.mostVisited.map(place => (
              <ListRow
                key={place.id}
                title={place.name}
                subtitle={dotted(
                  counted(place.visitCount, 'visit'),
                  countedEntries(place.entryCount),
                  place.city,
                )}
                leading={<PlaceBadge rating={place.bestRating} />}
                onPress={() =>
                  navigation.navigate('Place', { placeId: place.id })
                }
              />
            ))}
          </Group>
          <RatingBars distribution={insights.distribution} />
        </>
      )}
    </Page>
  );
}
