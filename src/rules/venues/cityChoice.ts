import type { Point } from '@/types/geo';
import type { City } from '@/types/venues';
import { metresBetween } from '../geo';

/** How far from its centre a city of this size plausibly stretches. */
export const cityReach = (population: number): number =>
  Math.min(20_000, Math.sqrt(population) * 10);

/**
 * The city that people would say a point is in: the most populous that reaches it,
 * else the nearest. The nearest alone would put Trastevere in Vatican City.
 */
export function chooseCity(point: Point, cities: readonly City[]): City | null {
  const nearestFirst = cities
    .map(city => ({ city, metres: metresBetween(point, city) }))
    .sort((a, b) => a.metres - b.metres);
  const reaching = nearestFirst
    .filter(({ city, metres }) => metres <= cityReach(city.population))
    .map(({ city }) => city);
  // The nearest of them settles the country, or Detroit would swallow Windsor.
  const [largest] = reaching
    .filter(city => city.countryCode === reaching[0]?.countryCode)
    .sort((a, b) => b.population - a.population);
  return largest ?? nearestFirst[0]?.city ?? null;
}
