import { replacedNotesOf } from '@/db/replacedNotes';
import { bringBackNotes, discardNotes } from '@/services/sync/replacedNotes';
import type { ReplacedNotes } from '@/types/sync';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

const FAILED = 'The notes could not be changed.';

export function useReplacedNotes(entryId: string) {
  const core = useCore();
  const { attempt } = useFeedback();
  const { data, outdated } = useJournalQuery(replacedNotesOf, entryId);
  return {
    versions: outdated ? [] : (data ?? []),
    bringBack: (version: ReplacedNotes) =>
      attempt(FAILED, () => bringBackNotes(core, version)),
    discard: (version: ReplacedNotes) =>
      attempt(FAILED, () => discardNotes(core, version)),
  };
}
