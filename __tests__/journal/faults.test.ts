import { cpSync, mkdtempSync, readdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { DAY } from '@/constants/time';
import { findDraft } from '@/db/editor/drafts';
import { countEntries, deletedEntries, findEntry } from '@/db/entries';
import { openJournal } from '@/db/journal';
import { MIGRATIONS } from '@/db/migrations';
import { photoIdOfFile } from '@/rules/photos/photoFiles';
import { pinChoice } from '@/rules/places/placeIdentity';
import { deleteEntry } from '@/services/entries/deleteEntry';
import {
  autosaveDraft,
  saveForm,
  startEditing,
} from '@/services/editor/drafts';
import { sweepOrphanPhotos } from '@/services/photos/sweep';
import { takeInPhoto } from '@/services/photos/takeIn';
import { purgeExpired } from '@/services/purge';
import { claimPhotoFolder } from '@/services/recovery/photoFolder';
import { createFakeClock } from '../../dev/fakes/clock';
import { storageAt } from '../../dev/node/device';
import { createNodeFiles } from '../../dev/node/files';
import { createNodeDriver } from '../../dev/node/sqlite';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { LISBON, logDish, openTestCore } from '../support/core';

const newFolder = () => mkdtempSync(`${tmpdir()}/spoonmark-`);

/** The app over the data in `folder`, `days` from now. `step` runs before each statement and file change. */
async function launch(folder, days = 0, step = () => {}) {
  const stepping = (target, names) => ({
    ...target,
    ...Object.fromEntries(
      names.map(name => [
        name,
        async (...args) => {
          await step(args[0]);
          return target[name](...args);
        },
      ]),
    ),
  });
  const clock = createFakeClock(Date.now());
  clock.advance(days * DAY);
  const core = await openTestCore({
    clock,
    settings: storageAt(folder).settings,
    files: stepping(createNodeFiles(folder), ['writeBytes', 'move', 'remove']),
    openDatabase: async () =>
      stepping(createNodeDriver(`${folder}/journal`), ['execute']),
  });
  await claimPhotoFolder(core);
  return core;
}

async function pickPhoto(core) {
  const uri = `${core.device.files.cacheFolder}/picked.jpg`;
  await core.device.files.writeBytes(
    uri,
    await makeTestPhoto({ width: 8, height: 8 }),
  );
  return (await takeInPhoto(core.device, uri)).photo;
}

const photosOnDisk = folder =>
  [...new Set(readdirSync(`${folder}/photos`).map(photoIdOfFile))].sort();

/**
 * Runs `work` on a copy of `folder` once for every step that it takes, killing the app or
 * filling the disk there. `check` then sees the next launch, and whether the work had succeeded.
 */
async function interruptEveryStep({ fault, folder, days = 0, work, check }) {
  for (let at = 0, struck = true; struck; at++) {
    const copy = newFolder();
    cpSync(folder, copy, { recursive: true });
    let steps = -Infinity;
    let die;
    const death = new Promise(resolve => (die = resolve));
    struck = false;

    const core = await launch(copy, days, sql => {
      if (sql !== 'ROLLBACK' && steps++ === at) {
        struck = true;
        return fault === 'killed'
          ? new Promise(() => die(false))
          : Promise.reject(new Error('ENOSPC'));
      }
    });
    steps = 0;
    const succeeded = await Promise.race([
      death,
      work(core).then(
        () => true,
        () => false,
      ),
    ]);

    // A copy has the unfinished transaction's files, without the dead app's locks.
    const remains = newFolder();
    cpSync(copy, remains, { recursive: true });
    const next = await launch(remains, days + 1);
    await purgeExpired(next);
    await sweepOrphanPhotos(next);
    await check(next, succeeded, photosOnDisk(remains));
  }
}

describe.each(['killed', 'out of space'])('%s at every step', fault => {
  let folder, kept;
  beforeEach(async () => {
    folder = newFolder();
    const core = await launch(folder);
    kept = await logDish(core, {
      photos: [await pickPhoto(core)],
      tagNames: ['old'],
    });
  });

  test('of a save: the entry is whole or its draft is, and no photo is orphaned', async () => {
    let drafted;
    await interruptEveryStep({
      fault,
      folder,
      async work(core) {
        drafted = false;
        const { form } = await startEditing(core, {});
        const photos = [await pickPhoto(core)];
        const filled = {
          ...form,
          id: 'new',
          dishName: 'Pho',
          rating: 5,
          place: pinChoice(LISBON),
          photos,
          tagNames: ['new'],
        };
        await autosaveDraft(core, filled);
        drafted = true;
        await saveForm(core, filled);
      },
      async check({ journal }, saved, onDisk) {
        const [entry, draft] = [
          await findEntry(journal, 'new'),
          await findDraft(journal, 'new'),
        ];
        const queued = await journal.count(
          "SELECT count(*) FROM outbox WHERE subject = 'new'",
        );
        const photos = [...kept.photos, ...((entry ?? draft)?.photos ?? [])];
        expect([!!entry, !!draft, queued]).toEqual([
          saved,
          drafted && !saved,
          saved ? 5 : 0,
        ]);
        expect(onDisk).toEqual(photos.map(({ id }) => id).sort());
        expect(onDisk).toHaveLength(drafted ? 2 : 1);
      },
    });
  });

  test('of a delete: the entry is in the journal or in Recently deleted', () =>
    interruptEveryStep({
      fault,
      folder,
      work: core => deleteEntry(core, kept.id),
      async check({ journal }, deleted, onDisk) {
        expect(await countEntries(journal)).toBe(deleted ? 0 : 1);
        expect(await deletedEntries(journal, 5)).toHaveLength(deleted ? 1 : 0);
        expect(onDisk).toEqual([kept.photos[0].id]);
      },
    }));

  test('of a purge: the next launch finishes it, and live entries are untouched', async () => {
    const core = await launch(folder);
    await deleteEntry(
      core,
      (await logDish(core, { photos: [await pickPhoto(core)] })).id,
    );
    await interruptEveryStep({
      fault,
      folder,
      days: 31,
      work: purgeExpired,
      async check({ journal }, _purged, onDisk) {
        expect(await deletedEntries(journal, 5)).toEqual([]);
        expect(await findEntry(journal, kept.id)).toMatchObject({
          tags: [{ name: 'old' }],
        });
        expect(onDisk).toEqual([kept.photos[0].id]);
      },
    });
  });

  test('of a migration: the old format is intact until the new one is whole', () => {
    const failing = [
      'DELETE FROM entries',
      'ALTER TABLE records ADD COLUMN extra TEXT',
      'NOT SQL',
    ];
    return interruptEveryStep({
      fault,
      folder,
      work: core => openJournal(core.device, [...MIGRATIONS, failing]),
      async check({ journal }) {
        expect(await countEntries(journal)).toBe(1);
        expect(await journal.count('PRAGMA user_version')).toBe(
          MIGRATIONS.length,
        );
      },
    });
  });
});
