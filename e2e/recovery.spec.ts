import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { photoFile } from './support/photos';

const QUIET = { venues: 'empty', food: 'failing' };

async function relaunchAfter(page, harm) {
  await page.evaluate(
    errand => localStorage.setItem('errand/first', JSON.stringify(errand)),
    { kind: 'mishap', harm },
  );
  await page.reload();
}

async function logPhoThenGoOffline(app) {
  await app.open({ settings: QUIET });
  await app.logDish({
    dish: 'Phở',
    notes: 'Star anise',
    photos: [await photoFile()],
  });
  await app.button('Back').click();
  await app.tab('Settings');
  await expect(app.text(/^Synced$/)).toBeVisible();
  await app.change({ airplane: true });
}

test('a missing database keeps its photos, and sync brings the journal back', async ({
  app,
  page,
}) => {
  await logPhoThenGoOffline(app);
  await relaunchAfter(page, 'lose');

  await expect(app.text('Your photos are safe.')).toBeVisible();
  await expect(app.text('1 photo without an entry')).toBeVisible();
  await expect(app.button(/^Restore from a backup/)).toBeVisible();
  await expectAccessible(page);
  await app.change({ airplane: false });
  await expect(app.text('Your journal has 1 entry now')).toBeVisible();
  await expect(app.text('without an entry')).toBeHidden();
  await app.button('Continue').click();
  await app.tab('Journal');
  await expect(app.button(/^Phở/)).toBeVisible();
});

test('a zeroed page is repaired when it is met, the loss is counted, and the log tells of it', async ({
  app,
  page,
}) => {
  await logPhoThenGoOffline(app);
  await relaunchAfter(page, 'zero');
  await app.tab('Journal');
  await app.button(/^Phở/).click();

  await expect(app.text('Your journal has been repaired')).toBeVisible();
  await expect(app.text('1 entry lost any notes')).toBeVisible();
  await expectAccessible(page);
  await expect(app.button(/^Phở/)).toBeVisible();
  await app.change({ airplane: false });
  await expect(app.text('Entries to check')).toBeHidden();
  await app.button('Continue').click();
  await app.heading('Phở').waitFor();
  await app.button('Back').click();

  await app.tab('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.button(/^Export the problem log/).click(),
  ]);
  const log = readFileSync(await download.path(), 'utf8');
  expect(log).toContain('databaseDamaged');
  expect(log).not.toMatch(/Phở|anise|38\.7/);
  await app.tab('Journal');
  await app.button(/^Phở/).click();
  await expect(app.text('Star anise')).toBeVisible();
});

test('a file that is cut short is repaired at launch', async ({
  app,
  page,
}) => {
  await app.open({
    settings: { ...QUIET, airplane: true },
    errand: { kind: 'generate', entries: 200, seed: 1 },
  });
  await relaunchAfter(page, 'cut');

  await expect(app.text('Your journal has been repaired')).toBeVisible();
  await app.button(/^Delete the damaged file/).click();
  await app.button('Delete').click();
  await expect(app.text('Frees')).toBeHidden();
  await app.button('Continue').click();
  await app.tab('Settings');
  await app.button(/^Export journal/).click();
  await expect(app.sheet().getByText('200', { exact: true })).toBeVisible();
});
