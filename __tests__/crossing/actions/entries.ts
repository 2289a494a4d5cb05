import { keptDrafts } from '@/db/editor/drafts';
import { keepDraft, saveForm, startEditing } from '@/services/editor/drafts';
import { deleteEntries, restoreEntry } from '@/services/entries/deleteEntry';
import { moveEntries, redateEntries } from '@/services/entries/editMany';
import { moveInRanking } from '@/services/families/rank';
import { changeDish } from '@/services/roll/editDishes';
import { saveReadyDishes } from '@/services/roll/lifecycle';
import { retag } from '@/services/tags/retag';
import { newPhoto } from '../../archive/support';
import { addRoll, shot } from '../../roll/support';
import {
  DISHES,
  each,
  onOne,
  onSome,
  rowsOf,
  someOf,
  TAGS,
  tags,
  VENUES,
} from '../choices';

const entries = rowsOf('entries');

/** Opens the editor, types the step's word, and changes some other fields. */
async function filledForm(entryId, { core, random, word }) {
  const { form } = await startEditing(core, { entryId });
  const changes = Object.entries({
    dishName: random.pick(DISHES),
    rating: random.pick([2, 4, 5]),
    place: random.pick(VENUES),
    price: String(random.pick([7, 12])),
    tagNames: someOf(random, TAGS),
    companions: someOf(random, ['Ana']),
  });
  return {
    ...form,
    ...Object.fromEntries(entryId ? someOf(random, changes) : changes),
    notes: `${form.notes} ${word}`.trim(),
    photos: [
      ...form.photos,
      ...(random.chance(0.3) ? [await newPhoto(core)] : []),
    ],
  };
}

function saving(core, form) {
  const { id, original, notes, photos } = form;
  const ifChanged = (field, ...facts) =>
    JSON.stringify(form[field]) === JSON.stringify(original?.[field])
      ? []
      : facts;
  const facts = list => list.flat().map(fact => `${id} ${fact}`);
  return {
    run: () => saveForm(core, form),
    gives: facts([
      'entry',
      `word ${notes.split(' ').at(-1)}`,
      ifChanged('rating', `rating ${form.rating}`),
      ifChanged('price', `price ${form.price}`),
      ifChanged('place', 'place'),
      photos.slice(original?.photos.length).map(photo => `photo ${photo.id}`),
      !original && form.tagNames.length ? 'tag' : [],
    ]),
    takes: facts([
      'draft',
      ifChanged('rating', 'rating'),
      ifChanged('price', 'price'),
      // The time stays the same on the wall, which may be in another zone.
      ifChanged('place', 'place', 'time'),
      ifChanged('tagNames', 'tag'),
      ifChanged('companions', 'tag'),
    ]),
  };
}

export const ENTRY_ACTIONS = {
  log: [4, async step => saving(step.core, await filledForm(undefined, step))],
  edit: [
    4,
    onOne(entries, async (id, step) =>
      saving(step.core, await filledForm(id, step)),
    ),
  ],
  leaveDraft: [
    2,
    onOne(entries, async (id, step) => {
      const form = await filledForm(id, step);
      return { run: () => keepDraft(step.core, form) };
    }),
  ],
  saveDraft: [
    2,
    onOne(
      core => keptDrafts(core.journal),
      async ({ id }, { core }) =>
        saving(core, (await startEditing(core, { entryId: id })).form),
    ),
  ],
  addFromPhotos: [
    1,
    ({ core, random }) => {
      const photo = shot(`1${random.below(4)}:00`, random.pick(VENUES));
      return {
        async run() {
          for (const { id } of (await addRoll(core, [photo])).dishes) {
            await changeDish(core, id, dish => ({
              ...dish,
              dishName: 'Pizza',
              rating: 4,
            }));
          }
          await saveReadyDishes(core);
        },
      };
    },
  ],
  deleteMany: [
    1,
    onSome(entries, (ids, { core }) => ({
      run: () => deleteEntries(core, ids, {}),
      takes: ids,
    })),
  ],
  restoreEntry: [
    1,
    onOne(
      rowsOf(
        "records WHERE type = 'entry' AND deleted AND ownerId IS NOT NULL",
      ),
      (id, { core }) => ({ run: () => restoreEntry(core, id) }),
    ),
  ],
  moveMany: [
    1,
    onSome(entries, (ids, { core, random }) => {
      const place = random.pick(VENUES);
      return {
        run: () => moveEntries(core, ids, place, {}),
        gives: each(ids, 'place'),
        takes: each(ids, 'place'),
      };
    }),
  ],
  redateMany: [
    1,
    onSome(entries, (ids, { core, random }) => {
      const day = `202${random.below(6)}-03-01`;
      return {
        run: () => redateEntries(core, ids, day, {}),
        gives: each(ids, 'time'),
        takes: each(ids, 'time'),
      };
    }),
  ],
  retagMany: [
    2,
    onSome(entries, async (ids, { core, random }) => {
      const change = {
        addNames: [random.pick(TAGS)],
        removeKeys: someOf(random, await tags(core)).map(tag => tag.key),
      };
      return {
        run: () => retag(core, 'entry', ids, change, {}),
        gives: each(ids, 'tag'),
        takes: each(ids, 'tag'),
      };
    }),
  ],
  rank: [
    1,
    onOne(
      core =>
        core.journal.all('SELECT id, family, rating FROM entries ORDER BY id'),
      (entry, { core, random }) => ({
        run: () =>
          moveInRanking(core, entry.family, entry, random.pick([-1, 1])),
      }),
    ),
  ],
};
