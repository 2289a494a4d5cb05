import { appOn, expect, test } from './support/app';
import { expectAccessible } from './support/axe';

// Wide enough for the studio, where the watch sits beside the phone.
test.use({ viewport: { width: 1280, height: 940 } });

const HERE = { lat: 38.7107, lng: -9.1395 };

const placeAt = (metresNorth, name, ...dishes) => ({
  name,
  lat: HERE.lat + metresNorth / 111_195,
  lng: HERE.lng,
  dishes: dishes.map(([dish, rating]) => ({ dish, rating })),
});

const PLACES = [
  placeAt(1500, 'Adega', ['Bacalhau', 5]),
  placeAt(100, 'Snack bar', ['Toast', 3]),
  placeAt(400, 'Tasca', ['Bifana', 5], ['Caldo verde', 4]),
  placeAt(2500, 'Marisqueira', ['Amêijoas', 5]),
];

async function openStudio({ page, prepare }, places?) {
  await prepare({ settings: { position: HERE }, places });
  await page.goto('/');
  const phone = appOn(page.frameLocator('iframe[title=Phone]'));
  await phone.button('Add entry').waitFor({ timeout: 90_000 });
  const watch = page.getByRole('region', { name: 'Watch' });
  return { phone, watch, rows: watch.getByRole('listitem') };
}

test('check 12: the watch lists only the two favourites, nearest first', async ({
  app,
  page,
}) => {
  const { watch, rows } = await openStudio(app, PLACES);
  await expect(rows).toHaveText([
    /^Tasca.*400 m.*4\.5$/,
    /^Adega.*1\.5 km.*5\.0$/,
  ]);
  await expectAccessible(page);

  await watch.getByRole('button', { name: 'Tasca' }).click();
  await expect(watch.getByRole('heading')).toHaveText('Tasca');
  await expect(watch.getByText('Bifana')).toBeVisible();
  await expect(watch.getByRole('img', { name: '4.5 stars' })).toBeVisible();
  await expectAccessible(page);

  await watch.getByRole('button', { name: 'Directions' }).click();
  await expect(page.getByRole('status')).toContainText('38.714297,-9.139500');
});

test('the watch takes the unit and radius from Settings, and works without the phone', async ({
  app,
  page,
}) => {
  const { phone, rows } = await openStudio(app, PLACES);
  await phone.tab('Settings');
  await phone.button(/^Watch radius/).click();
  await phone.radio('5 km').click();
  await expect(rows).toHaveText([/400 m/, /1\.5 km/, /2\.5 km/]);

  await phone.radio('mi').click();
  const inMiles = [/0\.2 mi/, /0\.9 mi/, /1\.6 mi/];
  await expect(rows).toHaveText(inMiles);
  await phone.button(/^Watch radius/).click();
  await expect(phone.radio('2 mi')).toBeChecked();

  await page.route(/device=first/, route => route.fulfill({ body: '' }));
  await page.reload();
  await expect(rows).toHaveText(inMiles);
});

test('an empty watch says why', async ({ app, page }) => {
  const { phone, watch, rows } = await openStudio(app);
  await expect(watch).toContainText('No favourites yet');
  await expectAccessible(page);

  await phone.logDish({ dish: 'Bifana', stars: 5 });
  await expect(rows).toHaveCount(1);

  await app.change({ position: { lat: 41.15, lng: -8.61 } });
  await expect(watch).toContainText('No favourites nearby');
  await app.change({ location: 'denied' });
  await expect(watch).toContainText('Enable location on watch');
});

test('an open place follows its stars, and closes when it is no favourite', async ({
  app,
}) => {
  const { phone, watch, rows } = await openStudio(app);
  await phone.logDish({ dish: 'Bifana', stars: 5 });
  await rows.getByRole('button').click();
  async function rate(stars) {
    await phone.button('Edit').click();
    await phone.radio(`${stars} stars`).click();
    await phone.button('Save').click();
  }

  await rate(4);
  await expect(
    watch.getByRole('img', { name: /^4(\.0)? stars/ }),
  ).toBeVisible();
  await expect(watch.getByRole('button', { name: 'Directions' })).toBeVisible();
  await rate(2);
  await expect(watch).toContainText('No favourites yet');
});
