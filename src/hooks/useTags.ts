import { listTags } from '@/db/tags';
import { tagUseLabel } from '@/rules/tags';
import { changeTag, createTag, deleteTag } from '@/services/tags/editTags';
import type { Tag, TagUsage } from '@/types/journal';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';
import { useJournalQuery } from './useQuery';

export const useTags = () => useJournalQuery(listTags);

/** Each verb says whether it was carried out. */
export function useTagActions() {
  const core = useCore();
  const { attempt, confirm } = useFeedback();

  const change = (tag: Tag, look: Omit<Tag, 'key'>) =>
    attempt('The tag could not be saved.', () =>
      changeTag(core, tag.key, look),
    );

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
      attempt('The tag could not be deleted.', () => deleteTag(core, tag.key)),
  };
}
