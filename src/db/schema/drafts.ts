export const DRAFT_TABLES = [
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    savedAt INTEGER NOT NULL,
    form TEXT NOT NULL
  ) STRICT`,
];
