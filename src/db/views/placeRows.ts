import { unitVector } from '@/rules/geo';
import { toGrid } from '@/rules/map/mercator';
import { resolveRedirects } from '@/rules/redirects';
import { placeSearchText } from '@/rules/searchText';
import { liveRecords } from '../records';
import { LIST, listOf, runForRows, type Sql } from '../sql';

async function targetsById(db: Sql, query: string) {
  const rows = await db.all<{ id: string; targetId: string }>(query);
  return new Map(rows.map(row => [row.id, row.targetId]));
}

export const storedRedirects = (db: Sql) =>
  targetsById(db, 'SELECT id, targetId FROM place_redirects');

/** Gives the places at either end of a redirect that came, went or moved. */
export async function refreshRedirects(db: Sql): Promise<string[]> {
  const before = await storedRedirects(db);
  const after = resolveRedirects(
    await targetsById(
      db,
      `SELECT merged.id, merged.targetId FROM records merged
       CROSS JOIN records kept ON kept.id = merged.targetId AND kept.type = 'place'
       WHERE merged.type = 'place' AND merged.targetId IS NOT NULL
         AND NOT merged.deleted AND NOT kept.deleted`,
    ),
  );
  const changed = [...before, ...after].filter(
    ([id]) => before.get(id) !== after.get(id),
  );
  if (changed.length) {
    await db.run('DELETE FROM place_redirects');
    await runForRows(db, 'INSERT INTO place_redirects VALUES ?', [...after]);
  }
  return changed.flat();
}

/** Gives the places that the merged-away ones among `ids` show as. */
export async function refreshPlaces(db: Sql, ids: Set<string>, now: number) {
  const redirects = await storedRedirects(db);
  const shown = [...ids].filter(id => !redirects.has(id));
  const places = await liveRecords(db, 'place', 'id', shown);
  await db.run(`DELETE FROM places WHERE id IN ${LIST}`, [listOf(ids)]);
  await runForRows(
    db,
    `INSERT INTO places (id, name, lat, lng, address, externalId, category, city,
       countryCode, notes, isFavorite, wantToTry, closed, createdAt, x, y, z, mapX, mapY,
       searchText, emptySince) VALUES ?`,
    places.map(place => [
      place.id,
      place.name,
      place.lat,
      place.lng,
      place.address,
      place.externalId,
      place.category,
      place.city,
      place.countryCode,
      place.notes,
      Number(place.isFavorite),
      Number(place.wantToTry),
      Number(place.closed),
      place.createdAt,
      ...unitVector(place),
      ...toGrid(place),
      placeSearchText(place),
      now,
    ]),
  );
  return [...ids].flatMap(id => redirects.get(id) ?? []);
}

export async function summarisePlaces(db: Sql, ids: Set<string>, now: number) {
  const list = listOf(ids);
  await db.run(
    `UPDATE places
     SET (entryCount, visitCount, ratingSum, bestRating, lastEatenAt, emptySince) = (
       SELECT count(*), count(DISTINCT day), coalesce(sum(rating), 0), max(rating),
         max(eatenAt), iif(count(*), NULL, coalesce(places.emptySince, ?))
       FROM entries WHERE placeId = places.id)
     WHERE id IN ${LIST}`,
    [now, list],
  );
  await db.run(`DELETE FROM place_tags WHERE placeId IN ${LIST}`, [list]);
  await db.run(
    `INSERT INTO place_tags
     SELECT placeId, tagKey, max(own) FROM (
       SELECT placeId, tagKey, 0 AS own FROM entries
       CROSS JOIN entry_tags ON entryId = entries.id
       WHERE placeId IN ${LIST}
       UNION ALL
       SELECT places.id, tag.targetId, 1 FROM places
       CROSS JOIN records link INDEXED BY records_by_owner
         ON link.ownerId = places.id AND link.type = 'placeTag' AND NOT link.deleted
       CROSS JOIN records tag ON tag.id = link.targetId AND tag.type = 'tag' AND NOT tag.deleted
       WHERE places.id IN ${LIST})
     GROUP BY placeId, tagKey`,
    [list, list],
  );
}
