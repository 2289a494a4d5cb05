import { LIST, listOf } from '../sql';
import type { View } from './stale';

const INSERT = `
  INSERT INTO entry_texts
  SELECT eatenAt, entries.id, rating, day, family, entries.cuisine,
    folded || char(10) || places.searchText, length(folded) + 1, placeId
  FROM entries CROSS JOIN records ON records.id = entries.id AND type = 'entry'
  CROSS JOIN places ON places.id = placeId WHERE entries.id IN ${LIST}`;

const REWORD = `
  UPDATE entry_texts SET searchText = substr(searchText, 1, ownTextLength) ||
    (SELECT searchText FROM places WHERE places.id = placeId)
  WHERE eatenAt IN (SELECT eatenAt FROM entries WHERE placeId IN ${LIST}) AND placeId IN ${LIST}`;

/** All that a search tests, in date order, so that it reads straight through. */
export const ENTRY_TEXTS: View = {
  schema: [
    // `searchText` is the entry's own words, `ownTextLength` long, then those of its place.
    `CREATE TABLE entry_texts (
      eatenAt INTEGER NOT NULL,
      id TEXT NOT NULL,
      rating INTEGER NOT NULL,
      day TEXT NOT NULL,
      family TEXT NOT NULL,
      cuisine TEXT,
      searchText TEXT NOT NULL,
      ownTextLength INTEGER NOT NULL,
      placeId TEXT NOT NULL,
      PRIMARY KEY (eatenAt, id)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TRIGGER entry_texts_drop AFTER DELETE ON entries BEGIN
      DELETE FROM entry_texts WHERE eatenAt = old.eatenAt AND id = old.id;
    END`,
  ],

  async refresh(db, { reworded, changed, entryRows }) {
    if (reworded.place.size) {
      const places = listOf(reworded.place);
      await db.run(REWORD, [places, places]);
    }
    if (entryRows.added.length) {
      await db.run(INSERT, [listOf(changed.entry)]);
    }
  },
};
