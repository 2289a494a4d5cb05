import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { openCore } from '@/services/core';
import { createGazetteer } from '@/services/venues/gazetteer';
import { createVenueSearch } from '@/services/venues/venueSearch';
import type { ImportAnswers } from '@/types/imports';
import { createNodeDevice } from '../../dev/node/device';
import { createNodeBundle } from '../../dev/node/files';
import { packRoot, runCommand, typedPath } from '../venues/command';
import { previewFile } from './previewFile';

const USAGE = `Usage: npm run -s import:preview -- FILE [--date-order day-first|month-first]
         [--rating-scale N] [--town NAME] [--pack FOLDER]`;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      'rating-scale': { type: 'string' },
      town: { type: 'string' },
      pack: { type: 'string' },
    },
  });
  const { 'date-order': order, 'rating-scale': scale, town, pack } = values;
  const [path, ...more] = positionals;
  const answers: ImportAnswers = { town };
  if (order === 'day-first' || order === 'month-first') {
    answers.dateOrder = order;
  }
  if (Number(scale) >= 1) {
    answers.ratingScale = Number(scale);
  }
  const isMisspelt =
    (order && !answers.dateOrder) || (scale && !answers.ratingScale);
  if (!path || more.length || isMisspelt) {
    throw new Error(USAGE);
  }
  return { path: typedPath(path), answers, pack };
}

async function main() {
  const { path, answers, pack } = readArguments();
  const bundled = createNodeBundle(packRoot(pack));
  const gazetteer = createGazetteer(bundled);
  const device = createNodeDevice({
    bundled,
    gazetteer,
    placeSearch: createVenueSearch(bundled, gazetteer),
    clock: {
      now: Date.now,
      uptime: () => performance.now(),
      utcOffsetAt: instant => 0 - new Date(instant).getTimezoneOffset(),
    },
    region: { currency: null, distanceUnit: 'km' },
  });
  const info = await device.files.stat(path);
  if (!info) {
    throw new Error(`There is no file at ${path}.`);
  }
  const file = { uri: path, name: basename(path), size: info.size };
  const { items, notices } = await previewFile(
    await openCore(device),
    file,
    answers,
  );
  notices.forEach(notice => console.error(notice));
  console.log(JSON.stringify(items, null, 2));
}

runCommand(main);
