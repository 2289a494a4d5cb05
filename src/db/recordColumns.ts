import type { Field } from '@/rules/records/fields';
import { definitionOf, withDefaults } from '@/rules/records/registry';
import { hasContent } from '@/rules/versions';
import type { AnyRecord, FieldsByType, RecordType } from '@/types/records';
import type { SqlValue } from '@/types/sql';

/** What the `records` table repeats for look-ups, as each type's definition says. */
export interface RecordColumns {
  ownerId?: string;
  targetId?: string | null;
  folded?: string;
}

export function recordColumns(record: AnyRecord): RecordColumns {
  if (!hasContent(record)) {
    return {};
  }
  const { owner, target, searchText } = definitionOf(record.type);
  const values = withDefaults(record);
  return {
    ownerId: owner && (values[owner] as string),
    targetId: target?.(values),
    folded: searchText?.(values),
  };
}

interface Storage {
  sql: string;
  write(value: unknown): SqlValue;
  read?(value: SqlValue): unknown;
}

const asItIs = (value: unknown) => value as SqlValue;

const STORAGE: Record<Field['storage'], Storage> = {
  text: { sql: 'TEXT', write: asItIs },
  integer: { sql: 'INTEGER', write: asItIs },
  real: { sql: 'REAL', write: asItIs },
  flag: { sql: 'INTEGER', write: Number, read: Boolean },
  json: {
    sql: 'TEXT',
    write: value => JSON.stringify(value),
    read: value => JSON.parse(String(value)),
  },
};

type NameOf<T extends RecordType> = keyof FieldsByType[T] & string;

/** SQL for one field of a record's `body`. A field at its default is not stored, so this supplies it. */
export function fieldSql<T extends RecordType>(
  type: T,
  name: NameOf<T>,
  body = 'body',
): string {
  const fallback = definitionOf(type).defaults[name] ?? null;
  const literal = JSON.stringify(fallback).replaceAll("'", "''");
  const stored = `${body} ->> '${name}'`;
  return fallback === null
    ? `(${stored})`
    : `coalesce(${stored}, '${literal}' ->> '$')`;
}

/** A column for each field of a type, so that a derived table follows its definition. */
export function fieldColumns<T extends RecordType>(
  type: T,
  except: NameOf<T>[] = [],
) {
  const columns = Object.entries(definitionOf(type).fields)
    .filter(([name]) => !except.includes(name as NameOf<T>))
    .map(([name, field]) => ({ name, ...STORAGE[field.storage] }));
  const converted = columns.filter(column => column.read);
  return {
    names: columns.map(column => column.name as NameOf<T>),
    declarations: columns.map(({ name, sql }) => `${name} ${sql}`).join(', '),
    toRow: (values: FieldsByType[T]) =>
      columns.map(({ name, write }) => write(values[name as NameOf<T>])),
    /** Turns a row's flags and JSON back into values, in place. */
    fromRow<Row>(row: Row): Row {
      const values = row as Record<string, unknown>;
      for (const { name, read } of converted) {
        values[name] = read?.(values[name] as SqlValue);
      }
      return row;
    },
  };
}
