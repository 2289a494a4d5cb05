import type { PrimitiveAtom } from 'jotai/vanilla';
import { currentTagKeys } from '@/db/tags';
import { pinFilterAtom } from '@/store/atoms/map';
import { placeChoicesAtom } from '@/store/atoms/places';
import { entryFilterAtom } from '@/store/atoms/search';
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
