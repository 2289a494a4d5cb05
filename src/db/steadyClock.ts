import { type SteadyTime, steadyTimeAt } from '@/rules/steadyTime';
import type { Clock } from '@/types/platform';
import { readDeviceState } from './deviceState';
import type { Sql } from './sql';

const readingOf = (clock: Clock) => ({
  date: clock.now(),
  uptime: clock.uptime(),
});

/** It runs before the migrations, so tables may be missing. */
async function timeAtLaunch(db: Sql, clock: Clock): Promise<SteadyTime> {
  const now = readingOf(clock);
  const tables = await db.column<string>(
    "SELECT name FROM sqlite_schema WHERE name IN ('device_state', 'records')",
  );
  const mark =
    tables.includes('device_state') && (await readDeviceState(db, 'clock'));
  if (mark) {
    return steadyTimeAt(mark, now);
  }
  // Format 1 went by the date, so its latest deletion stands in for a mark, with nothing measured since.
  const latest =
    tables.includes('records') &&
    (await db.count('SELECT max(deletedAt) FROM records WHERE deletedAt <= ?', [
      now.date,
    ]));
  const date = latest || now.date;
  const then = { date, steady: date, uptime: Infinity };
  return { ...steadyTimeAt(then, { ...now, uptime: 0 }), ...now };
}

/** Gives the journal's `steadyTime`, going on from the one last saved in the device's state. */
export async function startSteadyClock(db: Sql, clock: Clock) {
  const launch = await timeAtLaunch(db, clock);
  return () => steadyTimeAt(launch, readingOf(clock));
}
