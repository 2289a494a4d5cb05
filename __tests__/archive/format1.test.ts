import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { strFromU8, unzipSync } from 'fflate';
import { keptDrafts } from '@/db/editor/drafts';
import { findEntry } from '@/db/entries';
import { findPlace } from '@/db/places/places';
import { countEntries } from '@/db/recovery';
import { pinChoice } from '@/rules/places/placeIdentity';
import { travelForm } from '@/rules/versions';
import { restoreEntry } from '@/services/entries/deleteEntry';
import { saveForm } from '@/services/editor/drafts';
import { syncNow } from '@/services/sync/engine';
import { syncStatusAtom } from '@/store/atoms/sync';
import { createFakeClock } from '../../dev/fakes/clock';
import { createCloudSpace } from '../../dev/fakes/cloud';
import {
  copyOf,
  databaseIn,
  launch,
  overwritePage,
  recordsOf,
  reportOf,
} from '../recovery/support';
import { LISBON } from '../support/core';
import { dishesOf, filesUnder, newFolder, restore, review } from './support';

// One journal as release 1.0 stored it, backed it up and synced it. Never remake these files.
const STORED = `${__dirname}/fixtures/format1`;
const BACKUP = `${STORED}/backup.zip`;
const PHOTOS = filesUnder(`${STORED}/photos`);

const clock = () => createFakeClock(Date.UTC(2027, 0, 10));

function storedRecords() {
  const db = new Sqlite(databaseIn(copyOf(STORED)));
  const bodies = db
    .prepare('SELECT body FROM records ORDER BY type, id')
    .pluck()
    .all();
  db.close();
  return bodies.map(body => JSON.parse(body));
}

function storedCloud() {
  const space = createCloudSpace();
  const [first, second, ...photos] = filesUnder(`${STORED}/cloud`);
  // In the order that they were written, so that each has the id that the database knows.
  for (const name of [first, ...photos, second]) {
    space.add(name, new Uint8Array(readFileSync(`${STORED}/cloud/${name}`)));
  }
  return space;
}

function expectPhotos(root, count) {
  const names = filesUnder(`${root}/photos`).filter(name =>
    PHOTOS.includes(name),
  );
  expect(names).toHaveLength(count);
  for (const name of names) {
    expect(readFileSync(`${root}/photos/${name}`)).toEqual(
      readFileSync(`${STORED}/photos/${name}`),
    );
  }
}

test.each(['sound', 'damaged'])(
  'the database, %s, opens whole with its draft, photos and deleted entry',
  async state => {
    const root = copyOf(STORED);
    if (state === 'damaged') {
      overwritePage(root, 1);
    }
    const core = await launch(root, { clock: clock() });
    const records = storedRecords();

    expect(await recordsOf(core)).toEqual(expect.arrayContaining(records));
    expect(await countEntries(core.journal)).toBe(63);
    expect((await reportOf(core))?.cause ?? 'sound').toBe(state);
    expectPhotos(root, 4);
    const merged = records.find(record => record.mergedInto);
    expect(await findPlace(core.journal, merged.id)).toMatchObject({
      id: merged.mergedInto,
    });

    const [draft] = await keptDrafts(core.journal);
    await saveForm(core, {
      ...draft,
      rating: 3,
      place: pinChoice(LISBON, 'Tasca'),
    });
    expect(await findEntry(core.journal, draft.id)).toMatchObject({
      dishName: 'Half-written draft',
      tags: [{ name: 'cheese' }],
      photos: [{ localUri: '7a027fb5-1e6a-4f7e-b662-44ed7159ce6a.jpg' }],
    });
    await restoreEntry(core, records.find(record => record.deleted).id);
    expect(await dishesOf(core)).toContain('Deleted dumpling');
  },
);

test('the backup restores whole, and adds nothing to its own journal', async () => {
  const root = newFolder();
  const core = await launch(root);
  await restore(core, BACKUP);

  const json = unzipSync(new Uint8Array(readFileSync(BACKUP)))['journal.json'];
  expect(await recordsOf(core)).toEqual(JSON.parse(strFromU8(json)).records);
  expectPhotos(root, 2);
  const upgraded = await launch(copyOf(STORED), { clock: clock() });
  expect(await dishesOf(core)).toEqual(await dishesOf(upgraded));
  expect(await review(upgraded, BACKUP)).toMatchObject({
    entries: 63,
    addsAnything: false,
  });
});

test('the cloud fills a new phone, and the upgraded phone goes on syncing with it', async () => {
  const options = { space: storedCloud(), clock: clock() };
  const root = newFolder();
  const fresh = await launch(root, options);
  await syncNow(fresh);
  expect(await recordsOf(fresh)).toEqual(storedRecords().map(travelForm));
  expectPhotos(root, 2);

  const upgraded = await launch(copyOf(STORED), options);
  await restoreEntry(
    upgraded,
    storedRecords().find(record => record.deleted).id,
  );
  await syncNow(upgraded);
  await syncNow(fresh);
  expect(upgraded.store.get(syncStatusAtom).problem).toBeNull();
  expect(await dishesOf(fresh)).toContain('Deleted dumpling');
  expectPhotos(root, 3);
});
