import { rankDishes } from '@/rules/food/dishRanking';
import { dishNames } from '@/rules/food/foodGuess';
import { dot, lookAlong } from '@/rules/food/likeness';
import type { PhotoStudy } from '@/types/food';
import lookSpace from '../../../assets/food/look-space.json';
import notFood from '../../../assets/food/not-food.json';
import { loadDishes } from './dishTable';
import { labelVector, unpackVector } from './labelVectors';

/** Enough for a person's own dish to find its namesake among them. */
const KEPT_GUESSES = 8;

let axes: Float32Array[] | undefined;

/** Keeps the directions in which dishes differ, and drops those of tables, plates and light. */
const project = (vector: Float32Array) =>
  (axes ??= lookSpace.axes.map(unpackVector)).map(axis => dot(axis, vector));

/** Scores a photo's embedding against every name in the table. */
export async function readEmbedding(
  embedding: Float32Array,
): Promise<PhotoStudy> {
  const length = Math.hypot(...embedding);
  const similarity = (label: string) =>
    dot(labelVector(label), embedding) / length;
  const matches = (await loadDishes()).map(dish => ({
    dish,
    similarity: Math.max(...dishNames(dish).map(similarity)),
  }));
  const { guesses, foodShare } = rankDishes(matches, notFood.map(similarity));
  if (Number.isNaN(foodShare)) {
    throw new Error('The model gave no usable embedding');
  }
  const best = matches.reduce((a, b) => (b.similarity > a.similarity ? b : a));
  return {
    guesses: guesses.slice(0, KEPT_GUESSES),
    foodShare,
    look: lookAlong(project(embedding)),
    tableLook: lookAlong(
      project(labelVector(best.dish.name)).map(
        (value, at) => value - (lookSpace.centre[at] ?? 0),
      ),
    ),
  };
}
