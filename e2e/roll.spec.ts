import { FIXED_VENUES } from '../dev/fakes/placeSearch';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { holdPictures, photoFile } from './support/photos';
import { dishesAt, NORTH } from './support/places';

const settings = { food: 'fixed', venues: 'fixed' };
const [TASCA, CAFE] = FIXED_VENUES;

/** Taken so many minutes after noon on 1 March 2026. */
const shot = (minutes, position) =>
  photoFile({
    width: 64,
    height: 48,
    taken: new Date(Date.UTC(2026, 2, 1, 12, minutes))
      .toISOString()
      .slice(0, 19),
    position,
  });
const DAY = 24 * 60;
const oneADay = days =>
  Array.from({ length: days }, (_, day) => shot(day * DAY, TASCA));

async function addFromPhotos(app, photos) {
  await app.fromMapMenu('Add from photos');
  await app.pick(app.button('Choose photos'), await Promise.all(photos));
}

function meal(app, name) {
  const card = app.page.getByRole('group', {
    name: new RegExp(`^(?!Meal).*${name}`),
  });
  return {
    card,
    tap: button => card.getByRole('button', { name: button }).click(),
    rate: stars => card.getByRole('radio', { name: `${stars} stars` }).click(),
  };
}

test('taps: twelve photos of four meals become four rated entries in at most ten', async ({
  app,
  page,
}) => {
  await app.open({ settings, places: [dishesAt('Balcão', NORTH)] });
  const places = [...FIXED_VENUES, { name: 'Balcão', ...NORTH }];
  await addFromPhotos(
    app,
    [0, 10, 40].flatMap(minutes =>
      places.map((place, day) => shot(day * DAY + minutes, place)),
    ),
  );
  const taps = await app.countTaps();
  for (const day of [1, 2, 3, 4]) {
    await meal(app, `${day} Mar`).rate(day + 1);
  }
  await app.button('Save 4 entries').click();

  for (const [day, { name }] of places.entries()) {
    const entry = page
      .getByRole('button')
      .filter({ hasText: name })
      .filter({ hasText: 'Burger' });
    await expect(entry).toContainText(`${day + 1} Mar 2026`);
    await expect(entry).toHaveAccessibleName(new RegExp(`${day + 2} stars`));
  }
  expect(await taps()).toBe(5);
  await expect(app.text('Meals from your photos')).toBeHidden();
});

test('meals can be split, joined, skipped and brought back', async ({
  app,
  page,
}) => {
  await app.open({ settings });
  await addFromPhotos(app, [shot(0, TASCA), shot(20, TASCA), shot(DAY, CAFE)]);
  await meal(app, '1 Mar').tap('2 photos');
  await app.checkbox('Photo 2').click();
  await expectAccessible(page);
  await app.button('Split off').click();
  await expect(app.button(`Place: ${TASCA.name} · Lisbon`)).toHaveCount(1);
  await meal(app, '12:20').rate(2);
  await meal(app, '2 Mar').rate(5);

  await meal(app, '12:20').tap('Split, join or skip');
  await expectAccessible(page);
  await app.button(/^Join with the one below/).click();
  await expect(app.sheet()).toContainText('different times and places');
  await app.button('Keep 5 stars').click();
  await expect(meal(app, '12:20').card.getByLabel('5 stars')).toBeChecked();
  await app.button('Undo').click();
  await expect(meal(app, '12:20').card.getByLabel('2 stars')).toBeChecked();
  await expect(meal(app, '2 Mar').card.getByLabel('5 stars')).toBeChecked();

  await meal(app, '1 Mar.*12:00').tap('Split, join or skip');
  await app.button(/^Skip/).click();
  await expect(app.button('Save 2 entries')).toBeEnabled();
  await expectAccessible(page);
  await app.button('Bring back').click();
  await expect(app.button('Save 2 of 3')).toBeEnabled();

  await app.button('Photos menu').click();
  await expectAccessible(page);
  await app.button('Discard them all').click();
  await app.button('Discard').click();
  await app.button('Choose photos').waitFor();
  await expectAccessible(page);
});

test('taps: a meal is rated in one, and the batch tagged; only estimates that were on screen are saved', async ({
  app,
  page,
}) => {
  await app.open({ settings });
  await addFromPhotos(
    app,
    Array.from({ length: 10 }, (_, minutes) => shot(minutes, TASCA)),
  );
  await app.button('10 photos').click();
  await app.button('Make each photo an entry').click();
  await app.button('Tag them all').click();
  await app.field('Add a tag').fill('Lisbon 2026');
  await expectAccessible(page);
  await app.button('Done').click();
  await expect(meal(app, '12:03').card).toContainText('540 kcal (estimate)');
  const taps = await app.countTaps();
  await page
    .getByRole('radiogroup', { name: 'Rate all 10' })
    .getByLabel('4 stars')
    .click();
  await app.button('Save 10 entries').click();
  expect(await taps()).toBe(2);

  await app.heading('Journal').waitFor();
  await app
    .button(/^Burger/)
    .first()
    .click();
  await expect(app.text('Lisbon 2026')).toBeVisible();
  await expect(app.text('540 kcal')).toBeVisible();
  await app.button('Back').click();
  await app
    .button(/^Burger/)
    .last()
    .click();
  await app.button('Directions').waitFor();
  await expect(app.text('540 kcal')).toBeHidden();
});

test('a name for an unlisted spot is offered to the other meals there', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 760 });
  await app.open({ settings });
  await addFromPhotos(app, [shot(0, NORTH), shot(5, NORTH), shot(DAY, NORTH)]);
  await app.button('2 photos').click();
  await app.button('Make each photo an entry').click();
  await app.button('Save 0 of 3').waitFor();
  await app.button('Place: New place in Lisbon').first().click();
  await app.button(/Drop pin here/).click();
  await app.field('Place name').fill('Stall');
  await app.button('Use this pin').click();
  await expect(app.sheet()).toContainText('1 other meal');
  await app.button('Cancel').click();
  await app.button('Also at Stall?').click();
  await expect(app.button('Place: Stall · Lisbon')).toHaveCount(2);
});

test('a photo that says nothing is saved only once its dish, place and date are given', async ({
  app,
  page,
}) => {
  await app.open({ settings: { ...settings, food: 'unsure' } });
  const broken = {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('no picture'),
  };
  await addFromPhotos(app, [photoFile(), broken, photoFile()]);
  await expect(
    app.text(
      '1 photo was already here or in your journal. 1 photo could not be read.',
    ),
  ).toBeVisible();
  await app.radio('5 stars').click();
  await expect(
    app.text('Still needs a name, a place and a date.'),
  ).toBeVisible();

  await expect(app.button(/^Use /)).toHaveCount(3);
  await app.button('Use Bagel').click();
  await app.button(/^Bagel/).click();
  await expect(app.field('Dish name')).toBeFocused();
  await page.keyboard.type('Nan’s soup');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await app.button('Choose a place').click();
  await app.button(new RegExp(`^${CAFE.name}`)).click();
  await expect(app.text('Still needs a date.')).toBeVisible();
  await expect(app.button('Save 0 of 1')).toBeDisabled();

  await app.button('Set the date').click();
  await app.field('Date and time').fill('2026-02-14T19:30');
  await app.button('OK').click();
  await app.button('Save 1 entry').click();
  await app.heading('Journal').waitFor();
  await expect(app.button(/^Nan’s soup/)).toContainText(
    new RegExp(`${CAFE.name}.*14 Feb 2026`),
  );
});

test('a roll outlives a kill and a full disk, and waits as one row in the Journal', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open({ settings });
  await addFromPhotos(app, oneADay(30));
  await meal(app, '· 1 Mar').rate(4);
  await meal(app, '· 1 Mar').tap('Burger');
  await app.field('Dish name').fill('Prego');
  await app.button('Done').click();
  await meal(app, 'Prego').card.waitFor();
  await page.reload();

  await app.tab('Journal');
  await app.button(/^Meals from your photos/).click();
  await app.button('Save 1 of 30').waitFor({ timeout: 90_000 });
  expect(await page.getByRole('radiogroup').count()).toBeLessThan(20);

  await app.change({ diskFull: true });
  await app.button('Save 1 of 30').click();
  await expect(app.text(/out of storage/)).toBeVisible();
  await app.change({ diskFull: false });
  await app.button('Save 1 of 30').click();
  await app.button('Save 0 of 29').waitFor();
  await app.button('Back').click();
  await expect(app.text('29 dishes to review')).toBeVisible();
  await expect(app.button(/^Prego/)).toBeVisible();
});

test('200 photos show their progress, and stopping keeps the meals so far', async ({
  app,
  page,
}) => {
  await app.open({ settings });
  const release = await holdPictures(page, 10);
  await addFromPhotos(app, oneADay(200));
  await meal(app, '· 1 Mar').card.waitFor({ timeout: 90_000 });
  await expect(app.text(/^\d+ of 200 photos/)).toBeVisible();
  await app.button('Stop').click();
  await release();
  const report = await app.text(/^You stopped/).textContent();
  const kept = 200 - Number(/\d+/.exec(report));
  await expect(app.button(`Save 0 of ${kept}`)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
});
