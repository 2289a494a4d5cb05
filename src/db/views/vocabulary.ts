import { LIST, listOf, runForRows, type Sql } from '../sql';

/** Applies the change in how many live records use each word. */
export async function refreshVocabulary(db: Sql, changes: Map<string, number>) {
  const changed = [...changes].filter(([, uses]) => uses !== 0);
  await runForRows(
    db,
    'INSERT INTO vocabulary VALUES ? ON CONFLICT DO UPDATE SET uses = uses + excluded.uses',
    changed,
  );
  const lessUsed = changed.filter(([, uses]) => uses < 0).map(([word]) => word);
  if (lessUsed.length) {
    await db.run(`DELETE FROM vocabulary WHERE uses <= 0 AND word IN ${LIST}`, [
      listOf(lessUsed),
    ]);
  }
}
