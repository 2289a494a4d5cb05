import { liveRecords } from '@/db/records';
import { nameKeyOfTag } from '@/db/tags';
import type { Writer } from '@/db/writer';
import { cleanTagName, nameKeyOf, tagKey } from '@/rules/tags';
import type { Tag } from '@/types/journal';
import { ExplainedError } from '@/utils/errors';
import type { Core } from '../core';

type TagLook = Pick<Tag, 'name' | 'color'>;

/** The records that show as this tag, and as any other of its kind called `name`. */
async function recordsOf(writer: Writer, key: string, name?: string) {
  const nameKeys = await nameKeyOfTag(writer, key);
  const own = await liveRecords(writer, 'tag', 'targetId', nameKeys);
  return name && own[0]
    ? liveRecords(writer, 'tag', 'targetId', [
        ...nameKeys,
        nameKeyOf(name, own[0].kind),
      ])
    : own;
}

export const createTag = ({ journal }: Core, { name, color }: TagLook) =>
  journal.write(writer => {
    const id = writer.newId();
    return writer.save(id, [
      {
        type: 'tag',
        id,
        name: cleanTagName(name),
        color,
        createdAt: writer.now,
      },
    ]);
  });

/** A key outlives a merge, so by now it may lead to a tag that the user never meant. */
async function requireName(writer: Writer, key: string, seen?: TagLook) {
  const [tag] = seen ? await recordsOf(writer, key) : [];
  if (seen && tag && tagKey(tag.name) !== tagKey(seen.name)) {
    throw new ExplainedError(
      `“${seen.name}” has since become “${tag.name}”, so nothing was changed.`,
    );
  }
}

/** Giving a tag another's name merges the two, since records that share a name are one tag. */
async function change(
  writer: Writer,
  key: string,
  { name, color }: TagLook,
  seen?: TagLook,
) {
  const isRenamed = name !== seen?.name;
  if (isRenamed) {
    await requireName(writer, key, seen);
  }
  const changes = {
    ...(isRenamed && { name: cleanTagName(name) }),
    ...(color !== seen?.color && { color }),
  };
  const records = await recordsOf(writer, key, changes.name);
  await writer.save(
    records[0]?.id ?? null,
    records.map(record => ({ ...record, ...changes })),
  );
}

/** Given the look that the user has `seen`, it saves only what differs from that. */
export const changeTag = (
  { journal }: Core,
  key: string,
  look: TagLook,
  seen?: TagLook,
) => journal.write(writer => change(writer, key, look, seen));

/** Both must still be the tags that the user has seen. */
export const mergeTags = ({ journal }: Core, tag: Tag, into: Tag) =>
  journal.write(async writer => {
    await requireName(writer, into.key, into);
    await change(writer, tag.key, into, tag);
  });

export const deleteTag = ({ journal }: Core, key: string, seen?: TagLook) =>
  journal.write(async writer => {
    await requireName(writer, key, seen);
    const records = await recordsOf(writer, key);
    await writer.remove(records[0]?.id ?? null, records);
  });
