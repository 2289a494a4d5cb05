import { definitionOf } from '@/rules/records/registry';
import { stampedFields } from '@/rules/records/stamps';
import { hasSeen } from '@/rules/records/typedText';
import { keyOf } from '@/rules/versions';
import type { OfferedText, ReplacedText } from '@/types/sync';
import { storedVersions } from '../records';
import { runForRows, type Sql } from '../sql';

type Row = ReplacedText & { seen: number };

/** `seen` is for text that this device replaces itself, which the record's history therefore lists. */
export const keepReplacedTexts = (
  db: Sql,
  texts: readonly ReplacedText[],
  { seen }: { seen: boolean },
) =>
  runForRows(
    db,
    'INSERT OR REPLACE INTO replaced_texts VALUES ?',
    texts.map(({ id, type, field, text, earlier }) => [
      id,
      type,
      field,
      text,
      earlier,
      Number(seen),
    ]),
  );

const grewFrom = (later: ReplacedText, row: ReplacedText) =>
  keyOf(later) === keyOf(row) &&
  later.field === row.field &&
  hasSeen({ value: later.text, earlier: later.earlier ?? '' }, row.text);

const rowsOf = (db: Sql, id: string | null) =>
  db.all<Row>(
    'SELECT * FROM replaced_texts WHERE id = coalesce(?, id) ORDER BY rowid DESC',
    [id],
  );

/** What there is to offer back for one record, or for all, newest first. */
export async function offeredTexts(
  db: Sql,
  id: string | null,
  { evenIfDeleted = false } = {},
): Promise<OfferedText[]> {
  const rows = await rowsOf(db, id);
  const records = await storedVersions(db, rows);
  return rows.flatMap(({ seen, ...row }) => {
    const record = records.get(keyOf(row));
    const fields = stampedFields(record);
    const { value, earlier } = fields.get(row.field) ?? {};
    const isSettled =
      hasSeen({ value, earlier: seen ? undefined : earlier }, row.text) ||
      rows.some(other => grewFrom(other, row) && !grewFrom(row, other));
    const { fields: declared, typedFields } = definitionOf(row.type);
    return !record || (record.deleted && !evenIfDeleted) || isSettled
      ? []
      : {
          ...row,
          label: declared[row.field]?.typedAs ?? row.field,
          current: String(value ?? ''),
          recordName: String(fields.get(typedFields[0] ?? '')?.value ?? ''),
        };
  });
}

/** The versions that it grew from go with it. */
export async function dropReplacedText(db: Sql, dropped: ReplacedText) {
  for (const row of await rowsOf(db, dropped.id)) {
    if (grewFrom(dropped, row)) {
      await db.run(
        'DELETE FROM replaced_texts WHERE id = ? AND field = ? AND text = ?',
        [row.id, row.field, row.text],
      );
    }
  }
}

/** Takes the notes on offer away from a place or tip that no longer shows. */
export async function takeOfferedNotes(db: Sql, id: string) {
  const offers = await offeredTexts(db, id, { evenIfDeleted: true });
  const notes = offers.filter(offer => offer.field === 'notes');
  for (const note of notes) {
    await dropReplacedText(db, note);
  }
  return notes.map(note => note.text);
}

export const offerNotesOnPlace = (db: Sql, id: string, texts: string[]) =>
  keepReplacedTexts(
    db,
    texts.map(text => ({
      type: 'place',
      id,
      field: 'notes',
      text,
      earlier: null,
    })),
    { seen: true },
  );

export const passOfferedNotes = async (
  db: Sql,
  fromId: string,
  placeId: string,
) => offerNotesOnPlace(db, placeId, await takeOfferedNotes(db, fromId));
