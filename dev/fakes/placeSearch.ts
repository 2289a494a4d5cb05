import type { PlaceSearch, Venue } from '@/types/venues';
import { TimeoutError } from '@/utils/async';
import { foldText } from '@/utils/fold';

export type FakePlaceSearchMode = 'fixed' | 'empty' | 'timeout' | 'silent';

export const FIXED_VENUES: Venue[] = [
  ['Tasca do Largo', 38.7111, -9.1398, 'restaurant'] as const,
  ['Café da Esquina', 38.7102, -9.1389, 'cafe'] as const,
  ['Padaria Azul', 38.7119, -9.1411, 'bakery'] as const,
].map(([name, lat, lng, category], index) => ({
  externalId: `fake:${index + 1}`,
  name,
  lat,
  lng,
  address: `Rua do Exemplo ${index + 1}`,
  category,
}));

/** `timeout` throws at once; `silent` never answers. */
export function createFakePlaceSearch(mode: FakePlaceSearchMode): PlaceSearch {
  async function answer(query: string): Promise<Venue[]> {
    switch (mode) {
      case 'timeout':
        throw new TimeoutError('The place search timed out');
      case 'silent':
        return new Promise(() => {});
      case 'empty':
        return [];
      case 'fixed':
        return FIXED_VENUES.filter(venue =>
          foldText(venue.name).includes(foldText(query)),
        );
    }
  }
  return { nearby: () => answer(''), text: answer };
}
