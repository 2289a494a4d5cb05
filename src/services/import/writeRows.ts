import { liveRecords } from '@/db/records';
import { storedRedirects } from '@/db/views/redirects';
import { CLAIMS } from '@/rules/import/claims';
import { timeOnDay } from '@/rules/import/dates';
import { receiptOf, tipIdOf } from '@/rules/import/rowKeys';
import type { PlannedRow, StandIns } from '@/types/imports';
import type { RecordInput } from '@/types/records';
import { settleTip } from '../tips/editTip';
import { applyCorrections, findCorrections } from './corrections';
import type { Claims, Importing, OwnedRow } from './importing';
import { makeOwners } from './makeOwners';
import { type MealValues, writeEntries } from './meals';
import { makeTags, type Tags } from './tags';
import { writeWishes } from './writeWishes';

function mealOf({ entryId, row }: OwnedRow, standIns: StandIns): MealValues[] {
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
  rows: OwnedRow[],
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

/** Writes one step of an import, with its receipt. A `duplicate` row adds nothing but its claims. */
export async function writeRows(
  importing: Importing,
  step: readonly PlannedRow[],
  partId: string,
) {
  const { core, writer, importId, format1Stamps } = importing;
  const redirects = await storedRedirects(writer);
  const rows = step.map((planned): OwnedRow => {
    const { place, outcome, tipId, spot } = planned;
    const id = place && (redirects.get(place.record.id) ?? place.record.id);
    return {
      owner: id
        ? { type: 'place', id }
        : { type: 'tip', id: tipId ?? tipIdOf(spot) },
      isNew: outcome !== 'duplicate' && outcome !== 'changed',
      // Last, so that the rows share one shape.
      ...planned,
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
