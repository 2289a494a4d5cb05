import fc from 'fast-check';
import { DAY } from '@/constants/time';
import { findEntry } from '@/db/entries';
import { HAS_PIN, selectPlaces } from '@/db/places/places';
import { listTags, tagsOfPlace } from '@/db/tags';
import { pinChoice, savedChoice } from '@/rules/places/placeIdentity';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { mergePlaces, saveWish } from '@/services/places/editPlace';
import { purgeExpired } from '@/services/purge';
import { changeTag, deleteTag } from '@/services/tags/editTags';
import { createRandom } from '../../dev/random';
import { keyOfTag, logDish } from '../support/core';
import {
  contentOf,
  exportOf,
  newPhoto,
  openPhone,
  restore,
  review,
} from './support';

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '=1+1',
    '"], {"',
    "'); --",
    'a\r\nb',
    '\\u0041',
    '\u2028',
    '👨‍👩‍👧',
  ),
);
const name = text.filter(value => value.trim() !== '');
const degrees = max => fc.double({ min: -max, max, noNaN: true });
const step = fc.record({
  action: fc.constantFrom(
    'log',
    'log',
    'revisit',
    'edit',
    'wish',
    'merge',
    'deleteEntry',
    'deleteTag',
    'mergeTags',
    'purge',
  ),
  choice: fc.nat(),
  photoCount: fc.nat(2),
  pin: fc.tuple(fc.record({ lat: degrees(90), lng: degrees(180) }), name),
  fields: fc.record({
    dishName: name,
    notes: text,
    rating: fc.integer({ min: 1, max: 5 }),
    priceAmount: fc.option(fc.nat().map(cents => cents / 100)),
    currency: fc.constantFrom(null, 'EUR', 'KWD'),
    caloriesEstimate: fc.option(fc.nat(20_000)),
    eatenAt: fc.integer({ min: -1e12, max: 4e12 }),
    utcOffset: fc.integer({ min: -720, max: 840 }),
    tagNames: fc.subarray(['spicy', 'Spicy', 'café', '🍜', '=A1']),
  }),
});

async function perform(core, { action, choice, photoCount, pin, fields }) {
  const { journal } = core;
  async function pick(table, offset = 0) {
    const ids = await journal.column(`SELECT id FROM ${table} ORDER BY id`);
    return ids[(choice + offset) % ids.length] ?? 'none';
  }
  const entry = await findEntry(journal, await pick('entries'));
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => newPhoto(core)),
  );
  const logAt = (place, more) =>
    logDish(core, { ...fields, photos, place, ...more });
  const actions = {
    log: () => logAt(pinChoice(...pin)),
    revisit: () => entry && logAt(savedChoice(entry.place)),
    edit: () => entry && logAt(savedChoice(entry.place), { id: entry.id }),
    deleteEntry: () => entry && deleteEntry(core, entry.id),
    deleteTag: async () => deleteTag(core, await keyOfTag(core, 'spicy')),
    mergeTags: async () =>
      changeTag(core, await keyOfTag(core, 'café'), {
        name: 'SPICY',
        color: '#123456',
      }),
    wish: () => saveWish(core, pinChoice(...pin), fields),
    async merge() {
      const [gone, kept] = [await pick('places'), await pick('places', 1)];
      return gone !== kept && mergePlaces(core, gone, kept);
    },
    purge() {
      core.device.clock.advance(31 * DAY);
      return purgeExpired(core);
    },
  };
  await actions[action]();
}

/** The journal as its screens read it, so that what an export drops cannot go unnoticed. */
async function shown({ journal }) {
  const ids = await journal.column('SELECT id FROM entries ORDER BY id');
  const places = await selectPlaces(journal, HAS_PIN, {
    sql: 'id',
    params: [],
  });
  return {
    entries: await Promise.all(ids.map(id => findEntry(journal, id))),
    places,
    placeTags: await Promise.all(
      places.map(place => tagsOfPlace(journal, place.id)),
    ),
    tags: await listTags(journal),
  };
}

test('export, wipe, restore, export gives the same records and photo bytes', async () => {
  const history = fc.array(step, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(fc.nat(), history, async (seed, steps) => {
    const core = await openPhone({ newId: createRandom(seed).uuid });
    for (const each of steps) {
      await perform(core, each);
    }
    const before = await shown(core);
    const first = await exportOf(core);

    await eraseDevice(core);
    await restore(core, first.uri);
    expect(await shown(core)).toEqual(before);
    expect(contentOf(await exportOf(core))).toEqual(contentOf(first));
    expect(await review(core, first.uri)).toMatchObject({
      entries: first.entries,
      places: first.places,
      photos: first.photos,
      addsAnything: false,
    });
    await core.journal.close();
  });
  await fc.assert(property, { seed: 2026, numRuns: 40 });
});
