import { believedTime, timeBetween } from '@/rules/steadyTime';
import type { Clock } from '@/types/platform';
import { readDeviceState, saveDeviceState } from './deviceState';
import type { Sql } from './sql';

const readingOf = (clock: Clock) => ({
  date: clock.now(),
  uptime: clock.uptime(),
});

/** Gives the journal's `steadyNow`. It runs before the migrations, so tables may be missing. */
export async function startSteadyClock(db: Sql, clock: Clock) {
  const now = readingOf(clock);
  const tables = await db.column<string>(
    "SELECT name FROM sqlite_schema WHERE name IN ('device_state', 'records')",
  );
  const mark =
    tables.includes('device_state') && (await readDeviceState(db, 'clock'));
  let start = now.date;
  if (mark) {
    start = mark.steady + timeBetween(mark, now);
  } else if (tables.includes('records')) {
    // Format 1 went by the date, so its latest deletion stands in for a mark.
    const latest = await db.count(
      'SELECT max(deletedAt) FROM records WHERE deletedAt <= ?',
      [now.date],
    );
    start = latest ? latest + believedTime(now.date - latest) : now.date;
  }
  return () => Math.round(start + clock.uptime() - now.uptime);
}

/** Notes where the clock stands, for the next launch to go on from. */
export const markSteadyClock = (db: Sql, clock: Clock, steady: number) =>
  saveDeviceState(db, 'clock', { ...readingOf(clock), steady });
