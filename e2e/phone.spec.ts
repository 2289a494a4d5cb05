import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';

const showPage = (page, state) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('the lock covers an open sheet and a fresh launch, and gives the app back as it was', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('Settings');
  const setting = page.getByRole('switch', { name: 'Lock the journal' });
  await setting.click();
  await expect(setting).toBeChecked();
  await app.button(/^Erase this device/).click();
  await app.sheet().waitFor();

  await app.change({ passcode: 'wrong' });
  await showPage(page, 'hidden');
  await showPage(page, 'visible');
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
  await expectAccessible(page);
  await app.text('The device checks').waitFor({ state: 'hidden' });
  await app.change({ passcode: 'right' });
  await app.button('Unlock').click();
  await expect(app.sheet()).toBeVisible();

  await app.open({ settings: { passcode: 'none' } });
  await app.change({ passcode: 'wrong' });
  await page.reload();
  await expect(app.text('Your journal is locked')).toBeVisible();
});

test('turning the device shows no part of a closed sheet, and the next opens at the bottom', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 700, height: 390 });
  await app.open();
  await app.button('Map menu').click();
  await app.button('Close').click();
  const grips = page.getByTestId('sheet-grip');
  await expect(app.sheet()).toHaveCount(0);
  await expect(grips).toHaveCount(2);

  await page.setViewportSize({ width: 390, height: 844 });
  const tops = () =>
    grips.evaluateAll(all =>
      all.map(grip => grip.getBoundingClientRect().top >= 844),
    );
  await expect.poll(tops).toEqual([true, true]);

  await app.button('Map menu').click();
  const last = app.button(/^Add from photos/);
  await expect
    .poll(async () => (await last.boundingBox()).y)
    .toBeGreaterThan(744);
  await expect(last).toBeInViewport({ ratio: 1 });
});

test.describe('an American phone with motion on', () => {
  test.use({
    locale: 'en-US',
    contextOptions: { reducedMotion: 'no-preference' },
  });

  test('logs, edits and deletes a dish through sliding screens and sheets', async ({
    app,
  }) => {
    await app.open();
    await app.tab('Journal');
    await app.logDish({ dish: 'Pho' });
    await expect(app.text(/\d:\d\d\s[AP]M/)).toBeVisible();
    await app.button('Edit').click();
    await app.field('Dish name').fill('Bun cha');
    await app.button('Save').click();
    await app.heading('Bun cha').waitFor();
    await app.button('Delete').click();
    await app.button('Cancel').click();
    await app.button('Delete').click();
    await app.sheet().getByRole('button', { name: 'Delete' }).click();
    await expect(app.text('Your journal is empty')).toBeVisible();
  });

  test('goes from one sheet straight into the next', async ({ app }) => {
    await app.open({ settings: { cloud: 'hanging' } });
    await app.tab('Settings');
    await app.button(/^Erase the cloud copy/).click();
    await app.button('Erase').click();
    await app.text('Removing your journal').waitFor();
    await app.button('Cancel').click();
    await expect(app.sheet()).toHaveCount(0);
    await app.button(/^Sync options/).click();
    await expect(app.text('Photos on Wi-Fi only')).toBeVisible();
  });
});
