import type { Point } from './geo';
import type {
  EntryFields,
  InputFields,
  MealTime,
  PlaceFields,
  Rating,
  RecordInput,
} from './records';
import type { PlaceArea, VenueDetails } from './venues';

/** A tag as the user sees it: all live tag records that share a name. */
export interface Tag {
  /** The lowest of their ids, so it outlives a change of name. */
  key: string;
  name: string;
  color: string;
}

/** People are tag records of their own kind, so they are linked, renamed and synced as tags are. */
export type TagKind = 'tag' | 'person';

export interface Person extends Tag {
  entryCount: number;
}

export interface TagUsage extends Tag {
  /** Pinned places that have it themselves. */
  placeCount: number;
  entryCount: number;
  ratingSum: number;
}

export interface Place extends Omit<PlaceFields, 'mergedInto'>, PlaceArea {
  id: string;
  entryCount: number;
  visitCount: number;
  /** Rounded to 0.1. Null, like the next two, while the place has no entry. */
  meanRating: number | null;
  bestRating: Rating | null;
  lastEatenAt: number | null;
  /** These three follow the rules in `db/places.ts`. */
  hasPin: boolean;
  isWish: boolean;
  countsAsFavourite: boolean;
}

export interface Photo {
  id: string;
  width: number;
  height: number;
  fingerprint: string | null;
  /** A name in the photo folder; null while the file is only in the cloud. */
  localUri: string | null;
}

/** What a list shows of an entry. */
export interface EntrySummary extends MealTime {
  id: string;
  dishName: string;
  rating: Rating;
  place: Pick<Place, 'id' | 'name' | 'latinName' | 'city' | 'lat' | 'lng'>;
  priceAmount: number | null;
  currency: string | null;
  createdAt: number;
  cover: Photo | null;
  tags: Tag[];
  people: Tag[];
}

/** The entries of one sitting. Its id and end are those of its last dish. */
export interface Meal {
  id: string;
  endedAt: number;
  /** In the order eaten. */
  dishes: [EntrySummary, ...EntrySummary[]];
}

export interface Entry extends Omit<EntryFields, 'placeId'> {
  id: string;
  place: Place;
  photos: Photo[];
  tags: Tag[];
  people: Tag[];
}

/**
 * Where a meal was: a saved place (`placeId`), a venue (`externalId`) or a
 * dropped pin (neither, and its name may be blank).
 */
export interface PlaceChoice extends Point, Partial<VenueDetails> {
  placeId: string | null;
  externalId: string | null;
  name: string;
  address: string | null;
  category: string | null;
}

/** The place that a choice would make. */
export type NewPlace = RecordInput<'place'> &
  Omit<PlaceChoice, 'placeId'> &
  Pick<PlaceFields, 'city' | 'countryCode'>;

export interface EntryInput extends Omit<
  InputFields<'entry'>,
  'placeId' | 'createdAt'
> {
  id: string;
  place: PlaceChoice;
  photos: Photo[];
  tagNames: string[];
  /** Left out, the company stays as it is. */
  companions?: string[];
}

export interface DeletedEntry extends MealTime {
  id: string;
  dishName: string;
  placeName: string | null;
  latinName: string | null;
  deletedAt: number;
}

export type PastDish = MealTime & Pick<EntryFields, 'dishName' | 'rating'>;
