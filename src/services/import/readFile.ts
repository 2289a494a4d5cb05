import type { PickedDocument } from '@/types/files';
import type { ImportSource } from '@/types/imports';
import type { Job } from '@/types/job';
import { ExplainedError } from '@/utils/errors';
import type { Core } from '../core';
import { createPace, stretch } from '@/utils/pace';
import { readAnyFile } from './readers/anyFile';
import { withAppTables } from './readers/appTables';
import { readPastedList } from './readers/pastedList';
import { createRowTally } from './refusals';

function withRows(source: ImportSource, what: string): ImportSource {
  const parts = source.parts.filter(part => part.rows.length);
  const sheets = source.sheets.filter(sheet => sheet.lines.length);
  if (!parts.length && !sheets.length) {
    throw new ExplainedError(
      [`This ${what} has no places in it.`, ...source.notices].join(' '),
    );
  }
  return { ...source, parts, sheets };
}

/** Reads any file that Import takes, or refuses it with the reason. It changes nothing. */
export async function readImportFile(
  { device }: Core,
  { uri, name }: PickedDocument,
  job: Job = {},
): Promise<ImportSource> {
  const pace = createPace(job);
  const file = { device, uri, name, tally: createRowTally() };
  const source = await readAnyFile({ ...file, pace: stretch(pace, 0, 0.9) });
  const reading = { ...file, pace: stretch(pace, 0.9, 1) };
  return withRows(await withAppTables(source, reading), 'file');
}

export async function readImportText(text: string, job: Job = {}) {
  const reading = { pace: createPace(job), tally: createRowTally() };
  return withRows(await readPastedList(text, reading), 'text');
}
