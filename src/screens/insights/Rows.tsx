import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/ui/ListRow';
import { PhotoRow } from '@/components/ui/PhotoRow';
import { MeanStars, Stars } from '@/components/ui/Stars';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useGo } from '@/hooks/useGo';
import { meanOf } from '@/rules/insights/figures';
import type { JournalTotals } from '@/services/insights/readInsights';
import type { EntryScope, Spending } from '@/types/insights';
import type { EntrySummary } from '@/types/journal';
import { priceLabel } from '@/rules/labels';
import { counted, countedDishes, dotted } from '@/utils/text';

export function DishRow({
  entry,
  subtitle,
  rank,
}: {
  entry: EntrySummary;
  subtitle: string;
  rank?: number;
}) {
  const go = useGo();
  return (
    <PhotoRow
      uri={usePhotoUris().thumbnail(entry.cover)}
      rank={rank}
      title={entry.dishName}
      subtitle={subtitle}
      detail={<Stars rating={entry.rating} />}
      onPress={() => go('EntryDetail', { entryId: entry.id })}
    />
  );
}

export function VisitedRow({
  place,
}: {
  place: JournalTotals['mostVisited'][number];
}) {
  const go = useGo();
  return (
    <PhotoRow
      uri={usePhotoUris().thumbnail(place.cover)}
      title={place.name}
      subtitle={dotted(
        place.latinName,
        counted(place.visitCount, 'visit'),
        countedDishes(place.entryCount),
        place.city,
      )}
      detail={<MeanStars mean={meanOf(place)} />}
      onPress={() => go('Place', { placeId: place.id })}
    />
  );
}

interface SpendingRowsProps {
  spending: Spending[];
  onOpen(title: string, scope: EntryScope): void;
}

export function SpendingRows({ spending, onOpen }: SpendingRowsProps) {
  return (
    spending.length > 0 && (
      <Group
        title="Spending"
        aside={spending.length > 1 ? 'Each currency apart' : null}>
        {spending.map(({ currency, amount, entryCount }) => (
          <ListRow
            key={currency}
            icon="credit-card"
            title={priceLabel(amount, currency || null)}
            subtitle={`${countedDishes(entryCount)} with a price`}
            onPress={() =>
              onOpen(currency ? `Paid in ${currency}` : 'With a price', {
                currency,
              })
            }
          />
        ))}
      </Group>
    )
  );
}
