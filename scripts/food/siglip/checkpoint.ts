import { createReadStream } from 'node:fs';

const PUBLISHER =
  'https://huggingface.co/google/siglip2-base-patch16-224/resolve/75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2';
export const PUBLISHED_WEIGHTS = `${PUBLISHER}/model.safetensors`;
export const PUBLISHED_TOKENIZER = `${PUBLISHER}/tokenizer.json`;

const LENGTH_BYTES = 8;
const MAX_HEADER_BYTES = 1_000_000;

/** Streams the bytes from `start` up to, but not including, `end`. */
export type ByteSource = (
  start: number,
  end: number,
) => AsyncIterable<Uint8Array>;

/** Gives a tensor's values by its name. */
export type Weights = (name: string) => Float32Array;

type Header = Record<string, { data_offsets: [number, number] }>;

export const fileSource =
  (path: string): ByteSource =>
  (start, end) =>
    createReadStream(path, { start, end: end - 1 });

/** Gives up after `silenceMs` with no data, or `totalMs` in all. */
export const webSource = (
  url: string,
  { silenceMs = 120_000, totalMs = 7_200_000 } = {},
): ByteSource =>
  async function* (start, end) {
    const download = new AbortController();
    const giveUp = () => download.abort(new Error('the download timed out'));
    const silence = setTimeout(giveUp, silenceMs);
    const total = setTimeout(giveUp, totalMs);
    try {
      const response = await fetch(url, {
        headers: { Range: `bytes=${start}-${end - 1}` },
        signal: download.signal,
      });
      if (response.status !== 206 || !response.body) {
        throw new Error(`${new URL(url).host} answered ${response.status}`);
      }
      for await (const chunk of response.body) {
        silence.refresh();
        yield chunk;
      }
    } finally {
      clearTimeout(silence);
      clearTimeout(total);
      download.abort();
    }
  };

async function readRange(source: ByteSource, start: number, length: number) {
  const bytes = Buffer.alloc(length);
  let filled = 0;
  for await (const chunk of source(start, start + length)) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  if (filled < length) {
    throw new Error('the file is cut short');
  }
  return bytes;
}

/** Reads one half of the model from a safetensors file, and never fetches the other. */
export async function readTower(
  source: ByteSource,
  tower: 'vision_model' | 'text_model',
): Promise<Weights> {
  const lead = await readRange(source, 0, LENGTH_BYTES);
  const headerBytes = Number(lead.readBigUInt64LE());
  if (headerBytes === 0 || headerBytes > MAX_HEADER_BYTES) {
    throw new Error(
      'the file is neither the model nor its safetensors weights',
    );
  }
  const json = await readRange(source, LENGTH_BYTES, headerBytes);
  const header: Header = JSON.parse(json.toString());
  const offsets = Object.entries(header)
    .filter(([name]) => name.startsWith(`${tower}.`))
    .flatMap(([, tensor]) => tensor.data_offsets);
  if (offsets.length === 0) {
    throw new Error(`the weights have no ${tower}`);
  }
  const first = Math.min(...offsets);
  const { buffer } = await readRange(
    source,
    LENGTH_BYTES + headerBytes + first,
    Math.max(...offsets) - first,
  );
  return name => {
    const tensor = header[`${tower}.${name}`];
    if (!tensor) {
      throw new Error(`the weights have no ${tower}.${name}`);
    }
    const [start, end] = tensor.data_offsets;
    const count = (end - start) / Float32Array.BYTES_PER_ELEMENT;
    return new Float32Array(buffer, start - first, count);
  };
}
