import { toByteArray } from 'base64-js';
import packed from '../../../assets/food/label-vectors.json';

const PACKED: Record<string, string> = packed;
const unpacked = new Map<string, Int8Array>();

/** The embedding that `npm run food:labels` computed for a dish name or a non-food description. */
export function labelVector(label: string): Int8Array {
  let vector = unpacked.get(label);
  if (!vector) {
    const text = PACKED[label];
    if (!text) {
      throw new Error(`"${label}" has no vector: run npm run food:labels`);
    }
    vector = new Int8Array(toByteArray(text).buffer);
    unpacked.set(label, vector);
  }
  return vector;
}
