import { overlaps } from '@/rules/trips/applyChoices';
import type { FieldsByType } from '@/types/records';
import type { TripDays } from '@/types/trips';
import { liveRecords } from '@/db/records';
import { ExplainedError } from '@/utils/errors';
import type { Core } from '../core';
import { allTrips } from './readTrips';

export type TripChanges = Partial<
  Omit<FieldsByType['tripChoice'], keyof TripDays>
>;

/** Changes the choices that hold for this trip, or makes its first under an id that another device would pick too. */
export const changeTrip = (
  { journal }: Core,
  days: TripDays,
  changes: TripChanges,
) =>
  journal.write(async writer => {
    const trip = (await allTrips(writer)).find(other => overlaps(other, days));
    if (!trip) {
      throw new ExplainedError('That trip is no longer in your journal.');
    }
    const { fromDay, toDay, choiceIds } = trip;
    const choices = choiceIds.length
      ? await liveRecords(writer, 'tripChoice', 'id', choiceIds)
      : [
          {
            type: 'tripChoice' as const,
            id: `trip-${fromDay}`,
            fromDay,
            toDay,
          },
        ];
    // The later trips of a join keep their own names, for when they are separated.
    const firstEnd = choices.map(choice => choice.toDay).sort()[0] ?? toDay;
    await writer.save(
      `trip-${fromDay}`,
      choices
        .filter(choice => !changes.name || choice.fromDay <= firstEnd)
        .map(choice => ({ ...choice, ...changes })),
    );
  });
