import type { Point } from './geo';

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
}

export interface Gazetteer {
  cityAt(point: Point): Promise<City | null>;
  /** Cities that go by this name, likeliest first. */
  citiesNamed(name: string): Promise<City[]>;
}
