import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { latestPin } from '@/db/map/pins';
import type { Sql } from '@/db/sql';
import { cameraAt, WORLD_VIEW } from '@/rules/map/viewport';
import { placeRequestAtom } from '@/store/atoms/placeRequest';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import { useJournalQuery } from '../useQuery';

async function firstCamera(db: Sql, near: Point | null) {
  const point = near ?? (await latestPin(db));
  return point ? cameraAt(point) : WORLD_VIEW;
}

/** The picker's side of `usePlacePicker`. However the screen is left, its caller is answered. */
export function usePlaceRequest() {
  const navigation = useNavigation();
  const store = useStore();
  const [request] = useState(() => store.get(placeRequestAtom));
  const opening = useJournalQuery(firstCamera, request?.near ?? null);

  useEffect(
    () => navigation.addListener('beforeRemove', () => request?.answer(null)),
    [navigation, request],
  );

  function finish(choice: PlaceChoice | null) {
    // A second tap, while the screen slides away, must not close the one beneath.
    if (navigation.isFocused()) {
      request?.answer(choice);
      navigation.goBack();
    }
  }

  return { request, opening, finish };
}
