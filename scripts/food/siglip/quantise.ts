export const ZERO = 128;

/** One byte for each value and one scale for each block: value ≈ (byte - 128) × scale. */
export function quantise(values: Float32Array, blockSize: number, steps = 127) {
  const bytes = new Uint8Array(values.length);
  const scales = new Float32Array(values.length / blockSize);
  for (let block = 0; block < scales.length; block++) {
    const [start, end] = [block * blockSize, (block + 1) * blockSize];
    let largest = 0;
    for (let index = start; index < end; index++) {
      largest = Math.max(largest, Math.abs(values[index] ?? 0));
    }
    const scale = largest / steps || 1;
    for (let index = start; index < end; index++) {
      bytes[index] = Math.round((values[index] ?? 0) / scale) + ZERO;
    }
    scales[block] = scale;
  }
  return { bytes, scales };
}
