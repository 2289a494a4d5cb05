import { rankDishes } from '@/rules/food/dishRanking';
import { isConfident, plausibleGuesses } from '@/rules/food/foodGuess';
import { accuracyFigures } from '../../scripts/food/accuracy';

const DISHES = [
  { name: 'Burger', grams: 200, kcalPer100g: 250 },
  { name: 'Cheeseburger', kindOf: 'Burger', grams: 200, kcalPer100g: 300 },
  { name: 'Veggie burger', kindOf: 'Burger' },
  { name: 'Bagel' },
];

/** Ranks a photo to which the model gives these shares of its vote. */
function rank(shares, notFood = []) {
  const similarity = share => 0.2 + Math.log(share) / 100;
  const matches = DISHES.map((dish, at) => ({
    dish,
    similarity: similarity(shares[at]),
  }));
  return rankDishes(matches, notFood.map(similarity)).guesses.map(
    ({ dish, confidence, kcal }) => [dish, Number(confidence.toFixed(2)), kcal],
  );
}

test('kinds that split the vote are answered with their general dish', () => {
  expect(rank([0.05, 0.3, 0.25, 0.4])).toEqual([
    ['Burger', 0.6, 500],
    ['Bagel', 0.4, null],
  ]);
});

test('a kind that stands out is named, with its own calories', () => {
  expect(rank([0.2, 0.6, 0.1, 0.1])[0]).toEqual(['Cheeseburger', 0.8, 600]);
});

test('a kind is not named on the strength of the general dish', () => {
  expect(rank([0.7, 0.1, 0.1, 0.1])[0]).toEqual(['Burger', 0.9, 500]);
});

test('likeness to something that is not food takes confidence away', () => {
  expect(rank([0.01, 0.01, 0.01, 0.17], [0.5, 0.3])[0]).toEqual([
    'Bagel',
    0.17,
    null,
  ]);
});

test('exactly 0.5 is a suggestion', () => {
  expect(isConfident({ confidence: 0.5 })).toBe(true);
  expect(isConfident({ confidence: 0.499 })).toBe(false);
});

test('wild guesses are not offered', () => {
  const runnersUp = [
    { dish: 'Udon', confidence: 0.1 },
    { dish: 'Flan', confidence: 0.001 },
  ];
  const offered = plausibleGuesses({
    dish: 'Ramen',
    confidence: 0.4,
    runnersUp,
  });
  expect(offered.map(guess => guess.dish)).toEqual(['Ramen', 'Udon']);
  expect(plausibleGuesses({ dish: 'Flan', confidence: 0.001 })).toEqual([]);
});

test('the evaluation accepts an alias or a kind, but not a vaguer answer', async () => {
  const answers = [
    ['hamburger', 'Cheeseburger', 0.9],
    ['cup_cakes', 'Cupcakes', 0.4],
    ['breakfast_burrito', 'Burrito', 0.8],
    ['unknown_dish', '', 0],
    ['_nonfood', 'Pizza', 0.5],
    ['_nonfood', 'Pizza', 0.1],
    ['_nonfood', 'Tea', 0],
  ].map(([label, dish, confidence]) => ({ label, dish, confidence }));
  const figures = await accuracyFigures(answers);
  expect(figures.map(({ count, of }) => `${count}/${of}`)).toEqual([
    '1/4',
    '2/4',
    '1/2',
    '1/3',
  ]);
});
