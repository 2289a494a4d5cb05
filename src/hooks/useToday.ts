import { localDay, mealTimeAt } from '@/rules/mealTime';
import { useCore } from './useCore';

/** The device's date, as `YYYY-MM-DD`. */
export function useToday(): string {
  const { clock } = useCore().device;
  return localDay(mealTimeAt(clock.now(), clock.utcOffsetAt));
}
