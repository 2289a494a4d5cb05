import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { dishesAt, HERE, THREE_PLACES } from './support/places';

const PLACES = [
  ...THREE_PLACES,
  dishesAt(
    'Forno',
    { ...HERE, lat: 38.708 },
    {
      dish: 'Nata',
      price: 1,
      kcal: 200,
      notes: 'Warm',
      pictures: ['tart', 'coffee'],
    },
  ),
];

/** Takes each step in turn, checking the screen after it. A string or pattern is a button to tap. */
async function visit(app, ...steps) {
  for (const step of steps) {
    await (typeof step === 'function'
      ? step()
      : app.button(step).first().click());
    await app.page.waitForTimeout(250);
    await expectAccessible(app.page);
  }
}

test('empty screens', async ({ app }) => {
  await app.open({ settings: { location: 'denied' } });
  await visit(
    app,
    ...['Journal', 'Places', 'Tags', 'Map'].map(name => () => app.tab(name)),
  );
  await visit(app, 'Map menu', /^Insights/);
});

test('the map and what it leads to', async ({ app, page }) => {
  await app.open({ places: PLACES });
  await visit(
    app,
    () => app.button('Tonight').click(),
    'Back',
    () => app.fromMapMenu('Insights'),
    'Back',
  );
  await visit(
    app,
    () => page.mouse.click(60, 700, { button: 'right' }),
    'Close',
  );
  await visit(
    app,
    () => app.fromMapMenu('Places in this area'),
    /^Forno/,
    'Open entry',
    /^Photo 1/,
    'Close',
  );
  await visit(
    app,
    /^Forno/,
    'Place menu',
    /^Edit place/,
    'Close',
    'Place menu',
    /^Merge/,
  );
});

test('the journal and the editor', async ({ app }) => {
  await app.open({ places: PLACES });
  await visit(
    app,
    () => app.tab('Journal'),
    'Filter and sort',
    'Close',
    'Show as a photo grid',
  );
  await visit(
    app,
    /^Nata/,
    'Delete',
    'Close',
    'Edit',
    /^Photo 2/,
    'Close',
    'Cancel',
  );
  await visit(app, 'Add another dish here', 'Save', /^Currency/);
});

test('tags and settings', async ({ app }) => {
  await app.open({ places: PLACES });
  await visit(
    app,
    () => app.tab('Tags'),
    'Edit cheap',
    'Close',
    () => app.tab('Settings'),
  );
  await visit(
    app,
    /^Watch radius/,
    'Close',
    /^Recently deleted/,
    'Back',
    /^Privacy/,
    'Back',
    /^Credits/,
  );
});

test('a sheet holds the focus until it closes, and then gives it back', async ({
  app,
  page,
}) => {
  await app.open({ places: THREE_PLACES });
  await app.button('Map menu').press('Enter');
  await expect(app.sheet()).toBeFocused();
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('#root :focus:not([role=dialog] *)')).toHaveCount(
      0,
    );
  }
  await page.keyboard.press('Escape');
  await expect(app.button('Map menu')).toBeFocused();

  await app.tab('Places');
  await app.button(/^Adega/).click();
  await app.button('Place menu').press('Enter');
  await app.button(/^Merge/).press('Enter');
  await app.heading('Choose the place to keep').waitFor();
  await app
    .sheet()
    .getByRole('button', { name: /^Cantina/ })
    .press('Enter');
  await app.button('Cancel').press('Enter');
  await expect(app.button(/^Cantina/)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button('Place menu')).toBeFocused();
});

test('the map’s sheets give the focus back to the pin, or else to the map', async ({
  app,
  page,
}) => {
  await app.open({ places: THREE_PLACES });
  await app.button(/^Adega/).press('Enter');
  await expect(app.sheet()).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.sheet()).toHaveCount(0);
  await expect(app.button(/^Adega/)).toBeFocused();

  await app.field('Search the map').fill('Ramiro');
  await visit(app, /^Cervejaria Ramiro/);
  await expect(app.sheet()).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByLabel('Map of your places')).toBeFocused();
});
