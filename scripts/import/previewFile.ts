import { columnsProblem } from '@/rules/import/columns';
import {
  hasGuesses,
  isImportable,
  isTickedAtFirst,
  unratedMeals,
  withChoices,
} from '@/rules/import/review';
import { localValues } from '@/rules/import/rowFacts';
import { likelySheets } from '@/rules/import/sheets';
import { partTitle } from '@/rules/import/wording';
import { localDay } from '@/rules/meals/mealTime';
import type { Core } from '@/services/core';
import { customsOf } from '@/services/import/meals';
import { planImport } from '@/services/import/planImport';
import { leftOutNotice } from '@/services/import/readers/source';
import { surveyParts } from '@/services/import/surveyParts';
import { townProblem } from '@/services/import/towns';
import type {
  ImportAnswers,
  ImportQuestion,
  ImportSource,
  PlannedRow,
  StarsAnswer,
  SurveyedPart,
} from '@/types/imports';
import type { Job } from '@/types/job';
import { ExplainedError } from '@/utils/errors';
import { counted, dotted } from '@/utils/text';

export interface Answers extends ImportAnswers {
  stars?: StarsAnswer;
  sheet?: string;
}

const FLAGS = { dateOrder: '--date-order', ratingScale: '--rating-scale' };

function questionText({ about, cause, title, options }: ImportQuestion) {
  const choices = options.map(({ value }) => `${FLAGS[about]} ${value}`);
  return `${cause} ${title} Answer with ${choices.join(' or ')}.`;
}

function chosenSheets({ sheets, parts }: ImportSource, name?: string) {
  const named = sheets.filter(sheet =>
    [sheet.name, partTitle(sheet.name)].includes(name ?? ''),
  );
  if (name && !named.length) {
    throw new Error(`This file has no sheet called ${name}.`);
  }
  return name ? named : likelySheets(sheets, parts.length > 0);
}

/** The Import screen's steps up to its review, with the guessed sheets and columns accepted. */
export async function planSource(
  core: Core,
  source: ImportSource,
  answers: Answers = {},
  job?: Job,
) {
  const sheets = chosenSheets(source, answers.sheet);
  const parts = await surveyParts(source, sheets, sheet => sheet.fields, job);
  const open = parts
    .flatMap(part => part.questions)
    .filter(({ about }) => !answers[about]);
  const problem =
    sheets.map(sheet => columnsProblem(sheet.fields)).find(Boolean) ??
    (await townProblem(core, answers.town)) ??
    open.map(questionText).join('\n');
  if (problem) {
    throw new ExplainedError(problem);
  }
  const unused = sheets.flatMap(({ headers, fields, samples }) =>
    headers.flatMap((header, column) =>
      fields[column] || !samples[column]?.length
        ? []
        : header || `column ${column + 1}`,
    ),
  );
  // Where some tables ask for the rating scale, the answer is not for the others.
  const asking = parts.filter(part =>
    part.questions.some(({ about }) => about === 'ratingScale'),
  );
  const answersOf = ({ askedWith }: SurveyedPart) =>
    asking.length && !asking.some(({ id }) => id === askedWith)
      ? { ...answers, ratingScale: undefined }
      : answers;
  const others = source.sheets.filter(sheet => !sheets.includes(sheet));
  return {
    plan: await planImport(core, parts, answersOf, job),
    notices: [
      ...source.notices,
      ...leftOutNotice(
        'Sheets',
        others.map(sheet => sheet.name),
      ),
      ...leftOutNotice('Columns', [...new Set(unused)]),
    ],
  };
}

function previewItem(core: Core, planned: PlannedRow) {
  const { row, place, outcome } = planned;
  const { time, ...price } = localValues(planned, customsOf(core));
  const isUnticked = isImportable(planned) && !isTickedAtFirst(planned);
  return {
    name: row.name,
    lat: (row.point ?? place?.record)?.lat ?? null,
    lng: (row.point ?? place?.record)?.lng ?? null,
    dish: row.dish,
    rating: row.rating,
    ...price,
    date: time && localDay(time),
    notes: row.notes || null,
    tags: row.tags,
    outcome: isUnticked ? 'not-food' : outcome,
  };
}

function remarksOn(planned: PlannedRow, index: number) {
  const { row, guesses } = planned;
  const offered = (hasGuesses(planned) ? guesses : []).map(
    ({ record, area }) =>
      `It may be ${dotted(record.name, record.address, area)}, at ${record.lat},${record.lng}`,
  );
  return [row.skipped ?? [], row.remarks, offered]
    .flat()
    .map(remark => `Row ${index + 1}: ${remark}.`);
}

export async function previewSource(
  core: Core,
  source: ImportSource,
  answers: Answers = {},
) {
  const { plan, notices } = await planSource(core, source, answers);
  const rows = plan.map(planned =>
    withChoices(planned, { stars: answers.stars, places: new Map() }),
  );
  const unrated = answers.stars ? 0 : unratedMeals(rows).length;
  const question = `${counted(unrated, 'visit has', 'visits have')} no rating. How many stars? Answer with --stars 1 to 5, by-rank or want-to-try.`;
  return {
    items: rows.map(row => previewItem(core, row)),
    notices: [
      ...notices,
      ...rows.flatMap(remarksOn),
      ...(unrated ? [question] : []),
    ],
  };
}
