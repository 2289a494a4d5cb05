import { Inflate, Zip, ZipPassThrough } from 'fflate';
import type { FileSystem } from '@/types/files';
import type { Job } from '@/types/job';
import type { ZipTools } from '@/types/zip';
import { stopIfCancelled } from '@/utils/async';
import { ExplainedError } from '@/utils/errors';
import { dataOffset, type DirectoryEntry, readDirectory } from './directory';

const CHUNK_BYTES = 1 << 20;
const NOTHING = new Uint8Array();

// fflate writes no Zip64.
const MOST_FILES = 0xffff;
const MOST_BYTES = 0xffffffff;

type Chunks = AsyncIterable<Uint8Array>;

/** Writes a file as its chunks arrive, making its folder. */
export type WriteChunks = (uri: string, chunks: Chunks) => Promise<void>;

function* reporting<T>(items: readonly T[], { signal, onProgress }: Job) {
  for (const [index, item] of items.entries()) {
    stopIfCancelled(signal);
    yield item;
    onProgress?.((index + 1) / items.length);
  }
}

/** Stands in for the phones' zip library, in Node and in the browser. */
export function createStreamingZip(
  files: FileSystem,
  writeChunks: WriteChunks,
): ZipTools {
  async function* chunksOf(
    uri: string,
    from: number,
    size: number,
    job: Job,
  ): Chunks {
    for (let done = 0; done < size; done += CHUNK_BYTES) {
      stopIfCancelled(job.signal);
      const length = Math.min(CHUNK_BYTES, size - done);
      yield await files.readBytes(uri, { start: from + done, length });
    }
  }

  async function* packed(uris: readonly string[], job: Job): Chunks {
    const ready: Uint8Array[] = [];
    let total = 0;
    const zip = new Zip((error, chunk) => {
      if (error) {
        throw error;
      }
      ready.push(chunk);
      total += chunk.length;
    });
    for (const uri of reporting(uris, job)) {
      const info = await files.stat(uri);
      if (!info) {
        throw new Error(`There is no file at ${uri}`);
      }
      if (uris.length > MOST_FILES || total + info.size > MOST_BYTES) {
        throw new ExplainedError(
          'The preview zips up to 65,535 files and 4 GB.',
        );
      }
      const entry = new ZipPassThrough(info.name);
      zip.add(entry);
      for await (const chunk of chunksOf(uri, 0, info.size, job)) {
        entry.push(chunk);
        yield* ready.splice(0);
      }
      entry.push(NOTHING, true);
    }
    zip.end();
    yield* ready;
  }

  async function* unpacked(
    archive: string,
    entry: DirectoryEntry,
    job: Job,
  ): Chunks {
    const ready: Uint8Array[] = [];
    // fflate works out a checksum only for a file on its way into a zip.
    const checked = new ZipPassThrough(entry.path);
    checked.ondata = (_error, chunk) => ready.push(chunk);
    const input = entry.deflated
      ? new Inflate((chunk, final) => checked.push(chunk, final))
      : checked;
    const start = await dataOffset(files, archive, entry);
    for await (const chunk of chunksOf(archive, start, entry.packedSize, job)) {
      input.push(chunk);
      yield* ready.splice(0);
    }
    input.push(NOTHING, true);
    yield* ready;
    if (checked.crc !== entry.crc) {
      throw new Error(`${entry.path} has the wrong checksum`);
    }
  }

  return {
    pack: (archive, uris, job) => writeChunks(archive, packed(uris, job)),
    list: archive => readDirectory(files, archive),
    async unpack(archive, folder, { only, ...job }) {
      const entries = await readDirectory(files, archive);
      const wanted = entries.filter(({ path }) => only?.includes(path) ?? true);
      for (const entry of reporting(wanted, job)) {
        if (entry.path.split('/').includes('..')) {
          throw new Error(`${entry.path} leads out of the folder`);
        }
        await writeChunks(
          `${folder}/${entry.path}`,
          unpacked(archive, entry, job),
        );
      }
    },
  };
}
