import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { loadDishes } from '@/services/food/dishTable';
import { unpackVector } from '@/services/food/labelVectors';
import { labelPrompts } from './labelPrompts';
import { lookSpaceOf } from './lookSpace';
import { packVector } from './packVector';
import {
  PUBLISHED_TOKENIZER,
  PUBLISHED_WEIGHTS,
  readTower,
  webSource,
} from './siglip/checkpoint';
import { openTextEncoder } from './siglip/textEncoder';

const VECTORS_FILE = 'assets/food/label-vectors.json';
const LOOK_SPACE_FILE = 'assets/food/look-space.json';

async function downloadTextEncoder() {
  console.log(
    'Downloading the model’s text half (1.1 GB) from huggingface.co…',
  );
  const weights = await readTower(webSource(PUBLISHED_WEIGHTS), 'text_model');
  return openTextEncoder(
    weights,
    await (await fetch(PUBLISHED_TOKENIZER)).json(),
  );
}

/** Embeds the labels that have no vector yet, and drops vectors whose label has gone. */
async function main() {
  const known: Record<string, string> = existsSync(VECTORS_FILE)
    ? JSON.parse(await fs.readFile(VECTORS_FILE, 'utf8'))
    : {};
  const vectors: Record<string, string> = {};
  let encoder: ReturnType<typeof downloadTextEncoder> | undefined;

  async function embed(label: string, prompts: string[]) {
    const encode = await (encoder ??= downloadTextEncoder());
    const embeddings = [];
    for (const prompt of prompts) {
      embeddings.push(await encode(prompt));
    }
    console.log(`Embedded ${label}`);
    return packVector(embeddings);
  }

  for (const [label, prompts] of await labelPrompts()) {
    vectors[label] = known[label] ?? (await embed(label, prompts));
  }
  await fs.writeFile(VECTORS_FILE, `${JSON.stringify(vectors, null, 2)}\n`);
  console.log(`${VECTORS_FILE} has ${Object.keys(vectors).length} vectors.`);

  // Devices store looks along these axes, so an edit to the table leaves them alone.
  if (!existsSync(LOOK_SPACE_FILE)) {
    const names = (await loadDishes()).map(({ name }) => vectors[name] ?? '');
    const space = lookSpaceOf(names.map(unpackVector));
    await fs.writeFile(LOOK_SPACE_FILE, `${JSON.stringify(space, null, 2)}\n`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
