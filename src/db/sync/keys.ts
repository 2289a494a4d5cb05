import type { RecordKey } from '@/types/records';

/** A table of `id` and `type`, bound to `keysOf(keys)`. */
export const KEYS =
  '(SELECT value ->> 0 AS id, value ->> 1 AS type FROM json_each(?))';

export const keysOf = (keys: readonly RecordKey[]): string =>
  JSON.stringify(keys.map(key => [key.id, key.type]));
