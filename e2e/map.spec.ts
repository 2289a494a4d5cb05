import { expect, test } from './support/app';
import { dishesAt, HERE, THREE_PLACES } from './support/places';

const pins = app => app.button(/, (best rating|want to try)/);

test('check 2: a fresh install shows the Map’s empty state and the Insights hint', async ({
  app,
}) => {
  await app.open();
  await expect(app.text('No food pinned yet')).toBeVisible();
  await expect(app.button('Add your first dish')).toBeVisible();
  await app.fromMapMenu('Insights');
  await expect(app.text('Insights needs 3 entries')).toBeVisible();
});

test('check 4: a tag chip leaves only its pin', async ({ app }) => {
  await app.open({ places: THREE_PLACES });
  await expect(pins(app)).toHaveCount(3);
  await app.checkbox('date night').click();
  await expect(pins(app)).toHaveCount(1);
  await expect(app.button('Adega, best rating 5 stars')).toBeVisible();
});

test('check 6: Directions opens the maps app with the coordinates', async ({
  app,
}) => {
  await app.open({ places: THREE_PLACES });
  await app.button(/^Adega/).click();
  await app.button('Open entry').click();
  await app.heading('Octopus').waitFor();
  await app.button('Directions').click();
  await expect(app.text('geo:0,0?q=38.710700,-9.139500(Adega)')).toBeVisible();

  await app.change({ mapsApp: false });
  await app.button('Directions').click();
  await expect(app.text(/No maps app answered/)).toBeVisible();
});

test('check 7: deleting both of a place’s entries removes its pin and rows', async ({
  app,
}) => {
  await app.open({
    places: [dishesAt('Adega', HERE, { dish: 'Octopus' }, { dish: 'Flan' })],
  });
  await pins(app).click();
  await expect(app.sheet()).toContainText('2 entries');
  await app.button('Open place').click();
  for (const dish of [/^Octopus/, /^Flan/]) {
    await app.button(dish).first().click();
    await app.button('Delete').click();
    await app.sheet().getByRole('button', { name: 'Delete' }).click();
    await app.heading('Adega').waitFor();
  }
  await app.button('Back').click();

  await expect(app.text('No food pinned yet')).toBeVisible();
  await expect(pins(app)).toHaveCount(0);
  await app.tab('Journal');
  await app.field('Search').fill('Adega');
  await expect(app.text('No matches')).toBeVisible();
});

test('with location denied the map shows the last entry and a way to the settings', async ({
  app,
}) => {
  const osaka = dishesAt(
    'Tsukimi',
    { lat: 34.67, lng: 135.5 },
    { dish: 'Udon' },
  );
  await app.open({ settings: { location: 'denied' }, places: [osaka] });
  await expect(app.button(/^Tsukimi/)).toBeInViewport();
  await app.button('Dismiss').click();
  await app.page.reload();
  await app.button('My location').waitFor();
  await expect(app.button('Open settings')).toBeHidden();
  await app.button('My location').click();
  await app.button('Open settings').click();
  await expect(app.text('The system settings open')).toBeVisible();
});

test('ten places at one spot can each be opened', async ({ app }) => {
  const places = Array.from({ length: 10 }, (_, index) =>
    dishesAt(`Stall ${index}`, HERE, { dish: 'Taco' }),
  );
  await app.open({ places });
  await app.button('10 places here').click();
  await app.button('Show more').click();
  await expect(app.button(/^Stall/)).toHaveCount(10);
  await app.button(/^Stall 9/).click();
  await expect(app.heading('Stall 9')).toBeVisible();
});

test('a long press saves a place to try, until a dish is logged there', async ({
  app,
  page,
}) => {
  await app.open({ places: THREE_PLACES, settings: { venues: 'empty' } });
  await expect(pins(app)).toHaveCount(3);
  await page.mouse.move(100, 650);
  await page.mouse.down();
  await app.sheet().waitFor();
  await page.mouse.up();
  await app.field('Place name').fill('Brasa');
  await app.field('Notes').fill('Charcoal sardines');
  await app.button('Save').click();
  await app.checkbox('Want to try').click();
  await expect(pins(app)).toHaveCount(1);
  await expect(app.button('Brasa, want to try')).toBeVisible();

  await app.tab('Journal');
  await app.field('Search').fill('charcoal');
  await app.button(/^Brasa Want to try/).click();
  await app.button('Add a dish').click();
  await app.field('Dish name').fill('Sardines');
  await app.radio('5 stars').click();
  await app.button('Save').click();
  await app.heading('Sardines').waitFor();
  await page.reload();
  await expect(app.button('Brasa, best rating 5 stars')).toBeVisible();
});

test('Tonight picks from your own places, with a reason and directions', async ({
  app,
}) => {
  await app.open({ places: THREE_PLACES });
  await app.button('Tonight').click();
  await expect(app.button(/You gave/)).toHaveText([
    /Adega.*5 stars to “Octopus”, and haven’t been since/,
    /Cantina/,
  ]);
  await app.checkbox('cheap').click();
  await expect(app.button(/You gave/)).toHaveText([/Cantina/]);
  await app.button('Directions').click();
  await expect(app.text(/geo:.*\(Cantina\)/)).toBeVisible();
});

test('each row of Insights leads to its entries', async ({ app }) => {
  await app.open({ places: THREE_PLACES });
  await app.fromMapMenu('Insights');
  await app.button('cheap 2 dishes 3.5 stars on average').click();
  await expect(app.button(/ stars /)).toHaveText([/Lunch/, /Tiramisu/]);
  await app.button('Back').click();
  await app.button('4 stars 1 dish').click();
  await expect(app.button(/ stars /)).toHaveText([/Tiramisu/]);
});

test('a place can be hearted, renamed, closed and merged', async ({ app }) => {
  const menu = async item => {
    await app.button('Place menu').click();
    await app.button(item).click();
  };
  await app.open({ places: THREE_PLACES });
  await app.fromMapMenu('Insights');
  await app.button(/^Adega 1 visit/).click();
  await app.checkbox('Favourite').click();
  await menu(/^Edit place/);
  await app.field('Place name').fill('Adega Nova');
  await app.button('Save').click();
  await menu('Mark as closed');
  await expect(app.heading('Adega Nova')).toBeVisible();
  await expect(app.text(/Closed for good/)).toBeVisible();

  await menu(/^Merge/);
  await app.button(/^Cantina/).click();
  await app.button('Merge').click();
  await expect(app.heading('Cantina')).toBeVisible();
  await expect(
    app.heading('Visits').locator('..').getByRole('button'),
  ).toHaveText(['Tiramisu', 'Octopus']);
  await expect(app.checkbox('Favourite')).toBeChecked();
});

test('on a tablet, a place in the side list opens even during a search', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.open({ places: THREE_PLACES });
  await app.field('Search the map').fill('Porto');
  await app.button(/^Adega 1 entry/).click();
  await expect(app.button('Open entry')).toBeVisible();
  await expect(app.field('Search the map')).toHaveValue('');
});

test('the preview’s map names the district or town at every zoom, also under a pin', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    globalThis.written = new Set();
    CanvasRenderingContext2D.prototype.fillText = text =>
      globalThis.written.add(text);
  });
  const expectNamed = name =>
    expect
      .poll(() => page.evaluate(() => [...globalThis.written]))
      .toContain(name);
  await app.open({ places: THREE_PLACES });
  await expectNamed('BAIXA');
  await app.button(/^Adega/).hover();
  for (const turn of [320, 160, 160, 160]) {
    await page.mouse.wheel(0, turn);
    await page.waitForTimeout(500);
    // A new theme draws the names again, around the pins as they now are.
    for (const colorScheme of ['dark', 'light']) {
      await page.evaluate(() => globalThis.written.clear());
      await page.emulateMedia({ colorScheme });
      await expectNamed('Lisbon');
    }
  }
});

test('a long press shows its spot, and thinking better of a venue goes back to it', async ({
  app,
  page,
}) => {
  await app.open({ places: THREE_PLACES });
  await app
    .button(/best rating/)
    .first()
    .waitFor();
  await page.mouse.click(40, 700, { button: 'right' });
  await expect(async () => {
    const pin = await page.getByLabel('New pin').boundingBox();
    const title = await app.heading('Want to try').boundingBox();
    expect(pin.y + pin.height).toBeLessThan(title.y);
    expect(title.y).toBeLessThan(500);
  }).toPass();
  await app.button('Close').click();
  await expect(page.getByLabel('New pin')).toBeHidden();

  await app.field('Search the map').fill('Ramiro');
  await app.button(/^Cervejaria Ramiro/).click();
  await app.button('Save to try').click();
  await app.button('Close').click();
  await expect(app.button('Save to try')).toBeFocused();
});
