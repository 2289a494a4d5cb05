import { fieldColumns } from '@/db/recordColumns';
import { readRecord } from '@/db/records';
import type { Writer } from '@/db/writer';
import { isLink } from '@/rules/archive/references';
import { invalidField } from '@/rules/records/validation';
import { linkId } from '@/rules/tags';
import { keyOf } from '@/rules/versions';
import type { RecordInput, RecordType } from '@/types/records';
import type { SqlRow } from '@/types/sql';
import { logError } from '@/utils/log';

interface Source {
  table: string;
  idOf?(row: SqlRow): unknown;
  fieldsOf(row: SqlRow, writer: Writer): object | Promise<object>;
}

const allFields = (type: RecordType) => (row: SqlRow) => {
  try {
    return fieldColumns(type).fromRow(row);
  } catch (error) {
    logError('journal.remake', error);
    return {};
  }
};

/** The derived tables that repeat each type's fields. Between them they list every one that shows. */
const SOURCES: [RecordType, ...Source[]][] = [
  [
    'tag',
    {
      table: 'tags',
      idOf: row => row.id ?? row.key,
      fieldsOf: allFields('tag'),
    },
    {
      table: 'tag_aliases',
      fieldsOf: async ({ tagKey }, writer) => ({
        ...(await readRecord(writer, 'tag', String(tagKey))),
      }),
    },
  ],
  [
    'place',
    { table: 'places', fieldsOf: allFields('place') },
    {
      table: 'place_redirects',
      fieldsOf: async ({ targetId }, writer) => ({
        ...(await readRecord(writer, 'place', String(targetId))),
        mergedInto: targetId,
      }),
    },
  ],
  ['tip', { table: 'tips', fieldsOf: allFields('tip') }],
  [
    'photo',
    { table: 'photos', fieldsOf: row => ({ ...row, order: row.position }) },
  ],
  [
    'entryTag',
    {
      table: 'entry_tags',
      idOf: ({ entryId, tagKey }) => linkId(String(entryId), String(tagKey)),
      fieldsOf: ({ entryId, tagKey }) => ({ entryId, tagId: tagKey }),
    },
  ],
];

const ENTRIES: Source = {
  table: 'entries',
  fieldsOf: ({ placeId, dishName, rating, eatenAt, utcOffset }) => ({
    placeId,
    dishName,
    rating,
    eatenAt,
    utcOffset,
    createdAt: eatenAt,
  }),
};

/**
 * Makes unread records again from the damaged file's derived tables, with the lowest stamps, so
 * that the real one wins when a backup or sync brings it. Takes them out of `unread`, with those
 * that turn out to have been deleted. Gives the ids of the entries, which are not whole.
 */
export async function remakeRecords(
  writer: Writer,
  rowsOf: (table: string) => Promise<{ rows: SqlRow[]; isWhole: boolean }>,
  { read, unread }: { read: ReadonlySet<string>; unread: Set<string> },
): Promise<string[]> {
  async function remake(type: RecordType, ...sources: Source[]) {
    // A tag's row is under a key that need not be any record's id.
    const mustBeListed = type === 'tag' || isLink({ type, id: '' });
    const remade: string[] = [];
    let isSettled = true;
    for (const { table, idOf, fieldsOf } of sources) {
      const { rows, isWhole } = await rowsOf(table);
      isSettled &&= isWhole;
      for (const row of rows) {
        const key = { type, id: String(idOf ? idOf(row) : row.id) };
        if (mustBeListed ? !unread.has(keyOf(key)) : read.has(keyOf(key))) {
          continue;
        }
        const input = { ...(await fieldsOf(row, writer)), ...key };
        if (invalidField({ ...input, updatedAt: 0, deleted: false })) {
          isSettled = false;
        } else {
          await writer.make(null, [input as RecordInput]);
          unread.delete(keyOf(key));
          remade.push(key.id);
        }
      }
    }
    for (const key of isSettled ? unread : []) {
      if (key.startsWith(`${type}/`)) {
        unread.delete(key);
      }
    }
    await writer.refreshViews();
    return remade;
  }

  for (const [type, ...sources] of SOURCES) {
    await remake(type, ...sources);
  }
  return remake('entry', ENTRIES);
}
