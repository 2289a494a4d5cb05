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

test('a spreadsheet is matched, asked about and reviewed, and going back loses nothing', async ({
  app,
  page,
}) => {
  await app.open();
  await chooseFile(app, SHEET);
  await expect(app.button('RESTAURANT: Place name')).toBeVisible();
  await expectAccessible(page);
  await app.button('Best bit: Leave out').click();
  await expectAccessible(page);
  await app.radio('Dish').click();
  await app.button('Continue').click();

  await app.radio('Day first: 3 April 2025').click();
  await expect(app.button('Continue')).toBeDisabled();
  await app.radio('Out of 10').click();
  await expectAccessible(page);
  await app.button('Continue').click();

  await expect(app.checkbox(/^Tile Museum/)).not.toBeChecked();
  await app.field('Dish name for 1 meal without one').fill('Lunch');
  await expect(app.button(/^Date for 1 meal without one/)).toBeVisible();
  await expectAccessible(page);

  await app.checkbox(/^Tile Museum/).click();
  await app.button('Back').click();
  await expect(app.radio('Out of 10')).toBeChecked();
  await app.button('Back').click();
  await expect(app.button('Best bit: Dish')).toBeVisible();
  await app.button('Continue').click();
  await expect(app.radio('Out of 10')).toBeChecked();
  await app.button('Continue').click();
  await app.button('Import 3 rows').click();
  await expect(app.button('Undo')).toBeVisible();
  await expectAccessible(page);
  await app.button('Done').click();

  await app.tab('Journal');
  await expect(app.button(/Prawns.*4 stars.*3 Apr/)).toBeVisible();
  await expect(app.button(/Lunch.*O Trevo/)).toBeVisible();
});

test('importing twice adds nothing, and an import can be undone and restored', async ({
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

  await app.tab('Settings');
  await app.button(/^Recently deleted/).click();
  await expectAccessible(page);
  await app.button('Restore organic-maps.kmz').click();
  await expect(app.text('Nothing deleted')).toBeVisible();
  await app.button('Back').click();
  await app.tab('Tags');
  await expect(app.button('Edit Food')).toBeVisible();
});

test('a workbook’s sheet is chosen, and a corrected row updates its entry', async ({
  app,
  page,
}) => {
  await app.open();
  await chooseFile(app, fixture('workbook.xlsx'));
  await expect(app.checkbox(/^Summary/)).not.toBeChecked();
  await app.checkbox(/^To try/).click();
  await expectAccessible(page);
  await app.button('Continue').click();
  await expect(app.button('Dish: Dish')).toBeVisible();
  await app.button('Continue').click();
  await expect(app.checkbox(/^O Trevo.*€3.30.*Portugal/s)).toBeChecked();
  await app.button('Import 3 rows').click();
  await app.button('Done').click();

  const rows =
    'Name,Dish,Price,Date,Lat,Lng\nO Trevo,Bifana,4.50,2025-05-04,38.7109,-9.14301\nGazela,Hot dog,4,2025-05-06,41.14,-8.6\n';
  await chooseFile(app, textFile('Later.csv', rows));
  await app.button('Continue').click();
  await app.radio('3 stars').click();
  await expectAccessible(page);
  await app.button('Continue').click();
  await expect(
    app.checkbox(/Changed.*was €3.30, and becomes €4.50/s),
  ).toBeChecked();
  await app.button('Import 2 rows').click();
  await app.button('Done').click();
  await app.tab('Journal');
  await expect(app.button(/Hot dog.*3 stars/)).toBeVisible();
  await app.button(/Bifana.*4 stars/).click();
  await expect(app.text('€4.50').first()).toBeVisible();
});

test('a pasted list gets its town and a guess, and a meal waits on its tip', async ({
  app,
  page,
}) => {
  await app.open({ settings: { venues: 'fixed' } });
  await app.tab('Places');
  await app.button('Places menu').click();
  await app.button(/^Paste a list/).click();
  await app
    .field('Your list')
    .fill('1. Padaria Azul – the buns\n2. Tasca do Largo 5/5');
  await expectAccessible(page);
  await app.button('Back').click();
  await app.button('Cancel').click();
  await app.button('Continue').click();
  await app.field('Town').fill('Lisbn');
  await app.button('Continue').click();
  await expect(app.text(/no town called Lisbn/)).toBeVisible();
  await app.field('Town').fill('Lisbon');
  await app.button('Continue').click();

  await app.button('Yes to all 2 with one guess').click();
  await app.button('Wrong place for Padaria Azul').click();
  await app.button('Wrong place for Tasca do Largo').click();
  await expectAccessible(page);
  await app.button(/^Is it Padaria Azul.*Portugal/).click();
  await app.button('Back').click();
  await app.button('Continue').click();
  await expect(app.checkbox(/Matched to Padaria Azul/)).toBeChecked();
  await app.button('Import 2 rows').click();

  await app.button('See what is not on the map').click();
  await app.button(/Tasca do Largo.*1 meal waiting/).click();
  await expect(app.heading('1 meal waiting')).toBeVisible();
  await expectAccessible(page);
  await app.button('Put it on the map').click();
  await app.button(/^Tasca do Largo.*Rua do Exemplo/).click();
  await expect(app.text('Tasca do Largo is on your map')).toBeVisible();
  await page.reload();
  await app.tab('Journal');
  await expect(app.button(/Meal.*Tasca do Largo/)).toBeVisible();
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
