import { mealAt } from '@/db/meals';
import { readRecord } from '@/db/records';
import type { Sql } from '@/db/sql';
import type { Writer } from '@/db/writer';
import { findEntry } from '@/db/entries';
import { movedAlong } from '@/rules/meals/redate';
import { choiceKey, isUnnamed } from '@/rules/places/placeIdentity';
import type { EntryForm, Table } from '@/types/drafts';
import type { MealTime } from '@/types/records';
import { metresBetween } from '@/rules/geo';
import { NEAR_METRES } from '@/rules/editor/preselect';
import type { PlaceChoice } from '@/types/journal';
import { changeEntries } from '../entries/editMany';
import { placeOfRecentDish, tableOf } from './table';

/** What a save puts right that is as wrong on the rest of the dish's meal. */
export interface MealCorrection {
  otherIds: string[];
  place: boolean;
  date: boolean;
  /** The time that a saved dish had. A place in another zone changes it too. */
  formerTime: MealTime | null;
  /** For a new dish that joins the meal. */
  table?: Table | null;
}

/** A meal that began at an unnamed pin, beside the place that a new dish of it was given. */
async function mealNamedLate(db: Sql, place: PlaceChoice, time: MealTime) {
  const pin = await placeOfRecentDish(
    db,
    time.eatenAt,
    sitting => metresBetween(sitting.place, place) <= NEAR_METRES,
  );
  const meal =
    pin?.placeId && pin.placeId !== place.placeId
      ? await mealAt(db, pin.placeId, time.eatenAt)
      : null;
  return meal &&
    isUnnamed(meal.dishes[0].place, meal.dishes) &&
    !(await tableOf(db, { place, time }))
    ? {
        otherIds: meal.dishes.map(dish => dish.id),
        place: true,
        date: false,
        formerTime: null,
        table: await tableOf(db, { place: pin, time }),
      }
    : null;
}

export async function mealCorrectionOf(
  db: Sql,
  { id, original, place, placeSetBy, time }: EntryForm,
): Promise<MealCorrection | null> {
  if (!original?.place || !place) {
    return place?.name && placeSetBy === 'user'
      ? mealNamedLate(db, place, time)
      : null;
  }
  const moved = choiceKey(place) !== choiceKey(original.place);
  const retimed = time.eatenAt !== original.time.eatenAt;
  const entry = moved || retimed ? await findEntry(db, id) : null;
  const meal = entry && (await mealAt(db, entry.place.id, entry.eatenAt));
  return meal && meal.dishes.length > 1
    ? {
        otherIds: meal.dishes
          .map(dish => dish.id)
          .filter(other => other !== id),
        place: moved,
        date: retimed,
        formerTime: entry,
      }
    : null;
}

/** Has the other dishes follow the one that this transaction has saved. */
export async function correctMeal(
  writer: Writer,
  entryId: string,
  { otherIds, place, formerTime }: MealCorrection,
): Promise<void> {
  const saved = await readRecord(writer, 'entry', entryId);
  if (saved) {
    const hasShifted = formerTime && formerTime.eatenAt !== saved.eatenAt;
    await changeEntries(writer, otherIds, other => ({
      ...(place && { placeId: saved.placeId }),
      ...(hasShifted && movedAlong(other, formerTime, saved)),
    }));
  }
}
