import { mealsWithIds } from '@/db/import/lookups';
import { storedVersions } from '@/db/records';
import { metresBetween } from '@/rules/geo';
import { newOutcome } from '@/rules/import/review';
import { mapKeyOf } from '@/rules/import/rowKeys';
import { pinChoice } from '@/rules/placeIdentity';
import { namesAgree } from '@/rules/venues/venueNames';
import type { PlannedRow } from '@/types/imports';
import type { PlaceChoice } from '@/types/journal';
import type { JournalRecord } from '@/types/records';
import { inSteps, mapPaced, type Pace, stretch } from '@/utils/pace';
import { createVenueMatcher, MOST_GUESSES } from './matchVenue';
import type { Planning } from './planning';
import { WIDEST_TOWN_METRES } from './towns';

type Location = Partial<
  Pick<PlannedRow, 'place' | 'guesses' | 'near' | 'tipId' | 'town'>
>;

/** Finds out which of the earlier imports' tips still wait, and where the others were pinned. */
export async function followTips(
  { core, history, places, currentId, openTips, pinnedTips }: Planning,
  pace: Pace,
) {
  const receipts = [...history.byPlace.values()];
  await inSteps(receipts, pace, async step => {
    const unplaced = step
      .flat()
      .filter(receipt => !places.withId(currentId(receipt)));
    const tips = await storedVersions(
      core.journal,
      unplaced.map(({ placeId }) => ({ type: 'tip', id: placeId })),
    );
    for (const tip of tips.values()) {
      const { placeId } = tip as Partial<JournalRecord<'tip'>>;
      if (!tip.deleted) {
        openTips.add(tip.id);
      } else if (placeId) {
        pinnedTips.set(tip.id, placeId);
      }
    }
    // A removed tip does not say for long where it went, but its meals do.
    const meals = await mealsWithIds(
      core.journal,
      unplaced.flatMap(({ entryId }) => entryId ?? []),
    );
    for (const { placeId, entryId = '' } of unplaced) {
      const meal = meals.get(entryId);
      if (
        meal?.type === 'entry' &&
        !openTips.has(placeId) &&
        !pinnedTips.has(placeId)
      ) {
        pinnedTips.set(placeId, meal.placeId);
      }
    }
  });
}

/**
 * Rows with a position go first, since the others may be the same places.
 * Both go district by district, so that each one's cities and venues are read once.
 */
async function inSearchOrder(rows: readonly PlannedRow[], pace: Pace) {
  const spots = new Map<string, PlannedRow[]>();
  const districts = [
    new Map<string, PlannedRow[][]>(),
    new Map<string, PlannedRow[][]>(),
  ] as const;
  await mapPaced(rows, pace, planned => {
    const { spot, town, row } = planned;
    if (!spots.get(spot)?.push(planned)) {
      const { point, city, address } = row;
      const same = [planned];
      const name = point
        ? `${Math.round(point.lat * 4)} ${Math.round(point.lng * 4)}`
        : (city ??
          town ??
          address?.split(',').slice(-3, -2).join().replace(/\d/g, '') ??
          '');
      const among = districts[point ? 0 : 1];
      spots.set(spot, same);
      if (!among.get(name)?.push(same)) {
        among.set(name, [same]);
      }
    }
  });
  return districts.flatMap(among => [...among.values()].flat());
}

/** Gives each row its place: an earlier import's, a saved one, its own position, or a sure match. */
export async function locateRows(
  planning: Planning,
  rows: readonly PlannedRow[],
  pace: Pace,
) {
  const { core, history, places, towns, givenTowns, format1Keys } = planning;
  const matchVenue = createVenueMatcher(core, towns);
  const byMapKey = new Map<string | undefined, Location>();

  async function locate(
    planned: PlannedRow,
    same: PlannedRow[],
  ): Promise<Location> {
    const { row, placeKey, town } = planned;
    const placeFor = (choice: PlaceChoice) =>
      places.placeFor(choice, row, placeKey);
    const mapKey = mapKeyOf(row);
    const repeated = same.find(({ earlier }) => earlier)?.earlier;
    const receipts = [
      placeKey,
      format1Keys.get(planned)?.placeKey,
      mapKey,
    ].flatMap(key => history.byPlace.get(key ?? '') ?? []);
    const earlier = repeated ?? (await planning.firstInTown(receipts, planned));
    const before = earlier && places.withId(planning.currentId(earlier));
    // A name that had a town last time and has none now may be another branch.
    const isSameName = repeated || town || !earlier?.town || row.link;
    const tipId =
      isSameName && earlier && planning.openTips.has(earlier.placeId)
        ? earlier.placeId
        : undefined;

    const twin = mapKey && byMapKey.get(mapKey)?.place;
    const choice =
      (isSameName && before) ||
      places.find(row) ||
      (row.point && pinChoice(row.point));
    if (twin || choice) {
      const place =
        (!before && twin) || (await placeFor(choice as PlaceChoice));
      byMapKey.set(mapKey, { place });
      if (row.name) {
        places.keep(place);
      }
      return { place, tipId };
    }
    // Only a town that is new to them is a reason to look again for rows that were imported before.
    const isLookedFor = repeated && !(tipId && town && town !== repeated.town);
    if (isLookedFor && same.every(each => each.earlier && !each.wasDeleted)) {
      return { tipId };
    }
    const name = row.name ?? '';
    const { choices, isSure, near } = await matchVenue(
      row,
      givenTowns.get(town),
      area => places.named(name, area),
    );
    const saysNowhere =
      !near && !row.city && !row.state && !row.country && !town;
    const offered =
      saysNowhere && !choices.length
        ? places
            .named(name)
            .filter(known => namesAgree(name, known.name))
            .slice(0, MOST_GUESSES)
        : choices;
    const given = givenTowns.get(town);
    const isElsewhere = given && near && row.address && metresBetween(given, near) > WIDEST_TOWN_METRES;
    const guesses = [];
    for (const guess of offered) {
      guesses.push(await placeFor(guess));
    }
    // The user may have turned this match down the last time.
    const isNews = !tipId || (town && town !== earlier?.town);
    return {
      near,
      tipId,
      ...(isElsewhere && { town: undefined }),
      place: (isSure && isNews && guesses[0]) || null,
      ...(guesses.length > 0 && { guesses: [...new Set(guesses)] }),
    };
  }

  const spots = await inSearchOrder(rows, stretch(pace, 0, 0.02));
  await mapPaced(spots, stretch(pace, 0.02, 1), async (same, index) => {
    const location = same[0] ? await locate(same[0], same) : {};
    const fraction = 0.02 + (0.98 * index) / spots.length;
    await mapPaced(same, stretch(pace, fraction, fraction), planned => {
      Object.assign(planned, location);
      planned.outcome = newOutcome(planned.row, planned.place);
      if (planned.place && planned.row.rating) {
        planned.place.isVisited = true;
      }
    });
  });
}
