import { WIDTH } from './siglip/layers';
import { quantise, ZERO } from './siglip/quantise';

/** The mean direction of some embeddings, as signed bytes in base64. */
export function packVector(embeddings: Float32Array[]): string {
  const mean = new Float32Array(WIDTH);
  for (const embedding of embeddings) {
    const length = Math.hypot(...embedding);
    mean.set(embedding.map((value, at) => value / length + (mean[at] ?? 0)));
  }
  const signed = quantise(mean, WIDTH).bytes.map(byte => byte - ZERO);
  return Buffer.from(signed).toString('base64');
}
