import { liveRecords } from '@/db/records';
import { nameKeyOfTag } from '@/db/tags';
import type { Writer } from '@/db/writer';
import { cleanTagName, nameKeyOf } from '@/rules/tags';
import type { Tag } from '@/types/journal';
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

/** Giving a tag another's name merges the two, since records that share a name are one tag. */
export const changeTag = (
  { journal }: Core,
  key: string,
  { name, color }: TagLook,
) =>
  journal.write(async writer => {
    const records = await recordsOf(writer, key, name);
    await writer.save(
      records[0]?.id ?? null,
      records.map(record => ({ ...record, name: cleanTagName(name), color })),
    );
  });

export const deleteTag = ({ journal }: Core, key: string) =>
  journal.write(async writer => {
    const records = await recordsOf(writer, key);
    await writer.remove(records[0]?.id ?? null, records);
  });
