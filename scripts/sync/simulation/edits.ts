import { findEntry } from '@/db/entries';
import { pinChoice, savedChoice } from '@/rules/places/placeIdentity';
import { nthTagColor } from '@/rules/tags';
import { hasContent } from '@/rules/versions';
import { RATINGS } from '@/rules/rating';
import { deleteEntry, restoreEntry } from '@/services/entries/deleteEntry';
import { saveEntry } from '@/services/entries/saveEntry';
import { photoUri } from '@/services/photos/photoFiles';
import { changePlace, mergePlaces } from '@/services/places/editPlace';
import { changeTag, deleteTag } from '@/services/tags/editTags';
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
      ...random.pick([
        { notes: random.uuid() },
        { notes: random.pick(['', random.uuid()]) },
        { dishName: random.uuid() },
        { rating: random.pick(RATINGS) },
        { priceAmount: random.below(3), currency: random.pick(['EUR', 'JPY']) },
      ]),
      place: random.chance(0.2) ? somePlace(random) : savedChoice(place),
      photos: [...takePhoto(phone, random), ...photos.slice(random.below(2))],
      tagNames: random.pick([someTags(random), tags.map(tag => tag.name)]),
    });
  }
});

const deleteOne = onRecord('entry', 'live', ({ id }, { core }) =>
  deleteEntry(core, id),
);

const restoreOne = onRecord('entry', 'deleted', ({ id }, { core }) =>
  restoreEntry(core, id),
);

const editPlace = onRecord('place', 'live', (place, { core }, random) =>
  changePlace(
    core,
    place.id,
    random.pick([
      { isFavorite: !place.isFavorite },
      { name: random.uuid() },
      { notes: random.pick(['', random.uuid()]) },
    ]),
  ),
);

const mergeTwo: Edit = async ({ core }, random) => {
  const ids = await core.journal.column<string>('SELECT id FROM places');
  const [gone, kept] = [random.pick(ids), random.pick(ids)];
  if (gone !== kept) {
    await mergePlaces(core, gone, kept);
  }
};

const editTag = onRecord(
  'tag',
  'live',
  ({ id, name, color }, { core }, random) =>
    random.chance(0.5)
      ? deleteTag(core, id)
      : changeTag(
          core,
          id,
          random.pick([
            { name: random.pick(TAGS), color },
            { name, color: nthTagColor(random.below(8)) },
          ]),
        ),
);

/** What users do, each with its weight. */
export const EDITS = {
  logDish: [5, logDish],
  editEntry: [6, editEntry],
  deleteEntry: [5, deleteOne],
  restoreEntry: [1, restoreOne],
  editPlace: [3, editPlace],
  mergePlaces: [1, mergeTwo],
  editTag: [2, editTag],
} as const;
