import { atom, useAtomValue } from 'jotai';
import { useState } from 'react';
import { WORLD_VIEW } from '@/rules/map/viewport';
import type { Core } from '@/services/core';
import {
  picksForTonight,
  somewhereNew,
  type TonightRequest,
} from '@/services/places/tonight';
import { ofCore } from '@/services/queries/sharedQueries';
import { roughPositionAtom } from '@/store/atoms/location';
import { mapCentreAtom } from '@/store/atoms/map';
import type { Point } from '@/types/geo';
import type { TonightOrigin } from '@/types/places';
import { useRoughPosition } from '../usePosition';
import { useCoreQuery, useQuery } from '../useQuery';
import { useReadAhead } from '../useReadAhead';

type Choice = Omit<TonightRequest, 'from'> & { from?: TonightOrigin };

const FIRST_CHOICE: Choice = { tagKeys: [], round: 0 };

const hereAtom = atom((get): TonightOrigin => {
  const position = get(roughPositionAtom);
  const { lat, lng } = position ?? get(mapCentreAtom) ?? WORLD_VIEW;
  return { kind: position ? 'user' : 'map', lat, lng };
});

const picksOf = (choice: Choice, here: TonightOrigin) =>
  ofCore(picksForTonight, { ...choice, from: choice.from ?? here });

export const tonightReading = ({ store }: Core, from?: TonightOrigin) =>
  picksOf({ ...FIRST_CHOICE, from }, store.get(hereAtom));

/** Only for where the user is, so that panning the map reads nothing. */
export function useTonightAhead(): void {
  const position = useRoughPosition();
  useReadAhead(
    position && picksOf(FIRST_CHOICE, { kind: 'user', ...position }),
  );
}

export function useTonight(from?: TonightOrigin) {
  const [choice, setChoice] = useState<Choice>({ ...FIRST_CHOICE, from });
  const here = useAtomValue(hereAtom);
  const query = useQuery(picksOf(choice, here));
  return { query, choice, setChoice, located: here.kind === 'user' };
}

export const useSomewhereNew = ({ lat, lng }: Point) =>
  useCoreQuery(somewhereNew, { lat, lng });
