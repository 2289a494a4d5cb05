import { pinChoice } from '@/rules/places/placeIdentity';
import { restoreImport } from '@/services/import/restoreImport';
import { undoImport } from '@/services/import/undoImport';
import { removePlaces } from '@/services/places/removePlaces';
import { pinTip } from '@/services/tips/editTip';
import { exportOf, restore } from '../archive/support';
import { LISBON, openTestCore } from '../support/core';
import { editEntry } from '../sync/devices';
import { AT_TASCA, ramen, sheet } from './sheets';
import {
  contents,
  edit,
  idOf,
  importFile,
  openWithVenues,
  outcomes,
  plan,
} from './support';

let core;
beforeEach(async () => {
  core = await openTestCore();
});

const entries = async (on = core) => (await contents(on)).entries;

describe('a corrected row', () => {
  test('shows as changed and updates its entry, until that is undone', async () => {
    await importFile(core, 'a.csv', sheet(ramen({ tags: 'chaep;hot' })));
    const before = await contents(core);
    const corrected = sheet(
      ramen({ price: 28, tags: 'cheap;hot', date: '2025-05-23 19:30' }),
    );
    expect(await plan(core, 'b.csv', corrected)).toMatchObject([
      {
        outcome: 'changed',
        change: {
          labels: [
            'The price was €18.00, and becomes €28.00',
            'The time was 12:00, and becomes 19:30',
            'New tags',
          ],
        },
      },
    ]);
    const id = await importFile(core, 'b.csv', corrected);
    const after = await contents(core);
    expect(after.entries).toMatchObject([
      {
        price: [28, 'EUR'],
        eatenAt: '2025-05-23T18:30:00.000Z',
        tags: ['cheap', 'hot'],
      },
    ]);
    expect(await outcomes(core, 'c.csv', corrected)).toEqual(['duplicate']);

    await undoImport(core, id);
    expect(await contents(core)).toEqual(before);
    await restoreImport(core, id);
    expect(await contents(core)).toEqual(after);
  });

  test('leaves the fields that the user has edited, and erases nothing', async () => {
    await importFile(core, 'a.csv', sheet(ramen({ notes: 'Rich' })));
    await editEntry(core, await idOf(core, 'Ramen'), {
      rating: 2,
      tagNames: ['mine'],
    });
    const corrected = sheet(ramen({ price: 28, rating: 5, tags: 'theirs' }));
    expect(await plan(core, 'a.csv', corrected)).toMatchObject([
      { change: { kept: ['rating', 'tags'] } },
    ]);
    await importFile(core, 'a.csv', corrected);
    expect(await entries()).toMatchObject([
      { price: [28, 'EUR'], rating: 2, notes: 'Rich', tags: ['mine'] },
    ]);
  });

  test('updates a meal that still waits for its pin', async () => {
    await importFile(core, 'a.csv', sheet(ramen({ at: ',' })));
    await importFile(core, 'a.csv', sheet(ramen({ at: ',', price: 28 })));
    await pinTip(core, await idOf(core, 'Tasca'), pinChoice(LISBON));
    expect(await entries()).toMatchObject([{ price: [28, 'EUR'] }]);
    await importFile(core, 'a.csv', sheet(ramen({ at: ',', price: 38 })));
    expect(await entries()).toMatchObject([{ price: [38, 'EUR'] }]);
  });

  describe.each([
    ['with a pin', AT_TASCA],
    ['waiting for one', ','],
  ])('of an undone import, %s,', (_, at) => {
    const prices = async () => {
      const { tips } = await contents(core);
      if (tips.length) {
        await pinTip(core, await idOf(core, 'Tasca'), pinChoice(LISBON));
      }
      return (await entries()).map(entry => entry.price[0]);
    };
    const correct = () =>
      importFile(core, 'a.csv', sheet(ramen({ at, price: 28 })));
    let first;
    beforeEach(async () => {
      first = await importFile(core, 'a.csv', sheet(ramen({ at })));
    });

    test('is one meal when that import is restored', async () => {
      await undoImport(core, first);
      await correct();
      await restoreImport(core, first);
      expect(await prices()).toEqual([28]);
    });

    test('is one meal when a backup from before is restored', async () => {
      const backup = (await exportOf(core)).uri;
      await undoImport(core, first);
      await correct();
      await restore(core, backup);
      expect(await prices()).toEqual([28]);
    });
  });

  test('updates a meal that outlived the Undo of its import', async () => {
    const first = await importFile(core, 'a.csv', sheet(ramen()));
    await edit(core, 'entry', await idOf(core, 'Ramen'), { notes: 'Mine' });
    await undoImport(core, first);
    await importFile(core, 'a.csv', sheet(ramen({ price: 28 })));
    expect(await entries()).toMatchObject([
      { price: [28, 'EUR'], notes: 'Mine' },
    ]);
  });

  test('starts unticked if its tip was removed, and is one meal once ticked', async () => {
    const corrected = sheet(ramen({ at: ',', price: 28 }));
    await importFile(core, 'a.csv', sheet(ramen({ at: ',' })));
    await removePlaces(core, [await idOf(core, 'Tasca')], {});
    const [{ id, wasDeleted }] = await plan(core, 'a.csv', corrected);
    expect(wasDeleted).toBe(true);
    await importFile(core, 'a.csv', corrected, {
      ticks: new Map([[id, true]]),
    });
    await pinTip(core, await idOf(core, 'Tasca'), pinChoice(LISBON));
    expect(await entries()).toMatchObject([{ price: [28, 'EUR'] }]);
  });

  test('names its town’s currency when a waiting meal is corrected back', async () => {
    core = await openWithVenues([]);
    const priced = price =>
      `Name,Town,Rating,Price,Date\nLost,Lisbon,4,${price},2025-05-23`;
    await importFile(core, 'a.csv', priced(18));
    await importFile(core, 'a.csv', priced(28));
    const [{ change }] = await plan(core, 'a.csv', priced(18));
    expect(change.labels).toEqual(['The price was €28.00, and becomes €18.00']);
  });

  test('and its old wording, side by side, are two meals', async () => {
    for (const rows of [
      [ramen()],
      [ramen({ price: 28 })],
      [ramen(), ramen({ price: 28 })],
      [ramen(), ramen({ price: 28 })],
    ]) {
      await importFile(core, 'a.csv', sheet(...rows));
    }
    expect((await entries()).map(entry => entry.price[0]).sort()).toEqual([
      18, 28,
    ]);
  });

  test.each([
    ['has no date', [ramen({ date: '' })], [ramen({ date: '', price: 28 })]],
    ['has another date', [ramen()], [ramen({ date: '2025-05-24' })]],
    ['has another dish', [ramen()], [ramen({ dish: 'Gyoza' })]],
    ['is at another place', [ramen()], [ramen({ at: '41.15,-8.61' })]],
    [
      'could correct two rows',
      [ramen(), ramen({ price: 20 })],
      [ramen({ price: 28 })],
    ],
    [
      'stands beside the earlier row',
      [ramen()],
      [ramen(), ramen({ price: 28 })],
    ],
    ['has a rival', [ramen()], [ramen({ price: 20 }), ramen({ price: 28 })]],
  ])('is a new meal if it %s', async (_, first, second) => {
    await importFile(core, 'a.csv', sheet(...first));
    expect((await outcomes(core, 'a.csv', sheet(...second))).at(-1)).toBe(
      'entry',
    );
  });
});
