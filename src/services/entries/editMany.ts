import { entryTimes } from '@/db/entries';
import { liveRecords } from '@/db/records';
import type { Writer } from '@/db/writer';
import { redated, rezoned } from '@/rules/meals/redate';
import { FUTURE_MEAL, isFutureMeal } from '@/rules/meals/mealTime';
import { offsetAtPlace } from '@/rules/places/timeZones';
import type { Point } from '@/types/geo';
import type { Job } from '@/types/job';
import type { PlaceChoice } from '@/types/journal';
import type { EntryFields } from '@/types/records';
import { ExplainedError } from '@/utils/errors';
import { type BulkOutcome, itself, type Step, writeInBulk } from '../bulk';
import type { Core } from '../core';
import {
  ensurePlace,
  placeFromChoice,
  withPlacesBack,
} from '../places/ensurePlace';
import { renamePins } from '../places/renamePins';

type Changes = Partial<EntryFields>;

const fieldsIn = (changes: Changes) =>
  Object.keys(changes) as (keyof Changes)[];
const holds = (entry: Changes, changes: Changes) =>
  fieldsIn(changes).every(field => entry[field] === changes[field]);

/** Undoing puts back only those fields, and spares an entry in which they have changed again. */
export async function changeEntries(
  writer: Writer,
  ids: string[],
  changesOf: (entry: EntryFields & { id: string }) => Changes | undefined,
): Promise<Step> {
  const edits = (await liveRecords(writer, 'entry', 'id', ids))
    .map(entry => ({ entry, changes: changesOf(entry) ?? {} }))
    .filter(({ entry, changes }) => !holds(entry, changes));
  const edited = edits.map(({ entry, changes }) => ({ ...entry, ...changes }));
  const moves = edits.some(({ changes }) => changes.placeId);
  await writer.save(
    itself,
    moves ? await withPlacesBack(writer, edited) : edited,
  );
  if (moves) {
    await renamePins(
      writer,
      edits.map(({ entry }) => entry),
    );
  }
  const made = new Map(
    edits.map(({ entry, changes }) => {
      const before: Changes = Object.fromEntries(
        fieldsIn(changes).map(field => [field, entry[field]]),
      );
      return [entry.id, { before, changes }];
    }),
  );
  return {
    changed: made.size,
    async undo(later) {
      const { changed } = await changeEntries(
        later,
        [...made.keys()],
        entry => {
          const edit = made.get(entry.id);
          return edit && holds(entry, edit.changes) ? edit.before : undefined;
        },
      );
      return changed === made.size;
    },
  };
}

export async function moveEntries(
  core: Core,
  ids: string[],
  choice: PlaceChoice,
  job: Job,
): Promise<BulkOutcome> {
  const [first] = await liveRecords(
    core.journal,
    'entry',
    'id',
    ids.slice(0, 1),
  );
  const place = await placeFromChoice(
    core,
    choice,
    first?.dishName ?? 'A meal',
  );
  const zoneOf = (point: Point) => offsetAtPlace(core.device.clock, point);
  const zone = zoneOf(place);
  return writeInBulk(core, ids, job, async (writer, step) => {
    const placeId = await ensurePlace(writer, step[0] ?? null, place);
    const times = new Map(
      (await entryTimes(writer, step)).flatMap(dish => {
        const time = rezoned(dish, zoneOf(dish), zone, writer.now);
        return time.eatenAt === dish.eatenAt ? [] : [[dish.id, time]];
      }),
    );
    return changeEntries(writer, step, ({ id }) => ({
      placeId,
      ...times.get(id),
    }));
  });
}

export async function redateEntries(
  core: Core,
  ids: string[],
  day: string,
  job: Job,
): Promise<BulkOutcome> {
  const { clock } = core.device;
  const times = redated(await entryTimes(core.journal, ids), day, place =>
    offsetAtPlace(clock, place),
  );
  if ([...times.values()].some(time => isFutureMeal(time, clock.now()))) {
    throw new ExplainedError(FUTURE_MEAL);
  }
  return writeInBulk(core, ids, job, (writer, step) =>
    changeEntries(writer, step, ({ id }) => times.get(id)),
  );
}
