import type { CityFilter } from '@/hooks/map/cityMap';
import { useCityAhead } from '@/hooks/places/usePlaceList';
import type { PlaceListing } from '@/types/places';

/** Keeps a city's screen read. It is a component so that the answers render nothing else. */
export function CityAhead({ choices }: { choices: PlaceListing & CityFilter }) {
  useCityAhead(choices);
  return null;
}
