import type { ImportRow, KeyedRow } from '@/types/imports';
import { foldText } from '@/utils/fold';
import { idFromName } from '../placeIdentity';
import { tagKey } from '../tags';
import { settlePrice } from './prices';

const idOf = (...parts: unknown[]) =>
  idFromName(`import:${JSON.stringify(parts)}`);

const whereabouts = ({ point, address, city, link }: ImportRow) =>
  point
    ? [point.lat.toFixed(5), point.lng.toFixed(5)]
    : [foldText(address ?? ''), foldText(city ?? ''), link];

/**
 * Names the rows of one file by what they say, whatever their order or spelling.
 * Identical rows are numbered, because two identical coffees are two entries.
 */
export function createRowKeys(): (row: ImportRow) => KeyedRow {
  const repeats = new Map<string, number>();
  return row => {
    const place = [foldText(row.name ?? ''), ...whereabouts(row)];
    const content = JSON.stringify([
      place,
      foldText(row.dish ?? ''),
      row.notes,
      settlePrice(row.price, null).priceAmount,
      row.rating ? [row.rating, row.time] : row.tags.map(tagKey).sort(),
    ]);
    const repeat = repeats.get(content) ?? 0;
    repeats.set(content, repeat + 1);
    const key = idOf(content, repeat);
    return { key, placeKey: place.some(Boolean) ? idOf(place) : key, row };
  };
}
