import { placesWithIds } from '@/db/import/lookups';
import { liveRecords, storedVersions } from '@/db/records';
import { storedRedirects } from '@/db/views/redirects';
import type { Writer } from '@/db/writer';
import { CLAIMS } from '@/rules/import/claims';
import { mealTimeOf, timeOnDay } from '@/rules/import/dates';
import {
  paragraphsOf,
  wishNotes,
  withParagraphs,
} from '@/rules/import/placeNotes';
import { receiptOf, tipIdOf } from '@/rules/import/rowKeys';
import { rowTitle, townText } from '@/rules/import/wording';
import { isTouchedByPerson } from '@/rules/records/stamps';
import { keyOf } from '@/rules/versions';
import type { PlannedRow, StandIns } from '@/types/imports';
import type { RecordInput } from '@/types/records';
import { groupedBy, uniqueBy } from '@/utils/collections';
import type { Core } from '../core';
import { tagLink } from '../tags/tagging';
import { settleTip } from '../tips/editTip';
import { amend, type Amendment, idOf, ownerOf } from './amend';
import { applyCorrections, findCorrections } from './corrections';
import { type MealValues, usualCurrency, writeEntries } from './meals';
import { makeTags, type Tags } from './tags';

export interface Importing {
  core: Core;
  writer: Writer;
  importId: string;
  standIns: StandIns;
  format1Stamps: ReadonlyMap<string, number>;
  /** The places where this import logs a meal, in whichever step. */
  eatenAt: ReadonlySet<string | undefined>;
}

/** A row with the place or tip that it goes to. */
type Row = PlannedRow & {
  owner: { type: 'place' | 'tip'; id: string };
  isNew: boolean;
};

interface Claims {
  added: Set<string>;
  needed: Set<string>;
}

function tipOf({ core, writer }: Importing, planned: Row): RecordInput<'tip'> {
  const { owner, row, near } = planned;
  const saved =
    !row.isEaten &&
    row.time &&
    mealTimeOf(row.time, core.device.clock.utcOffsetAt);
  return {
    type: 'tip',
    id: owner.id,
    name: rowTitle(row),
    link: row.link,
    address: row.address,
    town: townText(planned),
    category: row.category ?? row.cuisine,
    near: near && { lat: near.lat, lng: near.lng },
    placeId: null,
    createdAt: saved ? saved.eatenAt : writer.now,
  };
}

/** Makes the places and tips that are missing. One that was removed comes back as the row has it. */
async function makeOwners(
  importing: Importing,
  rows: Row[],
  { added }: Claims,
) {
  const { writer } = importing;
  const wanted = uniqueBy(rows, ({ owner }) => keyOf(owner));
  const stored = await storedVersions(
    writer,
    wanted.map(({ owner }) => owner),
  );
  const missing = wanted.filter(
    ({ owner }) => stored.get(keyOf(owner))?.deleted !== false,
  );
  [...stored.values()]
    .filter(isTouchedByPerson)
    .forEach(({ id }) => added.add(CLAIMS.guest(id)));
  const subjects = new Map(
    missing.map(({ owner, row, entryId }) => [
      owner.id,
      row.rating && owner.type === 'place' ? entryId : owner.id,
    ]),
  );
  await writer.make(
    ({ id }) => subjects.get(id) ?? id,
    missing.map(row =>
      row.place
        ? { ...row.place.record, id: row.owner.id }
        : tipOf(importing, row),
    ),
  );
}

function mealOf({ entryId, row }: Row, standIns: StandIns): MealValues[] {
  const { rating, notes, price } = row;
  return rating
    ? [
        {
          id: entryId,
          dishName: row.dish ?? standIns.dish,
          rating,
          notes,
          price,
          caloriesEstimate: row.calories,
          time: row.time ?? timeOnDay(standIns.day),
          tags: row.tags,
          people: row.people ?? [],
        },
      ]
    : [];
}

async function writeMeals(
  { core, writer, standIns }: Importing,
  rows: Row[],
  tags: Tags,
) {
  const placed: Parameters<typeof writeEntries>[2][number][] = [];
  const waiting: RecordInput<'waitingMeal'>[] = [];
  for (const row of rows) {
    const { id } = row.owner;
    for (const meal of mealOf(row, standIns)) {
      if (row.place) {
        placed.push([meal, { ...row.place.record, id }]);
      } else {
        waiting.push({
          ...meal,
          type: 'waitingMeal',
          tipId: id,
          correction: null,
        });
      }
    }
  }
  await writeEntries(core, writer, placed, tags);
  const tips = new Map(waiting.map(meal => [meal.id, meal.tipId]));
  await writer.make(({ id }) => tips.get(id) ?? id, waiting);
}

/** Adds the notes, tags and want-to-try marks of the new rows, and claims those of all. */
async function writeWishes(
  { core, writer, eatenAt }: Importing,
  rows: Row[],
  tags: Tags,
  { added, needed }: Claims,
) {
  const byOwner = groupedBy(rows, ({ owner }) => keyOf(owner));
  const ids = rows.map(({ owner }) => owner.id);
  const owners = [
    ...(await liveRecords(writer, 'place', 'id', ids)),
    ...(await liveRecords(writer, 'tip', 'id', ids)),
  ];
  const visited = new Set(
    (await placesWithIds(writer, ids))
      .filter(place => place.entryCount)
      .map(idOf),
  );
  const paragraphsIn = (some: Row[]) =>
    some.flatMap(each =>
      paragraphsOf(wishNotes(each.row, usualCurrency(core, each))),
    );

  const amendments = owners.flatMap((owner): Amendment[] => {
    const { id } = owner;
    const own = byOwner.get(keyOf(owner)) ?? [];
    const fresh = own.filter(row => row.isNew);
    const { notes, fresh: paragraphs } = withParagraphs(
      owner.notes,
      paragraphsIn(fresh),
    );
    const isMarked =
      owner.type === 'place' &&
      fresh.length > 0 &&
      !owner.wantToTry &&
      !visited.has(id) &&
      !eatenAt.has(id);
    const isAdded = new Set(paragraphs);
    paragraphsIn(own).forEach(each =>
      (isAdded.has(each) ? added : needed).add(CLAIMS.note(id, each)),
    );
    if (owner.type === 'place') {
      (isMarked ? added : needed).add(CLAIMS.wish(id));
    }
    return [
      [
        owner,
        {
          ...(paragraphs.length > 0 && { notes }),
          ...(isMarked && { wantToTry: true }),
        },
      ],
    ];
  });
  await amend(writer, amendments);

  const linksOf = (some: Row[]) =>
    some.flatMap(({ owner, row }) =>
      tags.idsOf({ tags: row.tags }).map(tagId => tagLink(owner, tagId)),
    );
  const wanted = uniqueBy(linksOf(rows.filter(row => row.isNew)), idOf);
  const stored = await storedVersions(writer, wanted);
  const missing = wanted.filter(
    link => stored.get(keyOf(link))?.deleted !== false,
  );
  await writer.make(ownerOf, missing);
  missing.forEach(({ id }) => added.add(CLAIMS.link(id)));
  linksOf(rows).forEach(({ id }) => needed.add(CLAIMS.link(id)));
}

/** Writes one step of an import, with its receipt. A `duplicate` row adds nothing but its claims. */
export async function writeRows(
  importing: Importing,
  step: readonly PlannedRow[],
  partId: string,
) {
  const { core, writer, importId, format1Stamps } = importing;
  const redirects = await storedRedirects(writer);
  const rows = step.map((planned): Row => {
    const { place, outcome, tipId, spot } = planned;
    const id = place && (redirects.get(place.record.id) ?? place.record.id);
    return {
      ...planned,
      owner: id
        ? { type: 'place', id }
        : { type: 'tip', id: tipId ?? tipIdOf(spot) },
      isNew: outcome !== 'duplicate' && outcome !== 'changed',
    };
  });
  const fresh = rows.filter(row => row.isNew);
  const pinned = rows.filter(
    row => row.place && row.tipId && row.outcome !== 'duplicate',
  );
  const claims: Claims = { added: new Set(), needed: new Set() };
  await makeOwners(importing, [...fresh, ...pinned], claims);

  const found = [
    ...(
      await findCorrections(
        core,
        writer,
        rows.filter(row => row.change && row.outcome === 'changed'),
        format1Stamps,
      )
    ).values(),
  ];
  const tags = await makeTags(
    writer,
    [
      ...fresh.flatMap(({ row, place }) =>
        !row.rating ? { tags: row.tags } : place ? row : [],
      ),
      ...found.map(each => each.added),
    ],
    rows.map(({ row }) => row),
  );
  tags.made.forEach(id => claims.added.add(CLAIMS.tag(id)));
  tags.found.forEach(id => claims.needed.add(CLAIMS.tag(id)));
  await writeMeals(importing, fresh, tags);
  await applyCorrections(
    writer,
    importId,
    found.filter(each => each.labels.length),
    tags,
  );
  for (const tip of await liveRecords(
    writer,
    'tip',
    'id',
    pinned.flatMap(row => row.tipId ?? []),
  )) {
    await writer.refreshViews();
    await settleTip(
      core,
      writer,
      tip,
      pinned.find(row => row.tipId === tip.id)?.owner.id ?? '',
    );
  }
  await writeWishes(
    importing,
    rows.filter(({ row, earlier }) => !row.rating && !earlier?.entryId),
    tags,
    claims,
  );
  await writer.make(null, [
    {
      type: 'importPart',
      id: partId,
      importId,
      rows: rows.map(row => receiptOf(row, row.owner.id, row.isNew)),
      added: [...claims.added],
      needed: [...claims.needed].filter(claim => !claims.added.has(claim)),
    },
  ]);
}
