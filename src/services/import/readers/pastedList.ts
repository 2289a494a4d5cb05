import { createListReader, isBulleted } from '@/rules/import/pastedLines';
import { PASTED_LIST } from '@/rules/import/wording';
import type { ImportSource } from '@/types/imports';
import { checkCellLength, checkRowLength, checkSize } from '../refusals';
import { type Reading, sourceOf } from './source';

/** Lines from a note or a message. */
export async function readPastedList(
  text: string,
  { pace, tally }: Reading,
): Promise<ImportSource> {
  checkSize(text.length);
  const list = createListReader(isBulleted(text));
  let number = 0;
  for (const { 1: line = '', index } of text.matchAll(/(.*)(?:\r\n|[^]|$)/g)) {
    checkCellLength(line.length, ++number);
    const before = list.rows.length;
    list.add(line);
    checkRowLength(list.rows.at(-1)?.cells.notes?.length ?? 0, number);
    tally(0, list.rows.length - before);
    await pace(index / text.length);
  }
  const parts = [{ name: PASTED_LIST, rows: list.rows, isOwn: true }];
  return sourceOf(PASTED_LIST, { parts });
}
