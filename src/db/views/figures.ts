import { SQUARE_SQL } from '@/rules/trips/squares';
import { LIST, listOf } from '../sql';
import type { View } from './stale';
import { counting } from './totals';

/** Prices are held in ten-thousandths, so that adding and taking away leaves no crumbs. */
export const PRICE_UNITS = 10_000;

/** What `year_totals` counts an entry under, as SQL over its row of facts, `$`. Null is not counted. */
const KEYS = {
  month: 'substr($.day, 1, 7)',
  rating: 'CAST($.rating AS TEXT)',
  family: '$.family',
  cuisine: '$.cuisine',
  city: 'json_array($.countryCode, $.metro)',
  currency: '$.currency',
};

export type TotalKind = keyof typeof KEYS | 'tag';

const YEAR = 'substr($.day, 1, 4)';
const ONLY_DISH_THAT_DAY = `NOT EXISTS (SELECT 1 FROM entry_facts
  WHERE placeId = $.placeId AND day = $.day AND rowid <> $.rowid)`;
const WHEREABOUTS = `${SQUARE_SQL}, isHome, coalesce(places.countryCode, ''), coalesce(places.metro, '')`;

const INSERT_FACTS = `
  INSERT INTO entry_facts
  SELECT entries.id, placeId, day, eatenAt, rating, family, entries.cuisine,
    iif(priceAmount IS NULL, NULL, coalesce(currency, '')), coalesce(round(priceAmount * ${PRICE_UNITS}), 0),
    EXISTS (SELECT 1 FROM photos WHERE entryId = entries.id), ${WHEREABOUTS}
  FROM entries CROSS JOIN places ON places.id = placeId
  WHERE entries.id IN ${LIST}`;

// One row tells whether a place has moved, so hearting a busy one recounts nothing.
const AT_MOVED_PLACES = `
  SELECT entryId FROM entry_facts WHERE placeId IN (
    SELECT id FROM places WHERE id IN ${LIST} AND (${WHEREABOUTS}) <> (
      SELECT square, atHome, fact.countryCode, fact.metro FROM entry_facts fact WHERE placeId = places.id))`;

/** What Insights, trips and the year's page count, by each meal's own date. */
export const FIGURES: View = {
  schema: [
    `CREATE TABLE entry_facts (
      entryId TEXT PRIMARY KEY,
      placeId TEXT NOT NULL,
      day TEXT NOT NULL,
      eatenAt INTEGER NOT NULL,
      rating INTEGER NOT NULL,
      family TEXT NOT NULL,
      cuisine TEXT,
      currency TEXT,
      price REAL NOT NULL,
      hasPhoto INTEGER NOT NULL,
      square INTEGER NOT NULL,
      atHome INTEGER NOT NULL,
      countryCode TEXT NOT NULL,
      metro TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX facts_by_day ON entry_facts (day, eatenAt)',
    'CREATE INDEX facts_by_place ON entry_facts (placeId, day)',
    'CREATE INDEX facts_by_value ON entry_facts (currency, rating DESC, price, day) WHERE price > 0',
    'CREATE INDEX family_covers ON entry_facts (family, rating, day) WHERE hasPhoto',
    'CREATE INDEX cuisine_covers ON entry_facts (cuisine, rating, day) WHERE hasPhoto',
    'CREATE INDEX place_covers ON entry_facts (placeId, rating, day) WHERE hasPhoto',
    'CREATE INDEX day_covers ON entry_facts (rating, day) WHERE hasPhoto',

    `CREATE TABLE tag_facts (
      entryId TEXT NOT NULL,
      tagKey TEXT NOT NULL,
      day TEXT NOT NULL,
      rating INTEGER NOT NULL,
      PRIMARY KEY (entryId, tagKey)
    ) STRICT, WITHOUT ROWID`,

    `CREATE TABLE year_totals (
      kind TEXT NOT NULL,
      key TEXT NOT NULL,
      year TEXT NOT NULL,
      entryCount INTEGER NOT NULL,
      ratingSum INTEGER NOT NULL,
      spent REAL NOT NULL,
      PRIMARY KEY (kind, key, year)
    ) STRICT, WITHOUT ROWID`,
    ...counting(
      'year_totals',
      ['kind', 'key', 'year'],
      ['entryCount', 'ratingSum', 'spent'],
      {
        entry_facts: `SELECT *, ${YEAR}, ±1, ±$.rating, ±$.price * (column1 = 'currency')
        FROM (VALUES ${Object.entries(KEYS).map(([kind, key]) => `('${kind}', ${key})`)}) WHERE column2 NOTNULL`,
        tag_facts: `VALUES ('tag', $.tagKey, ${YEAR}, ±1, ±$.rating, 0)`,
      },
    ),

    `CREATE TABLE place_years (
      year TEXT NOT NULL,
      placeId TEXT NOT NULL,
      entryCount INTEGER NOT NULL,
      ratingSum INTEGER NOT NULL,
      visitCount INTEGER NOT NULL,
      PRIMARY KEY (year, placeId)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX place_years_by_visits ON place_years (year, visitCount, entryCount)',
    ...counting(
      'place_years',
      ['year', 'placeId'],
      ['entryCount', 'ratingSum', 'visitCount'],
      {
        entry_facts: `VALUES (${YEAR}, $.placeId, ±1, ±$.rating, ±(${ONLY_DISH_THAT_DAY}))`,
      },
    ),

    `CREATE TABLE stays (
      square INTEGER NOT NULL,
      atHome INTEGER NOT NULL,
      dayNumber INTEGER NOT NULL,
      entryCount INTEGER NOT NULL,
      PRIMARY KEY (square, atHome, dayNumber)
    ) STRICT, WITHOUT ROWID`,
    ...counting('stays', ['square', 'atHome', 'dayNumber'], ['entryCount'], {
      entry_facts: 'VALUES ($.square, $.atHome, unixepoch($.day) / 86400, ±1)',
    }),
  ],

  async refresh(db, { changed, entryRows: { removed, added } }) {
    const moved = changed.place.size
      ? await db.column<string>(AT_MOVED_PLACES, [listOf(changed.place)])
      : [];
    const list = [listOf([...changed.entry, ...moved])];
    if (removed.length || moved.length) {
      await db.run(`DELETE FROM entry_facts WHERE entryId IN ${LIST}`, list);
      await db.run(`DELETE FROM tag_facts WHERE entryId IN ${LIST}`, list);
    }
    if (added.length || moved.length) {
      await db.run(INSERT_FACTS, list);
      await db.run(
        `INSERT INTO tag_facts SELECT entryId, tagKey, day, entry_facts.rating
         FROM entry_facts CROSS JOIN entry_tags USING (entryId) WHERE entryId IN ${LIST}`,
        list,
      );
    }
  },
};
