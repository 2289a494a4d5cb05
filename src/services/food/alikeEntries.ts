import { entrySummaries } from '@/db/entries';
import { coverOfEntry, entriesLookingLike } from '@/db/food/looks';
import type { Sql } from '@/db/sql';
import { ALIKE_FROM } from '@/rules/food/likeness';

const SHOWN = 10;

/** The other entries whose first photo looks like this one's, most alike first. */
export async function alikeEntries(db: Sql, entryId: string) {
  const cover = await coverOfEntry(db, entryId);
  if (!cover?.look || !cover.showsFood) {
    return [];
  }
  const alike = await entriesLookingLike(db, cover.look, {
    from: ALIKE_FROM.dish,
    limit: SHOWN + 1,
  });
  return entrySummaries(
    db,
    alike
      .map(entry => entry.entryId)
      .filter(id => id !== entryId)
      .slice(0, SHOWN),
  );
}
