import type { FoodIdentifier } from '@/types/food';

export type FakeFoodMode = 'fixed' | 'unsure' | 'failing';

export const createFakeFoodIdentifier = (
  mode: FakeFoodMode,
): FoodIdentifier => ({
  async identify() {
    if (mode === 'failing') {
      throw new Error('The model failed');
    }
    return {
      dish: 'Burger',
      confidence: mode === 'fixed' ? 0.9 : 0.3,
      kcal: 540,
    };
  },
});
