import { entryIdsAt } from '@/db/places/placeHistory';
import { removeHearts, removePlaces } from '@/services/places/removePlaces';
import { counted, countedEntries } from '@/utils/text';
import type { BulkEdit } from '../selection/useBulkEdit';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

export function useRemovePlaces(edit: BulkEdit) {
  const core = useCore();
  const { attempt, confirm, toast } = useFeedback();
  const stays = 'A place that averages 4 stars or more stays a favourite.';
  return {
    remove: (ids: string[], noun = 'place') =>
      attempt('The places could not be removed.', async () => {
        const entries = (await entryIdsAt(core.journal, ids)).length;
        const question = {
          title: `Remove ${counted(ids.length, 'place')}?`,
          message: `${countedEntries(entries)} logged there will move to Recently deleted.`,
        };
        if (
          !entries ||
          (await confirm({ ...question, verb: 'Remove', danger: true }))
        ) {
          await edit(
            'Removing',
            job => removePlaces(core, ids, job),
            count => `${counted(count, noun)} removed`,
          );
        }
      }),

    async unheart(ids: string[]) {
      let hadNone = false;
      await edit(
        'Removing hearts',
        async job => {
          const outcome = await removeHearts(core, ids, job);
          hadNone = !outcome.changed;
          return outcome;
        },
        count => `${counted(count, 'heart')} removed. ${stays}`,
      );
      if (hadNone) {
        toast({
          tone: 'accent',
          text: `There was no heart to remove. ${stays}`,
        });
      }
    },
  };
}
