import { SAME_MEAL_PAUSE } from '@/constants/roll';
import { MINUTE } from '@/constants/time';
import { clockFace, inOrderTaken } from '@/rules/roll/grouping';
import type { PlaceChoice } from '@/types/journal';
import type { MealTime } from '@/types/records';
import type { Roll, RollDish } from '@/types/roll';
import { withCurrentPlaces } from '../editor/draftPlaces';
import { putDraft, selectDrafts } from '../editor/drafts';
import type { Sql } from '../sql';
import type { Writer } from '../writer';
import { pickTally } from './picks';
import { rollTagNames } from './tags';

const IN_ROLL = "WHERE state = 'roll'";
const IS_WANTED = "NOT form ->> 'skipped'";
const CLOCK_FACE = `(value ->> '$.time.eatenAt') + (value ->> '$.time.utcOffset') * ${MINUTE}`;
/** Undated shots of one plate are picked close together. */
const RECENT_UNDATED = 20;

const select = (db: Sql, rest: string, ...params: (string | number)[]) =>
  selectDrafts<RollDish>(db, `${IN_ROLL} ${rest}`, ...params);

export const rollDishes = async (db: Sql) =>
  withCurrentPlaces(db, inOrderTaken(await select(db, 'ORDER BY rowid')));

export const findRollDish = async (db: Sql, id: string) =>
  (await select(db, 'AND id = ?', id))[0] ?? null;

export const dishesOfMeal = async (db: Sql, mealId: string) =>
  inOrderTaken(
    await select(db, "AND form ->> 'mealId' = ? ORDER BY rowid", mealId),
  );

/** The dishes of every meal that a photo from this time could belong to. */
export async function dishesAround(db: Sql, time: MealTime | null) {
  const meals = `AND form ->> 'mealId' IN (SELECT form ->> 'mealId'
    FROM drafts, json_each(form, '$.photos') photo ${IN_ROLL}`;
  return inOrderTaken(
    time
      ? await select(
          db,
          `${meals} AND abs(${CLOCK_FACE} - ?) <= ?) ORDER BY rowid`,
          clockFace(time),
          SAME_MEAL_PAUSE.located,
        )
      : await select(
          db,
          `${meals} AND value ->> 'time' IS NULL ORDER BY drafts.rowid DESC LIMIT ${RECENT_UNDATED}) ORDER BY rowid`,
        ),
  );
}

export async function putDishes(writer: Writer, dishes: readonly RollDish[]) {
  for (const dish of dishes) {
    await putDraft(writer, dish, 'roll', writer.now);
  }
}

export async function placesOfOtherMeals(db: Sql, mealId: string | null) {
  const places = await db.column<string>(
    `SELECT DISTINCT form ->> 'place' AS place FROM drafts ${IN_ROLL}
     AND form ->> 'mealId' IS NOT ? AND place IS NOT NULL`,
    [mealId],
  );
  return places.map(place => JSON.parse(place) as PlaceChoice);
}

export const countRollPhotos = (db: Sql) =>
  db.count(
    `SELECT total(json_array_length(form, '$.photos')) FROM drafts ${IN_ROLL}`,
  );

const growingMealIds = (db: Sql) =>
  db.column<string>(
    `SELECT DISTINCT form ->> 'mealId'
     FROM (SELECT min(takenAt) AS next FROM roll_picks WHERE fate = 'waiting')
     CROSS JOIN drafts, json_each(form, '$.photos')
     ${IN_ROLL} AND next IS NOT NULL AND abs(${CLOCK_FACE} - next) <= ?`,
    [SAME_MEAL_PAUSE.located],
  );

export const readRoll = async (db: Sql): Promise<Roll> => ({
  // Counted first, so that no dish is missed once nothing is waiting.
  tally: await pickTally(db),
  growingIds: await growingMealIds(db),
  dishes: await rollDishes(db),
  tagNames: await rollTagNames(db),
});

/** What the Journal says of an unfinished roll. */
export const rollSummary = async (db: Sql) => ({
  tally: await pickTally(db),
  dishes: await db.count(`SELECT count(*) FROM drafts ${IN_ROLL}`),
  wanted: await db.count(
    `SELECT count(*) FROM drafts ${IN_ROLL} AND ${IS_WANTED}`,
  ),
  cover: (await select(db, `AND ${IS_WANTED} ORDER BY rowid LIMIT 1`))[0]
    ?.photos[0],
});
