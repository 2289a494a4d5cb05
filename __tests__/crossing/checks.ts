import { findEntry } from '@/db/entries';
import { countPins } from '@/db/map/pins';
import { listPlaceIds, listPlaces } from '@/db/places/placeLists';
import { listTags } from '@/db/tags';
import { NO_FILTER } from '@/rules/search/entryFilter';
import { matchingEntryIds } from '@/services/search/searchEntries';
import { readInsights } from '@/services/insights/readInsights';
import { listing } from '../places/support';

const WORLD = { south: -90, north: 90, west: -180, east: 180 };
const sum = numbers => numbers.reduce((all, each) => all + each, 0);

export async function shownEntries({ journal }, tagKeys = []) {
  const ids = await matchingEntryIds(journal, {
    ...NO_FILTER,
    text: '',
    tagKeys,
  });
  return Promise.all(ids.map(id => findEntry(journal, id)));
}

export async function expectScreensToAgree(core) {
  const { journal } = core;
  const filters = [[], ...(await listTags(journal)).map(tag => [tag.key])];
  for (const tagKeys of filters) {
    const visited = new Set(
      (await shownEntries(core, tagKeys)).map(entry => entry.place.id),
    );
    expect(
      new Set(await listPlaceIds(journal, listing({ shelf: 'been', tagKeys }))),
    ).toEqual(visited);
    const wishes = await listPlaceIds(
      journal,
      listing({ shelf: 'wish', tagKeys }),
    );
    expect(
      await countPins(journal, { shelf: null, cuisine: null, tagKeys }, WORLD),
    ).toBe(visited.size + wishes.length);
  }

  const entries = await shownEntries(core);
  const places = await listPlaces(journal, listing({ shelf: 'been' }), -1);
  expect(sum(places.map(place => place.entryCount))).toBe(entries.length);
  const { distribution, placeCount } = await readInsights(journal, null);
  expect(placeCount).toBe(places.length);
  expect(distribution).toEqual(
    [5, 4, 3, 2, 1].map(rating => ({
      rating,
      count: entries.filter(entry => entry.rating === rating).length,
    })),
  );
}

/** All that the screens of places and tips show of their notes, with the text that they offer back. */
export const shownNotes = async ({ journal }) =>
  (
    await journal.column(
      `SELECT notes FROM places UNION ALL SELECT notes FROM tips
       UNION ALL SELECT text FROM replaced_texts WHERE id IN (SELECT id FROM places UNION SELECT id FROM tips)`,
    )
  )
    .join(' ')
    .split(/\s+/);
