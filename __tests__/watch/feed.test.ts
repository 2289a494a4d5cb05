import { DAY } from '@/constants/time';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { updatePreferences } from '@/services/preferences';
import { positionAtom } from '@/store/atoms/location';
import { logDish } from '../support/core';
import cases from './fixtures/cases.json';
import { openPhone } from './phone';

jest.useFakeTimers();

let phone;
let stop;
beforeEach(async () => {
  phone = await openPhone();
  stop = phone.start();
});
afterEach(() => stop());

test('sends, byte for byte, the list that the three watches are tested with', async () => {
  await phone.addPlace('一蘭 🍜', [['豚骨ラーメン', 4]], { lat: 38.71170004 });
  await phone.addPlace(
    'Cervejaria "O Zé"',
    [
      ['Amêijoas', 5],
      ['Prego', 4],
    ],
    { lat: 38.7207 },
  );
  await phone.addPlace('Miradouro', [], {
    lat: 38.7157,
    isFavorite: true,
    notes: 'Private',
  });
  await phone.addPlace('Porto Velho', [['Francesinha', 5]], {
    lat: 41.1496,
    lng: -8.611,
  });
  await phone.addPlace('Three stars', [3]);
  await phone.latest();

  const shared = cases.screens.find(
    ({ name }) => name === 'what the phone sends',
  );
  expect(phone.payloads).toEqual(shared.receives);
});

test('a favourite is open, and is hearted or has a mean that shows as 4.0', async () => {
  await phone.addPlace('Mean 3.95', [3, ...Array(19).fill(4)]);
  await phone.addPlace('Mean 3.947', [3, ...Array(18).fill(4)]);
  await phone.addPlace('One great dish', [5, 2]);
  await phone.addPlace('Hearted', [1], { isFavorite: true });
  await phone.addPlace('Closed', [5], { isFavorite: true, closed: true });
  await phone.addPlace('Wished for', [], { wantToTry: true });

  expect((await phone.latest()).places).toMatchObject([
    { name: 'Hearted', rating: 1 },
    { name: 'Mean 3.95', rating: 4 },
  ]);
});

test('the best dish is the one that the phone calls best', async () => {
  const [{ place }] = await phone.addPlace('Tasca', [
    ['Chips', 5],
    ['Phở', 5],
    ['Tea', 4],
  ]);
  const best = await phone.core.journal.get(
    'SELECT dishName, rating FROM entries WHERE placeId = ? ORDER BY rating DESC, eatenAt DESC',
    [place.placeId],
  );
  expect([(await phone.latest()).places[0].dish, best.dishName]).toEqual([
    'Phở',
    'Phở',
  ]);
});

test('long and broken text is made fit to send', async () => {
  await phone.addPlace('🍜'.repeat(150), [['Fish\npie', 5]]);
  expect((await phone.latest()).places).toMatchObject([
    { name: `${'🍜'.repeat(100)}…`, dish: 'Fish pie' },
  ]);
});

test('follows edits, sync, deletion, the radius and the unit', async () => {
  const { core } = phone;
  expect(await phone.names()).toEqual([]);
  const [entry] = await phone.addPlace('Tasca', [3]);
  await logDish(core, { ...entry, rating: 5 });
  expect(await phone.names()).toEqual(['Tasca']);

  const fromElsewhere = {
    ...(await phone.placeRecord('Tasca')),
    name: 'Taberna',
  };
  await core.journal.write(writer => writer.store([fromElsewhere]));
  expect(await phone.names()).toEqual(['Taberna']);

  await updatePreferences(core, { watchRadiusKm: 5 });
  expect(await phone.latest()).toMatchObject({ radiusKm: 5, unit: 'km' });
  await updatePreferences(core, { distanceUnit: 'mi' });
  expect(await phone.latest()).toMatchObject({ radiusKm: 5, unit: 'mi' });

  await core.journal.write(writer =>
    writer.remove(entry.id, [{ type: 'entry', id: entry.id }]),
  );
  expect(await phone.names()).toEqual([]);
});

test('sends nothing when the list has not changed, or after it is stopped', async () => {
  await phone.addPlace('North', [5], { lat: 39 });
  await phone.addPlace('South', [5], { lat: 38 });
  await phone.latest();

  for (const lat of [39, 38]) {
    phone.core.store.set(positionAtom, { lat, lng: -9 });
    await phone.addPlace('Poor', [2]);
    await phone.latest();
  }
  await phone.addPlace('Just before', [5]);
  stop();
  await phone.addPlace('After', [5]);
  await phone.latest();
  expect(phone.payloads).toHaveLength(1);
});

test('versions rise across a restart, even when the clock goes back', async () => {
  const { version } = await phone.latest();
  stop();
  phone.core.device.clock.advance(-365 * DAY);
  stop = phone.start();
  expect((await phone.latest()).version).toBe(version + 1);
});

test('a failed send is tried again when the app comes back', async () => {
  phone.publish.mockRejectedValueOnce(new Error('Play services is updating'));
  await phone.addPlace('Tasca', [5]);
  expect(await phone.latest()).toBeNull();

  phone.comeToForeground();
  expect(await phone.names()).toEqual(['Tasca']);
});

test('erasing the phone empties the watch', async () => {
  await phone.addPlace('Tasca', [5]);
  const before = await phone.latest();
  await eraseDevice(phone.core);
  expect(await phone.latest()).toMatchObject({
    version: before.version + 1,
    places: [],
  });
});

test('a new favourite is sent as the phone is locked, without waiting for a lull', async () => {
  let lock;
  const locked = await openPhone({
    onBackground(listener) {
      lock = listener;
      return () => {};
    },
  });
  const stopFeed = locked.start();
  await locked.addPlace('Ramiro', [5]);
  lock();
  await jest.advanceTimersByTimeAsync(0);
  stopFeed();

  expect(locked.payloads).toEqual([expect.stringContaining('Ramiro')]);
});
