import { SQUARE_SQL } from '@/rules/trips/squares';
import { fieldSql } from '../recordColumns';
import { LIST, listOf } from '../sql';
import type { View } from './stale';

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

type Columns = Record<string, string>;

/** Triggers that keep a row of `table` for each key that `source` has, with its `entryCount` and other sums. */
function counting(
  name: string,
  source: string,
  table: string,
  keys: Columns,
  sums: Columns = {},
) {
  const all = Object.entries({ entryCount: '1', ...sums });
  const thatRow = Object.entries(keys)
    .map(([column, sql]) => `${column} = ${sql}`)
    .join(' AND ');
  const trigger = (event: string, row: string, body: string) =>
    `CREATE TRIGGER ${name}_${row} AFTER ${event} ON ${source}
     WHEN ${Object.values(keys).at(-1)} IS NOT NULL BEGIN ${body} END`.replaceAll(
      '$.',
      `${row}.`,
    );
  return [
    trigger(
      'INSERT',
      'new',
      `INSERT INTO ${table} (${Object.keys(keys)}, ${all.map(([column]) => column)})
       VALUES (${Object.values(keys)}, ${all.map(([, sql]) => sql)})
       ON CONFLICT DO UPDATE SET ${all.map(([column]) => `${column} = ${column} + excluded.${column}`)};`,
    ),
    trigger(
      'DELETE',
      'old',
      `DELETE FROM ${table} WHERE ${thatRow} AND entryCount = 1;
       UPDATE ${table} SET ${all.map(([column, sql]) => `${column} = ${column} - (${sql})`)} WHERE ${thatRow};`,
    ),
  ];
}

const YEAR = 'substr($.day, 1, 4)';
const WHEREABOUTS = `${SQUARE_SQL}, isHome, coalesce(places.countryCode, ''), coalesce(places.metro, '')`;

const INSERT_FACTS = `
  INSERT INTO entry_facts
  SELECT entries.id, placeId, day, eatenAt, rating, family, entries.cuisine,
    iif(${fieldSql('entry', 'priceAmount')} IS NULL, NULL, coalesce(${fieldSql('entry', 'currency')}, '')),
    coalesce(round(${fieldSql('entry', 'priceAmount')} * ${PRICE_UNITS}), 0),
    EXISTS (SELECT 1 FROM photos WHERE entryId = entries.id), ${WHEREABOUTS}
  FROM entries CROSS JOIN places ON places.id = placeId
  CROSS JOIN records ON records.id = entries.id AND records.type = 'entry'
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
      spent REAL NOT NULL DEFAULT 0,
      PRIMARY KEY (kind, key, year)
    ) STRICT, WITHOUT ROWID`,
    ...Object.entries({ ...KEYS, tag: '$.tagKey' }).flatMap(([kind, key]) =>
      counting(
        `count_${kind}`,
        kind === 'tag' ? 'tag_facts' : 'entry_facts',
        'year_totals',
        { kind: `'${kind}'`, year: YEAR, key },
        {
          ratingSum: '$.rating',
          ...(kind === 'currency' && { spent: '$.price' }),
        },
      ),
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
      'count_place',
      'entry_facts',
      'place_years',
      { year: YEAR, placeId: '$.placeId' },
      {
        ratingSum: '$.rating',
        visitCount: `NOT EXISTS (SELECT 1 FROM entry_facts other
          WHERE other.placeId = $.placeId AND other.day = $.day AND other.rowid <> $.rowid)`,
      },
    ),

    `CREATE TABLE stays (
      square INTEGER NOT NULL,
      atHome INTEGER NOT NULL,
      dayNumber INTEGER NOT NULL,
      entryCount INTEGER NOT NULL,
      PRIMARY KEY (square, atHome, dayNumber)
    ) STRICT, WITHOUT ROWID`,
    ...counting('count_stay', 'entry_facts', 'stays', {
      square: '$.square',
      atHome: '$.atHome',
      dayNumber: 'unixepoch($.day) / 86400',
    }),
  ],

  async refresh(db, { changed }) {
    const moved = changed.place.size
      ? await db.column<string>(AT_MOVED_PLACES, [listOf(changed.place)])
      : [];
    if (changed.entry.size || moved.length) {
      const list = [listOf([...changed.entry, ...moved])];
      await db.run(`DELETE FROM entry_facts WHERE entryId IN ${LIST}`, list);
      await db.run(`DELETE FROM tag_facts WHERE entryId IN ${LIST}`, list);
      await db.run(INSERT_FACTS, list);
      await db.run(
        `INSERT INTO tag_facts SELECT entryId, tagKey, day, entry_facts.rating
         FROM entry_facts CROSS JOIN entry_tags USING (entryId) WHERE entryId IN ${LIST}`,
        list,
      );
    }
  },
};
