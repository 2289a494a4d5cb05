import { LIST, listOf, runForRows } from '../sql';
import type { View } from './stale';

/** How many live records use each word. */
export const VOCABULARY: View = {
  schema: [
    `CREATE TABLE vocabulary (
      word TEXT PRIMARY KEY,
      uses INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID`,
  ],

  async refresh(db, { wordUses }) {
    const changed = [...wordUses].filter(([, uses]) => uses !== 0);
    await runForRows(
      db,
      'INSERT INTO vocabulary VALUES ? ON CONFLICT DO UPDATE SET uses = uses + excluded.uses',
      changed,
    );
    const lessUsed = changed.filter(([, uses]) => uses < 0);
    if (lessUsed.length) {
      await db.run(
        `DELETE FROM vocabulary WHERE uses <= 0 AND word IN ${LIST}`,
        [listOf(lessUsed.map(([word]) => word))],
      );
    }
  },
};
