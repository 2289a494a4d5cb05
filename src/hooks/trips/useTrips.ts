import { ofJournal } from '@/services/queries/sharedQueries';
import { changeTrip, type TripChanges } from '@/services/trips/changeTrip';
import { listTrips, readTrip } from '@/services/trips/readTrips';
import type { TripDays } from '@/types/trips';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { FIRST_PAGE, usePaging } from '../usePaging';
import { useJournalQuery, useQuery } from '../useQuery';
import { useReadAhead } from '../useReadAhead';

const tripsReading = (text = '', dismissed = false, limit = FIRST_PAGE) =>
  ofJournal(listTrips, { text, dismissed }, limit / 2);

/** Finding them goes through every day of the journal. */
export const useTripsAhead = () => useReadAhead(tripsReading());

export function useTripList(text: string, dismissed: boolean) {
  const { limit, showMore } = usePaging(text + dismissed);
  const query = useQuery(tripsReading(text, dismissed, limit));
  return {
    ...query,
    loadMore: () => query.data?.hasMore && !query.outdated && showMore(),
  };
}

export function useTrip({ fromDay, toDay }: TripDays) {
  const { limit, showMore } = usePaging();
  return {
    ...useJournalQuery(readTrip, { fromDay, toDay }, 2 * limit),
    showMore,
  };
}

/** Each verb says whether it was carried out. */
export function useTripActions(trip: TripDays) {
  const core = useCore();
  const { attempt, toast } = useFeedback();
  const change = (changes: TripChanges) =>
    attempt('The trip could not be changed.', () =>
      changeTrip(core, trip, changes),
    );

  async function withUndo(
    text: string,
    changes: TripChanges,
    undo: TripChanges,
  ) {
    const done = await change(changes);
    if (done) {
      toast({ text, action: { text: 'Undo', onPress: () => change(undo) } });
    }
    return done;
  }

  return {
    rename: (name: string) => change({ name }),
    join: (next: TripDays) =>
      withUndo(
        'Trips joined',
        { joinedUntil: next.toDay },
        { joinedUntil: trip.toDay },
      ),
    separate: () =>
      withUndo(
        'Trips separated',
        { joinedUntil: null },
        { joinedUntil: trip.toDay },
      ),
    dismiss: () =>
      withUndo(
        'Trip dismissed. Its entries stay.',
        { dismissed: true },
        { dismissed: false },
      ),
    bringBack: () => change({ dismissed: false }),
  };
}
