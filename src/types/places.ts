import type { Bounds, Point } from './geo';
import type { Photo, Place } from './journal';
import type { EntryFields, Rating } from './records';
import type { Tip } from './tips';

/** Every time that one dish was had at one place. The id, name and notes are the latest's. */
export interface GatheredDish {
  id: string;
  dishName: string;
  notes: string;
  timesHad: number;
  mean: number;
  cover: Photo | null;
}

export type Verdict = 'again' | 'fine' | 'skip';

export interface VisitDish extends Pick<
  EntryFields,
  'dishName' | 'rating' | 'priceAmount' | 'currency'
> {
  id: string;
}

/** One place on one local day. */
export interface Visit {
  day: string;
  dishes: VisitDish[];
}

/** A place with what a row or card says of it. */
export interface PlaceGlance extends Place {
  /** The best of the dishes to order again. */
  toOrder: { dishName: string; rating: Rating } | null;
  /** The last meal's own date. */
  lastDay: string | null;
  cover: Photo | null;
}

export type PlaceShelf = 'been' | 'wish' | 'favourite';
export type PlaceOrder = 'rating' | 'distance' | 'date';

export interface PlaceFilter {
  /** All of them on one entry, where a place's own tags count for its entries. */
  tagKeys: string[];
  cuisine: string | null;
}

export interface PlaceListing extends PlaceFilter {
  shelf: PlaceShelf;
  text: string;
  /** Left out, the list is of every city. */
  city?: CityArea;
  /** Lists only what is not on the map yet. */
  tipsOnly?: boolean;
  order: PlaceOrder;
  /** Where the user is. Without it, the order by distance falls back to rating. */
  origin: Point | null;
}

/** A city with its suburbs. The bounds tell it from its namesakes, and the point is the middle of its places. */
export interface CityArea extends Point {
  /** Null for places that lie in no town. */
  name: string | null;
  countryCode: string | null;
  bounds: Bounds;
}

export interface CityCount extends CityArea {
  count: number;
  /** When a place there was last visited or saved. */
  latest: number;
}

export type PlaceListRow =
  | { kind: 'city' | 'wholeCity'; city: CityCount }
  | { kind: 'place'; place: PlaceGlance; isLocal: boolean }
  | { kind: 'tips' }
  | { kind: 'tip'; tip: Tip };

/** The part of a listing that the user chooses. */
export type PlaceChoices = Omit<PlaceListing, 'origin'>;

/** Where Tonight measures from: the user, the middle of the map, or a city's centre. */
export interface TonightOrigin extends Point {
  kind: 'user' | 'map' | 'city';
  name?: string | null;
}
