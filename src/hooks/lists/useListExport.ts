import { useMemo, useState } from 'react';
import { privateAmong } from '@/db/lists';
import { exportList, listItems } from '@/services/lists/exportList';
import type { ListOptions, ListToExport } from '@/types/lists';
import { ofJournal } from '@/services/queries/sharedQueries';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { usePaging } from '../usePaging';
import { useCoreQuery, useQuery } from '../useQuery';

/** A list with the user's choices of what goes. Notes and dropped pins start unticked. */
export function useListExport(list: ListToExport) {
  const core = useCore();
  const { attempt } = useFeedback();
  const [options, setOptions] = useState<ListOptions>({
    format: 'text',
    withNotes: false,
  });
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [busy, setBusy] = useState(false);
  const { limit, showMore } = usePaging();

  const privacy = useQuery(ofJournal(privateAmong, list));
  const { home, dropped } = privacy.data ?? {};
  const offered = useMemo(
    () => list.ids.filter(id => !home?.has(id)),
    [list, home],
  );
  const ticked = useMemo(
    () =>
      new Set(
        dropped && offered.filter(id => ticks.get(id) ?? !dropped.has(id)),
      ),
    [offered, dropped, ticks],
  );
  const preview = useCoreQuery(
    listItems,
    { ...list, ids: offered.slice(0, limit) },
    options.withNotes,
  );

  return {
    query: privacy.data ? preview : privacy,
    items: privacy.data && preview.data,
    loadMore: () => limit < offered.length && !preview.outdated && showMore(),
    options,
    change: (changes: Partial<ListOptions>) =>
      setOptions({ ...options, ...changes }),
    ticked,
    droppedIds: useMemo(() => [...(dropped ?? [])], [dropped]),
    tick: (ids: string[], on: boolean) =>
      setTicks(new Map([...ticks, ...ids.map(id => [id, on] as const)])),
    busy,
    async send() {
      setBusy(true);
      await attempt('The list could not be exported.', () =>
        exportList(core, { ...list, ids: [...ticked] }, options),
      );
      setBusy(false);
    },
  };
}
