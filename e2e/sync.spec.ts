import { STAND_IN_PATH, tokenFor, WIPE_PATH } from '../dev/cloud/standIn';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { shiftCalendar } from './support/calendar';
import { photoFile } from './support/photos';
import { expectSynced, openSecondDevice, syncNow } from './support/sync';

async function logPho(app, more = {}) {
  await app.logDish({ dish: 'Pho', ...more });
  await app.button('Back').click();
  await app.tab('Settings');
}

async function openPho(app) {
  await app.tab('Journal');
  await app.button(/^Pho\b/).click();
}

async function editPho(app, change) {
  await openPho(app);
  await app.button('Edit').click();
  await change();
  await app.button('Save').click();
  await app.heading('Pho').waitFor();
  await app.button('Back').click();
}

test('check 8: an entry saved in airplane mode is "1 pending", then syncs on reconnecting', async ({
  app,
  page,
}) => {
  await app.open({ settings: { airplane: true } });
  await logPho(app, { tags: ['spicy'], photos: [await photoFile()] });
  await expect(app.text(/^1 pending/)).toBeVisible();
  await expect(app.text('1 photo only on this device')).toBeVisible();
  await expect(app.text('You are offline')).toBeVisible();
  await expectAccessible(page);

  await app.change({ airplane: false });
  await expectSynced(app);
  await expect(app.text(/^Last synced today/)).toBeVisible();
  await expect(app.text(/pending|only on this device/)).toHaveCount(0);
});

test('check 9: a second device gets the photo, and the rating edited on the first', async ({
  app,
  context,
}) => {
  await app.open();
  await logPho(app, { photos: [await photoFile({ width: 900 })] });
  await expectSynced(app);
  const second = await openSecondDevice(context);
  await syncNow(second);

  await editPho(app, () => app.radio('2 stars').click());
  await syncNow(app);
  await syncNow(second);
  await openPho(second);

  await expect(
    second.page.getByRole('img', { name: '2 stars', exact: true }),
  ).toBeVisible();
  await expect
    .poll(() =>
      second.page.evaluate(() =>
        [...document.images].map(image => image.naturalWidth),
      ),
    )
    .toContain(900);
});

test('a new phone shows progress, not "No food pinned yet", until its journal is there', async ({
  app,
  context,
}) => {
  await app.open();
  await logPho(app);
  await expectSynced(app);
  let release;
  const held = new Promise(resolve => (release = resolve));
  await context.route(/alt=media/, route => held.then(() => route.continue()));

  const second = await openSecondDevice(context);
  await expect(
    second.page.getByRole('progressbar', { name: 'Journal fetched' }),
  ).toBeVisible();
  await expect(second.text('No food pinned yet')).toHaveCount(0);
  await expectAccessible(second.page);
  release();
  await expect(second.button(/best rating/)).toBeVisible();
});

test('notes that lose to the other device can be brought back', async ({
  app,
  context,
  page,
}) => {
  await app.open();
  await logPho(app);
  await expectSynced(app);
  const second = await openSecondDevice(context);
  await app.change({ airplane: true });
  await editPho(app, () => app.field('Notes').fill('Ask for extra lime'));
  await editPho(second, () => second.field('Notes').fill('Too salty'));
  await syncNow(second);
  await app.change({ airplane: false });

  await openPho(app);
  await expect(app.text('Another version of the notes')).toBeVisible();
  await expectAccessible(page);
  await app.button('Bring back').click();
  await expect(app.text(/extra lime|Too salty/)).toHaveText([
    'Ask for extra lime',
    'Too salty',
  ]);
  await app.button('Discard').click();
  await expect(app.text(/extra lime|Too salty/)).toHaveText([
    'Ask for extra lime',
  ]);
});

test('signed out, a full cloud and sync off each say what is wrong and lead on', async ({
  app,
  page,
}) => {
  await app.open({ settings: { cloud: 'full' } });
  await logPho(app);
  await expect(app.text('Google Drive is full')).toBeVisible();
  await expect(app.text(/^1 pending/)).toBeVisible();

  await app.button(/^Sync options/).click();
  await page.getByRole('switch', { name: 'Sync with Google Drive' }).click();
  await expect(app.text('Sync is off')).toBeVisible();
  await expectAccessible(page);

  await app.change({ cloud: 'signedOut' });
  await app.button('Turn sync on').click();
  await expect(app.text('Not signed in to Google Drive')).toBeVisible();
  await app.button('Sign in').click();
  await expectSynced(app);
});

test('it asks before uploading to another account or to an emptied cloud', async ({
  app,
  page,
  request,
}) => {
  const account = `${crypto.randomUUID()}@example.com`;
  await app.open();
  await logPho(app);
  await expectSynced(app);

  await app.change({ account });
  await app.button('Sync now').click();
  await expect(app.sheet()).toContainText('account has changed');
  await app.button('Upload').click();
  await syncNow(app);

  const headers = { Authorization: `Bearer ${tokenFor(account)}` };
  await request.post(STAND_IN_PATH + WIPE_PATH, { headers });
  await app.button('Sync now').click();
  await expect(
    app.text('Google Drive is not showing your journal'),
  ).toBeVisible();
  await page.evaluate(shiftCalendar, 6 * 60_000);
  await app.button('Sync now').click();
  await expect(app.sheet()).toContainText(
    'The copy in Google Drive was erased',
  );
  await app.button('Turn sync off').click();
  await expect(app.text('Sync is off')).toBeVisible();
  await expect(app.text(/^1 pending/)).toBeVisible();
});

test('an open entry that another device deletes gives way calmly', async ({
  app,
  context,
}) => {
  await app.open();
  await logPho(app);
  await expectSynced(app);
  await app.change({ airplane: true });
  await openPho(app);

  const second = await openSecondDevice(context);
  await openPho(second);
  await second.button('Delete').click();
  await second.sheet().getByRole('button', { name: 'Delete' }).click();
  await syncNow(second);
  await app.change({ airplane: false });
  await expect(
    app.text('This entry is no longer in your journal'),
  ).toBeVisible();
});

test('an iPhone switches to Google Drive, meets the Android phone, erases the old copy and signs out', async ({
  app,
  context,
  page,
}) => {
  await app.open({ settings: { iphone: true } });
  // A first sync that carried the entry would let the next one end the wait.
  await app.text('No food pinned yet').waitFor();
  await logPho(app);
  await expect(app.text('Waiting for iCloud')).toBeVisible();
  await syncNow(app);
  await app.button(/^Sync options/).click();
  await app.radio(/^Google Drive/).click();
  await app.button('Switch').click();
  await expect(
    app.text('An old copy of your journal is still in iCloud'),
  ).toBeVisible();
  await expectAccessible(page);

  await app.button('Erase it').click();
  await app.button('Erase').click();
  await expect(app.text('Old copy erased.')).toBeVisible();
  await app.button('Sign out').click();
  await app.sheet().getByRole('button', { name: 'Sign out' }).click();
  await expect(app.text(/^Sync is off$/)).toBeVisible();

  const android = await openSecondDevice(context);
  await android.tab('Journal');
  await expect(android.button(/^Pho\b/)).toBeVisible();
});

test('a cloud out of reach shows in the Journal, and holds up neither Cancel nor Erase', async ({
  app,
  page,
}) => {
  await app.open({ settings: { airplane: true, cloud: 'hanging' } });
  await app.tab('Journal');
  await expect(
    app.text(/^You are offline, so a journal from another device/),
  ).toBeVisible();
  await app.logDish({ dish: 'Pho' });
  await app.button('Back').click();
  await expect(app.text('this device has not synced yet')).toBeVisible();

  await app.change({ airplane: false });
  await app.tab('Settings');
  await app.button(/^Erase the cloud copy/).click();
  await app.button('Erase').click();
  await app.text('Removing your journal').waitFor();
  await expectAccessible(page);
  await app.button('Cancel').click();
  await expect(app.text('Cancelled, so nothing was erased.')).toBeVisible();

  await app.button(/^Erase this device/).click();
  await expect(app.sheet()).toContainText('This may be the only copy');
  await expectAccessible(page);
  await app.button('Erase').click();
  await expect(app.text('Erased from this device')).toBeVisible();
});

test('a new phone does not call the journal empty before it has looked in the cloud', async ({
  app,
  page,
}) => {
  await page.addInitScript(() =>
    new MutationObserver(() => {
      globalThis.calledEmpty ||=
        document.body?.textContent.includes('No food pinned yet');
    }).observe(document, { subtree: true, childList: true }),
  );
  await app.open({ settings: { cloud: 'hanging' } });
  await app.text('Looking for your journal').waitFor();
  expect(await page.evaluate(() => globalThis.calledEmpty)).toBe(false);
});
