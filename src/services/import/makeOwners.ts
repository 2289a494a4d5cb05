import { storedVersions } from '@/db/records';
import { CLAIMS } from '@/rules/import/claims';
import { mealTimeOf } from '@/rules/import/dates';
import { rowTitle, townText } from '@/rules/import/wording';
import { isTouchedByPerson } from '@/rules/records/stamps';
import { keyOf } from '@/rules/versions';
import type { RecordInput } from '@/types/records';
import { uniqueBy } from '@/utils/collections';
import type { Claims, Importing, OwnedRow } from './importing';

function tipOf(
  { core, writer }: Importing,
  planned: OwnedRow,
): RecordInput<'tip'> {
  const { owner, row, near } = planned;
  const saved =
    !row.isEaten &&
    row.time &&
    mealTimeOf(row.time, core.device.clock.utcOffsetAt);
  return {
    type: 'tip',
    id: owner.id,
    name: rowTitle(row),
    link: row.link,
    address: row.address,
    town: townText(planned),
    category: row.category ?? row.cuisine,
    near: near && { lat: near.lat, lng: near.lng },
    placeId: null,
    createdAt: saved ? saved.eatenAt : writer.now,
  };
}

/** Makes the places and tips that are missing. One that was removed comes back as the row has it. */
export async function makeOwners(
  importing: Importing,
  rows: OwnedRow[],
  { added }: Claims,
) {
  const { writer } = importing;
  const wanted = uniqueBy(rows, ({ owner }) => keyOf(owner));
  const stored = await storedVersions(
    writer,
    wanted.map(({ owner }) => owner),
  );
  const missing = wanted.filter(
    ({ owner }) => stored.get(keyOf(owner))?.deleted !== false,
  );
  [...stored.values()]
    .filter(isTouchedByPerson)
    .forEach(({ id }) => added.add(CLAIMS.guest(id)));
  const subjects = new Map(
    missing.map(({ owner, row, entryId }) => [
      owner.id,
      row.rating && owner.type === 'place' ? entryId : owner.id,
    ]),
  );
  await writer.make(
    ({ id }) => subjects.get(id) ?? id,
    missing.map(row =>
      row.place
        ? { ...row.place.record, id: row.owner.id }
        : tipOf(importing, row),
    ),
  );
}
