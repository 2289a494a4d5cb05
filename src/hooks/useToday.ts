import { useSyncExternalStore } from 'react';
import { MINUTE } from '@/constants/time';
import { localDay, mealTimeAt } from '@/rules/meals/mealTime';
import { useCore } from './useCore';

/** The device's date, as `YYYY-MM-DD`. It is read again when the app comes back to the front. */
export function useToday(): string {
  const { clock, onForeground } = useCore().device;
  return useSyncExternalStore(onForeground, () =>
    localDay(mealTimeAt(clock.now(), clock.utcOffsetAt)),
  );
}

/** The time, to the end of this minute. A component cannot ask the clock, since its result would be kept. */
export function useNow(): number {
  const { clock, onForeground } = useCore().device;
  return useSyncExternalStore(
    onForeground,
    () => Math.ceil(clock.now() / MINUTE) * MINUTE,
  );
}
