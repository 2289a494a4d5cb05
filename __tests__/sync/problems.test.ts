import { DAY } from '@/constants/time';
import { countUnsynced, syncCounts } from '@/db/sync/counts';
import {
  removeDamagedFiles,
  turnSyncOff,
  uploadJournal,
} from '@/services/sync/controls';
import { syncNow } from '@/services/sync/engine';
import { eraseCloudCopy } from '@/services/sync/eraseCloud';
import { onLogged } from '@/utils/log';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { logDish } from '../support/core';
import {
  dishesOn,
  editEntry,
  filesIn,
  lastSyncOn,
  openPair,
  problemOn,
  requestsOfSync,
  syncInTurn,
  takePhoto,
  textIn,
} from './devices';

const NAME = '0000000007-abcdef.json';
const damagedOn = async core => (await syncCounts(core.journal)).damagedFiles;

test.each([
  ['offline', 'offline'],
  ['refusing', 'unavailable'],
  ['full', 'cloudFull'],
  ['signedOut', 'signedOut'],
])(
  'a cloud that is %s is reported, and the change stays pending',
  async (behaviour, problem) => {
    const { a } = await openPair();
    await logDish(a, { tagNames: ['pork'], photos: [await takePhoto(a)] });
    a.device.cloud.behaviour = behaviour;
    await syncNow(a);
    expect([problemOn(a), lastSyncOn(a)]).toEqual([problem, null]);
    expect(await countUnsynced(a.journal)).toEqual({ changes: 1, photos: 1 });

    a.device.cloud.behaviour = 'normal';
    await syncNow(a);
    expect(problemOn(a)).toBeNull();
    expect(await countUnsynced(a.journal)).toEqual({ changes: 0, photos: 0 });
  },
);

test('a bug is not blamed on the cloud, and is logged', async () => {
  const { a } = await openPair();
  const lines = [];
  const stop = onLogged(line => lines.push(line));
  a.device.cloud.batches.list = async () => [null];
  await syncNow(a);
  stop();

  expect(problemOn(a)).toBe('fault');
  expect(lines).toMatchObject([
    { event: 'sync.run', causes: ['bug TypeError'] },
  ]);
});

test('a file that the cloud has taken but not uploaded is still pending', async () => {
  const { a, space } = await openPair();
  a.device.cloud.batches.write = async (name, text) =>
    Object.assign(space.add(name, text), { upload: 'waiting' });
  await logDish(a);
  await syncNow(a);

  for (const [upload, problem, changes] of [
    ['waiting', 'waiting', 1],
    ['cloudFull', 'cloudFull', 1],
    ['done', null, 0],
  ]) {
    expect(lastSyncOn(a)).toBeNull();
    filesIn(space, '.json')[0].upload = upload;
    await syncNow(a);
    expect(problemOn(a)).toBe(problem);
    expect((await countUnsynced(a.journal)).changes).toBe(changes);
  }
  expect(space.files.size).toBe(1);
});

describe('asking before uploading', () => {
  test('another account is neither read, written nor erased until the user agrees', async () => {
    const { a, b } = await openPair();
    const other = createCloudSpace('someone-else');
    b.device.cloud.space = other;
    await logDish(a);
    await logDish(b, { dishName: 'Udon' });
    await syncInTurn(a, b);
    a.device.cloud.space = other;

    expect(await requestsOfSync(a)).toBe(0);
    expect(problemOn(a)).toBe('accountChanged');
    await expect(eraseCloudCopy(a)).rejects.toThrow('account has changed');
    expect(await dishesOn(a)).toEqual(['Bifana']);

    await uploadJournal(a);
    expect(await dishesOn(a)).toEqual(['Bifana', 'Udon']);
    expect(textIn(other)).toContain('Bifana');
  });
});

describe('a damaged file', () => {
  const batchOf = record =>
    JSON.stringify({ format: 1, records: [record], places: [] });

  test.each([
    ['cut short', '{"format":1,"records":[{"ty'],
    ['empty', ''],
    ['of another shape', '[1,2]'],
    ['null', 'null'],
    ['holding no record', batchOf(null)],
    [
      'holding half an entry',
      batchOf({
        type: 'entry',
        id: 'e',
        updatedAt: 1,
        deleted: false,
        rating: 9,
      }),
    ],
    [
      'holding a path for an id',
      batchOf({ type: 'photo', id: '../x', updatedAt: 1, deleted: true }),
    ],
  ])(
    '%s is set aside and reported, and the rest syncs',
    async (_kind, text) => {
      const { a, b, space } = await openPair();
      const { id } = space.add(NAME, text);
      await logDish(a);
      await syncInTurn(a, b);

      expect(await dishesOn(b)).toEqual(['Bifana']);
      expect([problemOn(b), await damagedOn(b)]).toEqual([null, 1]);
      expect(await requestsOfSync(b)).toBe(1);
      expect(space.files.has(id)).toBe(true);
    },
  );

  test('gives up its sound records, which move to a good file', async () => {
    const { a, b, space } = await openPair();
    await logDish(a);
    await syncNow(a);
    const batch = JSON.parse(textIn(space));
    space.files.clear();
    const { id } = space.add(
      NAME,
      JSON.stringify({ ...batch, records: [7, ...batch.records] }),
    );
    await syncNow(b);
    await removeDamagedFiles(b);

    expect(await dishesOn(b)).toEqual(['Bifana']);
    expect([await damagedOn(b), space.files.has(id)]).toEqual([0, false]);
    expect(textIn(space)).toContain('Bifana');
  });

  test('is replaced by the device that wrote it', async () => {
    const { a, b, space } = await openPair();
    await logDish(a);
    await syncNow(a);
    const [file] = filesIn(space, '.json');
    Object.assign(file, { bytes: file.bytes.slice(0, 40), size: 40 });
    await syncInTurn(a, b);

    expect(await dishesOn(b)).toEqual(['Bifana']);
  });

  test('is not removed when it turns out that only the download was bad', async () => {
    const { a, b, space } = await openPair();
    await logDish(a);
    jest.spyOn(b.device.cloud.batches, 'read').mockResolvedValueOnce('{"form');
    await syncInTurn(a, b);
    expect(await damagedOn(b)).toBe(1);
    await removeDamagedFiles(b);

    expect([await dishesOn(b), await damagedOn(b)]).toEqual([['Bifana'], 0]);
    expect(textIn(space)).toContain('Bifana');
  });

  test('is read again the next day, in case only the download was bad', async () => {
    const { a, b, clock } = await openPair();
    await logDish(a);
    jest.spyOn(b.device.cloud.batches, 'read').mockResolvedValueOnce('<html>');
    await syncInTurn(a, b);
    clock.advance(DAY);
    await syncNow(b);

    expect([await dishesOn(b), await damagedOn(b)]).toEqual([['Bifana'], 0]);
  });
});

test('a file in a newer format pauses sync, and nothing is written or deleted', async () => {
  const { a, space } = await openPair();
  space.add(NAME, '{"format":3}');
  await logDish(a);
  await syncInTurn(a, a);

  expect(problemOn(a)).toBe('updateNeeded');
  expect(textIn(space)).toBe('{"format":3}');
});

test('an edit made during a push stays pending', async () => {
  const { a, b, space } = await openPair();
  const { id } = await logDish(a);
  jest
    .spyOn(a.device.cloud.batches, 'write')
    .mockImplementationOnce(async (name, text) => {
      await editEntry(a, id, { dishName: 'Prego' });
      return space.add(name, text);
    });
  await syncNow(a);
  expect((await countUnsynced(a.journal)).changes).toBe(1);

  await syncInTurn(a, b);
  expect(await dishesOn(b)).toEqual(['Prego']);
});

describe('turning sync off', () => {
  test('stops a sync under way from uploading, and later ones from starting', async () => {
    const { a, space } = await openPair();
    await logDish(a, { photos: [await takePhoto(a)] });
    let off;
    jest
      .spyOn(a.device.cloud.batches, 'list')
      .mockImplementationOnce(async () => {
        off = turnSyncOff(a);
        return [];
      });
    await syncNow(a);
    await off;

    expect([space.files.size, problemOn(a), lastSyncOn(a)]).toEqual([
      0,
      null,
      null,
    ]);
    expect(await requestsOfSync(a)).toBe(0);
  });
});
