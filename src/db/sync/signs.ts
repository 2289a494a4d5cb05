import { runForRows, type Sql } from '../sql';

/** A sign that has been answered stays so. */
export const rememberSigns = (
  db: Sql,
  signs: readonly { name: string; answered: boolean }[],
) =>
  runForRows(
    db,
    `INSERT INTO sync_signs VALUES ?
     ON CONFLICT DO UPDATE SET answered = TRUE WHERE excluded.answered > answered`,
    signs.map(({ name, answered }) => [name, Number(answered)]),
  );

export const unansweredSigns = (db: Sql) =>
  db.column<string>('SELECT name FROM sync_signs WHERE NOT answered');
