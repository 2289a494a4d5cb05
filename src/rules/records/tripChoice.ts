import type { Definition } from './definition';
import { flag, matching, optional, text, typed, withDefault } from './fields';

const day = matching(/^\d{4}-\d\d-\d\d$/);

const TRIP_CHOICE_FIELDS = {
  fromDay: day,
  toDay: day,
  name: withDefault(typed('name', text), ''),
  dismissed: withDefault(flag, false),
  /** The trip takes in every later one that has begun by this day. */
  joinedUntil: optional(day),
};

/** Trips are worked out, never stored. A choice holds for whichever overlaps its days, so it outlives new entries. */
export const TRIP_CHOICE: Definition<typeof TRIP_CHOICE_FIELDS> = {
  fields: TRIP_CHOICE_FIELDS,
  together: [['fromDay', 'toDay']],
  target: choice => choice.fromDay,
};
