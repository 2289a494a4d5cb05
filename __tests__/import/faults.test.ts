import { listImports, listWaitingPlaces } from '@/db/imports';
import { pinChoice } from '@/rules/placeIdentity';
import { pinWaitingPlace } from '@/services/import/pinWaiting';
import { runImport } from '@/services/import/runImport';
import { undoImport } from '@/services/import/undoImport';
import { explainError } from '@/utils/errors';
import { createNodeDriver } from '../../dev/node/sqlite';
import { LISBON, logDish, openTestCore } from '../support/core';
import { contents, importFile, plan } from './support';

/** Two transactions' worth, with every kind of row in each. */
const FILE = [
  'Name,Dish,Rating,Latitude,Longitude,Notes,Tags',
  ...[1, 2].flatMap(part => [
    `Eaten ${part},Soup ${part},4,38.${part},-9.1,Good,tag ${part}`,
    `Wanted ${part},,,39.${part},-9.1,Soon,tag ${part}`,
    ...Array(part === 1 ? 248 : 1).fill(`Lost ${part},,,,,Where,lost`),
  ]),
].join('\n');

/**
 * A journal whose nth statement from now fails. A full disk fails that one alone.
 * A crash fails all that follow too, and what was not committed is gone at the restart.
 */
async function openFaulty(fault) {
  const real = createNodeDriver();
  let countdown = Infinity;
  const driver = {
    close: real.close,
    execute(sql, params) {
      countdown -= 1;
      const fails = fault === 'a crash' ? countdown < 0 : countdown === -1;
      return fails
        ? Promise.reject(new Error('database or disk is full'))
        : real.execute(sql, params);
    },
  };
  const open = () => openTestCore({ openDatabase: async () => driver });
  const core = await open();
  await logDish(core);

  /** Gives the restarted app, or null once `step` is past the end of the work. */
  async function interrupt(step, work) {
    countdown = step;
    const error = await work().then(
      () => null,
      failure => failure,
    );
    countdown = Infinity;
    if (!error) {
      return null;
    }
    expect(explainError(error, '')).toMatch(/out of storage/);
    await real.execute('ROLLBACK', []).catch(() => undefined);
    return open();
  }
  return { core, interrupt };
}

const stateOf = async core => ({
  ...(await contents(core)),
  waiting: await listWaitingPlaces(core.journal, 10),
});

async function pinLast(core) {
  const waiting = (await listWaitingPlaces(core.journal, 10)).pop();
  await pinWaitingPlace(core, waiting, pinChoice(LISBON));
}

async function undoAll(core) {
  for (const { id } of await listImports(core.journal)) {
    await undoImport(core, id);
  }
}

const importIt = core => importFile(core, 'a.csv', FILE);

describe.each(['a crash', 'a full disk'])('after %s at any step', fault => {
  test.each([
    ['importing again adds exactly the rest', async () => {}, importIt],
    ['a row that was being pinned is still waiting', importIt, pinLast],
    ['undoing again finishes the undo', importIt, undoAll],
  ])('%s', async (_, prepare, work) => {
    const clean = (await openFaulty(fault)).core;
    await prepare(clean);
    await work(clean);
    const expected = await stateOf(clean);

    let step = 0;
    for (; ; step++) {
      const { core, interrupt } = await openFaulty(fault);
      await prepare(core);
      const restarted = await interrupt(step, () => work(core));
      if (!restarted) {
        break;
      }
      await work(restarted);
      expect(await stateOf(restarted)).toEqual(expected);
      await restarted.journal.close();
    }
    expect(step).toBeGreaterThan(20);
  });
});

test('a stopped import shows as unfinished, and can be undone', async () => {
  const core = await openTestCore();
  const before = await stateOf(core);
  const rows = await plan(core, 'a.csv', FILE);
  const stop = new AbortController();
  core.journal.subscribe(() => stop.abort());
  const standIns = { dish: 'Meal', day: '2026-01-15' };
  await expect(
    runImport(core, { fileName: 'a.csv', rows, standIns }, stop),
  ).rejects.toThrow();
  expect(await listImports(core.journal)).toMatchObject([
    { complete: false, entries: 1, wishes: 1 },
  ]);
  await undoAll(core);
  expect(await stateOf(core)).toEqual(before);
});
