import { DAY } from '@/constants/time';
import { countPending } from '@/db/sync/outbox';
import { findPlace } from '@/db/places/places';
import { findEntry } from '@/db/entries';
import { readRecord, recordsWhere } from '@/db/records';
import { clause } from '@/db/sql';
import { pinChoice } from '@/rules/places/placeIdentity';
import { NO_FILTER } from '@/rules/search/entryFilter';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { changePlace } from '@/services/places/editPlace';
import { purgeExpired } from '@/services/purge';
import { findPlaces } from '@/services/search/findPlaces';
import { turnSyncOff, turnSyncOn } from '@/services/sync/controls';
import { mergeRecords } from '@/services/sync/merge';
import { logDish } from '../support/core';
import {
  dishesOn,
  editEntry,
  openDevice,
  openPair,
  placeIdOf,
  syncInTurn,
  takePhoto,
} from './devices';

const storedText = async core =>
  JSON.stringify(await core.journal.all('SELECT * FROM records'));

async function emptyPlace(core) {
  const { id } = await logDish(core);
  await deleteEntry(core, id);
  return placeIdOf(core, id);
}

async function purgeAfter(core, time) {
  core.device.clock.advance(time);
  await purgeExpired(core);
}

test('someone who never syncs has deleted content erased after 30 days, and no sooner', async () => {
  const { a } = await openPair();
  const { files } = a.device;
  const { id } = await logDish(a, {
    notes: 'A secret',
    photos: [await takePhoto(a)],
  });
  await deleteEntry(a, id);

  await purgeAfter(a, 30 * DAY - 1);
  expect(await storedText(a)).toMatch(/A secret/);
  expect(await storedText(a)).toMatch(/Tasca/);
  expect(await files.list(files.photoFolder)).toHaveLength(1);

  await purgeAfter(a, 1);
  expect(await storedText(a)).not.toMatch(/secret|bifana|tasca/i);
  expect(await files.list(files.photoFolder)).toEqual([]);
});

test('a delete that was purged before it could be sent still travels', async () => {
  const { a, b } = await openPair();
  const { id } = await logDish(a);
  await syncInTurn(a, b);
  await turnSyncOff(a);
  await deleteEntry(a, id);
  await purgeAfter(a, 40 * DAY);
  expect(await countPending(a.journal)).toBe(1);

  await turnSyncOn(a);
  await syncInTurn(b);
  expect(await dishesOn(b)).toEqual([]);
});

test('the 30 days start when this device learns of the delete', async () => {
  const { a, b, clock } = await openPair();
  const { id } = await logDish(a);
  await syncInTurn(a, b);
  await deleteEntry(a, id);
  clock.advance(45 * DAY);
  await syncInTurn(a, b);
  await purgeAfter(b, DAY);

  expect(await readRecord(b.journal, 'entry', id)).toMatchObject({
    dishName: 'Bifana',
  });
});

test.each(['isFavorite', 'wantToTry'])(
  'an unused place stays while it has %s',
  async flag => {
    const { a } = await openPair();
    const id = await emptyPlace(a);
    await changePlace(a, id, { [flag]: true });
    await purgeAfter(a, 400 * DAY);

    expect(await findPlace(a.journal, id)).toMatchObject({ id });
  },
);

test('an unused place with notes stays, and search finds it by them', async () => {
  const { a } = await openPair();
  const id = await emptyPlace(a);
  await changePlace(a, id, { notes: 'Ask for the terrace' });
  await purgeAfter(a, 31 * DAY);

  expect(await findPlaces(a.journal, 'terrace', NO_FILTER)).toMatchObject([
    { id },
  ]);
});

test('a merged-away place goes on redirecting', async () => {
  const { a } = await openPair();
  const [merged, kept] = [await emptyPlace(a), await emptyPlace(a)];
  await changePlace(a, merged, { mergedInto: kept });
  await purgeAfter(a, 400 * DAY);

  expect(await findPlace(a.journal, merged)).toMatchObject({ id: kept });
});

test('an unused place waits until its last edit has been sent', async () => {
  const { a } = await openPair();
  const id = await emptyPlace(a);
  await syncInTurn(a);
  await changePlace(a, id, { name: 'Tasca do Chico' });
  await purgeAfter(a, 31 * DAY);
  expect(await findPlace(a.journal, id)).toMatchObject({ id });

  await syncInTurn(a);
  await purgeExpired(a);
  expect(await findPlace(a.journal, id)).toBeNull();
  expect(await countPending(a.journal)).toBe(0);
});

test('a purged place keeps its content for as long as an entry there can be restored', async () => {
  const { a, b, clock, space } = await openPair();
  const c = await openDevice(space, { clock });
  const { id } = await logDish(a);
  const placeId = await placeIdOf(a, id);
  await syncInTurn(a, b, c);
  await deleteEntry(a, id);
  await purgeAfter(a, 30 * DAY);
  await syncInTurn(a, b);
  clock.advance(20 * DAY);
  await deleteEntry(c, id);
  await syncInTurn(c, b);
  await purgeAfter(b, 20 * DAY);

  expect(await readRecord(b.journal, 'entry', id)).not.toBeNull();
  expect(await readRecord(b.journal, 'place', placeId)).toMatchObject({
    deleted: true,
    name: 'Tasca',
  });
  await purgeAfter(b, 10 * DAY);
  expect(await storedText(b)).not.toMatch(/bifana|tasca/i);
});

test('an entry that was moved while it lay deleted has its new place when an edit brings it back', async () => {
  const { a, b } = await openPair();
  const { id } = await logDish(a);
  await syncInTurn(a, b);
  const version = async (core, key) =>
    (await recordsWhere(core.journal, clause('id = ?', key)))[0];
  const merge = (records, copies) =>
    b.journal.write(writer => mergeRecords(writer, records, copies));
  const first = await version(b, id);
  a.device.clock.advance(1000);
  await editEntry(a, id, { place: pinChoice({ lat: 1, lng: 1 }, 'The stall') });
  const moved = await version(a, id);
  const updatedAt = moved.updatedAt + 1;

  await merge([{ type: 'entry', id, updatedAt, deleted: true }]);
  await merge([moved], [await version(a, moved.placeId)]);
  await merge([{ ...first, updatedAt: updatedAt + 1 }]);
  expect((await findEntry(b.journal, id))?.place.name).toBe('The stall');
});
