import { storedVersions } from '@/db/records';
import type { Writer } from '@/db/writer';
import { withExistence } from '@/rules/records/edits';
import { parentOf } from '@/rules/records/registry';
import { isTouchedByPerson } from '@/rules/records/stamps';
import { textIn } from '@/rules/records/typedText';
import { hasContent } from '@/rules/versions';
import type { AnyRecord } from '@/types/records';
import { linksToTags } from '../tags/tagging';

/** Whether a person put the tag on something, or has edited something that has it. */
async function isInUse(writer: Writer, tagId: string) {
  const links = await linksToTags(writer, [tagId]);
  const owners = await storedVersions(
    writer,
    links.flatMap(link => parentOf(link) ?? []),
  );
  return [...links, ...owners.values()].some(
    record => !record.deleted && isTouchedByPerson(record),
  );
}

/** Undo withdraws a tag that nothing has. It comes back if it came into use on another device meanwhile. Gives those tags. */
export async function remakeTags(writer: Writer, met: readonly AnyRecord[]) {
  const ids = new Set(
    met.flatMap(record =>
      record.type === 'tag' ? record.id : textIn(record, 'tagId') || [],
    ),
  );
  const stored = await storedVersions(
    writer,
    [...ids].map(id => ({ type: 'tag', id })),
  );
  const tags: AnyRecord[] = [];
  for (const tag of stored.values()) {
    if (
      tag.deleted &&
      hasContent(tag) &&
      !isTouchedByPerson(tag) &&
      (await isInUse(writer, tag.id))
    ) {
      tags.push(withExistence(tag, false));
    }
  }
  await writer.store(tags);
  return tags;
}
