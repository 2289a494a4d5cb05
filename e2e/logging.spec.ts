import { expect, test } from './support/app';
import { photoFile, shownWidths } from './support/photos';
import { settled } from './support/taps';
import { dishesAt, HERE } from './support/places';

test('check 1: a new entry gets a pin, a row and a tag count, and survives a reload', async ({
  app,
  page,
}) => {
  await app.open();
  const photos = [
    await photoFile({ width: 4032, height: 3024, orientation: 6 }),
  ];
  await app.logDish({ dish: 'Laksa', stars: 4, tags: ['spicy'], photos });
  await expect.poll(() => shownWidths(page)).toContain(1536);
  await app.button('Back').click();
  await expect(
    app.button('Laksa in Lisbon, best rating 4 stars'),
  ).toBeVisible();

  await page.reload();
  await expect(
    app.button('Laksa in Lisbon, best rating 4 stars'),
  ).toBeVisible();
  await app.tab('Journal');
  await expect(app.button(/^Laksa.*4 stars/)).toBeVisible();
  await expect.poll(() => shownWidths(page)).toEqual([384]);
  await app.tab('Tags');
  await expect(app.button('spicy 1 entry')).toBeVisible();
});

test('check 3: Save is blocked, and both missing fields are highlighted', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Add entry').click();
  await app.button('Save').click();

  await expect(app.field('Dish name')).toHaveAttribute('aria-invalid', 'true');
  await expect(
    page.getByRole('radiogroup', { name: 'Rating' }),
  ).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a rating.',
    'Enter the name of the dish.',
  ]);
  await app.button('Cancel').click();
  await expect(app.text('No food pinned yet')).toBeVisible();
});

test('taps: three and the dish’s name log it at a saved place', async ({
  app,
}) => {
  await app.open({
    places: [dishesAt('Tasca', HERE, { dish: 'Caldo verde', rating: 2 })],
  });
  const taps = await app.countTaps();
  await app.button('Add entry').click();
  await expect(app.text(/What you have had here/)).toBeVisible();
  await app.page.keyboard.type('Bifana');
  await app.radio('5 stars').click();
  await app.button('Save').click();

  await expect(app.heading('Bifana')).toBeVisible();
  await expect(app.button(/^Tasca/)).toBeVisible();
  expect(await taps()).toBe(3);
});

test('taps: four dishes at one place take at most ten', async ({ app }) => {
  await app.open({ settings: { venues: 'fixed' } });
  const taps = await app.countTaps();
  await app.button('Add entry').click();
  for (const [index, dish] of ['Soup', 'Cod', 'Rice', 'Flan'].entries()) {
    await expect(app.field('Dish name')).toHaveValue('');
    await expect(app.field('Dish name')).toBeFocused();
    await app.page.keyboard.type(dish);
    // The completions push what is below them down.
    await settled(app.page);
    if (index === 0) {
      await app.checkbox('Tasca do Largo').click();
      await expect(app.checkbox('Tasca do Largo')).toBeChecked();
    }
    await app.radio('4 stars').click();
    await app.button(index < 3 ? 'Save and add another' : 'Save').click();
  }
  await expect(app.heading('Flan')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(10);

  await app.button('Back').click();
  await app.button(/^Tasca do Largo, best/).click();
  await expect(app.sheet()).toContainText('4 entries');
});

test('every field is saved, shown and can be edited', async ({ app, page }) => {
  await app.open();
  await app.button('Add entry').click();
  await app.field('Dish name').fill('bibimb');
  await app.button('Bibimbap').click();
  await app.radio('3 stars').click();
  await app.field('Notes').fill('Stone bowl');
  await app.button('Currency: EUR').click();
  await app.field('Search currencies').fill('south korea');
  await app.radio(/^KRW/).click();
  await app.field('Price').fill('9.000');
  await app.button(/^Date and time/).click();
  await page
    .getByRole('dialog')
    .getByLabel('Date and time')
    .fill('2025-04-03T07:30');
  await app.button('OK').click();
  await app.button(/^Use estimate/).click();
  await app.button('Save').click();
  for (const text of [
    '₩9,000',
    '3 Apr 2025',
    'Thursday 07:30',
    'Stone bowl',
    'estimate',
  ]) {
    await expect(app.text(text)).toBeVisible();
  }

  await app.button('Edit').click();
  await app.button('Clear calories').click();
  await app.radio('5 stars').click();
  await app.button('Save').click();
  await expect(page.getByRole('img', { name: '5 stars' })).toBeVisible();
  await expect(app.text('Thursday 07:30')).toBeVisible();
  await expect(app.text('estimate')).toBeHidden();
});

test('photos: an unreadable one is reported, the limit is named, and any can be the cover', async ({
  app,
  page,
}) => {
  const good = await Promise.all(
    [10, 20, 30, 40].map(width => photoFile({ width, height: 10 })),
  );
  const broken = { ...good[0], buffer: Buffer.from('not a picture') };
  await app.open();
  await app.button('Add entry').click();
  await app.pick(app.button('Choose photos'), [
    good[0],
    good[1],
    broken,
    good[2],
    good[3],
  ]);
  await expect(app.text('1 photo could not be read.')).toBeVisible();
  await expect.poll(() => shownWidths(page)).toEqual([10, 20, 30, 40]);

  await app.button(/^Photo 3/).click();
  await app.button('Make it the cover').click();
  await app.button(/^Photo 2/).click();
  await app.button('Remove photo').click();
  await expect.poll(() => shownWidths(page)).toEqual([30, 20, 40]);

  await app.pick(app.button('Choose photos'), [...good, ...good]);
  await expect(
    app.text('An entry can have up to 10 photos. 1 was left out.'),
  ).toBeVisible();
  await app.button('Take photo').click();
  await expect(app.text(/up to 10 photos\.$/)).toBeVisible();
});

test('a denied source is not offered, and with both denied the entry still saves', async ({
  app,
}) => {
  await app.open({ settings: { cameraAllowed: false } });
  await app.button('Add entry').click();
  await expect(app.button(/^(Take photo|Choose photos)$/)).toHaveAccessibleName(
    'Choose photos',
  );
  await app.change({ cameraAllowed: true, photosAllowed: false });
  await expect(app.button(/^(Take photo|Choose photos)$/)).toHaveAccessibleName(
    'Take photo',
  );
  await app.change({ cameraAllowed: false });
  await expect(app.text(/You can save without a photo/)).toBeVisible();

  await app.field('Dish name').fill('Sardines');
  await app.radio('4 stars').click();
  await app.button('Save').click();
  await expect(app.heading('Sardines')).toBeVisible();
});

test('the editor works while the position never comes, and asks for the place', async ({
  app,
}) => {
  await app.open({ settings: { location: 'silent' } });
  await app.button('Add entry').click();
  await app.field('Dish name').fill('Sardines');
  await app.radio('4 stars').click();
  await app.button('Save').click();
  await expect(app.text('Choose where you ate it.')).toBeVisible();
});

test('a library photo fills the date and place, and an old one with no position is not put here', async ({
  app,
}) => {
  const taken = '2025:04:03 16:25:00';
  await app.open({ settings: { venues: 'fixed' } });
  await app.button('Add entry').click();
  await app.button(/^Place: .*Where you are now/).waitFor();
  await app.pick(app.button('Choose photos'), [await photoFile({ taken })]);
  await expect(app.button(/^Date and time: 3 Apr 2025, 16:25/)).toBeVisible();
  await expect(
    app.button(/^Place: Choose a place · The photo does not say/),
  ).toBeVisible();

  await app.pick(app.button('Choose photos'), [
    await photoFile({ taken, position: { lat: 38.7119, lng: -9.1411 } }),
  ]);
  await expect(app.button(/^Place: Padaria Azul/)).toBeVisible();
});
