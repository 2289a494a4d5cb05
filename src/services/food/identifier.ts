import { FOOD_MODEL } from '@/constants/foodModel';
import { asFoodGuess } from '@/rules/food/foodGuess';
import type { FoodIdentifier, ImageEncoder, PhotoStudy } from '@/types/food';
import { createQueue } from '@/utils/async';
import type { PhotoHost } from './photoPixels';

export interface ModelIdentifier extends FoodIdentifier {
  study(photoUri: string): Promise<PhotoStudy>;
  glance(photoUri: string): Promise<number>;
  /** Frees the model's memory. The next photo loads it again. */
  unload(): Promise<void>;
}

/** The one pipeline for every host. Nothing is loaded until the first photo. */
export function createFoodIdentifier(
  host: PhotoHost,
  openEncoder: () => Promise<ImageEncoder>,
): ModelIdentifier {
  const inTurn = createQueue();
  let encoder: ImageEncoder | null = null;

  const studyAt = (edge: number, photoUri: string) =>
    inTurn(async () => {
      const { readModelPixels } = await import('./photoPixels');
      const { readEmbedding } = await import('./readEmbedding');
      const pixels = await readModelPixels(host, photoUri, edge);
      encoder ??= await openEncoder();
      return readEmbedding(await encoder.encode(pixels));
    });
  const study = (photoUri: string) => studyAt(FOOD_MODEL.edge, photoUri);

  return {
    study,
    identify: async photoUri => asFoodGuess((await study(photoUri)).guesses),
    glance: async photoUri =>
      (await studyAt(FOOD_MODEL.glanceEdge, photoUri)).foodShare,
    unload: () =>
      inTurn(async () => {
        const loaded = encoder;
        encoder = null;
        await loaded?.release();
      }),
  };
}
