import { countEntries, deletedEntries, findEntry } from '@/db/entries';
import {
  findPlace,
  HAS_PIN,
  IS_WISH,
  searchPlaces,
  selectPlaces,
} from '@/db/places/places';
import { listTags, tagsOfPlace } from '@/db/tags';
import { fromWallClock } from '@/rules/meals/mealTime';
import { idFromName, venueChoice } from '@/rules/places/placeIdentity';
import { resolveRedirects } from '@/rules/redirects';
import { deleteEntry, restoreEntry } from '@/services/entries/deleteEntry';
import { suggestDishNames } from '@/services/editor/dishNames';
import {
  keepDraft,
  saveForm,
  startEditing,
  startNextDish,
} from '@/services/editor/drafts';
import {
  changePlace,
  mergePlaces,
  saveWish,
} from '@/services/places/editPlace';
import { changeTag, deleteTag, mergeTags } from '@/services/tags/editTags';
import { FIXED_VENUES } from '../../dev/fakes/placeSearch';
import { keyOfTag, logDish, openTestCore } from '../support/core';

const [tasca, cafe] = FIXED_VENUES.map(venueChoice);
const photo = id => ({
  id,
  width: 4,
  height: 3,
  fingerprint: null,
  localUri: `${id}.jpg`,
});
const tagCounts = async core =>
  (await listTags(core.journal)).map(tag => [tag.name, tag.entryCount]);

let core;
beforeEach(async () => {
  core = await openTestCore();
});

describe('entries', () => {
  test('opening and saving in another zone, three times, changes nothing', async () => {
    const time = fromWallClock('2026-04-03T07:30', () => 540);
    const { id } = await logDish(core, {
      ...time,
      priceAmount: 1.25,
      currency: 'KWD',
      tagNames: ['Hot'],
    });
    const before = await findEntry(core.journal, id);
    core.device.clock.utcOffset = -420;

    for (let round = 0; round < 3; round++) {
      core.device.clock.advance(1000);
      const { form } = await startEditing(core, { entryId: id });
      await saveForm(core, form);
    }
    expect(await findEntry(core.journal, id)).toEqual(before);
  });

  test('an edit applies the user’s changes, and keeps those that arrived meanwhile', async () => {
    const input = await logDish(core, {
      place: tasca,
      photos: [photo('a'), photo('b')],
      tagNames: ['old'],
    });
    const { form } = await startEditing(core, { entryId: input.id });
    await logDish(core, {
      ...input,
      rating: 1,
      photos: [...input.photos, photo('c')],
      tagNames: ['theirs'],
    });
    await saveForm(core, {
      ...form,
      notes: 'Mine',
      photos: form.photos.slice(1),
      tagNames: ['old', 'mine'],
    });

    expect(await findEntry(core.journal, input.id)).toMatchObject({
      rating: 1,
      notes: 'Mine',
      photos: [{ id: 'b' }, { id: 'c' }],
      tags: [{ name: 'mine' }, { name: 'theirs' }],
    });
  });

  test('deleting the last one hides the pin but keeps the place, and restoring brings all of it back', async () => {
    const { id } = await logDish(core, {
      place: tasca,
      tagNames: ['hot'],
      photos: [photo('a')],
    });
    await deleteEntry(core, id);
    expect(await selectPlaces(core.journal, HAS_PIN)).toEqual([]);
    expect(
      await findPlace(core.journal, idFromName(tasca.externalId)),
    ).toMatchObject({
      entryCount: 0,
    });
    expect(await tagCounts(core)).toEqual([['hot', 0]]);
    expect(await deletedEntries(core.journal, 5)).toMatchObject([
      { id, placeName: tasca.name },
    ]);

    await restoreEntry(core, id);
    expect(await findEntry(core.journal, id)).toMatchObject({
      tags: [{ name: 'hot' }],
      photos: [{ id: 'a' }],
    });
    expect(await deletedEntries(core.journal, 5)).toEqual([]);
  });

  test('a draft counts nowhere, and the next dish shares its place, time and currency', async () => {
    const { form } = await startEditing(core, {});
    const draft = {
      ...form,
      dishName: 'Soup',
      rating: 5,
      place: { ...tasca, externalId: null },
      currency: 'JPY',
      tagNames: ['hot'],
    };
    await keepDraft(core, draft);
    expect([await countEntries(core.journal), await tagCounts(core)]).toEqual([
      0,
      [],
    ]);
    expect(await startEditing(core, { entryId: draft.id })).toEqual({
      form: draft,
      resumed: true,
    });

    await saveForm(core, draft);
    core.device.clock.advance(60_000);
    const next = (await startNextDish(core, draft)).form;
    await saveForm(core, { ...next, dishName: 'Cake', rating: 3 });
    expect(next).toMatchObject({
      dishName: '',
      time: draft.time,
      currency: 'JPY',
      tagNames: [],
    });
    expect(await selectPlaces(core.journal, HAS_PIN)).toMatchObject([
      { entryCount: 2 },
    ]);
  });
});

describe('tags', () => {
  beforeEach(async () => {
    await logDish(core, { tagNames: ['hot', 'Spicy'] });
    await logDish(core, { tagNames: ['hot'] });
  });

  test('renaming onto another merges them, counting an entry that had both once', async () => {
    await changeTag(core, await keyOfTag(core, 'hot'), {
      name: 'Spicy',
      color: '#112233',
    });
    expect(await tagCounts(core)).toEqual([['Spicy', 2]]);
  });

  test('a sheet that was open during a merge leaves the other tag alone', async () => {
    const hot = (await listTags(core.journal)).find(tag => tag.name === 'hot');
    await changeTag(core, hot.key, { ...hot, name: 'Spicy' });
    const refusal = '“hot” has since become “Spicy”';
    await expect(deleteTag(core, hot.key, hot)).rejects.toThrow(refusal);
    await expect(
      changeTag(core, hot.key, { ...hot, name: 'fiery' }, hot),
    ).rejects.toThrow(refusal);
    expect(await tagCounts(core)).toEqual([['Spicy', 2]]);
  });

  test('a merge is refused once its target has another name', async () => {
    const [hot, spicy] = await listTags(core.journal);
    await changeTag(core, spicy.key, { ...spicy, name: 'fiery' });
    await expect(mergeTags(core, hot, spicy)).rejects.toThrow(
      'has since become “fiery”',
    );
    await mergeTags(core, hot, { ...spicy, name: 'fiery' });
    expect(await tagCounts(core)).toEqual([['fiery', 2]]);
  });

  test('a new colour keeps a rename that came meanwhile', async () => {
    const [hot] = await listTags(core.journal);
    await changeTag(core, hot.key, { ...hot, name: 'fiery' });
    await changeTag(core, hot.key, { ...hot, color: '#112233' }, hot);
    expect((await listTags(core.journal))[0]).toMatchObject({
      name: 'fiery',
      color: '#112233',
    });
  });

  test('deleting takes it off every entry, and the name starts afresh', async () => {
    await deleteTag(core, await keyOfTag(core, 'hot'));
    await logDish(core, { tagNames: ['hot'] });
    expect(await tagCounts(core)).toEqual([
      ['hot', 1],
      ['Spicy', 1],
    ]);
  });
});

describe('places', () => {
  test('a merge keeps every entry, note, tag and heart, and the old venue leads to the kept place', async () => {
    await logDish(core, { place: tasca, rating: 5 });
    await logDish(core, { place: cafe, rating: 2 });
    await changePlace(core, idFromName(tasca.externalId), {
      isFavorite: true,
      notes: 'Cash only',
      tagNames: ['late'],
    });
    await mergePlaces(
      core,
      idFromName(tasca.externalId),
      idFromName(cafe.externalId),
    );
    await logDish(core, { place: tasca, rating: 2 });

    expect(await selectPlaces(core.journal, HAS_PIN)).toMatchObject([
      {
        name: cafe.name,
        entryCount: 3,
        bestRating: 5,
        isFavorite: true,
        notes: 'Cash only',
      },
    ]);
    expect(
      await tagsOfPlace(core.journal, idFromName(cafe.externalId)),
    ).toMatchObject([{ name: 'late' }]);
  });

  test('merges in opposite directions leave one place', () => {
    const merges = new Map([
      ['b', 'a'],
      ['a', 'b'],
      ['c', 'b'],
    ]);
    expect(Object.fromEntries(resolveRedirects(merges))).toEqual({
      b: 'a',
      c: 'a',
    });
  });

  test('a place to try is ordinary while it has entries, and keeps its note and tags after', async () => {
    const wishes = text =>
      searchPlaces(core.journal, { text, among: IS_WISH, limit: 5 });
    await saveWish(core, tasca, { notes: 'Octopus', tagNames: ['date night'] });
    expect(await wishes('octo DATE')).toHaveLength(1);

    const { id } = await logDish(core, { place: tasca });
    expect(await wishes('')).toEqual([]);
    await deleteEntry(core, id);
    expect(await wishes('octo date')).toMatchObject([
      { name: tasca.name, bestRating: null },
    ]);
  });
});

test('dish names complete from this place, then elsewhere, then the dish table', async () => {
  await logDish(core, { place: cafe, dishName: 'Pad see elsewhere' });
  await logDish(core, { place: cafe, dishName: 'Pad see elsewhere' });
  await logDish(core, { place: tasca, dishName: 'House pad' });

  const names = await suggestDishNames(
    core.journal,
    'PAD',
    idFromName(tasca.externalId),
  );
  expect(names.slice(0, 2)).toEqual(['House pad', 'Pad see elsewhere']);
  expect(names.slice(2).join()).toMatch(/pad thai/i);
});
