import { MINUTE } from '@/constants/time';
import type { Cloud, CloudFile } from '@/types/cloud';
import { withTimeout } from '@/utils/async';
import { uniqueBy } from '@/utils/collections';
import { SyncError } from './syncError';

/** NSUbiquitousFileNotUploadedDueToQuotaError. */
const QUOTA_ERROR = 4354;
const PLACEHOLDER = /^\.(.+)\.icloud$/;

type Folder = 'batches' | 'photos';

interface ICloudItem {
  name: string;
  size: number;
  uploaded: boolean;
  /** The code of its upload error, or 0. */
  uploadError: number;
}

/** The Swift module in `modules/icloud-files`. Writes give the file's size. */
export interface ICloudModule {
  identity(): Promise<string | null>;
  list(folder: Folder): Promise<ICloudItem[]>;
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<number>;
  copyOut(path: string, toUri: string): Promise<boolean>;
  copyIn(path: string, fromUri: string): Promise<number>;
  remove(path: string): Promise<void>;
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}

/** Calls can hang after the user signs out and in again. */
const answer = <T>(call: Promise<T>): Promise<T> =>
  withTimeout(call, MINUTE).catch(error => {
    throw error?.code === 'ERR_NO_CONTAINER'
      ? new SyncError('signedOut', error)
      : error;
  });

function cloudFile(folder: Folder, item: ICloudItem): CloudFile {
  const name = item.name.replace(PLACEHOLDER, '$1');
  const held = item.uploadError === QUOTA_ERROR ? 'cloudFull' : 'waiting';
  const upload = item.uploaded || name !== item.name ? 'done' : held;
  return { id: `${folder}/${name}`, name, size: item.size, upload };
}

export function createICloud(native: ICloudModule): Cloud {
  const folderOf = (folder: Folder, verb: 'writeText' | 'copyIn') => ({
    async list(names?: readonly string[]) {
      const files = (await answer(native.list(folder)))
        .map(item => cloudFile(folder, item))
        .filter(file => names?.includes(file.name) ?? true);
      return uniqueBy(files, file => file.name);
    },
    /** A write succeeds even in aeroplane mode. Only a later listing can say that it went up. */
    async write(name: string, content: string) {
      const size = await answer(native[verb](`${folder}/${name}`, content));
      return cloudFile(folder, { name, size, uploaded: false, uploadError: 0 });
    },
    remove: (id: string) => answer(native.remove(id)),
  });

  return {
    name: 'iCloud',
    async account() {
      const id = await answer(native.identity());
      return id ? { id, label: null } : null;
    },
    subscribe(listener) {
      const subscription = native.addListener('onChange', listener);
      return () => subscription.remove();
    },
    batches: {
      ...folderOf('batches', 'writeText'),
      read: async id => (await answer(native.readText(id))) ?? null,
    },
    photos: {
      ...folderOf('photos', 'copyIn'),
      read: (id, toUri) => answer(native.copyOut(id, toUri)),
    },
  };
}
