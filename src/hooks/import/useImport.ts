import { useState } from 'react';
import { unratedMeals } from '@/rules/import/review';
import { likelySheets, sheetsAlike } from '@/rules/import/sheets';
import { PASTED_LIST } from '@/rules/import/wording';
import { localDay, mealTimeAt } from '@/rules/meals/mealTime';
import { discardPicked } from '@/services/archive/workspace';
import { planImport } from '@/services/import/planImport';
import { runImport } from '@/services/import/runImport';
import { surveyParts } from '@/services/import/surveyParts';
import { townProblem } from '@/services/import/towns';
import type {
  ImportAnswers,
  ImportSource,
  PlannedRow,
  ReviewChoices,
  Spreadsheet,
  SurveyedPart,
} from '@/types/imports';
import type { Job } from '@/types/job';
import { partOfJob } from '@/utils/pace';
import { useCore } from '../useCore';
import { useJob } from '../useJob';

/** The open file, with all that the user has said about it. No step back loses any of it. */
export interface OpenFile {
  name: string;
  source: ImportSource;
  sheets: Spreadsheet[];
  fields: ReadonlyMap<Spreadsheet, Spreadsheet['fields']>;
  /** By a part's id. */
  answers: Record<number, ImportAnswers>;
  choices: ReviewChoices;
}

export type Step =
  | { at: 'choose' | 'paste' | 'sheets' }
  | { at: 'columns'; alike: Spreadsheet[]; index: number }
  | { at: 'questions'; parts: SurveyedPart[] }
  | { at: 'stars' | 'review'; plan: PlannedRow[] }
  | { at: 'done'; importId: string };

const READING = { doing: 'Reading', failure: 'This could not be read.' };
const PLANNING = { ...READING, doing: 'Finding the places' };
const IMPORTING = {
  doing: 'Adding to your journal',
  failure: 'The import could not be finished.',
  aftermath: 'Nothing was added.',
};

export const fieldsOf = (file: OpenFile, sheet: Spreadsheet) =>
  file.fields.get(sheet) ?? sheet.fields;

/** The steps of an import. Those that a file does not need are passed over. */
export function useImport(first: 'choose' | 'paste') {
  const core = useCore();
  const { device } = core;
  const job = useJob();
  const [trail, setTrail] = useState<Step[]>([]);
  const [file, setFile] = useState<OpenFile | null>(null);
  const [text, setText] = useState('');
  const [townErrors, setTownErrors] = useState<Record<number, string | null>>(
    {},
  );
  const step = trail.at(-1) ?? { at: first };
  const advance = (next: Step) => setTrail([...trail, next]);

  async function plan({ answers }: OpenFile, parts: SurveyedPart[], work: Job) {
    const answersOf = ({ id, askedWith }: SurveyedPart) => ({
      ...answers[askedWith],
      town: answers[id]?.town?.trim(),
    });
    const errors: typeof townErrors = {};
    for (const part of parts) {
      errors[part.id] = part.townless
        ? await townProblem(core, answersOf(part).town)
        : null;
    }
    setTownErrors(errors);
    if (!Object.values(errors).some(Boolean)) {
      const rows = await planImport(core, parts, answersOf, work);
      advance({
        at: unratedMeals(rows).length ? 'stars' : 'review',
        plan: rows,
      });
    }
  }

  /** Goes to the columns of the next kind of sheet or, after the last, on to the questions. */
  async function toColumns(open: OpenFile, index: number, work: Job) {
    const alike = sheetsAlike(open.sheets)[index];
    if (alike) {
      return advance({ at: 'columns', alike, index });
    }
    const parts = await surveyParts(
      open.source,
      open.sheets,
      sheet => fieldsOf(open, sheet),
      partOfJob(work, 0, 0.2),
    );
    return parts.some(part => part.questions.length || part.townless)
      ? advance({ at: 'questions', parts })
      : plan(open, parts, partOfJob(work, 0.2, 1));
  }

  function begin(name: string, source: ImportSource, work: Job) {
    const { clock } = device;
    const day = localDay(mealTimeAt(clock.now(), clock.utcOffsetAt));
    const open: OpenFile = {
      name,
      source,
      sheets: likelySheets(source.sheets, source.parts.length > 0),
      fields: new Map(),
      answers: name === PASTED_LIST && file?.name === name ? file.answers : {},
      choices: { ticks: new Map(), places: new Map(), dish: '', day },
    };
    setFile(open);
    setTownErrors({});
    return source.sheets.length > (source.parts.length ? 0 : 1)
      ? advance({ at: 'sheets' })
      : toColumns(open, 0, partOfJob(work, 0.4, 1));
  }

  const readers = () => import('@/services/import/readFile');

  const chooseFile = () =>
    job.run(READING, async work => {
      const picked = await device.documents.pick();
      if (picked) {
        const source = await (
          await readers()
        )
          .readImportFile(core, picked, partOfJob(work, 0, 0.4))
          .finally(() => discardPicked(device, picked.uri));
        await begin(picked.name, source, work);
      }
    });

  const [textRead, setTextRead] = useState('');
  const readText = () =>
    job.run(READING, async work => {
      if (file?.name === PASTED_LIST && text === textRead) {
        return toColumns(file, 0, work);
      }
      const { readImportText } = await readers();
      const source = await readImportText(text, partOfJob(work, 0, 0.4));
      setTextRead(text);
      return begin(PASTED_LIST, source, work);
    });

  /** Carries on from a step of an open file. */
  async function proceed() {
    if (!file) {
      return;
    }
    if (step.at === 'stars') {
      advance({ at: 'review', plan: step.plan });
    } else if (step.at === 'review') {
      await job.run(IMPORTING, async work => {
        const order = {
          fileName: file.name,
          plan: step.plan,
          choices: file.choices,
        };
        setTrail([
          { at: 'done', importId: await runImport(core, order, work) },
        ]);
        setFile(null);
        setText('');
      });
    } else {
      await job.run(PLANNING, work =>
        step.at === 'questions'
          ? plan(file, step.parts, work)
          : toColumns(file, step.at === 'columns' ? step.index + 1 : 0, work),
      );
    }
  }

  function retrace(steps: Step[]) {
    job.reset();
    setTrail(steps);
  }

  const canStepBack = !job.progress && trail.length > 0 && step.at !== 'done';
  return {
    step,
    file,
    job,
    text,
    setText,
    townErrors,
    chooseFile,
    readText,
    proceed,
    change: (changes: Partial<OpenFile>) =>
      setFile(open => open && { ...open, ...changes }),
    choose: (choices: Partial<ReviewChoices>) =>
      setFile(
        open => open && { ...open, choices: { ...open.choices, ...choices } },
      ),
    startPasting: () => retrace([{ at: 'paste' }]),
    startAgain: () => retrace([]),
    /** Null where going back leaves the screen. */
    stepBack: canStepBack ? () => retrace(trail.slice(0, -1)) : null,
  };
}

export type ImportFlow = ReturnType<typeof useImport>;

export interface FileStepProps {
  flow: ImportFlow;
  file: OpenFile;
}
