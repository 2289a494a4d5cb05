import type { PlaceFields } from '@/types/records';
import type { PlaceArea, Town } from '@/types/venues';

/**
 * Where a place is said to be: by a person's correction, else by the town that this device
 * has worked out, else as it was when it was saved.
 */
export function areaOf(
  place: Pick<PlaceFields, 'town' | 'city' | 'countryCode'>,
  found: Town | null,
): PlaceArea {
  const city = place.town ?? found?.name ?? place.city;
  const inTown = city === found?.name ? found : null;
  return {
    city,
    metro: found?.metro ?? city,
    district: inTown?.district ?? null,
    borough: inTown?.borough ?? null,
    countryCode: found?.countryCode ?? place.countryCode,
  };
}
