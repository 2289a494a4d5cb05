import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';

const HERE = { lat: 38.7107, lng: -9.1395 };
const savedAt = (name, metres) => ({
  name,
  lat: HERE.lat + metres / 111_195,
  lng: HERE.lng,
  dishes: [{ dish: 'Bifana', rating: 4 }],
});

// These tests are served the starter pack, whichever pack is bundled.
let starter;
test.beforeAll(() => {
  starter = mkdtempSync(join(tmpdir(), 'spoonmark-starter-'));
  cpSync('assets/bundled/cities', join(starter, 'cities'), { recursive: true });
  execFileSync('npm', ['run', '-s', 'venues:ensure', '--', '--out', starter], {
    stdio: 'ignore',
  });
});
test.afterAll(() => rmSync(starter, { recursive: true }));
test.beforeEach(({ page }) =>
  page.route('**/bundled/venues/*', route =>
    route.fulfill({
      path: join(starter, 'venues', basename(route.request().url())),
    }),
  ),
);

const placeField = app => app.button(/^Place\b/);
const search = (app, text) => app.field('Search places').fill(text);

async function openPicker(app, options = {}) {
  await app.open(options);
  await app.button('Add entry').click();
  await placeField(app).press('Enter');
  await app.heading('Where was it?').waitFor();
}

async function saveDish(app, dish) {
  await app.field('Dish name').fill(dish);
  await app.radio('5 stars').click();
  await app.button('Save').click();
  await app.heading(dish).waitFor();
}

test('a venue is found offline, and is a saved place the next time', async ({
  app,
  page,
}) => {
  await openPicker(app, { settings: { airplane: true } });
  await expect(app.button(/^Santini Ice cream · \d+ m/)).toBeVisible();
  await expectAccessible(page);
  await search(app, 'RAMIRO');
  await app.button(/^Cervejaria Ramiro/).click();
  await saveDish(app, 'Prawns');

  await app.button('Back').click();
  await app.button('Add entry').click();
  await placeField(app).press('Enter');
  await search(app, 'ramiro');
  await expect(app.button(/^Cervejaria Ramiro /)).toHaveText([/1 entry/]);
});

test('"name city" logs a meal abroad, in its currency and findable by country', async ({
  app,
}) => {
  await openPicker(app, { settings: { location: 'denied' } });
  await expect(app.text('Where in the world?')).toBeVisible();
  await search(app, 'らーめん osaka');
  await app.button(/^金龍ラーメン.*Osaka/).click();
  await app.field('Price').fill('1,200');
  await expect(app.text('JPY')).toBeVisible();
  await saveDish(app, 'Ramen');

  await app.button('Back').click();
  await app.tab('Journal');
  await app.field('Search').fill('portugal');
  await expect(app.text('No matches')).toBeVisible();
  await app.field('Search').fill('大阪 japan');
  await expect(app.button(/^Ramen/)).toBeVisible();
});

test('typing a city moves the map there, and typing on brings it back', async ({
  app,
  page,
}) => {
  const user = page
    .getByRole('group', { name: 'Map for choosing a place' })
    .locator('.user-position');
  await openPicker(app);
  await expect(user).toBeInViewport();
  await search(app, 'München');
  await expect(user).not.toBeInViewport();
  await search(app, 'Münchener');
  await expect(user).toBeInViewport();

  await search(app, 'munich');
  await app.button('Look in Munich Germany').click();
  await expect(app.button(/^Hofbräuhaus/)).toBeVisible();
  await app.button('Drop pin here').click();
  await expect(app.text('Munich, Germany')).toBeVisible();
});

test('a name with a city drops its pin there, unless it is the whole name', async ({
  app,
  page,
}) => {
  await openPicker(app);
  await search(app, 'Little Tokyo');
  await expect(app.button(/^Pin “Little” in Tokyo/)).toBeVisible();
  await expectAccessible(page);
  await app.button(/^Pin “Little Tokyo” nearby/).click();
  await expect(app.text('Lisbon, Portugal')).toBeVisible();
  await expect(app.field('Place name')).toHaveValue('Little Tokyo');

  await app.button('Search').click();
  await search(app, 'Unlisted Tokyo');
  await app.button('Drop pin here').click();
  await expect(app.text('Tokyo, Japan')).toBeVisible();
  await expect(app.field('Place name')).toHaveValue('Unlisted');
  await app.button('Use this pin').click();
  await app.field('Price').fill('900');
  await expect(app.text('JPY')).toBeVisible();
});

test('a pasted map link drops a pin, and a short link says why it cannot', async ({
  app,
}) => {
  await openPicker(app);
  await search(app, 'https://maps.app.goo.gl/AbC123');
  await expect(app.text('That link holds no position')).toBeVisible();
  await search(app, 'https://www.google.com/maps/@41.8894,12.4695,17z');
  await expect(app.text('Rome, Italy')).toBeVisible();
  await app.button('Use this pin').click();
  await saveDish(app, 'Supplì');
  await expect(app.text('Supplì in Rome')).toBeVisible();
});

test('a pin offers the places within 25 m until it is dragged away', async ({
  app,
  page,
}) => {
  const places = [
    savedAt('Tasca B', 20),
    savedAt('Tasca A', -8),
    savedAt('Tasca C', 40),
  ];
  await openPicker(app, { places });
  await app.button('Drop pin here').click();
  await expect(app.button(/^Tasca/)).toHaveText([/Tasca A/, /Tasca B/]);
  await expect(app.button('New place')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Dropped pin').hover();
  await page.mouse.down();
  await page.mouse.move(60, 150, { steps: 5 });
  await page.mouse.up();
  await expect(app.button(/^Tasca/)).toHaveCount(0);
  await app.field('Place name').fill('x'.repeat(201));
  await expect(app.text('Use at most 200 characters.')).toBeVisible();
  await app.field('Place name').fill('Chestnut cart');
  await app.button('Use this pin').click();
  await expect(placeField(app)).toContainText('Chestnut cart');
});

test('a damaged pack falls back to a pin at the device’s position', async ({
  app,
  page,
}) => {
  await page.route('**/bundled/venues/0.bin', route =>
    route.fulfill({ body: 'not a tile at all' }),
  );
  await openPicker(app);
  await expect(app.text('Venues could not be searched')).toBeVisible();
  await app.button('Drop pin here').click();
  await app.button('Use this pin').click();
  await saveDish(app, 'Bifana');
  await app.button('Directions').click();
  await expect(page.getByText('38.710700,-9.139500')).toBeVisible();
});

test('saved places do not wait for a silent search, which ends in the fallback', async ({
  app,
}) => {
  await openPicker(app, {
    settings: { venues: 'silent' },
    places: [savedAt('Tasca', 300)],
  });
  await expect(app.button(/^Tasca 1 entry/)).toBeVisible();
  await expect(app.text('Venues could not be searched')).toBeVisible({
    timeout: 30_000,
  });
  await app.change({ venues: 'fixed' });
  await app.button('Try again').click();
  await expect(app.button(/^Padaria Azul/)).toBeVisible();
});

test('a bookmark saves a venue to try, and going back chooses nothing', async ({
  app,
}) => {
  await openPicker(app);
  await app.button('Want to try Santini').click();
  await app.button('Save').click();
  await expect(app.button(/^Santini Want to try/)).toBeVisible();
  await app.button('Back').click();
  await expect(placeField(app)).toContainText('Where you are now');
});

test('a saved place keeps its name when its pin is moved', async ({ app }) => {
  const tasca = savedAt('Tasca', 0);
  tasca.dishes.push({ dish: 'Prego', rating: 3 });
  await app.open({ places: [tasca] });
  await app.tab('Journal');
  await app.button(/Prego/).first().click();
  await app.button(/^Tasca/).click();
  await app.button('Place menu').click();
  await app.button(/^Move the pin/).click();
  await expect(app.text('Lisbon, Portugal')).toBeVisible();
  await app.button('Search').click();
  await search(app, 'majestic porto');
  await app.button(/^Café Majestic/).click();
  await app.button('Use this pin').click();
  await app.button('Place menu').waitFor();
  await expect(app.heading('Tasca').first()).toBeVisible();
  await expect(app.text(/Porto/).first()).toBeVisible();
  await app.button('Undo').click();
  await expect(app.text(/Porto/)).toHaveCount(0);
});

test('every fact can be edited, also after a merge has made the notes too long', async ({
  app,
  page,
}) => {
  const [tasca, adega] = [savedAt('Tasca', 0), savedAt('Adega', 300)];
  tasca.dishes.push({ dish: 'Prego', rating: 3 });
  await app.open({
    places: [
      { ...tasca, notes: 'a '.repeat(750) },
      { ...adega, notes: 'b '.repeat(750) },
    ],
  });
  await app.tab('Journal');
  await app.button(/Prego/).first().click();
  await app.button(/^Tasca/).click();
  await app.button('Place menu').click();
  await app.button(/^Merge/).click();
  await app.button(/^Adega/).click();
  await app.button('Merge').click();
  await app.heading('Adega').first().waitFor();

  await app.button('Place menu').click();
  await app.button(/^(Rename|Edit)/).click();
  await app.field('Place name').fill('Adega Nova');
  await app.checkbox('Bar').click();
  await app.field('Cuisine').fill('georgian');
  await app.field('Address').fill('3 Rua Nova');
  await app.field('Town').fill('Almada');
  await expectAccessible(page);
  await app.button('Save').click();
  await expect(app.heading('Adega Nova').first()).toBeVisible();
  for (const fact of [/Georgian/, /3 Rua Nova/, /Almada/]) {
    await expect(app.text(fact).first()).toBeVisible();
  }
  await app.button('Place menu').click();
  await app.button(/^(Rename|Edit)/).click();
  await expect(app.checkbox('Bar')).toBeChecked();
});
