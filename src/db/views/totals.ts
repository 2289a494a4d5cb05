/** A table of entry counts and rating sums by `key`, which triggers keep in step with `source`. */
export function runningTotals(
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
    `CREATE TRIGGER ${totals}_add AFTER INSERT ON ${source} WHEN new.${key} IS NOT NULL BEGIN
      INSERT INTO ${totals} VALUES (new.${key}, 1, new.rating) ON CONFLICT DO UPDATE
      SET entryCount = entryCount + 1, ratingSum = ratingSum + new.rating;
    END`,
    `CREATE TRIGGER ${totals}_remove AFTER DELETE ON ${source} BEGIN
      DELETE FROM ${totals} WHERE ${key} = old.${key} AND entryCount = 1;
      UPDATE ${totals} SET entryCount = entryCount - 1, ratingSum = ratingSum - old.rating
      WHERE ${key} = old.${key};
    END`,
  ];
}
