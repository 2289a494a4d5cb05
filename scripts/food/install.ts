import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname } from 'node:path';
import { FOOD_MODEL } from '@/constants/foodModel';
import { type ByteSource, fileSource, readTower } from './siglip/checkpoint';
import { buildImageTower } from './siglip/towers';

async function sha256(chunks: AsyncIterable<Uint8Array> | Uint8Array[]) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

export const isRightModel = async (path: string): Promise<boolean> =>
  existsSync(path) &&
  (await sha256(createReadStream(path))) === FOOD_MODEL.sha256;

/** The conversion uses exact arithmetic only, so every machine gets the same bytes. */
export const modelFromWeights = async (
  source: ByteSource,
): Promise<Uint8Array> =>
  buildImageTower(await readTower(source, 'vision_model'));

/** Takes the publisher's `model.safetensors`, or a model that was built from it elsewhere. */
export const modelFromFile = async (path: string): Promise<Uint8Array> =>
  (await isRightModel(path))
    ? fs.readFile(path)
    : modelFromWeights(fileSource(path));

/** Leaves what is at `target` alone unless the new model is the right one. */
export async function installModel(
  model: Uint8Array,
  target: string,
): Promise<void> {
  const found = await sha256([model]);
  if (found !== FOOD_MODEL.sha256) {
    throw new Error(`its SHA-256 is ${found}, not ${FOOD_MODEL.sha256}`);
  }
  const partial = `${target}.part`;
  await fs.mkdir(dirname(target), { recursive: true });
  try {
    await fs.writeFile(partial, model);
    await fs.rename(partial, target);
  } finally {
    await fs.rm(partial, { force: true });
  }
}
