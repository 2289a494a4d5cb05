import { HOUR } from '@/constants/time';
import { zoneOffset } from '../zoneOffset';

/** Stands still until it is moved. */
export function createFakeClock(start = Date.UTC(2026, 3, 3, 12)) {
  let now = start;
  let uptime = HOUR;
  const clock = {
    utcOffset: 0,
    now: () => now,
    uptime: () => uptime,
    utcOffsetAt: (instant: number, zone?: string): number =>
      zone ? zoneOffset(instant, zone) : clock.utcOffset,
    /** Time passes. Backwards, it can only be the date that moves. */
    advance(milliseconds: number) {
      now += milliseconds;
      uptime += Math.max(0, milliseconds);
    },
    /** The date is changed, and no time passes. */
    shiftDate(milliseconds: number) {
      now += milliseconds;
    },
    restart() {
      uptime = 0;
    },
  };
  return clock;
}
