export const DRAFT_TABLES = [
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    savedAt INTEGER NOT NULL,
    form TEXT NOT NULL
  ) STRICT`,

  // The photos last picked for a roll. `file` is a name in the cache's `picked` folder.
  `CREATE TABLE trip_picks (
    position INTEGER PRIMARY KEY,
    file TEXT NOT NULL UNIQUE,
    fate TEXT NOT NULL DEFAULT 'waiting'
  ) STRICT`,
];
