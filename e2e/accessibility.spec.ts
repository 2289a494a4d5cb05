import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { dishesAt, HERE, THREE_PLACES } from './support/places';
import { settled } from './support/taps';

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

const WAYS_BACK = ['Back', 'Cancel', 'Close'];

/**
 * Takes each step in turn, and checks what it opens. A string or pattern is a button to tap.
 * A sheet that closes must give the focus back.
 */
async function visit(app, ...steps) {
  for (const step of steps) {
    const closesSheet = step === 'Close' && (await app.sheet().count()) > 0;
    await (typeof step === 'function'
      ? step()
      : app.button(step).first().click());
    await settled(app.page);
    if (closesSheet) {
      await expect(app.page.locator('#root :focus')).toHaveCount(1);
    } else if (!WAYS_BACK.includes(step)) {
      await expectAccessible(app.page);
    }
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

test('places, tips and their sheets', async ({ app }) => {
  await app.open({ places: PLACES });
  await app.tab('Places');
  await visit(app, 'Places menu', 'Close', 'Filter and sort', 'Close');
  await app.button(/^Where tonight/).click();
  await visit(app, /^In Lisbon/, 'Close', 'Back');
  await app.button(/^Adega/).click();
  await visit(app, /^Add a note/, 'Close', 'Back');
  await app.button('Save a place to try').click();
  await app.field('Name or link').fill('Pastelaria Alcôa');
  await visit(app, 'Save', () => app.tab('Map'), 'Check', 'Close');
});

test('places out of view, a trip’s sheets, and the entries behind a figure', async ({
  app,
}) => {
  const dishes = [30, 31].map(daysAgo => ({
    dish: 'Ramen',
    daysAgo,
    tags: ['cheap'],
  }));
  const away = dishesAt('一蘭', { lat: 35.66, lng: 139.7 }, ...dishes);
  const porto = dishesAt(
    'Tasca',
    { lat: 41.15, lng: -8.61 },
    { ...dishes[0], daysAgo: 90 },
  );
  await app.open({ places: [...THREE_PLACES, away, porto] });
  await app.checkbox('cheap').click();
  await visit(app, /out of view/, 'Close');
  await app.tab('Journal');
  await visit(app, 'Journal menu', 'Close', () => app.radio('Trips').click());
  await app.button(/Tokyo/).click();
  await visit(app, 'Trip menu', 'Rename', 'Close', /^\d dishes/);
});

test('a ranking’s cities, and several places at one spot', async ({ app }) => {
  const spots = [
    [38.7107, -9.1395],
    [38.7107, -9.1395],
    [41.15, -8.61],
    [48.86, 2.35],
    [40.42, -3.7],
    [41.9, 12.5],
  ];
  await app.open({
    places: spots.map(([lat, lng], index) =>
      dishesAt(`Bar ${index}`, { lat, lng }, { dish: 'Ramen' }),
    ),
  });
  await visit(app, '2 places here', 'Close');
  await app.tab('Journal');
  await app.radio('Dishes').click();
  await app.button(/^Ramen 6 dishes/).click();
  await visit(app, 'More cities', 'Close');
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
    /^Import/,
    'Back',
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

  await app.fromMapMenu('Places in this area');
  await app.sheet().getByRole('button', { name: /Adega/ }).click();
  await app.text('In this area').waitFor({ state: 'detached' });
  await expect(page.getByRole('dialog', { name: /^Adega/ })).toBeFocused();
  await page.keyboard.press('Escape');

  await app.field('Search the map').fill('Ramiro');
  await visit(app, /^Cervejaria Ramiro/);
  await expect(app.sheet()).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByLabel('Map of your places')).toBeFocused();
});

/** For the page: the words that begin on one line and end on the next. */
function brokenWords() {
  const range = document.createRange();
  return [...document.querySelectorAll('#root [dir=auto]:not([inert] *)')]
    .flatMap(element => [...element.childNodes])
    .flatMap(node =>
      [...(node.data ?? '').matchAll(/\p{L}+/gu)].flatMap(
        ({ 0: word, index }) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const tops = [...range.getClientRects()].map(({ top }) => top);
          return tops.at(-1) > tops[0] ? word : [];
        },
      ),
    );
}

test('the largest text on the smallest phone leaves every tab and the map’s chips in reach, and breaks no word', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open({ places: THREE_PLACES, settings: { largeText: true } });
  for (const name of ['Map', 'Settings']) {
    await expect(page.getByRole('tab', { name })).toBeInViewport({
      ratio: 0.99,
    });
  }
  await app.button('Tonight').click({ position: { x: 30, y: 8 } });
  await expect(app.heading('Tonight')).toBeVisible();
  await app.button('Back').click();

  for (const [control, shown] of [
    [page.getByRole('tab', { name: 'Journal' }), /^Tiramisu Cantina/],
    [app.radio('Dishes'), /^Tiramisu 1 dish/],
    [app.button(/^Tiramisu/), /^1 Tiramisu/],
  ]) {
    await control.click();
    await app.button(shown).waitFor();
    await expect.poll(() => page.evaluate(brokenWords)).toEqual([]);
  }
});
