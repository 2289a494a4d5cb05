import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { keptDrafts } from '@/db/editor/drafts';
import { findEntry } from '@/db/entries';
import { IS_WISH, selectPlaces } from '@/db/places/places';
import { syncCounts } from '@/db/sync/counts';
import { tagsOfPlace } from '@/db/tags';
import { restoreEntry } from '@/services/entries/deleteEntry';
import { photoUri } from '@/services/photos/photoFiles';
import { createNodeDriver } from '../../dev/node/sqlite';
import { dishesOf, fileOf, openPhone, restore } from './support';

// These files stand for what users have stored. Every later release must open them as they are.
const BACKUP = `${__dirname}/version1/backup.zip`;
const DATABASE = `${__dirname}/version1/journal.sqlite`;

const openOldDatabase = () =>
  openPhone({
    openDatabase: async () => createNodeDriver(fileOf(readFileSync(DATABASE))),
  });

async function expectWholeJournal({ journal }) {
  const ids = await journal.column('SELECT id FROM entries ORDER BY eatenAt');
  const entries = await Promise.all(ids.map(id => findEntry(journal, id)));
  expect(entries).toMatchObject([
    {
      dishName: '豚骨ラーメン',
      rating: 5,
      notes: 'Rich broth.\nGo early 🍜',
      priceAmount: 1200,
      currency: 'JPY',
      caloriesEstimate: 650,
      caloriesSource: 'user',
      eatenAt: Date.parse('2026-04-03T07:30+09:00'),
      utcOffset: 540,
      place: {
        name: 'Night stall',
        lat: 34.6687,
        lng: 135.5013,
        isFavorite: true,
      },
      photos: [{ width: 32, height: 24, localUri: expect.any(String) }],
      tags: [{ name: 'spicy' }],
    },
    {
      dishName: 'Bifana',
      rating: 3,
      place: { name: 'Tasca do Largo', externalId: 'fake:1' },
    },
  ]);
  const wishes = await selectPlaces(journal, IS_WISH);
  expect(wishes).toMatchObject([{ name: 'Zé', notes: 'Ask for clams' }]);
  expect(await tagsOfPlace(journal, wishes[0].id)).toMatchObject([
    { name: 'late' },
  ]);
  return entries;
}

test('a version 1 backup restores whole', async () => {
  const core = await openPhone();
  await restore(core, BACKUP);

  const [photo] = (await expectWholeJournal(core))[0].photos;
  const original = unzipSync(readFileSync(BACKUP))[photo.localUri];
  expect(readFileSync(photoUri(core.device, photo.id))).toEqual(
    Buffer.from(original),
  );
});

test('a version 1 database opens whole, with what only the device holds', async () => {
  const core = await openOldDatabase();
  const { journal } = core;

  await expectWholeJournal(core);
  expect(await keptDrafts(journal)).toMatchObject([
    { dishName: 'Half-written' },
  ]);
  expect(await journal.count('SELECT count(*) FROM tips')).toBe(1);
  // The row that waited for a pin is a tip now, and tips sync.
  expect(await syncCounts(journal)).toMatchObject({ changes: 2, photos: 0 });
  const [deleted] = await journal.column(
    "SELECT id FROM records WHERE type = 'entry' AND deleted",
  );
  await restoreEntry(core, deleted);
  expect(await dishesOf(core)).toContain('Cold soup');
});

test('a version 1 database migrates to the schema of a new one', async () => {
  const schemaOf = async ({ journal }) =>
    (await journal.column('SELECT sql FROM sqlite_schema ORDER BY name')).map(
      sql => sql?.replace(/\s+/g, ' '),
    );

  expect(await schemaOf(await openOldDatabase())).toEqual(
    await schemaOf(await openPhone()),
  );
});
