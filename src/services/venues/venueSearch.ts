import {
  LARGE_CITY_POPULATION,
  MAX_NEARBY_VENUES,
  MAX_VENUE_RESULTS,
  VENUE_SEARCH_METRES,
} from '@/constants/venues';
import { cityReadings } from '@/rules/venues/cityReadings';
import { nameWords } from '@/rules/venues/names';
import { BESIDE_METRES, matchCost, WEIGHTS } from '@/rules/venues/ranking';
import { venueIn } from '@/rules/venues/tile';
import { knownAs } from '@/rules/venues/venueDetails';
import { readVenueQuery } from '@/rules/venues/venueQuery';
import type { BundledFiles } from '@/types/files';
import type { Point } from '@/types/geo';
import type { Gazetteer, PlaceSearch } from '@/types/venues';
import { uniqueBy } from '@/utils/collections';
import { type MatchHit, matchesInTile } from './matchTile';
import { citiesMeant } from './nameInCity';
import { WHOLE_WORLD_METRES } from './tileSet';
import { inTurn } from './turns';
import { MAX_TILES_SEARCHED, venueTiles } from './venueTiles';

const QUICK_TILES = 2;
const MAX_NAMESAKE_CITIES = 3;
const FIRST_OF_EACH = 4;

type Found = MatchHit & { words: string[] };

const isFull = (hit: MatchHit) => !hit.partial;
const isSure = (hit: MatchHit) =>
  isFull(hit) || (hit.metres <= BESIDE_METRES && hit.weight < WEIGHTS.ownWords);

function venueOf({ tile, row, bySound, partial, words }: Found) {
  const venue = venueIn(tile, row);
  return bySound && !partial ? knownAs(venue, words) : venue;
}

const venuesOf = async (hits: Found[]) =>
  uniqueBy(
    await Promise.all(hits.map(hit => inTurn(() => venueOf(hit)))),
    venue => venue.externalId,
  ).slice(0, MAX_VENUE_RESULTS);

/** The built-in place search, over the bundled pack. A missing or damaged tile rejects. */
export function createVenueSearch(
  bundled: BundledFiles,
  gazetteer: Gazetteer,
): PlaceSearch {
  const pack = venueTiles(bundled);

  async function matchesAround(
    text: string,
    centre: Point,
    { reach = VENUE_SEARCH_METRES, maxTiles = MAX_TILES_SEARCHED } = {},
  ): Promise<Found[]> {
    const words = nameWords(text);
    if (!words.length) {
      return [];
    }
    const query = readVenueQuery(words);
    const hits = await pack.best({
      centre,
      metres: reach,
      limit: MAX_VENUE_RESULTS,
      maxTiles,
      leastCost: matchCost,
      hitsIn: (tile, toBeat) =>
        matchesInTile(tile, query, { centre, reach, toBeat }),
    });
    const loosest = hits.some(isFull) ? WEIGHTS.inside : Infinity;
    return hits
      .filter(hit => hit.weight <= loosest)
      .map(hit => ({ ...hit, words }));
  }

  async function matchesHere(text: string, near?: Point | null) {
    if (near) {
      return matchesAround(text, near);
    }
    // With no position, only a pack small enough to read whole can answer.
    return (await pack.tileCount()) <= MAX_TILES_SEARCHED
      ? matchesAround(text, { lat: 0, lng: 0 }, { reach: WHOLE_WORLD_METRES })
      : [];
  }

  async function matchesInNamedCity(
    text: string,
    minPopulation: number,
    near?: Point | null,
  ) {
    let partly: Found[] = [];
    for (const { name, city, marked } of cityReadings(text)) {
      const cities = await citiesMeant(gazetteer, city, near);
      for (const centre of cities.slice(0, MAX_NAMESAKE_CITIES)) {
        const hits =
          marked || centre.population >= minPopulation
            ? await matchesAround(name, centre)
            : [];
        if (hits.some(isFull)) {
          return hits.filter(isFull);
        }
        if (
          !partly.length &&
          (marked || centre.population >= LARGE_CITY_POPULATION)
        ) {
          partly = hits;
        }
      }
    }
    return partly;
  }

  return {
    async nearby(lat, lng) {
      const hits = await pack.nearest(
        { lat, lng },
        VENUE_SEARCH_METRES,
        MAX_NEARBY_VENUES,
      );
      return hits.map(({ tile, row }) => venueIn(tile, row));
    },

    async text(text, near, quick) {
      if (quick) {
        const close = near
          ? await matchesAround(text, near, { maxTiles: QUICK_TILES })
          : [];
        return venuesOf(close.filter(isFull));
      }
      const here = await matchesHere(text, near);
      // "Burger King" is no search of King, North Carolina, while there is one here.
      const minPopulation = here.some(isFull) ? LARGE_CITY_POPULATION : 0;
      const elsewhere = await matchesInNamedCity(text, minPopulation, near);
      if (!elsewhere.length) {
        return venuesOf(here);
      }
      // Paris has many a "Sushi Tokyo", which must leave room for Tokyo's sushi.
      const first = here.filter(isSure).slice(0, FIRST_OF_EACH);
      return venuesOf([
        ...first,
        ...elsewhere.slice(0, FIRST_OF_EACH),
        ...here.filter(isFull),
        ...elsewhere,
        ...here,
      ]);
    },
  };
}
