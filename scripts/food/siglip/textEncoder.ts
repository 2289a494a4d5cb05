import { Tokenizer } from '@huggingface/tokenizers';
import { InferenceSession, Tensor } from 'onnxruntime-web';
import { FOOD_MODEL } from '@/constants/foodModel';
import type { Weights } from './checkpoint';
import { WIDTH } from './layers';
import { buildTextTower, TEXT_TOKENS } from './towers';

const PADDING_TOKEN = 0;

export async function openTextEncoder(weights: Weights, vocabulary: object) {
  const tokenizer = new Tokenizer(vocabulary, {});
  const table = weights('embeddings.token_embedding.weight');
  const session = await InferenceSession.create(buildTextTower(weights));

  return async (text: string): Promise<Float32Array> => {
    // The model was trained on lower-case text, padded to its full length.
    const { ids } = tokenizer.encode(text.toLowerCase());
    const tokens = new Float32Array(TEXT_TOKENS * WIDTH);
    for (let position = 0; position < TEXT_TOKENS; position++) {
      const start = (ids[position] ?? PADDING_TOKEN) * WIDTH;
      tokens.set(table.subarray(start, start + WIDTH), position * WIDTH);
    }
    const results = await session.run({
      [FOOD_MODEL.input]: new Tensor(tokens, [TEXT_TOKENS, WIDTH]),
    });
    return results[FOOD_MODEL.output]?.data as Float32Array;
  };
}
