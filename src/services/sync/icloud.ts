import { MINUTE } from '@/constants/time';
import type { Cloud, CloudFile } from '@/types/cloud';
import type { SyncProblem } from '@/types/sync';
import { withTimeout } from '@/utils/async';
import { uniqueBy } from '@/utils/collections';
import { SyncError } from './syncError';

/** NSUbiquitousFileNotUploadedDueToQuotaError. */
const QUOTA_ERROR = 4354;
const PLACEHOLDER = /^\.(.+)\.icloud$/;

/** The module's own error codes. The system's messages are in the user's language. */
const PROBLEMS: Record<string, SyncProblem> = {
  ERR_NO_CONTAINER: 'signedOut',
  ERR_DEVICE_FULL: 'deviceFull',
};

export type ICloudFolder = 'batches' | 'photos';

export interface ICloudItem {
  name: string;
  size: number;
  uploaded: boolean;
  /** Whether the container holds its content on this device. */
  downloaded: boolean;
  /** The code of its upload error, or 0. */
  uploadError: number;
}

/** The Swift module in `modules/icloud-files`. Writes give the file's size. */
export interface ICloudModule {
  /** An archive of the identity token: `known` itself, if that is one of an equal token. */
  identity(known: string | null): Promise<string | null>;
  list(folder: ICloudFolder): Promise<ICloudItem[]>;
  startDownloads(paths: string[]): Promise<void>;
  evict(paths: string[]): Promise<void>;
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
    throw new SyncError(PROBLEMS[error?.code] ?? 'unavailable', error);
  });

function withoutPlaceholder(item: ICloudItem): ICloudItem {
  const name = item.name.replace(PLACEHOLDER, '$1');
  return name === item.name
    ? item
    : { ...item, name, uploaded: true, downloaded: false };
}

export function createICloud(native: ICloudModule): Cloud {
  /** Uploaded files whose content was in the container when they were last listed. */
  const mirrored = new Set<string>();

  async function list(folder: ICloudFolder, names?: readonly string[]) {
    const items = (await answer(native.list(folder)))
      .map(withoutPlaceholder)
      .filter(item => names?.includes(item.name) ?? true);
    return uniqueBy(items, item => item.name).map(
      ({ name, size, uploaded, downloaded, uploadError }): CloudFile => {
        const id = `${folder}/${name}`;
        const held = uploadError === QUOTA_ERROR ? 'cloudFull' : 'waiting';
        mirrored[uploaded && downloaded ? 'add' : 'delete'](id);
        return { id, name, size, upload: uploaded ? 'done' : held };
      },
    );
  }

  /** A write succeeds even in aeroplane mode. Only a later listing can say that it went up. */
  const writeWith =
    (folder: ICloudFolder, verb: 'writeText' | 'copyIn') =>
    async (name: string, content: string): Promise<CloudFile> => {
      const id = `${folder}/${name}`;
      const size = await answer(native[verb](id, content));
      return { id, name, size, upload: 'waiting' };
    };

  const remove = (id: string) => answer(native.remove(id));

  return {
    kind: 'icloud',
    async account(knownId) {
      const id = await answer(native.identity(knownId));
      return id ? { id, label: null } : null;
    },
    subscribe(listener) {
      const subscription = native.addListener('onChange', listener);
      return () => subscription.remove();
    },
    batches: {
      /** Every batch is going to be read, so they all start to come down together. */
      async list(names) {
        const files = await list('batches', names);
        const away = files.filter(
          ({ id, upload }) => upload === 'done' && !mirrored.has(id),
        );
        if (away.length) {
          await answer(native.startDownloads(away.map(file => file.id)));
        }
        return files;
      },
      read: async id => (await answer(native.readText(id))) ?? null,
      write: writeWith('batches', 'writeText'),
      remove,
    },
    photos: {
      list: names => list('photos', names),
      read: (id, toUri) => answer(native.copyOut(id, toUri)),
      write: writeWith('photos', 'copyIn'),
      remove,
      async dropMirrors(ids) {
        const twice = ids.filter(id => mirrored.delete(id));
        if (twice.length) {
          await answer(native.evict(twice));
        }
      },
    },
  };
}
