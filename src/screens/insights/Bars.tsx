import { BarRow } from '@/components/insights/BarRow';
import { Group } from '@/components/layout/Group';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { MeanStars, Stars } from '@/components/ui/Stars';
import { useOpenFigure } from '@/hooks/insights/useInsights';
import { meanOf } from '@/rules/insights/figures';
import { RATINGS } from '@/rules/rating';
import type { Insights } from '@/services/insights/readInsights';
import type { EntryScope, Totals, Year } from '@/types/insights';
import { starsLabel } from '@/rules/labels';
import { countedDishes } from '@/utils/text';

interface TotalBarsProps {
  title: string;
  aside?: string;
  year: Year;
  rows: (Totals & { name: string; color?: string; scope: EntryScope })[];
  /** What a bar's length shows. */
  by: 'mean' | 'count';
}

export function TotalBars({ title, aside, year, rows, by }: TotalBarsProps) {
  const open = useOpenFigure(year);
  const most = Math.max(...rows.map(row => row.entryCount));
  return (
    rows.length > 0 && (
      <Group title={title} aside={aside}>
        {rows.map(row => (
          <BarRow
            key={JSON.stringify(row.scope)}
            fraction={
              by === 'mean'
                ? meanOf(row) / RATINGS.length
                : row.entryCount / most
            }
            color={row.color}
            onPress={() => open(row.name, row.scope)}>
            <Column fill>
              <AppText kind="item" numberOfLines={2}>
                {row.name}
                <AppText kind="small" ink="muted">
                  {`  ${countedDishes(row.entryCount)}`}
                </AppText>
              </AppText>
            </Column>
            <MeanStars mean={meanOf(row)} />
          </BarRow>
        ))}
      </Group>
    )
  );
}

export function RatingBars({
  year,
  distribution,
}: Pick<Insights, 'year' | 'distribution'>) {
  const open = useOpenFigure(year);
  const most = Math.max(...distribution.map(({ count }) => count));
  return (
    <Group title="Your ratings">
      {distribution.map(({ rating, count }) => (
        <BarRow
          key={rating}
          fraction={count / most}
          onPress={() => open(starsLabel(rating), { rating })}>
          <Stars rating={rating} />
          <AppText kind="detail" ink="muted">
            {countedDishes(count)}
          </AppText>
        </BarRow>
      ))}
    </Group>
  );
}
