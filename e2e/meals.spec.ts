import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { photoFile } from './support/photos';
import { dishesAt, HERE, NORTH } from './support/places';

const LUNCH = [
  dishesAt('Adega', HERE, { dish: 'Octopus', kcal: 420 }, { dish: 'Soup' }),
];

test('taps: six priced dishes at a new venue, with company and a tag, take at most 24 and make one card', async ({
  app,
  page,
}) => {
  const dishes = ['Olives', 'Soup', 'Cod', 'Rice', 'Flan', 'Coffee'];
  await app.open({ settings: { venues: 'fixed', accuracy: 65 } });
  const taps = await app.countTaps();
  await app.button('Add entry').click();
  for (const [index, dish] of dishes.entries()) {
    await expect(app.field('Dish name')).toHaveValue('');
    await expect(app.field('Dish name')).toBeFocused();
    await page.keyboard.type(`${dish}\n`);
    await expect(app.field('Price')).toBeFocused();
    await page.keyboard.type(`${index + 1},50`);
    if (index === 0) {
      await app.checkbox('Tasca do Largo').click();
      await app.button(/^With/).click();
      await expect(app.field('Add a name')).toBeFocused();
      await page.keyboard.type('Ana');
      await expectAccessible(page);
      await app.button('Done').click();
      await app.field('Add a tag').click();
      await page.keyboard.type('date night\n');
    } else {
      await app.checkbox('date night').click();
    }
    await app.radio('4 stars').click();
    await app.button(index < 5 ? 'Save and add another' : 'Save').click();
  }
  await expect(app.heading('Coffee')).toBeVisible();
  expect(await taps()).toBe(22);

  await app.button('Back').click();
  await app.tab('Journal');
  const card = page.getByRole('group').filter({ hasText: 'Tasca do Largo' });
  await expect(card).toContainText(
    new RegExp(`€24.00.*with Ana${dishes.join('')}`),
  );
  await expectAccessible(page);
  await app.field('Search').fill('ana date night');
  await expect(app.button(/Tasca do Largo.*4 stars/)).toHaveCount(6);
});

test('the editor shows a whole entry at once, and says where its place and date came from', async ({
  app,
  page,
}) => {
  await app.open({ settings: { venues: 'fixed' } });
  await app.logDish({ dish: 'Soup', tags: ['cheap, spicy'] });
  await app.button('Back').click();
  await app.change({ position: NORTH, accuracy: 400 });
  await app.button('Add entry').click();
  await expect(
    app.button(/^Place: Soup in Lisbon · Same table as “Soup”/),
  ).toBeVisible();
  await expect(app.checkbox('spicy')).not.toBeChecked();

  const tokyo = {
    taken: '2010:04:03 19:30:00',
    position: { lat: 35.6717, lng: 139.765 },
  };
  await app.pick(app.button('Choose photos'), [await photoFile(tokyo)]);
  await app.field('Dish name').fill('Ram');
  await app.button('Ramen').waitFor();
  for (const part of [
    page.getByRole('radiogroup', { name: 'Rating' }),
    app.button(/^Place: .* · Where the photo was taken/),
    app.button(
      /^Date and time: 3 Apr 2010, 19:30 · From the photo · \d+ years ago/,
    ),
    app.button('Currency: JPY'),
    app.field('Add a tag'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  await app.button(/^Photo 1/).click();
  await app.button('Remove photo').click();
  await expect(app.button(/^Date and time: Today/)).toBeVisible();
  await expect(app.button('Currency: EUR')).toBeVisible();
});

test('a draft resumed in another city names its own, and its pin is offered the place under it', async ({
  app,
}) => {
  await app.open({ places: LUNCH, settings: { accuracy: 60 } });
  await app.tab('Journal');
  await app.button('Add entry').click();
  await app.field('Dish name').fill('Prego');
  await app.radio('4 stars').click();
  await app.button('Place: New place in Lisbon · Where you are now').waitFor();
  await app.button('Cancel').click();
  await app.button('Keep as a draft').click();

  await app.change({ position: { lat: 41.1421, lng: -8.6121 } });
  await app.button(/^Prego Draft/).click();
  await expect(
    app.button('Place: New place in Lisbon · Where you began this entry'),
  ).toBeVisible();
  await app.button('Save').click();
  await expect(app.heading('Is it this place?')).toBeVisible();
  await app.button('Adega').click();
  await expect(app.heading('Prego')).toBeVisible();
  await expect(app.button(/^Adega/)).toBeVisible();
});

test('correcting one dish’s place offers to correct its meal', async ({
  app,
  page,
}) => {
  await app.open({ places: LUNCH, settings: { venues: 'fixed' } });
  await app.tab('Journal');
  await app.button(/^Soup/).click();
  await app.button('Edit').click();
  await app.checkbox('Café da Esquina').click();
  await app.button('Save').click();
  await app.button('The whole meal').click();
  await app.button('Back').click();
  await expect(
    page.getByRole('group').filter({ hasText: 'Café da Esquina' }),
  ).toContainText('SoupOctopus');
});

test('taps: once Home is set, one logs there from anywhere', async ({
  app,
}) => {
  await app.open();
  await app.tab('Settings');
  await app.button(/^Set Home/).click();
  await app.button(/^Use this/).click();
  await app.button(/^Home Lisbon/).waitFor();

  await app.change({ position: NORTH });
  await app.tab('Journal');
  await app.button('Add entry').click();
  const taps = await app.countTaps();
  await app.checkbox('Home').click();
  await expect(app.button(/^Place: Home/)).toBeVisible();
  expect(await taps()).toBe(1);
});

test('a person is renamed everywhere, and stays out of Tags', async ({
  app,
  page,
}) => {
  await app.open({ places: LUNCH });
  await app.tab('Journal');
  await app.button(/^Soup/).click();
  await app.button('Edit').click();
  await app.button(/^With/).click();
  await app.field('Add a name').fill('Rui, Anna');
  await app.button('Close').click();
  await app.button('Save').click();
  await app.button('Back').click();

  await app.button('Journal menu').click();
  await app.button(/^People/).click();
  await expectAccessible(page);
  await app.button('Edit Anna').click();
  await app.field('Name').fill('Ana');
  await expectAccessible(page);
  await app.button('Save').click();
  await app.button('Ana 1 entry').click();
  await expect(app.button(/^Soup.*with Ana and Rui/)).toBeVisible();
  await expect(app.button(/^Octopus/)).toBeHidden();
  await app.tab('Tags');
  await app.heading('Tags').waitFor();
  await expect(app.text('Rui')).toBeHidden();
});

test('Hide calories takes them off every screen and keeps them', async ({
  app,
}) => {
  const hide = async hidden => {
    await app.tab('Settings');
    await app.page
      .getByRole('switch', { name: 'Hide calories' })
      .setChecked(hidden);
    await app.tab('Journal');
    await app.button(/^Octopus/).click();
    await app.heading('Octopus').waitFor();
  };
  const calories = app.text(/kcal|calorie/i);
  await app.open({ places: LUNCH, settings: { food: 'fixed' } });
  await hide(true);
  await expect(calories).toHaveCount(0);
  await app.button('Edit').click();
  await app.pick(app.button('Take photo'), [await photoFile()]);
  await app.button('Identify').click();
  await app.text('Burger').waitFor();
  await expect(calories).toHaveCount(0);
  await app.button('Save').click();
  await app.button('Back').click();

  await hide(false);
  await expect(app.text('420 kcal')).toBeVisible();
});

test('an unnamed pin invites a name, the next dish’s venue takes the meal, and one Back leaves it', async ({
  app,
}) => {
  await app.open({ settings: { venues: 'fixed' } });
  await app.logDish({ dish: 'Soup' });
  await app.button(/^Soup in Lisbon/).click();
  await app.button('Name it').click();
  await expect(app.field('Place name')).toHaveValue('Soup in Lisbon');
  await app.button('Close').click();
  await app.button('Back').click();
  await app.button('Add another dish here').click();
  await app.field('Dish name').fill('Flan');
  await app.radio('4 stars').click();
  await app.checkbox('Tasca do Largo').click();
  await app.button('Save').click();
  await app.button('The whole meal').click();
  await app.heading('Flan').waitFor();
  await app.button('Back').click();
  await expect(app.button('Map menu')).toBeVisible();
  await expect(app.button(/best rating|places here/)).toHaveText([
    'Tasca do Largo',
  ]);
});
