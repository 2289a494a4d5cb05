import { findEntry } from '@/db/entries';
import { MIGRATIONS } from '@/db/migrations';
import { readRoll } from '@/db/roll/dishes';
import { saveReadyDishes } from '@/services/roll/lifecycle';
import { createNodeDriver } from '../../dev/node/sqlite';
import { LISBON, openTestCore } from '../support/core';

const time = { eatenAt: Date.UTC(2026, 2, 1, 13), utcOffset: 0 };
const id = '0b6f1c1e-52c4-4d0e-9a57-3f1d2a7c8e01';
const photoId = '0b6f1c1e-52c4-4d0e-9a57-3f1d2a7c8e02';
const MEAL = {
  id,
  original: null,
  dishName: 'Prego',
  rating: 4,
  notes: '',
  tagNames: [],
  tagText: '',
  price: '',
  currency: null,
  calories: '',
  caloriesSource: 'none',
  time,
  timeSetBy: 'photo',
  place: {
    ...LISBON,
    placeId: null,
    externalId: null,
    name: 'Stall',
    address: null,
    category: null,
  },
  placeSetBy: 'user',
  photos: [
    {
      id: photoId,
      width: 32,
      height: 24,
      fingerprint: '1-a',
      localUri: `${photoId}.jpg`,
      time,
      position: LISBON,
    },
  ],
  dishSetBy: 'user',
  skipped: false,
};

test('meals and picks that release 1.0 left unfinished carry on', async () => {
  const driver = createNodeDriver();
  for (const statement of [...MIGRATIONS[0], 'PRAGMA user_version = 1']) {
    await driver.execute(statement, []);
  }
  await driver.execute("INSERT INTO drafts VALUES (?, 'trip', 0, ?)", [
    id,
    JSON.stringify(MEAL),
  ]);
  await driver.execute("INSERT INTO trip_picks (file) VALUES ('a.jpg')", []);

  const core = await openTestCore({ openDatabase: async () => driver });
  expect(await readRoll(core.journal)).toMatchObject({
    dishes: [{ ...MEAL, mealId: id, guesses: [] }],
    tally: { waiting: 1 },
  });
  await saveReadyDishes(core);
  expect(await findEntry(core.journal, id)).toMatchObject({
    dishName: 'Prego',
    place: { name: 'Stall' },
    photos: [{ id: photoId }],
  });
});
