export interface DishSuggestion {
  dish: string;
  /** For one restaurant serving; null when the table has no figure. */
  kcal: number | null;
}

export interface DishGuess extends DishSuggestion {
  /** From 0 to 1. */
  confidence: number;
}

export interface FoodGuess extends DishGuess {
  /** The next most likely dishes, best first. */
  runnersUp?: DishGuess[];
}

export interface FoodIdentifier {
  identify(photoUri: string): Promise<FoodGuess>;
}

/** A row of the calorie table. */
export interface Dish {
  name: string;
  /** The weight of a restaurant serving. */
  grams?: number;
  kcalPer100g?: number;
  /** Where the energy figure is from: `FNDDS` and a food code, or `model-estimated`. */
  source?: string;
  /** The name of the general dish: a cheeseburger is a kind of burger. */
  kindOf?: string;
  aliases?: string[];
  drink?: boolean;
}

/** The loaded model, which turns a square of RGB pixels into an embedding. */
export interface ImageEncoder {
  encode(pixels: Uint8Array): Promise<Float32Array>;
  release(): Promise<void>;
}
