import { tagsWithCovers } from '@/db/photos/covers';
import type { Sql } from '@/db/sql';
import { hiddenUsesOfTag, listOfKind, listPeople, listTags } from '@/db/tags';
import { tagDeletionMessage } from '@/rules/tags';
import { ofJournal } from '@/services/queries/sharedQueries';
import {
  changeTag,
  createTag,
  deleteTag,
  mergeTags,
} from '@/services/tags/editTags';
import type { Tag, TagUsage } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';
import { useReadAhead } from '../useReadAhead';

export const useTags = () => useJournalQuery(listOfKind, 'tag');

/** The Journal's filters and the editor open with these. */
export function useTagsAndPeopleAhead(): void {
  useReadAhead(ofJournal(listOfKind, 'tag'));
  useReadAhead(ofJournal(listPeople));
}

const tagCards = async (db: Sql) => tagsWithCovers(db, await listTags(db));

export const useTagCards = () => useJournalQuery(tagCards);

/** Each verb says whether it was carried out. */
export function useTagActions() {
  const core = useCore();
  const { attempt, confirm } = useFeedback();

  const change = (tag: Tag, look: Omit<Tag, 'key'>) =>
    attempt('The tag could not be saved.', () =>
      changeTag(core, tag.key, look, tag),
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
      })) &&
      attempt('The tags could not be merged.', () =>
        mergeTags(core, tag, into),
      ),

    async remove(tag: TagUsage) {
      let agreed = false;
      const done = await attempt('The tag could not be deleted.', async () => {
        agreed = await confirm({
          title: `Delete “${tag.name}”?`,
          message: tagDeletionMessage(
            tag,
            await hiddenUsesOfTag(core.journal, tag.key),
          ),
          verb: 'Delete',
          danger: true,
        });
        return agreed && deleteTag(core, tag.key, tag);
      });
      return done && agreed;
    },
  };
}
