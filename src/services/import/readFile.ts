import { BACKUP_FORMAT, JOURNAL_FILE } from '@/constants/archive';
import type { PickedDocument } from '@/types/files';
import type { ImportSource } from '@/types/imports';
import type { Device } from '@/types/platform';
import { ExplainedError } from '@/utils/errors';
import { discard, throwKnownCause } from '../archive/workspace';
import type { Core } from '../core';
import { createPace, type ImportJob, nthStretch, type Pace } from './pace';
import { readCsv } from './readers/csv';
import { readGeoJson } from './readers/geojson';
import { readGpx } from './readers/gpx';
import { readKml } from './readers/kml';
import { leftOutNotice } from './readers/properties';
import {
  BackupFileError,
  checkRowCount,
  checkSize,
  UnknownFileError,
} from './refusals';

const OPENING = { start: 0, length: 200 };
const READABLE_IN_ZIP = /(?:^|\/)[^./][^/]*\.(?:kml|gpx|csv|(?:geo)?json)$/i;
const SPREADSHEET_IN_ZIP = /^(?:xl\/workbook\.|content\.xml$|Index\/Document)/;
const CODE_FENCE = /^```\w*|```\s*$/g;
const TEXT_FILE = /\.(?:[ct]sv|txt|kml|gpx|(?:geo)?json)$/i;

const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

function decode(bytes: Uint8Array, name: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw TEXT_FILE.test(name)
      ? new ExplainedError(
          'This file isn’t UTF-8 text. Save it again as UTF-8: in Excel, choose “CSV UTF-8”.',
        )
      : new UnknownFileError();
  }
}

/** Formats are told apart by content, because Google translates its file names. */
async function readText(
  { files }: Device,
  { uri, name }: Omit<PickedDocument, 'size'>,
  pace: Pace,
): Promise<ImportSource> {
  checkSize((await files.stat(uri))?.size ?? 0);
  const text = decode(await files.readBytes(uri), name).replace(CODE_FENCE, '');
  if (/^\s*(?:\/\/.*\s*)*(?:\{|\[\s*[[\]{"\d])/.test(text)) {
    return readGeoJson(text, pace);
  }
  if (!/^\s*</.test(text)) {
    return readCsv(text, name, pace);
  }
  const root = /<(?:\w+:)?(kml|gpx|Placemark)[\s>]/.exec(text)?.[1];
  if (!root) {
    throw new UnknownFileError();
  }
  return root === 'gpx' ? readGpx(text, pace) : readKml(text, pace);
}

const refuseDamagedZip = (device: Device) => async (error: unknown) => {
  await throwKnownCause(device, error);
  throw new ExplainedError(
    'This zip file is damaged, cut short or locked with a password. Download it again.',
  );
};

async function readablePaths(device: Device, uri: string) {
  const entries = await device.zip.list(uri).catch(refuseDamagedZip(device));
  if (entries.some(({ path }) => baseName(path) === JOURNAL_FILE)) {
    throw new BackupFileError();
  }
  if (entries.some(({ path }) => SPREADSHEET_IN_ZIP.test(path))) {
    throw new ExplainedError(
      'Spoonmark can’t open a workbook. Save the sheet as CSV and import that.',
    );
  }
  const readable = entries.filter(({ path }) => READABLE_IN_ZIP.test(path));
  checkSize(readable.reduce((sum, entry) => sum + entry.size, 0));
  if (!readable.length) {
    throw new UnknownFileError();
  }
  return readable.map(entry => entry.path);
}

/** A KMZ, or a whole Takeout or Mapstr download. */
async function readZip(
  device: Device,
  uri: string,
  pace: Pace,
): Promise<ImportSource> {
  const paths = await readablePaths(device, uri);
  const folder = `${device.files.cacheFolder}/import`;
  const sources: ImportSource[] = [];
  const unread: string[] = [];
  try {
    await device.zip
      .unpack(uri, folder, { only: paths })
      .catch(refuseDamagedZip(device));
    for (const [index, path] of paths.entries()) {
      const file = { uri: `${folder}/${path}`, name: baseName(path) };
      const share = nthStretch(pace, index, paths.length);
      const source = await readText(device, file, share).catch(error => {
        if (error instanceof UnknownFileError) {
          return null;
        }
        throw error instanceof ExplainedError
          ? new ExplainedError(`${file.name}: ${error.message}`)
          : error;
      });
      if (source?.sheet && paths.length === 1) {
        return source;
      }
      // Among other files, a table of unknown columns has no step at which to match them.
      if (source && !source.sheet) {
        sources.push(source);
      } else {
        unread.push(file.name);
      }
    }
  } finally {
    await discard(device, folder);
  }
  return {
    format: [...new Set(sources.map(source => source.format))].join(', '),
    rows: sources.flatMap(source => source.rows),
    notices: [
      ...new Set(sources.flatMap(source => source.notices)),
      ...leftOutNotice('Files', unread),
    ],
  };
}

/** Reads any file that Import takes, or refuses it with the reason. It changes nothing. */
export async function readImportFile(
  { device }: Core,
  file: PickedDocument,
  job: ImportJob = {},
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
