import { copyFileSync, readFileSync, rmSync, truncateSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { eraseDevice } from '@/services/archive/eraseDevice';
import { launcherOf } from '@/services/launch';
import { sweepOrphanPhotos } from '@/services/photos/sweep';
import {
  deleteStrayPhotos,
  markReportSeen,
  recoveryStanding,
  zipStrayPhotos,
} from '@/services/recovery/leftovers';
import { syncNow } from '@/services/sync/engine';
import { createCloudSpace } from '../../dev/fakes/cloud';
import {
  contentOf,
  exportOf,
  fileOf,
  filesUnder,
  newFolder,
  newPhoto,
  restore,
} from '../archive/support';
import { logDish } from '../support/core';
import {
  copyOf,
  databaseIn,
  deviceAt,
  launch,
  open,
  reportOf,
} from './support';

async function withOnePhoto(options) {
  const root = newFolder();
  const core = await launch(root, options);
  const photo = await newPhoto(core);
  await logDish(core, { photos: [photo] });
  await syncNow(core);
  const backup = await exportOf(core);
  await core.journal.close();
  return {
    root,
    photo,
    backup,
    photoFiles: () => filesUnder(`${root}/photos`),
  };
}

test.each([
  ['missing', root => rmSync(databaseIn(root))],
  ['empty', root => truncateSync(databaseIn(root))],
  [
    'missing with the settings',
    root =>
      ['journal.sqlite', 'launchId.setting'].forEach(name =>
        rmSync(`${root}/${name}`),
      ),
  ],
])(
  'with the database %s, the photos stay through every later launch',
  async (_name, lose) => {
    const { root, photoFiles } = await withOnePhoto();
    lose(root);

    const core = await launch(root);
    expect(await recoveryStanding(core)).toMatchObject({
      report: { cause: 'missing', seen: false },
      strayPhotos: 1,
    });
    await markReportSeen(core);
    await logDish(core);
    core.device.clock.advance(400 * 864e5);
    const later = await launch(root, { clock: core.device.clock });
    expect(await reportOf(later)).toMatchObject({ seen: true });
    expect(photoFiles()).toHaveLength(2);
  },
);

test('the app’s own launch notices before it syncs or sweeps', async () => {
  const space = createCloudSpace();
  const { root, photoFiles } = await withOnePhoto({ space });
  rmSync(databaseIn(root));
  await sweepOrphanPhotos(await open(root));
  expect(photoFiles()).toHaveLength(2);

  jest.useFakeTimers({ advanceTimers: true });
  const core = await launcherOf(deviceAt(root, { space })).open();
  await new Promise(resolve =>
    core.journal.subscribe(({ topics }) => topics.has('entries') && resolve()),
  );
  await syncNow(core);
  jest.useRealTimers();
  expect(await recoveryStanding(core)).toMatchObject({
    report: { cause: 'missing' },
    entries: 1,
    strayPhotos: 0,
  });
});

test.each(['bare JSON', 'sync'])(
  '%s brings back the entries, and they find their photos',
  async source => {
    const space = source === 'sync' ? createCloudSpace() : undefined;
    const { root, backup } = await withOnePhoto({ space });
    rmSync(databaseIn(root));

    const core = await launch(root, { space });
    const download = jest.spyOn(core.device.cloud.photos, 'read');
    await (space
      ? syncNow(core)
      : restore(core, fileOf(backup.files['journal.json'])));
    expect(contentOf(await exportOf(core))).toEqual(contentOf(backup));
    expect(await recoveryStanding(core)).toMatchObject({ strayPhotos: 0 });
    expect(download).not.toHaveBeenCalled();
  },
);

test('with an older copy of the database, newer photos are kept until the user saves or deletes them', async () => {
  const { root, photo, photoFiles } = await withOnePhoto();
  const older = copyOf(root);
  const next = await launch(root);
  const newer = await newPhoto(next);
  await logDish(next, { photos: [newer] });
  await next.journal.close();
  copyFileSync(databaseIn(older), databaseIn(root));

  const core = await launch(root);
  expect(await reportOf(core)).toEqual({ cause: 'strayPhotos', seen: false });
  const zip = unzipSync(
    new Uint8Array(readFileSync(await zipStrayPhotos(core, {}))),
  );
  expect(Object.keys(zip)).toEqual(['About.txt', newer.localUri]);
  await deleteStrayPhotos(core);
  expect(photoFiles()).toEqual([photo.localUri, `${photo.id}.thumb.jpg`]);
});

test('a first launch, and the one after an erase, miss nothing', async () => {
  const root = newFolder();
  const core = await launch(root);
  expect(await reportOf(core)).toBeNull();
  await logDish(core, { photos: [await newPhoto(core)] });
  await eraseDevice(core);
  expect(await reportOf(await launch(root))).toBeNull();
});
