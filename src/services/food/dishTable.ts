import { tableKey, dishWords } from '@/rules/food/tableKey';
import { dishNames, servingCalories } from '@/rules/food/foodGuess';
import type { Dish } from '@/types/food';
import { uniqueBy } from '@/utils/collections';

export const loadDishes = async (): Promise<Dish[]> =>
  (await import('../../../assets/food/dishes.json')).default;

async function buildIndex() {
  const names = (await loadDishes()).flatMap(dish =>
    dishNames(dish).map(name => ({
      dish,
      name,
      words: dishWords(name).join(' '),
    })),
  );
  const byKey = new Map(names.map(({ name, dish }) => [tableKey(name), dish]));
  return { names, byKey };
}

let index: ReturnType<typeof buildIndex> | undefined;
const loadIndex = () => (index ??= buildIndex());

/** By its whole name or an alias. Part of a name is not enough: "apple" is no apple pie. */
export async function findDish(name: string): Promise<Dish | null> {
  return (await loadIndex()).byKey.get(tableKey(name)) ?? null;
}

export async function caloriesFor(dishName: string): Promise<number | null> {
  const dish = await findDish(dishName);
  return dish && servingCalories(dish);
}

/** Names that start as typed, then names with a later word that does; one for each dish. */
export async function completeDishName(
  typed: string,
  limit: number,
): Promise<string[]> {
  const start = dishWords(typed).join(' ');
  if (!start) {
    return [];
  }
  const { names } = await loadIndex();
  const matches = [
    ...names.filter(({ words }) => words.startsWith(start)),
    ...names.filter(({ words }) => words.includes(` ${start}`)),
  ];
  return uniqueBy(matches, ({ dish }) => dish)
    .slice(0, limit)
    .map(({ name }) => name);
}
