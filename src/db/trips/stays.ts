import type { Stay } from '@/types/trips';
import { forReading, recordsWhere } from '../records';
import { clause, type Sql } from '../sql';

export async function allStays(db: Sql): Promise<Stay[]> {
  const rows = await db.all<{ square: number; atHome: number; days: string }>(
    'SELECT square, atHome, json_group_array(dayNumber) AS days FROM stays GROUP BY square, atHome',
  );
  return rows.map(({ square, atHome, days }) => ({
    square,
    atHome: !!atHome,
    days: JSON.parse(days) as number[],
  }));
}

const LIVE_CHOICES = clause(
  "type = 'tripChoice' AND targetId IS NOT NULL AND NOT deleted",
);

export const tripChoices = async (db: Sql) =>
  (await recordsWhere(db, LIVE_CHOICES)).map(forReading<'tripChoice'>);
