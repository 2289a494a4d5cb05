import {
  type FamilyTable,
  readFamilyTable,
} from '@/rules/families/familyTable';

let table: FamilyTable | undefined;

/** Read on first use: launch, lists and searches work from the derived tables alone. */
export async function loadFamilyTable(): Promise<FamilyTable> {
  if (!table) {
    const file = await import('../../../assets/food/families.json');
    table ??= readFamilyTable(file.default);
  }
  return table;
}
