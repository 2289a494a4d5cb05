import { BACKUP_FORMAT } from '@/constants/archive';
import type { ImportSource } from '@/types/imports';
import { ExplainedError } from '@/utils/errors';
import { BackupFileError, UnknownFileError } from '../refusals';
import { readCsv } from './csv';
import { readGpx } from './gpx';
import { readJson } from './json';
import { readKml } from './kml';
import type { SourceFile } from './source';
import { openText, type TextFile } from './text';
import { readZip } from './zip';

const SIGNATURE = { start: 0, length: 200 };

function readText(file: TextFile): Promise<ImportSource> {
  const { opening } = file;
  if (/^(?:\{|\[\s*[[\]{"\d])/.test(opening.replace(/^(?:\/\/.*\s+)+/, ''))) {
    return readJson(file);
  }
  if (!opening.startsWith('<')) {
    return readCsv(file);
  }
  const root = /<(?:\w+:)?(kml|gpx|Placemark)[\s>]/.exec(opening)?.[1];
  if (!root) {
    throw new UnknownFileError();
  }
  return root === 'gpx' ? readGpx(file) : readKml(file);
}

/** Formats are told apart by content, because Google translates its file names. */
export async function readAnyFile(file: SourceFile): Promise<ImportSource> {
  const bytes = await file.device.files.readBytes(file.uri, SIGNATURE);
  const signature = String.fromCharCode(...bytes);
  if (!signature) {
    throw new ExplainedError('This file is empty.');
  }
  if (signature.startsWith('PK\x03\x04')) {
    return readZip(file, readAnyFile);
  }
  if (signature.includes(`"${BACKUP_FORMAT}"`)) {
    throw new BackupFileError();
  }
  if (signature.startsWith('\xd0\xcf\x11\xe0')) {
    throw new ExplainedError(
      'This is an old Office file (.xls), or one with a password. Save it as .xlsx or CSV, with no password.',
    );
  }
  return readText(await openText(file));
}
