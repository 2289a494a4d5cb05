import { listImports, listUndoneImports } from '@/db/import/imports';
import { readRecord } from '@/db/records';
import { listTags } from '@/db/tags';
import { deleteEntries, restoreEntry } from '@/services/entries/deleteEntry';
import { moveEntries, redateEntries } from '@/services/entries/editMany';
import { moveInRanking } from '@/services/families/rank';
import { restoreImport } from '@/services/import/restoreImport';
import { undoImport } from '@/services/import/undoImport';
import { changePlace, mergePlaces } from '@/services/places/editPlace';
import { movePlace } from '@/services/places/movePlace';
import { removePlaces } from '@/services/places/removePlaces';
import { changeTag, deleteTag } from '@/services/tags/editTags';
import { retag } from '@/services/tags/retag';
import { pinTip } from '@/services/tips/editTip';
import { exportOf, restore } from '../archive/support';
import { importFile } from '../import/support';
import { addTip, north, PARIS, PORTO, venue, wishFor } from '../places/support';
import { logDish } from '../support/core';
import { editEntry } from '../sync/devices';

// Few of each, so that features and devices keep meeting on the same things.
const VENUES = [
  venue('Tasca'),
  venue('Ramiro', north(900)),
  venue('Gazela', PORTO),
  venue('Baratin', PARIS),
];
const DISHES = ['Ramen', 'Tonkotsu ramen', 'Bifana', 'Pizza'];
const TAGS = ['spicy', 'Spicy', 'cheap', 'late'];
const TIPS = ['Lost', 'Hidden'];

const ids = (core, table) =>
  core.journal.column(`SELECT id FROM ${table} ORDER BY id`);
const someOf = (random, items) => items.filter(() => random.chance(0.4));

function fileOf(random) {
  const rows = [
    ...VENUES,
    ...TIPS.map(name => ({ name, lat: '', lng: '' })),
  ].flatMap(({ name, lat, lng }) => [
    `${name},Soup,4,${random.pick([18, 28])},2025-05-23,${lat},${lng},,${random.pick(TAGS)}`,
    `${name},,,,,${lat},${lng},From the list,cheap`,
  ]);
  return [
    'Name,Dish,Rating,Price,Date,Lat,Lng,Notes,Tags',
    random.pick(rows),
    ...someOf(random, rows),
  ].join('\n');
}

/** An action on one of the things that `list` finds, if there is any. */
const onOne = (list, act) => async step => {
  const all = await list(step.core);
  return all.length ? act(step.random.pick(all), step) : undefined;
};
const rowsOf = table => core => ids(core, table);
const places = rowsOf('places');
const tags = core => listTags(core.journal);

/** A bulk edit of some entries, whose Undo is kept for later. */
const inBulk = (edit, effect) => async step => {
  const chosen = someOf(step.random, await ids(step.core, 'entries'));
  if (chosen.length) {
    const { undo } = await edit(chosen, step);
    step.undos.set(step.core, undo);
  }
  return { [effect]: chosen };
};

/**
 * What people do, each with its weight. An action gives what the app has acknowledged: the entry that it
 * `wrote`, the word that it `noted` on a place or tip, and the entries that it `removed` or may have `changed`.
 */
export const ACTIONS = {
  log: [
    4,
    async ({ core, random, word }) => {
      const fields = { dishName: random.pick(DISHES), notes: word };
      const { id } = await logDish(core, {
        ...fields,
        rating: random.pick([2, 4, 5]),
        place: random.pick(VENUES),
        tagNames: someOf(random, TAGS),
        companions: someOf(random, ['Ana']),
      });
      return { wrote: [id, fields] };
    },
  ],
  edit: [
    4,
    onOne(rowsOf('entries'), async (id, { core, random, word }) => {
      const fields = random.pick([
        { notes: word },
        { dishName: `Ramen ${word}` },
      ]);
      await editEntry(core, id, fields);
      return { wrote: [id, fields] };
    }),
  ],
  deleteMany: [
    1,
    inBulk((chosen, { core }) => deleteEntries(core, chosen, {}), 'removed'),
  ],
  restoreEntry: [
    1,
    onOne(
      core =>
        ids(
          core,
          "records WHERE type = 'entry' AND deleted AND ownerId IS NOT NULL",
        ),
      (id, { core }) => restoreEntry(core, id),
    ),
  ],
  moveMany: [
    1,
    inBulk((chosen, { core, random }) =>
      moveEntries(core, chosen, random.pick(VENUES), {}),
    ),
  ],
  redateMany: [
    1,
    inBulk((chosen, { core, random }) =>
      redateEntries(core, chosen, `202${random.below(6)}-03-01`, {}),
    ),
  ],
  retagMany: [
    1,
    inBulk(async (chosen, { core, random }) => {
      const removeKeys = someOf(random, await tags(core)).map(tag => tag.key);
      return retag(
        core,
        'entry',
        chosen,
        { addNames: someOf(random, TAGS), removeKeys },
        {},
      );
    }),
  ],
  undoMany: [
    2,
    async ({ core, undos }) => {
      await undos.get(core)?.({});
      undos.delete(core);
    },
  ],
  rank: [
    1,
    onOne(
      core =>
        core.journal.all('SELECT id, family, rating FROM entries ORDER BY id'),
      (entry, { core, random }) =>
        moveInRanking(core, entry.family, entry, random.pick([-1, 1])),
    ),
  ],

  wish: [
    1,
    async ({ core, random, word }) => {
      await wishFor(core, random.pick(VENUES), {
        notes: word,
        tagNames: someOf(random, TAGS),
      });
      return { noted: word };
    },
  ],
  notePlace: [
    2,
    onOne(places, async (id, { core, word }) => {
      const { notes } = await readRecord(core.journal, 'place', id);
      await changePlace(core, id, { notes: `${notes} ${word}`.trim() });
      return { noted: word };
    }),
  ],
  changePlace: [
    1,
    onOne(places, (id, { core, random }) =>
      changePlace(
        core,
        id,
        random.pick([
          { isFavorite: true },
          { closed: true },
          { name: 'Renamed' },
        ]),
      ),
    ),
  ],
  movePlace: [
    1,
    onOne(places, async (id, { core, random }) => {
      await movePlace(core, id, random.pick([PORTO, north(3000)]));
    }),
  ],
  mergePlaces: [
    1,
    onOne(places, async (id, { core, random }) => {
      const kept = random.pick(await places(core));
      await (kept !== id && mergePlaces(core, id, kept));
    }),
  ],
  removeWish: [
    1,
    onOne(
      rowsOf('places WHERE wantToTry AND NOT entryCount'),
      async (id, { core, undos }) => {
        undos.set(core, (await removePlaces(core, [id], {})).undo);
      },
    ),
  ],
  addTip: [
    1,
    async ({ core, random, word }) => {
      await addTip(core, random.pick(TIPS), {
        notes: word,
        tagNames: someOf(random, TAGS),
      });
      return { noted: word };
    },
  ],
  pinTip: [
    2,
    onOne(rowsOf('tips'), async (id, { core, random }) => {
      await pinTip(core, id, random.pick(VENUES));
    }),
  ],
  renameTag: [
    1,
    onOne(tags, ({ key, color }, { core, word }) =>
      changeTag(core, key, { name: word, color }),
    ),
  ],
  deleteTag: [1, onOne(tags, ({ key }, { core }) => deleteTag(core, key))],

  import: [
    3,
    async ({ core, random }) => {
      await importFile(core, 'log.csv', fileOf(random));
    },
  ],
  undoImport: [
    2,
    onOne(
      core => listImports(core.journal),
      async ({ id }, { core }) => {
        const changed = await ids(core, "entries WHERE dishName = 'Soup'");
        await undoImport(core, id);
        return { changed };
      },
    ),
  ],
  restoreImport: [
    1,
    onOne(
      core => listUndoneImports(core.journal),
      ({ id }, { core }) => restoreImport(core, id),
    ),
  ],
  backUp: [
    1,
    onOne(rowsOf('entries'), async (_, { core, backups }) => {
      backups.push((await exportOf(core)).uri);
    }),
  ],
  restoreBackup: [
    1,
    async ({ core, random, backups }) => {
      await (backups.length && restore(core, random.pick(backups)));
      return { merged: true };
    },
  ],
};
