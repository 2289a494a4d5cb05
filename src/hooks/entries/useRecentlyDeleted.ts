import { useState } from 'react';
import { restoreEntries } from '@/services/entries/deleteEntry';
import { type Deleted, listDeleted } from '@/services/entries/listDeleted';
import { ofJournal } from '@/services/queries/sharedQueries';
import { countedEntries } from '@/utils/text';
import { useImportRestoring } from '../import/usePastImports';
import { useBulkEdit } from '../selection/useBulkEdit';
import { useTipActions } from '../tips/useTips';
import { useCore } from '../useCore';
import { useQuery } from '../useQuery';
import { useEntryDeletion } from './useEntry';

export type { Deleted };

const PAGE = 50;

export const deletedReading = (limit = PAGE) => ofJournal(listDeleted, limit);

/** Show `job` in a `JobSheet`. */
export function useRecentlyDeleted() {
  const core = useCore();
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(deletedReading(limit));
  const undone = useImportRestoring();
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
  return {
    query,
    items: query.data?.items,
    job: undone.job.progress || undone.job.problem ? undone.job : job,
    restore: ({ kind, id }: Deleted) => restorers[kind](id),
    showMore:
      query.data?.hasMore && !query.outdated
        ? () => setLimit(limit + PAGE)
        : undefined,
  };
}
