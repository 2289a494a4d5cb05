export interface FoodGuess {
  dish: string;
  confidence: number;
  kcal: number | null;
}

export interface FoodIdentifier {
  identify(photoUri: string): Promise<FoodGuess>;
}
