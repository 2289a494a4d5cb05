import { findPlace } from '@/db/places/places';
import { liveRecords, readRecord } from '@/db/records';
import type { Sql } from '@/db/sql';
import { passOfferedNotes } from '@/db/sync/replacedTexts';
import { tagsOfPlace } from '@/db/tags';
import type { Writer } from '@/db/writer';
import { editWithin, joinNotes } from '@/rules/places/notes';
import { inheritedFacts } from '@/rules/places/samePlace';
import { PLACE_MARKS } from '@/rules/records/place';
import type { PlaceChoice } from '@/types/journal';
import type { PlaceFields } from '@/types/records';
import { ExplainedError } from '@/utils/errors';
import type { Core } from '../core';
import { setTags, tagLink } from '../tags/tagging';
import { ensurePlace, placeFromChoice } from './ensurePlace';

export type PlaceChanges = Partial<PlaceFields> & { tagNames?: string[] };

const gone = () =>
  new ExplainedError('That place is no longer in your journal.');

export async function requirePlace(db: Sql, id: string) {
  const place = await readRecord(db, 'place', id);
  if (!place) {
    throw gone();
  }
  return place;
}

async function change(
  writer: Writer,
  id: string,
  { tagNames, ...fields }: PlaceChanges,
  original?: Partial<PlaceFields>,
) {
  const place = await requirePlace(writer, id);
  const notes = editWithin(place.notes, original?.notes, fields.notes);
  const edited = { ...place, ...fields, ...(notes !== null && { notes }) };
  await (original
    ? writer.saveEdit<'place'>(id, edited, {
        ...place,
        ...original,
        ...(notes !== null && { notes: place.notes }),
      })
    : writer.save(id, [edited]));
  if (tagNames) {
    await setTags(writer, place, tagNames);
  }
}

/** A form gives the `original` values that it was opened on. */
export const changePlace = (
  { journal }: Core,
  id: string,
  changes: PlaceChanges,
  original?: Partial<PlaceFields>,
) => journal.write(writer => change(writer, id, changes, original));

export type Remarks = Required<Pick<PlaceChanges, 'notes' | 'tagNames'>>;

async function remarksOf(writer: Writer, id: string): Promise<Remarks> {
  return {
    notes: (await readRecord(writer, 'place', id))?.notes ?? '',
    tagNames: (await tagsOfPlace(writer, id)).map(tag => tag.name),
  };
}

export const joinRemarks = (first: Remarks, second: Remarks): Remarks => ({
  notes: joinNotes(first.notes, second.notes),
  tagNames: [...first.tagNames, ...second.tagNames],
});

/** Adds to a place's notes and tags, and changes any other fields given. */
export const addRemarks = async (
  writer: Writer,
  id: string,
  added: Remarks & PlaceChanges,
) =>
  change(writer, id, {
    ...added,
    ...joinRemarks(await remarksOf(writer, id), added),
  });

/**
 * Marks a place as one to try, unless the user has been there, making it if it is new. The
 * remarks add to any that it has. Gives the place as it was before, if it was saved.
 */
export async function saveWish(
  core: Core,
  choice: PlaceChoice,
  remarks: Remarks,
) {
  const place = await placeFromChoice(core, choice, 'Somewhere to try');
  return core.journal.write(async writer => {
    const id = await ensurePlace(writer, place.id, place);
    const before = await findPlace(writer, id);
    await addRemarks(writer, id, {
      ...remarks,
      ...(!before?.entryCount && { wantToTry: true }),
    });
    return before;
  });
}

/** The merged-away place redirects from now on, and hands over its marks, notes and tags. */
export const mergePlaces = (
  { journal }: Core,
  goneId: string,
  keptId: string,
) =>
  journal.write(async writer => {
    const merged = await findPlace(writer, goneId);
    const kept = await findPlace(writer, keptId);
    if (!merged || !kept || merged.id === kept.id) {
      throw gone();
    }
    if (merged.id !== goneId) {
      throw new ExplainedError(
        `That place has since been merged into “${merged.name}”, so nothing was changed.`,
      );
    }
    await change(writer, merged.id, { mergedInto: kept.id });
    await change(writer, kept.id, {
      mergedInto: null,
      ...Object.fromEntries(
        PLACE_MARKS.map(mark => [mark, kept[mark] || merged[mark]]),
      ),
      ...inheritedFacts(kept, merged),
      notes: joinNotes(kept.notes, merged.notes),
    });
    // Link for link, not by name, so that sync can tell which have been handed over.
    const links = await liveRecords(writer, 'placeTag', 'ownerId', [merged.id]);
    await writer.save(
      kept.id,
      links.map(link => tagLink({ type: 'place', id: kept.id }, link.tagId)),
    );
    await passOfferedNotes(writer, merged.id, kept.id);
  });
