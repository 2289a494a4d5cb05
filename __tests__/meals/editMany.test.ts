import { DAY, HOUR } from '@/constants/time';
import { findDraft, keptDrafts } from '@/db/editor/drafts';
import {
  countEntries,
  deletedEntries,
  deletedTogether,
  findEntry,
} from '@/db/entries';
import { listTags, tagsAmong } from '@/db/tags';
import { NO_FILTER } from '@/rules/search/entryFilter';
import { fromWallClock, wallClock } from '@/rules/meals/mealTime';
import { pinChoice } from '@/rules/places/placeIdentity';
import {
  deleteEntries,
  deleteEntry,
  restoreEntries,
} from '@/services/entries/deleteEntry';
import { keepDraft, saveForm } from '@/services/editor/drafts';
import { mealCorrectionOf } from '@/services/editor/mealCorrection';
import { moveEntries, redateEntries } from '@/services/entries/editMany';
import { matchingEntryIds } from '@/services/search/searchEntries';
import { retag } from '@/services/tags/retag';
import { LISBON, logDish, openTestCore } from '../support/core';
import { openEditor, stepped, venueAt } from './support';

const tasca = venueAt('Tasca', LISBON);
const winter = reading => fromWallClock(reading, () => 0);

let core;
let ids;
beforeEach(async () => {
  core = await openTestCore();
  ids = [];
  for (const [reading, tagNames] of [
    ['2025-01-10T23:30', ['hot']],
    ['2025-01-11T00:15', ['hot', 'spicy']],
    ['2025-01-20T13:00', []],
  ]) {
    ids.push(
      (
        await logDish(core, {
          ...winter(reading),
          place: tasca,
          tagNames,
          companions: ['hot'],
        })
      ).id,
    );
  }
  core.device.clock.advance(HOUR);
});

const entries = () => Promise.all(ids.map(id => findEntry(core.journal, id)));
const seen = async () => ({
  tags: await listTags(core.journal),
  entries: (await entries()).map(
    entry =>
      entry && [
        entry.eatenAt,
        entry.utcOffset,
        entry.place.name,
        entry.tags,
        entry.people,
      ],
  ),
});
const keyOfTag = async name =>
  (await listTags(core.journal)).find(tag => tag.name === name).key;

const EDITS = {
  retagging: async job =>
    retag(
      core,
      'entry',
      ids,
      { addNames: ['Spicy', 'new'], removeKeys: [await keyOfTag('hot')] },
      job,
    ),
  moving: job => moveEntries(core, ids, pinChoice(stepped(900), 'Stall'), job),
  redating: job => redateEntries(core, ids, '2024-07-01', job),
  deleting: job => deleteEntries(core, ids, job),
};

test.each(Object.keys(EDITS))('one Undo takes back %s', async name => {
  const before = await seen();
  const { changed, undo } = await EDITS[name]({});
  expect(changed).toBe(3);
  expect(await seen()).not.toEqual(before);
  await undo({});
  expect(await seen()).toEqual(before);
});

test('retagging adds and takes off at once, and leaves a person of the same name', async () => {
  await EDITS.retagging({});
  expect(await tagsAmong(core.journal, 'entry', ids)).toMatchObject([
    { name: 'new', count: 3 },
    { name: 'spicy', count: 3 },
  ]);
  expect((await entries())[0].people).toMatchObject([{ name: 'hot' }]);
});

test('redating keeps each time of day, through summer time, and a meal that ran past midnight', async () => {
  await EDITS.redating({});
  expect(
    (await entries()).map(entry => [wallClock(entry), entry.utcOffset]),
  ).toEqual([
    ['2024-07-01T23:30', 60],
    ['2024-07-02T00:15', 60],
    ['2024-07-01T13:00', 60],
  ]);
  await expect(redateEntries(core, ids, '2099-01-01', {})).rejects.toThrow(
    'in the future',
  );
});

describe('a meal that is corrected to a place in another time zone', () => {
  const ginza = venueAt('Ginza', { lat: 35.67, lng: 139.76 });
  const clocks = () =>
    Promise.all(
      ids.slice(0, 2).map(async id => {
        const entry = await findEntry(core.journal, id);
        return [wallClock(entry), entry.utcOffset];
      }),
    );
  const at = offset => [
    ['2025-01-10T23:30', offset],
    ['2025-01-11T00:15', offset],
  ];

  test('in the editor, keeps its times by the clock there', async () => {
    const editor = await openEditor(core, { entryId: ids[0] });
    const form = { ...editor.read(), place: ginza };
    const correction = await mealCorrectionOf(core.journal, form);
    expect(correction).toMatchObject({ place: true, date: false });
    await saveForm(core, form, correction);
    expect(await clocks()).toEqual(at(540));
  });

  test('from a selection, does too, until that is undone', async () => {
    const { undo } = await moveEntries(core, ids, ginza, {});
    expect(await clocks()).toEqual(at(540));
    await undo({});
    expect(await clocks()).toEqual(at(0));
  });

  test('is never put in the future', async () => {
    const time = { eatenAt: core.device.clock.now() - HOUR, utcOffset: 540 };
    const { id } = await logDish(core, { ...time, place: ginza });
    await moveEntries(core, [id], tasca, {});
    expect(await findEntry(core.journal, id)).toMatchObject(time);
  });

  test('stays as it is if it was already timed by that zone', async () => {
    const time = fromWallClock('2025-02-01T12:00', () => 540);
    const { id } = await logDish(core, { ...time, place: tasca });
    await moveEntries(core, [id], ginza, {});
    expect(await findEntry(core.journal, id)).toMatchObject(time);
  });
});

test('entries that were deleted together are restored together, without one deleted earlier', async () => {
  await deleteEntry(core, ids[2]);
  core.device.clock.advance(1000);
  await deleteEntries(core, ids.slice(0, 2), {});
  const together = await deletedTogether(core.journal, 9);
  expect(together).toMatchObject([{ count: 2 }]);
  await restoreEntries(core, together[0].occasion, {});
  expect(await deletedEntries(core.journal, 9)).toMatchObject([
    { id: ids[2], ...winter('2025-01-20T13:00') },
  ]);
});

test('Undo keeps what was edited since', async () => {
  const { undo } = await EDITS.moving({});
  await (await openEditor(core, { entryId: ids[0] })).save({ rating: 1 });
  await (
    await openEditor(core, { entryId: ids[1] })
  ).save({ place: venueAt('Café', LISBON) });
  await undo({});
  expect(await entries()).toMatchObject([
    { rating: 1, place: { name: 'Tasca' } },
    { place: { name: 'Café' } },
    { place: { name: 'Tasca' } },
  ]);
});

test('a deleted entry’s unsaved edit goes too, whichever device deleted it', async () => {
  for (const entryId of ids) {
    await keepDraft(core, (await openEditor(core, { entryId })).read());
  }
  await deleteEntry(core, ids[0]);
  await deleteEntries(core, [ids[1]], {});
  await core.journal.write(writer =>
    writer.remove(null, [{ type: 'entry', id: ids[2] }]),
  );
  expect(await keptDrafts(core.journal)).toEqual([]);
  expect(await findDraft(core.journal, ids[0])).toBeNull();
});

describe('1,000 entries', () => {
  beforeEach(async () => {
    const [{ place, eatenAt }] = await entries();
    await core.journal.write(writer =>
      writer.save(
        null,
        Array.from({ length: 1000 }, (_, index) => ({
          type: 'entry',
          id: `noodles-${index}`,
          placeId: place.id,
          dishName: 'Noodles',
          rating: 3,
          eatenAt: eatenAt - index * DAY,
          utcOffset: 0,
          createdAt: eatenAt,
        })),
      ),
    );
    ids = await matchingEntryIds(core.journal, {
      ...NO_FILTER,
      text: 'nodles',
    });
  });

  test('are changed in one transaction, with progress, onto one new place', async () => {
    const commits = jest.fn();
    const fractions = [];
    core.journal.subscribe(commits);
    const { changed } = await EDITS.moving({
      onProgress: fraction => fractions.push(fraction),
    });
    expect(changed).toBe(1000);
    expect(commits).toHaveBeenCalledTimes(1);
    expect(fractions.length).toBeGreaterThan(0);
    expect((await findEntry(core.journal, ids[0])).place.entryCount).toBe(1000);
  });

  test('are all left as they were when the edit is cancelled part-way', async () => {
    const stop = new AbortController();
    await expect(
      EDITS.deleting({ signal: stop.signal, onProgress: () => stop.abort() }),
    ).rejects.toThrow();
    expect(await countEntries(core.journal)).toBe(1003);
  });
});
