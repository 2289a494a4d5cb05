import { areaAt } from '@/services/places/ensurePlace';
import type { Spot } from '@/types/venues';
import { useCoreQuery } from '../useQuery';

export function useTownAt(spot: Spot | null): string | null {
  const query = useCoreQuery(
    async (core, at) => at && (await areaAt(core, at)).city,
    spot,
  );
  return query.outdated ? null : (query.data ?? null);
}
