import type { Size } from '@/types/geo';

const CHANNELS = 3;

export const fitsModel = ({ width, height }: Size, edge: number): boolean =>
  Math.min(width, height) === edge;

/**
 * The next size on the way to the model's. It never shrinks by more than half,
 * because Android and browsers skip pixels beyond that and turn rice into noise.
 */
export function stepTowardsModel({ width, height }: Size, edge: number): Size {
  const scale = Math.max(0.5, edge / Math.min(width, height));
  // A sliver of a picture is squeezed, or enlarging it would make it enormous.
  const longest = scale > 1 ? edge * 4 : Infinity;
  const scaled = (side: number) => Math.min(longest, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The model's square from the middle of an RGB picture. */
export function centreSquare(
  image: Size & { data: Uint8Array },
  edge: number,
): Uint8Array {
  const left = (image.width - edge) >> 1;
  const top = (image.height - edge) >> 1;
  const rowBytes = edge * CHANNELS;
  const square = new Uint8Array(edge * rowBytes);
  for (let row = 0; row < edge; row++) {
    const start = ((top + row) * image.width + left) * CHANNELS;
    square.set(image.data.subarray(start, start + rowBytes), row * rowBytes);
  }
  return square;
}
