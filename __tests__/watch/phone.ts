import { selectPlaces } from '@/db/places/places';
import { readRecord } from '@/db/records';
import { clause } from '@/db/sql';
import { pinChoice } from '@/rules/places/placeIdentity';
import { placeFromChoice } from '@/services/places/ensurePlace';
import { startWatchFeed } from '@/services/watch/feed';
import { LISBON, logDish, openTestCore } from '../support/core';

/** A phone whose watch link keeps what it is sent. Needs Jest's fake timers. */
export async function openPhone({
  maxPayloadBytes = 100_000,
  ...overrides
} = {}) {
  const payloads = [];
  const foreground = new Set();
  const publish = jest.fn(async payload => payloads.push(payload));
  const core = await openTestCore({
    watch: { maxPayloadBytes, publish },
    onForeground(listener) {
      foreground.add(listener);
      return () => foreground.delete(listener);
    },
    ...overrides,
  });

  async function latest() {
    await jest.runAllTimersAsync();
    return JSON.parse(payloads.at(-1) ?? 'null');
  }

  async function placeRecord(name) {
    const [{ id }] = await selectPlaces(core.journal, clause('name = ?', name));
    return readRecord(core.journal, 'place', id);
  }

  return {
    core,
    payloads,
    publish,
    latest,
    placeRecord,
    start: () => startWatchFeed(core),
    names: async () => (await latest()).places.map(place => place.name),
    comeToForeground: () => foreground.forEach(listener => listener()),

    /** Each meal is a rating, or a dish with its rating; later ones are eaten later. */
    async addPlace(name, meals, fields = {}) {
      const choice = pinChoice({ ...LISBON, ...fields }, name);
      const place = { ...(await placeFromChoice(core, choice, '')), ...fields };
      await core.journal.write(writer => writer.save(place.id, [place]));
      const entries = [];
      for (const meal of meals) {
        const [dishName, rating] = Array.isArray(meal) ? meal : ['Soup', meal];
        const eatenAt = core.device.clock.now() + entries.length;
        entries.push(
          await logDish(core, {
            dishName,
            rating,
            eatenAt,
            place: { ...choice, placeId: place.id },
          }),
        );
      }
      return entries;
    },
  };
}
