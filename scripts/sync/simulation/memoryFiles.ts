import type { Device } from '@/types/platform';
import { createNodeFiles } from '../../../dev/node/files';
import type { Power } from './power';

/** The file and image operations that sync and the purge use, in memory. */
export function createMemoryFiles(
  contents: Map<string, Uint8Array>,
  { step }: Power,
): Pick<Device, 'files' | 'images'> {
  async function readBytes(uri: string) {
    step();
    const bytes = contents.get(uri);
    if (!bytes) {
      throw new Error(`No file at ${uri}`);
    }
    return bytes;
  }

  return {
    files: {
      ...createNodeFiles('simulated'),
      readBytes,
      async writeBytes(uri, bytes) {
        step();
        contents.set(uri, bytes.slice(0, bytes.length / 2));
        step();
        contents.set(uri, bytes);
      },
      async move(from, to) {
        contents.set(to, await readBytes(from));
        contents.delete(from);
      },
      async remove(uri) {
        step();
        [...contents.keys()]
          .filter(held => held === uri || held.startsWith(`${uri}/`))
          .forEach(held => contents.delete(held));
      },
      async stat(name) {
        step();
        const size = contents.get(name)?.length;
        return size === undefined ? null : { name, size, modifiedAt: 0 };
      },
    },
    images: {
      async toJpeg(from) {
        const uri = `${from}.resized`;
        contents.set(uri, await readBytes(from));
        return { uri, width: 1, height: 1 };
      },
    },
  };
}
