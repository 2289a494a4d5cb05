import { existsSync } from 'node:fs';
import { FOOD_MODEL } from '@/constants/foodModel';
import { createFoodIdentifier } from '@/services/food/identifier';
import { openImageEncoder } from '@/services/food/imageEncoder';
import type { PhotoHost } from '@/services/food/photoPixels';

export const FOOD_MODEL_FILE = `assets/bundled/${FOOD_MODEL.path}`;

export const hasFoodModel = (): boolean => existsSync(FOOD_MODEL_FILE);

/** The native runtime, in the phones' version. One thread keeps processor times comparable. */
export const openNodeEncoder = async (file = FOOD_MODEL_FILE) =>
  openImageEncoder(await import('onnxruntime-node'), file, {
    intraOpNumThreads: 1,
  });

export const createNodeFoodIdentifier = (host: PhotoHost) =>
  createFoodIdentifier(host, openNodeEncoder);
