import { listName } from '@/rules/import/lists';
import { readRow } from '@/rules/import/readRow';
import { newOutcome } from '@/rules/import/review';
import { createRowKeys, format1Row, importedId } from '@/rules/import/rowKeys';
import type { ImportAnswers, PlannedRow, SurveyedPart } from '@/types/imports';
import type { Job } from '@/types/job';
import { createPool } from '@/utils/collections';
import { createPace, nthStretch, type Pace, stretch } from '@/utils/pace';
import type { Core } from '../core';
import { markDuplicates } from './duplicates';
import { findCorrectedRows, findEarlierRows, markChanges } from './earlierRows';
import { followTips, locateRows } from './locateRows';
import { type Planning, startPlanning } from './planning';
import { mapRows } from './readers/source';

const NO_GUESSES: PlannedRow['guesses'] = [];

function createPartReader({
  core,
  history,
  towns,
  givenTowns,
  format1Keys,
}: Planning) {
  const [withKeys, withFormat1Keys] = [createRowKeys(), createRowKeys()];
  const shared = createPool();
  return async (part: SurveyedPart, answers: ImportAnswers, pace: Pace) => {
    const { settled, isOwn } = part;
    const context = {
      ...settled,
      dateOrder: answers.dateOrder ?? settled.dateOrder,
      ratingScale: answers.ratingScale ?? settled.ratingScale,
      isOwn,
      now: core.device.clock.now(),
    };
    const [given] = answers.town ? await towns.named(answers.town) : [];
    if (given) {
      givenTowns.set(given.label, given);
    }
    let { list } = part;
    if (list && history.lists.size && !history.lists.has(list)) {
      const keysOf = createRowKeys();
      const placeKeys = await mapRows(
        part,
        stretch(pace, 0, 0),
        source => keysOf(readRow(source, context)).placeKey,
      );
      list = listName(list, new Set(placeKeys), history.lists);
    }
    return mapRows(part, pace, (source, index) => {
      const row = readRow(
        list ? { ...source, tags: [list, ...source.tags] } : source,
        context,
      );
      // The plan holds every row at once, and these repeat from row to row.
      row.city = shared(row.city);
      row.dish = shared(row.dish);
      row.tags = shared(row.tags);
      row.price = shared(row.price);
      const { key, placeKey } = withKeys(row);
      const town = row.point || row.city ? undefined : given?.label;
      // A link or a street says which branch it is, whatever town is given.
      const isOnlyNamed = town && !row.link && !/\d/.test(row.address ?? '');
      const planned: PlannedRow = {
        id: `${part.id} ${index}`,
        key,
        placeKey,
        row,
        entryId: key,
        spot: isOnlyNamed ? importedId(placeKey, town) : placeKey,
        place: null,
        guesses: NO_GUESSES,
        near: null,
        outcome: row.skipped ? 'skipped' : newOutcome(row, null),
        town,
        list,
        tipId: undefined,
      };
      const older = format1Row(row);
      if (older) {
        const keyed = withFormat1Keys(older);
        format1Keys.set(planned, { key: keyed.key, placeKey: keyed.placeKey });
      }
      return planned;
    });
  };
}

type AnswersOf = (part: SurveyedPart) => ImportAnswers;

async function readParts(
  planning: Planning,
  parts: readonly SurveyedPart[],
  answersOf: AnswersOf,
  pace: Pace,
) {
  const readPart = createPartReader(planning);
  const read: PlannedRow[][] = [];
  for (const part of parts) {
    const share = nthStretch(pace, read.length, parts.length);
    read.push(await readPart(part, answersOf(part), share));
  }
  return read.flat();
}

/** What importing would do with each row, in the file's order. It changes nothing in the journal. */
export async function planImport(
  core: Core,
  parts: readonly SurveyedPart[],
  answersOf: AnswersOf,
  job: Job = {},
): Promise<PlannedRow[]> {
  const whole = createPace(job);
  const pace = (from: number, to: number) => stretch(whole, from, to);
  const planning = await startPlanning(core, pace(0, 0.03));
  const plan = await readParts(planning, parts, answersOf, pace(0.03, 0.27));

  // Each stage fills in more of the rows.
  const rows = plan.filter(({ row }) => !row.skipped);
  await planning.places.readFor(rows, pace(0.27, 0.3));
  await followTips(planning, pace(0.3, 0.32));
  await findEarlierRows(planning, rows, pace(0.32, 0.35));
  await locateRows(planning, rows, pace(0.35, 0.9));
  await findCorrectedRows(planning, rows, pace(0.9, 0.92));
  await markChanges(planning, rows, pace(0.92, 0.96));
  await markDuplicates(planning, rows, pace(0.96, 1));
  return plan;
}
