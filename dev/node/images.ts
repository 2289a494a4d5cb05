import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { FileSystem } from '@/types/files';
import type { ImageTools } from '@/types/photos';

export const createNodeImages = (files: FileSystem): ImageTools => ({
  async toJpeg(from, sizeFor, quality) {
    const image = sharp(await files.readBytes(from)).autoOrient();
    const { width, height } = sizeFor((await image.metadata()).autoOrient);
    const uri = `${files.cacheFolder}/${randomUUID()}.jpg`;
    const jpeg = image
      .resize(width, height, { fit: 'fill' })
      .jpeg({ quality: Math.round(quality * 100) });
    await files.writeBytes(uri, await jpeg.toBuffer());
    return { uri, width, height };
  },
});
