import { storedRedirects } from '@/db/views/redirects';
import type { RowReceipt } from '@/types/importHistory';
import type { PlannedRow } from '@/types/imports';
import type { Pace } from '@/utils/pace';
import type { Core } from '../core';
import { readHistory } from './history';
import { createKnownPlaces } from './knownPlaces';
import { createTowns, type StatedTown } from './towns';

/** What the stages of a plan share. */
export async function startPlanning(core: Core, pace: Pace) {
  const history = await readHistory(core.journal, pace);
  const places = createKnownPlaces(core);
  const redirects = await storedRedirects(core.journal);
  const towns = createTowns(core.device);
  /** By a row's `town`. */
  const givenTowns = new Map<string | undefined, StatedTown>();
  /** The place that each tip became. */
  const pinnedTips = new Map<string, string>();

  /** The id that a receipt's place or tip goes by now. */
  function currentId({ placeId }: Pick<RowReceipt, 'placeId'>) {
    const id = pinnedTips.get(placeId) ?? placeId;
    return redirects.get(id) ?? id;
  }

  /** A chain's name in Edinburgh is not the row that had it in Lisbon. */
  async function isSameTown(receipt: RowReceipt, planned: PlannedRow) {
    const town = givenTowns.get(planned.town);
    if (
      !town ||
      receipt.town === planned.town ||
      planned.spot === planned.placeKey
    ) {
      return true;
    }
    const place = await places.withId(currentId(receipt));
    return place ? towns.holds(town, place) : !receipt.town;
  }

  return {
    core,
    history,
    places,
    towns,
    givenTowns,
    pinnedTips,
    /** The earlier imports' tips that still have no pin. */
    openTips: new Set<string>(),
    /** A row's keys as format 1 made them, where they differ. */
    format1Keys: new Map<PlannedRow, Pick<PlannedRow, 'key' | 'placeKey'>>(),
    currentId,

    async firstInTown(receipts: readonly RowReceipt[], planned: PlannedRow) {
      for (const receipt of receipts) {
        if (await isSameTown(receipt, planned)) {
          return receipt;
        }
      }
      return undefined;
    },
  };
}

export type Planning = Awaited<ReturnType<typeof startPlanning>>;
