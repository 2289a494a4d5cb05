import { ExplainedError } from '@/utils/errors';
import { checkSize, UnknownFileError } from '../refusals';
import type { Reading, SourceFile } from './source';

const BLOCK_BYTES = 256 * 1024;
const CHUNK_LENGTH = 8 * 1024;
const TEXT_FILE = /\.(?:[ct]sv|txt|kml|gpx|(?:geo)?json)$/i;

export interface TextFile extends Reading {
  name: string;
  /** Enough of its start to tell how it is written. */
  opening: string;
  /** Hands over all of it in short chunks, and rests between them. */
  each(take: (chunk: string) => void): Promise<void>;
}

function createDecoder(name: string) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes: Uint8Array, stream: boolean) => {
    try {
      return decoder.decode(bytes, { stream });
    } catch {
      throw TEXT_FILE.test(name)
        ? new ExplainedError(
            'This file isn’t UTF-8 text. Save it again as UTF-8: in Excel, choose “CSV UTF-8”.',
          )
        : new UnknownFileError();
    }
  };
}

export async function openText(file: SourceFile): Promise<TextFile> {
  const { device, uri, name, pace, tally } = file;
  const size = (await device.files.stat(uri))?.size ?? 0;
  checkSize(size);

  async function each(take: (chunk: string) => void, end = size) {
    const decode = createDecoder(name);
    for (let start = 0; start < end; start += BLOCK_BYTES) {
      const range = { start, length: Math.min(BLOCK_BYTES, end - start) };
      const block = await device.files.readBytes(uri, range);
      for (let at = 0; at < block.length; at += CHUNK_LENGTH) {
        const isLast = start + at + CHUNK_LENGTH >= size;
        const text = decode(block.subarray(at, at + CHUNK_LENGTH), !isLast);
        // Text saved from a chat comes in a code fence.
        const opened = start + at ? text : text.replace(/^```\w*/, '');
        take(isLast ? opened.replace(/```\s*$/, '') : opened);
        await pace((start + at) / size);
      }
    }
  }

  let opening = '';
  await each(chunk => (opening += chunk), Math.min(size, 8 * CHUNK_LENGTH));
  return { name, opening: opening.trimStart(), each, pace, tally };
}
