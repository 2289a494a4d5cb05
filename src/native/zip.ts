import * as archives from 'react-native-zip-archive';
import type { Job } from '@/types/job';
import type { ZipTools } from '@/types/zip';
import { pathOf } from './files';

/**
 * The library's own `signal` option rejects while native code is still writing,
 * so this cancels by hand and waits for the answer.
 */
async function follow(
  { signal, onProgress }: Job,
  work: () => Promise<unknown>,
) {
  if (signal?.aborted) {
    throw new Error('Operation cancelled');
  }
  const cancel = () => archives.cancel();
  const events = archives.subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancel);
  try {
    await work();
  } finally {
    signal?.removeEventListener('abort', cancel);
    events.remove();
  }
}

export const zip: ZipTools = {
  pack: (archive, files, job) =>
    follow(job, () =>
      archives.zip(files.map(pathOf), pathOf(archive), archives.NO_COMPRESSION),
    ),
  async list(archive) {
    const entries = await archives.listContents(pathOf(archive));
    return entries.filter(entry => !entry.isDirectory);
  },
  unpack: (archive, folder, { only, ...job }) =>
    follow(job, () =>
      archives.unzip(pathOf(archive), pathOf(folder), { entries: only }),
    ),
};
