import {
  countWaitingPlaces,
  discardWaitingPlace,
  listWaitingPlaces,
} from '@/db/import/imports';
import { cutNotesWarning, rowTitle } from '@/rules/import/wording';
import { pinWaitingPlace, whereToLook } from '@/services/import/pinWaiting';
import { positionAtom } from '@/store/atoms/location';
import type { WaitingPlace } from '@/types/imports';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { usePlacePicker } from '../places/usePlacePicker';
import { useJournalQuery } from '../useQuery';

export const useWaitingCount = () =>
  useJournalQuery(countWaitingPlaces).data ?? 0;

export const useWaitingPlaces = (limit: number) =>
  useJournalQuery(listWaitingPlaces, limit);

export function useWaitingActions() {
  const core = useCore();
  const pickPlace = usePlacePicker();
  const { attempt, confirm, toast } = useFeedback();

  const pin = (waiting: WaitingPlace) =>
    attempt('The place could not be saved.', async () => {
      const { row } = waiting;
      const choice = await pickPlace({
        title: rowTitle(row),
        query: row.name ?? '',
        near: (await whereToLook(core, row)) ?? core.store.get(positionAtom),
      });
      if (choice) {
        const cutNotes = await pinWaitingPlace(core, waiting, choice);
        toast(
          cutNotes.length
            ? { tone: 'warning', text: cutNotesWarning(cutNotes) }
            : { tone: 'success', text: 'Pinned to your map' },
        );
      }
    });

  async function discard({ placeKey, row }: WaitingPlace) {
    const agreed = await confirm({
      title: 'Discard this place?',
      message: `${rowTitle(row)} won’t be added. Importing its file again brings it back.`,
      verb: 'Discard',
      danger: true,
    });
    if (agreed) {
      await attempt('The place could not be discarded.', () =>
        core.journal.write(writer => discardWaitingPlace(writer, placeKey)),
      );
    }
  }

  return { pin, discard };
}
