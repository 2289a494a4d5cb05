import { tagKey } from '@/rules/tags';
import { pinChoice } from '@/rules/places/placeIdentity';
import { openCore } from '@/services/core';
import { saveEntry } from '@/services/entries/saveEntry';
import { createFakeClock } from '../../dev/fakes/clock';
import { createNodeDevice } from '../../dev/node/device';

export const LISBON = { lat: 38.7107, lng: -9.1395 };

/** The real services over real SQLite. `core.device.clock.advance` moves time. */
export const openTestCore = (overrides = {}) =>
  openCore(createNodeDevice({ clock: createFakeClock(), ...overrides }));

/** Saves an entry as the editor does, and gives what it saved. */
export async function logDish(core, changes = {}) {
  const input = {
    id: core.device.newId(),
    dishName: 'Bifana',
    rating: 4,
    notes: '',
    priceAmount: null,
    currency: null,
    caloriesEstimate: null,
    caloriesSource: 'none',
    eatenAt: core.device.clock.now(),
    utcOffset: 0,
    place: pinChoice(LISBON, 'Tasca'),
    photos: [],
    tagNames: [],
    ...changes,
  };
  await saveEntry(core, input);
  return input;
}

/** The key of the tag with this name, or '' when there is none. */
export const keyOfTag = async ({ journal }, name) =>
  (
    await journal.column('SELECT key FROM tags WHERE nameKey = ?', [
      tagKey(name),
    ])
  )[0] ?? '';
