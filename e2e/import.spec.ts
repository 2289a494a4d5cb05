import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';

const fixture = name => `__tests__/import/fixtures/${name}`;
const textFile = (name, text) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

const SHEET = textFile(
  'Meals.csv',
  `Our meals;;;;;

RESTAURANT;Best bit;Score;Date;Lat;Lng
Ramiro;Prawns;8;03/04/2025;38,7202;-9,1357
O Trevo;;6;;38,7109;-9,1430
Tile Museum;;;;38,7248;-9,1137
`,
);

async function chooseFile(app, file) {
  await app.tab('Settings');
  await app.button(/^Import/).click();
  await app.pick(app.button('Choose a file'), file);
}

test('a spreadsheet is matched, asked about, reviewed and imported', async ({
  app,
  page,
}) => {
  await app.open();
  await chooseFile(app, SHEET);
  await expect(app.button('RESTAURANT: Place name')).toBeVisible();
  await expectAccessible(page);
  await app.button('Best bit: Leave out').click();
  await app.radio('Dish').click();
  await app.button('Continue').click();

  await app.radio('Day first: 3 April 2025').click();
  await expect(app.button('Continue')).toBeDisabled();
  await app.radio('Out of 10').click();
  await expectAccessible(page);
  await app.button('Continue').click();

  await expect(app.checkbox(/^Tile Museum/)).not.toBeChecked();
  await app.field('Dish name for 1 entry without one').fill('Lunch');
  await expect(app.button(/^Date for 1 entry without one/)).toBeVisible();
  await expectAccessible(page);
  await app.button('Import 2 rows').click();
  await expect(app.button('Undo')).toBeVisible();
  await expectAccessible(page);
  await app.button('Done').click();

  await app.tab('Journal');
  await expect(app.button(/Prawns.*4 stars.*3 Apr/)).toBeVisible();
  await expect(app.button(/Lunch.*O Trevo/)).toBeVisible();
});

test('importing twice adds nothing, and an import can be undone', async ({
  app,
  page,
}) => {
  await app.open();
  await chooseFile(app, fixture('organic-maps.kmz'));
  await app.button('Import 1 row').click();
  await app.button('Done').click();
  await app.tab('Tags');
  await expect(app.button('Edit Food')).toBeVisible();

  await chooseFile(app, fixture('organic-maps.kmz'));
  await expect(app.button('Nothing to import')).toBeDisabled();
  await app.button('Back').click();
  await expectAccessible(page);
  await app.button('Undo organic-maps.kmz').click();
  await app.button('Undo import').click();
  await expect(app.text('Import undone')).toBeVisible();
  await app.button('Back').click();
  await app.tab('Map');
  await expect(app.text('No food pinned yet')).toBeVisible();
});

test('a wrong file and a full disk each say why, and lose nothing', async ({
  app,
}) => {
  await app.open();
  await chooseFile(app, textFile('letter.txt', 'Dear all, hello.'));
  await expect(app.text(/isn’t a kind of file/)).toBeVisible();

  await app.pick(
    app.button('Choose a file'),
    fixture('google-reviews-old.json'),
  );
  await app.checkbox(/^O Trevo/).click();
  await app.change({ diskFull: true });
  await app.button('Import 1 row').click();
  await expect(app.text(/out of storage/)).toBeVisible();
  await app.change({ diskFull: false });
  await app.button('Import 1 row').click();
  await expect(app.heading('Imported')).toBeVisible();
});
