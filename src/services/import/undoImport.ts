import { partIdsOf } from '@/db/import/imports';
import { liveRecords, readRecord } from '@/db/records';
import type { TakenBack } from '@/types/importHistory';
import type { Job } from '@/types/job';
import { createPace, mapPaced, nthStretch, stretch } from '@/utils/pace';
import type { Core } from '../core';
import { eachPart } from './history';
import { STAGES } from './undoStages';

/**
 * Takes back what is still exactly as this import alone left it, and notes
 * that for Recently deleted. Gives whether there was any such thing.
 */
export function undoImport(
  { journal }: Core,
  importId: string,
  job: Job = {},
): Promise<boolean> {
  const pace = createPace(job);
  return journal.write(async writer => {
    const [past] = await liveRecords(writer, 'import', 'id', [importId]);
    if (!past) {
      return false;
    }
    const [held, added] = [new Set<string | undefined>(), new Set<string>()];
    const format1Stamps = await eachPart(
      writer,
      stretch(pace, 0, 0.1),
      part => {
        if (part.importId === importId) {
          part.added.forEach(claim => added.add(claim));
        } else {
          part.rows.forEach(({ entryId, placeId }) =>
            held.add(entryId).add(placeId),
          );
          [...part.added, ...part.needed].forEach(claim => held.add(claim));
        }
      },
    );
    const counts = { entries: 0, wishes: 0, waiting: 0, changed: 0 };
    const undoing = { writer, held, added, format1Stamps, counts };
    const parts = (await partIdsOf(writer, importId)).map(id => {
      const takenBack: TakenBack = { records: [], edits: [], corrections: [] };
      return { id, takenBack };
    });
    for (const [index, stage] of STAGES.entries()) {
      await mapPaced(
        parts,
        nthStretch(stretch(pace, 0.1, 1), index, STAGES.length),
        async ({ id, takenBack }) => {
          const part = await readRecord(writer, 'importPart', id);
          if (part) {
            await stage(undoing, part, takenBack);
            if (index === STAGES.length - 1) {
              await writer.make(null, [{ ...part, takenBack }]);
              await writer.withdraw(null, [part]);
            }
            await writer.refreshViews();
          }
        },
      );
    }
    const tookAny = parts.some(({ takenBack }) =>
      Object.values(takenBack).some(list => list.length),
    );
    if (!Object.values(counts).some(Boolean)) {
      // It took only notes or tags, from places that stay.
      counts.changed = Number(tookAny);
    }
    await writer.save(null, [{ ...past, undone: tookAny ? counts : null }]);
    await writer.remove(null, [past]);
    return tookAny;
  });
}
