import {
  picksForTonight,
  type TonightRequest,
} from '@/services/places/tonight';
import { useCoreQuery } from '../useQuery';

export const useTonight = (request: TonightRequest) =>
  useCoreQuery(picksForTonight, request);
