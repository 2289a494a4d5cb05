import { FOOD_MODEL } from '@/constants/foodModel';
import { dot } from '@/rules/food/likeness';
import { packVector } from './packVector';

const ROUNDS = 60;

function weightedSum(vectors: Float32Array[], weights: number[]) {
  const sum = new Float32Array(vectors[0]?.length ?? 0);
  vectors.forEach((vector, index) => {
    for (let at = 0; at < sum.length; at++) {
      sum[at] = (sum[at] ?? 0) + (vector[at] ?? 0) * (weights[index] ?? 0);
    }
  });
  return sum;
}

function orthonormal(vectors: Float32Array[]): Float32Array[] {
  const axes: Float32Array[] = [];
  for (const vector of vectors) {
    const rest = weightedSum(
      [vector, ...axes],
      [1, ...axes.map(axis => -dot(axis, vector))],
    );
    axes.push(weightedSum([rest], [1 / Math.hypot(...rest)]));
  }
  return axes;
}

/** The principal components of the dish names' embeddings, and their mean along each. No photo goes into them. */
export function lookSpaceOf(names: Float32Array[]) {
  const mean = weightedSum(
    names,
    names.map(() => 1 / names.length),
  );
  const spread = names.map(name => weightedSum([name, mean], [1, -1]));
  let axes: Float32Array[] = spread.slice(0, FOOD_MODEL.lookSize);
  for (let round = 0; round < ROUNDS; round++) {
    axes = orthonormal(
      axes.map(axis =>
        weightedSum(
          spread,
          spread.map(name => dot(name, axis)),
        ),
      ),
    );
  }
  return {
    axes: axes.map(axis => packVector([axis])),
    centre: axes.map(axis => Number(dot(axis, mean).toFixed(4))),
  };
}
