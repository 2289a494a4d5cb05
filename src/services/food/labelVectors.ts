import { toByteArray } from 'base64-js';
import { dot } from '@/rules/food/likeness';
import packed from '../../../assets/food/label-vectors.json';

const PACKED: Record<string, string> = packed;
const unpacked = new Map<string, Float32Array>();

/** Signed bytes in base64, as a vector of length 1. */
export function unpackVector(text: string): Float32Array {
  const vector = new Float32Array(new Int8Array(toByteArray(text).buffer));
  const length = Math.sqrt(dot(vector, vector));
  for (let at = 0; at < vector.length; at++) {
    vector[at] = (vector[at] ?? 0) / length;
  }
  return vector;
}

/** The embedding that `npm run food:labels` computed for a dish name or a non-food description. */
export function labelVector(label: string): Float32Array {
  let vector = unpacked.get(label);
  if (!vector) {
    const text = PACKED[label];
    if (!text) {
      throw new Error(`"${label}" has no vector: run npm run food:labels`);
    }
    vector = unpackVector(text);
    unpacked.set(label, vector);
  }
  return vector;
}
