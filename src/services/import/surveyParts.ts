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
import { createPace, nthStretch, type Pace } from '@/utils/pace';
import { mapRows, sheetPart } from './readers/source';

/** An address with a comma goes on to its town. */
const isTownless = ({ cells, skipped }: SourceRow) =>
  !skipped && !cells.city && !cells.address?.includes(',') && !rowPoint(cells);

async function surveyAlike(parts: (SourcePart & { id: number })[], pace: Pace) {
  const survey = createSurvey();
  const townless: number[] = [];
  for (const part of parts) {
    const lacks = await mapRows(part, pace, (row, index) => {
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
    const parts = alike.map(sheet => ({
      ...sheetPart({ ...sheet, fields: fieldsOf(alike[0] ?? sheet) }),
      id: source.parts.length + source.sheets.indexOf(sheet),
      isOwn: true,
    }));
    surveyed.push(await surveyAlike(parts, nextShare()));
  }
  return surveyed.flat();
}
