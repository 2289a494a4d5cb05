import { listImports, listUndoneImports } from '@/db/import/imports';
import { countPending } from '@/db/sync/outbox';
import { pinChoice } from '@/rules/places/placeIdentity';
import { restoreImport } from '@/services/import/restoreImport';
import { undoImport } from '@/services/import/undoImport';
import { pinTip } from '@/services/tips/editTip';
import { explainError } from '@/utils/errors';
import { createNodeDriver } from '../../dev/node/sqlite';
import { LISBON, logDish, openTestCore } from '../support/core';
import { contents, idOf, importFile } from './support';

/** Two steps' worth, with every kind of row in each. */
const FILE = [
  'Name,Dish,Rating,Latitude,Longitude,Notes,Tags',
  ...[1, 2].flatMap(part => [
    `Eaten ${part},Soup ${part},4,38.${part},-9.1,Good,tag ${part}`,
    `Wanted ${part},,,39.${part},-9.1,Soon,tag ${part}`,
    `Lost ${part},Stew,3,,,,`,
    ...Array(part === 1 ? 40 : 1).fill(`Lost ${part},,,,,Where,lost`),
  ]),
].join('\n');

const importAll = (core, job) => importFile(core, 'a.csv', FILE, {}, job);

async function pinLast(core) {
  await pinTip(core, await idOf(core, 'Lost 2'), pinChoice(LISBON));
}

async function undoLast(core, job) {
  const [{ id }] = await listImports(core.journal);
  await undoImport(core, id, job);
}

const importAndUndo = async core => undoImport(core, await importAll(core));

async function restoreLast(core, job) {
  const [{ id }] = await listUndoneImports(core.journal);
  await restoreImport(core, id, job);
}

const WORK = [
  ['importing', async () => {}, importAll],
  ['undoing', importAll, undoLast],
  ['restoring', importAndUndo, restoreLast],
  ['pinning a row', importAll, pinLast],
];

const stateOf = async core => ({
  ...(await contents(core)),
  imports: (await listImports(core.journal)).map(past => ({
    ...past,
    id: '',
    importedAt: 0,
  })),
  pending: await countPending(core.journal),
});

const failureOf = work =>
  work.then(
    () => null,
    error => error,
  );

/** A journal ready for `work`, with its state now and the state that the work should give. */
async function setUp(prepare, work, overrides) {
  const [core, unharmed] = [
    await openTestCore(overrides),
    await openTestCore(),
  ];
  for (const each of [core, unharmed]) {
    await logDish(each);
    await prepare(each);
  }
  await work(unharmed);
  return { core, before: await stateOf(core), after: await stateOf(unharmed) };
}

test.each(WORK)(
  '%s, killed before any one statement, changes nothing',
  async (_, prepare, work) => {
    const real = createNodeDriver();
    let countdown = Infinity;
    const openDatabase = async () => ({
      close: real.close,
      execute: async (sql, params) => {
        if (countdown-- <= 0) {
          throw new Error('Killed');
        }
        countdown = sql === 'COMMIT' ? Infinity : countdown;
        return real.execute(sql, params);
      },
    });
    let { core, before, after } = await setUp(prepare, work, { openDatabase });
    let step = 0;
    for (; ; step++) {
      countdown = step;
      const error = await failureOf(work(core));
      countdown = Infinity;
      if (!error) {
        break;
      }
      expect(error.message).toBe('Killed');
      // As SQLite does on finding an unfinished transaction at a restart.
      await failureOf(real.execute('ROLLBACK', []));
      core = await openTestCore({ openDatabase });
      expect(await stateOf(core)).toEqual(before);
    }
    expect(step).toBeGreaterThan(20);
    expect(await stateOf(core)).toEqual(after);
  },
);

test('a disk that fills at any point of an import is named, and changes nothing', async () => {
  const { core, before, after } = await setUp(async () => {}, importAll);
  const pages = await core.journal.count('PRAGMA page_count');
  let room = 0;
  for (; ; room++) {
    await core.journal.run(`PRAGMA max_page_count = ${pages + room}`);
    const error = await failureOf(importAll(core));
    if (!error) {
      break;
    }
    expect(explainError(error, '')).toMatch(/out of storage/);
    expect(await stateOf(core)).toEqual(before);
  }
  expect(room).toBeGreaterThan(3);
  expect(await stateOf(core)).toEqual(after);
});

test.each(WORK.slice(0, 3))(
  '%s, stopped by the user, changes nothing',
  async (_, prepare, work) => {
    const { core, before } = await setUp(prepare, work);
    const stop = new AbortController();
    stop.abort();
    await expect(work(core, stop)).rejects.toThrow(/cancelled/);
    expect(await stateOf(core)).toEqual(before);
  },
);
