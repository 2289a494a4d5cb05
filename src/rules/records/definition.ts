import type { Field } from './fields';

type Fields = Record<string, Field>;

export type ValuesOf<F> = {
  -readonly [Name in keyof F]: F[Name] extends Field<infer Value>
    ? Value
    : never;
};

export type NamesWithDefaults<F> = {
  [Name in keyof F]: F[Name] extends { fallback: unknown } ? Name : never;
}[keyof F];

/** All that storage, sync and backup know about one type of record. */
export interface Definition<F extends Fields = Fields> {
  fields: F;
  /** Fields that make sense only together. An edit of one is an edit of all. */
  together?: readonly (readonly (keyof F & string)[])[];
  /** The reference by which it is looked up, as `records.ownerId`. */
  owner?: keyof F & string;
  /** To the user it is just a piece of its owner, so a change of it is a change of the owner. */
  isPart?: true;
  /** A second thing to look it up by, as `records.targetId`. */
  target?(values: ValuesOf<F>): string | null;
  /** Its own words, folded for search, as `records.folded`. */
  searchText?(values: ValuesOf<F>): string;
  /** The id that it must have, so that two devices make the same record. */
  fixedId?(values: ValuesOf<F>): string;
  /** Whether it is kept once nothing leads to it. Left out, it always is. */
  worthKeeping?(values: ValuesOf<F>): boolean;
}
