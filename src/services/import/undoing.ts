import { piecesOf } from '@/db/import/lookups';
import type { Writer } from '@/db/writer';
import { claimedIds, CLAIMS } from '@/rules/import/claims';
import { editedFields, isPersonsPiece } from '@/rules/import/corrections';
import type { ImportCounts, TakenBack } from '@/types/importHistory';
import type { AnyRecord, RecordKey } from '@/types/records';
import { groupedBy } from '@/utils/collections';
import { idOf, liveOwners, ownerOf } from './amend';
import type { ImportPart } from './history';

export interface Undoing {
  writer: Writer;
  /** The ids and claims of all that other imports have brought. */
  held: ReadonlySet<string | undefined>;
  /** The claims that this import added, in any of its parts. */
  added: ReadonlySet<string>;
  format1Stamps: ReadonlyMap<string, number>;
  counts: ImportCounts;
}

export async function withdraw(
  { writer }: Undoing,
  taken: TakenBack,
  records: readonly RecordKey[],
) {
  const keys = records.map(({ type, id }) => ({ type, id }));
  await writer.withdraw(ownerOf, keys);
  taken.records = taken.records.concat(keys);
}

/** Tells whether a person has edited, tagged or photographed one of these records. */
export async function examine(
  { writer, added, format1Stamps }: Undoing,
  records: readonly AnyRecord[],
) {
  const pieces = groupedBy(
    await piecesOf(writer, records.map(idOf)),
    piece => piece.ownerId,
  );
  const piecesOn = ({ id }: AnyRecord) =>
    (pieces.get(id) ?? []).map(piece => ({
      ...piece,
      isPersons: isPersonsPiece(
        piece,
        format1Stamps.get(piece.id) ?? format1Stamps.get(id),
      ),
    }));
  const editedIn = (record: AnyRecord) =>
    editedFields(record, format1Stamps.get(record.id));
  return {
    piecesOn,
    editedIn,
    /** Such a place or tip keeps all that it was given, its meals too. */
    isTouched: (record: AnyRecord) =>
      !added.has(CLAIMS.guest(record.id)) &&
      (editedIn(record).length > 0 ||
        piecesOn(record).some(piece => piece.isPersons)),
  };
}

export function ownersOf({ writer }: Undoing, { rows, added }: ImportPart) {
  const ids = new Set([
    ...rows.map(({ placeId }) => placeId),
    ...claimedIds(added, 'wish'),
    ...claimedIds(added, 'note'),
    ...claimedIds(added, 'link').map(id => ownerOf({ id })),
  ]);
  return liveOwners(writer, ids);
}
