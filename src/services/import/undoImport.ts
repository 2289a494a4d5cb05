import { claimedIds, type ClaimKind, releaseClaims } from '@/db/import/claims';
import { deleteImport } from '@/db/import/imports';
import { liveRecords } from '@/db/records';
import type { Writer } from '@/db/writer';
import { placeOfParagraph, withoutParagraphs } from '@/rules/import/placeNotes';
import type { Job } from '@/types/job';
import type { JournalRecord, PlaceFields } from '@/types/records';
import { createPace, inSteps, nthStretch } from '@/utils/pace';
import type { Core } from '../core';

type TakeBack = (writer: Writer, ids: string[]) => Promise<void>;

/** A link's id starts with its place's, which is what the user sees change. */
const removing =
  (type: ClaimKind): TakeBack =>
  (writer, ids) =>
    writer.remove(
      ({ id }) => id.split(':')[0] ?? id,
      ids.map(id => ({ type, id })),
    );

async function editPlaces(
  writer: Writer,
  ids: string[],
  changes: (place: JournalRecord<'place'>) => Partial<PlaceFields>,
) {
  const places = await liveRecords(writer, 'place', 'id', ids);
  await writer.save(
    ({ id }) => id,
    places.map(place => ({ ...place, ...changes(place) })),
  );
}

/** In order: whether a place or tag is still of use depends on the stages before it. */
const STAGES: [ClaimKind, TakeBack][] = [
  ['entry', removing('entry')],
  ['placeTag', removing('placeTag')],
  [
    'note',
    (writer, ids) => {
      const paragraphs = new Set(ids);
      return editPlaces(writer, ids.map(placeOfParagraph), place => ({
        notes: withoutParagraphs(place, paragraphs),
      }));
    },
  ],
  [
    'wish',
    (writer, ids) => editPlaces(writer, ids, () => ({ wantToTry: false })),
  ],
  ['place', removing('place')],
  ['tag', removing('tag')],
];

/** Takes back what an import added, sparing what the user has since changed or built on. */
export function undoImport(
  { journal }: Core,
  importId: string,
  job: Job = {},
): Promise<void> {
  const pace = createPace(job);
  return journal.write(async writer => {
    for (const [index, [kind, takeBack]] of STAGES.entries()) {
      const ids = await claimedIds(writer, importId, kind);
      await inSteps(ids, nthStretch(pace, index, STAGES.length), async step => {
        await takeBack(
          writer,
          await releaseClaims(writer, importId, kind, step),
        );
        await writer.refreshViews();
      });
    }
    await deleteImport(writer, importId);
  });
}
