import { type ReactElement, useState } from 'react';
import { RowList } from '@/components/layout/RowList';
import type { DishPart } from '@/components/roll/DishRow';
import { useDishSuggestions, useSeenCalories } from '@/hooks/roll/useRoll';
import { mealsOf } from '@/rules/roll/grouping';
import { placeOffers } from '@/rules/roll/places';
import type { Rating } from '@/types/records';
import type { RollDish, RollMeal } from '@/types/roll';
import { DishMenu } from './DishMenu';
import { DishSheet } from './DishSheet';
import { DishItem, MealItem, MealTimePicker } from './MealItems';
import { PhotosSheet } from './PhotosSheet';

interface MealListProps {
  dishes: RollDish[];
  header: ReactElement;
  onRate(dishes: RollDish[], rating: Rating): void;
}

interface Line {
  meal: RollMeal;
  /** Missing for the head of the meal. */
  dish?: RollDish;
}

const keyOf = ({ meal, dish }: Line) => dish?.id ?? `meal ${meal.id}`;

export function MealList({
  dishes,

  header,
  onRate,
}: MealListProps) {
  // Held here and not in a row, because the list recycles its rows.
  const [open, setOpen] = useState<{ id: string; part: DishPart | null }>();
  const [timing, setTiming] = useState<{ id: string; visible: boolean }>();
  const [shown, setShown] = useState<number[]>([]);
  useDishSuggestions(dishes);

  const meals = mealsOf(dishes);
  const offers = placeOffers(meals);
  const lines = meals.flatMap((meal): Line[] => [
    { meal },
    ...meal.dishes.map(dish => ({ meal, dish })),
  ]);
  useSeenCalories(shown.flatMap(index => lines[index]?.dish ?? []));
  const opened = lines.find(({ dish }) => dish && dish.id === open?.id);
  const timed = meals.find(meal => meal.id === timing?.id);
  const close = () => setOpen(now => now && { ...now, part: null });

  const renderLine = ({ meal, dish }: Line) =>
    dish ? (
      <DishItem
        dish={dish}
        onRate={rating => onRate([dish], rating)}
        onOpen={part => setOpen({ id: dish.id, part })}
      />
    ) : (
      <MealItem
        meal={meal}
        offer={offers.get(meal.id)}
        onRate={onRate}
        onChooseTime={() => setTiming({ id: meal.id, visible: true })}
      />
    );

  return (
    <>
      <RowList
        items={lines}
        header={header}
        keyOf={keyOf}
        kindOf={({ dish }) => (dish ? 'dish' : 'meal')}
        row={renderLine}
        onShown={setShown}
      />
      {opened?.dish && open?.part === 'name' && (
        <DishSheet dish={opened.dish} onClose={close} />
      )}
      {opened?.dish && open?.part === 'photos' && (
        <PhotosSheet dish={opened.dish} onClose={close} />
      )}
      {opened?.dish && open?.part === 'menu' && (
        <DishMenu
          dish={opened.dish}
          meal={opened.meal}
          listed={meals.flatMap(meal => meal.dishes)}
          onOpen={part => setOpen({ id: open.id, part })}
          onClose={close}
        />
      )}
      {timed && (
        <MealTimePicker
          meal={timed}
          visible={!!timing?.visible}
          onClose={() => setTiming({ id: timed.id, visible: false })}
        />
      )}
    </>
  );
}
