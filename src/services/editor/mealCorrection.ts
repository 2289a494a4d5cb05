import { mealAt } from '@/db/meals';
import { readRecord } from '@/db/records';
import type { Sql } from '@/db/sql';
import type { Writer } from '@/db/writer';
import { findEntry } from '@/db/entries';
import { movedAlong } from '@/rules/meals/redate';
import { choiceKey } from '@/rules/places/placeIdentity';
import type { EntryForm } from '@/types/drafts';
import type { MealTime } from '@/types/records';
import { changeEntries } from '../entries/editMany';

/** What an edit puts right that is as wrong on the rest of the dish's meal. */
export interface MealCorrection {
  otherIds: string[];
  place: boolean;
  /** The time that the dish had, if that changes. */
  formerTime: MealTime | null;
}

export async function mealCorrectionOf(
  db: Sql,
  { id, original, place, time }: EntryForm,
): Promise<MealCorrection | null> {
  if (!original?.place || !place) {
    return null;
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
        formerTime: retimed ? entry : null,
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
    await changeEntries(writer, otherIds, other => ({
      ...(place && { placeId: saved.placeId }),
      ...(formerTime && movedAlong(other, formerTime, saved)),
    }));
  }
}
