import { fieldColumns, fieldSql } from '../recordColumns';
import { LIST, listOf } from '../sql';
import type { View } from './stale';

const FIELDS = fieldColumns('verdict');

export const VERDICTS: View = {
  schema: [
    `CREATE TABLE verdicts (id TEXT PRIMARY KEY, ${FIELDS.declarations}) STRICT`,
    'CREATE INDEX verdicts_by_better ON verdicts (betterId)',
    'CREATE INDEX verdicts_by_worse ON verdicts (worseId)',
  ],

  async refresh(db, { changed }) {
    if (!changed.verdict.size) {
      return;
    }
    const list = [listOf(changed.verdict)];
    await db.run(`DELETE FROM verdicts WHERE id IN ${LIST}`, list);
    await db.run(
      `INSERT INTO verdicts SELECT id, ${FIELDS.names.map(name => fieldSql('verdict', name))}
       FROM records WHERE id IN ${LIST} AND type = 'verdict' AND NOT deleted`,
      list,
    );
  },
};
