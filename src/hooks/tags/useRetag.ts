import { useEffect, useState } from 'react';
import { tagsAmong } from '@/db/tags';
import { currentNames } from '@/rules/editor/draftTags';
import type { NameChoice } from '@/rules/editor/nameOffers';
import { watchTagNames } from '@/services/tags/followTags';
import { retag, type Retagging } from '@/services/tags/retag';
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
  useEffect(
    () =>
      watchTagNames(core, fates =>
        setChoice(({ names, text }) => ({
          names: currentNames(names, fates),
          text,
        })),
      ),
    [core],
  );
  return {
    choice,
    setChoice,
    present: useJournalQuery(tagsAmong, type, ids),
    apply: (change: Retagging) =>
      edit(
        'Changing tags',
        job => retag(core, type, ids, change, job),
        count => `Tags changed on ${COUNTED[type](count)}`,
      ),
  };
}
