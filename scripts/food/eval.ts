import { readdirSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import { findDish } from '@/services/food/dishTable';
import { createNodeDevice } from '../../dev/node/device';
import { createNodeFoodIdentifier, hasFoodModel } from '../../dev/node/food';
import { accuracyFigures, type Answer, NOT_FOOD_FOLDER } from './accuracy';

const USAGE =
  'Usage: npm run -s food:eval -- FOLDER [--json] [--half tuning|held-out]';
const HALVES = ['tuning', 'held-out'];

/** Dishes, and non-food photos, are dealt into the two halves in name order. */
function labelledPhotos(folder: string, half: string | undefined) {
  const inHalf = (_: string, index: number) =>
    !half || HALVES[index % 2] === half;
  const photosOf = (label: string) =>
    readdirSync(join(folder, label))
      .filter(name => /\.jpe?g$/i.test(name))
      .sort();
  const folders = readdirSync(folder)
    .filter(name => statSync(join(folder, name)).isDirectory())
    .sort();
  const dishes = folders
    .filter(name => name !== NOT_FOOD_FOLDER)
    .filter(inHalf);
  return folders.flatMap(label =>
    photosOf(label)
      .filter(label === NOT_FOOD_FOLDER ? inHalf : () => dishes.includes(label))
      .map(name => ({ label, file: join(folder, label, name) })),
  );
}

async function printFigures(answers: Answer[]) {
  for (const { name, count, of } of await accuracyFigures(answers)) {
    const share = of ? `${((100 * count) / of).toFixed(1)}%` : '-';
    console.log(`${name.padEnd(40)}${share.padStart(6)}  (${count} of ${of})`);
  }
  for (const label of new Set(answers.map(answer => answer.label))) {
    if (label !== NOT_FOOD_FOLDER && !(await findDish(label))) {
      console.log(
        `"${label}" is not in the dish table, so its photos count as wrong.`,
      );
    }
  }
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' }, half: { type: 'string' } },
    allowPositionals: true,
  });
  const [folder, ...extra] = positionals;
  if (
    !folder ||
    extra.length > 0 ||
    (values.half && !HALVES.includes(values.half))
  ) {
    throw new Error(USAGE);
  }
  const photos = labelledPhotos(folder, values.half);
  if (photos.length === 0) {
    throw new Error(`There are no photos at ${folder}/<dish>/*.jpg.`);
  }
  if (!hasFoodModel()) {
    throw new Error('The food model is missing. Run `npm run food:model`.');
  }

  const device = createNodeDevice();
  const identifier = createNodeFoodIdentifier(device);
  const answers: Answer[] = [];
  for (const { label, file } of photos) {
    const { dish, confidence, kcal } = await identifier
      .identify(file)
      .catch((error: Error) => {
        console.error(`${file}: ${error.message}`);
        process.exitCode = 1;
        return { dish: '', confidence: 0, kcal: null };
      });
    answers.push({ label, dish, confidence, kcal });
    if (values.json) {
      console.log(JSON.stringify({ file, dish, confidence, kcal }));
    }
  }
  await identifier.unload();
  await device.files.remove(dirname(device.files.cacheFolder));
  if (!values.json) {
    await printFigures(answers);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
