import { FOOD_MODEL } from '@/constants/foodModel';
import { createFoodIdentifier } from '@/services/food/identifier';
import type { PhotoHost } from '@/services/food/photoPixels';
import type { FoodIdentifier, ImageEncoder } from '@/types/food';
import {
  createFakeFoodIdentifier,
  type FakeFoodMode,
} from '../../fakes/foodIdentifier';
import { showHostNotice } from '../notices';
import type { EncodeReply, EncodeRequest } from './encoder.worker';

const modelUrl = `/bundled/${FOOD_MODEL.path}`;

async function openWorkerEncoder(): Promise<ImageEncoder> {
  const worker = new Worker(new URL('./encoder.worker.ts', import.meta.url), {
    type: 'module',
  });
  const crash = new Promise<EncodeReply>(resolve => {
    worker.onerror = () => resolve({ error: 'The model’s worker stopped' });
  });
  return {
    async encode(pixels) {
      const answer = new Promise<EncodeReply>(resolve => {
        worker.onmessage = event => resolve(event.data);
      });
      worker.postMessage({ modelUrl, pixels } satisfies EncodeRequest);
      const reply = await Promise.race([answer, crash]);
      if ('error' in reply) {
        throw new Error(reply.error);
      }
      return reply.embedding;
    },
    release: async () => worker.terminate(),
  };
}

const isModelServed = async () =>
  (await fetch(modelUrl, { method: 'HEAD' })).ok;

/** The real model when it is asked for and installed; otherwise the fake, which owns up each time. */
export function createBrowserFoodIdentifier(
  host: PhotoHost,
  currentMode: () => FakeFoodMode | 'model',
): FoodIdentifier {
  const real = createFoodIdentifier(host, openWorkerEncoder);
  let installed = false;
  const isReal = async () =>
    currentMode() === 'model' && (installed ||= await isModelServed());

  return {
    study: async photoUri => ((await isReal()) ? real.study(photoUri) : null),
    glance: async photoUri => ((await isReal()) ? real.glance(photoUri) : null),
    async identify(photoUri) {
      if (await isReal()) {
        return real.identify(photoUri);
      }
      const mode = currentMode();
      const [fake, reason] =
        mode === 'model'
          ? ['fixed' as const, 'run “npm run food:model” for real ones.']
          : [mode, 'the preview is set to a fake.'];
      showHostNotice(`This answer is canned: ${reason}`);
      return createFakeFoodIdentifier(fake).identify(photoUri);
    },
  };
}
