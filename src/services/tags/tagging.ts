import { liveRecords } from '@/db/records';
import { countTagRecords } from '@/db/tags';
import type { Subject, Writer } from '@/db/writer';
import {
  cleanTagName,
  linkId,
  nameKeyOf,
  nthTagColor,
  tagKey,
} from '@/rules/tags';
import type { TagKind } from '@/types/journal';
import type { RecordInput } from '@/types/records';
import { uniqueBy } from '@/utils/collections';

export type Owner = { type: 'entry' | 'place' | 'tip'; id: string };

export function tagLink(owner: Owner, tagId: string): RecordInput {
  const id = linkId(owner.id, tagId);
  switch (owner.type) {
    case 'entry':
      return { type: 'entryTag', id, entryId: owner.id, tagId };
    case 'place':
      return { type: 'placeTag', id, placeId: owner.id, tagId };
    case 'tip':
      return { type: 'tipTag', id, tipId: owner.id, tagId };
  }
}

export const linksToTags = async (writer: Writer, tagIds: string[]) => [
  ...(await liveRecords(writer, 'entryTag', 'targetId', tagIds)),
  ...(await liveRecords(writer, 'placeTag', 'targetId', tagIds)),
  ...(await liveRecords(writer, 'tipTag', 'targetId', tagIds)),
];

/** Makes the tags that do not exist yet. Gives each name's tag id by its key. */
export async function ensureTags(
  writer: Writer,
  subject: Subject,
  names: readonly string[],
  kind: TagKind,
  verb: 'save' | 'make' = 'save',
): Promise<Map<string, string>> {
  const known = await liveRecords(
    writer,
    'tag',
    'targetId',
    names.map(name => nameKeyOf(name, kind)),
  );
  const ids = new Map(known.map(tag => [tagKey(tag.name), tag.id]));
  const missing = uniqueBy(names, tagKey).filter(
    name => !ids.has(tagKey(name)),
  );
  const count = missing.length && (await countTagRecords(writer));
  const made = missing.map((name, index): RecordInput<'tag'> => ({
    type: 'tag',
    id: writer.newId(),
    name: cleanTagName(name),
    color: nthTagColor(count + index),
    kind,
    createdAt: writer.now,
  }));
  await writer[verb](subject, made);
  made.forEach(tag => ids.set(tagKey(tag.name), tag.id));
  return ids;
}

/** Leaves an entry or place with exactly these tags, or these people. */
export async function setTags(
  writer: Writer,
  owner: Owner,
  names: readonly string[],
  kind: TagKind = 'tag',
): Promise<void> {
  const links = await liveRecords(writer, `${owner.type}Tag`, 'ownerId', [
    owner.id,
  ]);
  if (!links.length && !names.length) {
    return;
  }
  const tagIds = links.map(link => link.tagId);
  const current = (await liveRecords(writer, 'tag', 'id', tagIds)).filter(
    tag => tag.kind === kind,
  );
  const wanted = new Set(names.map(tagKey));
  const dropped = current.filter(tag => !wanted.has(tagKey(tag.name)));
  await writer.remove(
    owner.id,
    dropped.map(tag => tagLink(owner, tag.id)),
  );

  const had = new Set(current.map(tag => tagKey(tag.name)));
  const added = names.filter(name => !had.has(tagKey(name)));
  const ids = await ensureTags(writer, owner.id, added, kind);
  await writer.save(
    owner.id,
    [...ids.values()].map(tagId => tagLink(owner, tagId)),
  );
}
