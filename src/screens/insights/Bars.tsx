import { BarRow } from '@/components/insights/BarRow';
import { Group } from '@/components/layout/Group';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { MeanStars, Stars } from '@/components/ui/Stars';
import { useShowEntries } from '@/hooks/useJournalSearch';
import { RATINGS } from '@/rules/rating';
import type { Insights } from '@/services/insights';
import { countedEntries } from '@/utils/text';

export function TagBars({ tags }: { tags: Insights['topTags'] }) {
  const showEntries = useShowEntries();
  return (
    <Group title="Top tags">
      {!tags.length && (
        <AppText kind="detail" ink="muted">
          Tag your entries to see which kinds you rate highest.
        </AppText>
      )}
      {tags.map(({ key, name, color, mean, entryCount }) => (
        <BarRow
          key={key}
          fraction={mean / RATINGS.length}
          color={color}
          onPress={() => showEntries({ tagKeys: [key] })}>
          <Column fill>
            <AppText kind="item" numberOfLines={2}>
              {name}
              <AppText kind="small" ink="muted">
                {`  ${countedEntries(entryCount)}`}
              </AppText>
            </AppText>
          </Column>
          <MeanStars mean={mean} />
        </BarRow>
      ))}
    </Group>
  );
}

export function RatingBars({ distribution }: Pick<Insights, 'distribution'>) {
  const showEntries = useShowEntries();
  const most = Math.max(...distribution.map(({ count }) => count));
  return (
    <Group title="Your ratings">
      {distribution.map(({ rating, count }) => (
        <BarRow
          key={rating}
          fraction={count / most}
          onPress={() => showEntries({ minRating: rating, maxRating: rating })}>
          <Stars rating={rating} />
          <AppText kind="detail" ink="muted">
            {countedEntries(count)}
          </AppText>
        </BarRow>
      ))}
    </Group>
  );
}
