import { mealsWithIds } from '@/db/import/lookups';
import { storedVersions } from '@/db/records';
import { importedId, mealKeyOf, tipIdOf } from '@/rules/import/rowKeys';
import { isTouchedByPerson } from '@/rules/records/stamps';
import type { RowReceipt } from '@/types/importHistory';
import type { PlannedRow } from '@/types/imports';
import { inSteps, mapPaced, nthStretch, type Pace } from '@/utils/pace';
import { idOf } from './amend';
import { findCorrections } from './corrections';
import type { Planning } from './planning';

function repeat(planned: PlannedRow, earlier: RowReceipt) {
  planned.earlier = earlier;
  planned.entryId = earlier.entryId ?? planned.entryId;
}

/** A removed entry's id is free only if the app alone has written it, as nothing else can be written over. */
async function takenIds({ core, history }: Planning, ids: string[]) {
  const stored = await storedVersions(
    core.journal,
    ids.map(id => ({ type: 'entry', id })),
  );
  return new Set(
    [...stored.values()]
      .filter(entry => !entry.deleted || isTouchedByPerson(entry))
      .map(idOf)
      .concat(ids.filter(id => history.byEntry.has(id))),
  );
}

async function giveFreeIds(
  planning: Planning,
  rows: PlannedRow[],
): Promise<void> {
  const taken = await takenIds(
    planning,
    rows.map(({ entryId }) => entryId),
  );
  const clashing = rows.filter(({ entryId }) => taken.has(entryId));
  if (clashing.length) {
    clashing.forEach(
      planned => (planned.entryId = importedId(planned.entryId, planned.spot)),
    );
    await giveFreeIds(planning, clashing);
  }
}

/** Finds the rows that say just what an imported one said, and gives every other meal a free id. */
export async function findEarlierRows(
  planning: Planning,
  rows: PlannedRow[],
  pace: Pace,
) {
  const { core, history, format1Keys, firstInTown } = planning;
  const keysOf = (planned: PlannedRow) =>
    [planned.key].concat(format1Keys.get(planned)?.key ?? []);
  const taken = new Set<string | undefined>();

  async function claim(planned: PlannedRow, receipts: RowReceipt[]) {
    const free = receipts.filter(
      ({ entryId }) => !entryId || !taken.has(entryId),
    );
    const earlier =
      !planned.earlier && free.length > 0 && (await firstInTown(free, planned));
    if (earlier) {
      repeat(planned, earlier);
      taken.add(earlier.entryId);
    }
  }
  const receiptsOf = (planned: PlannedRow) =>
    keysOf(planned).flatMap(key => history.byKey.get(key) ?? []);

  // A meal belongs to its latest wording before it does to one that has since been corrected.
  await mapPaced(
    history.byKey.size ? rows : [],
    nthStretch(pace, 0, 2),
    planned => claim(planned, receiptsOf(planned).filter(history.isLatest)),
  );
  await inSteps(rows, nthStretch(pace, 1, 2), async step => {
    for (const planned of step.filter(({ earlier }) => !earlier)) {
      await claim(planned, receiptsOf(planned));
    }
    const eaten = step.filter(
      ({ row, earlier }) => row.isEaten || earlier?.entryId,
    );
    const meals = await mealsWithIds(
      core.journal,
      eaten.flatMap(planned => [planned.entryId, ...keysOf(planned)]),
    );
    for (const planned of eaten) {
      // Its import may have been undone, or made on a device that has not been updated.
      const found = keysOf(planned).flatMap(key => meals.get(key) ?? []);
      await claim(
        planned,
        found
          .filter(({ id }) => !history.byEntry.has(id))
          .map(meal => ({
            key: meal.id,
            placeKey: planned.placeKey,
            entryId: meal.id,
            placeId: meal.type === 'entry' ? meal.placeId : meal.tipId,
          })),
      );
      if (planned.earlier?.entryId && !meals.has(planned.entryId)) {
        planned.wasDeleted = true;
      }
    }
    await giveFreeIds(
      planning,
      eaten.filter(({ earlier }) => !earlier),
    );
  });
}

/** A row corrects an earlier one when it alone has that one's place, dish and stated date, and no other earlier row does. */
async function pairCorrections(
  { currentId }: Planning,
  receipts: RowReceipt[],
  rows: PlannedRow[],
  pace: Pace,
) {
  const repeated = new Set(rows.map(({ entryId }): unknown => entryId));
  /** Null where there are several. */
  const earlier = new Map<string, RowReceipt | null>();
  await mapPaced(receipts, nthStretch(pace, 0, 2), receipt => {
    if (receipt.mealKey && !repeated.has(receipt.entryId)) {
      const key = `${currentId(receipt)} ${receipt.mealKey}`;
      earlier.set(key, earlier.has(key) ? null : receipt);
    }
  });
  const fresh = new Map<RowReceipt, PlannedRow | null>();
  await mapPaced(earlier.size ? rows : [], nthStretch(pace, 1, 2), planned => {
    const { tipId, place, spot, row } = planned;
    const placeId = tipId ?? place?.record.id ?? tipIdOf(spot);
    const receipt =
      !planned.earlier && earlier.get(`${placeId} ${mealKeyOf(row)}`);
    if (receipt) {
      fresh.set(receipt, fresh.has(receipt) ? null : planned);
    }
  });
  return [...fresh].flatMap(([receipt, planned]) =>
    planned ? { receipt, planned } : [],
  );
}

export async function findCorrectedRows(
  planning: Planning,
  rows: PlannedRow[],
  pace: Pace,
) {
  const { core, history } = planning;
  const among = (receipts: Map<string, RowReceipt>, turn: number) =>
    pairCorrections(
      planning,
      [...receipts.values()],
      receipts.size ? rows : [],
      nthStretch(pace, turn, 3),
    );
  for (const { planned, receipt } of await among(history.byEntry, 0)) {
    repeat(planned, receipt);
  }
  // A meal that Undo took is made anew under its old id, so that it cannot come back beside itself.
  const undone = await among(history.undone, 1);
  await inSteps(undone, nthStretch(pace, 2, 3), async step => {
    const ids = step.flatMap(({ receipt }) => receipt.entryId ?? []);
    const spared = await mealsWithIds(core.journal, ids);
    const taken = await takenIds(planning, ids);
    for (const { planned, receipt } of step) {
      const { entryId = '' } = receipt;
      if (spared.has(entryId)) {
        repeat(planned, receipt);
      } else if (!taken.has(entryId)) {
        planned.entryId = entryId;
      }
    }
  });
}

/** Says of each row that was imported before whether it changes its meal. */
export function markChanges(
  { core, history }: Planning,
  rows: PlannedRow[],
  pace: Pace,
) {
  const known = rows.filter(
    ({ earlier, wasDeleted }) => earlier && !wasDeleted,
  );
  return inSteps(known, pace, async step => {
    const corrections = await findCorrections(
      core,
      core.journal,
      step,
      history.format1Stamps,
    );
    for (const planned of step) {
      const found = corrections.get(planned);
      if (planned.earlier?.entryId && !found) {
        planned.wasDeleted = true;
        continue;
      }
      if (found?.labels.length) {
        planned.change = { labels: found.labels, kept: found.kept };
      }
      planned.outcome =
        planned.change || (planned.tipId && planned.place)
          ? 'changed'
          : 'duplicate';
    }
  });
}
