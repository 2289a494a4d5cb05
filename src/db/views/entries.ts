import { LIST, listOf, type Sql } from '../sql';
import { kindsOfEntries } from './families';
import type { EntryRow, View } from './stale';
import { entryTotals } from './totals';

const RETURNING_ROW = 'RETURNING placeId, family, cuisine';

const INSERT_ENTRIES = `
  INSERT INTO entries (id, placeId, dishName, dishKey, rating, eatenAt, utcOffset, day,
    family, cuisine, priceAmount, currency, loggedAt)
  SELECT entry.id, places.id, entry.body ->> 'dishName',
    substr(entry.folded, 1, instr(entry.folded, char(10)) - 1),
    entry.body ->> 'rating', entry.body ->> 'eatenAt', entry.body ->> 'utcOffset',
    date((entry.body ->> 'eatenAt') / 1000 + (entry.body ->> 'utcOffset') * 60, 'unixepoch'),
    kind.value ->> 0, kind.value ->> 1,
    entry.body ->> 'priceAmount', entry.body ->> 'currency', entry.body ->> 'createdAt'
  FROM json_each(?) kind CROSS JOIN records entry ON entry.id = kind.key AND entry.type = 'entry'
  LEFT JOIN place_redirects redirect ON redirect.id = entry.ownerId
  CROSS JOIN places ON places.id = coalesce(redirect.targetId, entry.ownerId)
  ${RETURNING_ROW}`;

const INSERT_TAGS = `
  INSERT INTO entry_tags
  SELECT DISTINCT entries.id, tagKey, placeId, rating, eatenAt
  FROM entries CROSS JOIN records link INDEXED BY records_by_owner
  CROSS JOIN tag_aliases ON tag_aliases.id = link.targetId
  WHERE entries.id IN ${LIST} AND link.ownerId = entries.id
    AND link.type = 'entryTag' AND NOT link.deleted`;

const INSERT_PHOTOS = `
  INSERT OR REPLACE INTO photos
  SELECT photo.id, entries.id, body ->> 'order', body ->> 'width', body ->> 'height',
    body ->> 'fingerprint'
  FROM entries CROSS JOIN records photo ON photo.ownerId = entries.id
  WHERE entries.id IN ${LIST} AND photo.type = 'photo' AND NOT photo.deleted`;

/** Rows are deleted and inserted, never updated, so totals need just two triggers. */
async function remakeRows(db: Sql, ids: Set<string>) {
  const list = [listOf(ids)];
  const removed = await db.all<EntryRow>(
    `DELETE FROM entries WHERE id IN ${LIST} ${RETURNING_ROW}`,
    list,
  );
  if (removed.length) {
    await db.run(`DELETE FROM entry_tags WHERE entryId IN ${LIST}`, list);
    await db.run(`DELETE FROM photos WHERE entryId IN ${LIST}`, list);
  }
  const kinds = await kindsOfEntries(db, ids);
  const added = kinds ? await db.all<EntryRow>(INSERT_ENTRIES, [kinds]) : [];
  if (added.length) {
    await db.run(INSERT_TAGS, list);
    await db.run(INSERT_PHOTOS, list);
  }
  return { removed, added };
}

export const ENTRIES: View = {
  schema: [
    `CREATE TABLE entries (
      id TEXT PRIMARY KEY,
      placeId TEXT NOT NULL,
      dishName TEXT NOT NULL,
      dishKey TEXT NOT NULL,
      rating INTEGER NOT NULL,
      eatenAt INTEGER NOT NULL,
      utcOffset INTEGER NOT NULL,
      day TEXT NOT NULL,
      family TEXT NOT NULL,
      cuisine TEXT,
      priceAmount REAL,
      currency TEXT,
      loggedAt INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX entries_by_date ON entries (eatenAt, id, rating, day)',
    'CREATE INDEX entries_by_rating ON entries (rating, eatenAt, id)',
    'CREATE INDEX entries_by_family ON entries (family, rating, eatenAt, id, placeId)',
    'CREATE INDEX entries_by_dish ON entries (dishKey)',
    'CREATE INDEX entries_by_place ON entries (placeId, eatenAt, rating, day, dishKey)',
    'CREATE INDEX entries_best_at_place ON entries (placeId, rating, eatenAt)',

    `CREATE TABLE photos (
      id TEXT PRIMARY KEY,
      entryId TEXT NOT NULL,
      position INTEGER NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      fingerprint TEXT
    ) STRICT`,
    'CREATE INDEX photos_by_entry ON photos (entryId, position, id)',
    'CREATE INDEX photos_by_fingerprint ON photos (fingerprint) WHERE fingerprint IS NOT NULL',
    // Every photo that shows has a row there, so that two small indexes find those still to move.
    `CREATE TRIGGER photo_files_expect AFTER INSERT ON photos
     WHEN NOT EXISTS (SELECT 1 FROM photo_files WHERE id = new.id) BEGIN
      INSERT INTO photo_files (id, syncState) VALUES (new.id, 'local');
    END`,

    `CREATE TABLE entry_tags (
      entryId TEXT NOT NULL,
      tagKey TEXT NOT NULL,
      atPlace TEXT NOT NULL,
      rating INTEGER NOT NULL,
      eatenAt INTEGER NOT NULL,
      PRIMARY KEY (entryId, tagKey)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX entry_tags_by_tag ON entry_tags (tagKey, eatenAt)',

    ...entryTotals('dish_totals', 'dishKey'),
  ],

  async refresh(db, stale) {
    if (stale.changed.entry.size) {
      stale.entryRows = await remakeRows(db, stale.changed.entry);
    }
  },
};
