import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { PHOTO_LONG_EDGE } from '@/constants/limits';
import type { Size } from '@/types/geo';
import type { ImageTools } from '@/types/photos';
import { logged } from '@/utils/log';
import { bringIn, newCacheUri, PICKED_FOLDER } from './cacheFiles';
import { files } from './files';

/** Android's scaling skips pixels when it shrinks by more than half, so it goes by halves. */
function resizeSteps(original: Size, target: Size): Size[] {
  const double = { width: target.width * 2, height: target.height * 2 };
  const tooFar =
    double.width < original.width && double.height < original.height;
  return Platform.OS === 'android' && tooFar
    ? [...resizeSteps(original, double), target]
    : [target];
}

/** Android reports success after writing half a JPEG to a full disk. */
async function hasEndMarker(uri: string): Promise<boolean> {
  const start = Math.max(0, ((await files.stat(uri))?.size ?? 0) - 2);
  const [first, second] = await files.readBytes(uri, { start, length: 2 });
  return first === 0xff && second === 0xd9;
}

/**
 * The manipulator decodes a file at full size, which is 200 MB for 50 megapixels. This decodes
 * no more than is ever stored. Null for what needs no such care, and for a GIF, which it gives as no bitmap.
 */
async function loadOriginal(uri: string) {
  if (!uri.startsWith(`${PICKED_FOLDER}/`)) {
    return null;
  }
  const image = await Image.loadAsync(uri, {
    maxWidth: PHOTO_LONG_EDGE,
    maxHeight: PHOTO_LONG_EDGE,
  });
  if (image.isAnimated) {
    image.release();
    return null;
  }
  return image;
}

export const images: ImageTools = {
  async toJpeg(from, sizeFor, quality) {
    const original = await loadOriginal(from);
    const context = ImageManipulator.manipulate(original ?? from);
    // Each holds a whole bitmap, of which the garbage collector sees only the handle.
    const held: { release(): void }[] = original
      ? [original, context]
      : [context];
    const render = async () => {
      const image = await context.renderAsync();
      held.push(image);
      return image;
    };
    try {
      const { width, height } = await render();
      const size = sizeFor({ width, height });
      resizeSteps({ width, height }, size).forEach(step =>
        context.resize(step),
      );
      const saved = await (
        await render()
      ).saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const uri = newCacheUri('jpg');
      await bringIn(saved.uri, uri);
      if (!(await hasEndMarker(uri))) {
        await files.remove(uri);
        throw new Error('ENOSPC: the JPEG was cut short');
      }
      return { uri, ...size };
    } finally {
      held.forEach(bitmap => bitmap.release());
      if (original) {
        // Loading leaves a copy there, which deleting the photo would miss. Screens cache in memory only.
        await Image.clearDiskCache().catch(logged('photo.clearCache'));
      }
    }
  },
};
