import { partIdsOf } from '@/db/import/imports';
import { readRecord, storedVersions } from '@/db/records';
import type { Writer } from '@/db/writer';
import { withParagraphs } from '@/rules/import/placeNotes';
import { hasContent } from '@/rules/versions';
import type { TakenBack } from '@/types/importHistory';
import type { Job } from '@/types/job';
import type { RecordInput, RecordKey } from '@/types/records';
import { ExplainedError } from '@/utils/errors';
import { createPace, mapPaced, nthStretch } from '@/utils/pace';
import type { Core } from '../core';
import { amend, type Amendment, idOf, liveOwners, ownerOf } from './amend';
import { repeatCorrections } from './corrections';

/** What the other records refer to, from whichever part. */
const isOwner = ({ type }: RecordKey) => ['tag', 'place', 'tip'].includes(type);

async function revive(writer: Writer, keys: readonly RecordKey[]) {
  const stored = [...(await storedVersions(writer, keys)).values()];
  const removed = stored.filter(record => record.deleted && hasContent(record));
  await writer.make(ownerOf, removed as RecordKey[] as RecordInput[]);
}

async function redoEdits(writer: Writer, edits: TakenBack['edits']) {
  const ids = edits.map(idOf);
  const owners = await liveOwners(writer, ids);
  await amend(
    writer,
    edits.flatMap(({ id, paragraphs, wasWish }): Amendment[] => {
      const owner = owners.find(each => each.id === id);
      const { notes } = withParagraphs(owner?.notes ?? '', paragraphs);
      return owner
        ? [[owner, { notes, ...(wasWish && { wantToTry: true }) }]]
        : [];
    }),
  );
}

/** Brings an undone import back from Recently deleted, with all that Undo took. */
export function restoreImport(
  { journal }: Core,
  importId: string,
  job: Job = {},
): Promise<void> {
  const pace = createPace(job);
  return journal.write(async writer => {
    const past = await readRecord(writer, 'import', importId);
    if (!past) {
      throw new ExplainedError('That import has been erased for good.');
    }
    const ids = await partIdsOf(writer, importId);
    await mapPaced(ids, nthStretch(pace, 0, 2), async id => {
      const part = await readRecord(writer, 'importPart', id);
      await revive(writer, part?.takenBack?.records.filter(isOwner) ?? []);
      await writer.refreshViews();
    });
    await mapPaced(ids, nthStretch(pace, 1, 2), async id => {
      const part = await readRecord(writer, 'importPart', id);
      if (part?.takenBack) {
        const { records, edits, corrections } = part.takenBack;
        await revive(
          writer,
          records.filter(key => !isOwner(key)),
        );
        await redoEdits(writer, edits);
        await repeatCorrections(writer, corrections);
        await writer.make(null, [{ ...part, takenBack: null }]);
        await writer.refreshViews();
      }
    });
    await writer.save(null, [{ ...past, undone: null }]);
  });
}
