import { useState } from 'react';
import { deletedEntries, deletedTogether } from '@/db/entries';
import { listUndoneImports } from '@/db/import/imports';
import type { Sql } from '@/db/sql';
import { deletedTips } from '@/db/tips';
import { countsLabel } from '@/rules/import/wording';
import { mealDateLabel } from '@/rules/labels';
import { restoreEntries } from '@/services/entries/deleteEntry';
import { ofJournal } from '@/services/queries/sharedQueries';
import { countedEntries, dotted } from '@/utils/text';
import { useUndoneImports } from '../import/usePastImports';
import { useBulkEdit } from '../selection/useBulkEdit';
import { useTipActions } from '../tips/useTips';
import { useCore } from '../useCore';
import { useJournalQuery } from '../useQuery';
import { useEntryDeletion } from './useEntry';

export interface Deleted {
  id: string;
  kind: 'import' | 'entries' | 'entry' | 'tip';
  title: string;
  about: string;
  deletedAt: number;
}

const PAGE = 50;

/** Entries that were deleted together are headed by a row for them all. */
async function latestDeleted(db: Sql, limit: number): Promise<Deleted[]> {
  const [together, entries, tips] = await Promise.all([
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
  return rows.sort((a, b) => b.deletedAt - a.deletedAt).slice(0, limit);
}

export const deletedReadings = () => [
  ofJournal(latestDeleted, PAGE),
  ofJournal(listUndoneImports),
];

/** Undone imports, and then the rest with the latest first. Show `job` in a `JobSheet`. */
export function useRecentlyDeleted() {
  const core = useCore();
  const [limit, setLimit] = useState(PAGE);
  const query = useJournalQuery(latestDeleted, limit);
  const undone = useUndoneImports();
  const { job, edit } = useBulkEdit();
  const restorers: Record<Deleted['kind'], (id: string) => unknown> = {
    import: undone.restore,
    entry: useEntryDeletion().restore,
    tip: useTipActions().restore,
    entries: id =>
      edit(
        'Bringing them back',
        work => restoreEntries(core, id, work),
        count => `${countedEntries(count)} restored`,
      ),
  };
  const imports = undone.imports?.map(past => ({
    ...past,
    kind: 'import' as const,
    title: past.fileName,
    about: dotted('Undone import', countsLabel(past.undone)),
  }));
  const hasOwnRow = ({ kind, deletedAt }: Deleted) =>
    kind === 'entries' && imports?.some(past => past.deletedAt === deletedAt);
  return {
    query,
    items: imports &&
      query.data && [...imports, ...query.data.filter(row => !hasOwnRow(row))],
    job: undone.job.progress || undone.job.problem ? undone.job : job,
    restore: ({ kind, id }: Deleted) => restorers[kind](id),
    showMore:
      query.data?.length === limit ? () => setLimit(limit + PAGE) : undefined,
  };
}
