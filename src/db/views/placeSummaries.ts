import { DAY } from '@/constants/time';
import { LIST, listOf, type Sql } from '../sql';
import { standingSql } from './places';
import type { View } from './stale';
import { counting, countRow } from './totals';

/** One local day, at any two offsets, spans less than this. */
const DAY_SPAN = 3 * DAY;

const onlyDishThatDay = (row: 'new' | 'old') => `NOT EXISTS (
  SELECT 1 FROM entries WHERE placeId = ${row}.placeId AND day = ${row}.day AND rowid <> ${row}.rowid
    AND eatenAt BETWEEN ${row}.eatenAt - ${DAY_SPAN} AND ${row}.eatenAt + ${DAY_SPAN})`;

const count = (row: 'new' | 'old', sign: '+' | '-') => `
  UPDATE places SET entryCount = entryCount ${sign} 1, ratingSum = ratingSum ${sign} ${row}.rating,
    visitCount = visitCount ${sign} (${onlyDishThatDay(row)})
  WHERE id = ${row}.placeId;`;

/** Positions are summed as whole numbers, so that adding and taking away leaves no crumbs. */
export const DEGREE_UNITS = 1e9;

const CITY_SUMS: [string, ...string[]] = ['count', 'latSum', 'lngSum'];
const CITY_ROW = `VALUES (${standingSql('$.')}, json_array($.metro, $.countryCode, round($.lat), round($.lng)),
  ±1, ±round($.lat * ${DEGREE_UNITS}), ±round($.lng * ${DEGREE_UNITS}))`;
const whereabouts = (row: string) =>
  `(${standingSql(row)}, ${row}metro, ${row}countryCode, ${row}lat, ${row}lng)`;

async function refreshOwnTags(db: Sql, placeIds: Set<string>) {
  const list = [listOf(placeIds)];
  await db.run(
    `DELETE FROM place_tags WHERE placeId IN ${LIST} AND NOT taggedEntries`,
    list,
  );
  await db.run(
    `UPDATE place_tags SET own = 0 WHERE placeId IN ${LIST} AND own`,
    list,
  );
  await db.run(
    `INSERT INTO place_tags SELECT places.id, tagKey, 1, 0 FROM places
     CROSS JOIN records link INDEXED BY records_by_owner
       ON link.ownerId = places.id AND link.type = 'placeTag' AND NOT link.deleted
     CROSS JOIN tag_aliases ON tag_aliases.id = link.targetId
     WHERE places.id IN ${LIST} ON CONFLICT DO UPDATE SET own = 1`,
    list,
  );
}

/** Counted up and down entry by entry, so a save costs the same however many a place has. */
export const PLACE_SUMMARIES: View = {
  schema: [
    `CREATE TRIGGER places_count_up AFTER INSERT ON entries BEGIN ${count('new', '+')} END`,
    `CREATE TRIGGER places_count_down AFTER DELETE ON entries BEGIN ${count('old', '-')} END`,

    // The places of each city, by standing. A `cell` is its name and country, and the nearest whole degrees.
    `CREATE TABLE city_totals (
      standing INTEGER NOT NULL,
      cell TEXT NOT NULL,
      count INTEGER NOT NULL,
      latSum INTEGER NOT NULL,
      lngSum INTEGER NOT NULL,
      PRIMARY KEY (standing, cell)
    ) STRICT, WITHOUT ROWID`,
    ...counting('city_totals', ['standing', 'cell'], CITY_SUMS, {
      places: CITY_ROW,
    }),
    `CREATE TRIGGER city_totals_move AFTER UPDATE OF entryCount, wantToTry, metro, countryCode, lat, lng ON places
     WHEN ${whereabouts('old.')} IS NOT ${whereabouts('new.')} BEGIN
      ${countRow('city_totals', CITY_SUMS, CITY_ROW, 'old')}
      ${countRow('city_totals', CITY_SUMS, CITY_ROW, 'new')}
    END`,

    // A place's own tags (own = 1) together with those of its entries.
    `CREATE TABLE place_tags (
      placeId TEXT NOT NULL,
      tagKey TEXT NOT NULL,
      own INTEGER NOT NULL,
      taggedEntries INTEGER NOT NULL,
      PRIMARY KEY (placeId, tagKey)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX place_tags_by_tag ON place_tags (tagKey, own)',
    `CREATE TRIGGER place_tags_count_up AFTER INSERT ON entry_tags BEGIN
      INSERT INTO place_tags VALUES (new.atPlace, new.tagKey, 0, 1)
      ON CONFLICT DO UPDATE SET taggedEntries = taggedEntries + 1;
    END`,
    `CREATE TRIGGER place_tags_count_down AFTER DELETE ON entry_tags BEGIN
      DELETE FROM place_tags
      WHERE placeId = old.atPlace AND tagKey = old.tagKey AND taggedEntries = 1 AND NOT own;
      UPDATE place_tags SET taggedEntries = taggedEntries - 1
      WHERE placeId = old.atPlace AND tagKey = old.tagKey;
    END`,
  ],

  async refresh(db, { changed, entryRows }, now) {
    if (changed.place.size) {
      await refreshOwnTags(db, changed.place);
    }
    const rows = [...entryRows.removed, ...entryRows.added];
    if (rows.length) {
      await db.run(
        `UPDATE places SET emptySince = iif(entryCount, NULL, coalesce(emptySince, ?)),
           bestRating = (SELECT max(rating) FROM entries WHERE placeId = places.id),
           lastEatenAt = (SELECT max(eatenAt) FROM entries WHERE placeId = places.id)
         WHERE id IN ${LIST}`,
        [now, listOf(new Set(rows.map(row => row.placeId)))],
      );
    }
  },
};
