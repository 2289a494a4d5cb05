import { listedEntries, listedPlaces, listedTips } from '@/db/lists';
import type { Sql } from '@/db/sql';
import { LIST_WRITERS, listFileName } from '@/rules/lists/listFiles';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { ListItem, ListOptions, ListToExport } from '@/types/lists';
import { chunked, groupedBy } from '@/utils/collections';
import type { Core } from '../core';

const PAGE_SIZE = 500;

/** Android cannot hand another app much more than this as text, so a longer list goes as a text file. */
const MAX_MESSAGE_LENGTH = 50_000;

async function placesAndTips(db: Sql, ids: readonly string[]) {
  const places = await listedPlaces(db, ids);
  return [
    ...places,
    ...(places.length < ids.length ? await listedTips(db, ids) : []),
  ];
}

/** Every preview and file is made from these, so this is the one place that keeps things back. */
export async function listItems(
  { journal, store }: Core,
  { of, ids }: ListToExport,
  withNotes: boolean,
): Promise<ListItem[]> {
  const { hideCalories } = store.get(preferencesAtom);
  const items: ListItem[] =
    of === 'entries'
      ? (await listedEntries(journal, ids))
          .filter(entry => !entry.place.isHome)
          .map(entry => ({
            ...entry,
            people: [],
            photos: [],
            caloriesEstimate: hideCalories ? null : entry.caloriesEstimate,
          }))
      : (await placesAndTips(journal, ids)).filter(
          item => item.kind === 'tip' || !item.isHome,
        );
  const byId = groupedBy(items, item => item.id);
  return ids
    .flatMap(id => byId.get(id) ?? [])
    .map(item => (withNotes ? item : { ...item, notes: '' }));
}

/** Hands a list to the system's share sheet. */
export async function exportList(
  core: Core,
  list: ListToExport,
  { format, withNotes }: ListOptions,
) {
  const { files, documents } = core.device;
  const { layout, line, mimeType } = LIST_WRITERS[format];
  const lines: string[] = [];
  for (const ids of chunked(list.ids, PAGE_SIZE)) {
    lines.push(
      ...(await listItems(core, { ...list, ids }, withNotes)).map(line),
    );
  }
  const { head, separator, tail } = layout(list);
  const text = head + lines.join(separator) + tail;
  if (format === 'text' && text.length <= MAX_MESSAGE_LENGTH) {
    return documents.shareText(list.title, text);
  }
  // The next launch clears it away.
  const uri = `${files.cacheFolder}/${listFileName(list.title, format)}`;
  await files.writeText(uri, text);
  await documents.share(uri, mimeType);
}
