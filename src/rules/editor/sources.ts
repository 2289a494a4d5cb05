import type { EntryForm, Table } from '@/types/drafts';
import { agoLabel } from '@/rules/labels';
import { dotted } from '@/utils/text';
import { localDay } from '../meals/mealTime';
import { isDroppedPin } from '../places/placeIdentity';

interface PlaceFacts extends Pick<
  EntryForm,
  'place' | 'placeSetBy' | 'original'
> {
  table: Table | null;
  /** Whether the phone is still where the entry was begun. */
  stillThere: boolean;
}

/** Where the editor's place came from. */
export function placeSource(facts: PlaceFacts): string | null {
  const { place, placeSetBy, original, table, stillThere } = facts;
  if (!place) {
    return placeSetBy === 'photo'
      ? 'The photo does not say where it was taken'
      : null;
  }
  if (table) {
    return `Same table as “${table.dishName}”`;
  }
  if (placeSetBy === 'photo') {
    return 'Where the photo was taken';
  }
  if (placeSetBy === 'default') {
    return stillThere ? 'Where you are now' : 'Where you began this entry';
  }
  if (isDroppedPin(place)) {
    return 'Your new pin';
  }
  const isKept = !!place.placeId && place.placeId === original?.place?.placeId;
  return dotted(isKept ? 'As saved' : 'Chosen by you', place.address);
}

/** Stands for a pin that has no name yet. */
export const newPlaceLabel = (town: string | null): string =>
  town ? `New place in ${town}` : 'New place';

interface TimeFacts extends Pick<EntryForm, 'time' | 'timeSetBy' | 'original'> {
  today: string;
  resumed: boolean;
}

/** Where the editor's date came from and, unless it is recent, how long ago that is. */
export function timeSource(facts: TimeFacts): string {
  const { time, timeSetBy, original, today, resumed } = facts;
  const sources = {
    default: resumed ? 'When you began this entry' : 'Now',
    photo: 'From the photo',
    table: 'Same as the last dish',
    user: time.eatenAt === original?.time.eatenAt ? 'As saved' : 'Set by you',
  };
  return dotted(sources[timeSetBy], agoLabel(localDay(time), today));
}
