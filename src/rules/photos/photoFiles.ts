import type { Size } from '@/types/geo';

export const photoFileName = (id: string): string => `${id}.jpg`;
export const thumbnailFileName = (id: string): string => `${id}.thumb.jpg`;
export const photoIdOfFile = (name: string): string => name.split('.')[0] ?? '';

/** Shrinks to a long edge, keeping the shape. It never enlarges. */
export function shrinkTo(longEdge: number, { width, height }: Size): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
