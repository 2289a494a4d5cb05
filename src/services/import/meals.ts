import { piecesOf } from '@/db/import/lookups';
import { waitingMeals } from '@/db/import/waitingMeals';
import { readRecord } from '@/db/records';
import type { Writer } from '@/db/writer';
import { mealTimeOf } from '@/rules/import/dates';
import { settlePrice } from '@/rules/import/prices';
import type { Customs } from '@/rules/import/rowFacts';
import { offsetAtPlace } from '@/rules/places/timeZones';
import type { Point } from '@/types/geo';
import type { PlannedRow } from '@/types/imports';
import type { FieldsByType, RecordInput } from '@/types/records';
import { createPace, inSteps } from '@/utils/pace';
import type { Core } from '../core';
import { currencyFor } from '../editor/currency';
import { loadBorders } from '../places/loadBorders';
import { tagLink } from '../tags/tagging';
import { idOf, ownerOf } from './amend';
import { makeTags, type Tags } from './tags';

export type MealValues = { id: string } & Omit<
  FieldsByType['waitingMeal'],
  'tipId' | 'correction'
>;
type MealPlace = Point & { id: string };

export const customsOf = (core: Core): Customs => ({
  clock: core.device.clock,
  currencyFor: countryCode => currencyFor(core, countryCode),
});

export function usualCurrency(core: Core, { place, near }: PlannedRow) {
  const where = place ?? near;
  return where && currencyFor(core, where.countryCode);
}

/** A meal takes its place's clock and, unless it names one, its currency. */
function entryOf(
  core: Core,
  meal: MealValues,
  place: MealPlace,
  countryCode: string | null,
  now: number,
): RecordInput<'entry'> {
  const { id, dishName, rating, notes, caloriesEstimate, price } = meal;
  return {
    type: 'entry',
    id,
    placeId: place.id,
    dishName,
    rating,
    notes,
    ...settlePrice(price, price && currencyFor(core, countryCode)),
    caloriesEstimate,
    caloriesSource: caloriesEstimate === null ? 'none' : 'user',
    ...mealTimeOf(meal.time, offsetAtPlace(core.device.clock, place)),
    createdAt: now,
    correction: null,
  };
}

export async function writeEntries(
  core: Core,
  writer: Writer,
  meals: readonly [MealValues, MealPlace][],
  tags: Tags,
) {
  const links = meals.flatMap(([meal]) =>
    tags
      .idsOf(meal)
      .map(tagId => tagLink({ type: 'entry', id: meal.id }, tagId)),
  );
  // An entry that Undo removed still has the links of that time.
  const wanted = new Set(links.map(idOf));
  const old = await piecesOf(
    writer,
    meals.map(([meal]) => meal.id),
  );
  await writer.withdraw(
    ownerOf,
    old.filter(piece => piece.tagId && !wanted.has(piece.id)),
  );
  const { countryAt } = await loadBorders();
  await writer.make(
    idOf,
    meals.map(([meal, place]) =>
      entryOf(core, meal, place, countryAt(place), writer.now),
    ),
  );
  await writer.make(ownerOf, links);
}

/** Makes entries of the meals that wait on a tip. They stay on it, hidden, and are erased with it. */
export async function addWaitingMeals(
  core: Core,
  writer: Writer,
  tipId: string,
  placeId: string,
) {
  const meals = await waitingMeals(writer, tipId);
  const place =
    meals.length > 0 && (await readRecord(writer, 'place', placeId));
  if (place) {
    const tags = await makeTags(writer, meals);
    await inSteps(meals, createPace({}), async step => {
      await writeEntries(
        core,
        writer,
        step.map(meal => [meal, place]),
        tags,
      );
      await writer.refreshViews();
    });
  }
}
