import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';

// The limits and field numbers here are those of OpenStreetMap's fileformat.proto.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

type FieldReaders = Partial<Record<number, (pbf: PbfReader) => unknown>>;

/** Hands each field of a message to the reader for its number, and skips the rest. */
export function readMessage(bytes: Uint8Array, readers: FieldReaders): void {
  new PbfReader(bytes).readFields((tag, _, pbf) => readers[tag]?.(pbf), null);
}

function unpack(blob: Uint8Array): Uint8Array {
  const limit = { maxOutputLength: MAX_BLOB_BYTES };
  let block: Uint8Array | undefined;
  readMessage(blob, {
    1: pbf => (block = pbf.readBytes()),
    3: pbf => (block = inflateSync(pbf.readBytes(), limit)),
  });
  if (!block) {
    throw new Error('it is not zlib-compressed; rewrite it with `osmium cat`');
  }
  return block;
}

function checkFeatures(headerBlock: Uint8Array) {
  readMessage(headerBlock, {
    4(pbf) {
      const feature = pbf.readString();
      if (!KNOWN_FEATURES.includes(feature)) {
        throw new Error(`it needs ${feature}; use an ordinary extract`);
      }
    },
  });
}

/** The data blocks of an `.osm.pbf` file, one at a time, with how much of it has been read. */
export async function* dataBlocks(path: string) {
  const file = await open(path);
  const { size } = await file.stat();
  let position = 0;

  async function take(length: number, limit: number) {
    if (length > limit) {
      throw new Error('it is not an OpenStreetMap PBF file');
    }
    if (position + length > size) {
      throw new Error('it ends early, so the download may be incomplete');
    }
    const { buffer } = await file.read(
      Buffer.alloc(length),
      0,
      length,
      position,
    );
    position += length;
    return buffer;
  }

  try {
    do {
      let type = '';
      let blobBytes = 0;
      const headerBytes = (await take(4, 4)).readUInt32BE();
      readMessage(await take(headerBytes, MAX_HEADER_BYTES), {
        1: pbf => (type = pbf.readString()),
        3: pbf => (blobBytes = pbf.readVarint()),
      });
      const block = unpack(await take(blobBytes, MAX_BLOB_BYTES));
      if (type === 'OSMHeader') {
        checkFeatures(block);
      } else if (type === 'OSMData') {
        yield { block, fraction: position / size };
      }
    } while (position < size);
  } finally {
    await file.close();
  }
}
