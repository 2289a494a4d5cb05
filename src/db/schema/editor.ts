export const EDITOR_FORMAT_2 = [
  // The ids, by name key, of the tags that a draft names, so that it can follow them.
  "ALTER TABLE drafts ADD COLUMN tagIds TEXT NOT NULL DEFAULT '{}'",
  `UPDATE drafts SET tagIds = (SELECT json_group_object(targetId, records.id) FROM records
    WHERE type = 'tag' AND targetId IS NOT NULL AND NOT deleted)`,

  // Where the phone was as each recent entry was begun. It never leaves this device.
  `CREATE TABLE sittings (
    entryId TEXT PRIMARY KEY,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracy REAL,
    savedAt INTEGER NOT NULL
  ) STRICT`,
];
