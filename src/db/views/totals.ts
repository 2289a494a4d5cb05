/** A trigger that deletes a row of `table` when its `count` comes down to nothing. */
export const dropAtZero = (table: string, keys: string[], count: string) =>
  `CREATE TRIGGER ${table}_at_zero AFTER UPDATE ON ${table} WHEN new.${count} <= 0 BEGIN
    DELETE FROM ${table} WHERE (${keys}) = (${keys.map(key => `new.${key}`)});
  END`;

/**
 * Triggers that keep the `sums` of `table` by its `keys`. The first sum is the count. `sources` gives
 * the rows to add for a row `$` of each table, with `±` before each sum.
 */
export function counting(
  table: string,
  keys: string[],
  sums: [string, ...string[]],
  sources: Record<string, string>,
) {
  const add = sums.map(sum => `${sum} = ${sum} + excluded.${sum}`);
  const trigger = (
    source: string,
    rows: string,
    event: string,
    row: string,
    sign: string,
  ) =>
    `CREATE TRIGGER ${table}_${row}_${source} AFTER ${event} ON ${source} BEGIN
      INSERT INTO ${table} ${rows.replaceAll('$', row).replaceAll('±', sign)} ON CONFLICT DO UPDATE SET ${add};
    END`;
  return Object.entries(sources)
    .flatMap(([source, rows]) => [
      trigger(source, rows, 'INSERT', 'new', ''),
      trigger(source, rows, 'DELETE', 'old', '-'),
    ])
    .concat(dropAtZero(table, keys, sums[0]));
}

/** A table of entry counts and rating sums by a column of `entries`. */
export const entryTotals = (table: string, key: string) => [
  `CREATE TABLE ${table} (
    ${key} TEXT PRIMARY KEY,
    entryCount INTEGER NOT NULL,
    ratingSum INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  ...counting(table, [key], ['entryCount', 'ratingSum'], {
    entries: `VALUES ($.${key}, ±1, ±$.rating)`,
  }),
];
