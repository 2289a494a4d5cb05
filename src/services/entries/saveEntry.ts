import { dishesDeletedAt, findEntry } from '@/db/entries';
import { registerPhotoFiles } from '@/db/photos/photos';
import { findPlace } from '@/db/places/places';
import { liveRecords, readRecord } from '@/db/records';
import type { Writer } from '@/db/writer';
import { rebaseList } from '@/rules/records/rebase';
import { tagKey } from '@/rules/tags';
import type { EntryInput, Photo, Tag } from '@/types/journal';
import type { Core } from '../core';
import { familyAfterRenaming } from '../families/correctFamily';
import { ensurePlace, placeFromChoice } from '../places/ensurePlace';
import { renamePins } from '../places/renamePins';
import { setTags } from '../tags/tagging';

async function setPhotos(writer: Writer, entryId: string, photos: Photo[]) {
  const kept = new Set(photos.map(photo => photo.id));
  const current = await liveRecords(writer, 'photo', 'ownerId', [entryId]);
  await writer.remove(
    entryId,
    current.filter(({ id }) => !kept.has(id)),
  );
  await writer.save(
    entryId,
    photos.map(({ id, width, height, fingerprint }, order) => ({
      type: 'photo',
      id,
      entryId,
      width,
      height,
      order,
      fingerprint,
    })),
  );
  await registerPhotoFiles(
    writer,
    photos.filter(photo => photo.localUri).map(photo => photo.id),
  );
}

const rebaseNames = (
  original: string[] | undefined,
  edited: string[],
  current?: Tag[],
) =>
  original && current
    ? rebaseList(
        original,
        edited,
        current.map(tag => tag.name),
        tagKey,
      )
    : edited;

interface SaveOptions {
  /** What an edit began from. Only what differs from it is saved, so what sync brought meanwhile stays. */
  original?: EntryInput | null;
  alsoWrite?(writer: Writer): Promise<void>;
}

/** Creates or changes an entry, with its place, photos and tags, in one transaction. */
export async function saveEntry(
  core: Core,
  { place: choice, photos, tagNames, companions, ...entry }: EntryInput,
  { original, alsoWrite }: SaveOptions = {},
): Promise<void> {
  const place = await placeFromChoice(core, choice, entry.dishName);
  await core.journal.write(async writer => {
    const previous = await readRecord(writer, 'entry', entry.id);
    const record = {
      ...entry,
      ...(await familyAfterRenaming(previous, entry.dishName)),
      type: 'entry' as const,
      placeId: await ensurePlace(writer, entry.id, place),
      createdAt: previous?.createdAt ?? writer.now,
    };
    const wasEmptied =
      choice.placeId &&
      !choice.externalId &&
      !(await findPlace(writer, record.placeId))?.entryCount;
    const current = original && (await findEntry(writer, entry.id));
    await writer.saveEdit(entry.id, record, {
      ...original,
      ...(original?.place.placeId && { placeId: original.place.placeId }),
    });
    if (previous) {
      await renamePins(writer, [previous]);
    } else if (wasEmptied) {
      await renamePins(writer, await dishesDeletedAt(writer, [record.placeId]));
    }
    if (previous || photos.length) {
      await setPhotos(
        writer,
        entry.id,
        current
          ? rebaseList(
              original.photos,
              photos,
              current.photos,
              photo => photo.id,
            )
          : photos,
      );
    }
    if (previous || tagNames.length) {
      await setTags(
        writer,
        record,
        rebaseNames(original?.tagNames, tagNames, current?.tags),
      );
    }
    if (companions && (previous || companions.length)) {
      await setTags(
        writer,
        record,
        rebaseNames(original?.companions, companions, current?.people),
        'person',
      );
    }
    await alsoWrite?.(writer);
  });
}
