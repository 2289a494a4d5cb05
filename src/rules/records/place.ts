import { placeSearchText } from '../search/searchText';
import type { Definition } from './definition';
import {
  between,
  flag,
  idOf,
  name,
  optional,
  text,
  time,
  typed,
  withDefault,
} from './fields';

export const PLACE_FIELDS = {
  name: typed('name', name),
  lat: between(-90, 90),
  lng: between(-180, 180),
  address: optional(text),
  externalId: optional(text),
  category: optional(text),
  cuisine: optional(text),
  latinName: optional(text),
  spellings: optional(text),
  website: optional(text),
  phone: optional(text),
  /** A person's correction of the town. */
  town: optional(text),
  /** These two are as they were when the pin was placed. Each device works out its own: see `areaOf`. */
  city: optional(text),
  countryCode: optional(text),
  notes: withDefault(typed('notes', text), ''),
  isFavorite: withDefault(flag, false),
  wantToTry: withDefault(flag, false),
  closed: withDefault(flag, false),
  isHome: withDefault(flag, false),
  mergedInto: optional(idOf('place')),
  createdAt: time,
};

/** What a person marks a place as, which passes to a place that it is merged into. */
export const PLACE_MARKS = ['isFavorite', 'wantToTry', 'isHome'] as const;

export const PLACE: Definition<typeof PLACE_FIELDS> = {
  fields: PLACE_FIELDS,
  together: [['lat', 'lng']],
  target: place => place.mergedInto,
  searchText: place => placeSearchText(place, []),
  worthKeeping: place =>
    PLACE_MARKS.some(mark => place[mark]) || place.notes !== '',
};
