import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { dishesAt, HERE } from './support/places';

const TODAY = '2026-06-15';
const on = (day, dish) => ({
  dish,
  daysAgo: (Date.parse(TODAY) - Date.parse(day)) / 86_400_000,
});

test.use({ startsAt: `${TODAY}T12:00Z` });

test.beforeEach(async ({ app }) => {
  await app.open({
    places: [
      dishesAt(
        'Adega',
        HERE,
        on('2026-06-10', 'Sardines'),
        on('2026-06-02', 'Snails'),
        on('2025-06-15', 'Octopus'),
        on('2023-03-04', 'Lamprey'),
      ),
    ],
  });
  await app.tab('Journal');
});

test('taps: any month of any year is three away, in the list and the grid', async ({
  app,
  page,
}) => {
  await expect(app.heading('June 2026 2 dishes')).toBeVisible();
  const taps = await app.countTaps();
  await app.button('June 2026').click();
  await app.checkbox('2023').click();
  await expect(app.button('April None')).toBeDisabled();
  await expectAccessible(page);
  await app.button('March 1 dish').click();
  await expect(app.button(/ stars/)).toHaveText([/^Lamprey/]);
  expect(await taps()).toBe(3);

  await app.button('Show as a photo grid').click();
  await app.button('Forward to June 2025').click();
  await expect(app.heading('June 2025 1 dish')).toBeVisible();
  await expectAccessible(page);
  await app.button('Latest').click();
  await expect(app.button(/ stars/)).toHaveCount(4);
});

test('"A year ago today" opens its dish, and can be dismissed, turned off and on again', async ({
  app,
  page,
}) => {
  const card = app.button(/^Octopus A year ago today/);
  await card.click();
  await expect(app.heading('Octopus')).toBeVisible();
  await app.button('Back').click();
  await app.button('Dismiss a year ago today').click();
  await expect(card).toBeHidden();
  await app.button('Turn off').click();

  await app.tab('Settings');
  const setting = page.getByRole('switch', { name: 'A year ago today' });
  await expect(setting).not.toBeChecked();
  await setting.click();
  await app.tab('Journal');
  await expect(card).toBeVisible();
});
