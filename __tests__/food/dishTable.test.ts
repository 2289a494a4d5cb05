import { dishNames, servingCalories } from '@/rules/food/foodGuess';
import {
  caloriesFor,
  completeDishName,
  findDish,
} from '@/services/food/dishTable';
import dishes from '../../assets/food/dishes.json';
import vectors from '../../assets/food/label-vectors.json';
import { labelPrompts } from '../../scripts/food/labelPrompts';

test('over 500 dishes each have a believable serving and say where its energy is from', () => {
  expect(dishes.length).toBeGreaterThanOrEqual(500);
  const odd = dishes.filter(
    dish =>
      !/^(FNDDS \d{8}|model-estimated)$/.test(dish.source) ||
      !(dish.grams >= 30 && dish.grams <= 800) ||
      !(servingCalories(dish) <= 1500),
  );
  expect(odd).toEqual([]);
});

test('every name and alias leads to its own dish', async () => {
  for (const dish of dishes) {
    for (const name of dishNames(dish)) {
      expect([name, (await findDish(name)).name]).toEqual([name, dish.name]);
    }
  }
});

test('a kind belongs to a general dish, never to another kind', () => {
  const general = dishes.filter(dish => !dish.kindOf).map(dish => dish.name);
  expect(
    dishes.filter(({ kindOf }) => kindOf && !general.includes(kindOf)),
  ).toEqual([]);
});

test('the vectors match the labels (if not, run `npm run food:labels`)', async () => {
  expect(Object.keys(vectors)).toEqual([...(await labelPrompts()).keys()]);
});

test.each([
  ['  PHỞ ', 570],
  ['creme brulee', 380],
  ['Fish & Chips', 970],
  ['fish ’n’ chips', 970],
  ['taco', 560],
  ['Club sandwiches', 700],
  ['hamburger', 690],
  ['Tea', 3],
])('%j is %i kcal', async (typed, kcal) => {
  expect(await caloriesFor(typed)).toBe(kcal);
});

test.each(['', ' ', 's', 'pizz', 'pizza oven', 'constructor', '🍕'])(
  '%j gets no estimate',
  async typed => {
    expect(await caloriesFor(typed)).toBeNull();
  },
);

test('a dish with no figure gets none', () => {
  expect(servingCalories({ name: 'Tasting menu' })).toBeNull();
});

test('completion puts the start of a name first, and offers a dish once', async () => {
  expect(await completeDishName('ram', 5)).toEqual([
    'Ramen',
    'Tonkotsu ramen',
    'Miso ramen',
  ]);
  expect(await completeDishName('lasagn', 5)).toEqual(['Lasagne']);
  expect(await completeDishName('banh', 1)).toEqual(['Bánh mì']);
  expect(await completeDishName('beef n', 5)).toEqual(['Beef noodle soup']);
  expect(await completeDishName(' ', 5)).toEqual([]);
});
