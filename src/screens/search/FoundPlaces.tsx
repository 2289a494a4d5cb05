import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton } from '@/components/forms/ActionButton';
import { useGo } from '@/hooks/useGo';
import type { Place } from '@/types/journal';
import type { Tip } from '@/types/tips';
import { PlaceRows } from '../places/PlaceRows';
import { TipRow } from '../tips/TipRow';

const FIRST_PLACES = 3;

/** The places and tips that a search finds beside its entries. */
export function FoundPlaces({
  places,
  alone,
}: {
  places: (Place | Tip)[];
  alone: boolean;
}) {
  const navigation = useNavigation();
  const go = useGo();
  const [expanded, setExpanded] = useState(false);
  const all = alone || expanded;
  const shown = all ? places : places.slice(0, FIRST_PLACES);
  return (
    <>
      <PlaceRows
        places={shown.filter(place => 'lat' in place)}
        onPress={place => go('Place', { placeId: place.id })}
      />
      {shown.map(tip =>
        'lat' in tip ? null : (
          <TipRow
            key={tip.id}
            apart
            tip={tip}
            onPress={() => navigation.navigate('Tip', { tipId: tip.id })}
          />
        ),
      )}
      {!all && places.length > FIRST_PLACES && (
        <ActionButton
          kind="text"
          text="More places"
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
