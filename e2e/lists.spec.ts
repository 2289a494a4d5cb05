import { expect, test } from './support/app';
import { dishesAt, NORTH } from './support/places';

/** A view's size is reported a moment after it changes. This holds the reports back, as a busy device does. */
function holdSizeReports() {
  const held = [];
  window.sendSizeReports = () => held.splice(0).map(send => send()).length;
  window.ResizeObserver = class extends ResizeObserver {
    constructor(onResize) {
      super(entries => {
        const { setTimeout } = window;
        window.setTimeout = window.isBusy
          ? send => held.push(send)
          : setTimeout;
        onResize(entries);
        window.setTimeout = setTimeout;
      });
    }
  };
}

test('a row may report its size after its list has got shorter', async ({
  app,
  page,
}) => {
  const bowls = ['Pho', 'Udon', 'Soba', 'Laksa', 'Ramen'].map((dish, day) => ({
    dish,
    daysAgo: day + 1,
  }));
  await page.addInitScript(holdSizeReports);
  await app.open({ places: [dishesAt('Noodle bar', NORTH, ...bowls)] });
  await app.tab('Journal');
  await app.field('Search').fill('qqzz');
  await app.text('No matches').waitFor();

  await page.evaluate(() => (window.isBusy = true));
  await app.field('Search').fill('bar');
  await app.button(/^Ramen/).hover();
  await app.field('Search').fill('rame');
  await expect(app.button(/^Pho,? /)).toBeHidden();

  expect(await page.evaluate(() => sendSizeReports())).toBeGreaterThan(0);
  await expect(app.button(/^Ramen/)).toBeVisible();
});

test('a search shows three places above its entries, and the rest on request or with no entries', async ({
  app,
}) => {
  const wishes = [...'ABCDEF'].map(name =>
    dishesAt(`Ramen shop ${name}`, NORTH),
  );
  await app.open({
    places: [...wishes, dishesAt('Bar', NORTH, { dish: 'Ramen' })],
  });
  await app.tab('Journal');
  const shops = app.button(/^Ramen shop/);
  await app.field('Search').fill('shop');
  await expect(shops).toHaveCount(6);
  await app.field('Search').fill('ramen');
  await expect(shops).toHaveCount(3);
  await app.button('More places').click();
  await expect(shops).toHaveCount(6);
});
