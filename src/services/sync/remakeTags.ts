import { storedVersions } from '@/db/records';
import type { Writer } from '@/db/writer';
import { withExistence } from '@/rules/records/edits';
import { isTouchedByPerson } from '@/rules/records/stamps';
import { textIn } from '@/rules/records/typedText';
import { hasContent } from '@/rules/versions';
import type { AnyRecord } from '@/types/records';
import { linksToTags } from '../tags/tagging';

/** Undo withdraws a tag that nothing has. It comes back if a person used it on another device meanwhile. Gives those tags. */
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
      (await linksToTags(writer, [tag.id])).some(isTouchedByPerson)
    ) {
      tags.push(withExistence(tag, false));
    }
  }
  await writer.store(tags);
  return tags;
}
