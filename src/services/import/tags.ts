import { piecesOf } from '@/db/import/lookups';
import { liveRecords, readRecords, storedVersions } from '@/db/records';
import { countTagRecords } from '@/db/tags';
import type { Writer } from '@/db/writer';
import { importedId } from '@/rules/import/rowKeys';
import { isTouchedByPerson } from '@/rules/records/stamps';
import { cleanTagName, nameKeyOf, nthTagColor } from '@/rules/tags';
import { keyOf } from '@/rules/versions';
import { uniqueBy } from '@/utils/collections';

/** The names of some tags and people. */
export interface Named {
  tags: readonly string[];
  people?: readonly string[];
}

export const namedTags = ({ tags, people = [] }: Named) =>
  [
    ...tags.map(name => ({ name, kind: 'tag' })),
    ...people.map(name => ({ name, kind: 'person' })),
  ].map(tag => ({ ...tag, key: nameKeyOf(tag.name, tag.kind) }));

/**
 * Makes the `wanted` tags that are missing, and finds the `mentioned` ones too. Two devices give
 * a tag the same id, so that renaming or deleting it on one holds when the other imports it too.
 */
export async function makeTags(
  writer: Writer,
  wanted: readonly Named[],
  mentioned: readonly Named[] = [],
) {
  const named = uniqueBy(wanted.flatMap(namedTags), ({ key }) => key);
  const keys = new Set(
    [...named, ...mentioned.flatMap(namedTags)].map(({ key }) => key),
  );
  const known = await liveRecords(writer, 'tag', 'targetId', keys);
  const ids = new Map(
    known.map(tag => [nameKeyOf(tag.name, tag.kind), tag.id]),
  );
  const missing = named
    .filter(({ key }) => !ids.has(key))
    .map(({ name, kind, key }) => ({
      type: 'tag' as const,
      id: importedId('tag', key),
      name: cleanTagName(name),
      kind,
    }));
  const stored = await storedVersions(writer, missing);
  const count = missing.length && (await countTagRecords(writer));
  const made = missing.map((tag, index) => ({
    ...tag,
    id: stored.has(keyOf(tag)) ? writer.newId() : tag.id,
    color: nthTagColor(count + index),
    createdAt: writer.now,
  }));
  await writer.make(null, made);
  const found = [...ids.values()];
  made.forEach(tag => ids.set(nameKeyOf(tag.name, tag.kind), tag.id));
  return {
    found,
    made: made.map(tag => tag.id),
    idsOf: (some: Named) =>
      namedTags(some).flatMap(({ key }) => ids.get(key) ?? []),
  };
}

export type Tags = Awaited<ReturnType<typeof makeTags>>;

/** Undo takes an import's tags away with its entries, so one that is restored alone needs them back. */
export async function reviveUndoneTags(writer: Writer, entryIds: string[]) {
  const links = await piecesOf(writer, entryIds);
  const ids = links.flatMap(({ deleted, tagId }) => (!deleted && tagId) || []);
  const tags = await readRecords(writer, 'tag', ids);
  await writer.make(
    null,
    tags.filter(tag => tag.deleted && !isTouchedByPerson(tag)),
  );
}
