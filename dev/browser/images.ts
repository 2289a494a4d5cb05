import type { Size } from '@/types/geo';
import type { ImageTools } from '@/types/photos';
import { readFile, writeToCache } from './files';

/** Draws a picture at a size into a JPEG in the cache, and gives its URI. */
export async function saveAsJpeg(
  picture: CanvasImageSource,
  { width, height }: Size,
  quality: number,
) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(picture, 0, 0, width, height);
  // `toBlob` waits for the page to be idle, which can take seconds.
  const jpeg = await fetch(canvas.toDataURL('image/jpeg', quality));
  return writeToCache(await jpeg.blob());
}

export const browserImages: ImageTools = {
  async toJpeg(from, sizeFor, quality) {
    const original = await createImageBitmap(await readFile(from));
    const size = sizeFor({ width: original.width, height: original.height });
    const uri = await saveAsJpeg(original, size, quality);
    original.close();
    return { uri, ...size };
  },
};
