import { expect, test } from './support/app';
import { THREE_PLACES } from './support/places';
import { openSecondDevice, syncNow } from './support/sync';
import { settled } from './support/taps';

test.describe('what is typed about a place comes back after the app is killed', () => {
  async function typeNotesAndKill(app) {
    await app.field('Notes').fill('Ask for Rui');
    await settled(app.page);
    await app.page.reload();
    await expect(app.field('Notes')).toHaveValue('Ask for Rui');
  }
  async function expectNothingReopened(app) {
    await settled(app.page);
    await app.page.reload();
    await app.tab('Places');
    await expect(app.field('Notes')).toBeHidden();
  }
  async function openAdega(app) {
    await app.tab('Places');
    await app.button(/Adega/).click();
  }
  test.beforeEach(({ app }) => app.open({ places: THREE_PLACES }));

  test('in a tip, until it is discarded', async ({ app }) => {
    await app.fromMapMenu('Save a place to try');
    await app.field('Name or link').fill('Ramiro');
    await app.checkbox(/^Cervejaria Ramiro/).click();
    await typeNotesAndKill(app);
    await expect(app.field('Name or link')).toHaveValue('Ramiro');
    await expect(app.checkbox(/^Cervejaria Ramiro/)).toBeChecked();
    await app.button('Back').click();
    await app.button('Discard').click();
    await expectNothingReopened(app);
  });

  test('in its note, until that is saved', async ({ app }) => {
    await openAdega(app);
    await app.button(/^Add a note/).click();
    await typeNotesAndKill(app);
    await app.button('Save').click();
    await expect(app.button('Edit note')).toBeVisible();
    await expectNothingReopened(app);
  });

  test('in Edit place', async ({ app }) => {
    await openAdega(app);
    await app.button('Place menu').click();
    await app.button(/^Edit place/).click();
    await app.field('Place name').fill('Adega Nova');
    await typeNotesAndKill(app);
    await app.button('Save').click();
    await expect(app.heading('Adega Nova').last()).toBeVisible();
  });

  test('on a dropped pin', async ({ app, page }) => {
    await page.mouse.click(60, 500, { delay: 900 });
    await app.field('Place name').fill('The stall');
    await typeNotesAndKill(app);
    await app.button('Save').click();
    await app.tab('Places');
    await app.radio(/^Want to try/).click();
    await expect(app.button(/The stall.*Ask for Rui/)).toBeVisible();
  });
});

test('a note outlasts a turn of the tablet that takes its pane away', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 744 });
  await app.open({ places: THREE_PLACES.slice(0, 1) });
  await app.tab('Places');
  await app.button(/^Add a note/).click();
  await app.field('Notes').fill('Ask for Rui');
  await page.setViewportSize({ width: 744, height: 1024 });
  await page.getByLabel('Back', { exact: true }).waitFor();
  await app.button('Save').last().click();
  await expect(app.text('Ask for Rui')).toBeVisible();
  await expect(app.button('Edit note')).toBeVisible();
});

test.describe('a tag that another device renames', () => {
  test.beforeEach(async ({ app, context }) => {
    await app.open({ places: THREE_PLACES });
    await syncNow(app);
    const second = await openSecondDevice(context);
    await syncNow(second);
    await app.change({ airplane: true });
    await second.tab('Tags');
    await second.button('Edit cheap').click();
    await second.field('Tag name').fill('bargain');
    await second.button('Save').click();
    await syncNow(second);
  });

  test('is followed by the Tag sheet', async ({ app }) => {
    await app.tab('Journal');
    await app.holdToSelect(app.button(/^Octopus/));
    await app.button('Tag').click();
    await app.checkbox('cheap').click();
    await app.change({ airplane: false });
    await expect(app.checkbox('bargain')).toBeChecked();
    await expect(app.checkbox('cheap')).toBeHidden();
  });

  test('is followed by a tip that was being typed when the app was killed', async ({
    app,
    page,
  }) => {
    await app.tab('Map');
    await app.fromMapMenu('Save a place to try');
    await app.checkbox('cheap').click();
    await settled(page);
    await app.prepare({ settings: { airplane: false } });
    await page.goto('/?device=first');
    await expect(app.checkbox('bargain')).toBeChecked();
    await expect(app.checkbox('cheap')).toBeHidden();
  });
});
