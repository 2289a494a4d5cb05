import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { type Core, openCore } from '@/services/core';
import { findDish } from '@/services/food/dishTable';
import { guessFromStudy } from '@/services/food/guessDish';
import type { ModelIdentifier } from '@/services/food/identifier';
import type { PhotoStudy } from '@/types/food';
import { createNodeDevice } from '../../dev/node/device';
import { createNodeFoodIdentifier, hasFoodModel } from '../../dev/node/food';
import {
  accuracyFigures,
  type Answer,
  printShare,
  type Share,
} from './accuracy';
import { HALVES, isFood, labelledPhotos } from './labelledPhotos';
import { type Judge, judgeRemembering } from './remembering';
import { judgeSorting } from './sorting';

const USAGE =
  'Usage: npm run -s food:eval -- FOLDER [--remember N] [--json | --roll] [--half tuning|held-out] [--check]';
const NO_ANSWER = { dish: '', confidence: 0, kcal: null };

function readOptions() {
  const { values, positionals } = parseArgs({
    options: {
      json: { type: 'boolean' },
      roll: { type: 'boolean' },
      check: { type: 'boolean' },
      half: { type: 'string' },
      remember: { type: 'string', default: '0' },
    },
    allowPositionals: true,
  });
  const [folder, ...extra] = positionals;
  if (
    !folder ||
    extra.length > 0 ||
    !/^\d+$/.test(values.remember) ||
    (values.json && (values.roll || values.check)) ||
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
  return { ...values, photos, remember: Number(values.remember) };
}

/** The model looks at each photo once, however often it is judged. */
function createJudge(core: Core, model: ModelIdentifier): Judge {
  const studies = new Map<string, PhotoStudy | null>();
  return async photos => {
    const answers: Answer[] = [];
    for (const { label, file } of photos) {
      if (!studies.has(file)) {
        const study = await model.study(file).catch((error: Error) => {
          console.error(`${file}: ${error.message}`);
          process.exitCode = 1;
          return null;
        });
        studies.set(file, study);
      }
      const study = studies.get(file);
      const guess = study
        ? await guessFromStudy(core.journal, study, null)
        : NO_ANSWER;
      answers.push({ ...guess, label, file });
    }
    return answers;
  };
}

async function measure(
  core: Core,
  judge: Judge,
  { photos, remember, json, roll, check }: ReturnType<typeof readOptions>,
) {
  const remembering = () => judgeRemembering(core, photos, remember, judge);
  if (json) {
    const answers = remember
      ? (await remembering()).answers
      : await judge(photos);
    for (const { file, dish, confidence, kcal } of answers) {
      console.log(JSON.stringify({ file, dish, confidence, kcal }));
    }
    return;
  }

  function print(shares: Share[]) {
    if (shares.map(printShare).includes(false) && check) {
      process.exitCode = 1;
    }
  }
  if (remember) {
    const unaided = await judge(photos);
    console.log(`With the first ${remember} of each dish logged`);
    print((await remembering()).shares);
    console.log('\nWith an empty journal');
    print(await accuracyFigures(unaided));
  } else {
    print(await accuracyFigures(await judge(photos)));
  }
  for (const label of new Set(photos.filter(isFood).map(one => one.label))) {
    if (!(await findDish(label))) {
      console.log(
        `"${label}" is not in the dish table, so its photos count as wrong.`,
      );
    }
  }
  if (roll) {
    console.log('\nAdd from photos');
    print(await judgeSorting(core, photos));
  }
}

async function main() {
  const options = readOptions();
  const device = createNodeDevice();
  const model = createNodeFoodIdentifier(device);
  const core = await openCore({ ...device, foodIdentifier: model });
  try {
    await measure(core, createJudge(core, model), options);
  } finally {
    await model.unload();
    await device.files.remove(dirname(device.files.cacheFolder));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
