import { KEEP_DELETED_DAYS } from '@/constants/limits';
import { findEntry } from '@/db/entries';
import { mealAt } from '@/db/meals';
import { deleteEntry, restoreEntry } from '@/services/entries/deleteEntry';
import { ofJournal } from '@/services/queries/sharedQueries';
import type { Entry } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery, useQuery } from '../useQuery';

export const entryReading = (id: string) => ofJournal(findEntry, id);

/** Its data is null when the entry is not in the journal. */
export const useEntry = (id: string) => useQuery(entryReading(id));

export const useMealOf = (entry: Entry) =>
  useJournalQuery(mealAt, entry.place.id, entry.eatenAt).data;

/** Each verb says whether it was carried out. */
export function useEntryDeletion() {
  const core = useCore();
  const { attempt, confirm, toast } = useFeedback();

  const restore = (id: string) =>
    attempt('The entry could not be restored.', async () => {
      await restoreEntry(core, id);
      toast({ text: 'Entry restored' });
    });

  const remove = async ({ id, dishName }: Entry) =>
    (await confirm({
      title: `Delete “${dishName}”?`,
      message: `You can bring it back from Recently deleted in Settings for ${KEEP_DELETED_DAYS} days.`,
      verb: 'Delete',
      danger: true,
    })) &&
    attempt('The entry could not be deleted.', async () => {
      await deleteEntry(core, id);
      toast({
        text: 'Entry deleted',
        action: { text: 'Undo', onPress: () => restore(id) },
      });
    });

  return { remove, restore };
}
