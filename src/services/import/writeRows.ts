import { STAND_IN_DISH } from '@/constants/imports';
import { claim } from '@/db/import/claims';
import { saveImportRows } from '@/db/import/imports';
import { recordColumns } from '@/db/recordColumns';
import { liveRecords } from '@/db/records';
import type { Writer } from '@/db/writer';
import { mealTimeOf } from '@/rules/import/dates';
import { wishNotes, withParagraphs } from '@/rules/import/placeNotes';
import { settlePrice } from '@/rules/import/prices';
import { tagKey } from '@/rules/tags';
import type { PlacedRow } from '@/types/imports';
import type { RecordInput } from '@/types/records';
import { groupedBy, uniqueBy } from '@/utils/collections';
import type { Core } from '../core';
import { ensurePlaces } from '../places/ensurePlace';
import { ensureTags, tagLink } from '../tags/tagging';
import { currencyFor } from '../entries/currency';

interface Batch {
  core: Core;
  writer: Writer;
  importId: string;
}

/** `placeId` differs from the place's own id once that has been merged away. */
type Row = PlacedRow & { placeId: string };

const idOf = ({ id }: { id: string }) => id;

const ownerOf = ({ key, row, placeId }: Row) =>
  row.rating
    ? { type: 'entry' as const, id: key }
    : { type: 'place' as const, id: placeId };

async function missingIds(
  writer: Writer,
  type: 'place' | 'placeTag',
  ids: string[],
) {
  const live = new Set((await liveRecords(writer, type, 'id', ids)).map(idOf));
  return ids.filter(id => !live.has(id));
}

async function writePlaces(
  { writer, importId }: Batch,
  rows: readonly PlacedRow[],
): Promise<Row[]> {
  const places = rows.map(row => row.place);
  const added = await missingIds(writer, 'place', places.map(idOf));
  const subjects = new Map(
    rows.map(({ key, row, place }) => [place.id, row.rating ? key : place.id]),
  );
  const ids = await ensurePlaces(
    writer,
    ({ id }) => subjects.get(id) ?? id,
    places,
  );
  await claim(writer, importId, 'place', { added, needed: ids.values() });
  return rows.map(row => ({
    ...row,
    placeId: ids.get(row.place.id) ?? row.place.id,
  }));
}

async function writeEntries({ core, writer, importId }: Batch, rows: Row[]) {
  const entries = rows.flatMap(
    ({ key, row, place, placeId }): RecordInput<'entry'>[] =>
      row.rating
        ? [
            {
              type: 'entry',
              id: key,
              placeId,
              dishName: row.dish ?? STAND_IN_DISH,
              rating: row.rating,
              notes: row.notes,
              ...settlePrice(row.price, currencyFor(core, place.countryCode)),
              caloriesEstimate: row.calories,
              caloriesSource: row.calories === null ? 'none' : 'user',
              ...mealTimeOf(
                row.time ?? { instant: writer.now },
                core.device.clock.utcOffsetAt,
              ),
              createdAt: writer.now,
            },
          ]
        : [],
  );
  await writer.save(idOf, entries);
  await claim(writer, importId, 'entry', { added: entries.map(idOf) });
}

/** Gives the names of the places whose notes had no room for all that was added. */
async function writeWishes({ core, writer, importId }: Batch, rows: Row[]) {
  const wishes = groupedBy(
    rows.filter(({ row }) => !row.rating),
    row => row.placeId,
  );
  const places = await liveRecords(writer, 'place', 'id', wishes.keys());
  const changes = places.map(place => ({
    place,
    ...withParagraphs(
      place,
      (wishes.get(place.id) ?? []).map(({ row }) =>
        wishNotes(row, currencyFor(core, place.countryCode)),
      ),
    ),
  }));
  await writer.save(
    idOf,
    changes.map(({ place, notes }) => ({ ...place, notes, wantToTry: true })),
  );
  await claim(writer, importId, 'wish', {
    added: places.filter(place => !place.wantToTry).map(idOf),
    needed: wishes.keys(),
  });
  await claim(writer, importId, 'note', {
    added: changes.flatMap(change => change.addedIds),
    needed: changes.flatMap(change => change.repeatedIds),
  });
  return changes.filter(change => change.isCut).map(({ place }) => place.name);
}

async function writeTags({ writer, importId }: Batch, rows: Row[]) {
  const firstTagged = rows.find(({ row }) => row.tags.length);
  if (!firstTagged) {
    return;
  }
  const names = [...new Set(rows.flatMap(({ row }) => row.tags))];
  const known = await liveRecords(writer, 'tag', 'targetId', names.map(tagKey));
  const tagIds = await ensureTags(writer, ownerOf(firstTagged).id, names);
  const needed = new Set(known.map(idOf));
  const added = [...tagIds.values()].filter(id => !needed.has(id));
  await claim(writer, importId, 'tag', { added, needed });

  const links = uniqueBy(
    rows.flatMap(row =>
      row.row.tags
        .flatMap(name => tagIds.get(tagKey(name)) ?? [])
        .map(tagId => tagLink(ownerOf(row), tagId)),
    ),
    idOf,
  );
  const onPlaces = links.filter(link => link.type === 'placeTag').map(idOf);
  const newOnPlaces = await missingIds(writer, 'placeTag', onPlaces);
  await writer.save(link => recordColumns(link).ownerId ?? null, links);
  await claim(writer, importId, 'placeTag', {
    added: newOnPlaces,
    needed: onPlaces,
  });
}

/** Adds rows to the journal and notes how to undo that. Gives the places whose notes were cut. */
export async function writeRows(
  batch: Batch,
  placed: readonly PlacedRow[],
): Promise<string[]> {
  const rows = await writePlaces(batch, placed);
  await writeEntries(batch, rows);
  await writeTags(batch, rows);
  await saveImportRows(batch.writer, batch.importId, rows);
  return writeWishes(batch, rows);
}
