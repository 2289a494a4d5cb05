import type { PrimitiveAtom } from 'jotai/vanilla';
import { currentTagKeys, namesOfTagRecords } from '@/db/tags';
import type { TagFates } from '@/rules/editor/draftTags';
import { pinFilterAtom } from '@/store/atoms/map';
import { placeChoicesAtom } from '@/store/atoms/places';
import { entryFilterAtom } from '@/store/atoms/search';
import { latestOnly } from '@/utils/async';
import { logged } from '@/utils/log';
import type { Core } from '../core';

async function follow<Filter extends { tagKeys: string[] }>(
  { journal, store }: Core,
  filterAtom: PrimitiveAtom<Filter>,
) {
  const before = store.get(filterAtom).tagKeys;
  const tagKeys = before.length ? await currentTagKeys(journal, before) : [];
  if (tagKeys.join() !== before.join()) {
    store.set(filterAtom, filter =>
      filter.tagKeys === before ? { ...filter, tagKeys } : filter,
    );
  }
}

/**
 * Tells an open form, which holds tags and people by name, of those that are renamed, merged or
 * deleted under it. One that is opened on a draft gives the ids that they had then, by name key.
 */
export function watchTagNames(
  { journal }: Core,
  onFates: (fates: TagFates) => void,
  earlierIds: Record<string, string> = {},
) {
  let known = Object.entries(earlierIds).map(([nameKey, id]) => ({
    id,
    nameKey,
    name: '',
  }));
  async function compare() {
    const now = await namesOfTagRecords(journal.reader(new Set()));
    const names = new Map(now.map(tag => [tag.id, tag.name]));
    const changed = known.filter(tag => names.get(tag.id) !== tag.name);
    known = now;
    if (changed.length) {
      onFates(
        new Map(changed.map(tag => [tag.nameKey, names.get(tag.id) ?? null])),
      );
    }
  }
  const look = latestOnly(() => compare().catch(logged('tags.watch')));
  look();
  return journal.subscribe(({ topics }) => topics.has('tags') && look());
}

/** Filters follow a tag that is merged, and let go of one that is deleted, here or on another device. */
export const keepFiltersOnTags = (core: Core) =>
  core.journal.subscribe(({ topics }) => {
    if (topics.has('tag_aliases')) {
      Promise.all([
        follow(core, entryFilterAtom),
        follow(core, pinFilterAtom),
        follow(core, placeChoicesAtom),
      ]).catch(logged('tags.follow'));
    }
  });
