import type { Point } from './geo';
import type { Place, PlaceChoice } from './journal';

/** What a venue list may know of a venue beyond its address and kind. */
export interface VenueDetails {
  /** As shown: "Italian, Pizza". */
  cuisine: string | null;
  /** A name in Latin letters that is fit to show beside a name in another script. */
  latinName: string | null;
  /** Other names and guessed readings, for search alone, with commas between. */
  spellings: string | null;
  website: string | null;
  phone: string | null;
}

export interface Venue extends Point, Partial<VenueDetails> {
  externalId: string;
  name: string;
  address: string | null;
  category: string | null;
}

export interface PlaceSearch {
  nearby(lat: number, lng: number): Promise<Venue[]>;
  /** `near` is the meal's position, when there is one. `quick` looks only in the streets around it. */
  text(query: string, near?: Point | null, quick?: boolean): Promise<Venue[]>;
}

/** A row of the gazetteer: a city, a town or a district of one. */
export interface City extends Point {
  name: string;
  countryCode: string;
  /** The code of a state or province in the US, Canada or Australia, which tells their namesakes apart. */
  state: string | null;
  population: number;
  /** The city that this is a district of. */
  partOf: string | null;
  /** The larger district that holds this one, as Brooklyn holds Williamsburg. */
  borough: string | null;
  /** The much larger city that it, or the city it is part of, lies beside. */
  metro: string | null;
}

/** The town that a point is in. */
export interface Town extends Pick<
  City,
  'name' | 'countryCode' | 'state' | 'borough' | 'metro'
> {
  district: string | null;
}

export interface PlaceArea {
  /** The town that is shown. */
  city: string | null;
  /** The larger city that it is grouped under, which is the town itself when there is none. */
  metro: string | null;
  district: string | null;
  borough: string | null;
  countryCode: string | null;
}

/** A position, with whatever else may say which town it is in. */
export interface Spot extends Point {
  externalId?: string | null;
  address?: string | null;
}

export interface Gazetteer {
  /** Changes with the files that its answers come from. */
  edition(): Promise<string>;
  cityAt(spot: Spot): Promise<Town | null>;
  /** Cities that go by this name, likeliest first. "Portland, ME, USA" narrows them. */
  citiesNamed(name: string): Promise<City[]>;
}

/** What to suggest places for. A blank query asks for what is nearby. */
export interface PlaceQuery {
  near: Point | null;
  query: string;
  /** Only the matches close by, which are found at once. */
  quick?: boolean;
}

export interface PlaceSuggestion extends PlaceChoice {
  /** From the position asked about; null when there was none. */
  metres: number | null;
  /** Null for a venue so close that its city goes without saying. */
  city: string | null;
  district?: string | null;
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
