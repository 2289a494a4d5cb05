import type { JournalRecord } from '@/types/records';
import type { Journey, Trip, TripDays } from '@/types/trips';
import { byCodeUnit } from '../versions';

type Choice = JournalRecord<'tripChoice'>;

export const overlaps = (a: TripDays, b: TripDays): boolean =>
  a.fromDay <= b.toDay && b.fromDay <= a.toDay;

/** The trips that journeys make once they are joined, named and dismissed as the user chose, oldest first. */
export function applyChoices(
  journeys: readonly Journey[],
  choices: readonly Choice[],
): Trip[] {
  const newestFirst = [...choices].sort(
    (a, b) => b.updatedAt - a.updatedAt || byCodeUnit(a.id, b.id),
  );
  const choicesFor = (days: TripDays) =>
    newestFirst.filter(choice => overlaps(choice, days));
  const trips: (Journey & { joined: boolean })[] = [];
  for (const journey of journeys) {
    const last = trips.at(-1);
    if (
      last &&
      choicesFor(last).some(
        ({ joinedUntil }) => joinedUntil && journey.fromDay <= joinedUntil,
      )
    ) {
      last.toDay = journey.toDay;
      last.squares = [...new Set([...last.squares, ...journey.squares])];
      last.joined = true;
    } else {
      trips.push({ ...journey, joined: false });
    }
  }
  return trips.map(trip => {
    const own = choicesFor(trip);
    return {
      ...trip,
      name: own.find(choice => choice.name)?.name ?? null,
      dismissed: own.some(choice => choice.dismissed),
      choiceIds: own.map(choice => choice.id),
    };
  });
}
