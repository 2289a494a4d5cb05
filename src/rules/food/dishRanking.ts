import type { Dish, TableGuess } from '@/types/food';
import { groupedBy } from '@/utils/collections';
import { isConfident, servingCalories } from './foodGuess';

/** Turns similarities into odds. The model's own 112 is a little too sure of itself. */
const SHARPNESS = 100;

export interface DishMatch {
  dish: Dish;
  /** The cosine between the photo's embedding and the dish's. */
  similarity: number;
}

interface Share {
  dish: Dish;
  share: number;
}

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

const guessOf = (dish: Dish, confidence: number): TableGuess => ({
  dish: dish.name,
  general: dish.kindOf ?? dish.name,
  confidence: Math.min(1, confidence),
  kcal: servingCalories(dish),
});

/**
 * One guess for a dish and its kinds, which would otherwise split their vote. A
 * kind also counts the general dish's share, since a cheeseburger is a burger.
 */
function guessForFamily(family: Share[]): TableGuess {
  const best = family.reduce((a, b) => (b.share > a.share ? b : a));
  const general = family.find(({ dish }) => !dish.kindOf) ?? best;
  const whole = guessOf(general.dish, sum(family.map(({ share }) => share)));
  if (best === general) {
    return whole;
  }
  const kind = guessOf(best.dish, best.share + general.share);
  return isConfident(whole) && !isConfident(kind) ? whole : kind;
}

/** Best first. Likeness to things that are not food takes confidence from every dish. */
export function rankDishes(matches: DishMatch[], notFood: number[]) {
  const odds = (similarity: number) => Math.exp(similarity * SHARPNESS);
  const total = sum(
    [...matches.map(match => match.similarity), ...notFood].map(odds),
  );
  const shares = matches.map(({ dish, similarity }) => ({
    dish,
    share: odds(similarity) / total,
  }));
  const guesses = [
    ...groupedBy(shares, ({ dish }) => dish.kindOf ?? dish.name).values(),
  ]
    .map(guessForFamily)
    .sort((a, b) => b.confidence - a.confidence);
  return { guesses, foodShare: sum(shares.map(({ share }) => share)) };
}
