import { liveRecords } from '@/db/records';
import { tagRecordKeys } from '@/db/tags';
import type { Writer } from '@/db/writer';
import { parentOf } from '@/rules/records/registry';
import { isTouchedByPerson } from '@/rules/records/stamps';
import type { Job } from '@/types/job';
import type { AnyRecord } from '@/types/records';
import { asOneStep, type Step, writeInBulk } from '../bulk';
import type { Core } from '../core';
import { ensureTags, linksToTags, type Owner, tagLink } from './tagging';

export interface Retagging {
  addNames: string[];
  removeKeys: string[];
}

const ownerOf = (link: AnyRecord) => parentOf(link)?.id ?? null;

async function retagBatch(
  writer: Writer,
  type: Owner['type'],
  batch: string[],
  { addNames, removeKeys }: Retagging,
): Promise<Step> {
  const ids = (await liveRecords(writer, type, 'id', batch)).map(
    ({ id }) => id,
  );
  const addIds = [
    ...(
      await ensureTags(writer, ids[0] ?? null, addNames, 'tag', 'make')
    ).values(),
  ];
  const keys = await tagRecordKeys(writer);
  const keyOf = (tagId: string) => keys.get(tagId) ?? tagId;
  const links = await liveRecords(writer, `${type}Tag`, 'ownerId', ids);
  const had = new Set(
    links.map(link => `${ownerOf(link)} ${keyOf(link.tagId)}`),
  );

  const gained = ids.flatMap(id =>
    addIds
      .filter(tagId => !had.has(`${id} ${keyOf(tagId)}`))
      .map(tagId => ({ id, link: tagLink({ type, id }, tagId) })),
  );
  const going = removeKeys.filter(key => !addIds.map(keyOf).includes(key));
  const removed = links.filter(link => going.includes(keyOf(link.tagId)));
  const added = gained.map(({ link }) => link);
  await writer.save(ownerOf, added);
  await writer.remove(ownerOf, removed);

  return {
    changed: new Set([...gained.map(({ id }) => id), ...removed.map(ownerOf)])
      .size,
    async undo(later) {
      await later.remove(ownerOf, added);
      await later.save(ownerOf, removed);
      await removeIfUnused(
        later,
        addIds.filter(tagId => !keys.has(tagId)),
      );
      const standing = await tagRecordKeys(later);
      return removed.every(link => standing.has(link.tagId));
    },
  };
}

/** A tag that was made for the occasion goes again, unless something else has it by now. */
async function removeIfUnused(writer: Writer, tagIds: string[]) {
  const used = new Set(
    (await linksToTags(writer, tagIds)).map(link => link.tagId),
  );
  const tags = await liveRecords(writer, 'tag', 'id', tagIds);
  await writer.withdraw(
    null,
    tags.filter(tag => !used.has(tag.id) && !isTouchedByPerson(tag)),
  );
}

/** Adds tags to many entries or places, and takes others off them. Tips may be among the places. */
export const retag = (
  core: Core,
  type: Owner['type'],
  ids: string[],
  change: Retagging,
  job: Job,
) =>
  writeInBulk(core, ids, job, async (writer, batch) =>
    asOneStep([
      await retagBatch(writer, type, batch, change),
      ...(type === 'place'
        ? [await retagBatch(writer, 'tip', batch, change)]
        : []),
    ]),
  );
