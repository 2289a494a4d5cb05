import { mealsWithIds, placeIdsFrom } from '@/db/import/lookups';
import { storedVersions } from '@/db/records';
import { metresBetween } from '@/rules/geo';
import { newOutcome } from '@/rules/import/review';
import { mapKeyOf } from '@/rules/import/rowKeys';
import { pinChoice } from '@/rules/places/placeIdentity';
import { namesAgree } from '@/rules/venues/venueNames';
import type { RowReceipt } from '@/types/importHistory';
import type { ImportPlace, PlannedRow } from '@/types/imports';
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
  { core, history, currentId, openTips, pinnedTips }: Planning,
  pace: Pace,
) {
  const receipts = [...history.byPlace.values()];
  await inSteps(receipts, pace, async step => {
    const placed = new Set(
      await placeIdsFrom(core.journal, { ids: step.flat().map(currentId) }),
    );
    const unplaced = step
      .flat()
      .filter(receipt => !placed.has(currentId(receipt)));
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

/** Where earlier imports put the place of these rows: on the map, or on a tip. */
async function recall(
  planning: Planning,
  planned: PlannedRow,
  repeated?: RowReceipt,
) {
  const { history, places, format1Keys, openTips, currentId } = planning;
  const { row, placeKey, town } = planned;
  const receipts = [
    placeKey,
    format1Keys.get(planned)?.placeKey,
    mapKeyOf(row),
  ].flatMap(key => history.byPlace.get(key ?? '') ?? []);
  const earlier = repeated ?? (await planning.firstInTown(receipts, planned));
  // A name that had a town last time and has none now may be another branch.
  if (!earlier || !(repeated || town || !earlier.town || row.link)) {
    return {};
  }
  return {
    before: await places.withId(currentId(earlier)),
    tipId: openTips.has(earlier.placeId) ? earlier.placeId : undefined,
    isTownNew: !!town && town !== earlier.town,
  };
}

function createGuesser({ core, places, towns, givenTowns }: Planning) {
  const matchVenue = createVenueMatcher(core, towns);
  return async ({ row, placeKey, town }: PlannedRow): Promise<Location> => {
    const name = row.name ?? '';
    const given = givenTowns.get(town);
    const { choices, isSure, near } = await matchVenue(row, given, area =>
      places.named(name, area),
    );
    const saysNowhere = !(near ?? row.city ?? row.state ?? row.country ?? town);
    const offered =
      saysNowhere && !choices.length
        ? places
            .named(name)
            .slice(0, MOST_GUESSES)
            .filter(known => namesAgree(name, known.name))
        : choices;
    const guesses = new Set<ImportPlace>();
    for (const choice of offered) {
      guesses.add(await places.placeFor(choice, row, placeKey));
    }
    const [first = null] = guesses;
    const isElsewhere =
      given &&
      near &&
      row.address &&
      metresBetween(given, near) > WIDEST_TOWN_METRES;
    return {
      near,
      place: isSure ? first : null,
      ...(first && { guesses: [...guesses] }),
      ...(isElsewhere && { town: undefined }),
    };
  };
}

/** Gives each row its place: an earlier import's, a saved one, its own position, or a sure match. */
export async function locateRows(
  planning: Planning,
  rows: readonly PlannedRow[],
  pace: Pace,
) {
  const { places, history } = planning;
  const guess = createGuesser(planning);
  const lacksPositions = rows.some(({ row }) => !row.point);
  const byMapKey = new Map<string | undefined, ImportPlace>();

  async function locate(
    planned: PlannedRow,
    same: PlannedRow[],
  ): Promise<Location> {
    const { row, placeKey } = planned;
    const repeated = same.find(({ earlier }) => earlier)?.earlier;
    const { before, tipId, isTownNew } = await recall(
      planning,
      planned,
      repeated,
    );
    const mapKey = mapKeyOf(row);
    const choice =
      before ?? places.find(row) ?? (row.point && pinChoice(row.point));
    const place =
      (!before && mapKey && byMapKey.get(mapKey)) ||
      (choice && (await places.placeFor(choice, row, placeKey)));
    if (place) {
      byMapKey.set(mapKey, place);
      if (row.name) {
        places.keep(place, lacksPositions);
      }
      return { place, tipId };
    }
    const isKnown = same.every(
      ({ earlier, wasDeleted }) =>
        earlier && !wasDeleted && history.isLatest(earlier),
    );
    if (isKnown && !(tipId && isTownNew)) {
      return { tipId };
    }
    const location = {
      ...(await guess(planned)),
      tipId: tipId ?? places.tipFor(planned),
    };
    // With a tip, the user may have turned this match down before.
    return location.tipId && !isTownNew
      ? { ...location, place: null }
      : location;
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
