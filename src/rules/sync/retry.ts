import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';

const DELAYS = [MINUTE, 5 * MINUTE, 30 * MINUTE];
const TIMER_SLACK = SECOND;
const FIRST_LOOK = 2 * MINUTE;

export interface Backoff {
  failures: number;
  retryAt: number | null;
}

export const NO_FAILURES: Backoff = { failures: 0, retryAt: null };

/**
 * The next try after a failure: in 1, 5 and 30 minutes, then hourly. Null for an
 * extra try ahead of time, as after an edit or a launch, which leaves the plan alone.
 */
export function afterFailure(
  { failures, retryAt }: Backoff,
  now: number,
): Backoff | null {
  const wait = (retryAt ?? now) - now;
  return wait > TIMER_SLACK && wait <= HOUR
    ? null
    : { failures: failures + 1, retryAt: now + (DELAYS[failures] ?? HOUR) };
}

/** Each wait for another device's photos is as long as all those since anything last came. */
export const nextLookAt = (lastProgressAt: number, now: number): number =>
  now + Math.min(Math.max(now - lastProgressAt, FIRST_LOOK), DAY);
