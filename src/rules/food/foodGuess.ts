import type { Dish, DishGuess, FoodGuess } from '@/types/food';

const CONFIDENT_FROM = 0.5;
export const WORTH_OFFERING_FROM = 0.03;
export const MAX_GUESSES = 4;

export const isConfident = ({ confidence }: DishGuess): boolean =>
  confidence >= CONFIDENT_FROM;

/** From guesses that are best first. */
export function asFoodGuess(ranked: DishGuess[]): FoodGuess {
  const [best, ...runnersUp] = ranked
    .slice(0, MAX_GUESSES)
    .map(({ dish, confidence, kcal, eaten }) => ({
      dish,
      confidence,
      kcal,
      ...(eaten && { eaten }),
    }));
  if (!best) {
    throw new Error('There is no dish to guess');
  }
  return { ...best, runnersUp };
}

/** What is worth offering. A photo with no food in it gets nothing. */
export const plausibleGuesses = ({
  runnersUp = [],
  ...best
}: FoodGuess): DishGuess[] =>
  [best, ...runnersUp]
    .filter(guess => guess.confidence >= WORTH_OFFERING_FROM)
    .slice(0, MAX_GUESSES);

/** Rounded to ten, so that it reads as the estimate that it is. Tea keeps its 3. */
export function servingCalories({ grams, kcalPer100g }: Dish): number | null {
  if (grams === undefined || kcalPer100g === undefined) {
    return null;
  }
  const kcal = (grams * kcalPer100g) / 100;
  return kcal < 10 ? Math.round(kcal) : Math.round(kcal / 10) * 10;
}

export const dishNames = ({ name, aliases = [] }: Dish): string[] => [
  name,
  ...aliases,
];
