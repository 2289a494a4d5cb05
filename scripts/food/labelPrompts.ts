import { dishNames } from '@/rules/food/foodGuess';
import { loadDishes } from '@/services/food/dishTable';
import notFood from '../../assets/food/not-food.json';

/** Every label, with the sentences whose embeddings are averaged to make its vector. */
export async function labelPrompts(): Promise<Map<string, string[]>> {
  const prompts = new Map<string, string[]>();
  for (const dish of await loadDishes()) {
    // Without the second sentence, "maki" is also a lemur and "apple" a laptop.
    const type = dish.drink ? 'drink' : 'food';
    for (const name of dishNames(dish)) {
      prompts.set(name, [
        `a photo of ${name}.`,
        `a photo of ${name}, a type of ${type}.`,
      ]);
    }
  }
  for (const thing of notFood) {
    prompts.set(thing, [`a photo of ${thing}.`]);
  }
  return prompts;
}
