import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { photoFile } from './support/photos';

async function exportZip(app) {
  await app.tab('Settings');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button(/^Export journal/).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Spoonmark-[\d-]+\.zip$/);
  return readFileSync(await download.path());
}

function contentOf(zip) {
  const files = unzipSync(zip);
  const { records } = JSON.parse(strFromU8(files['journal.json']));
  return { ...files, 'journal.json': records };
}

async function chooseBackup(app, buffer) {
  await app.tab('Settings');
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer };
  await app.pick(app.button(/^Restore from a backup/), file);
}

async function openWithPho(app, settings = {}) {
  await app.open({
    settings: { venues: 'empty', food: 'failing', ...settings },
  });
  await app.logDish({
    dish: 'Phở',
    notes: '=1+1',
    tags: ['spicy'],
    photos: [await photoFile()],
  });
  await app.button('Back').click();
}

test('export, reset, restore and export again gives the same records and photo bytes', async ({
  app,
  page,
}) => {
  // In airplane mode nothing can come back through sync.
  await openWithPho(app, { airplane: true });
  const first = await exportZip(app);
  expect(Object.keys(contentOf(first))).toHaveLength(4);
  await expectAccessible(page);

  await app.open({ errand: { kind: 'reset' } });
  await expect(app.button('Add your first dish')).toBeVisible();
  await chooseBackup(app, first);
  await expect(app.text('Restoring adds 1 entry.')).toBeVisible();
  await expectAccessible(page);
  await app.button('Restore').click();
  await expect(app.text('Restored 1 entry and 1 photo')).toBeVisible();

  expect(contentOf(await exportZip(app))).toEqual(contentOf(first));
  await app.button('Done').click();
  await chooseBackup(app, first);
  await expect(app.text('already has everything')).toBeVisible();
  await expect(app.button('Restore')).toBeDisabled();
});

test('an entry deleted since the export is brought back on request', async ({
  app,
}) => {
  await openWithPho(app);
  const zip = await exportZip(app);
  await app.button('Done').click();
  await app.tab('Journal');
  await app.button(/^Phở/).click();
  await app.button('Delete').click();
  await app.sheet().getByRole('button', { name: 'Delete' }).click();

  await chooseBackup(app, zip);
  await app.checkbox(/^Bring back 1 deleted entry/).click();
  await app.button('Restore').click();
  await app.tab('Journal');
  await expect(app.button(/^Phở/)).toBeVisible();
});

test('a truncated zip and a full disk are each named', async ({
  app,
  page,
}) => {
  await openWithPho(app);
  const zip = await exportZip(app);
  await app.button('Done').click();

  await chooseBackup(app, zip.subarray(0, -100));
  await expect(app.text('damaged or incomplete')).toBeVisible();
  await expectAccessible(page);
  await app.button('Close').click();

  await app.change({ diskFull: true });
  await chooseBackup(app, zip);
  await expect(app.text('out of storage')).toBeVisible();
  await app.button('Close').click();
  await app.button(/^Export journal/).click();
  await expect(app.text('out of storage')).toBeVisible();
});

test('each erase asks first, and says when this may be the only copy', async ({
  app,
  page,
}) => {
  await openWithPho(app);
  await app.tab('Settings');
  await app.button(/^Erase the cloud copy/).click();
  await app.button('Erase').click();
  await expect(app.text('Cloud copy erased. Sync is off.')).toBeVisible();

  await app.button(/^Erase this device/).click();
  await app.button('Cancel').click();
  await app.button(/^Erase this device/).click();
  await expect(
    app.text('This may be the only copy of your journal'),
  ).toBeVisible();
  await expectAccessible(page);
  await app.button('Erase').click();
  await expect(app.text('Erased from this device. Sync is off.')).toBeVisible();
  await app.tab('Map');
  await expect(app.text('No food pinned yet')).toBeVisible();
});
