import { v5 as uuidFromName } from 'uuid';
import type { Point } from '@/types/geo';
import type { Place, PlaceChoice } from '@/types/journal';
import type { Venue } from '@/types/venues';
import { knownDetails } from '../venues/venueDetails';

const NAMESPACE = 'c3b0f6de-5a47-4c19-9d2e-71f84a6be0d5';

/** The same UUID for the same name on every device, as for a venue's `externalId`. */
export const idFromName = (name: string | Uint8Array): string =>
  uuidFromName(name, NAMESPACE);

export const pinChoice = ({ lat, lng }: Point, name = ''): PlaceChoice => ({
  placeId: null,
  externalId: null,
  name,
  lat,
  lng,
  address: null,
  category: null,
});

export const venueChoice = (venue: Venue | Place): PlaceChoice => ({
  ...pinChoice(venue, venue.name),
  externalId: venue.externalId,
  address: venue.address,
  category: venue.category,
  ...knownDetails(venue),
});

export const savedChoice = (place: Place): PlaceChoice => ({
  ...venueChoice(place),
  placeId: place.id,
});

export const isDroppedPin = (choice: PlaceChoice): boolean =>
  !choice.placeId && !choice.externalId;

/** What a pin that was left blank is called. */
export const pinName = (dish: string, city: string | null): string =>
  [dish, city].filter(Boolean).join(' in ');

/** Whether a place has no name but that of one of its dishes. */
export const isUnnamed = (
  { name, city }: { name: string; city: string | null },
  dishes: readonly { dishName: string }[],
): boolean => dishes.some(({ dishName }) => name === pinName(dishName, city));

/** The same for two choices of one saved place or venue. It is not a place's id: see `placeIdFor`. */
export const choiceKey = ({
  placeId,
  externalId,
}: PlaceChoice): string | null => externalId ?? placeId;
