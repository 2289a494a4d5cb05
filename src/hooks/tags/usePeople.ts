import { listPeople } from '@/db/tags';
import { changeTag, deleteTag, mergeTags } from '@/services/tags/editTags';
import type { Person } from '@/types/journal';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { useJournalQuery } from '../useQuery';

export const usePeople = () => useJournalQuery(listPeople);

/** Each verb says whether it was carried out. */
export function usePersonActions() {
  const core = useCore();
  const { attempt, confirm } = useFeedback();

  const rename = (person: Person, name: string) =>
    attempt('The name could not be saved.', () =>
      changeTag(core, person.key, { ...person, name }, person),
    );

  return {
    rename,
    merge: async (person: Person, into: Person) =>
      (await confirm({
        title: `Is ${person.name} the same person as ${into.name}?`,
        message: `Every entry with ${person.name} will be with ${into.name} instead.`,
        verb: 'Merge',
      })) &&
      attempt('The names could not be merged.', () =>
        mergeTags(core, person, into),
      ),
    remove: async (person: Person) =>
      (await confirm({
        title: `Remove ${person.name}?`,
        message:
          'The name is taken off every entry that has it. No entry is deleted.',
        verb: 'Remove',
        danger: true,
      })) &&
      attempt('The name could not be removed.', () =>
        deleteTag(core, person.key, person),
      ),
  };
}
