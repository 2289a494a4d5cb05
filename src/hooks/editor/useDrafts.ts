import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  countDrafts,
  keepOpenDrafts,
  keptDrafts,
  removeOrphanedDrafts,
} from '@/db/editor/drafts';
import { resumePlaceDraft } from '@/db/places/placeDraft';
import { interruptedFormAtom } from '@/store/atoms/places';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

export const useKeptDrafts = () => useJournalQuery(keptDrafts).data ?? [];

/** Reopens the forms that were open when the app was last killed. */
export function useInterruptedDraft(): void {
  const { journal, store } = useCore();
  const { navigate } = useNavigation();
  const { attempt } = useFeedback();
  useEffect(() => {
    void attempt('Your draft could not be reopened.', async () => {
      // Writing would hold up the first screen's reads.
      if (!(await countDrafts(journal.reader(new Set())))) {
        return;
      }
      await removeOrphanedDrafts(journal);
      const [entryId] = await keepOpenDrafts(journal);
      if (entryId) {
        navigate('EntryEditor', { entryId });
      }
      store.set(interruptedFormAtom, await resumePlaceDraft(journal));
    });
  }, [journal, store, navigate, attempt]);
}
