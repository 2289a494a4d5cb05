import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { dishesAt, NORTH, THREE_PLACES } from './support/places';

/** The page times the pause itself, so a busy machine cannot stretch it into two separate taps. */
async function doubleTap(control) {
  await control.hover();
  await control.evaluate(async element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    const tap = () =>
      document
        .elementFromPoint(clientX, clientY)
        .dispatchEvent(
          new MouseEvent('click', { bubbles: true, clientX, clientY }),
        );
    tap();
    await new Promise(resolve => setTimeout(resolve, 150));
    tap();
  });
}

test('taps: retagging 30 search results takes at most six, and one undoes it', async ({
  app,
  page,
}) => {
  const bowls = Array.from({ length: 30 }, (_, index) => ({
    dish: `Ramen ${index}`,
    daysAgo: index + 1,
    tags: ['soup'],
  }));
  await app.open({
    places: [...THREE_PLACES, dishesAt('Bar', NORTH, ...bowls)],
  });
  await app.tab('Journal');
  const taps = await app.countTaps();
  await app.field('Search').click();
  await page.keyboard.type('ramen');
  await app.button('Select all').click();
  await expect(app.heading('30 selected')).toBeVisible();
  await expectAccessible(page);
  await app.button('Tag').click();
  await app.checkbox('soup · 30').click();
  await app.field('Add a tag').click();
  await page.keyboard.type('noodles');
  await expectAccessible(page);
  await app.button('Apply').click();
  await expect(app.text('Tags changed on 30 entries')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(6);

  await expect(app.button(/^Ramen 0 /)).toContainText(/ · noodles$/);
  await app.button('Undo').click();
  await expect(app.button(/^Ramen 0 /)).toContainText(/ · soup$/);
});

test('entries picked by a long press or the menu are moved, redated and deleted', async ({
  app,
}) => {
  await app.open({ places: THREE_PLACES, settings: { venues: 'fixed' } });
  await app.tab('Journal');
  await app.holdToSelect(app.button(/^Lunch/));
  await app.checkbox(/^Tiramisu/).click();
  await app.button('Move').click();
  await app
    .button(/^Padaria Azul/)
    .last()
    .click();
  await expect(app.text('2 entries moved to Padaria Azul')).toBeVisible();

  await app.button('Journal menu').click();
  await app.button(/^Select entries/).click();
  await expect(app.button('Delete')).toBeDisabled();
  await app.button('Select all').click();
  await app.button('Date').click();
  await app.sheet().getByLabel('New date').fill('2025-04-03');
  await app.button('OK').click();

  await app.holdToSelect(app.button(/^Padaria Azul Lunch · 3 Apr 2025/));
  await app.button('Delete').click();
  await expect(app.heading('Delete 2 entries?')).toBeVisible();
  await app.button('Delete').click();
  await expect(app.button(/ stars/)).toHaveText([/^Octopus/]);

  await app.tab('Settings');
  await app.button(/^Recently deleted/).click();
  await app.button('Restore 2 entries').click();
  await expect(app.text('Nothing deleted')).toBeVisible();
});

test('selecting from the menu keeps the search', async ({ app }) => {
  await app.open({ places: THREE_PLACES });
  await app.tab('Journal');
  await app.field('Search').fill('octopus');
  await app.text('1 match').waitFor();
  await app.button('Journal menu').click();
  await app.button(/^Select entries/).click();
  await app.button('Select all').click();
  await expect(app.heading('1 selected')).toBeVisible();
});

test('a double tap is one action, on Delete and on Restore', async ({
  app,
  page,
}) => {
  await app.open({ places: THREE_PLACES });
  await app.tab('Journal');
  for (const dish of [/^Lunch/, /^Tiramisu/]) {
    await app.button(dish).click();
    await app.button('Delete').click();
    await doubleTap(app.sheet().getByRole('button', { name: 'Delete' }));
    expect(await page.getByText('The maps app opens').count()).toBe(0);
    await expect(app.heading('Journal')).toBeVisible();
  }

  await app.tab('Settings');
  await app.button(/^Recently deleted/).click();
  await doubleTap(app.button('Restore Tiramisu'));
  await app.button('Back').click();
  await app.tab('Journal');
  await expect(app.button(/ stars/)).toHaveCount(2);
  await expect(app.button(/^Tiramisu/)).toBeVisible();
});
