import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import * as runtime from 'onnxruntime-web';
import { FOOD_MODEL } from '@/constants/foodModel';
import { createFoodIdentifier } from '@/services/food/identifier';
import { openImageEncoder } from '@/services/food/imageEncoder';
import type { PhotoHost } from '@/services/food/photoPixels';

export const FOOD_MODEL_FILE = `assets/bundled/${FOOD_MODEL.path}`;

export const hasFoodModel = (): boolean => existsSync(FOOD_MODEL_FILE);

export function createNodeFoodIdentifier(host: PhotoHost) {
  runtime.env.wasm.numThreads = Math.min(4, availableParallelism());
  return createFoodIdentifier(host, () =>
    openImageEncoder(runtime, FOOD_MODEL_FILE),
  );
}
