import type { Core } from '@/services/core';
import { areaAt } from '@/services/places/ensurePlace';
import type { Spot } from '@/types/venues';
import { useCoreQuery } from '../useQuery';

const townAt = async (core: Core, spot: Spot | null) =>
  spot && (await areaAt(core, spot)).city;

export function useTownAt(spot: Spot | null): string | null {
  const query = useCoreQuery(townAt, spot);
  return query.outdated ? null : (query.data ?? null);
}
