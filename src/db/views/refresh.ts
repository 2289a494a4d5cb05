import { LIST, listOf, type Sql } from '../sql';
import { refreshEntries } from './entryRows';
import { refreshPlaces, refreshRedirects, summarisePlaces } from './placeRows';
import type { StaleSet } from './stale';
import { refreshVocabulary } from './vocabulary';

const addAll = (set: Set<string>, ids: Iterable<string>) =>
  [...ids].forEach(id => set.add(id));

/** Of the tags that share a key, the lowest id gives the name and colour. */
async function refreshTags(db: Sql) {
  await db.run('DELETE FROM tags');
  await db.run(
    `INSERT INTO tags
     SELECT targetId, min(id), body ->> 'name', body ->> 'color', folded FROM records
     WHERE type = 'tag' AND targetId IS NOT NULL AND NOT deleted GROUP BY targetId`,
  );
}

async function spread(db: Sql, stale: StaleSet) {
  const ids = listOf(stale.spreading);
  const taggedBy = (link: string) =>
    db.column<string>(
      `SELECT ownerId FROM records
       WHERE type = ? AND targetId IN ${LIST} AND targetId IS NOT NULL`,
      [link, ids],
    );
  addAll(stale.places, await taggedBy('placeTag'));
  addAll(stale.entries, await taggedBy('entryTag'));
  addAll(
    stale.entries,
    await db.column<string>(
      `SELECT id FROM records
       WHERE type = 'entry' AND ownerId IN ${LIST} AND ownerId IS NOT NULL`,
      [ids],
    ),
  );
}

export async function refreshViews(db: Sql, stale: StaleSet, now: number) {
  await refreshVocabulary(db, stale.wordUses);
  if (stale.tags.size) {
    await refreshTags(db);
  }
  if (stale.spreading.size) {
    const redirected = await refreshRedirects(db);
    addAll(stale.places, redirected);
    addAll(stale.spreading, redirected);
    await spread(db, stale);
  }
  if (stale.places.size) {
    addAll(stale.places, await refreshPlaces(db, stale.places, now));
  }
  if (stale.entries.size) {
    addAll(stale.places, await refreshEntries(db, stale.entries));
  }
  if (stale.places.size) {
    await summarisePlaces(db, stale.places, now);
  }
}
