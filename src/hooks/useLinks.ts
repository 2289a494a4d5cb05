import { directionsUrl, phoneUrl } from '@/rules/places/directions';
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
    openWebPage: (url: string) =>
      attempt('The link could not be opened.', () => links.open(url)),
    call: (phone: string) =>
      attempt('This device cannot make calls.', () =>
        links.open(phoneUrl(phone)),
      ),
    openSettings: () =>
      attempt('The system settings could not be opened.', () =>
        links.openSettings(),
      ),
  };
}
