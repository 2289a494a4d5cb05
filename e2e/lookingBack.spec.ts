import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';

test('the sample journal can be looked back on by trip, figure and year', async ({
  app,
}) => {
  const menu = async item => {
    await app.button('Trip menu').click();
    await app.button(item).click();
  };
  await app.open({ errand: { kind: 'sample' }, settings: { airplane: true } });
  await app.tab('Journal');
  await app.radio('Trips').click();
  await app.button(/^Rome and Bologna/).click();
  await app.heading('The best of it').waitFor();
  await app
    .button(/places here/)
    .first()
    .click();
  await app
    .button(/best rating/)
    .first()
    .waitFor();
  await expectAccessible(app.page);

  await menu('Rename');
  await expect(app.field('Trip name')).toBeFocused();
  await app.field('Trip name').fill('Spring in Italy');
  await app.button('Save').click();
  await expect(app.heading('Spring in Italy')).toBeVisible();
  await menu(/^Join to the next/);
  await expect(app.button('10 dishes')).toBeHidden();
  await app.button('Undo').click();
  await expect(app.button('10 dishes')).toBeVisible();
  await menu(/^This was not a trip/);
  await app.checkbox('1 dismissed').click();
  await app.button(/^Spring in Italy/).click();
  await menu(/^Show among/);
  await app.button('Back').click();
  await expect(app.button(/^Tokyo and Osaka/)).toBeVisible();

  await app.button('Insights').click();
  await app.checkbox('Rome').click();
  await app
    .button(/^Area with/)
    .first()
    .waitFor();
  await expectAccessible(app.page);
  await app
    .button(/^Area with/)
    .first()
    .click();
  await expect(app.button(/ stars /).first()).toContainText('Rome');
  await app.button('Back').click();
  await app.button(/^January \d{4}/).scrollIntoViewIfNeeded();
  await expectAccessible(app.page);
  await app.button(/^Your \d{4} in food/).click();
  await app.heading('Dishes of the year').waitFor();
  await expectAccessible(app.page);
});
