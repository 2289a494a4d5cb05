export const SYNC_TABLES = [
  `CREATE TABLE sync_state (
    account TEXT,
    failures INTEGER NOT NULL DEFAULT 0,
    retryAt INTEGER,
    emptyListings INTEGER NOT NULL DEFAULT 0,
    photosCheckedAt INTEGER
  ) STRICT`,
  'INSERT INTO sync_state DEFAULT VALUES',

  // The cursor: the batch files that this device knows, and which holds each record.
  `CREATE TABLE sync_batches (
    name TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    size INTEGER NOT NULL,
    seenAt INTEGER NOT NULL,
    recordCount INTEGER NOT NULL,
    pendingCount INTEGER NOT NULL,
    homeCount INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE sync_homes (
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    batch TEXT NOT NULL,
    PRIMARY KEY (id, type)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER sync_homes_add AFTER INSERT ON sync_homes BEGIN
    UPDATE sync_batches SET homeCount = homeCount + 1 WHERE name = new.batch;
  END`,
  `CREATE TRIGGER sync_homes_move AFTER UPDATE ON sync_homes BEGIN
    UPDATE sync_batches SET homeCount = homeCount - 1 WHERE name = old.batch;
    UPDATE sync_batches SET homeCount = homeCount + 1 WHERE name = new.batch;
  END`,

  'CREATE INDEX photo_files_not_here ON photo_files (id) WHERE localUri IS NULL',
  'CREATE INDEX photo_files_not_in_cloud ON photo_files (id) WHERE cloudAssetId IS NULL',

  `CREATE TABLE replaced_notes (
    entryId TEXT NOT NULL,
    notes TEXT NOT NULL,
    replacedAt INTEGER NOT NULL,
    PRIMARY KEY (entryId, notes)
  ) STRICT`,
];

export const SYNC_FORMAT_2 = [
  'ALTER TABLE sync_state ADD COLUMN missingSince INTEGER',
  'ALTER TABLE sync_state ADD COLUMN expectedRecords INTEGER',
  'ALTER TABLE sync_state ADD COLUMN failingSince INTEGER',
  'ALTER TABLE sync_state DROP COLUMN emptyListings',
  // A batch with the same version that could not be the home, for its lower name.
  'ALTER TABLE sync_homes ADD COLUMN alsoIn TEXT',
  `CREATE TABLE sync_signs (
    name TEXT PRIMARY KEY,
    answered INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
];
