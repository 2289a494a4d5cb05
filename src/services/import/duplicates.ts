import {
  type Meal,
  mealsAt,
  placesWithIds,
  tagKeysAt,
} from '@/db/import/lookups';
import { mealTimeOf } from '@/rules/import/dates';
import { newParagraphs, wishNotes } from '@/rules/import/placeNotes';
import { localDay } from '@/rules/mealTime';
import { dishKey } from '@/rules/searchText';
import { tagKey } from '@/rules/tags';
import { hasPin } from '@/rules/venues/savedVenues';
import type { PlacedRow } from '@/types/imports';
import { groupedBy } from '@/utils/collections';
import { singleLine } from '@/utils/text';
import type { Core } from '../core';
import { currencyFor } from '../entries/currency';

const mealKey = ({ placeId, dishKey: dish, day, rating, notes }: Meal) =>
  [placeId, dish, day, rating, singleLine(notes).normalize()].join('\n');

/**
 * Gives a test of whether a row adds nothing to the journal and to the rows tested before it.
 * This catches what no key does: the journal's own export, or one list in two formats.
 */
export async function createDuplicateTest(
  core: Core,
  placeIds: readonly string[],
  importedKeys: ReadonlySet<string>,
) {
  const { journal, device } = core;
  const unmatched = groupedBy(
    (await mealsAt(journal, placeIds)).filter(
      meal => !importedKeys.has(meal.id),
    ),
    mealKey,
  );
  const notesOfPinned = new Map(
    (await placesWithIds(journal, placeIds))
      .filter(hasPin)
      .map(place => [place.id, place.notes]),
  );
  const tagged = new Set(
    (await tagKeysAt(journal, placeIds)).map(
      tag => `${tag.placeId} ${tag.tagKey}`,
    ),
  );

  function isLogged({ row: { dish, time, rating, notes }, place }: PlacedRow) {
    if (!dish || !time || !rating) {
      return false;
    }
    const day = localDay(mealTimeOf(time, device.clock.utcOffsetAt));
    const meal = {
      placeId: place.id,
      dishKey: dishKey(dish),
      day,
      rating,
      notes,
    };
    return !!unmatched.get(mealKey(meal))?.pop();
  }

  function isSaved({ row, place }: PlacedRow) {
    const notes = notesOfPinned.get(place.id);
    const paragraphs = newParagraphs(notes ?? '', [
      wishNotes(row, currencyFor(core, place.countryCode)),
    ]);
    const tags = row.tags
      .map(tag => `${place.id} ${tagKey(tag)}`)
      .filter(tag => !tagged.has(tag));
    // An unticked row must not hide a later one.
    if (row.isFood) {
      notesOfPinned.set(place.id, [notes ?? '', ...paragraphs].join('\n\n'));
      tags.forEach(tag => tagged.add(tag));
    }
    return notes !== undefined && !paragraphs.length && !tags.length;
  }

  return (placed: PlacedRow) =>
    (placed.row.rating ? isLogged : isSaved)(placed);
}
