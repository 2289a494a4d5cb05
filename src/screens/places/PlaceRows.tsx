import { Column } from '@/components/layout/Stack';
import { PlaceBadge } from '@/components/places/PlaceBadge';
import { ListRow } from '@/components/ui/ListRow';
import { MeanStars } from '@/components/ui/Stars';
import { useDistanceLabel } from '@/hooks/usePosition';
import { placeStanding } from '@/rules/places/listing';
import type { Place } from '@/types/journal';
import { dotted } from '@/utils/text';

interface PlaceRowsProps {
  places: Place[];
  onPress(place: Place): void;
}

export function PlaceRows({ places, onPress }: PlaceRowsProps) {
  const distanceTo = useDistanceLabel();
  return (
    <Column>
      {places.map(place => (
        <ListRow
          key={place.id}
          title={place.name}
          otherTitle={place.latinName}
          subtitle={dotted(placeStanding(place), place.city, distanceTo(place))}
          leading={<PlaceBadge rating={place.bestRating} />}
          detail={
            place.meanRating ? <MeanStars mean={place.meanRating} /> : undefined
          }
          onPress={() => onPress(place)}
        />
      ))}
    </Column>
  );
}
