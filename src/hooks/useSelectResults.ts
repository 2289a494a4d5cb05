import { matchingEntryIds } from '@/services/entries/search';
import { entryFilterAtom, searchTextAtom } from '@/store/atoms/search';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';
import type { Selection } from './useSelection';

/** Gives a function that ticks every entry that the Journal's search finds, loaded or not. */
export function useSelectResults({ select }: Pick<Selection, 'select'>) {
  const { journal, store } = useCore();
  const { attempt } = useFeedback();
  return () =>
    attempt('The entries could not be selected.', async () =>
      select(
        await matchingEntryIds(journal, {
          ...store.get(entryFilterAtom),
          text: store.get(searchTextAtom),
        }),
      ),
    );
}
