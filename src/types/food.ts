export interface DishSuggestion {
  dish: string;
  /** For one restaurant serving; null when the table has no figure. */
  kcal: number | null;
}

export interface DishGuess extends DishSuggestion {
  /** From 0 to 1. */
  confidence: number;
  /** Set for a dish from the person's journal. */
  eaten?: 'here' | 'before';
}

export interface TableGuess extends DishGuess {
  /** The name of the dish that it is a kind of, or its own. */
  general: string;
}

/** How a dish looks, as numbers that `likeness` compares. */
export type Look = number[];

/** All that the model makes of one photo. */
export interface PhotoStudy {
  /** Best first. */
  guesses: TableGuess[];
  /** From 0 to 1: the dishes' share of the vote, against things that are not food. */
  foodShare: number;
  look: Look;
  /** The look of the table's best dish, from its name alone. */
  tableLook: Look;
}

export interface FoodGuess extends DishGuess {
  /** The next most likely dishes, best first. */
  runnersUp?: DishGuess[];
}

export interface FoodIdentifier {
  identify(photoUri: string): Promise<FoodGuess>;
  /** This and `glance` need the model: without it they are missing, or give null. */
  study?(photoUri: string): Promise<PhotoStudy | null>;
  /** A quick, rough `foodShare`. */
  glance?(photoUri: string): Promise<number | null>;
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
