import { FOOD_MODEL } from '@/constants/foodModel';
import type { ImageEncoder } from '@/types/food';

/** What we use of ONNX Runtime, whose phone, browser and Node packages share one API. */
interface OnnxRuntime<Tensor> {
  Tensor: new (
    type: 'uint8',
    data: Uint8Array,
    shape: number[],
  ) => NoInfer<Tensor>;
  InferenceSession: {
    create(
      location: string,
      options: object,
    ): Promise<{
      run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
      release(): Promise<void>;
    }>;
  };
}

export async function openImageEncoder<Tensor extends { data: unknown }>(
  runtime: OnnxRuntime<Tensor>,
  location: string,
  options: { intraOpNumThreads?: number } = {},
): Promise<ImageEncoder> {
  const { patch, input, output } = FOOD_MODEL;
  const session = await runtime.InferenceSession.create(location, options);
  return {
    async encode(pixels) {
      const across = Math.sqrt(pixels.length / 3) / patch;
      const shape = [across, patch, across, patch, 3];
      const square = new runtime.Tensor('uint8', pixels, shape);
      const results = await session.run({ [input]: square });
      return results[output]?.data as Float32Array;
    },
    release: () => session.release(),
  };
}
