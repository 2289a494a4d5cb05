import { countUnstudied } from '@/db/food/looks';
import { blankForm } from '@/rules/editor/entryForm';
import { pinChoice } from '@/rules/places/placeIdentity';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { saveForm } from '@/services/editor/drafts';
import { alikeEntries } from '@/services/food/alikeEntries';
import { guessDish, studyPhoto } from '@/services/food/guessDish';
import { learnFromEntry, learnFromOlderPhotos } from '@/services/food/learning';
import { thumbnailUri } from '@/services/photos/photoFiles';
import { takeInPhoto } from '@/services/photos/takeIn';
import { north, picked } from '../roll/support';
import { logDish } from '../support/core';
import { openCoreWithModel, pictureOf } from '../support/model';

let core, encode;
beforeEach(async () => {
  ({ core, encode } = await openCoreWithModel());
});

const photoOf = async sight =>
  (await takeInPhoto(core.device, await picked(core, pictureOf(sight)))).photo;
const log = async (dishName, sight, more) =>
  logDish(core, { dishName, photos: [await photoOf(sight)], ...more });
async function teach(...dish) {
  const entry = await log(...dish);
  await learnFromEntry(core, entry.id);
  return entry;
}
const identify = async (sight, placeId = null) =>
  guessDish(core, (await photoOf(sight)).id, placeId);
const column = async (name, { id }) =>
  (
    await core.journal.column(`SELECT ${name} FROM entries WHERE id = ?`, [id])
  )[0];
const looks = () => core.journal.count('SELECT count(*) FROM photo_looks');

test('a logged dish comes back under its own name and calories, with the table’s guess beside it', async () => {
  await teach('Nonna’s Friday', 'pizza', {
    caloriesEstimate: 910,
    caloriesSource: 'user',
  });
  const guess = await identify('pizza');
  expect(guess).toMatchObject({
    dish: 'Nonna’s Friday',
    kcal: 910,
    eaten: 'before',
  });
  expect(guess.confidence).toBeGreaterThan(0.9);
  expect(guess.runnersUp[0]).toMatchObject({ dish: 'Pizza', confidence: 0.03 });
  expect((await identify('sushi')).dish).toBe('Sushi');
});

test('of two dishes that look the same, the one eaten here is suggested', async () => {
  const entries = [
    await teach('Diavola', 'pizza'),
    await teach('The usual', 'pizza', {
      place: pinChoice(north(900), 'Forno'),
    }),
  ];
  for (const entry of entries) {
    const guess = await identify('pizza', await column('placeId', entry));
    expect(guess).toMatchObject({ dish: entry.dishName, eaten: 'here' });
    expect(guess.confidence).toBeGreaterThan(0.8);
  }
});

test('own dishes that split their vote leave a sure guess of the table first', async () => {
  for (const name of ['Number 4', 'Number 7', 'Number 9']) {
    await teach(name, 'pizza');
  }
  const { dish, runnersUp } = await identify('pizza');
  expect([dish, ...runnersUp.map(other => other.dish).sort()]).toEqual([
    'Pizza',
    'Number 4',
    'Number 7',
    'Number 9',
  ]);
});

test('a rename, a new first photo and a delete are followed', async () => {
  const entry = await teach('Old name', 'noodles');
  await logDish(core, { ...entry, dishName: 'New name' });
  expect((await identify('noodles')).dish).toBe('New name');

  await logDish(core, {
    ...entry,
    photos: [await photoOf('cake'), ...entry.photos],
  });
  await learnFromEntry(core, entry.id);
  expect((await identify('noodles')).eaten).toBeUndefined();
  expect((await identify('cake')).dish).toBe('Old name');

  await core.journal.write(writer =>
    writer.remove(entry.id, [{ type: 'entry', id: entry.id }]),
  );
  expect((await identify('cake')).dish).toBe('Cheesecake');
});

test('a receipt logged as a dish teaches nothing', async () => {
  const entry = await teach('Ramen', 'receipt');
  await teach('Gyoza', 'receipt');
  expect((await identify('receipt')).confidence).toBeLessThan(0.03);
  expect(await alikeEntries(core.journal, entry.id)).toEqual([]);
});

test('the model runs once for a photo, from its arrival to the save, and again only after a failure', async () => {
  const photo = await photoOf('cake');
  encode.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(studyPhoto(core, photo.id)).rejects.toThrow('Out of memory');
  await studyPhoto(core, photo.id);
  await guessDish(core, photo.id, null);
  const learnt = new Promise(resolve =>
    core.journal.subscribe(
      ({ topics }) => topics.has('photo_looks') && resolve(),
    ),
  );
  await saveForm(core, {
    ...blankForm(core.device.newId(), { eatenAt: 0, utcOffset: 0 }),
    dishName: 'Cheesecake',
    rating: 4,
    place: pinChoice(north(0)),
    photos: [photo],
  });
  await learnt;
  expect(encode).toHaveBeenCalledTimes(2);
});

test('More like this lists the other entries that look alike, or none', async () => {
  const [pizza, other, cake] = [
    await teach('A', 'pizza'),
    await teach('B', 'pizza'),
    await teach('C', 'cake'),
  ];
  expect(await alikeEntries(core.journal, pizza.id)).toMatchObject([
    { id: other.id },
  ]);
  expect(await alikeEntries(core.journal, cake.id)).toEqual([]);
});

test('a sure guess gives the family only where the name does not, and goes with its photo', async () => {
  const usual = await teach('The usual', 'pizza');
  expect(await column('family', usual)).toBe('pizza');
  expect(await column('family', await teach('Shoyu ramen', 'pizza'))).toBe(
    'ramen',
  );
  await logDish(core, { ...usual, photos: [] });
  await learnFromEntry(core, usual.id);
  expect(await column('family', usual)).not.toBe('pizza');
});

test('what is learnt is in no record and not queued for sync, and Erase removes it', async () => {
  const entry = await log('Pizza', 'pizza');
  const shared = () =>
    Promise.all(
      ['records', 'outbox'].map(table =>
        core.journal.all(`SELECT * FROM ${table}`),
      ),
    );
  const before = await shared();
  await learnFromEntry(core, entry.id);
  expect([await looks(), await shared()]).toEqual([1, before]);
  await eraseDevice(core);
  expect(await looks()).toBe(0);
});

test('erasing while the model looks leaves nothing', async () => {
  const entry = await log('The usual', 'pizza');
  const look = encode.getMockImplementation();
  encode.mockImplementationOnce(pixels =>
    eraseDevice(core).then(() => look(pixels)),
  );
  await learnFromEntry(core, entry.id);
  expect(await looks()).toBe(0);
  expect(await core.journal.count('SELECT count(*) FROM records')).toBe(0);
});

test('older photos are caught up with progress, keep what is done when stopped, and pass over a bad one', async () => {
  const bad = await log('Lost', 'cake', { eatenAt: 0 });
  await core.device.files.writeText(
    thumbnailUri(core.device, bad.photos[0].id),
    'not a picture',
  );
  for (const sight of ['pizza', 'sushi', 'curry']) {
    await log(`My ${sight}`, sight);
  }
  const stop = new AbortController();
  await expect(
    learnFromOlderPhotos(core, {
      signal: stop.signal,
      onProgress: fraction => fraction === 0.5 && stop.abort(),
    }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(await countUnstudied(core.journal)).toBe(2);
  expect(await learnFromOlderPhotos(core, {})).toEqual({
    learnt: 1,
    failed: 1,
  });
  expect((await identify('curry')).dish).toBe('My curry');
});
