import type { FoodGuess, FoodIdentifier } from '@/types/food';

export type FakeFoodMode = 'fixed' | 'unsure' | 'failing';

const ANSWERS: Record<'fixed' | 'unsure', FoodGuess> = {
  fixed: { dish: 'Burger', confidence: 0.9, kcal: 540 },
  unsure: {
    dish: 'Burger',
    confidence: 0.3,
    kcal: 540,
    runnersUp: [
      { dish: 'Pulled pork sandwich', confidence: 0.2, kcal: 560 },
      { dish: 'Bagel', confidence: 0.1, kcal: null },
    ],
  },
};

export const createFakeFoodIdentifier = (
  mode: FakeFoodMode,
): FoodIdentifier => ({
  async identify() {
    if (mode === 'failing') {
      throw new Error('The model failed');
    }
    return ANSWERS[mode];
  },
});
