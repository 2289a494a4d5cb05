import { MEAL_GAP } from '@/rules/meals/grouping';
import type { Sitting } from '@/types/drafts';
import type { PositionFix } from '@/types/platform';
import type { Sql } from '../sql';

const MAX_SITTINGS = 100;

export const noteSitting = (
  db: Sql,
  entryId: string,
  { lat, lng, accuracy }: PositionFix,
  now: number,
) =>
  db.run('INSERT OR REPLACE INTO sittings VALUES (?, ?, ?, ?, ?)', [
    entryId,
    lat,
    lng,
    accuracy,
    now,
  ]);

/** A position is kept no longer than it is of use. */
export const forgetOldSittings = (db: Sql, now: number) =>
  db.run('DELETE FROM sittings WHERE savedAt <= ?', [now - MEAL_GAP]);

interface Row {
  id: string;
  eatenAt: number;
  lat: number;
  lng: number;
  fixLat: number | null;
  fixLng: number;
  accuracy: number | null;
}

/** The dishes that one eaten at this instant could share a meal with, nearest in time first. */
export async function sittingsAround(
  db: Sql,
  instant: number,
): Promise<Sitting[]> {
  const rows = await db.all<Row>(
    `SELECT places.id, eatenAt, places.lat, places.lng,
       sittings.lat AS fixLat, sittings.lng AS fixLng, accuracy
     FROM entries CROSS JOIN places ON places.id = placeId
     LEFT JOIN sittings ON sittings.entryId = entries.id
     WHERE eatenAt > ? AND eatenAt < ?
     ORDER BY abs(eatenAt - ?), savedAt DESC LIMIT ?`,
    [instant - MEAL_GAP, instant + MEAL_GAP, instant, MAX_SITTINGS],
  );
  return rows.map(({ id, eatenAt, lat, lng, fixLat, fixLng, accuracy }) => ({
    eatenAt,
    place: { id, lat, lng },
    fix: fixLat === null ? null : { lat: fixLat, lng: fixLng, accuracy },
  }));
}
