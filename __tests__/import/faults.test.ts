import { listImports, listWaitingPlaces } from '@/db/imports';
import { pinChoice } from '@/rules/placeIdentity';
import { pinWaitingPlace } from '@/services/import/pinWaiting';
import { runImport } from '@/services/import/runImport';
import { undoImport } from '@/services/import/undoImport';
import { explainError } from '@/utils/errors';
import { createNodeDriver } from '../../dev/node/sqlite';
import { LISBON, logDish, openTestCore } from '../support/core';
import { contents, importFile, plan } from './support';

const fileOf = padding =>
  [
    'Name,Dish,Rating,Latitude,Longitude,Notes,Tags',
    ...[1, 2].flatMap(part => [
      `Eaten ${part},Soup ${part},4,38.${part},-9.1,Good,tag ${part}`,
      `Wanted ${part},,,39.${part},-9.1,Soon,tag ${part}`,
      ...Array(part === 1 ? padding : 1).fill(`Lost ${part},,,,,Where,lost`),
    ]),
  ].join('\n');

/** Two transactions' worth, with every kind of row in each. */
const FILE = fileOf(248);

/** A journal that can be killed before any one of its statements. */
async function openKillable() {
  const real = createNodeDriver();
  let countdown = Infinity;
  const driver = {
    close: real.close,
    execute: (sql, params) =>
      countdown-- > 0
        ? real.execute(sql, params)
        : Promise.reject(new Error('Killed')),
  };
  const open = () => openTestCore({ openDatabase: async () => driver });
  const core = await open();
  await logDish(core);

  /** Gives the restarted app, or null once `step` is past the end of the work. */
  async function killAt(step, work) {
    countdown = step;
    const error = await work().then(
      () => null,
      failure => failure,
    );
    countdown = Infinity;
    if (!error) {
      return null;
    }
    expect(error.message).toBe('Killed');
    await real.execute('ROLLBACK', []).catch(() => undefined);
    return open();
  }
  return { core, killAt };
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

const importAll = core => importFile(core, 'a.csv', FILE);
const importFew = core => importFile(core, 'a.csv', fileOf(1));

describe('after being killed at any step', () => {
  test.each([
    ['importing again adds exactly the rest', async () => {}, importAll],
    ['a row that was being pinned is still waiting', importFew, pinLast],
    ['undoing again finishes the undo', importFew, undoAll],
  ])('%s', async (_, prepare, work) => {
    const clean = (await openKillable()).core;
    await prepare(clean);
    await work(clean);
    const expected = await stateOf(clean);

    let step = 0;
    for (; ; step++) {
      const { core, killAt } = await openKillable();
      await prepare(core);
      const restarted = await killAt(step, () => work(core));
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

test('however often the disk fills, the import ends as if it never had', async () => {
  const [clean, core] = [await openTestCore(), await openTestCore()];
  await Promise.all([logDish(clean), logDish(core)]);
  await importAll(clean);
  let failures = 0;
  let pages = await core.journal.count('PRAGMA page_count');
  for (let done = false; !done; pages += 4) {
    await core.journal.run(`PRAGMA max_page_count = ${pages}`);
    try {
      await importAll(core);
      done = true;
    } catch (error) {
      expect(explainError(error, '')).toMatch(/out of storage/);
      failures += 1;
    }
  }
  expect(failures).toBeGreaterThan(3);
  expect(await stateOf(core)).toEqual(await stateOf(clean));
});

test('a stopped import shows as unfinished, and can be carried on and undone', async () => {
  const core = await openTestCore();
  const before = await stateOf(core);
  const order = {
    importId: core.device.newId(),
    fileName: 'a.csv',
    rows: await plan(core, 'a.csv', FILE),
    standIns: { dish: 'Meal', day: '2026-01-15' },
  };
  const stop = new AbortController();
  core.journal.subscribe(() => stop.abort());
  await expect(runImport(core, order, stop)).rejects.toThrow();
  expect(await listImports(core.journal)).toMatchObject([
    { complete: false, entries: 1, wishes: 1 },
  ]);
  await runImport(core, order);
  expect(await listImports(core.journal)).toMatchObject([
    { complete: true, entries: 2, wishes: 2 },
  ]);
  await undoAll(core);
  expect(await stateOf(core)).toEqual(before);
});
