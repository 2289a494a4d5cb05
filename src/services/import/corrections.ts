import { mealsWithIds, piecesOf } from '@/db/import/lookups';
import { liveRecords } from '@/db/records';
import type { Sql } from '@/db/sql';
import type { Writer } from '@/db/writer';
import {
  correctionOf,
  isPersonsPiece,
  type Meal,
  valueHash,
} from '@/rules/import/corrections';
import { tagsKeyOf } from '@/rules/import/rowKeys';
import { nameKeyOf } from '@/rules/tags';
import type { Correction, TakenBack } from '@/types/importHistory';
import type { PlannedRow } from '@/types/imports';
import { groupedBy } from '@/utils/collections';
import type { Core } from '../core';
import { tagLink } from '../tags/tagging';
import { amend, idOf, ownerOf } from './amend';
import { usualCurrency } from './meals';
import { namedTags, type Tags } from './tags';

type Values = Record<string, unknown>;
type Stamps = ReadonlyMap<string, number>;

/** How each row differs from its meal. A row whose meal is gone is left out. */
export async function findCorrections(
  core: Core,
  db: Sql,
  rows: readonly PlannedRow[],
  format1Stamps: Stamps,
) {
  const eaten = rows.filter(({ earlier }) => earlier?.entryId);
  const meals = await mealsWithIds(
    db,
    eaten.map(({ entryId }) => entryId),
  );
  const pieces = await piecesOf(db, [...meals.keys()]);
  const links = groupedBy(
    pieces.filter(piece => piece.tagId),
    piece => piece.ownerId,
  );
  const tags = await liveRecords(
    db,
    'tag',
    'id',
    new Set(pieces.flatMap(piece => piece.tagId ?? [])),
  );
  const linked = new Map<string | null, { key: string; kind: string }>(
    tags.map(({ id, name, kind }) => [
      id,
      { key: nameKeyOf(name, kind), kind },
    ]),
  );

  function retagging({ row, earlier, entryId }: PlannedRow, meal: Meal) {
    const own = links.get(entryId) ?? [];
    const had = own.flatMap(({ deleted, tagId }) => {
      const tag = !deleted && linked.get(tagId);
      return tag && tagId ? { ...tag, id: tagId } : [];
    });
    // The entry's tags may have been renamed or deleted since, so the earlier row is what counts.
    const isRetagged =
      meal.type === 'entry' &&
      ![undefined, tagsKeyOf(row)].includes(earlier?.tagsKey);
    const isEdited = own.some(link =>
      isPersonsPiece(link, format1Stamps.get(entryId)),
    );
    const wanted = isRetagged ? namedTags(row) : [];
    const missing = (kind: string) =>
      wanted.flatMap(tag =>
        isEdited || tag.kind !== kind || had.some(({ key }) => key === tag.key)
          ? []
          : tag.name,
      );
    const isDropped = ({ kind, key }: (typeof had)[number]) =>
      !isEdited &&
      wanted.some(tag => tag.kind === kind) &&
      !wanted.some(tag => tag.key === key);
    return {
      isKept: isEdited && wanted.length > 0,
      added: { tags: missing('tag'), people: missing('person') },
      tagsRemoved: had.filter(isDropped).map(idOf),
    };
  }

  return new Map(
    eaten.flatMap(planned => {
      const meal = meals.get(planned.entryId);
      if (!meal) {
        return [];
      }
      const { values, labels, kept } = correctionOf(
        meal,
        planned.row,
        usualCurrency(core, planned),
        format1Stamps.get(meal.id),
      );
      const { isKept, added, tagsRemoved } = retagging(planned, meal);
      const found = {
        meal,
        values,
        added,
        tagsRemoved,
        labels:
          added.tags.length + added.people.length + tagsRemoved.length
            ? [...labels, 'New tags']
            : labels,
        kept: isKept ? [...kept, 'tags'] : kept,
      };
      return [[planned, found] as const];
    }),
  );
}

export type FoundCorrection = NonNullable<
  ReturnType<Awaited<ReturnType<typeof findCorrections>>['get']>
>;

interface Rewrite {
  meal: Meal;
  values: Values;
  link: string[];
  unlink: string[];
}

async function rewrite(writer: Writer, rewrites: Rewrite[]) {
  const linksOf = (which: 'link' | 'unlink') =>
    rewrites.flatMap(each =>
      each[which].map(tagId =>
        tagLink({ type: 'entry', id: each.meal.id }, tagId),
      ),
    );
  await amend(
    writer,
    rewrites.map(({ meal, values }) => [meal, values]),
  );
  await writer.make(ownerOf, linksOf('link'));
  await writer.withdraw(ownerOf, linksOf('unlink'));
}

const valuesIn = (meal: Meal, names: string[]): Values =>
  Object.fromEntries(
    names.map(name => [name, (meal as object as Values)[name]]),
  );

export const applyCorrections = (
  writer: Writer,
  importId: string,
  found: FoundCorrection[],
  tags: Tags,
) =>
  rewrite(
    writer,
    found.map(({ meal, values, added, tagsRemoved }) => {
      const hashes = Object.entries(values).map(
        ([name, value]) => [name, valueHash(value)] as const,
      );
      const correction: Correction = {
        importId,
        before: valuesIn(meal, [...Object.keys(values), 'correction']),
        after: { ...meal.correction?.after, ...Object.fromEntries(hashes) },
        tagsAdded: tags.idsOf(added),
        tagsRemoved,
      };
      return {
        meal,
        values: { ...values, correction },
        link: correction.tagsAdded,
        unlink: tagsRemoved,
      };
    }),
  );

/** Puts back what an import's corrections replaced, in the meals where it all still stands. */
export async function reverseCorrections(
  writer: Writer,
  importId: string,
  meals: Meal[],
): Promise<TakenBack['corrections']> {
  const reversed = meals.flatMap(meal => {
    const { correction } = meal;
    if (correction?.importId !== importId) {
      return [];
    }
    const values = valuesIn(
      meal,
      Object.keys(correction.before).filter(name => name !== 'correction'),
    );
    const stands = Object.entries(values).every(
      ([name, value]) => correction.after[name] === valueHash(value),
    );
    return stands ? { meal, values, correction } : [];
  });
  await rewrite(
    writer,
    reversed.map(({ meal, correction }) => ({
      meal,
      values: correction.before,
      link: correction.tagsRemoved,
      unlink: correction.tagsAdded,
    })),
  );
  return reversed.map(({ meal, values, correction }) => ({
    id: meal.id,
    values,
    correction,
  }));
}

/** Makes reversed corrections again, in the meals that have not changed since. */
export async function repeatCorrections(
  writer: Writer,
  reversed: TakenBack['corrections'],
) {
  const meals = await mealsWithIds(
    writer,
    reversed.map(({ id }) => id),
  );
  await rewrite(
    writer,
    reversed.flatMap(({ id, values, correction }) => {
      const meal = meals.get(id);
      const { before, tagsAdded, tagsRemoved } = correction;
      return meal &&
        valueHash(valuesIn(meal, Object.keys(before))) === valueHash(before)
        ? {
            meal,
            values: { ...values, correction },
            link: tagsAdded,
            unlink: tagsRemoved,
          }
        : [];
    }),
  );
}
