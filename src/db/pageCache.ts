import type { Sql } from './sql';

/** The usual size holds the search index of 100,000 entries. */
const KILOBYTES = { usual: 32_000, small: 8000 };

export const setPageCache = (db: Sql, size: keyof typeof KILOBYTES) =>
  db.run(`PRAGMA cache_size = -${KILOBYTES[size]}`);

/** For a long write that needs the memory itself. */
export async function withSmallCache<T>(db: Sql, work: () => Promise<T>) {
  await setPageCache(db, 'small');
  try {
    return await work();
  } finally {
    await setPageCache(db, 'usual');
  }
}
