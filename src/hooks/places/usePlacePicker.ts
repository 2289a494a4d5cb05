import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback } from 'react';
import { placeRequestAtom } from '@/store/atoms/placeRequest';
import type { PlaceChoice } from '@/types/journal';
import type { PlaceRequest } from '@/types/venues';

/** Gives `pickPlace`, which opens the picker and answers null if the user goes back. */
export function usePlacePicker() {
  const navigation = useNavigation();
  const store = useStore();
  return useCallback(
    (request: PlaceRequest) =>
      new Promise<PlaceChoice | null>(answer => {
        store.get(placeRequestAtom)?.answer(null);
        store.set(placeRequestAtom, { ...request, answer });
        navigation.navigate('PlacePicker');
      }),
    [navigation, store],
  );
}
