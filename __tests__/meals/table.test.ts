import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { findEntry } from '@/db/entries';
import { mealPage } from '@/db/meals';
import { companyOnMoving } from '@/rules/editor/entryForm';
import { placeSource } from '@/rules/editor/sources';
import { pinChoice } from '@/rules/places/placeIdentity';
import { keepDraft } from '@/services/editor/drafts';
import { guessSetting, takeFix } from '@/services/editor/guessSetting';
import { tableOf } from '@/services/editor/table';
import { changePlace } from '@/services/places/editPlace';
import { LISBON, logDish, openTestCore } from '../support/core';
import {
  chosen,
  openEditor,
  placeNames,
  plus,
  ramenBar,
  stepped,
  venueAt,
} from './support';

const dinner = {
  ...chosen(ramenBar),
  price: '9',
  currency: 'USD',
  companions: ['Ana'],
  tagNames: ['date night'],
};

let core;
let clock;
beforeEach(async () => {
  core = await openTestCore();
  clock = core.device.clock;
});

test('"+" stays at a venue 34 m from the phone', async () => {
  await (await plus(core)).save(chosen(ramenBar));
  await (await plus(core)).save();
  expect(await placeNames(core)).toEqual(['Ramen bar']);
});

test('"+" stays at the chosen one of two saved places within 25 m', async () => {
  const [near, far] = [5, 20].map(metres =>
    venueAt(`${metres} m`, stepped(metres)),
  );
  await logDish(core, { place: near });
  await logDish(core, { place: far });
  clock.advance(DAY);
  await (await plus(core)).save(chosen(far));
  expect((await plus(core)).read().place.name).toBe('20 m');
});

test('"+" follows a dish that was corrected from its pin, and never goes back to the emptied pin', async () => {
  const { id } = await (await plus(core)).save();
  await (await openEditor(core, { entryId: id })).save(chosen(ramenBar));
  expect((await plus(core)).read().place.name).toBe('Ramen bar');
  clock.advance(DAY);
  expect((await plus(core)).read().place).toEqual(pinChoice(LISBON));
});

test('an old fix places nothing', async () => {
  const editor = await openEditor(core);
  await takeFix(core, editor, {
    ...LISBON,
    accuracy: 5,
    takenAt: clock.now() - HOUR,
  });
  expect(editor.read().place).toBeNull();
});

describe('the next dish', () => {
  const paths = {
    '"+"': () => plus(core),
    '"Add another dish here"': first =>
      openEditor(core, { besideId: first.read().id }),
    '"Save and add another"': first => first.next(),
  };

  test.each(Object.keys(paths))(
    'by %s keeps place, currency and company, and only offers the tags',
    async path => {
      const first = await plus(core);
      const { time } = await first.save(dinner);
      clock.advance(20 * MINUTE);
      const eatenAt =
        path === '"Save and add another"' ? time.eatenAt : clock.now();
      const second = await paths[path](first);
      expect((await tableOf(core.journal, second.read())).tagNames).toEqual([
        'date night',
      ]);

      const { id } = await second.save({ price: '5' });
      expect(await findEntry(core.journal, id)).toMatchObject({
        place: { name: 'Ramen bar' },
        currency: 'USD',
        people: [{ name: 'Ana' }],
        tags: [],
        eatenAt,
      });
    },
  );

  test('keeps its company at a venue next door, but not at a distant one', async () => {
    const first = await plus(core);
    await first.save(dinner);
    const editor = await first.next();
    async function choose(place) {
      const table = await tableOf(core.journal, editor.read());
      const companions = companyOnMoving(editor.read(), table, place);
      editor.change({ ...chosen(place), companions });
      return companions;
    }
    expect(await choose(venueAt('Next door', stepped(50)))).toEqual(['Ana']);
    expect(await choose(venueAt('Far', stepped(900)))).toEqual([]);
    await choose(editor.start.form.place);
    await choose(venueAt('Next door', stepped(50)));
    expect(
      await findEntry(core.journal, (await editor.save()).id),
    ).toMatchObject({ people: [{ name: 'Ana' }] });
  });

  test('can be eaten alone', async () => {
    await (await plus(core)).save(dinner);
    const { id } = await (
      await plus(core)
    ).save({ companions: [], keepsCompany: false });
    expect((await findEntry(core.journal, id)).people).toEqual([]);
  });

  test('starts afresh on a later visit', async () => {
    const first = await (await plus(core)).save(dinner);
    clock.advance(3 * HOUR);
    expect((await plus(core)).read().place).toEqual(pinChoice(LISBON));
    const eatenAt = clock.now();
    const { id } = await (
      await openEditor(core, { besideId: first.id })
    ).save({ price: '5' });
    expect(await findEntry(core.journal, id)).toMatchObject({
      place: { name: 'Ramen bar' },
      currency: 'EUR',
      people: [],
      eatenAt,
    });
  });

  test('starts afresh once the phone has moved further than its fixes can explain', async () => {
    await (await plus(core)).save(dinner);
    expect((await plus(core, stepped(60))).read().place).toEqual(
      pinChoice(stepped(60)),
    );
    expect((await plus(core, stepped(60), 65)).read().place.name).toBe(
      'Ramen bar',
    );
  });

  test.each([
    ['last week’s meal next door', 7 * DAY, 34],
    ['today’s lunch across town', HOUR, 2000],
  ])('takes nothing from %s, logged from the sofa', async (_, ago, metres) => {
    await (
      await plus(core)
    ).save({
      ...dinner,
      place: venueAt('Elsewhere', stepped(metres)),
      time: { eatenAt: clock.now() - ago, utcOffset: 0 },
    });
    const eatenAt = clock.now();
    const { id } = await (await plus(core)).save({ price: '5' });
    expect(await findEntry(core.journal, id)).toMatchObject({
      place: LISBON,
      currency: 'EUR',
      people: [],
      eatenAt,
    });
  });
});

test('a draft resumed elsewhere keeps its pin, and does not claim to be here', async () => {
  const draft = (await plus(core)).read();
  await keepDraft(core, draft);
  const form = (await openEditor(core, { entryId: draft.id })).read();
  expect(form.place).toEqual(pinChoice(LISBON));
  expect(placeSource({ ...form, table: null, stillThere: false })).toBe(
    'Where you began this entry',
  );
});

test('an edit does not claim that a preselected place was chosen', async () => {
  const editor = await plus(core);
  const entryId = editor.read().id;
  await editor.save();
  const form = (await openEditor(core, { entryId })).read();
  expect(placeSource({ ...form, table: null, stillThere: true })).toBe(
    'As saved',
  );
});

test('a draft names its saved place as it is called now', async () => {
  await (await plus(core)).save();
  const draft = (await plus(core)).read();
  await keepDraft(core, draft);
  await changePlace(core, draft.place.placeId, { name: 'Gyoza House' });
  expect(
    (await openEditor(core, { entryId: draft.id })).read().place.name,
  ).toBe('Gyoza House');
});

test('dishes logged at one table, by any paths and with wandering fixes, end at one place', async () => {
  const share = fc.integer({ min: 0, max: 100 }).map(percent => percent / 100);
  const bearing = share.map(part => part * 2 * Math.PI);
  const reading = worst =>
    fc
      .tuple(
        fc.integer({ min: 3, max: worst }),
        fc.oneof(fc.constant(1), share),
        bearing,
      )
      .map(([accuracy, part, towards]) => ({
        accuracy,
        point: stepped(accuracy * part, towards),
      }));
  const dish = fc.record({
    path: fc.constantFrom('plus', 'here', 'another'),
    fix: fc.oneof(reading(30), reading(100), reading(1500)),
    photo: fc.option(reading(100), { freq: 2 }),
    viaDraft: fc.boolean(),
    minutes: fc.integer({ min: 0, max: 25 }),
  });

  await fc.assert(
    fc.asyncProperty(
      reading(100),
      fc.option(reading(120), { freq: 2 }),
      fc.array(reading(40), { maxLength: 3 }),
      fc.array(dish, { minLength: 1, maxLength: 6 }),
      async (firstFix, venue, neighbours, dishes) => {
        const phone = await openTestCore();
        for (const [index, { point }] of neighbours.entries()) {
          await logDish(phone, { place: venueAt(`Neighbour ${index}`, point) });
        }
        phone.device.clock.advance(DAY);
        let editor = await plus(phone, firstFix.point, firstFix.accuracy);
        await editor.save(venue ? chosen(venueAt('Venue', venue.point)) : {});

        const afterFirst = await placeNames(phone);

        for (const { path, fix, photo, viaDraft, minutes } of dishes) {
          phone.device.clock.advance(minutes * MINUTE);
          editor = await (path === 'another'
            ? editor.next()
            : openEditor(
                phone,
                path === 'here' ? { besideId: editor.read().id } : {},
              ));
          await editor.locate(fix.point, fix.accuracy);
          const { id, begun } = editor.read();
          if (photo) {
            editor.change({
              photos: [
                { id, width: 4, height: 3, fingerprint: null, localUri: null },
              ],
              clues: [{ photoId: id, time: begun, position: photo.point }],
            });
            await guessSetting(phone, editor);
          }
          if (viaDraft) {
            await keepDraft(phone, editor.read());
            editor = await openEditor(phone, { entryId: id });
          }
          await editor.save();
        }

        expect(await placeNames(phone)).toEqual(afterFirst);
        const [meal] = await mealPage(phone.journal, 1);
        expect(meal.dishes).toHaveLength(dishes.length + 1);
        await phone.journal.close();
      },
    ),
    { seed: 15, numRuns: 200 },
  );
}, 120_000);
