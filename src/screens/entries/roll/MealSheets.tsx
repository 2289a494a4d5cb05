import { MenuSheet } from '@/components/modals/MenuSheet';
import type { MealPart } from '@/components/roll/MealCard';
import { useMealActions } from '@/hooks/roll/useMealActions';
import { useHostViews } from '@/hooks/useCore';
import { wallClock } from '@/rules/mealTime';
import { mealTitle, mealWhen } from '@/rules/roll/wording';
import { usePalette } from '@/theme';
import type { RollMeal } from '@/types/roll';
import { dotted } from '@/utils/text';
import { DishSheet } from './DishSheet';
import { PhotosSheet } from './PhotosSheet';

interface MealSheetsProps {
  meal: RollMeal;
  /** The meals that are not skipped, in order. */
  meals: RollMeal[];
  part: MealPart | null;
  onOpen(part: MealPart | null): void;
}

const summary = (meal: RollMeal) => dotted(mealTitle(meal), mealWhen(meal));

/** Whichever part of a meal is being corrected. */
export function MealSheets({ meal, meals, part, onOpen }: MealSheetsProps) {
  const { DatePicker } = useHostViews();
  const { dark } = usePalette();
  const { setTime, join, skip } = useMealActions(meal);
  const above = meals[meals.indexOf(meal) - 1];
  const below = meals[meals.indexOf(meal) + 1];
  const close = () => onOpen(null);

  return (
    <>
      {part === 'dish' && <DishSheet meal={meal} onClose={close} />}
      {part === 'photos' && <PhotosSheet meal={meal} onClose={close} />}
      {part === 'menu' && (
        <MenuSheet
          title={mealTitle(meal)}
          onClose={close}
          items={[
            meal.photos.length > 1 && {
              icon: 'scissors',
              title: 'Split',
              subtitle: 'These photos show more than one dish',
              onPress: () => onOpen('photos'),
            },
            !!above && {
              icon: 'arrow-up',
              title: 'Join with the one above',
              subtitle: summary(above),
              onPress: () => join(above, meal),
            },
            !!below && {
              icon: 'arrow-down',
              title: 'Join with the one below',
              subtitle: summary(below),
              onPress: () => join(meal, below),
            },
            {
              icon: 'eye-off',
              title: 'Skip',
              subtitle: 'Leave it out of your journal',
              onPress: () => skip(true),
            },
          ]}
        />
      )}
      <DatePicker
        visible={part === 'time'}
        title="Date and time"
        mode="datetime"
        value={wallClock(meal.time)}
        dark={dark}
        onCancel={close}
        onConfirm={reading => {
          close();
          void setTime(reading);
        }}
      />
    </>
  );
}
