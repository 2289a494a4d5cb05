import { parseArgs } from 'node:util';
import { metresBetween } from '@/rules/geo';
import { readRow } from '@/rules/import/readRow';
import { createVenueMatcher } from '@/services/import/matchVenue';
import { mapRows } from '@/services/import/readers/source';
import { createTowns } from '@/services/import/towns';
import type { ImportRow } from '@/types/imports';
import { uniqueBy } from '@/utils/collections';
import { createPace } from '@/utils/pace';
import { runCommand, typedPath } from '../venues/command';
import { openEmptyJournal, readPath } from './emptyJournal';

// Takes the positions out of real exports, and counts how often matching finds them again.
const USAGE = 'Usage: npm run -s import:eval -- FILE... [--pack FOLDER]';
const RIGHT_METRES = 200;

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { pack: { type: 'string' } },
  });
  if (!positionals.length) {
    throw new Error(USAGE);
  }
  const core = await openEmptyJournal(values.pack);
  const read: ImportRow[] = [];
  for (const path of positionals) {
    const { parts } = await readPath(core, typedPath(path));
    for (const part of parts) {
      await mapRows(part, createPace({}), row =>
        read.push(readRow(row, { now: Date.now() })),
      );
    }
  }
  const match = createVenueMatcher(core, createTowns(core.device));
  const counts: Record<string, Record<string, number>> = {};
  for (const { point, ...row } of uniqueBy(
    read,
    each => `${each.name} ${each.address}`,
  )) {
    const town =
      point &&
      row.isFood &&
      row.name &&
      row.address &&
      (await core.device.gazetteer.cityAt({ ...point, address: row.address }));
    if (!town) {
      continue;
    }
    const bare = { ...row, point: null, link: null, country: null };
    const trials = {
      'Name and address': bare,
      'Name and town': {
        ...bare,
        address: null,
        city: town.name,
        state: town.state,
        country: town.countryCode,
      },
    };
    for (const [given, trial] of Object.entries(trials)) {
      const { choices, isSure } = await match(trial, undefined, () => []);
      const isRight = choices.some(
        choice => metresBetween(choice, point) <= RIGHT_METRES,
      );
      const result = choices.length
        ? `${isSure ? 'taken' : 'offered'}, ${isRight ? 'right' : 'wrong'}`
        : 'none';
      const tally = (counts[given] ??= {
        'taken, right': 0,
        'taken, wrong': 0,
        'offered, right': 0,
        'offered, wrong': 0,
      });
      tally[result] = (tally[result] ?? 0) + 1;
    }
  }
  console.table(counts);
}

runCommand(main);
