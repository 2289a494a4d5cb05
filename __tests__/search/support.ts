import { NO_FILTER } from '@/rules/search/entryFilter';
import { searchEntries } from '@/services/search/searchEntries';
import { logDish, openTestCore } from '../support/core';

export const search = (
  core,
  text,
  filter = {},
  count = undefined,
  earlier = undefined,
) =>
  searchEntries(
    core.journal,
    { ...NO_FILTER, text, ...filter },
    count,
    earlier,
  );

export const dishes = async (...args) =>
  (await search(...args)).entries.map(entry => entry.dishName).sort();

export async function journalOf(...entries) {
  const core = await openTestCore();
  for (const entry of entries) {
    await logDish(
      core,
      typeof entry === 'string' ? { dishName: entry } : entry,
    );
  }
  return core;
}
