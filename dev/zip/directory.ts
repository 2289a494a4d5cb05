import { strFromU8 } from 'fflate';
import type { FileSystem } from '@/types/files';
import type { ZipEntry } from '@/types/zip';

// Sizes and offsets are those of PKWARE's APPNOTE, section 4.3.
const END = { signature: 0x06054b50, length: 22 };
const ZIP64_END = { signature: 0x06064b50, lengthWithLocator: 76 };
const LISTING = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER_LENGTH = 30;
const LONGEST_COMMENT = 0xffff;
const ZIP64_FIELD = 1;
const IN_ZIP64_FIELD = 0xffffffff;

export interface DirectoryEntry extends ZipEntry {
  deflated: boolean;
  crc: number;
  packedSize: number;
  headerAt: number;
}

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Puts the 64-bit values of the extra fields in the places that defer to them. */
function widened(values: [number, number, number], extras: DataView) {
  if (!values.includes(IN_ZIP64_FIELD)) {
    return values;
  }
  let at = 0;
  while (extras.getUint16(at, true) !== ZIP64_FIELD) {
    at += 4 + extras.getUint16(at + 2, true);
  }
  let used = 0;
  return values.map(value =>
    value === IN_ZIP64_FIELD
      ? Number(extras.getBigUint64(at + 4 + 8 * used++, true))
      : value,
  ) as typeof values;
}

function* listings(directory: Uint8Array): Generator<DirectoryEntry> {
  for (let rest = directory; rest.length;) {
    const view = viewOf(rest);
    if (view.getUint32(0, true) !== LISTING.signature) {
      throw new Error('The zip directory is corrupt');
    }
    const nameEnd = LISTING.length + view.getUint16(28, true);
    const extrasEnd = nameEnd + view.getUint16(30, true);
    const word = (at: number) => view.getUint32(at, true);
    const [size, packedSize, headerAt] = widened(
      [word(24), word(20), word(42)],
      viewOf(rest.subarray(nameEnd, extrasEnd)),
    );
    yield {
      path: strFromU8(rest.subarray(LISTING.length, nameEnd)),
      isEncrypted: !!(view.getUint16(8, true) & 1),
      deflated: view.getUint16(10, true) !== 0,
      crc: view.getInt32(16, true),
      size,
      packedSize,
      headerAt,
    };
    rest = rest.subarray(extrasEnd + view.getUint16(32, true));
  }
}

function directoryRange(tail: DataView, endAt: number) {
  const wideAt = endAt - ZIP64_END.lengthWithLocator;
  const narrow = (at: number) => tail.getUint32(endAt + at, true);
  const wide = (at: number) => Number(tail.getBigUint64(wideAt + at, true));
  return wideAt >= 0 && tail.getUint32(wideAt, true) === ZIP64_END.signature
    ? { start: wide(48), length: wide(40) }
    : { start: narrow(16), length: narrow(12) };
}

/** fflate reads the central directory only of an archive that is wholly in memory. */
export async function readDirectory(files: FileSystem, archive: string) {
  const size = (await files.stat(archive))?.size ?? 0;
  const length = Math.min(size, END.length + LONGEST_COMMENT);
  const tail = viewOf(
    await files.readBytes(archive, { start: size - length, length }),
  );
  for (let at = length - END.length; at >= 0; at--) {
    if (tail.getUint32(at, true) === END.signature) {
      const range = directoryRange(tail, at);
      if (range.start + range.length > size) {
        break;
      }
      const directory = await files.readBytes(archive, range);
      return [...listings(directory)].filter(({ path }) => !path.endsWith('/'));
    }
  }
  throw new Error('The zip has no directory');
}

/** Where an entry's packed bytes begin. */
export async function dataOffset(
  files: FileSystem,
  archive: string,
  { headerAt: start }: DirectoryEntry,
): Promise<number> {
  const length = LOCAL_HEADER_LENGTH;
  const header = viewOf(await files.readBytes(archive, { start, length }));
  return (
    start + length + header.getUint16(26, true) + header.getUint16(28, true)
  );
}
