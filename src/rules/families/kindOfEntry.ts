import type { EntryFields } from '@/types/records';
import { dishKey } from '../search/searchText';
import type { FamilyTable } from './familyTable';
import { kindOfName } from './kindOfName';

export type FamilyFields = Pick<
  EntryFields,
  'dishName' | 'family' | 'photoFamily'
>;

/**
 * The keys of an entry's family and cuisine. The user's word comes first, then the name's, then
 * the photo's. With none of these, its family is the entries that have the same name.
 */
export function kindOfEntry(table: FamilyTable, entry: FamilyFields) {
  const named = kindOfName(table, entry.dishName);
  const family = dishKey(
    (entry.family ?? named.family ?? entry.photoFamily) || entry.dishName,
  );
  const usual = table.cuisines.get(family) ?? null;
  const nameHolds = named.family === null || named.family === family;
  return { family, cuisine: nameHolds ? (named.cuisine ?? usual) : usual };
}
