import { findEntry } from '@/db/entries';
import { countPins, pinGroups } from '@/db/map/pins';
import { mealPage } from '@/db/meals';
import { listPlaceIds, listPlaces } from '@/db/places/placeLists';
import { listTags } from '@/db/tags';
import { listMonths } from '@/db/timeline';
import { NO_FILTER } from '@/rules/search/entryFilter';
import { matchingEntryIds } from '@/services/search/searchEntries';
import { readInsights } from '@/services/insights/readInsights';
import { listing } from '../places/support';

const WORLD = { south: -90, north: 90, west: -180, east: 180 };
const ALL_PINS = { shelf: null, cuisine: null, tagKeys: [] };
const idsOf = list => list.map(each => each.id).sort();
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
  const tags = await listTags(journal);
  for (const tagKeys of [[], ...tags.map(tag => [tag.key])]) {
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
    for (const bounds of [WORLD, undefined]) {
      expect(await countPins(journal, { ...ALL_PINS, tagKeys }, bounds)).toBe(
        visited.size + wishes.length,
      );
    }
  }

  const entries = await shownEntries(core);
  const places = await listPlaces(journal, listing({ shelf: 'been' }), -1);
  const ratingsAt = id =>
    entries.filter(entry => entry.place.id === id).map(entry => entry.rating);
  for (const { id, entryCount } of places) {
    expect(entryCount).toBe(ratingsAt(id).length);
  }
  for (const pin of await pinGroups(journal, ALL_PINS, WORLD, 1)) {
    expect(pin.bestRating ?? 0).toBe(Math.max(0, ...ratingsAt(pin.placeId)));
  }

  const meals = await mealPage(journal, -1);
  expect(idsOf(meals.flatMap(meal => meal.dishes))).toEqual(idsOf(entries));
  for (const { key, entryCount } of tags) {
    expect(
      entries.filter(entry => entry.tags.some(tag => tag.key === key)),
    ).toHaveLength(entryCount);
  }

  const { distribution, placeCount, areas } = await readInsights(journal, null);
  for (const parts of [places, areas, await listMonths(journal)]) {
    expect(sum(parts.map(part => part.entryCount))).toBe(entries.length);
  }
  expect(placeCount).toBe(places.length);
  expect(distribution).toEqual(
    [5, 4, 3, 2, 1].map(rating => ({
      rating,
      count: entries.filter(entry => entry.rating === rating).length,
    })),
  );
}
