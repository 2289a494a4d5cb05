import { expect, test } from './support/app';
import { holdPictures, photoFile, shownWidths } from './support/photos';
import { THREE_PLACES } from './support/places';
import { settled } from './support/taps';

/** The suggestion shows that the draft has been written. */
async function typeAndKill(app) {
  await app.field('Dish name').fill('Bacalha');
  await app
    .button(/^Bacalhau/)
    .first()
    .waitFor();
  await app.page.reload();
}

test('leaving asks first, and a kept draft waits in the Journal without a pin', async ({
  app,
}) => {
  await app.open();
  await app.button('Add entry').click();
  await app.field('Dish name').fill('Açorda');
  await app.button('Cancel').click();
  await app.button('Keep editing').click();
  await app.button('Cancel').click();
  await app.button('Keep as a draft').click();
  await expect(app.text('No food pinned yet')).toBeVisible();

  await app.tab('Journal');
  await app.button(/^Açorda Draft/).click();
  await app.button('Cancel').click();
  await app.button('Discard').click();
  await expect(app.heading('Journal')).toBeVisible();
  await expect(app.button(/^Açorda/)).toBeHidden();
});

test('a draft kept while its photos are still arriving has them all', async ({
  app,
  page,
}) => {
  const photo = await photoFile();
  await app.open();
  const release = await holdPictures(page);
  await app.button('Add entry').click();
  await app.pick(app.button('Choose photos'), Array(6).fill(photo));
  await expect(app.button('Save')).toBeDisabled();
  await app.button('Cancel').click();
  await app.button('Keep as a draft').click();
  await release();
  await app.tab('Journal');
  await app.button(/^Unnamed dish/).click();
  await expect(app.button(/^Photo \d/)).toHaveCount(6);
});

test('a draft and its photos come back after the app is killed', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Add entry').click();
  await app.pick(app.button('Take photo'), [await photoFile({ width: 800 })]);
  await app.button(/^Photo 1/).waitFor();
  await typeAndKill(app);
  await expect(app.field('Dish name')).toHaveValue('Bacalha');
  await expect.poll(() => shownWidths(page)).toEqual([800]);
});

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
    await app.field('Name or link').fill('Septime');
    await typeNotesAndKill(app);
    await expect(app.field('Name or link')).toHaveValue('Septime');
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

test('an edit that outlives the app ends on its entry', async ({ app }) => {
  await app.open();
  await app.logDish({ dish: 'Soup' });
  await app.button('Edit').click();
  await typeAndKill(app);
  await app.button('Save').click();
  await expect(app.heading('Bacalha')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button('Map menu')).toBeVisible();
});

test('photos that were being added when the app was killed carry on, and a lost camera shot is owned up to', async ({
  app,
  page,
}) => {
  const photo = await photoFile();
  await app.open();
  await holdPictures(page, 3);
  await app.button('Add entry').click();
  await app.pick(app.button('Choose photos'), Array(6).fill(photo));
  await app.button(/^Photo 1/).waitFor();
  await page.reload();
  await expect(app.button(/^Photo \d/)).toHaveCount(6);

  await Promise.all([
    page.waitForEvent('filechooser'),
    app.button('Take photo').click(),
  ]);
  await page.reload();
  await expect(app.text(/closed while the camera was open/)).toBeVisible();
});

test('a new position and a theme change leave the typing and the place alone', async ({
  app,
  page,
}) => {
  await app.open({ settings: { venues: 'fixed' } });
  await app.button('Add entry').click();
  await app.checkbox('Café da Esquina').click();
  await app.field('Notes').fill('Half a sen');
  await app.change({ position: { lat: 41.15, lng: -8.61 }, airplane: true });
  await app.change({ airplane: false });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.keyboard.type('tence');

  await expect(app.field('Notes')).toHaveValue('Half a sentence');
  await expect(app.button(/^Place: Café da Esquina/)).toBeVisible();
});

test('a full disk keeps the work, and a double tap then saves it once', async ({
  app,
}) => {
  await app.open();
  await app.button('Add entry').click();
  await app.field('Dish name').fill('Prego');
  await app.radio('4 stars').click();
  await app.button(/^Place: .*Where you are now/).waitFor();
  await app.change({ diskFull: true });
  await app.button('Save').click();
  await expect(app.text(/out of storage/)).toBeVisible();

  await app.change({ diskFull: false });
  await app.button('Save').evaluate(button => [button.click(), button.click()]);
  await app.button('Back').click();
  await app.tab('Journal');
  await expect(app.button(/^Prego/)).toHaveCount(1);
});
