import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { FOOD_MODEL_FILE } from '../../dev/node/food';
import {
  installModel,
  isRightModel,
  modelFromFile,
  modelFromWeights,
} from './install';
import { PUBLISHED_WEIGHTS, webSource } from './siglip/checkpoint';

const USAGE = 'Usage: npm run food:model -- [FILE | --if-missing | --verify]';
/** `npm run dev` is waiting. */
const IMPATIENT = { silenceMs: 10_000, totalMs: 120_000 };

async function install(file: string | undefined, impatient: boolean) {
  if (!file) {
    console.log(
      'Downloading the food model’s weights (372 MB) from huggingface.co…',
    );
  }
  const model = file
    ? await modelFromFile(file)
    : await modelFromWeights(
        webSource(PUBLISHED_WEIGHTS, impatient ? IMPATIENT : {}),
      );
  await installModel(model, FOOD_MODEL_FILE);
  console.log(`Installed ${FOOD_MODEL_FILE}`);
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { 'if-missing': { type: 'boolean' }, verify: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length + Object.keys(values).length > 1) {
    throw new Error(USAGE);
  }
  const [file] = positionals;
  const optional = values['if-missing'] ?? false;
  if (!file && (await isRightModel(FOOD_MODEL_FILE))) {
    console.log('The food model is installed.');
    return;
  }
  if (values.verify) {
    throw new Error(
      `${FOOD_MODEL_FILE} is missing or damaged. Run \`npm run food:model\`.`,
    );
  }
  await install(file, optional).catch((error: Error) => {
    console.error(`The food model was not installed: ${error.message}.`);
    if (optional) {
      // An earlier release's model would fail where no model gives canned answers.
      rmSync(FOOD_MODEL_FILE, { force: true });
      console.error(
        'Identify gives canned answers until `npm run food:model` succeeds.',
      );
    } else {
      process.exitCode = 1;
    }
  });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
