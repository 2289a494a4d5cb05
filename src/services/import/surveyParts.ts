import { createSurvey } from '@/rules/import/questions';
import { rowPoint } from '@/rules/import/readRow';
import { sheetsAlike } from '@/rules/import/sheets';
import type {
  ImportSource,
  SourcePart,
  SourceRow,
  Spreadsheet,
  SurveyedPart,
} from '@/types/imports';
import type { Job } from '@/types/job';
import {
  createPace,
  mapPaced,
  nthStretch,
  type Pace,
  stretch,
} from '@/utils/pace';
import { sheetPart } from './readers/source';

/** An address with a comma goes on to its town. */
const isTownless = ({ cells, skipped }: SourceRow) =>
  !skipped && !cells.city && !cells.address?.includes(',') && !rowPoint(cells);

async function surveyAlike(parts: (SourcePart & { id: number })[], pace: Pace) {
  const survey = createSurvey();
  const townless: number[] = [];
  for (const { rows } of parts) {
    const lacks = await mapPaced(rows, pace, (row, index) => {
      survey.add(row, index);
      return isTownless(row);
    });
    townless.push(lacks.filter(Boolean).length);
  }
  const { settled, questions } = survey.result();
  return parts.map((part, index): SurveyedPart => ({
    ...part,
    askedWith: parts[0]?.id ?? part.id,
    settled,
    questions: index ? [] : questions,
    townless: townless[index] ?? 0,
  }));
}

/** The parts of a file with the chosen `sheets` among them, and what must be asked about each. */
export async function surveyParts(
  source: ImportSource,
  sheets: readonly Spreadsheet[],
  fieldsOf: (firstAlike: Spreadsheet) => Spreadsheet['fields'],
  job: Job = {},
): Promise<SurveyedPart[]> {
  const pace = createPace(job);
  const groups = sheetsAlike(sheets);
  const surveyed: SurveyedPart[][] = [];
  const nextShare = () =>
    nthStretch(pace, surveyed.length, source.parts.length + groups.length);
  for (const [id, part] of source.parts.entries()) {
    surveyed.push(await surveyAlike([{ ...part, id }], nextShare()));
  }
  for (const alike of groups) {
    const share = nextShare();
    const parts = [];
    for (const sheet of alike) {
      const fields = fieldsOf(alike[0] ?? sheet);
      parts.push({
        ...(await sheetPart({ ...sheet, fields }, stretch(share, 0, 0.5))),
        id: source.parts.length + source.sheets.indexOf(sheet),
        isOwn: true,
      });
    }
    surveyed.push(await surveyAlike(parts, stretch(share, 0.5, 1)));
  }
  return surveyed.flat();
}
