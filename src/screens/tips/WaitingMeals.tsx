import { Group } from '@/components/layout/Group';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useWaitingMeals } from '@/hooks/import/useWaitingMeals';
import type { Tip } from '@/types/tips';
import { counted } from '@/utils/text';

export function WaitingMeals({ tip }: { tip: Tip }) {
  const meals = useWaitingMeals(tip);
  const more = meals ? tip.mealCount - meals.length : 0;
  return (
    <Group title={`${counted(tip.mealCount, 'meal')} waiting`}>
      <AppText kind="detail" ink="muted">
        An imported meal joins your Journal once its place is on the map.
      </AppText>
      {meals?.map(({ id, title, facts }) => (
        <ListRow key={id} icon="star" title={title} subtitle={facts} />
      ))}
      {more > 0 && (
        <AppText kind="detail" ink="muted">
          And {counted(more, 'more meal')}
        </AppText>
      )}
    </Group>
  );
}
