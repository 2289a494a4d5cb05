import { lookAlong } from '@/rules/food/likeness';
import { withOwnDishes } from '@/rules/food/ownDishes';

/** Identify's answer when Caprese salad is logged, with a photo of this likeness to the new one. */
function answer(votes, likeness, { here = false } = {}) {
  const known = lookAlong([likeness, Math.sqrt(1 - likeness ** 2), 0]);
  const study = {
    guesses: Object.entries(votes).map(([dish, confidence]) => ({
      dish,
      general: dish,
      confidence,
      kcal: null,
    })),
    foodShare: 1,
    look: lookAlong([1, 0, 0]),
    tableLook: lookAlong([0, 0, 1]),
  };
  const name = 'Caprese salad';
  return withOwnDishes(study, [
    {
      name,
      kcal: null,
      listed: { name },
      nearest: known,
      latest: [known],
      here: here ? [known] : [],
    },
  ]).dish;
}

test('a logged dish wins where the table half sees it', () => {
  expect(answer({ Bruschetta: 0.6, 'Caprese salad': 0.15 }, 0.7)).toBe(
    'Caprese salad',
  );
});

test('a logged lookalike leaves a sure answer alone, except where it was eaten', () => {
  const votes = { Bruschetta: 0.9, 'Caprese salad': 0.02 };
  expect(answer(votes, 0.72)).toBe('Bruschetta');
  expect(answer(votes, 0.72, { here: true })).toBe('Caprese salad');
});

test('the same plate gets its logged name, though the table does not see that dish in it', () => {
  expect(answer({ Bruschetta: 0.99 }, 0.85)).toBe('Caprese salad');
});
