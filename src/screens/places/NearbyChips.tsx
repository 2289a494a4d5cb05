import { ChipStrip } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { useNearbyPlaces } from '@/hooks/places/useNearbyPlaces';
import { placeLabel } from '@/rules/labels';
import { choiceKey } from '@/rules/places/placeIdentity';
import type { Point } from '@/types/geo';
import type { Place, PlaceChoice } from '@/types/journal';

interface NearbyChipsProps {
  near: Point;
  chosen: PlaceChoice | null;
  /** Null when the chosen one is tapped again. */
  onChoose(choice: PlaceChoice | null): void;
}

const savedIcon = (place: Place) => (place.entryCount ? 'map-pin' : 'bookmark');

export function NearbyChips({ near, chosen, onChoose }: NearbyChipsProps) {
  const places = useNearbyPlaces(near);
  const chosenKey = chosen && choiceKey(chosen);
  return (
    places.length > 0 && (
      <ChipStrip>
        {places.map(place => {
          const key = choiceKey(place);
          return (
            <Chip
              key={key}
              text={placeLabel(place)}
              icon={place.saved ? savedIcon(place.saved) : undefined}
              selected={key === chosenKey}
              onPress={() => onChoose(key === chosenKey ? null : place)}
            />
          );
        })}
      </ChipStrip>
    )
  );
}
