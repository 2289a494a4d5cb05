import { useEffect, useState } from 'react';
import { tagsAmong } from '@/db/tags';
import { currentNames } from '@/rules/editor/draftTags';
import type { NameChoice } from '@/rules/editor/nameOffers';
import { watchTagNames } from '@/services/tags/followTags';
import { retag } from '@/services/tags/retag';
import { counted, countedEntries } from '@/utils/text';
import type { BulkEdit } from '../selection/useBulkEdit';
import { useCore } from '../useCore';
import { useJournalQuery } from '../useQuery';

export const COUNTED = {
  entry: countedEntries,
  place: (count: number) => counted(count, 'place'),
};

export interface RetagTarget {
  type: keyof typeof COUNTED;
  ids: string[];
  edit: BulkEdit;
}

export function useRetag({ type, ids, edit }: RetagTarget) {
  const core = useCore();
  const [choice, setChoice] = useState<NameChoice>({ names: [], text: '' });
  const [removeNames, setRemoveNames] = useState<string[]>([]);
  const present = useJournalQuery(tagsAmong, type, ids);
  const tags = present.data ?? [];
  const removeKeys = tags.flatMap(({ key, name }) =>
    removeNames.includes(name) ? key : [],
  );
  useEffect(
    () =>
      watchTagNames(core, fates => {
        setChoice(({ names, text }) => ({
          names: currentNames(names, fates),
          text,
        }));
        setRemoveNames(names => currentNames(names, fates));
      }),
    [core],
  );
  return {
    present,
    choice,
    setChoice,
    removeKeys,
    setRemoveKeys: (keys: string[]) =>
      setRemoveNames(
        tags.flatMap(({ key, name }) => (keys.includes(key) ? name : [])),
      ),
    apply: (addNames: string[]) =>
      edit(
        'Changing tags',
        job => retag(core, type, ids, { addNames, removeKeys }, job),
        count => `Tags changed on ${COUNTED[type](count)}`,
      ),
  };
}
