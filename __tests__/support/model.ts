import { createFoodIdentifier } from '@/services/food/identifier';
import { labelVector } from '@/services/food/labelVectors';
import dishes from '../../assets/food/dishes.json';
import { openTestCore } from './core';

/** What the stand-in model can see, each as the mean of some labels' vectors. */
const SIGHTS = {
  pizza: ['Pizza'],
  sushi: ['Sushi'],
  curry: ['Butter chicken'],
  cake: ['Cheesecake'],
  noodles: ['Ramen', 'Pho', 'Laksa', 'Udon'],
  beach: ['a beach'],
  receipt: ['a receipt'],
};
const NAMES = Object.keys(SIGHTS);
const SHADE = 30;

/** For `makeTestPhoto`: the shade of grey in which the stand-in sees this. */
export function pictureOf(sight) {
  const level = SHADE * NAMES.indexOf(sight);
  return { color: `rgb(${level},${level},${level})` };
}

const meanOf = labels =>
  labels
    .map(labelVector)
    .reduce((sum, vector) => sum.map((part, at) => part + vector[at]))
    .map(part => part / labels.length);

/** What all names have in common, which no photo has. */
const WORDINESS = meanOf(dishes.map(dish => dish.name));

export const encoder = {
  encode: async pixels =>
    meanOf(SIGHTS[NAMES[Math.round(pixels[0] / SHADE)]]).map(
      (part, at) => part - WORDINESS[at],
    ),
  release: async () => {},
};

/** The real identifier but for the network itself. `encode` is a spy. */
export async function openCoreWithModel(overrides) {
  const core = await openTestCore(overrides);
  const encode = jest.fn(encoder.encode);
  core.device.foodIdentifier = createFoodIdentifier(core.device, async () => ({
    ...encoder,
    encode,
  }));
  return { core, encode };
}
