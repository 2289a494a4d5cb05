import { isConfident } from '@/rules/food/foodGuess';
import { findDish } from '@/services/food/dishTable';
import type { DishGuess } from '@/types/food';
import { isFood, type LabelledPhoto } from './labelledPhotos';

export type Answer = DishGuess & LabelledPhoto;

/** A count out of a total, with its goal in per cent. */
export interface Share {
  name: string;
  count: number;
  of: number;
  atLeast?: number;
  atMost?: number;
}

/** The labelled dish, or a kind of it. The general dish does not pass for one of its kinds. */
async function isRight({ label, dish }: Answer): Promise<boolean> {
  const [wanted, given] = await Promise.all([findDish(label), findDish(dish)]);
  return (
    dish === label ||
    (!!wanted && (given === wanted || given?.kindOf === wanted.name))
  );
}

export async function rightAnswers(answers: Answer[]): Promise<Answer[]> {
  const verdicts = await Promise.all(answers.map(isRight));
  return answers.filter((_, index) => verdicts[index]);
}

export async function accuracyFigures(
  answers: Answer[],
  rightFirstGoal = 75,
): Promise<Share[]> {
  const food = answers.filter(isFood);
  const others = answers.filter(answer => !isFood(answer));
  const right = await rightAnswers(food);
  const confident = (group: Answer[]) => group.filter(isConfident).length;
  return [
    {
      name: 'Confident and right',
      count: confident(right),
      of: food.length,
      atLeast: 60,
    },
    {
      name: 'Right first time',
      count: right.length,
      of: food.length,
      atLeast: rightFirstGoal,
    },
    {
      name: 'Confident answers that are right',
      count: confident(right),
      of: confident(food),
      atLeast: 90,
    },
    {
      name: 'Non-food photos given a confident dish',
      count: confident(others),
      of: others.length,
      atMost: 5,
    },
  ];
}

/** Prints a share beside its goal, and says whether it passes `--check`. */
export function printShare({ name, count, of, atLeast, atMost }: Share) {
  const percent = (100 * count) / of;
  const missed =
    percent < (atLeast ?? -Infinity) || percent > (atMost ?? Infinity);
  const goal = (atLeast && `≥ ${atLeast}%`) || (atMost && `≤ ${atMost}%`);
  console.log(
    name.padEnd(46) + (of ? `${percent.toFixed(1)}%` : '-').padStart(6),
    ` (${count} of ${of})`.padEnd(14),
    goal ? `goal ${goal}${missed ? '  MISSED' : ''}` : '',
  );
  return !missed;
}
