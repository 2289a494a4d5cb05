/** Where format 1 kept its imports. services/import/format1.ts empties them into records. */
export const IMPORT_TABLES = [
  `CREATE TABLE imports (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt INTEGER NOT NULL
  ) STRICT`,

  // A row keeps its content, as JSON in `waiting`, only until it has a place.
  `CREATE TABLE import_rows (
    key TEXT PRIMARY KEY,
    importId TEXT NOT NULL,
    placeKey TEXT NOT NULL,
    isEntry INTEGER NOT NULL,
    placeId TEXT,
    waiting TEXT
  ) STRICT`,
  'CREATE INDEX import_rows_by_import ON import_rows (importId)',
  'CREATE INDEX import_rows_by_place ON import_rows (placeKey)',
  'CREATE INDEX import_rows_waiting ON import_rows (placeKey) WHERE placeId IS NULL',

  `CREATE TABLE import_claims (
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    importId TEXT NOT NULL,
    stamp INTEGER,
    PRIMARY KEY (id, kind, importId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX import_claims_by_import ON import_claims (importId, kind)',
];
