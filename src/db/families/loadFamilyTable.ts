import {
  type FamilyTable,
  readFamilyTable,
} from '@/rules/families/familyTable';
import file from '../../../assets/food/families.json';

let table: FamilyTable | undefined;

/** Read on first use: launch, lists and searches work from the derived tables alone. */
export const loadFamilyTable = async (): Promise<FamilyTable> =>
  (table ??= readFamilyTable(file));
