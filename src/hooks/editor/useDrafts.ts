import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  countDrafts,
  keepOpenDrafts,
  keptDrafts,
  removeOrphanedDrafts,
} from '@/db/editor/drafts';
import { takePlaceDraft } from '@/db/places/placeDraft';
import { interruptedFormAtom } from '@/store/atoms/places';
import type { PlaceChoice } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

export const useKeptDrafts = () => useJournalQuery(keptDrafts).data ?? [];

/** Reopens the forms that were open when the app was last killed. Gives a place to try, whose sheet has no screen of its own. */
export function useInterruptedDraft() {
  const { journal, store } = useCore();
  const [wish, setWish] = useState<PlaceChoice | null>(null);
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
      const draft = await takePlaceDraft(journal);
      store.set(interruptedFormAtom, draft);
      const target = draft?.target;
      if (target?.kind === 'wish') {
        setWish(target.place);
      } else if (target?.kind === 'tip') {
        navigate('TipEditor', { tipId: target.tipId });
      } else if (target) {
        navigate('Place', { placeId: target.placeId, sheet: target.kind });
      }
    });
  }, [journal, store, navigate, attempt]);
  return wish && { place: wish, onClose: () => setWish(null) };
}
