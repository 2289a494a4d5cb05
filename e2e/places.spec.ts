import { readFile } from 'node:fs/promises';
import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { dishesAt, HERE, NORTH, THREE_PLACES } from './support/places';

const BACKUP = '__tests__/archive/fixtures/format1/backup.zip';
const PORTO = { lat: 41.1496, lng: -8.611 };
const TRAVELLED = [
  ...THREE_PLACES,
  dishesAt('Santiago', PORTO, {
    dish: 'Francesinha',
    rating: 5,
    tags: ['cheap'],
  }),
  dishesAt('Brasa', { lat: 38.7087, lng: -9.1375 }),
  dishesAt('Septime', { lat: 48.8536, lng: 2.3809 }),
];

async function exported(app, button) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button(button).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('taps: the whole want-to-try list in 2, and its places can be removed together with Undo', async ({
  app,
  page,
}) => {
  await app.open({ places: TRAVELLED });
  const taps = await app.countTaps();
  await app.tab('Places');
  await app.radio('Want to try').click();
  const wishes = app.button(/^(Brasa|Septime)/);
  await expect(wishes).toHaveCount(2);
  expect(await taps()).toBe(2);
  await expectAccessible(page);

  await app.holdToSelect(wishes.first());
  await app.button('Select all').click();
  await app.heading('2 selected').waitFor();
  await app.button('Remove').click();
  await expect(app.text('Nothing to try yet')).toBeVisible();
  await app.button('Undo').click();
  await expect(wishes).toHaveCount(2);
});

test('taps: a tip for another city is saved in 4, or in 3 if it cannot be placed', async ({
  app,
  page,
}) => {
  await app.open({ places: THREE_PLACES });
  let taps = await app.countTaps();
  await app.tab('Places');
  await app.button('Save a place to try').click();
  await expect(app.field('Name or link')).toBeFocused();
  await page.keyboard.type('Bouillon Chartier\n');
  await expect(app.field('Town')).toBeFocused();
  await page.keyboard.type('Paris');
  await app
    .checkbox(/^Bouillon Chartier/)
    .first()
    .click();
  await expectAccessible(page);
  await app.button('Save').click();
  await expect(app.heading('Paris')).toBeVisible();
  await expect(app.button(/^Bouillon Chartier/)).toBeVisible();
  expect(await taps()).toBe(4);

  await page.reload();
  taps = await app.countTaps();
  await app.tab('Places');
  await app.button('Save a place to try').click();
  await app.field('Name or link').fill('Chez Zzyzx https://zzyzx.example/menu');
  await app.button('Save').click();
  await expect(app.heading('Not on the map yet')).toBeVisible();
  expect(await taps()).toBe(3);
  await app.button(/^Chez Zzyzx/).click();
  await app.button(/^zzyzx.example/).click();
  await expect(app.text(/https:\/\/zzyzx.example\/menu/)).toBeVisible();
  await expectAccessible(page);

  await app.button('Remove').click();
  await app.tab('Settings');
  await app.button(/^Recently deleted/).click();
  await app.button('Restore Chez Zzyzx').click();
  await app.button('Back').click();
  await app.tab('Places');
  await expect(app.button(/^Chez Zzyzx/)).toBeVisible();
});

test('taps: the best of a city is exported as text in 5, after being shown', async ({
  app,
  page,
}) => {
  await app.open({ places: TRAVELLED });
  const taps = await app.countTaps();
  await app.tab('Places');
  await app.radio('Favourites').click();
  await app.button(/^Lisbon 2 places/).click();
  await expect(app.button(/, best rating/)).toHaveCount(2);
  await expectAccessible(page);
  await app.button('Export this list').click();
  await expect(app.checkbox(/^Adega.*Order: Octopus/)).toBeChecked();
  await expectAccessible(page);
  expect(await exported(app, 'Export 2 places')).toMatch(
    /^My favourites in Lisbon\n\nAdega, Lisbon · ★ 5.0\nOrder: Octopus\nhttps:.*38.710700,-9.139500\n\nCantina/,
  );
  expect(await taps()).toBe(5);
});

test('a list that is longer than its first page is exported whole', async ({
  app,
}) => {
  const names = Array.from({ length: 70 }, (_, index) => `Tasca ${index}`);
  await app.open({
    places: names.map((name, index) =>
      dishesAt(name, { ...NORTH, lng: NORTH.lng - index / 5000 }),
    ),
  });
  await app.tab('Places');
  await app.radio('Want to try').click();
  await app.button(/^Lisbon 70 places/).click();
  await app.button('Export this list').click();
  const text = await exported(app, 'Export 70 places');
  expect(text.match(/^Tasca \d+/gm).sort()).toEqual(names.sort());
});

test('notes and dropped pins are exported only once they are ticked', async ({
  app,
}) => {
  await app.open({
    settings: { venues: 'empty' },
    places: [
      dishesAt('Balcão', NORTH, { dish: 'Lunch', notes: 'Rude waiter' }),
    ],
  });
  await app.button('Add entry').click();
  await app.button(/^Place: New place/).waitFor();
  await app.field('Dish name').fill('Granny’s stew');
  await app.radio('4 stars').click();
  await app.button('Save').click();
  await app.heading('Granny’s stew').waitFor();
  await app.button('Back').click();
  await app.tab('Journal');
  await app.button('Journal menu').click();
  await app.button(/^Export this list/).click();
  expect(await exported(app, 'Export 1 entry')).not.toMatch(/Granny|Rude/);
  await app.checkbox(/^Your notes/).click();
  await app.checkbox(/^Dropped pins/).click();
  await app.radio('Spreadsheet').click();
  expect(await exported(app, 'Export 2 entries')).toMatch(
    /Granny[^]*Rude waiter/,
  );
});

test('the map finds a city and a place, names its pins, and leads to matches out of view', async ({
  app,
  page,
}) => {
  await app.open({ places: TRAVELLED });
  await expect(app.button(/^Adega, best/)).toHaveText('Adega');
  await app.checkbox('cheap').click();
  await expect(app.text('3 places match')).toBeVisible();
  await app.button('1 out of view').click();
  await expect(app.button(/^Santiago, best/)).toBeInViewport();

  await app.button('Tonight').click();
  await expect(app.button(/^In Porto/)).toBeVisible();
  await expect(app.text(/^\d+ m$/)).toBeVisible();
  await app.button('Back').click();

  await app.checkbox('Want to try').click();
  await expect(app.text('No places match')).toBeVisible();
  await app.field('Search the map').fill('paris');
  await expectAccessible(page);
  await app.button(/^Paris France/).click();
  await expect(app.button('Septime, want to try')).toBeInViewport();

  await app.field('Search the map').fill('octo');
  await app.button(/^Adega 1 entry/).click();
  await app.checkbox('Favourite').click();
  // A click fails if anything covers the pin.
  await app.button('Adega, best rating 5 stars, favourite').click();
  await app.button('Add a dish').click();
  await expect(app.button(/^Place: Adega/)).toBeVisible();
});

test('a place gathers its dishes, totals its visits, and has its note one tap from editing', async ({
  app,
}) => {
  const dishes = [
    { dish: 'Rigatoni', rating: 5, daysAgo: 9, price: 14 },
    { dish: 'Caesar salad', rating: 1, daysAgo: 9, price: 7.5 },
    { dish: 'Rigatoni', rating: 5, daysAgo: 3, price: 14 },
  ];
  await app.open({ places: [dishesAt('Cais', HERE, ...dishes)] });
  await app.tab('Places');
  await app.button(/^Cais/).click();
  const under = title => app.heading(title).locator('..').getByRole('button');
  await expect(under('Order again')).toHaveText([/^Rigatonihad twice/]);
  await expect(under('Skip')).toHaveText(['Caesar salad']);
  await expect(app.text('€21.50')).toBeVisible();

  await app.button(/^Add a note/).click();
  await app.field('Notes').fill('Book at www.cais.example.');
  await app.button('Save').click();
  await app.page.getByRole('link', { name: 'www.cais.example' }).click();
  await expect(app.text(/https:\/\/www.cais.example$/)).toBeVisible();
});

test('the first launch offers Import and Restore', async ({ app }) => {
  await app.open();
  await expect(app.button('Import a list')).toBeVisible();
  await app.pick(app.button('Restore your journal'), BACKUP);
  await app
    .sheet()
    .getByRole('button', { name: /^Restore/ })
    .click();
  await expect(app.text(/^Restored \d+ entries and \d+ photos$/)).toBeVisible();
  await expect(
    app.button(/, best rating|places here/).first(),
  ).toBeInViewport();
});
