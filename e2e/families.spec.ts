import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { dishesAt, HERE, NORTH } from './support/places';

const TOKYO = { lat: 35.6812, lng: 139.7671 };

const expectRanking = (app, dishes) =>
  expect(app.button(/^\d+ .* stars/)).toHaveText(
    dishes.map((dish, index) => new RegExp(`^${index + 1}${dish}`)),
  );

test.beforeEach(async ({ app }) => {
  await app.open({
    places: [
      dishesAt('Ichiran', TOKYO, {
        dish: '豚骨ラーメン',
        rating: 5,
        daysAgo: 400,
      }),
      dishesAt(
        'Afuri',
        HERE,
        { dish: 'Miso ramen', rating: 5, daysAgo: 30 },
        { dish: 'Shio ramen', rating: 3, daysAgo: 20 },
      ),
      dishesAt('Balcão', NORTH, {
        dish: 'No. 14',
        daysAgo: 2,
        notes: 'Their take on ramen',
      }),
    ],
  });
  await app.tab('Journal');
});

test('a family is ranked by answers and by hand, and narrowed to near me', async ({
  app,
  page,
}) => {
  await app.radio('Dishes').click();
  await expect(app.button('Ramen 3 dishes 5 stars Miso ramen')).toBeVisible();
  await expectAccessible(page);
  await app.button(/^Ramen 3 dishes/).click();
  await expect(app.text('3 dishes at 2 places')).toBeVisible();
  await expectAccessible(page);

  await app.button('Which was better?').click();
  await expectAccessible(page);
  await app.sheet().getByRole('button', { name: '豚骨ラーメン' }).click();
  await expectRanking(app, ['豚骨ラーメン', 'Miso ramen', 'Shio ramen']);
  await expect(app.button('Which was better?')).toBeHidden();
  await expect(app.button('Directions to Ichiran')).toBeVisible();

  await app.checkbox('Near me').click();
  await expectRanking(app, ['Miso ramen', 'Shio ramen']);
  await expect(app.button('Directions to Afuri')).toBeVisible();
  await app.checkbox('Tokyo').click();
  await expectRanking(app, ['豚骨ラーメン']);
  await app.checkbox('Tokyo').click();

  await app.button('Change the order').click();
  await expect(app.button('Move Miso ramen down')).toBeHidden();
  await app.button('Move Miso ramen up').click();
  await app.button('Done').click();
  await app.button(/^2 豚骨ラーメン/).click();
  await expect(app.text('Your 2nd best ramen, of 3')).toBeVisible();
});

test('taps: ranking is offered after saving, and adds none to logging', async ({
  app,
}) => {
  const taps = await app.countTaps();
  await app.logDish({ dish: 'Tsukemen', stars: 3 });
  expect(await taps()).toBe(3);
  await expect(app.text('Your joint 3rd best ramen, of 4')).toBeVisible();
  await app.button('Which was better?').click();
  await app.sheet().getByRole('button', { name: 'Shio ramen' }).click();
  await expect(app.text('Your 4th best ramen, of 4')).toBeVisible();

  await app.button('Undo').click();
  await app.sheet().getByRole('button', { name: 'Tsukemen' }).click();
  await expect(app.text('Your 3rd best ramen, of 4')).toBeVisible();
});

test('a search finds a family in any script, says why, and narrows to it', async ({
  app,
  page,
}) => {
  await app.field('Search').fill('ramen');
  await expect(app.text('4 matches')).toBeVisible();
  await expect(app.button(/^豚骨ラーメン/)).toContainText('A kind of ramen');
  await expectAccessible(page);

  await app.button(/^No. 14/).click();
  await app.button(/^What kind of dish/).click();
  await app.field('Find a kind of dish').fill('うどん');
  await expectAccessible(page);
  await app.radio(/^Udon/).click();
  await expect(app.text('Your only udon so far')).toBeVisible();
  await app.button('Back').click();

  await app.button('Only ramen').click();
  await expect(app.text('3 matches')).toBeVisible();
  await app.button('Your best ramen').click();
  await expect(app.heading('Your best ramen')).toBeVisible();
});

test('either end of the date filter is cleared alone', async ({
  app,
  page,
}) => {
  await app.button('Filter and sort').click();
  for (const [end, day] of [
    ['From', '2001-02-03'],
    ['To', '2002-03-04'],
  ]) {
    await app.button(`${end}: Any date`).click();
    await page.locator('input[type=date]').fill(day);
    await app.button('OK').click();
  }
  await app.button('Clear To').click();
  await app.button('Apply').click();
  await expect(app.text(/^from .*2001$/)).toBeVisible();
  await expect(app.text('4 matches')).toBeVisible();
});
