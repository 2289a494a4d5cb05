import { expect, test } from './support/app';
import { holdPictures, photoFile, shownWidths } from './support/photos';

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
