/**
 * What screens read: only what is visible, with merges and tag clashes resolved.
 * `db/views` derives it all from `records`, in the transaction that changes them.
 */
export const VIEW_TABLES = [
  // x, y and z are a unit vector and mapX and mapY a Mercator position, because
  // SQLite on phones has no trigonometry.
  `CREATE TABLE places (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    address TEXT,
    externalId TEXT,
    category TEXT,
    city TEXT,
    countryCode TEXT,
    notes TEXT NOT NULL,
    isFavorite INTEGER NOT NULL,
    wantToTry INTEGER NOT NULL,
    closed INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    z REAL NOT NULL,
    mapX INTEGER NOT NULL,
    mapY INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    entryCount INTEGER NOT NULL DEFAULT 0,
    visitCount INTEGER NOT NULL DEFAULT 0,
    ratingSum INTEGER NOT NULL DEFAULT 0,
    bestRating INTEGER,
    lastEatenAt INTEGER,
    emptySince INTEGER
  ) STRICT`,
  // Holds all that clustering and the heat map read.
  `CREATE INDEX places_by_position
    ON places (lat, lng, mapX, mapY, entryCount, ratingSum, wantToTry)`,
  'CREATE INDEX places_by_venue ON places (externalId) WHERE externalId IS NOT NULL',
  'CREATE INDEX places_by_visits ON places (visitCount, lastEatenAt)',

  `CREATE TABLE place_redirects (
    id TEXT PRIMARY KEY,
    targetId TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    placeId TEXT NOT NULL,
    dishName TEXT NOT NULL,
    dishKey TEXT NOT NULL,
    rating INTEGER NOT NULL,
    eatenAt INTEGER NOT NULL,
    utcOffset INTEGER NOT NULL,
    day TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT`,
  // Holds all that a search tests, so the search reads it straight through.
  'CREATE INDEX entries_by_date ON entries (eatenAt, id, rating, day, searchText)',
  'CREATE INDEX entries_by_rating ON entries (rating, eatenAt, id)',
  'CREATE INDEX entries_by_dish ON entries (dishKey)',
  'CREATE INDEX entries_by_place ON entries (placeId, eatenAt, rating, day, dishKey)',

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    entryId TEXT NOT NULL,
    position INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    fingerprint TEXT
  ) STRICT`,
  'CREATE INDEX photos_by_entry ON photos (entryId)',
  'CREATE INDEX photos_by_fingerprint ON photos (fingerprint) WHERE fingerprint IS NOT NULL',

  `CREATE TABLE tags (
    key TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE entry_tags (
    entryId TEXT NOT NULL,
    tagKey TEXT NOT NULL,
    rating INTEGER NOT NULL,
    eatenAt INTEGER NOT NULL,
    PRIMARY KEY (entryId, tagKey)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX entry_tags_by_tag ON entry_tags (tagKey, eatenAt)',

  // A place's own tags (own = 1) together with those of its entries.
  `CREATE TABLE place_tags (
    placeId TEXT NOT NULL,
    tagKey TEXT NOT NULL,
    own INTEGER NOT NULL,
    PRIMARY KEY (placeId, tagKey)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX place_tags_by_tag ON place_tags (tagKey, own)',

  `CREATE TABLE vocabulary (
    word TEXT PRIMARY KEY,
    uses INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  ...runningTotals('entries', 'dish_totals', 'dishKey', 'TEXT'),
  ...runningTotals('entries', 'rating_totals', 'rating', 'INTEGER'),
  ...runningTotals('entry_tags', 'tag_totals', 'tagKey', 'TEXT'),
];

/** A table of entry counts and rating sums by `key`, kept in step with `source`. */
function runningTotals(
  source: string,
  totals: string,
  key: string,
  keyType: string,
) {
  return [
    `CREATE TABLE ${totals} (
      ${key} ${keyType} PRIMARY KEY,
      entryCount INTEGER NOT NULL,
      ratingSum INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID`,
    `CREATE TRIGGER ${totals}_add AFTER INSERT ON ${source} BEGIN
      INSERT INTO ${totals} VALUES (new.${key}, 1, new.rating) ON CONFLICT DO UPDATE
      SET entryCount = entryCount + 1, ratingSum = ratingSum + new.rating;
    END`,
    `CREATE TRIGGER ${totals}_remove AFTER DELETE ON ${source} BEGIN
      UPDATE ${totals} SET entryCount = entryCount - 1, ratingSum = ratingSum - old.rating
      WHERE ${key} = old.${key};
    END`,
  ];
}
