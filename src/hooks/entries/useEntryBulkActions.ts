import { KEEP_DELETED_DAYS } from '@/constants/limits';
import { entryTimes } from '@/db/entries';
import { localDay } from '@/rules/meals/mealTime';
import { deleteEntries } from '@/services/entries/deleteEntry';
import { moveEntries, redateEntries } from '@/services/entries/editMany';
import { shortDayLabel } from '@/rules/labels';
import { countedEntries } from '@/utils/text';
import { usePlacePicker } from '../places/usePlacePicker';
import type { BulkEdit } from '../selection/useBulkEdit';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

export function useEntryBulkActions(ids: string[], edit: BulkEdit) {
  const core = useCore();
  const { confirm } = useFeedback();
  const pickPlace = usePlacePicker();
  const first = useJournalQuery(entryTimes, ids.slice(0, 1)).data?.[0];
  const them = countedEntries(ids.length);

  async function move() {
    const place = await pickPlace({
      title: `Move ${them}`,
      near: first ?? null,
    });
    if (place) {
      await edit(
        `Moving ${them}`,
        job => moveEntries(core, ids, place, job),
        count =>
          `${countedEntries(count)} moved to ${place.name || 'the new pin'}`,
      );
    }
  }

  const redate = (day: string) =>
    edit(
      `Changing the date of ${them}`,
      job => redateEntries(core, ids, day, job),
      count => `${countedEntries(count)} moved to ${shortDayLabel(day)}`,
    );

  const remove = async () =>
    (await confirm({
      title: `Delete ${them}?`,
      message: `You can bring entries back from Recently deleted in Settings for ${KEEP_DELETED_DAYS} days.`,
      verb: 'Delete',
      danger: true,
    })) &&
    edit(
      `Deleting ${them}`,
      job => deleteEntries(core, ids, job),
      count => `${countedEntries(count)} deleted`,
    );

  return { firstDay: first && localDay(first), move, redate, remove };
}
