import { useState } from 'react';
import { BlankState } from '@/components/feedback/BlankState';
import { Pending } from '@/components/feedback/Pending';
import { ActionButton } from '@/components/forms/ActionButton';
import { Column } from '@/components/layout/Stack';
import {
  usePinKinds,
  usePlacesIn,
  usePlacesInAhead,
} from '@/hooks/map/usePins';
import { useIsWide } from '@/theme';
import type { Bounds } from '@/types/geo';
import type { Pin, PinFilter } from '@/types/pins';
import { PlaceRows } from '../places/PlaceRows';

export interface AreaPlacesProps {
  bounds: Bounds;
  filter: PinFilter;
  onOpen(place: Pin): void | Promise<void>;
}

const FIRST_FEW = { sheet: 6, side: 12 };
const MORE = 24;

export const useAreaPlacesAhead = (area: AreaPlacesProps | null) =>
  usePlacesInAhead(area, FIRST_FEW.sheet + 1);

/** The pins in an area, best first. */
export function AreaPlaces({ bounds, filter, onOpen }: AreaPlacesProps) {
  const [limit, setLimit] = useState(FIRST_FEW[useIsWide() ? 'side' : 'sheet']);
  const query = usePlacesIn({ filter, bounds }, limit + 1);
  const kinds = usePinKinds();
  if (!query.data) {
    return <Pending query={query} />;
  }
  if (!query.data.length) {
    // An empty journal says why on the map itself.
    return (
      (kinds?.hasRated || kinds?.hasWishes) && (
        <BlankState
          icon="map"
          title="No places here"
          message="Move the map or zoom out."
        />
      )
    );
  }
  return (
    <Column>
      <PlaceRows places={query.data.slice(0, limit)} onPress={onOpen} />
      {query.data.length > limit && (
        <ActionButton
          kind="text"
          text="Show more"
          onPress={() => setLimit(limit + MORE)}
        />
      )}
    </Column>
  );
}
