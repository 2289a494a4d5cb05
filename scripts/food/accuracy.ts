import { isConfident } from '@/rules/food/foodGuess';
import { findDish } from '@/services/food/dishTable';
import type { DishGuess } from '@/types/food';

export const NOT_FOOD_FOLDER = '_nonfood';

export interface Answer extends DishGuess {
  /** The name of the photo's folder. */
  label: string;
}

/** The labelled dish, or a kind of it. The general dish does not pass for one of its kinds. */
async function isRight({ label, dish }: Answer): Promise<boolean> {
  const [wanted, given] = await Promise.all([findDish(label), findDish(dish)]);
  return !!wanted && (given === wanted || given?.kindOf === wanted.name);
}

export async function accuracyFigures(answers: Answer[]) {
  const others = answers.filter(({ label }) => label === NOT_FOOD_FOLDER);
  const food = answers.filter(({ label }) => label !== NOT_FOOD_FOLDER);
  const verdicts = await Promise.all(food.map(isRight));
  const right = food.filter((_, index) => verdicts[index]);
  const confident = (group: Answer[]) => group.filter(isConfident).length;
  return [
    { name: 'Confident and right', count: confident(right), of: food.length },
    { name: 'Right first time', count: right.length, of: food.length },
    {
      name: 'Confident answers that are right',
      count: confident(right),
      of: confident(food),
    },
    {
      name: 'Non-food photos given a confident dish',
      count: confident(others),
      of: others.length,
    },
  ];
}
