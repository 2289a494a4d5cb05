import type { ImageTools } from '@/types/photos';
import { readFile, writeToCache } from './files';

export const browserImages: ImageTools = {
  async toJpeg(uri, sizeFor, quality) {
    const original = await createImageBitmap(await readFile(uri));
    const { width, height } = sizeFor({
      width: original.width,
      height: original.height,
    });
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(original, 0, 0, width, height);
    original.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: await writeToCache(jpeg), width, height };
  },
};
