import { definitionOf } from '@/rules/records/registry';
import type { RecordType } from '@/types/records';
import { IS_KEPT } from './places/places';

const keptPlace = (id: string) => `EXISTS (
  SELECT 1 FROM places WHERE (${IS_KEPT.sql}) AND places.id =
    coalesce((SELECT targetId FROM place_redirects WHERE place_redirects.id = ${id}), ${id}))`;

/**
 * SQL for whether the row `row` of `records`, of this type, belongs to the journal: it is live
 * and worth keeping, and so is everything that it needs. A backup holds exactly these.
 */
export function isKeptSql(type: RecordType, row = 'records'): string {
  if (type === 'place') {
    return keptPlace(`${row}.id`);
  }
  const needs = definitionOf(type).needs.map(({ field, type: needed }) => {
    const other = `${row}_${field}`;
    return `EXISTS (SELECT 1 FROM records ${other}
      WHERE ${other}.id = ${row}.body ->> '${field}' AND ${other}.type = '${needed}'
        AND ${isKeptSql(needed, other)})`;
  });
  return [`NOT ${row}.deleted`, ...needs].join(' AND ');
}
