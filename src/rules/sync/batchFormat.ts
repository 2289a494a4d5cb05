import type { AnyRecord, RecordKey } from '@/types/records';
import { invalidField } from '../records/validation';

const FORMAT = 2;
export const MAX_BATCH_BYTES = 1024 * 1024;

export interface Batch {
  records: AnyRecord[];
  /** Copies of the entries' places, for a device that lacks them. */
  places: AnyRecord[];
  /** Something in it was unreadable. The lists hold what was sound. */
  damaged: boolean;
}

export const UNREADABLE_BATCH: Batch = {
  records: [],
  places: [],
  damaged: true,
};

const isSound = (value: unknown): value is AnyRecord => !invalidField(value);

function parseObject(text: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(text));
  } catch {
    return {};
  }
}

export function parseBatch(text: string): Batch | 'newerFormat' {
  const { format, records, places } = parseObject(text);
  if (Number.isInteger(format) && Number(format) > FORMAT) {
    return 'newerFormat';
  }
  const isKnown = format === 1 || format === FORMAT;
  if (!isKnown || !Array.isArray(records) || !Array.isArray(places)) {
    return UNREADABLE_BATCH;
  }
  const sound = {
    records: records.filter(isSound),
    places: places.filter(isSound),
  };
  const damaged =
    sound.records.length < records.length ||
    sound.places.length < places.length;
  return { ...sound, damaged };
}

/** A record in its travel form, with its length in UTF-8. */
export interface EncodedRecord extends RecordKey {
  json: string;
  bytes: number;
}

const joined = (records: Iterable<EncodedRecord>) =>
  Array.from(records, record => record.json).join();

const batchText = (records: string, places: string) =>
  `{"format":${FORMAT},"records":[${records}],"places":[${places}]}`;

/** Fills one file. */
export function createBatchPacker() {
  const records: EncodedRecord[] = [];
  const copies: EncodedRecord[] = [];
  const placeIds = new Set<string>();
  let size = batchText('', '').length;
  return {
    records,
    /** False, and nothing is added, when there is no room. An empty file takes anything. */
    add(record: EncodedRecord, place?: EncodedRecord): boolean {
      const copy = place && !placeIds.has(place.id) ? place : null;
      const added = record.bytes + 1 + (copy ? copy.bytes + 1 : 0);
      if (records.length && size + added > MAX_BATCH_BYTES) {
        return false;
      }
      size += added;
      records.push(record);
      if (copy) {
        copies.push(copy);
        placeIds.add(copy.id);
      } else if (record.type === 'place') {
        placeIds.add(record.id);
      }
      return true;
    },
    text: () => batchText(joined(records), joined(copies)),
  };
}
