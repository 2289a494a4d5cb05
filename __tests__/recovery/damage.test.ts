import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { countDrafts } from '@/db/editor/drafts';
import { findEntry } from '@/db/entries';
import { putPlaceDraft } from '@/db/places/placeDraft';
import { countEntries, isDamaged } from '@/db/recovery';
import { pinChoice } from '@/rules/places/placeIdentity';
import { lossText } from '@/rules/recovery/wording';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { exportJournal } from '@/services/archive/exportJournal';
import { deleteEntry } from '@/services/entries/deleteEntry';
import {
  deleteDamagedFiles,
  recoveryStanding,
} from '@/services/recovery/leftovers';
import { repairIfDamaged, watchForDamage } from '@/services/recovery/repair';
import { syncNow } from '@/services/sync/engine';
import { repairFailureAtom } from '@/store/atoms/launch';
import { pause } from '@/utils/async';
import { logged } from '@/utils/log';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { generateJournal } from '../../dev/generator/generateJournal';
import { createNodeDriver } from '../../dev/node/sqlite';
import { createRandom } from '../../dev/random';
import {
  exportOf,
  filesUnder,
  newFolder,
  newPhoto,
  restore,
} from '../archive/support';
import { LISBON, logDish } from '../support/core';
import {
  copyOf,
  databaseIn,
  launch,
  open,
  overwritePage,
  PAGE_SIZE,
  pagesOf,
  recordsOf,
  reportOf,
} from './support';

const ENTRIES = 101;
const LONG_NOTES = '豚骨ラーメン🍜'.repeat(280);
const NOTHING = { entries: 0, places: 0, photos: 0, drafts: 0, details: 0 };

let template, records, photoFiles, backup, ramen;

beforeAll(async () => {
  template = newFolder();
  const core = await launch(template, { newId: createRandom(1).uuid });
  const soup = await logDish(core, { dishName: 'Cold soup' });
  await deleteEntry(core, soup.id);
  await generateJournal(core.journal, {
    entries: ENTRIES - 1,
    seed: 2,
    queued: true,
  });
  ramen = await logDish(core, {
    dishName: 'Tonkotsu special',
    notes: LONG_NOTES,
    place: pinChoice({ ...LISBON, lat: -33.5 }, 'Night stall'),
    photos: [await newPhoto(core)],
    tagNames: ['late night'],
  });
  const form = {
    id: 'draft',
    dishName: 'Half-written',
    photos: [await newPhoto(core)],
  };
  await core.journal.run(
    "INSERT INTO drafts (id, state, savedAt, form) VALUES ('draft', 'kept', 1, ?)",
    [JSON.stringify(form)],
  );
  await putPlaceDraft(
    core.journal,
    { target: { kind: 'tip', tipId: null }, values: { tagNames: [] } },
    1,
  );
  records = await recordsOf(core);
  photoFiles = filesUnder(`${template}/photos`);
  backup = await exportOf(core);
  await core.journal.close();
});

function withZeroed(...pages) {
  const root = copyOf(template);
  pages.forEach(page => overwritePage(root, page));
  return root;
}

function pageHolding(text, table = 'records') {
  const bytes = readFileSync(databaseIn(template));
  return pagesOf(template, table, 'leaf').find(page =>
    bytes.subarray((page - 1) * PAGE_SIZE, page * PAGE_SIZE).includes(text),
  );
}

async function expectSound(core, root) {
  expect(await isDamaged(core.journal)).toBe(false);
  expect(filesUnder(`${root}/photos`)).toEqual(photoFiles);
  expect(filesUnder(`${root}/damaged`)).toEqual([
    expect.stringMatching(/\.sqlite$/),
  ]);
}

test.each([
  ['the header', () => 1],
  ['the schema', () => pagesOf(template, 'sqlite_schema', 'leaf')[0]],
  [
    'the way to every record',
    () => pagesOf(template, 'records', 'internal')[0],
  ],
  [
    'the list of records',
    () => pagesOf(template, 'sqlite_autoindex_records_1', 'leaf')[1],
  ],
  ['a derived table', () => pagesOf(template, 'entries', 'leaf')[1]],
])('a zeroed page of %s costs nothing', async (_name, page) => {
  const root = withZeroed(page());
  const damaged = readFileSync(databaseIn(root));
  const core = await launch(root);

  await expectSound(core, root);
  expect(
    readFileSync(`${root}/damaged/${filesUnder(`${root}/damaged`)}`).equals(
      damaged,
    ),
  ).toBe(true);
  expect(await recordsOf(core)).toEqual(records);
  expect(await countDrafts(core.journal)).toBe(2);
  expect(await findEntry(core.journal, ramen.id)).toMatchObject({
    photos: ramen.photos,
  });
  expect(await reportOf(core)).toEqual({
    cause: 'damaged',
    seen: false,
    whole: ENTRIES,
    partial: 0,
    partialIds: [],
    lost: NOTHING,
    mayBeMore: false,
  });
});

test('whichever page of records is zeroed, every entry still shows and the loss is counted', async () => {
  const pages = [
    ...pagesOf(template, 'records', 'leaf').filter(
      (_, index) => index % 4 === 0,
    ),
    ...pagesOf(template, 'records', 'overflow'),
    pageHolding('Night stall'),
  ];
  const originals = new Set(records.map(record => JSON.stringify(record)));
  for (const page of pages) {
    const core = await launch(withZeroed(page));
    const whole = (await recordsOf(core)).filter(
      record =>
        record.type === 'entry' &&
        !record.deleted &&
        originals.has(JSON.stringify(record)),
    ).length;
    expect(await reportOf(core)).toMatchObject({
      whole,
      partial: ENTRIES - whole,
      lost: { entries: 0, places: 0, photos: 0 },
      mayBeMore: false,
    });
    expect((await recoveryStanding(core)).toCheck).toHaveLength(
      ENTRIES - whole,
    );
    expect(await findEntry(core.journal, ramen.id)).toMatchObject({
      dishName: 'Tonkotsu special',
      eatenAt: ramen.eatenAt,
      place: { name: 'Night stall', lat: -33.5, lng: LISBON.lng },
      photos: ramen.photos,
      tags: [{ name: 'late night' }],
    });
    await core.journal.close();
  }
});

test.each(['backup', 'sync'])(
  '%s brings back what a repair could not',
  async source => {
    const space = source === 'sync' ? createCloudSpace() : undefined;
    const root = copyOf(template);
    const before = await launch(root, { space });
    await syncNow(before);
    await before.journal.close();
    overwritePage(root, pagesOf(root, 'records', 'overflow').pop());

    const core = await launch(root, { space });
    expect(lossText(await reportOf(core))).toBe(
      '1 entry lost any notes, price and calories that it had.',
    );
    await (space ? syncNow(core) : restore(core, backup.uri));
    expect((await recoveryStanding(core)).toCheck).toEqual([]);
    expect((await exportOf(core)).text('entries.csv')).toBe(
      backup.text('entries.csv'),
    );
  },
);

test('what cannot be remade is counted as lost', async () => {
  const root = withZeroed(
    pagesOf(template, 'records', 'overflow').pop(),
    pageHolding(ramen.id, 'entries'),
    ...pagesOf(template, 'drafts', 'leaf'),
  );
  const core = await launch(root);

  await expectSound(core, root);
  expect(lossText(await reportOf(core))).toBe(
    '1 entry and 2 drafts could not be read.',
  );
  expect(await recoveryStanding(core)).toMatchObject({
    entries: ENTRIES - 1,
    strayPhotos: 2,
  });
  await deleteDamagedFiles(core);
  expect(await recoveryStanding(core)).toMatchObject({ damagedBytes: 0 });
});

test.each([4000, PAGE_SIZE, 20 * PAGE_SIZE, 70 * PAGE_SIZE])(
  'a file cut short by %d bytes never passes for more than it is',
  async cut => {
    const root = copyOf(template);
    truncateSync(databaseIn(root), statSync(databaseIn(root)).size - cut);
    const core = await launch(root);

    await expectSound(core, root);
    const { whole, partial, lost, mayBeMore } = await reportOf(core);
    expect(whole + partial).toBe(await countEntries(core.journal));
    expect(mayBeMore || whole + partial + lost.entries === ENTRIES).toBe(true);
    expect(cut > PAGE_SIZE || whole >= ENTRIES - 1).toBe(true);
  },
);

test('pages of noise are passed over', async () => {
  const random = createRandom(3);
  const root = copyOf(template);
  for (const table of [
    'records',
    'entries',
    'outbox',
    'sqlite_autoindex_records_1',
  ]) {
    const noise = Array.from({ length: PAGE_SIZE - 60 }, () =>
      random.below(256),
    );
    overwritePage(root, pagesOf(root, table, 'leaf')[2], Buffer.from(noise));
  }
  const core = await launch(root);

  await expectSound(core, root);
  expect(await countEntries(core.journal)).toBeGreaterThan(ENTRIES - 10);
});

test('a file that is no database at all is set aside, and the photos stay', async () => {
  const root = copyOf(template);
  writeFileSync(databaseIn(root), 'Not a database. '.repeat(1000));
  const core = await launch(root);

  await expectSound(core, root);
  expect(await recoveryStanding(core)).toMatchObject({
    report: { cause: 'damaged', whole: 0, mayBeMore: true },
    strayPhotos: 2,
  });
});

test.each(['leaf', 'overflow'])(
  'damage to a %s page that an export meets is repaired, and then it exports',
  async kind => {
    const core = await open(
      withZeroed(
        pagesOf(template, 'records', kind).slice(-2)[kind === 'leaf' ? 0 : 1],
      ),
    );
    const stop = watchForDamage(core);
    const repaired = new Promise(resolve =>
      core.journal.subscribe(
        ({ topics }) => topics.has('entries') && resolve(),
      ),
    );

    expect(await exportJournal(core).catch(logged('job.run', 'failed'))).toBe(
      'failed',
    );
    await repaired;
    stop();
    expect(await exportOf(core)).toMatchObject({ entries: ENTRIES, photos: 1 });
  },
);

test('a repair that runs out of room waits, and a save made meanwhile is kept', async () => {
  const root = withZeroed(pagesOf(template, 'entries', 'leaf')[1]);
  let isFull = false;
  const core = await open(root, {
    async openDatabase() {
      const driver = createNodeDriver(databaseIn(root));
      const execute = (sql, params) =>
        isFull && sql === 'COMMIT'
          ? Promise.reject(new Error('ENOSPC'))
          : driver.execute(sql, params);
      return { ...driver, execute };
    },
  });
  isFull = true;
  const repair = repairIfDamaged(core);
  while (!core.store.get(repairFailureAtom)) {
    await pause(5);
  }
  const save = logDish(core);
  isFull = false;
  core.store.get(repairFailureAtom).retry();
  await Promise.all([repair, save]);

  expect(await countEntries(core.journal)).toBe(ENTRIES + 1);
});

test('killed during a repair, the next launch finishes it', async () => {
  const root = withZeroed(1);
  const remains = [];
  await open(root, {
    async openDatabase() {
      remains.push(copyOf(root));
      const driver = createNodeDriver(databaseIn(root));
      async function execute(sql, params) {
        const copy = () => sql === 'COMMIT' && remains.push(copyOf(root));
        copy();
        return driver.execute(sql, params).finally(copy);
      }
      return { ...driver, execute };
    },
  });

  expect(remains.length).toBeGreaterThan(5);
  for (const left of remains) {
    const core = await launch(left);
    await expectSound(core, left);
    expect(await recordsOf(core)).toEqual(records);
    expect(await reportOf(core)).toMatchObject({ whole: ENTRIES, seen: false });
  }
});

test('a damaged journal can be erased, and nothing of it stays or is missed', async () => {
  const root = withZeroed(pagesOf(template, 'records', 'leaf')[3]);
  const core = await open(root);
  await eraseDevice(core);
  await core.journal.close();

  expect(filesUnder(root).filter(name => !name.endsWith('.setting'))).toEqual([
    'journal.sqlite',
  ]);
  expect(readFileSync(databaseIn(root)).includes('Night stall')).toBe(false);
  expect(await reportOf(await launch(root))).toBeNull();
});
