import { JOURNAL_FILE } from '@/constants/archive';
import type { ImportSource } from '@/types/imports';
import type { Device } from '@/types/platform';
import { ExplainedError } from '@/utils/errors';
import { nthStretch, type Pace } from '@/utils/pace';
import { discard, throwKnownCause } from '../../archive/workspace';
import { BackupFileError, checkSize, UnknownFileError } from '../refusals';
import { leftOutNotice } from './properties';
import { readText } from './text';

const READABLE_IN_ZIP = /(?:^|\/)[^./][^/]*\.(?:kml|gpx|csv|(?:geo)?json)$/i;
const SPREADSHEET_IN_ZIP = /^(?:xl\/workbook\.|content\.xml$|Index\/Document)/;

const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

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

async function readUnpacked(
  device: Device,
  folder: string,
  paths: string[],
  pace: Pace,
): Promise<ImportSource> {
  const sources: ImportSource[] = [];
  const unknown: string[] = [];
  const faults: string[] = [];
  for (const [index, path] of paths.entries()) {
    const file = { uri: `${folder}/${path}`, name: baseName(path) };
    try {
      const share = nthStretch(pace, index, paths.length);
      const source = await readText(device, file, share);
      if (paths.length === 1) {
        return source;
      }
      // Among other files, a table of unknown columns has no step at which to match them.
      if (source.sheet) {
        throw new UnknownFileError();
      }
      sources.push(source);
    } catch (error) {
      if (paths.length === 1 || !(error instanceof ExplainedError)) {
        throw error;
      }
      const { message } = error;
      if (error instanceof UnknownFileError) {
        unknown.push(file.name);
      } else {
        faults.push(`${file.name} is left out. ${message}`);
      }
    }
  }
  return {
    format: [...new Set(sources.map(source => source.format))].join(', '),
    rows: sources.flatMap(source => source.rows),
    notices: [
      ...faults,
      ...leftOutNotice('Files', unknown),
      ...new Set(sources.flatMap(source => source.notices)),
    ],
  };
}

/** A KMZ, or a whole Takeout or Mapstr download. */
export async function readZip(device: Device, uri: string, pace: Pace) {
  const paths = await readablePaths(device, uri);
  const folder = `${device.files.cacheFolder}/import`;
  try {
    await device.zip
      .unpack(uri, folder, { only: paths })
      .catch(refuseDamagedZip(device));
    return await readUnpacked(device, folder, paths, pace);
  } finally {
    await discard(device, folder);
  }
}
