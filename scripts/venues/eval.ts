import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { createGazetteer } from '@/services/venues/gazetteer';
import { createVenueSearch } from '@/services/venues/venueSearch';
import type { BundledFiles } from '@/types/files';
import { groupedBy } from '@/utils/collections';
import { createNodeBundle } from '../../dev/node/files';
import { packRoot, runCommand, typedPath } from './command';
import { tryLatinNames } from './eval/latinNames';
import { tryTowns } from './eval/towns';

const USAGE = `Usage: npm run -s venues:eval -- towns SOURCE... [--seed N] [--pack FOLDER]
       npm run -s venues:eval -- names tuning|held-out [--pack FOLDER]`;

const TARGETS = { towns: 0.93, names: 0.8 };
const PINS = 2000;

const percent = (share: number) => `${(share * 100).toFixed(1)}%`;

async function reportTowns(
  bundled: BundledFiles,
  sources: string[],
  seed: number,
) {
  let least = 1;
  for (const source of sources) {
    const right = await tryTowns(bundled, typedPath(source), PINS, seed);
    console.log(
      `${basename(source)}: ${percent(right.withVenue)} of ${PINS} pins,`,
      `${percent(right.leftOut)} with the venue left out,`,
      `${percent(right.gazetteerAlone)} by the gazetteer alone`,
    );
    least = Math.min(least, right.withVenue);
  }
  return least;
}

async function reportNames(bundled: BundledFiles, half: string) {
  const search = createVenueSearch(bundled, createGazetteer(bundled));
  const results = await tryLatinNames(search, half);
  if (!results.length) {
    throw new Error(USAGE);
  }
  for (const [script, tried] of groupedBy(results, each => each.script)) {
    const missed = tried
      .filter(each => !each.found)
      .map(each => each.guidebook);
    console.log(
      `${script}: ${tried.length - missed.length} of ${tried.length}`,
      missed.length ? `(missed ${missed.join(', ')})` : '',
    );
  }
  const share = results.filter(each => each.found).length / results.length;
  console.log(`In the first five: ${percent(share)} of ${results.length}`);
  return share;
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      pack: { type: 'string' },
      seed: { type: 'string', default: '1' },
    },
    allowPositionals: true,
  });
  const [kind, ...rest] = positionals;
  if (
    (kind !== 'towns' && kind !== 'names') ||
    !rest[0] ||
    !/^\d+$/.test(values.seed)
  ) {
    throw new Error(USAGE);
  }
  const bundled = createNodeBundle(packRoot(values.pack));
  const share = await (kind === 'towns'
    ? reportTowns(bundled, rest, Number(values.seed))
    : reportNames(bundled, rest[0]));
  if (share < TARGETS[kind]) {
    throw new Error(`That misses the target of ${percent(TARGETS[kind])}.`);
  }
});
