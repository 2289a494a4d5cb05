import { parseArgs } from 'node:util';
import { RATINGS } from '@/rules/rating';
import { readImportText } from '@/services/import/readFile';
import { runCommand, typedPath } from '../venues/command';
import { openEmptyJournal, readPath } from './emptyJournal';
import { type Answers, previewSource } from './previewFile';

const USAGE = `Usage: npm run -s import:preview -- FILE [--date-order day-first|month-first]
         [--rating-scale N] [--stars 1-5|by-rank|want-to-try] [--town NAME]
         [--sheet NAME] [--pasted] [--pack FOLDER]`;

const ORDERS = ['day-first', 'month-first'] as const;
const STARS = [...RATINGS, 'by-rank', 'want-to-try'] as const;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      'rating-scale': { type: 'string' },
      stars: { type: 'string' },
      town: { type: 'string' },
      sheet: { type: 'string' },
      pasted: { type: 'boolean' },
      pack: { type: 'string' },
    },
  });
  const {
    'date-order': order,
    'rating-scale': scale,
    stars,
    town,
    sheet,
  } = values;
  const [path, ...more] = positionals;
  const answers: Answers = {
    town,
    sheet,
    dateOrder: ORDERS.find(each => each === order),
    ratingScale: Number(scale) >= 1 ? Number(scale) : undefined,
    stars: STARS.find(each => String(each) === stars),
  };
  const isMisspelt =
    (order && !answers.dateOrder) ||
    (scale && !answers.ratingScale) ||
    (stars && !answers.stars);
  if (!path || more.length || isMisspelt) {
    throw new Error(USAGE);
  }
  return { ...values, path: typedPath(path), answers };
}

async function main() {
  const { path, answers, pack, pasted } = readArguments();
  const core = await openEmptyJournal(pack);
  const source = pasted
    ? await readImportText(await core.device.files.readText(path))
    : await readPath(core, path);
  const { items, notices } = await previewSource(core, source, answers);
  notices.forEach(notice => console.error(notice));
  console.log(JSON.stringify(items, null, 2));
}

runCommand(main);
