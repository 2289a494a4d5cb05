import { rankDishes } from '@/rules/food/dishRanking';
import { dishNames, MAX_GUESSES } from '@/rules/food/foodGuess';
import type { FoodGuess } from '@/types/food';
import notFood from '../../../assets/food/not-food.json';
import { loadDishes } from './dishTable';
import { labelVector } from './labelVectors';

function similarityTo(embedding: Float32Array) {
  const length = Math.hypot(...embedding);
  return (label: string): number => {
    const vector = labelVector(label);
    let product = 0;
    let squares = 0;
    for (let index = 0; index < vector.length; index++) {
      const value = vector[index] ?? 0;
      product += value * (embedding[index] ?? NaN);
      squares += value * value;
    }
    return product / (length * Math.sqrt(squares));
  };
}

/** Scores a photo's embedding against every name in the table. */
export async function guessDish(embedding: Float32Array): Promise<FoodGuess> {
  const similarity = similarityTo(embedding);
  const matches = (await loadDishes()).map(dish => ({
    dish,
    similarity: Math.max(...dishNames(dish).map(similarity)),
  }));
  const ranked = rankDishes(matches, notFood.map(similarity));
  const [best, ...runnersUp] = ranked.slice(0, MAX_GUESSES);
  if (!best || Number.isNaN(best.confidence)) {
    throw new Error('The model gave no usable embedding');
  }
  return { ...best, runnersUp };
}
