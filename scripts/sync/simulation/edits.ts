import { findEntry } from '@/db/entries';
import { findPlace } from '@/db/places';
import { liveRecords, readRecord } from '@/db/records';
import { pinChoice, savedChoice } from '@/rules/placeIdentity';
import { hasContent } from '@/rules/versions';
import { tagKey } from '@/rules/tags';
import { saveEntry } from '@/services/entries/saveEntry';
import { photoUri } from '@/services/photos/photoFiles';
import { ensurePlace } from '@/services/places/ensurePlace';
import type { Photo } from '@/types/journal';
import type { JournalRecord, RecordType } from '@/types/records';
import type { Random } from '../../../dev/random';
import type { Phone } from './phone';

type Edit = (phone: Phone, random: Random) => Promise<void>;

// Few venues and tags, so that phones often make the same place and clashing tags.
const VENUES = ['tasca', 'ramen-ya', 'taqueria', null];
const TAGS = ['Spicy', 'spicy', 'SPICY', 'Cheap', 'cheap'];

/** A photo's content is its id, so any phone's copy can be checked. */
export const photoBytes = (id: string) => new TextEncoder().encode(id);

function takePhoto({ core, contents }: Phone, random: Random): Photo[] {
  if (random.chance(0.6)) {
    return [];
  }
  const id = random.uuid();
  contents.set(photoUri(core.device, id), photoBytes(id));
  return [{ id, width: 1, height: 1, fingerprint: null, localUri: id }];
}

const someTags = (random: Random) => TAGS.filter(() => random.chance(0.2));

const somePlace = (random: Random) => ({
  ...pinChoice({ lat: 38.7, lng: -9.1 }, 'Somewhere'),
  externalId: random.pick(VENUES),
});

/** An edit of one of the phone's records, if it has any of that kind. */
const onRecord =
  <T extends RecordType>(
    type: T,
    state: 'live' | 'deleted',
    edit: (record: JournalRecord<T>, ...rest: Parameters<Edit>) => unknown,
  ): Edit =>
  async (phone, random) => {
    const candidates = phone
      .records()
      .filter(hasContent)
      .filter(record => record.type === type)
      .filter(record => record.deleted === (state === 'deleted'));
    if (candidates.length) {
      await edit(random.pick(candidates) as JournalRecord<T>, phone, random);
    }
  };

const logDish: Edit = (phone, random) =>
  saveEntry(phone.core, {
    id: random.uuid(),
    dishName: 'Dish',
    rating: 3,
    notes: '',
    priceAmount: null,
    currency: null,
    caloriesEstimate: null,
    caloriesSource: 'none',
    eatenAt: phone.core.device.clock.now(),
    utcOffset: 0,
    place: somePlace(random),
    photos: takePhoto(phone, random),
    tagNames: someTags(random),
  });

const editEntry = onRecord('entry', 'live', async ({ id }, phone, random) => {
  const entry = await findEntry(phone.core.journal, id);
  if (entry) {
    const { place, photos, tags, ...fields } = entry;
    await saveEntry(phone.core, {
      ...fields,
      notes: random.uuid(),
      place: random.chance(0.2) ? somePlace(random) : savedChoice(place),
      photos: [...takePhoto(phone, random), ...photos.slice(random.below(2))],
      tagNames: random.pick([someTags(random), tags.map(tag => tag.name)]),
    });
  }
});

const deleteEntry = onRecord('entry', 'live', (entry, { core }) =>
  core.journal.write(writer => writer.remove(entry.id, [entry])),
);

const restoreEntry = onRecord('entry', 'deleted', (entry, { core }) =>
  core.journal.write(async writer => {
    const place = await readRecord(writer, 'place', entry.placeId);
    if (place) {
      await ensurePlace(writer, entry.id, place);
    }
    await writer.save(entry.id, [entry]);
  }),
);

const toggleHeart = onRecord('place', 'live', (place, { core }) =>
  core.journal.write(writer =>
    writer.save(place.id, [{ ...place, isFavorite: !place.isFavorite }]),
  ),
);

const mergePlaces = onRecord('place', 'live', (place, phone, random) =>
  onRecord('place', 'live', (other, { core }) =>
    core.journal.write(async writer => {
      const kept = await findPlace(writer, other.id);
      if (kept && kept.id !== place.id) {
        await writer.save(kept.id, [{ ...place, mergedInto: kept.id }]);
      }
    }),
  )(phone, random),
);

const changeTag = onRecord('tag', 'live', (tag, { core }, random) =>
  core.journal.write(async writer => {
    const key = [tagKey(tag.name)];
    const all = await liveRecords(writer, 'tag', 'targetId', key);
    const name = random.pick(TAGS);
    const renamed = all.map(record => ({ ...record, name }));
    await (random.chance(0.5)
      ? writer.remove(tag.id, all)
      : writer.save(tag.id, renamed));
  }),
);

/** What users do, each with its weight. */
export const EDITS = {
  logDish: [5, logDish],
  editEntry: [6, editEntry],
  deleteEntry: [5, deleteEntry],
  restoreEntry: [1, restoreEntry],
  toggleHeart: [2, toggleHeart],
  mergePlaces: [1, mergePlaces],
  changeTag: [2, changeTag],
} as const;
