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
    create(location: string): Promise<{
      run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
      release(): Promise<void>;
    }>;
  };
}

export async function openImageEncoder<Tensor extends { data: unknown }>(
  runtime: OnnxRuntime<Tensor>,
  location: string,
): Promise<ImageEncoder> {
  const { edge, input, output } = FOOD_MODEL;
  const session = await runtime.InferenceSession.create(location);
  return {
    async encode(pixels) {
      const square = new runtime.Tensor('uint8', pixels, [edge, edge, 3]);
      const results = await session.run({ [input]: square });
      return results[output]?.data as Float32Array;
    },
    release: () => session.release(),
  };
}
