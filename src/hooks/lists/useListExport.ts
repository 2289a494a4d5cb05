import { useMemo, useState } from 'react';
import { privateAmong } from '@/db/lists';
import type { Sql } from '@/db/sql';
import { exportList, listItems } from '@/services/lists/exportList';
import type { ListOptions, ListToExport } from '@/types/lists';
import type { PlaceListing } from '@/types/places';
import { idsInList } from '@/services/places/placeList';
import { ofJournal } from '@/services/queries/sharedQueries';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';
import { usePaging } from '../usePaging';
import { useCoreQuery, useQuery } from '../useQuery';

async function membersOf(db: Sql, list: ListToExport, whole?: PlaceListing) {
  const ids = whole ? await idsInList(db, whole) : list.ids;
  const isWhole = !!whole || !list.startOf;
  return { ids, isWhole, ...(await privateAmong(db, { ...list, ids })) };
}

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

  const [isStartShown, setStartShown] = useState(false);
  const privacy = useQuery(
    ofJournal(membersOf, list, isStartShown ? list.startOf : undefined),
  );
  const { ids = list.ids, home, dropped, isWhole } = privacy.data ?? {};
  const offered = useMemo(() => ids.filter(id => !home?.has(id)), [ids, home]);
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
  if (!isStartShown && privacy.data && preview.data) {
    setStartShown(true);
  }

  return {
    query: privacy.data ? preview : privacy,
    items:
      (isWhole || preview.data?.length) && privacy.data
        ? preview.data
        : undefined,
    /** False while only the first of a long list are known, which must not pass for all. */
    isWhole,
    loadMore: () => limit < offered.length && !preview.outdated && showMore(),
    options,
    change: (changes: Partial<ListOptions>) =>
      setOptions({ ...options, ...changes }),
    ticked,
    droppedIds: useMemo(() => [...(dropped ?? [])], [dropped]),
    tick: (some: string[], on: boolean) =>
      setTicks(new Map([...ticks, ...some.map(id => [id, on] as const)])),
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
