import { withGlances } from '@/db/places/placeHistory';
import { listCuisines } from '@/db/places/placeLists';
import { findPlace } from '@/db/places/places';
import { candidatesAround, dishCuisines } from '@/db/places/tonight';
import { metresBetween } from '@/rules/geo';
import {
  likedCuisines,
  planTonight,
  REACH_METRES,
  reasonToGo,
  reasonToTry,
} from '@/rules/places/tonight';
import { cuisinesOf } from '@/rules/venues/venueDetails';
import type { Point } from '@/types/geo';
import type { TonightOrigin } from '@/types/places';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { venueSuggestions } from './suggestPlaces';

export interface TonightRequest {
  from: TonightOrigin;
  tagKeys: string[];
  /** How often the user has asked for others. After the last three come the first again. */
  round: number;
}

const CUISINES_TRIED = 3;
const NEARBY_METRES = 3000;

/** With its town's name, or for a city of the user's places, with its real centre. */
async function settled(
  { device: { gazetteer } }: Core,
  from: TonightOrigin,
): Promise<TonightOrigin> {
  if (!from.name) {
    return { ...from, name: (await gazetteer.cityAt(from))?.name };
  }
  const namesakes = await gazetteer.citiesNamed(from.name);
  const { lat, lng } =
    namesakes.find(city => metresBetween(city, from) <= REACH_METRES) ?? from;
  return { ...from, lat, lng };
}

export async function picksForTonight(
  core: Core,
  { tagKeys, round, ...request }: TonightRequest,
) {
  const { journal, device } = core;
  const from = await settled(core, request.from).catch(
    logged('tonight.town', request.from),
  );
  const rounds = planTonight(
    await candidatesAround(journal, from, tagKeys),
    from,
    device.clock.now(),
  );
  const places = await Promise.all(
    (rounds[round % rounds.length] ?? []).map(({ id }) =>
      findPlace(journal, id),
    ),
  );
  const picks = (
    await withGlances(
      journal,
      places.filter(place => !!place),
    )
  ).map(place => ({
    place,
    metres: metresBetween(from, place),
    reason: reasonToGo(place, device.clock),
  }));
  return { from, picks, hasOthers: rounds.length > 1 };
}

/** Nearby venues that are not in the journal, of cuisines that the user rates highly, the cuisines taking turns. Null if there is no such cuisine. */
export async function somewhereNew(core: Core, near: Point) {
  const liked = likedCuisines([
    ...(await listCuisines(core.journal)),
    ...(await dishCuisines(core.journal)),
  ]).slice(0, CUISINES_TRIED);
  const finds = [];
  for (const cuisine of liked) {
    const venues =
      (await venueSuggestions(core, { near, query: cuisine.name })) ?? [];
    finds.push(
      ...venues
        .filter(
          venue => !venue.saved && cuisinesOf(venue).includes(cuisine.name),
        )
        .map(venue => ({
          venue,
          metres: metresBetween(near, venue),
          reason: reasonToTry(cuisine),
        }))
        .filter(({ metres }) => metres <= NEARBY_METRES)
        .sort((a, b) => a.metres - b.metres)
        .map((find, turn) => ({ ...find, turn })),
    );
  }
  return liked.length ? finds.sort((a, b) => a.turn - b.turn) : null;
}
