import type { Point } from './geo';
import type { Place, PlaceChoice } from './journal';

export interface Venue extends Point {
  externalId: string;
  name: string;
  address: string | null;
  category: string | null;
}

export interface PlaceSearch {
  nearby(lat: number, lng: number): Promise<Venue[]>;
  /** `near` is the meal's position, when there is one. */
  text(query: string, near?: Point | null): Promise<Venue[]>;
}

export interface City extends Point {
  name: string;
  countryCode: string;
  /** A US state's code, which tells that country's many namesakes apart. */
  state: string | null;
  population: number;
}

export interface Gazetteer {
  cityAt(point: Point): Promise<City | null>;
  /** Cities that go by this name, likeliest first. "Paris, France" narrows them. */
  citiesNamed(name: string): Promise<City[]>;
}

/** What to suggest places for. A blank query asks for what is nearby. */
export interface PlaceQuery {
  near: Point | null;
  query: string;
}

export interface PlaceSuggestion extends PlaceChoice {
  /** From the position asked about; null when there was none. */
  metres: number | null;
  /** Null for a venue so close that its city goes without saying. */
  city: string | null;
  /** Null for a venue that is not in the journal. */
  saved: Place | null;
}

export interface PlaceRequest {
  title: string;
  near: Point | null;
  current?: PlaceChoice | null;
  query?: string;
  /** Asks for a position alone: the answer keeps the name of `current`. */
  pinOnly?: boolean;
}
