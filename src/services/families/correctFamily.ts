import { familyRows } from '@/db/families/familyList';
import { loadFamilyTable } from '@/db/families/loadFamilyTable';
import { liveRecords, readRecord } from '@/db/records';
import type { Sql } from '@/db/sql';
import { kindOfName } from '@/rules/families/kindOfName';
import { optionsFor } from '@/rules/families/options';
import { plainWord } from '@/rules/search/words';
import type { EntryFields } from '@/types/records';
import { foldedWords } from '@/utils/fold';
import type { Core } from '../core';

const JOURNAL_FAMILIES = 6;

/** The key of the family that a dish's name shows, or null. */
export const familyOfDish = async (name: string) =>
  kindOfName(await loadFamilyTable(), name).family;

export async function familyOptions(db: Sql, entryId: string, typed: string) {
  const [table, entry, eaten] = await Promise.all([
    loadFamilyTable(),
    readRecord(db, 'entry', entryId),
    familyRows(db, foldedWords(typed).map(plainWord), JOURNAL_FAMILIES),
  ]);
  return entry ? optionsFor(table, entry, typed, eaten) : [];
}

export const correctFamily = (
  core: Core,
  entryIds: string[],
  family: string | null,
) =>
  core.journal.write(async writer => {
    const entries = await liveRecords(writer, 'entry', 'id', entryIds);
    await writer.save(
      entry => entry.id,
      entries.map(entry => ({ ...entry, family })),
    );
  });

/** A correction outlives a rewording, but not a new name that plainly is another dish. */
export async function familyAfterRenaming(
  entry: EntryFields | null,
  dishName: string,
): Promise<{ family?: null }> {
  if (!entry || entry.family === null) {
    return {};
  }
  const [before, after] = await Promise.all(
    [entry.dishName, dishName].map(familyOfDish),
  );
  return after && after !== before ? { family: null } : {};
}
