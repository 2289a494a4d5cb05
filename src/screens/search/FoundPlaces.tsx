import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '@/components/forms/ActionButton';
import {
  type JournalFinds,
  useFoundPlaces,
} from '@/hooks/search/useFoundPlaces';
import { useGo } from '@/hooks/useGo';
import { PlaceRows } from '../places/PlaceRows';
import { TipRow } from '../tips/TipRow';

/** The places and tips that a search finds beside its entries. */
export function FoundPlaces({ found }: { found: JournalFinds }) {
  const navigation = useNavigation();
  const go = useGo();
  const { places: shown, showMore } = useFoundPlaces(found);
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
      {showMore && (
        <ActionButton kind="text" text="More places" onPress={showMore} />
      )}
    </>
  );
}
