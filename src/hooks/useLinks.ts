import { directionsUrl } from '@/rules/directions';
import type { Point } from '@/types/geo';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';

export function useLinks() {
  const { links } = useCore().device;
  const { attempt } = useFeedback();
  return {
    openDirections: (place: Point & { name: string }) =>
      attempt('No maps app answered. Install one to get directions.', () =>
        links.open(directionsUrl(links.mapsScheme, place)),
      ),
    openSettings: () =>
      attempt('The system settings could not be opened.', () =>
        links.openSettings(),
      ),
  };
}
