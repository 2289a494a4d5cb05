import { array, number, object, string } from 'yup';
import type { WatchList } from '@/types/watch';

const STORAGE_KEY = 'spoonmark-watch-list';

const listSchema = object({
  format: number().required().oneOf([1]),
  version: number().required().integer(),
  radiusKm: number().required().positive(),
  unit: string().required().oneOf(['km', 'mi']),
  places: array(
    object({
      name: string().defined(),
      lat: number().required().min(-90).max(90),
      lng: number().required().min(-180).max(180),
      rating: number().min(1).max(5).nullable(),
      dish: string().nullable(),
    }),
  ).required(),
}).strict();

export function decodeList(payload: string | null): WatchList | null {
  try {
    return listSchema.validateSync(JSON.parse(payload ?? '')) as WatchList;
  } catch {
    return null;
  }
}

type Shelf = Pick<Storage, 'getItem' | 'setItem'>;

export const storedPayload = (storage: Shelf) => storage.getItem(STORAGE_KEY);

/** Stores a list unless it is unreadable or no newer than the stored one. */
export function offerList(storage: Shelf, payload: string): void {
  const offered = decodeList(payload);
  const stored = decodeList(storedPayload(storage));
  if (offered && (!stored || offered.version > stored.version)) {
    storage.setItem(STORAGE_KEY, payload);
  }
}
