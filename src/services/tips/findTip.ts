import { MAX_NAME_LENGTH } from '@/constants/limits';
import { VENUE_SEARCH_METRES } from '@/constants/venues';
import { countTips, tipsMatching, tipsWithKeys } from '@/db/tips';
import { metresBetween } from '@/rules/geo';
import { pinChoice } from '@/rules/places/placeIdentity';
import { findSamePlace } from '@/rules/places/samePlace';
import { tipKey } from '@/rules/tips/tips';
import { namesAgree } from '@/rules/venues/venueNames';
import type { Point } from '@/types/geo';
import type { PlaceChoice } from '@/types/journal';
import type { Tip, TipOffer } from '@/types/tips';
import type { Core } from '../core';
import {
  suggestPlaces,
  venueSuggestions,
  whereabouts,
} from '../places/suggestPlaces';
import { townsMeant } from '../venues/nameInCity';

const NEAR_METRES = 1000;

/** Where a tip may be, likeliest first. Empty when it does not say. */
export async function whereToLook(
  { device }: Core,
  { near, town }: Pick<Tip, 'near' | 'town'>,
): Promise<Point[]> {
  const towns = town ? await townsMeant(device.gazetteer, town) : [];
  return [...(near ? [near] : []), ...towns].map(({ lat, lng }) => ({
    lat,
    lng,
  }));
}

/** The venue or saved place of that name where a link points, or else a pin there. */
export async function choiceAtLink(
  core: Core,
  name: string,
  point: Point,
): Promise<PlaceChoice> {
  const pin = pinChoice(point, name);
  const { suggestions } = await suggestPlaces(core, { near: point, query: '' });
  return findSamePlace(pin, suggestions) ?? pin;
}

/** The guessed readings count too, since the user is asked. */
const namesOf = ({ name, latinName, spellings }: PlaceChoice) =>
  [name, latinName ?? [], spellings?.split(', ') ?? []].flat();

/** The nearest venue that goes by a tip's name, unless the tip is for another town. */
export async function offerNear(
  core: Core,
  here: Point | null,
): Promise<TipOffer | null> {
  if (!here || !(await countTips(core.journal, tipsMatching({ text: '' })))) {
    return null;
  }
  const around =
    (await venueSuggestions(core, { near: here, query: '' })) ?? [];
  const venues = around.filter(
    venue => venue.externalId && metresBetween(here, venue) <= NEAR_METRES,
  );
  const tips = await tipsWithKeys(
    core.journal,
    venues.flatMap(namesOf).map(tipKey),
  );
  for (const venue of venues) {
    for (const tip of tips) {
      if (
        !tip.declined.includes(venue.externalId ?? '') &&
        namesOf(venue).some(name => namesAgree(name, tip.name))
      ) {
        const areas = await whereToLook(core, tip);
        if (
          !areas.length ||
          areas.some(area => metresBetween(area, venue) <= VENUE_SEARCH_METRES)
        ) {
          return { tip, venue };
        }
      }
    }
  }
  return null;
}

const OFFERED_VENUES = 3;

/** Null when there is no such town. */
export async function venuesForTip(
  core: Core,
  name: string,
  town: string,
  here: Point | null,
) {
  if (!name || name.length > MAX_NAME_LENGTH) {
    return [];
  }
  const around = async (near: Point | null) =>
    (await suggestPlaces(core, { near, query: name })).suggestions;
  if (!town.trim()) {
    return (await around(here)).slice(0, OFFERED_VENUES);
  }
  const [centre] = await whereToLook(core, { near: null, town });
  if (!centre) {
    return null;
  }
  return Promise.all(
    (await around(centre))
      .filter(({ metres }) => (metres ?? 0) <= VENUE_SEARCH_METRES)
      .slice(0, OFFERED_VENUES)
      // A distance from the town's centre would be read as one from the user.
      .map(async venue => ({
        ...venue,
        ...(await whereabouts(core, venue)),
        metres: null,
      })),
  );
}
