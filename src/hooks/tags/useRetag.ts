import { tagsAmong } from '@/db/tags';
import { retag, type Retagging } from '@/services/tags/retag';
import { counted, countedEntries } from '@/utils/text';
import type { BulkEdit } from '../selection/useBulkEdit';
import { useCore } from '../useCore';
import { useJournalQuery } from '../useQuery';

export const COUNTED = {
  entry: countedEntries,
  place: (count: number) => counted(count, 'place'),
};

export interface RetagTarget {
  type: keyof typeof COUNTED;
  ids: string[];
  edit: BulkEdit;
}

export function useRetag({ type, ids, edit }: RetagTarget) {
  const core = useCore();
  return {
    present: useJournalQuery(tagsAmong, type, ids),
    apply: (change: Retagging) =>
      edit(
        'Changing tags',
        job => retag(core, type, ids, change, job),
        count => `Tags changed on ${COUNTED[type](count)}`,
      ),
  };
}
