import { selectPlaces } from '../places';
import { fieldSql } from '../recordColumns';
import { clause, LIST, listOf, type Sql } from '../sql';

/** Places by their folded names, which open their search text. */
export const placesNamed = (db: Sql, foldedNames: Iterable<string>) =>
  selectPlaces(
    db,
    clause(
      `substr(searchText, 1, instr(searchText || char(10), char(10)) - 1) IN ${LIST}`,
      listOf(foldedNames),
    ),
  );

export const placesWithIds = (db: Sql, ids: Iterable<string>) =>
  selectPlaces(db, clause(`id IN ${LIST}`, listOf(ids)));

/** The tags of these places, and of their entries. */
export const tagKeysAt = (db: Sql, placeIds: Iterable<string>) =>
  db.all<{ placeId: string; tagKey: string }>(
    `SELECT placeId, nameKey AS tagKey FROM place_tags CROSS JOIN tags ON key = place_tags.tagKey
     WHERE placeId IN ${LIST}`,
    [listOf(placeIds)],
  );

export interface Meal {
  placeId: string;
  dishKey: string;
  day: string;
  rating: number;
  notes: string;
}

export const mealsAt = (db: Sql, placeIds: Iterable<string>) =>
  db.all<Meal & { id: string }>(
    `SELECT entries.id, placeId, dishKey, day, rating, ${fieldSql('entry', 'notes')} AS notes
     FROM entries CROSS JOIN records ON records.id = entries.id AND type = 'entry'
     WHERE placeId IN ${LIST}`,
    [listOf(placeIds)],
  );
