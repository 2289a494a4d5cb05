import type { TimedDish } from '@/rules/meals/redate';
import type { DeletedEntry, Entry, EntrySummary } from '@/types/journal';
import { groupedBy } from '@/utils/collections';
import { photosOfEntries } from './photos/photos';
import { findPlace } from './places/places';
import { fieldSql } from './recordColumns';
import { readRecord } from './records';
import { LIST, listOf, type Sql } from './sql';
import { tagsOfEntries } from './tags';

type SummaryRow = Omit<EntrySummary, 'place' | 'cover' | 'tags' | 'people'> &
  Omit<EntrySummary['place'], 'id'> & { placeId: string };

const FROM_RECORD = (['notes', 'priceAmount', 'currency', 'createdAt'] as const)
  .map(name => `${fieldSql('entry', name)} AS ${name}`)
  .join();

export async function findEntry(db: Sql, id: string): Promise<Entry | null> {
  const record = await readRecord(db, 'entry', id);
  if (!record || record.deleted) {
    return null;
  }
  const [place, photos, tagsOf] = await Promise.all([
    findPlace(db, record.placeId),
    photosOfEntries(db, [id]),
    tagsOfEntries(db, [id]),
  ]);
  return place && { ...record, place, photos, ...tagsOf(id) };
}

/** What lists show of these entries, in the order given. */
export async function entrySummaries(
  db: Sql,
  ids: readonly string[],
): Promise<EntrySummary[]> {
  if (!ids.length) {
    return [];
  }
  const [rows, photos, tagsOf] = await Promise.all([
    db.all<SummaryRow>(
      `SELECT entries.id, dishName, rating, eatenAt, utcOffset, ${FROM_RECORD},
         placeId, name, city, lat, lng
       FROM json_each(?) wanted
       CROSS JOIN entries ON entries.id = wanted.value
       CROSS JOIN places ON places.id = placeId
       CROSS JOIN records ON records.id = entries.id AND records.type = 'entry'
       ORDER BY wanted.key`,
      [listOf(ids)],
    ),
    photosOfEntries(db, ids),
    tagsOfEntries(db, ids),
  ]);
  const photosByEntry = groupedBy(photos, photo => photo.entryId);
  return rows.map(({ placeId, name, city, lat, lng, ...entry }) => ({
    ...entry,
    place: { id: placeId, name, city, lat, lng },
    cover: photosByEntry.get(entry.id)?.[0] ?? null,
    ...tagsOf(entry.id),
  }));
}

export const entryTimes = (db: Sql, ids: readonly string[]) =>
  db.all<TimedDish>(
    `SELECT entries.id, eatenAt, utcOffset, placeId, lat, lng
     FROM entries CROSS JOIN places ON places.id = placeId WHERE entries.id IN ${LIST}`,
    [listOf(ids)],
  );

export const countEntries = (db: Sql): Promise<number> =>
  db.count('SELECT sum(entryCount) FROM rating_totals');

export const bestEntryAt = (db: Sql, placeId: string) =>
  db.get<Pick<EntrySummary, 'id' | 'dishName' | 'rating'>>(
    'SELECT id, dishName, rating FROM entries WHERE placeId = ? ORDER BY rating DESC, eatenAt DESC LIMIT 1',
    [placeId],
  );

/** Deleted entries that still have their content, latest deletion first. */
export const deletedEntries = (db: Sql, limit: number) =>
  db.all<DeletedEntry>(
    `SELECT entry.id, entry.deletedAt, entry.body ->> 'dishName' AS dishName,
       (SELECT body ->> 'name' FROM records WHERE id = entry.ownerId AND type = 'place') AS placeName
     FROM records entry INDEXED BY records_by_deletion
     WHERE entry.deletedAt IS NOT NULL AND entry.type = 'entry' AND entry.ownerId IS NOT NULL
     ORDER BY entry.deletedAt DESC LIMIT ?`,
    [limit],
  );
