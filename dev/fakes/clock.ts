import type { Clock } from '@/types/platform';
import { zoneOffset } from '../zoneOffset';

/** Stands still until it is moved. */
export function createFakeClock(
  start = Date.UTC(2026, 3, 3, 12),
): Clock & { advance(milliseconds: number): void; utcOffset: number } {
  let now = start;
  const clock = {
    utcOffset: 0,
    now: () => now,
    utcOffsetAt: (instant: number, zone?: string) =>
      zone ? zoneOffset(instant, zone) : clock.utcOffset,
    advance(milliseconds: number) {
      now += milliseconds;
    },
  };
  return clock;
}
