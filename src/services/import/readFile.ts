import { BACKUP_FORMAT } from '@/constants/archive';
import type { PickedDocument } from '@/types/files';
import type { ImportSource } from '@/types/imports';
import type { Job } from '@/types/job';
import { ExplainedError } from '@/utils/errors';
import { createPace } from '@/utils/pace';
import type { Core } from '../core';
import { readText } from './readers/text';
import { readZip } from './readers/zip';
import { BackupFileError, checkRowCount } from './refusals';

const OPENING = { start: 0, length: 200 };

/** Reads any file that Import takes, or refuses it with the reason. It changes nothing. */
export async function readImportFile(
  { device }: Core,
  file: PickedDocument,
  job: Job = {},
): Promise<ImportSource> {
  const pace = createPace(job);
  const bytes = await device.files.readBytes(file.uri, OPENING);
  const opening = String.fromCharCode(...bytes);
  if (!opening) {
    throw new ExplainedError('This file is empty.');
  }
  if (opening.includes(`"${BACKUP_FORMAT}"`)) {
    throw new BackupFileError();
  }
  const source = opening.startsWith('PK\x03\x04')
    ? await readZip(device, file.uri, pace)
    : await readText(device, file, pace);
  checkRowCount(source.rows.length);
  if (!source.rows.length) {
    throw new ExplainedError(
      ['This file has no places in it.', ...source.notices].join(' '),
    );
  }
  return source;
}
