import { liveRecords } from '@/db/records';
import type { Writer } from '@/db/writer';
import { isSetByPerson } from '@/rules/records/stamps';
import type { AnyRecord, RecordInput } from '@/types/records';

export const idOf = ({ id }: { id: string }): string => id;

/** A link's id starts with its owner's, which is what the user sees change. */
export const ownerOf = ({ id }: { id: string }): string =>
  id.split(':')[0] ?? id;

/** The places and tips with these ids. */
export const liveOwners = async (writer: Writer, ids: Iterable<string>) => [
  ...(await liveRecords(writer, 'place', 'id', ids)),
  ...(await liveRecords(writer, 'tip', 'id', ids)),
];

export type Amendment = [record: AnyRecord, values: Record<string, unknown>];

/**
 * Changes live records for an import. It is the app's doing wherever it can be, but a field that
 * a person or format 1 has set takes a person's stamp, as nothing less has any effect on it.
 */
export async function amend(writer: Writer, amendments: readonly Amendment[]) {
  const inputs = (byPerson: boolean) =>
    amendments.flatMap(([record, values]) => {
      const chosen = Object.entries(values).filter(
        ([name]) => isSetByPerson(record, name) === byPerson,
      );
      const input = {
        type: record.type,
        id: record.id,
        ...Object.fromEntries(chosen),
      };
      return chosen.length ? (input as RecordInput) : [];
    });
  await writer.make(idOf, inputs(false));
  await writer.save(idOf, inputs(true));
}
