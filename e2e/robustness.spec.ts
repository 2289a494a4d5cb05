import { createRandom } from '../dev/random';
import { expect, test } from './support/app';
import { photoFile } from './support/photos';

const TYPED = [
  'pho',
  '12,5',
  '  ',
  '豚骨ラーメン 🍜',
  '=1+1 %_\\ <b>',
  'Very long '.repeat(30),
];
const CONTROLS = [
  'button',
  'input',
  'textarea',
  ...['button', 'tab', 'radio', 'checkbox'].map(role => `[role=${role}]`),
];
const REACHABLE = `:is(${CONTROLS}):not([inert] *, [aria-hidden=true] *, [disabled])`;

for (const seed of (process.env.WALK_SEEDS ?? '1').split(',')) {
  test(`a random walk raises no error and contacts no outside host (seed ${seed})`, async ({
    app,
    page,
  }) => {
    test.slow();
    const random = createRandom(Number(seed));
    const photo = await photoFile();
    const visited = new Set();
    page.on('filechooser', chooser => chooser.setFiles(photo).catch(() => {}));
    await app.open({ errand: { kind: 'sample' }, settings: { food: 'fixed' } });

    for (let step = 0; step < 250; step++) {
      // The screen may change between finding a control and using it, so one call does both.
      const title = await page.evaluate(
        ([reachable, choice, text]) => {
          const controls = [...document.querySelectorAll(reachable)].filter(
            each => each.checkVisibility(),
          );
          const control = controls[Math.floor(choice * controls.length)];
          if (control?.matches('textarea, input:not([type=checkbox])')) {
            control.select();
            document.execCommand('insertText', false, text);
          } else {
            control?.click();
          }
          return document.querySelector(':is(h1, h2):not([inert] *)')
            ?.textContent;
        },
        [REACHABLE, random.next(), random.pick(TYPED)],
      );
      visited.add(title);
      await page.waitForTimeout(60);
      expect(await page.evaluate(() => document.body.textContent)).not.toMatch(
        /Something went wrong|could not be (loaded|saved)/,
      );
    }
    expect(visited.size).toBeGreaterThan(8);
  });
}

test('a database that will not open gets a calm screen, and can be tried again', async ({
  app,
  page,
}) => {
  await page.goto('/device-files.js');
  await app.change({ diskFull: true });
  await page.goto('/');
  await expect(app.text('Your journal could not be opened')).toBeVisible();
  await expect(app.text(/out of storage/)).toBeVisible();

  await app.change({ diskFull: false });
  await app.button('Try again').click();
  await expect(app.text('No food pinned yet')).toBeVisible();
});

test('a screen that crashes gets a calm screen, and the draft comes back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Add entry').click();
  await app.field('Dish name').fill('Bacalha');
  await app
    .button(/^Bacalhau/)
    .first()
    .waitFor();
  await page.evaluate(() => delete HTMLDialogElement.prototype.showModal);
  await app.button(/^Date and time/).click();
  await expect(app.text('Something went wrong')).toBeVisible();

  await app.button('Try again').click();
  await expect(app.field('Dish name')).toHaveValue('Bacalha');
});

test('a wide window shows the phone beside working controls', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await page.goto('/');
  const phone = page.frameLocator('iframe[title=Phone]');
  await expect(phone.getByText('No food pinned yet')).toBeVisible();
  await app.button('Load sample journal').click();
  await expect(
    phone.getByRole('button', { name: /^Taberna da Maré/ }),
  ).toBeVisible({ timeout: 90_000 });
  await app.button('Reset').click();
  await expect(phone.getByText('No food pinned yet')).toBeVisible();
});
