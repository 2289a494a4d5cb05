import { columnsProblem, sampleOf } from '@/rules/import/columns';
import { mealTimeOf } from '@/rules/import/dates';
import { settlePrice } from '@/rules/import/prices';
import { surveyRows } from '@/rules/import/questions';
import { isImportable, isTickedAtFirst } from '@/rules/import/review';
import { localDay } from '@/rules/mealTime';
import type { Core } from '@/services/core';
import { currencyFor } from '@/services/entries/currency';
import { planImport, townProblem } from '@/services/import/planImport';
import { readImportFile } from '@/services/import/readFile';
import { leftOutNotice } from '@/services/import/readers/properties';
import type { PickedDocument } from '@/types/files';
import type {
  ImportAnswers,
  ImportQuestion,
  PlannedRow,
} from '@/types/imports';
import type { Job } from '@/types/job';

const FLAGS = { dateOrder: '--date-order', ratingScale: '--rating-scale' };

function questionText({ about, cause, title, options }: ImportQuestion) {
  const choices = options.map(({ value }) => `${FLAGS[about]} ${value}`);
  return `${cause} ${title} Answer with ${choices.join(' or ')}.`;
}

/** The Import screen's steps up to its review, with the guessed columns accepted. */
export async function planFile(
  core: Core,
  file: PickedDocument,
  answers: ImportAnswers = {},
  job?: Job,
) {
  const { rows, sheet, notices } = await readImportFile(core, file, job);
  const { settled, questions } = surveyRows(rows);
  const open = questions.filter(({ about }) => !answers[about]);
  const problem =
    (sheet && columnsProblem(sheet.fields)) ??
    (await townProblem(core, answers.town)) ??
    open.map(questionText).join('\n');
  if (problem) {
    throw new Error(problem);
  }
  const plan = await planImport(core, rows, { ...settled, ...answers }, job);
  const unused = sheet?.headers.flatMap((header, column) =>
    sheet.fields[column] || !sampleOf(sheet.rows, column).length
      ? []
      : header || `column ${column + 1}`,
  );
  return {
    plan,
    notices: [...notices, ...leftOutNotice('Columns', unused ?? [])],
  };
}

function previewItem(core: Core, planned: PlannedRow) {
  const { row, place, outcome } = planned;
  const isUnticked = isImportable(planned) && !isTickedAtFirst(planned);
  return {
    name: row.name,
    lat: (row.point ?? place)?.lat ?? null,
    lng: (row.point ?? place)?.lng ?? null,
    dish: row.dish,
    rating: row.rating,
    ...settlePrice(row.price, place && currencyFor(core, place.countryCode)),
    date:
      row.time && localDay(mealTimeOf(row.time, core.device.clock.utcOffsetAt)),
    notes: row.notes || null,
    tags: row.tags,
    outcome: isUnticked ? 'not-food' : outcome,
  };
}

export async function previewFile(
  core: Core,
  file: PickedDocument,
  answers?: ImportAnswers,
) {
  const { plan, notices } = await planFile(core, file, answers);
  const remarks = plan.flatMap(({ row }, index) =>
    [row.skipped ?? [], row.remarks]
      .flat()
      .map(remark => `Row ${index + 1}: ${remark}.`),
  );
  return {
    items: plan.map(row => previewItem(core, row)),
    notices: [...notices, ...remarks],
  };
}
