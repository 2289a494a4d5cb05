import { useSyncExternalStore } from 'react';
import { localDay, mealTimeAt } from '@/rules/meals/mealTime';
import { useCore } from './useCore';

/** The device's date, as `YYYY-MM-DD`. It is read again when the app comes back to the front. */
export function useToday(): string {
  const { clock, onForeground } = useCore().device;
  return useSyncExternalStore(onForeground, () =>
    localDay(mealTimeAt(clock.now(), clock.utcOffsetAt)),
  );
}
