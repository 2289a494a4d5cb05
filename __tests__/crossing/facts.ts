import { keptDrafts } from '@/db/editor/drafts';
import { findPlace } from '@/db/places/places';
import { liveRecords } from '@/db/records';
import { offeredTexts } from '@/db/sync/replacedTexts';
import { tagRecordKeys, tagsOfPlace } from '@/db/tags';
import { tagsOfTips } from '@/db/tips';
import { photoUri } from '@/services/photos/photoFiles';
import { placeIdOf } from '../sync/devices';
import { shownEntries } from './checks';

/** Each step types a word of its own, such as w12. */
const wordsIn = (...texts) => texts.join(' ').match(/\bw\d+\b/g) ?? [];

/**
 * What a device shows, as a set of `subject field value`. Text that is offered back counts as shown.
 * Merging and pinning move what is typed on places and tips, so that has the one subject `notes`.
 */
export async function factsOn(core) {
  const { journal, device } = core;
  const facts = new Set();
  const add = (subject, field, values) =>
    values.forEach(value => facts.add(`${subject} ${field} ${value}`));

  const offers = await offeredTexts(journal, null);
  const offeredOn = id =>
    offers.filter(each => each.id === id).map(each => each.text);
  const keys = await tagRecordKeys(journal);
  const tagIds = async (type, id, shown) =>
    (await liveRecords(journal, type, 'ownerId', [id]))
      .map(link => link.tagId)
      .filter(tagId => shown.some(tag => tag.key === keys.get(tagId)));
  async function addFiles(subject, field, photos) {
    for (const { id } of photos) {
      add(
        subject,
        field,
        (await device.files.stat(photoUri(device, id))) ? [id] : [],
      );
    }
  }

  for (const { id, ...entry } of await shownEntries(core)) {
    add(id, 'entry', ['shown']);
    add(id, 'word', wordsIn(entry.dishName, entry.notes, ...offeredOn(id)));
    add(id, 'rating', [entry.rating]);
    add(id, 'price', [entry.priceAmount]);
    add(id, 'time', [entry.eatenAt]);
    add(id, 'place', [await placeIdOf(core, id)]);
    add(
      id,
      'tag',
      await tagIds('entryTag', id, [...entry.tags, ...entry.people]),
    );
    await addFiles(id, 'photo', entry.photos);
  }
  for (const { id, notes, original, photos } of await keptDrafts(journal)) {
    add(id, 'draft', wordsIn(notes.replace(original?.notes, '')));
    await addFiles(id, 'draft', photos);
  }
  for (const id of await journal.column(
    'SELECT id FROM places UNION SELECT id FROM place_redirects',
  )) {
    const place = await findPlace(journal, id);
    const tags = await tagsOfPlace(journal, place.id);
    add(
      id,
      'mark',
      ['isFavorite', 'wantToTry', 'isHome'].filter(mark => place[mark]),
    );
    add(id, 'tag', await tagIds('placeTag', id, tags));
    add('notes', 'word', wordsIn(place.notes, ...offeredOn(place.id)));
    add('notes', 'label', wordsIn(...tags.map(tag => tag.name)));
  }
  for (const { id, notes } of await journal.all('SELECT * FROM tips')) {
    const tags = await tagsOfTips(journal, [id]);
    add('notes', 'word', wordsIn(notes, ...offeredOn(id)));
    add('notes', 'label', wordsIn(...tags.map(tag => tag.name)));
  }
  return facts;
}
