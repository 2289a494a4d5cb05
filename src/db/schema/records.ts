export const RECORD_TABLES = [
  // The source of truth. `body` is the whole record as JSON, so fields and types
  // from a newer app survive. `deletedAt` is when this device learnt of the deletion,
  // by its steady clock, until the purge. The other columns repeat what look-ups need: see recordColumns.ts.
  `CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    deletedAt INTEGER,
    ownerId TEXT,
    targetId TEXT,
    folded TEXT,
    body TEXT NOT NULL,
    PRIMARY KEY (id, type)
  ) STRICT`,
  'CREATE INDEX records_by_owner ON records (ownerId) WHERE ownerId IS NOT NULL',
  'CREATE INDEX records_by_target ON records (type, targetId) WHERE targetId IS NOT NULL',
  'CREATE INDEX records_by_deletion ON records (deletedAt) WHERE deletedAt IS NOT NULL',

  // `subject` is what the user changed; housekeeping has none.
  `CREATE TABLE outbox (
    id TEXT PRIMARY KEY,
    entityType TEXT NOT NULL,
    entityId TEXT NOT NULL,
    op TEXT NOT NULL,
    changedAt INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    subject TEXT,
    UNIQUE (entityId, entityType)
  ) STRICT`,

  // The part of a photo that stays on this device.
  `CREATE TABLE photo_files (
    id TEXT PRIMARY KEY,
    localUri TEXT,
    cloudAssetId TEXT,
    syncState TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX photo_files_by_state ON photo_files (syncState)',
];

const FORMAT_1_DERIVED_TABLES = [
  'places',
  'place_redirects',
  'entries',
  'photos',
  'tags',
  'entry_tags',
  'place_tags',
  'vocabulary',
  'dish_totals',
  'rating_totals',
  'tag_totals',
];
const YEAR_9000 = Date.UTC(9000, 0);

export const RECORDS_FORMAT_2 = [
  ...FORMAT_1_DERIVED_TABLES.map(table => `DROP TABLE IF EXISTS ${table}`),

  // Format 1 took stamps that leave no room for an edit.
  `UPDATE records SET updatedAt = ${YEAR_9000}, body = json_set(body, '$.updatedAt', ${YEAR_9000})
   WHERE updatedAt > ${YEAR_9000}`,

  `CREATE TABLE replaced_texts (
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    field TEXT NOT NULL,
    text TEXT NOT NULL,
    earlier TEXT,
    seen INTEGER NOT NULL,
    PRIMARY KEY (id, field, text)
  ) STRICT`,
  "INSERT INTO replaced_texts SELECT entryId, 'entry', 'notes', notes, NULL, 1 FROM replaced_notes",
  'DROP TABLE replaced_notes',

  // See deviceState.ts.
  'CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID',
];
