import { useState } from 'react';
import { surveyRows } from '@/rules/import/questions';
import { sheetRows } from '@/rules/import/sheetRows';
import { discardPicked } from '@/services/archive/workspace';
import { planImport, townProblem } from '@/services/import/planImport';
import { runImport } from '@/services/import/runImport';
import type {
  ImportAnswers,
  ImportQuestion,
  ImportResult,
  ImportSource,
  PlannedRow,
  Spreadsheet,
  StandIns,
} from '@/types/imports';
import type { Job } from '@/types/job';
import { partOfJob } from '@/utils/pace';
import { useCore } from '../useCore';
import { useJob } from '../useJob';

/** The open file, with all that the user has said about it so far. */
export interface OpenFile extends ImportSource {
  name: string;
  questions: ImportQuestion[];
  answers: ImportAnswers;
}

type Step =
  | { at: 'choose' }
  | { at: 'columns'; file: OpenFile; sheet: Spreadsheet; townError?: string }
  | { at: 'questions'; file: OpenFile }
  | { at: 'review'; file: OpenFile; plan: PlannedRow[] }
  | { at: 'done'; result: ImportResult };

const START: Step = { at: 'choose' };
const READING = {
  doing: 'Reading the file',
  failure: 'This file could not be read.',
};
const PLANNING = { ...READING, doing: 'Finding the places' };
const IMPORTING = {
  doing: 'Adding to your journal',
  failure: 'The import could not be finished.',
  aftermath: 'Nothing was added.',
};

function stepBefore(step: Step): Step | null {
  if (step.at === 'choose' || step.at === 'done') {
    return null;
  }
  const { file } = step;
  if (step.at === 'review' && file.questions.length) {
    return { at: 'questions', file };
  }
  return step.at !== 'columns' && file.sheet
    ? { at: 'columns', file, sheet: file.sheet }
    : START;
}

/** The steps of an import. Those that a file does not need are passed over. */
export function useImport() {
  const core = useCore();
  const { device } = core;
  const job = useJob();
  const [step, setStep] = useState(START);

  async function review(open: OpenFile, work: Job) {
    const { settled, questions } = surveyRows(open.rows);
    const file = { ...open, questions };
    if (questions.some(({ about }) => !file.answers[about])) {
      setStep({ at: 'questions', file });
    } else {
      const plan = await planImport(
        core,
        file.rows,
        { ...settled, ...file.answers },
        work,
      );
      setStep({ at: 'review', file, plan });
    }
  }

  const chooseFile = () =>
    job.run(READING, async work => {
      const picked = await device.documents.pick();
      if (!picked) {
        return;
      }
      const { readImportFile } = await import('@/services/import/readFile');
      const source = await readImportFile(
        core,
        picked,
        partOfJob(work, 0, 0.3),
      ).finally(() => discardPicked(device, picked.uri));
      const file = {
        ...source,
        name: picked.name,

        questions: [],
        answers: {},
      };
      if (file.sheet) {
        setStep({ at: 'columns', file, sheet: file.sheet });
      } else {
        await review(file, partOfJob(work, 0.3, 1));
      }
    });

  const confirmColumns = (file: OpenFile, sheet: Spreadsheet, town: string) =>
    job.run(PLANNING, async work => {
      const townError = await townProblem(core, town);
      if (townError) {
        setStep({ at: 'columns', file, sheet, townError });
      } else {
        const rows = sheetRows(sheet);
        await review({ ...file, sheet, rows, answers: { town } }, work);
      }
    });

  const answer = (file: OpenFile, answers: ImportAnswers) =>
    job.run(PLANNING, work => review({ ...file, answers }, work));

  const importRows = (
    { name }: OpenFile,
    rows: PlannedRow[],
    standIns: StandIns,
  ) =>
    job.run(IMPORTING, async work => {
      const result = await runImport(
        core,
        { fileName: name, rows, standIns },
        work,
      );
      setStep({ at: 'done', result });
    });

  function goTo(next: Step) {
    job.reset();
    setStep(next);
  }

  const previous = !job.progress && stepBefore(step);
  return {
    step,
    job,
    chooseFile,
    confirmColumns,
    answer,
    importRows,
    startAgain: () => goTo(START),
    /** Null where going back leaves the screen. */
    stepBack: previous ? () => goTo(previous) : null,
  };
}

export type ImportFlow = ReturnType<typeof useImport>;
