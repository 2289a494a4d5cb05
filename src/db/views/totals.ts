/** A trigger that deletes a row of `table` when its `count` comes down to nothing. */
export const dropAtZero = (table: string, keys: string[], count: string) =>
  `CREATE TRIGGER ${table}_at_zero AFTER UPDATE ON ${table} WHEN new.${count} <= 0 BEGIN
    DELETE FROM ${table} WHERE (${keys}) = (${keys.map(key => `new.${key}`)});
  END`;

type Row = 'new' | 'old';

/** SQL that adds to `table` what the new row brings, or takes away what the old one brought. */
export const countRow = (
  table: string,
  sums: string[],
  rows: string,
  row: Row,
) =>
  `INSERT INTO ${table} ${rows.replaceAll('$', row).replaceAll('±', row === 'old' ? '-' : '')}
   ON CONFLICT DO UPDATE SET ${sums.map(sum => `${sum} = ${sum} + excluded.${sum}`)};`;

/**
 * Triggers that keep the `sums` of `table` by its `keys`, as rows come and go. The first sum is the
 * count. `sources` gives the rows to add for a row `$` of each table, with `±` before each sum.
 */
export const counting = (
  table: string,
  keys: string[],
  sums: [string, ...string[]],
  sources: Record<string, string>,
) => [
  ...Object.entries(sources).flatMap(([source, rows]) => [
    `CREATE TRIGGER ${table}_up_${source} AFTER INSERT ON ${source} BEGIN ${countRow(table, sums, rows, 'new')} END`,
    `CREATE TRIGGER ${table}_down_${source} AFTER DELETE ON ${source} BEGIN ${countRow(table, sums, rows, 'old')} END`,
  ]),
  dropAtZero(table, keys, sums[0]),
];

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
