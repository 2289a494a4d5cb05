import { TIP } from '@/rules/records/tip';
import { tipKey } from '@/rules/tips/tips';
import { fieldColumns } from '../recordColumns';
import { liveRecords } from '../records';
import { LIST, listOf, runForRows } from '../sql';
import type { View } from './stale';

export const TIP_COLUMNS = fieldColumns('tip', ['placeId']);

export const TIPS: View = {
  schema: [
    `CREATE TABLE tips (
      id TEXT PRIMARY KEY,
      nameKey TEXT NOT NULL,
      searchText TEXT NOT NULL,
      ${TIP_COLUMNS.declarations}
    ) STRICT`,
    'CREATE INDEX tips_by_name ON tips (nameKey)',
    'CREATE INDEX tips_by_date ON tips (createdAt DESC, nameKey, searchText, id)',

    // It holds tag records' ids, and is read through `tag_aliases`.
    `CREATE TABLE tip_tags (
      tipId TEXT NOT NULL,
      tagId TEXT NOT NULL,
      PRIMARY KEY (tipId, tagId)
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX tip_tags_by_tag ON tip_tags (tagId)',
  ],

  async refresh(db, { changed }) {
    if (!changed.tip.size) {
      return;
    }
    const list = [listOf(changed.tip)];
    const tips = await liveRecords(db, 'tip', 'id', [...changed.tip]);
    await db.run(`DELETE FROM tips WHERE id IN ${LIST}`, list);
    await db.run(`DELETE FROM tip_tags WHERE tipId IN ${LIST}`, list);
    await runForRows(
      db,
      'INSERT INTO tips VALUES ?',
      tips.map(tip => [
        tip.id,
        tipKey(tip.name),
        TIP.searchText?.(tip) ?? '',
        ...TIP_COLUMNS.toRow(tip),
      ]),
    );
    await db.run(
      `INSERT INTO tip_tags SELECT tips.id, link.targetId FROM tips
       CROSS JOIN records link INDEXED BY records_by_owner
         ON link.ownerId = tips.id AND link.type = 'tipTag' AND NOT link.deleted
       WHERE tips.id IN ${LIST}`,
      list,
    );
  },
};
