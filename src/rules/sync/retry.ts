import { HOUR, MINUTE, SECOND } from '@/constants/time';

const DELAYS = [MINUTE, 5 * MINUTE, 30 * MINUTE];
const TIMER_SLACK = SECOND;

export interface Backoff {
  failures: number;
  retryAt: number | null;
}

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
