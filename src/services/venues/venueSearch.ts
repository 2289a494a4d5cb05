import {
  LARGE_CITY_POPULATION,
  MAX_VENUE_RESULTS,
  PACK_FOLDERS,
  VENUE_SEARCH_METRES,
} from '@/constants/venues';
import { metresBetween } from '@/rules/geo';
import { nameWords } from '@/rules/venues/names';
import { cityReadings, matchCost, matchWeight } from '@/rules/venues/ranking';
import { venueIn } from '@/rules/venues/tile';
import type { BundledFiles } from '@/types/files';
import type { Point } from '@/types/geo';
import type { Gazetteer, PlaceSearch } from '@/types/venues';
import { uniqueBy } from '@/utils/collections';
import {
  type Hit,
  openTileSet,
  type TileSet,
  WHOLE_WORLD_METRES,
} from './tileSet';

/** Bounds both time and memory. It takes in all of the largest cities. */
const MAX_TILES_SEARCHED = 44;
const TILES_KEPT = MAX_TILES_SEARCHED + 4;
const MAX_NAMESAKE_CITIES = 3;

const venuesOf = (hits: Hit[]) =>
  hits.map(({ tile, row }) => venueIn(tile, row));

function matchesAround(
  pack: TileSet,
  words: string[],
  centre: Point,
  metres = VENUE_SEARCH_METRES,
) {
  const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
  return pack.best({
    centre,
    metres,
    limit: MAX_VENUE_RESULTS,
    maxTiles: MAX_TILES_SEARCHED,
    leastCost: matchCost,
    hitsIn(tile, toBeat, tileMetres) {
      const names = tile.foldedNames();
      const hits: Hit[] = [];
      for (const row of names.rowsContaining(longest)) {
        const weight = matchWeight(names.at(row), words);
        if (weight && matchCost(tileMetres, weight) <= toBeat) {
          const distance = metresBetween(centre, tile.pointAt(row));
          const cost = matchCost(distance, weight);
          if (distance <= metres && cost <= toBeat) {
            hits.push({ tile, row, cost });
          }
        }
      }
      return hits;
    },
  });
}

/** The built-in place search, over the bundled pack. A missing or damaged tile rejects. */
export function createVenueSearch(
  bundled: BundledFiles,
  gazetteer: Gazetteer,
): PlaceSearch {
  const pack = openTileSet(bundled, PACK_FOLDERS.venues, TILES_KEPT);

  async function matchesHere(words: string[], near?: Point | null) {
    if (near) {
      return matchesAround(pack, words, near);
    }
    // With no position, only a pack small enough to read whole can answer.
    return (await pack.tileCount()) <= MAX_TILES_SEARCHED
      ? matchesAround(pack, words, { lat: 0, lng: 0 }, WHOLE_WORLD_METRES)
      : [];
  }

  async function matchesInNamedCity(words: string[], minPopulation: number) {
    for (const { name, city } of cityReadings(words)) {
      const cities = await gazetteer.citiesNamed(city).catch(() => []);
      for (const centre of cities.slice(0, MAX_NAMESAKE_CITIES)) {
        const hits =
          centre.population >= minPopulation
            ? await matchesAround(pack, name, centre)
            : [];
        if (hits.length) {
          return hits;
        }
      }
    }
    return [];
  }

  return {
    nearby: async (lat, lng) =>
      venuesOf(
        await pack.nearest(
          { lat, lng },
          VENUE_SEARCH_METRES,
          MAX_VENUE_RESULTS,
        ),
      ),

    async text(query, near) {
      const words = nameWords(query);
      if (!words.length) {
        return [];
      }
      const here = await matchesHere(words, near);
      if (here.length === MAX_VENUE_RESULTS) {
        return venuesOf(here);
      }
      // "Burger King" is no search of King, North Carolina, while there is one here.
      const minPopulation = here.length ? LARGE_CITY_POPULATION : 0;
      const elsewhere = await matchesInNamedCity(words, minPopulation);
      return uniqueBy(
        venuesOf([...here, ...elsewhere]),
        venue => venue.externalId,
      ).slice(0, MAX_VENUE_RESULTS);
    },
  };
}
