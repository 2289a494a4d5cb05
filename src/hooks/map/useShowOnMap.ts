import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { wantedPinsAtom } from '@/store/atoms/map';
import type { PinFilter } from '@/types/pins';

/** Gives a function that opens the Map on a list's places. */
export function useShowOnMap() {
  const navigation = useNavigation();
  const want = useSetAtom(wantedPinsAtom);
  return ({ shelf, city, cuisine, text, tagKeys }: PinFilter) => {
    want({
      shelf: shelf === 'been' ? null : shelf,
      city,
      cuisine,
      text,
      tagKeys,
    });
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  };
}
