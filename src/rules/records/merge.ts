import type { AnyRecord } from '@/types/records';
import { byCodeUnit, canonicalJson } from '../versions';
import { definitionOf } from './registry';
import { type StampedField, stampedFields, versionOf } from './stamps';

type Group = (StampedField | undefined)[];

const stampOf = (group: Group) =>
  Math.max(...group.map(field => field?.stamp ?? -1));

const saysSomething = (group: Group) =>
  Number(group.some(field => (field?.value ?? '') !== ''));

/** Positive when `a` wins: the newer, then a value over a blank, then the greater text. */
const compareGroups = (a: Group, b: Group) =>
  stampOf(a) - stampOf(b) ||
  saysSomething(a) - saysSomething(b) ||
  byCodeUnit(canonicalJson(a), canonicalJson(b));

/** Positive when `a` decides whether the record exists: the newer, then the deleted. */
export const compareExistence = (a: AnyRecord, b: AnyRecord): number =>
  a.updatedAt - b.updatedAt || Number(a.deleted) - Number(b.deleted);

export interface Merged {
  /** The very object `ours` or `theirs`, when that one has everything. */
  record: AnyRecord;
  /** As it travels, it differs from ours. */
  gained: boolean;
  /** As it travels, it differs from theirs. */
  ahead: boolean;
}

/**
 * Takes each field from the version that changed it last, fields from a newer app
 * included. Order and repetition make no difference.
 */
export function mergeVersions(ours: AnyRecord, theirs: AnyRecord): Merged {
  if (JSON.stringify(ours) === JSON.stringify(theirs)) {
    return { record: ours, gained: false, ahead: false };
  }
  const { parts } = definitionOf(ours.type);
  const fields = stampedFields(ours);
  const offered = stampedFields(theirs);
  const known = parts.flat();
  const unknown = [...new Set([...fields.keys(), ...offered.keys()])]
    .filter(name => !known.includes(name))
    .map(name => [name]);

  const existence = compareExistence(ours, theirs);
  const ranks = [existence];
  for (const part of [...parts, ...unknown]) {
    const rank = compareGroups(
      part.map(name => fields.get(name)),
      part.map(name => offered.get(name)),
    );
    ranks.push(rank);
    for (const name of rank < 0 ? part : []) {
      const field = offered.get(name);
      if (field) {
        fields.set(name, field);
      } else {
        fields.delete(name);
      }
    }
  }

  const record = ranks.every(rank => rank >= 0)
    ? ours
    : ranks.every(rank => rank <= 0)
      ? theirs
      : versionOf(existence < 0 ? theirs : ours, fields);
  // A deleted record travels without its fields.
  const travelling = record.deleted ? [existence] : ranks;
  return {
    record,
    gained: travelling.some(rank => rank < 0),
    ahead: travelling.some(rank => rank > 0),
  };
}
