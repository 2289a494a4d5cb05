import { DAY } from '@/constants/time';
import { findEntry } from '@/db/entries';
import { findPlace } from '@/db/places/places';
import { listTags } from '@/db/tags';
import { pinChoice } from '@/rules/places/placeIdentity';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { undoImport } from '@/services/import/undoImport';
import { saveWish } from '@/services/places/editPlace';
import { purgeExpired } from '@/services/purge';
import { syncNow } from '@/services/sync/engine';
import { deleteTag } from '@/services/tags/editTags';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { MIXED } from '../import/sheets';
import { contents, importFile } from '../import/support';
import { LISBON } from '../support/core';
import {
  backedUp,
  edit,
  exportOf,
  openPhone,
  restore,
  review,
  stateOf,
} from './support';

async function purge(core) {
  core.device.clock.advance(31 * DAY);
  await purgeExpired(core);
}

const offers = async (core, backup) => (await review(core, backup.uri)).deleted;

/** What a person would see in an export. Stamps differ after bringing back. */
const shownIn = ({ files }) => ({ ...files, 'journal.json': null });

const DELETIONS = {
  entries: (core, entry) => deleteEntry(core, entry.id),
  photos: (core, entry) => edit(core, entry, { photos: [] }),
  tagLinks: (core, entry) => edit(core, entry, { tagNames: [] }),
  tags: async core => deleteTag(core, (await listTags(core.journal))[0].key),
};

describe.each(Object.entries(DELETIONS))(
  '%s deleted since the export',
  (kind, remove) => {
    test('are offered, and stay deleted unless asked for', async () => {
      const { core, entry, backup } = await backedUp();
      await remove(core, entry);
      expect(await offers(core, backup)).toEqual({ [kind]: 1 });
      await purge(core);
      const before = await stateOf(core);

      expect(await offers(core, backup)).toEqual({ [kind]: 1 });
      expect(await review(core, backup.uri)).toMatchObject({
        addsAnything: false,
      });
      const others = Object.keys(DELETIONS).filter(other => other !== kind);
      await restore(core, backup.uri, { bringBack: [...others, 'places'] });
      expect(await stateOf(core)).toEqual(before);
    });

    test.each(['before', 'after'])(
      'come back whole %s the purge, on every device',
      async when => {
        const space = createCloudSpace();
        const { core, entry, backup } = await backedUp({ space });
        const other = await openPhone({ space, clock: core.device.clock });
        const syncBoth = () => syncNow(core).then(() => syncNow(other));
        await syncBoth();
        await remove(core, entry);
        await syncBoth();
        if (when === 'after') {
          await purge(core);
          await purgeExpired(other);
          await syncBoth();
        }

        await restore(core, backup.uri, { bringBack: [kind] });
        await syncBoth();
        for (const phone of [core, other]) {
          expect(shownIn(await exportOf(phone))).toEqual(shownIn(backup));
          expect(await offers(phone, backup)).toEqual({});
        }
      },
    );
  },
);

test('export, delete a tag and a photo, restore: each comes back if it is ticked', async () => {
  const { core, entry, backup } = await backedUp();
  await DELETIONS.photos(core, entry);
  await DELETIONS.tags(core);
  expect(await offers(core, backup)).toEqual({ photos: 1, tags: 1 });

  expect(
    await restore(core, backup.uri, { bringBack: ['photos'] }),
  ).toMatchObject({ entries: 0, photos: 1 });
  expect(await findEntry(core.journal, entry.id)).toMatchObject({
    photos: entry.photos,
    tags: [],
  });
  await restore(core, backup.uri, { bringBack: ['tags'] });
  expect(shownIn(await exportOf(core))).toEqual(shownIn(backup));
});

test('an entry comes back with the edits made before it was deleted', async () => {
  const { core, entry, backup } = await backedUp();
  const notes = 'Written after the export';
  await edit(core, entry, { notes });
  await deleteEntry(core, entry.id);

  expect(
    await restore(core, backup.uri, { bringBack: ['entries'] }),
  ).toMatchObject({ entries: 1 });
  expect(await findEntry(core.journal, entry.id)).toMatchObject({ notes });
});

test('a removed place with no entry is offered by itself', async () => {
  const core = await openPhone();
  await saveWish(core, pinChoice(LISBON, 'Zé'), {
    notes: 'Clams',
    tagNames: ['late'],
  });
  const backup = await exportOf(core);
  const [id] = await core.journal.column('SELECT id FROM places');
  await core.journal.write(writer =>
    writer.remove(id, [{ type: 'place', id }]),
  );
  await purge(core);

  expect(await offers(core, backup)).toEqual({ places: 1 });
  await restore(core, backup.uri);
  expect(await findPlace(core.journal, id)).toBeNull();
  await restore(core, backup.uri, { bringBack: ['places'] });
  expect(shownIn(await exportOf(core))).toEqual(shownIn(backup));
});

test('what an import’s Undo took comes back whole', async () => {
  const core = await openPhone();
  const id = await importFile(core, 'a.csv', MIXED);
  const imported = await contents(core);
  const backup = await exportOf(core);
  await undoImport(core, id);
  const bringBack = Object.keys(await offers(core, backup));
  await restore(core, backup.uri, { bringBack });
  expect(await contents(core)).toEqual(imported);
});
