import { STAND_IN_DISH } from '@/constants/imports';
import {
  clearFormat1Imports,
  format1Claims,
  format1Imports,
  format1Rows,
} from '@/db/import/format1';
import type { Writer } from '@/db/writer';
import { CLAIMS } from '@/rules/import/claims';
import { roughLinkPoint } from '@/rules/import/mapLinks';
import { mealKey } from '@/rules/import/rowKeys';
import { localDay, mealTimeAt } from '@/rules/meals/mealTime';
import type { RowReceipt } from '@/types/importHistory';
import type { ImportRow, PlannedRow } from '@/types/imports';
import { chunked } from '@/utils/collections';
import { createPace } from '@/utils/pace';
import type { Core } from '../core';
import { partIdOf, writeInSteps } from './runImport';

const PER_PART = 200;

type Past = Awaited<ReturnType<typeof format1Imports>>[number];
type Stored = Awaited<ReturnType<typeof format1Rows>>[number];

/** A link's claim had the name of its type. Meals and places are now claimed through their rows. */
const CLAIM_NAMES: Partial<Record<string, string>> = {
  placeTag: 'link',
  note: 'note',
  wish: 'wish',
  tag: 'tag',
};

function receiptOf(
  { key, placeKey, placeId, isEntry, dishName, day }: Stored,
  list?: string,
): RowReceipt[] {
  const meal = isEntry && {
    entryId: key,
    ...(day && {
      mealKey: mealKey(dishName === STAND_IN_DISH ? null : dishName, day),
    }),
  };
  return placeId
    ? [{ key, placeKey, placeId, ...(meal || (list && { list })) }]
    : [];
}

function waitingRow(
  { key, placeKey, waiting }: Stored,
  list?: string,
): PlannedRow[] {
  if (!waiting) {
    return [];
  }
  const old = JSON.parse(waiting) as ImportRow;
  const row = {
    ...old,
    state: null,
    country: null,
    cuisine: null,
    standing: null,
    isEaten: !!old.rating,
  };
  const rough = roughLinkPoint(row.link ?? '');
  const near = rough && { ...rough, countryCode: null };
  return [
    {
      id: key,
      key,
      placeKey,
      row,
      entryId: key,
      spot: placeKey,
      place: null,
      guesses: [],
      near,
      outcome: 'needs-pin',
      list,
    },
  ];
}

async function upgrade(core: Core, writer: Writer, past: Past) {
  const { id: importId, fileName, importedAt } = past;
  const stored = await format1Rows(writer, importId);
  const claims = await format1Claims(writer, importId);
  const list = /^(.+?) ?(?:\(\d+\))?\.csv$/i.exec(fileName)?.[1];
  const receipts = stored.flatMap(row => receiptOf(row, list));
  const waiting = stored.flatMap(row => waitingRow(row, list));
  const counts = {
    entries: receipts.filter(({ entryId }) => entryId).length,
    wishes: new Set(
      receipts.flatMap(({ entryId, placeId }) => (entryId ? [] : placeId)),
    ).size,
    waiting: new Set(waiting.map(({ spot }) => spot)).size,
    changed: 0,
  };
  await writer.make(null, [{ type: 'import', ...past, counts }]);

  const made = new Set(
    claims.flatMap(({ kind, id }) => (kind === 'place' ? id : [])),
  );
  const parts = [
    ...chunked(receipts, PER_PART).map(rows => ({
      rows,
      added: rows.flatMap(({ placeId }) =>
        made.has(placeId) ? [] : CLAIMS.guest(placeId),
      ),
    })),
    ...chunked(claims, PER_PART).map(some => ({
      rows: [],
      added: some.flatMap(({ kind, id }) =>
        CLAIM_NAMES[kind] ? `${CLAIM_NAMES[kind]} ${id}` : [],
      ),
      format1Stamps: Object.fromEntries(
        some.flatMap(({ id, stamp }) => (stamp === null ? [] : [[id, stamp]])),
      ),
    })),
  ];
  for (const [index, part] of parts.entries()) {
    await writer.make(null, [
      { type: 'importPart', id: partIdOf(importId, index), importId, ...part },
    ]);
  }
  const day = localDay(mealTimeAt(importedAt, core.device.clock.utcOffsetAt));
  const importing = {
    core,
    writer,
    importId,
    standIns: { dish: STAND_IN_DISH, day },
    format1Stamps: new Map(),
    eatenAt: new Set<string>(),
  };
  await writeInSteps(importing, waiting, createPace({}), parts.length);
}

/** Format 1 kept its imports in tables of the device's own. They become records, and the rows that waited for a pin tips. */
export async function upgradeFormat1Imports(core: Core): Promise<void> {
  await core.journal.write(async writer => {
    for (const past of await format1Imports(writer)) {
      await upgrade(core, writer, past);
    }
    await clearFormat1Imports(writer);
  });
}
