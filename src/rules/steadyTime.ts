import { DAY } from '@/constants/time';

/** Across a restart only the date tells how long it has been. It is believed this far. */
const MOST_UNMEASURED = 60 * DAY;

export interface ClockReading {
  date: number;
  uptime: number;
}

/** The time that has really passed, however the device's date was set meanwhile. In doubt, the least. */
export function timeBetween(then: ClockReading, now: ClockReading): number {
  if (now.uptime >= then.uptime) {
    return now.uptime - then.uptime;
  }
  return now.uptime + believedTime(now.date - then.date - now.uptime);
}

/** How much of a stretch to count when only the date speaks for it. */
export const believedTime = (byTheDate: number): number =>
  byTheDate > 0 && byTheDate <= MOST_UNMEASURED ? byTheDate : 0;
