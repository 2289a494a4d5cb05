import type {
  ICloudFolder,
  ICloudItem,
  ICloudModule,
} from '@/services/sync/icloud';
import { problemOf } from '@/services/sync/syncError';
import type { CloudFile, CloudFiles } from '@/types/cloud';
import type { FileSystem } from '@/types/files';

const QUOTA_ERROR = 4354;
const PLACEHOLDER_BYTES = 170;

interface Held {
  content: string;
  size: number;
  uploadError: number;
}

const partsOf = (path: string) => path.split('/') as [ICloudFolder, string];

/**
 * Stands in for the Swift module, with `server` for Apple's side. As in iCloud, a write stays on
 * the device at first, and a file that has not come down is listed as a placeholder.
 */
export function createICloudStandIn(
  server: CloudFiles,
  files: Pick<FileSystem, 'stat'>,
  identity: () => string | null,
): ICloudModule & { downloaded: ReadonlySet<string> } {
  const held = new Map<string, Held>();
  const downloaded = new Set<string>();
  let archives = 0;

  async function find(path: string): Promise<CloudFile | undefined> {
    const [folder, name] = partsOf(path);
    return (await server[folder].list([name]))[0];
  }

  async function uploadHeld() {
    for (const [path, file] of held) {
      const [folder, name] = partsOf(path);
      try {
        await ((await find(path)) ?? server[folder].write(name, file.content));
        held.delete(path);
      } catch (error) {
        file.uploadError = problemOf(error) === 'cloudFull' ? QUOTA_ERROR : 0;
      }
    }
  }

  function hold(path: string, content: string, size: number) {
    held.set(path, { content, size, uploadError: 0 });
    downloaded.add(path);
    return size;
  }

  function itemOf(folder: ICloudFolder, { name, size }: CloudFile): ICloudItem {
    const isHere = downloaded.has(`${folder}/${name}`);
    return {
      name: isHere ? name : `.${name}.icloud`,
      size: isHere ? size : PLACEHOLDER_BYTES,
      uploaded: isHere,
      downloaded: isHere,
      uploadError: 0,
    };
  }

  return {
    downloaded,
    /** No two archives of one token are the same. */
    async identity(known) {
      const token = identity();
      const isKnown = known?.startsWith(`${token}#`);
      return token && (isKnown ? known : `${token}#${++archives}`);
    },
    async list(folder) {
      await uploadHeld();
      const waiting = [...held]
        .filter(([path]) => partsOf(path)[0] === folder)
        .map(([path, { size, uploadError }]) => ({
          name: partsOf(path)[1],
          size,
          uploaded: false,
          downloaded: true,
          uploadError,
        }));
      const listed = await server[folder].list();
      return [...listed.map(file => itemOf(folder, file)), ...waiting];
    },
    startDownloads: async paths => paths.forEach(path => downloaded.add(path)),
    evict: async paths => paths.forEach(path => downloaded.delete(path)),
    async readText(path) {
      const file = await find(path);
      return file
        ? server.batches.read(file.id)
        : (held.get(path)?.content ?? null);
    },
    writeText: async (path, text) =>
      hold(path, text, new TextEncoder().encode(text).length),
    async copyOut(path, toUri) {
      const file = await find(path);
      return !!file && server.photos.read(file.id, toUri);
    },
    copyIn: async (path, fromUri) =>
      hold(path, fromUri, (await files.stat(fromUri))?.size ?? 0),
    async remove(path) {
      const file = await find(path);
      held.delete(path);
      downloaded.delete(path);
      if (file) {
        await server[partsOf(path)[0]].remove(file.id);
      }
    },
    addListener: () => ({ remove() {} }),
  };
}
