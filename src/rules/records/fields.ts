import type { RecordType } from '@/types/records';

export const EARLIEST_TIME = Date.UTC(1000, 0);
export const LATEST_TIME = Date.UTC(9999, 0);

export interface Field<Value = unknown> {
  check(value: unknown): value is Value;
  /** How a derived table holds it. */
  storage: 'text' | 'integer' | 'real' | 'flag' | 'json';
  /** What it reads as when it is absent. A field with none is required. */
  fallback?: Value;
  /** The type of record whose id it holds. */
  refersTo?: RecordType;
  /** For text that people type, its name on screen. Such text is offered back when it is replaced unseen. */
  typedAs?: string;
}

const field = <Value>(
  storage: Field['storage'],
  check: (value: unknown) => boolean,
): Field<Value> => ({ storage, check: check as Field<Value>['check'] });

export const text = field<string>('text', value => typeof value === 'string');

export const flag = field<boolean>('flag', value => typeof value === 'boolean');

export const matching = (pattern: RegExp) =>
  field<string>('text', value => text.check(value) && pattern.test(value));

export const name = matching(/\S/);

export const between = (min: number, max: number) =>
  field<number>(
    'real',
    value => typeof value === 'number' && value >= min && value <= max,
  );

export const whole = (min: number, max = Number.MAX_SAFE_INTEGER) =>
  field<number>(
    'integer',
    value =>
      Number.isInteger(value) && Number(value) >= min && Number(value) <= max,
  );

export const time = whole(EARLIEST_TIME, LATEST_TIME);

/** Older apps refuse a value that is added later, so a list that may grow should be `text`. */
export const oneOf = <const Value extends string | number>(
  values: readonly Value[],
) =>
  field<Value>(typeof values[0] === 'number' ? 'integer' : 'text', value =>
    values.includes(value as Value),
  );

/** A list or object. It merges as one value. */
export const json = <Value>(check: (value: unknown) => boolean) =>
  field<Value>('json', check);

// A photo's id names its file, so an id can hold nothing that leads out of a folder.
export const recordId = matching(/^[\w:-]{1,128}$/);

/** Unless it is `optional`, the record shows and is exported only with the one that it names. */
export const idOf = (refersTo: RecordType): Field<string> => ({
  ...recordId,
  refersTo,
});

export const typed = (typedAs: string, base: Field<string>): Field<string> => ({
  ...base,
  typedAs,
});

/** Every field that is added to a released type needs this or `optional`. */
export const withDefault = <Value>(
  base: Field<Value>,
  fallback: NoInfer<Value>,
): Field<Value> & { fallback: Value } => ({ ...base, fallback });

/** It may be null, which is also its default. */
export const optional = <Value>(base: Field<Value>) =>
  withDefault<Value | null>(
    {
      ...base,
      check: (value): value is Value | null =>
        value === null || base.check(value),
    },
    null,
  );
