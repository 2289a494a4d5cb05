import { MenuSheet } from '@/components/modals/MenuSheet';
import type { DishPart } from '@/components/roll/DishRow';
import { useDishActions } from '@/hooks/roll/useDishActions';
import { useMealActions } from '@/hooks/roll/useMealActions';
import { dishTitle, dishWhen } from '@/rules/roll/wording';
import type { RollDish, RollMeal } from '@/types/roll';
import { dotted } from '@/utils/text';
import type { DishSheetProps } from './DishSheet';

interface DishMenuProps extends DishSheetProps {
  meal: RollMeal;
  /** Every dish, in the order shown. */
  listed: RollDish[];
  onOpen(part: DishPart): void;
}

const summary = (dish: RollDish) => dotted(dishTitle(dish), dishWhen(dish));

export function DishMenu({
  dish,
  meal,
  listed,
  onOpen,
  onClose,
}: DishMenuProps) {
  const { join, skip } = useDishActions(dish);
  const { choosePlace } = useMealActions(meal);
  const wanted = listed.filter(other => !other.skipped);
  const above = wanted[wanted.indexOf(dish) - 1];
  const below = wanted[wanted.indexOf(dish) + 1];
  return (
    <MenuSheet
      title={dishTitle(dish)}
      onClose={onClose}
      items={[
        { icon: 'edit-2', title: 'Rename', onPress: () => onOpen('name') },
        dish.photos.length > 1 && {
          icon: 'scissors',
          title: 'Split',
          subtitle: 'These photos show more than one dish',
          onPress: () => onOpen('photos'),
        },
        !!above && {
          icon: 'arrow-up',
          title: 'Join with the one above',
          subtitle: summary(above),
          onPress: () => join(above, dish),
        },
        !!below && {
          icon: 'arrow-down',
          title: 'Join with the one below',
          subtitle: summary(below),
          onPress: () => join(dish, below),
        },
        meal.dishes.length > 1 && {
          icon: 'map-pin',
          title: 'Eaten somewhere else',
          subtitle: 'Choose a place for this dish alone',
          onPress: () => choosePlace(dish),
        },
        {
          icon: 'eye-off',
          title: 'Skip',
          subtitle: 'Leave it out of your journal',
          onPress: () => skip(true),
        },
      ]}
    />
  );
}
