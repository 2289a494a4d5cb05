import { idFromName } from '@/rules/places/placeIdentity';
import { nextBatchName } from '@/rules/sync/fileNames';
import type { AnyRecord } from '@/types/records';
import { noteEdits } from './fieldOracle';
import type { Phone } from './phone';
import type { World } from './world';

/** A journal as release 1.0 stored it: whole records, with one stamp each. */
function sharedJournal({ random, time }: World): AnyRecord[] {
  const common = {
    updatedAt: time,
    deleted: false,
    createdAt: time,
    notes: '',
  };
  const place = {
    ...common,
    type: 'place',
    id: idFromName('tasca'),
    name: 'Tasca',
    lat: 38.7,
    lng: -9.1,
    externalId: 'tasca',
    isFavorite: false,
  };
  const entries = ['Soup', 'Stew'].map(dishName => ({
    ...common,
    type: 'entry',
    id: random.uuid(),
    placeId: place.id,
    dishName,
    rating: 3,
    priceAmount: null,
    currency: null,
    eatenAt: time,
    utcOffset: 0,
  }));
  return [place, ...entries];
}

function note(world: World, records: readonly AnyRecord[]) {
  world.written.push(...records);
  records.forEach(record => noteEdits(world, 'formatOne', record));
}

function withSomeEdits(world: World, journal: readonly AnyRecord[]) {
  const { random, time } = world;
  const versions = journal.map(record =>
    random.chance(0.5)
      ? record
      : {
          ...record,
          notes: random.pick(['', random.uuid()]),
          updatedAt: Math.max(time, record.updatedAt + 1) + random.below(3),
        },
  );
  note(world, versions);
  return versions;
}

/**
 * Starts the phones as just upgraded, each with edits that it has yet to send. Gives the
 * doings of one more phone, which is still on release 1.0 and now and then uploads a file.
 */
export async function upgradeFromFormatOne(
  world: World,
  phones: readonly Phone[],
) {
  let journal = sharedJournal(world);
  note(world, journal);
  for (const { core } of phones) {
    const records = withSomeEdits(world, journal);
    await core.journal.write(async writer => {
      await writer.store(records);
      await writer.queue(null, records);
    });
  }
  return function uploadFromOldPhone() {
    journal = withSomeEdits(world, journal);
    const file = world.space.add(
      nextBatchName(null, world.random.uuid()),
      JSON.stringify({ format: 1, records: journal, places: [] }),
    );
    world.changedAt.set(file.id, world.step);
  };
}
