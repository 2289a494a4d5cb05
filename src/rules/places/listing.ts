import type { Place } from '@/types/journal';
import type { PinFilter } from '@/types/pins';
import type {
  PlaceChoices,
  PlaceGlance,
  PlaceListing,
  PlaceOrder,
  PlaceShelf,
} from '@/types/places';
import { monthLabel } from '@/rules/labels';
import { countedEntries, dotted, singleLine } from '@/utils/text';
import { categoryLabel } from '../venues/venueCategory';
import { siteOf, splitAtLinks } from '../webLinks';

export const SHELF_NAMES: Record<PlaceShelf, string> = {
  been: 'Been',
  wish: 'Want to try',
  favourite: 'Favourites',
};

/** Places to try have no rating, and distance needs a position. */
export function orderInUse({
  shelf,
  order,
  origin,
}: Pick<PlaceListing, 'shelf' | 'order' | 'origin'>): PlaceOrder {
  const possible = order === 'distance' && !origin ? 'rating' : order;
  return possible === 'rating' && shelf === 'wish' ? 'date' : possible;
}

export const ORDER_NAMES: Record<PlaceOrder, string> = {
  rating: 'best first',
  distance: 'nearest first',
  date: 'latest first',
};

export const countPlaceFilters = ({ tagKeys, cuisine }: PinFilter): number =>
  tagKeys.length + Number(!!cuisine);

export const isNarrowed = (filter: PinFilter): boolean =>
  !!filter.text?.trim() || countPlaceFilters(filter) > 0;

export const filtersPins = (filter: PinFilter): boolean =>
  !!filter.shelf || isNarrowed(filter);

/** "3 entries", "Want to try", "Closed · 1 entry". */
export const placeStanding = ({ closed, entryCount, isWish }: Place): string =>
  dotted(
    closed && 'Closed',
    isWish ? SHELF_NAMES.wish : countedEntries(entryCount),
  );

/** A note on one line, with each link as just its site. */
export const briefNote = (notes: string): string =>
  dotted(
    ...splitAtLinks(notes.slice(0, 1000))
      .map(({ text, url }) => (url ? siteOf(url) : text))
      .join('')
      .split('\n')
      .map(singleLine),
  );

/** In the user's own city it says what to order, and elsewhere when they were last there. */
export function placeRemark(
  place: PlaceGlance,
  today: string,
  isLocal: boolean,
): string | null {
  const { toOrder, lastDay } = place;
  if (!lastDay) {
    return (
      briefNote(place.notes) ||
      place.cuisine ||
      categoryLabel(place.category) ||
      place.address
    );
  }
  return toOrder && isLocal && !place.closed && !place.isHome
    ? `Order: ${toOrder.dishName}`
    : `Last there in ${monthLabel(lastDay, today)}`;
}

const LIST_NAMES: Record<PlaceShelf, string> = {
  been: 'Where I’ve eaten',
  wish: 'Places to try',
  favourite: 'My favourites',
};

/** What an exported list is headed. */
export const listTitle = ({ shelf, city }: PlaceChoices): string =>
  [LIST_NAMES[shelf], city?.name].filter(Boolean).join(' in ');

export const EVERY_PLACE: PlaceChoices = {
  shelf: 'been',
  text: '',
  tagKeys: [],
  cuisine: null,
  order: 'rating',
};

export const TIPS_LIST: PlaceChoices = {
  ...EVERY_PLACE,
  shelf: 'wish',
  tipsOnly: true,
};
