import { listTags } from '@/db/tags';
import { tagKey, tagUseLabel } from '@/rules/tags';
import { changeTag, createTag, deleteTag } from '@/services/tags/editTags';
import { pinFilterAtom } from '@/store/atoms/map';
import { entryFilterAtom } from '@/store/atoms/search';
import type { Tag, TagUsage } from '@/types/journal';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';
import { useJournalQuery } from './useQuery';

export const useTags = () => useJournalQuery(listTags);

/** Each verb says whether it was carried out. */
export function useTagActions() {
  const core = useCore();
  const { attempt, confirm } = useFeedback();

  function stopFilteringBy(key: string) {
    const without = <Filter extends { tagKeys: string[] }>(filter: Filter) => ({
      ...filter,
      tagKeys: filter.tagKeys.filter(other => other !== key),
    });
    core.store.set(entryFilterAtom, without);
    core.store.set(pinFilterAtom, without);
  }

  const change = (tag: Tag, look: Omit<Tag, 'key'>) =>
    attempt('The tag could not be saved.', async () => {
      await changeTag(core, tag.key, look);
      if (tagKey(look.name) !== tag.key) {
        stopFilteringBy(tag.key);
      }
    });

  return {
    change,
    create: (look: Omit<Tag, 'key'>) =>
      attempt('The tag could not be saved.', () => createTag(core, look)),

    merge: async (tag: TagUsage, into: Tag) =>
      (await confirm({
        title: `Merge into “${into.name}”?`,
        message: `That tag already exists. Everything tagged “${tag.name}” will be tagged “${into.name}” instead.`,
        verb: 'Merge',
      })) && change(tag, into),

    remove: async (tag: TagUsage) =>
      (await confirm({
        title: `Delete “${tag.name}”?`,
        message:
          tag.entryCount + tag.placeCount
            ? `It will be taken off ${tagUseLabel(tag)}. Nothing else is deleted.`
            : 'Nothing has this tag.',
        verb: 'Delete',
        danger: true,
      })) &&
      attempt('The tag could not be deleted.', async () => {
        await deleteTag(core, tag.key);
        stopFilteringBy(tag.key);
      }),
  };
}
