import { Group } from '@/components/layout/Group';
import { PhotoRow } from '@/components/ui/PhotoRow';
import { MeanStars, Stars } from '@/components/ui/Stars';
import { useOpenFigure } from '@/hooks/insights/useInsights';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useGo } from '@/hooks/useGo';
import { meanOf, sumOf } from '@/rules/insights/figures';
import { mealsOf } from '@/rules/meals/grouping';
import { occasionOf } from '@/rules/meals/wording';
import { localDay } from '@/rules/meals/mealTime';
import type { EntrySummary, Meal } from '@/types/journal';
import { groupedBy } from '@/utils/collections';
import { dayLabel } from '@/rules/labels';
import { dotted, listed } from '@/utils/text';

function MealRow({ dishes }: Pick<Meal, 'dishes'>) {
  const go = useGo();
  const open = useOpenFigure(null);
  const [first, ...others] = dishes;
  const mean = meanOf(
    sumOf(dishes.map(dish => ({ entryCount: 1, ratingSum: dish.rating }))),
  );
  return (
    <PhotoRow
      uri={usePhotoUris().thumbnail(dishes.find(dish => dish.cover)?.cover)}
      title={first.place.name}
      subtitle={dotted(
        first.place.latinName,
        occasionOf(first),
        others.length ? `${dishes.length} dishes` : first.dishName,
      )}
      detail={
        others.length ? (
          <MeanStars mean={mean} />
        ) : (
          <Stars rating={first.rating} />
        )
      }
      onPress={() =>
        others.length
          ? open(first.place.name, {
              placeId: first.place.id,
              fromDay: localDay(first),
              toDay: localDay(first),
            })
          : go('EntryDetail', { entryId: first.id })
      }
    />
  );
}

/** Day by day, a row for each meal. */
export function TripDiary({ entries }: { entries: EntrySummary[] }) {
  return [...groupedBy(entries, localDay)].map(([day, dishes]) => (
    <Group
      key={day}
      title={dayLabel(day, 'EEEE d MMMM')}
      aside={listed([
        ...new Set(dishes.flatMap(dish => dish.place.city ?? [])),
      ])}>
      {mealsOf(dishes, dish => dish.place.id)
        .sort(([a], [b]) => a.eatenAt - b.eatenAt)
        .map(meal => (
          <MealRow key={meal[0].id} dishes={meal} />
        ))}
    </Group>
  ));
}
