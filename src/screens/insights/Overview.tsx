import { Group } from '@/components/layout/Group';
import { CardStrip } from '@/components/layout/CardStrip';
import { AppText } from '@/components/ui/AppText';
import { countFigure, FigureStrip } from '@/components/ui/FigureStrip';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { useOpenFigure } from '@/hooks/insights/useInsights';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { meanOf, MIN_ENTRIES_FOR_A_TASTE } from '@/rules/insights/figures';
import type { Insights, JournalTotals } from '@/services/insights/readInsights';
import { meanLabel } from '@/rules/insights/wording';
import { capitalised, counted } from '@/utils/text';

export function TotalsStrip({ totals }: { totals: JournalTotals }) {
  const open = useOpenFigure(totals.year);
  const { entryCount, placeCount, cities } = totals;
  const figures = [
    countFigure(entryCount, 'dish', 'dishes'),
    countFigure(placeCount, 'place'),
    ...(cities.length ? [countFigure(cities.length, 'city', 'cities')] : []),
    { value: meanLabel(meanOf(totals)), caption: 'average' },
  ];
  return (
    <FigureStrip
      figures={figures.map(figure => ({
        ...figure,
        onPress: () => open('Every dish'),
      }))}
    />
  );
}

export function Tastes({ insights }: { insights: Insights }) {
  const open = useOpenFigure(insights.year);
  const { thumbnail } = usePhotoUris();
  return (
    <Group
      title="Your taste"
      aside={
        insights.tastes.length
          ? `Above your ${meanLabel(meanOf(insights))} average`
          : null
      }>
      {insights.tastes.length ? (
        <CardStrip>
          {insights.tastes.map(taste => {
            const name = capitalised(taste.name);
            const mean = meanLabel(meanOf(taste));
            const dishes = counted(taste.entryCount, 'dish', 'dishes');
            return (
              <PhotoCard
                key={taste.kind + taste.key}
                uri={thumbnail(taste.cover)}
                title={name}
                caption={`★ ${mean} over ${dishes}`}
                onPress={() => open(name, taste.scope)}
              />
            );
          })}
        </CardStrip>
      ) : (
        <AppText kind="detail" ink="muted">
          Nothing stands out yet. A cuisine or kind of dish shows here once you
          have had it {MIN_ENTRIES_FOR_A_TASTE} times and rate it above your
          average.
        </AppText>
      )}
    </Group>
  );
}
