import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import * as archives from 'react-native-zip-archive';
import type { Job } from '@/types/job';
import type { ZipTools } from '@/types/zip';
import { stopIfCancelled } from '@/utils/async';
import { pathOf } from './files';

type Listener = (event: { progress: number }) => void;

interface Controls {
  subscribe(listener: Listener): { remove(): void };
  cancel(): unknown;
}

interface ZipWriter {
  pack(job: number, archive: string, paths: string[]): Promise<void>;
  cancel(job: number): void;
  addListener(event: 'progress', listener: Listener): { remove(): void };
}

/**
 * The library's own `signal` option rejects while native code is still writing,
 * so this cancels by hand and waits for the answer.
 */
async function follow(
  { signal, onProgress }: Job,
  controls: Controls,
  work: () => Promise<unknown>,
) {
  stopIfCancelled(signal);
  const cancel = () => controls.cancel();
  const events = controls.subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancel);
  try {
    await work();
  } finally {
    signal?.removeEventListener('abort', cancel);
    events.remove();
  }
}

let jobs = 0;

/** There the library rewrites the zip's directory after every file, and reports 100% from the first. */
const packOnAndroid: ZipTools['pack'] = (archive, files, job) => {
  const writer = requireNativeModule<ZipWriter>('ZipWriter');
  const id = ++jobs;
  const controls: Controls = {
    subscribe: listener => writer.addListener('progress', listener),
    cancel: () => writer.cancel(id),
  };
  return follow(job, controls, () =>
    writer.pack(id, pathOf(archive), files.map(pathOf)),
  );
};

const packOnIos: ZipTools['pack'] = (archive, files, job) =>
  follow(job, archives, () =>
    archives.zip(files.map(pathOf), pathOf(archive), archives.NO_COMPRESSION),
  );

export const zip: ZipTools = {
  pack: (...args) =>
    (Platform.OS === 'android' ? packOnAndroid : packOnIos)(...args),
  async list(archive) {
    const entries = await archives.listContents(pathOf(archive));
    return entries.filter(entry => !entry.isDirectory);
  },
  unpack: (archive, folder, { only, ...job }) =>
    follow(job, archives, () =>
      archives.unzip(pathOf(archive), pathOf(folder), { entries: only }),
    ),
};
