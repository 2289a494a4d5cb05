import { useState } from 'react';
import { ActionButton } from '@/components/forms/ActionButton';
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
import { countedDishes, grouped } from '@/utils/text';

interface TotalBarsProps {
  title: string;
  year: Year;
  rows: (Totals & { name: string; color?: string; scope: EntryScope })[];
  /** What a bar's length shows. */
  by: 'mean' | 'count';
  /** How many it starts with. */
  few?: number;
}

const MORE = 20;

export function TotalBars({
  title,
  year,
  rows,
  by,
  few = Infinity,
}: TotalBarsProps) {
  const open = useOpenFigure(year);
  const [limit, setLimit] = useState(few);
  const hasMore = rows.length > limit;
  const most = Math.max(...rows.map(row => row.entryCount));
  return (
    rows.length > 0 && (
      <Group
        title={title}
        aside={hasMore ? `${limit} of ${grouped(rows.length)}` : null}>
        {rows.slice(0, limit).map(row => (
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
        {hasMore && (
          <ActionButton
            kind="text"
            text="Show more"
            label={`Show more ${title.toLowerCase()}`}
            onPress={() => setLimit(limit + MORE)}
          />
        )}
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
