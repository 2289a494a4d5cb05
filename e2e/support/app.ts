import { test as base, expect } from '@playwright/test';
import { shiftCalendar } from './calendar';
import { settled, watchDatabase, withPatientTaps } from './taps';

export { expect };

/** Drives one previewed device as a person would: by role and name. */
export function appOn(page, device = 'first') {
  const byRole = role => name =>
    withPatientTaps(
      page.getByRole(role, { name, exact: typeof name === 'string' }),
    );
  const app = {
    page,
    button: byRole('button'),
    field: byRole('textbox'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    heading: byRole('heading'),
    sheet: () => page.getByRole('dialog'),
    /** Text on the screen or sheet that is in front. */
    text: text =>
      page
        .getByText(text)
        .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
        .filter({ visible: true }),
    /** A tab shows what it last read until it has caught up, so this waits for that. */
    async tab(name) {
      const tab = byRole('tab')(name);
      await tab.click();
      await settled(tab.page());
    },

    /** For the next start: preview `settings`, and `places` to add or another errand to run. */
    async prepare({
      settings = {},
      places,
      errand = places && { kind: 'places', places },
    } = {}) {
      await page.goto('/device-files.js');
      // The real model would start on every photo.
      await app.change({ food: 'fixed', ...settings });
      if (errand) {
        const item = [`errand/${device}`, JSON.stringify(errand)];
        await page.evaluate(
          ([key, value]) => localStorage.setItem(key, value),
          item,
        );
      }
    },

    async open(preparation) {
      await app.prepare(preparation);
      await page.goto(`/?device=${device}`);
      await byRole('tab')('Map').waitFor({ timeout: 90_000 });
    },

    /** Changes the preview's settings, as the studio's controls do. */
    change: settings =>
      page.evaluate(changes => {
        const saved = JSON.parse(localStorage.getItem('preview') ?? '{}');
        localStorage.setItem(
          'preview',
          JSON.stringify({ ...saved, ...changes }),
        );
        dispatchEvent(new Event('storage'));
      }, settings),

    /** Taps a control that opens a file or photo picker, and picks `files`. */
    async pick(control, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        control.click(),
      ]);
      await chooser.setFiles(files);
    },

    /** Presses and holds a control until selecting has begun. */
    async holdToSelect(control) {
      await control.hover();
      await page.mouse.down();
      await app.heading(/^\d+ selected/).waitFor();
      await page.mouse.up();
    },

    async fromMapMenu(item) {
      await app.button('Map menu').click();
      await app.button(new RegExp(`^${item}`)).click();
    },

    /** Gives a function that says how often the page has been tapped since. */
    async countTaps() {
      const taps = await page.evaluateHandle(() => {
        const events = [];
        addEventListener('pointerdown', event => events.push(event), true);
        return events;
      });
      return () => taps.evaluate(events => events.length);
    },

    /** Logs a dish from the Map or Journal, ending on its detail screen. */
    async logDish({ dish, stars = 4, notes, tags = [], photos }) {
      await app.button('Add entry').click();
      if (photos) {
        await app.pick(app.button('Choose photos'), photos);
        await app.button(/^Photo 1/).waitFor();
      }
      await app.field('Dish name').fill(dish);
      await app.radio(stars === 1 ? '1 star' : `${stars} stars`).click();
      if (notes) {
        await app.field('Notes').fill(notes);
      }
      for (const tag of tags) {
        await app.field('Add a tag').fill(tag);
        await app.field('Add a tag').press('Enter');
      }
      await app.button('Save').click();
      await app.heading(dish).waitFor();
    },
  };
  return app;
}

/** Every test also fails on an uncaught error, or a request to an outside host. */
export const test = base.extend({
  // What passes today must pass on any day, at any hour.
  startsAt: ['2027-01-20T12:00Z', { option: true }],
  async context({ context, baseURL, startsAt }, run) {
    const faults = [];
    await context.addInitScript(
      shiftCalendar,
      Date.parse(startsAt) - Date.now(),
    );
    await context.addInitScript(watchDatabase);
    context.on('weberror', error => faults.push(error.error().stack));
    context.on('request', request => {
      if (
        /^(http|ws)/.test(request.url()) &&
        !request.url().startsWith(baseURL)
      ) {
        faults.push(`Contacted ${request.url()}`);
      }
    });
    await run(context);
    expect(faults).toEqual([]);
  },
  app: ({ page }, run) => run(appOn(page)),
});
