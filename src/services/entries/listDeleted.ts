import { deletedEntries, deletedTogether } from '@/db/entries';
import { listUndoneImports } from '@/db/import/imports';
import type { Sql } from '@/db/sql';
import { deletedTips } from '@/db/tips';
import { countsLabel } from '@/rules/import/wording';
import { mealDateLabel } from '@/rules/labels';
import { countedEntries, dotted } from '@/utils/text';

export interface Deleted {
  id: string;
  kind: 'import' | 'entries' | 'entry' | 'tip';
  title: string;
  about: string;
  deletedAt: number;
}

/** Undone imports, and then the rest with the latest first. Entries that were deleted together are headed by a row for them all. */
export async function listDeleted(db: Sql, limit: number) {
  const [undone, together, entries, tips] = await Promise.all([
    listUndoneImports(db),
    deletedTogether(db, limit),
    deletedEntries(db, limit),
    deletedTips(db, limit),
  ]);
  const rows: Deleted[] = [
    ...together.map(({ occasion, deletedAt, count }) => ({
      id: occasion,
      kind: 'entries' as const,
      title: countedEntries(count),
      about: 'Deleted together',
      deletedAt,
    })),
    ...entries.map(entry => ({
      ...entry,
      kind: 'entry' as const,
      title: entry.dishName,
      about: dotted(entry.placeName, entry.latinName, mealDateLabel(entry)),
    })),
    ...tips.map(tip => ({
      ...tip,
      kind: 'tip' as const,
      title: tip.name,
      about: dotted('Tip', tip.town),
    })),
  ];
  const imports = undone
    .filter(past => countsLabel(past.undone))
    .map(({ id, fileName, deletedAt, ...past }): Deleted => ({
      id,
      kind: 'import',
      title: fileName,
      about: dotted('Undone import', countsLabel(past.undone)),
      deletedAt,
    }));
  const hasOwnRow = ({ kind, deletedAt }: Deleted) =>
    kind === 'entries' && imports.some(past => past.deletedAt === deletedAt);
  const latest = rows.sort((a, b) => b.deletedAt - a.deletedAt).slice(0, limit);
  return {
    items: [...imports, ...latest.filter(row => !hasOwnRow(row))],
    hasMore: latest.length === limit,
  };
}
