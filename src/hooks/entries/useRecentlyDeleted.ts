import { useState } from 'react';
import { deletedEntries } from '@/db/entries';
import { listUndoneImports } from '@/db/import/imports';
import type { Sql } from '@/db/sql';
import { deletedTips } from '@/db/tips';
import { ofJournal } from '@/services/queries/sharedQueries';
import { dotted } from '@/utils/text';
import { useJournalQuery } from '../useQuery';

const PAGE = 50;

async function latestDeleted(db: Sql, limit: number) {
  const [entries, tips] = await Promise.all([
    deletedEntries(db, limit),
    deletedTips(db, limit),
  ]);
  return [
    ...entries.map(({ dishName: title, placeName: about, ...entry }) => ({
      ...entry,
      kind: 'entry' as const,
      title,
      about,
    })),
    ...tips.map(({ name: title, town, ...tip }) => ({
      ...tip,
      kind: 'tip' as const,
      title,
      about: dotted('Tip', town),
    })),
  ]
    .sort((a, b) => b.deletedAt - a.deletedAt)
    .slice(0, limit);
}

export const deletedReadings = () => [
  ofJournal(latestDeleted, PAGE),
  ofJournal(listUndoneImports),
];

/** Entries and tips, the latest first. */
export function useRecentlyDeleted() {
  const [limit, setLimit] = useState(PAGE);
  const query = useJournalQuery(latestDeleted, limit);
  const showMore = () => setLimit((query.data?.length ?? 0) + PAGE);
  return {
    ...query,
    showMore: query.data?.length === limit ? showMore : undefined,
  };
}
