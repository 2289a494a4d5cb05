import {
  picksForTonight,
  somewhereNew,
  type TonightRequest,
} from '@/services/places/tonight';
import type { Point } from '@/types/geo';
import { useCoreQuery } from '../useQuery';

export const useTonight = (request: TonightRequest) =>
  useCoreQuery(picksForTonight, request);

export const useSomewhereNew = ({ lat, lng }: Point) =>
  useCoreQuery(somewhereNew, { lat, lng });
