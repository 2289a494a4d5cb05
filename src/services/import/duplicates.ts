import { MAX_ROW_LENGTH } from '@/constants/imports';
import {
  entryIdsAt,
  type LoggedMeal,
  loggedMeals,
  placesWithIds,
  tagKeysAt,
} from '@/db/import/lookups';
import { liveRecords } from '@/db/records';
import { tagsOfTips } from '@/db/tips';
import { valueHash } from '@/rules/import/corrections';
import { wishNotes } from '@/rules/import/placeNotes';
import { localValues } from '@/rules/import/rowFacts';
import { localDay } from '@/rules/meals/mealTime';
import { paragraphsOf } from '@/rules/places/notes';
import { dishKey } from '@/rules/search/searchText';
import { tagKey } from '@/rules/tags';
import type { PlannedRow } from '@/types/imports';
import { inSteps, mapPaced, nthStretch, type Pace } from '@/utils/pace';
import { counted, singleLine } from '@/utils/text';
import type { Core } from '../core';
import { customsOf, usualCurrency } from './meals';
import type { Planning } from './planning';

const NOTES_FULL = `Its place’s notes would pass ${counted(MAX_ROW_LENGTH, 'character')}`;

const contentKey = ({
  placeId,
  dishKey: dish,
  day,
  rating,
  priceAmount,
  notes,
}: LoggedMeal) =>
  [
    placeId,
    dish,
    day,
    rating,
    priceAmount,
    notes && valueHash(singleLine(notes).normalize()),
  ].join('\n');

const placeIdsOf = (rows: PlannedRow[]) => [
  ...new Set(rows.map(({ place }) => place?.record.id ?? '')),
];

async function markLogged(
  core: Core,
  rows: PlannedRow[],
  repeated: Set<unknown>,
  pace: Pace,
) {
  const { journal } = core;
  const ids = await inSteps(placeIdsOf(rows), nthStretch(pace, 0, 3), step =>
    entryIdsAt(journal, step),
  );
  const unmatched = new Map<string, string[]>();
  await inSteps(ids.flat(), nthStretch(pace, 1, 3), async step => {
    for (const meal of await loggedMeals(
      journal,
      step.filter(id => !repeated.has(id)),
    )) {
      const key = contentKey(meal);
      if (!unmatched.get(key)?.push(meal.id)) {
        unmatched.set(key, [meal.id]);
      }
    }
  });
  await mapPaced(
    unmatched.size ? rows : [],
    nthStretch(pace, 2, 3),
    planned => {
      const { key, placeKey, place, row } = planned;
      const { dish, rating, notes } = row;
      const { time, priceAmount } = localValues(planned, customsOf(core));
      if (place && dish && time && rating) {
        const placeId = place.record.id;
        const meal = {
          placeId,
          dishKey: dishKey(dish),
          day: localDay(time),
          rating,
          priceAmount,
          notes,
        };
        const entryId = unmatched.get(contentKey(meal))?.pop();
        if (entryId) {
          Object.assign(planned, {
            outcome: 'duplicate',
            entryId,
            earlier: { key, placeKey, placeId, entryId },
          });
        }
      }
    },
  );
}

async function markSaved(core: Core, rows: PlannedRow[], pace: Pace) {
  const { journal } = core;
  /** What each place has, or will have: its own id, and its paragraphs and tags after that. */
  const said = new Set<string>();
  const lengths = new Map<string, number>();
  const noteKeys = (id: string, notes: string) =>
    paragraphsOf(notes).map(each => `${id}\n${each}`);
  await inSteps(placeIdsOf(rows), nthStretch(pace, 0, 2), async ids => {
    for (const { id, notes, hasPin } of await placesWithIds(journal, ids)) {
      [hasPin ? id : '', ...noteKeys(id, notes)].forEach(key => said.add(key));
      lengths.set(id, notes.length);
    }
    (await tagKeysAt(journal, ids)).forEach(tag =>
      said.add(`${tag.placeId} ${tag.tagKey}`),
    );
  });
  const tipIds = new Set(rows.flatMap(({ tipId }) => tipId ?? []));
  await inSteps([...tipIds], nthStretch(pace, 0, 2), async ids => {
    for (const { id, notes } of await liveRecords(journal, 'tip', 'id', ids)) {
      [id, ...noteKeys(id, notes)].forEach(key => said.add(key));
      lengths.set(id, notes.length);
    }
    (await tagsOfTips(journal, ids)).forEach(tag =>
      said.add(`${tag.tipId} ${tagKey(tag.name)}`),
    );
  });
  await mapPaced(rows, nthStretch(pace, 1, 2), planned => {
    const { row, place, tipId, spot } = planned;
    const id = place?.record.id ?? tipId ?? spot;
    const notes = wishNotes(row, usualCurrency(core, planned));
    const fresh = [
      id,
      ...noteKeys(id, notes),
      ...row.tags.map(tag => `${id} ${tagKey(tag)}`),
    ].filter(key => !said.has(key));
    const length = (lengths.get(id) ?? 0) + notes.length;
    if (!fresh.length) {
      planned.outcome = 'duplicate';
    } else if (notes && length > Math.max(MAX_ROW_LENGTH, notes.length)) {
      planned.outcome = 'skipped';
      row.skipped = NOTES_FULL;
    } else if (row.isFood) {
      // An unticked row must not hide a later one.
      fresh.forEach(key => said.add(key));
      lengths.set(id, length);
    }
  });
}

/**
 * Finds the rows that add nothing to the journal and to the rows before them. This
 * catches what no key does: the journal's own export, or one list in two formats.
 */
export async function markDuplicates(
  { core }: Planning,
  rows: PlannedRow[],
  pace: Pace,
) {
  const repeated = new Set(rows.map(({ earlier }) => earlier?.entryId));
  const fresh = rows.filter(({ earlier }) => !earlier);
  await markLogged(
    core,
    fresh.filter(({ outcome }) => outcome === 'entry'),
    repeated,
    nthStretch(pace, 0, 2),
  );
  await markSaved(
    core,
    fresh.filter(({ row }) => !row.isEaten),
    nthStretch(pace, 1, 2),
  );
}
