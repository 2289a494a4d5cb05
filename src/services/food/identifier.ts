import type { FoodIdentifier, ImageEncoder } from '@/types/food';
import { createQueue } from '@/utils/async';
import type { PhotoHost } from './photoPixels';

export interface ModelIdentifier extends FoodIdentifier {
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

  return {
    identify: photoUri =>
      inTurn(async () => {
        const { readModelPixels } = await import('./photoPixels');
        const { guessDish } = await import('./guessDish');
        const pixels = await readModelPixels(host, photoUri);
        encoder ??= await openEncoder();
        return guessDish(await encoder.encode(pixels));
      }),
    unload: () =>
      inTurn(async () => {
        const loaded = encoder;
        encoder = null;
        await loaded?.release();
      }),
  };
}
