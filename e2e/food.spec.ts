import { expect, test } from './support/app';
import { expectAccessible } from './support/axe';
import { photoFile } from './support/photos';

const suggestion = app => app.page.getByRole('group', { name: 'Suggestion' });
const dishName = app => app.field('Dish name');
const calories = app => app.field('Calories (estimate)');
const cannedNotice = app => app.text('This answer is canned');

async function startEntry(app, food, photo) {
  await app.open({ settings: { food } });
  await app.button('Add entry').click();
  await app.pick(app.button('Choose photos'), photo ?? (await photoFile()));
}

test('check 11: Identify suggests a dish name and a calorie estimate, and both are editable', async ({
  app,
}) => {
  await startEntry(app, 'fixed');
  await app.button('Identify').click();
  await expect(cannedNotice(app)).toBeVisible();
  await expect(suggestion(app)).toContainText(/Burger.*540 kcal \(estimate\)/);
  await expect(dishName(app)).toHaveValue('');
  await expectAccessible(app.page);

  await app.button('Use this').click();
  await expect(dishName(app)).toHaveValue('Burger');
  await expect(calories(app)).toHaveValue('540');

  await dishName(app).fill('Smash burger');
  await calories(app).fill('610');
  await app.radio('4 stars').click();
  await app.button('Save').click();
  await expect(app.heading('Smash burger')).toBeVisible();
  await expect(app.text('610 kcal')).toBeVisible();
});

test('an unsure answer offers guesses, and leaves typing alone until one is tapped', async ({
  app,
}) => {
  await startEntry(app, 'unsure');
  await dishName(app).fill('Nan’s special');
  await app.button('Identify').click();
  await expect(suggestion(app)).toContainText('Not sure');
  await expect(
    suggestion(app).getByRole('button', { name: /^Use / }),
  ).toHaveCount(3);
  await expectAccessible(app.page);
  await app.button('Ignore').click();
  await expect(dishName(app)).toHaveValue('Nan’s special');
  await expect(calories(app)).toHaveValue('');

  await calories(app).fill('300');
  await app.button('Identify').click();
  await app.button(/^Use Pulled pork sandwich/).click();
  await expect(dishName(app)).toHaveValue('Pulled pork sandwich');
  await expect(calories(app)).toHaveValue('300');
});

test('a failure leaves the fields empty, and Identify can be tried again', async ({
  app,
}) => {
  await startEntry(app, 'failing');
  await app.button('Identify').click();
  await expect(app.text('couldn’t be identified')).toBeVisible();
  await expect(dishName(app)).toHaveValue('');
  await expect(calories(app)).toHaveValue('');

  await app.change({ food: 'fixed' });
  await app.button('Identify').click();
  await app.button('Use this').click();
  await app.button('Clear calories').click();
  await expect(calories(app)).toHaveValue('');
});

test('a suggestion goes when its photo is no longer the first', async ({
  app,
}) => {
  await startEntry(app, 'fixed', [
    await photoFile(),
    await photoFile({ color: 'green' }),
  ]);
  await app.button('Identify').click();
  await suggestion(app).waitFor();
  await app.button(/^Photo 2/).click();
  await app.text('Make it the cover').click();
  await expect(app.button('Identify')).toBeVisible();
  await expect(suggestion(app)).toBeHidden();
});

test('with no model installed, the preview says that its answer is canned', async ({
  app,
  context,
}) => {
  await context.route('**/bundled/food/*', route =>
    route.fulfill({ status: 404 }),
  );
  await startEntry(app, 'model');
  await app.button('Identify').click();
  await expect(cannedNotice(app)).toContainText('npm run food:model');
  await expect(suggestion(app)).toContainText('Burger');
});

test('the model starts when the photo is in, and Save does not wait for it', async ({
  app,
  context,
}) => {
  const unanswered = [];
  await context.route('**/bundled/food/*', route => unanswered.push(route));
  await startEntry(app, 'model');
  await expect.poll(() => unanswered.length).toBe(1);

  await app.button('Identify').click();
  await expect(app.button('Identifying…')).toBeVisible();
  await dishName(app).fill('Bifana');
  await app.radio('5 stars').click();
  await app.button('Save').click();
  await expect(app.heading('Bifana')).toBeVisible();
});

test('the real model names a real burger', async ({ app }) => {
  test.skip(
    !process.env.BURGER_PHOTO,
    'Needs the model, and a photo named by BURGER_PHOTO',
  );
  test.slow();
  await startEntry(app, 'model', process.env.BURGER_PHOTO);
  await app.button('Identify').click();
  await suggestion(app).waitFor({ timeout: 120_000 });
  expect(await cannedNotice(app).count()).toBe(0);

  await app.button('Use this').click();
  await expect(dishName(app)).toHaveValue(/burger/i);
  await expect(calories(app)).toHaveValue(/^[4-9]\d0$/);
});
