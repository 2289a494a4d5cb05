import type { Look } from '@/types/food';

/** Long enough for whole numbers to be exact to 0.2%, and short enough for most to fit in a byte. */
export const LOOK_LENGTH = 400;

/** Likenesses from which two photos are taken to show the same thing. */
export const ALIKE_FROM = {
  dish: 0.6,
  plateAtOneTable: 0.68,
  /** For photos with no time to say that they belong together. */
  plate: 0.8,
};

/** Shares of the model's vote from which a picture is taken to show food. */
export const FOOD_FROM = { glance: 0.35, closeLook: 0.85, loggedAsDish: 0.5 };

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) {
    sum += (a[at] ?? NaN) * (b[at] ?? NaN);
  }
  return sum;
}

export function lookAlong(direction: number[]): Look {
  const scale = LOOK_LENGTH / Math.hypot(...direction);
  return direction.map(value => Math.round(value * scale) || 0);
}

/** 1 for the same picture, and about 0.2 for unrelated dishes. */
export const likeness = (a: Look, b: Look): number =>
  dot(a, b) / LOOK_LENGTH ** 2;

export const meanLook = (looks: Look[]): Look =>
  lookAlong(
    looks.reduce((sum, look) => sum.map((part, at) => part + (look[at] ?? 0))),
  );
