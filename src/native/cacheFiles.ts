import { randomUUID } from 'expo-crypto';
import { files } from './files';

/** Where originals from the camera and the library arrive. */
export const PICKED_FOLDER = `${files.cacheFolder}/picked`;

/** The next launch clears whatever lies loose in the cache folder. */
export const newCacheUri = (
  extension: string,
  folder = files.cacheFolder,
): string => `${folder}/${randomUUID()}.${extension}`;

/**
 * Brings a library's temporary file into our cache folder, where the app can clear it.
 * A `content:` URI is the user's own file on Android, so that is copied.
 */
export async function bringIn(from: string, to: string): Promise<void> {
  try {
    await (from.startsWith('content:') ? files.copy : files.move)(from, to);
  } catch (error) {
    await files.remove(to);
    throw error;
  }
}
