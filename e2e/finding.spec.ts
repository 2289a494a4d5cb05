import { expect, test } from './support/app';
import { THREE_PLACES } from './support/places';
import { settled } from './support/taps';

/** The dishes listed, top to bottom. The list recycles its rows, so their order in the page says nothing. */
const expectDishes = (app, dishes) =>
  expect
    .poll(() =>
      app
        .button(/ stars /)
        .evaluateAll(cards =>
          cards
            .sort(
              (a, b) =>
                a.getBoundingClientRect().y - b.getBoundingClientRect().y,
            )
            .map(card => card.innerText.split('\n')[0]),
        ),
    )
    .toEqual(dishes);

test.beforeEach(async ({ app }) => {
  await app.open({ places: THREE_PLACES });
  await app.tab('Journal');
});

test('check 5: “BURG” finds the entry with “crispy burger” in its notes', async ({
  app,
}) => {
  await app.field('Search').pressSequentially('BURG');
  await expectDishes(app, ['Lunch']);
  await expect(app.text('A crispy burger')).toBeVisible();
});

test('check 10: the app follows the device into dark without a restart', async ({
  app,
  page,
}) => {
  const title = app.heading('Journal');
  await app.field('Search').fill('octo');
  await expect(title).toHaveCSS('color', 'rgb(23, 23, 23)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(237, 237, 237)');
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(10, 10, 10)',
  );
  await expect(app.field('Search')).toHaveValue('octo');

  await app.tab('Settings');
  await app.radio('Light').click();
  await page.reload();
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
});

test('a typo is forgiven, and no matches offers to clear', async ({ app }) => {
  await app.field('Search').fill('tiramsu');
  await expect(app.text('Showing results for “tiramisu”')).toBeVisible();
  await expectDishes(app, ['Tiramisu']);
  await app.field('Search').fill('zzzz');
  await app.button('Clear search').click();
  await expectDishes(app, ['Lunch', 'Tiramisu', 'Octopus']);
});

test('filters and orders apply, and distance follows the unit and needs location', async ({
  app,
}) => {
  await app.button('Filter and sort').click();
  await app.radio('4 stars or more').click();
  await app.radio('Distance').click();
  await app.button('Apply').click();
  await expectDishes(app, ['Octopus', 'Tiramisu']);
  await expect(app.text('350 m')).toBeVisible();

  await app.tab('Settings');
  await app.radio('mi').click();
  await app.tab('Journal');
  await expect(app.text('0.2 mi')).toBeVisible();

  await app.change({ location: 'denied' });
  await app.button('1 filter').click();
  await expect(app.radio('Distance')).toBeHidden();
  await app.checkbox('cheap').click();
  await app.button('Apply').click();
  await expect(app.button('2 filters')).toBeVisible();
  await expectDishes(app, ['Tiramisu']);
});

test('tags can be made, merged by renaming, opened and deleted', async ({
  app,
}) => {
  await app.tab('Tags');
  await app.button('New tag').click();
  await expect(app.field('Tag name')).toBeFocused();
  await app.field('Tag name').fill('CHEAP');
  await app.button('Save').click();
  await expect(app.text('You already have “cheap”.')).toBeVisible();
  await app.field('Tag name').fill('brunch');
  await app.button('Close').click();
  await expect(app.heading('Discard changes?')).toBeVisible();
  await app.button('Keep editing').click();
  await app.button('Save').click();
  await expect(app.button('brunch 0 entries')).toBeVisible();

  await app.button('Edit date night').click();
  await app.field('Tag name').fill('Cheap');
  await app.button('Save').click();
  await app.button('Merge').click();
  await app.button('cheap 3 entries').click();
  await expect(app.button('1 filter')).toBeVisible();

  await app.tab('Tags');
  await app.button('Edit cheap').click();
  await app.button('Delete').click();
  await expect(app.sheet()).toContainText('taken off 3 entries');
  await app.button('Delete').click();
  await app.tab('Journal');
  await expectDishes(app, ['Lunch', 'Tiramisu', 'Octopus']);
  await expect(app.button('1 filter')).toBeHidden();
});

test('a delete can be undone from its toast, or later from Recently deleted', async ({
  app,
}) => {
  async function deleteOctopus() {
    await app.button(/^Octopus/).click();
    await app.button('Delete').click();
    await app.sheet().getByRole('button', { name: 'Delete' }).click();
    await expectDishes(app, ['Lunch', 'Tiramisu']);
  }
  await deleteOctopus();
  await app.button('Undo').click();
  await deleteOctopus();

  // The toast would lie over the sheet's rows.
  await app.button('Journal menu').click();
  await app.sheet().waitFor();
  await settled(app.page);
  expect(await app.button('Undo').count()).toBe(0);
  await app.button('Close').click();

  await app.tab('Settings');
  await app.button(/^Recently deleted/).click();
  await expect(app.text(/^Adega · \d+ \w+ \d{4} · 30 days left/)).toBeVisible();
  await app.button('Restore Octopus').click();
  await app.button('Back').click();
  await app.tab('Journal');
  await expectDishes(app, ['Lunch', 'Tiramisu', 'Octopus']);
});

test('a tablet shows the detail beside the list, and places beside the map', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.text('Choose an entry').waitFor();
  await app.button(/^Octopus/).click();
  await expect(app.heading('Octopus')).toBeInViewport();
  await expect(app.field('Search')).toBeInViewport();
  await app.tab('Map');
  await expect(app.button(/^Adega 1 entry/)).toBeInViewport();
  await expect(app.button(/^Adega, best/)).toBeInViewport();
});

test('a date range keeps the meals inside it', async ({ app, page }) => {
  await app.button('Filter and sort').click();
  for (const [end, day] of Object.entries({
    From: '2026-12-11',
    To: '2027-01-10',
  })) {
    await app.button(`${end}: Any date`).click();
    await page.locator('dialog input').fill(day);
    await app.button('OK').click();
  }
  await app.button('Apply').click();
  await expectDishes(app, ['Tiramisu']);
});

test('a long journal scrolls to its first year with few rows mounted', async ({
  app,
  page,
}) => {
  await app.open({ errand: { kind: 'generate', entries: 150, seed: 1 } });
  await app.tab('Journal');
  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await app.text(/ 201[89]$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [200] });
  expect(await app.button(/ stars? /).count()).toBeLessThan(30);
});
