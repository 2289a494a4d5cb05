import { entrySummaries } from '@/db/entries';
import { type FamilyRow, familyRows } from '@/db/families/familyList';
import { listGroups } from '@/db/families/classes';
import type { Sql } from '@/db/sql';
import type { FamilySummary } from '@/types/families';
import { findAsMeant } from '../search/readSearch';
import { inOrder, readTiers } from './readRanking';

const MAX_GROUPS = 8;

async function bestIdOf(db: Sql, { key, compared, topId }: FamilyRow) {
  const [top] = compared ? await readTiers(db, { family: key }, 1) : [];
  return (top && inOrder(top)[0]) ?? topId;
}

/** The first `count` families that the text names, and the groups to offer above them. */
export async function listFamilies(db: Sql, text: string, count: number) {
  const [{ reading, rows }, groups] = await Promise.all([
    findAsMeant(db, text, ({ words }) => familyRows(db, words, count)),
    listGroups(db),
  ]);
  const bestIds = await Promise.all(rows.map(row => bestIdOf(db, row)));
  const entries = await entrySummaries(db, [
    ...new Set([...bestIds, ...rows.flatMap(row => row.picturedId ?? [])]),
  ]);
  const byId = new Map(entries.map(entry => [entry.id, entry]));

  const families = rows.flatMap(
    ({ key, name, entryCount, picturedId }, index): FamilySummary[] => {
      const best = byId.get(bestIds[index] ?? '');
      const cover = best?.cover ?? byId.get(picturedId ?? '')?.cover ?? null;
      return best ? [{ key, name, entryCount, best, cover }] : [];
    },
  );
  return {
    families,
    groups: groups
      .filter(({ key }) =>
        reading.words.every(word =>
          word.classes.some(found => found.key === key),
        ),
      )
      .slice(0, MAX_GROUPS),
    correction: reading.corrected ? reading.text : null,
    searched: reading.words.length > 0,
  };
}
