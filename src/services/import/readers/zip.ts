import { JOURNAL_FILE } from '@/constants/archive';
import { MAX_IMPORT_BYTES } from '@/constants/imports';
import type { ImportSource } from '@/types/imports';
import type { Device } from '@/types/platform';
import type { ZipEntry } from '@/types/zip';
import { ExplainedError } from '@/utils/errors';
import { discard, throwKnownCause } from '../../archive/workspace';
import { nthStretch } from '@/utils/pace';
import {
  BackupFileError,
  checkSize,
  TooMuchError,
  UnknownFileError,
} from '../refusals';
import { joinedSources, leftOutNotice, type SourceFile } from './source';
import { isWorkbookPart, readWorkbook, WORKBOOK } from './workbook';

type Read = (file: SourceFile) => Promise<ImportSource>;

const TEXT = /^[^.].*\.(?:kml|gpx|[ct]sv|(?:geo)?json)$/i;
/** Notion wraps its zip in another, and Takeout holds each of My Maps as a KMZ. */
const ARCHIVE = /^[^.~].*\.(?:zip|kmz|xlsx)$/i;
const MOST_LAYERS = 2;
const OTHER_WORKBOOK = /^(?:xl\/workbook\.bin|content\.xml$|Index\/Document)/;

const baseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);

const refuseDamagedZip = (device: Device) => async (error: unknown) => {
  await throwKnownCause(device, error);
  throw new ExplainedError(
    'This zip file is damaged, cut short or locked with a password. Download it again.',
  );
};

function readableEntries(entries: ZipEntry[]): ZipEntry[] {
  if (entries.some(({ path }) => baseName(path) === JOURNAL_FILE)) {
    throw new BackupFileError();
  }
  if (entries.some(({ path }) => OTHER_WORKBOOK.test(path))) {
    throw new ExplainedError(
      'Spoonmark can’t open this kind of workbook. Save it as Excel (.xlsx) or as CSV, and import that.',
    );
  }
  const paths = new Set(entries.map(entry => entry.path));
  const readable = entries.filter(
    ({ path }) =>
      [TEXT, ARCHIVE].some(kind => kind.test(baseName(path))) &&
      !path.split('/').includes('..') &&
      // Notion writes a database twice: as its view shows it, and whole.
      !paths.has(`${path.slice(0, -'.csv'.length)}_all.csv`),
  );
  if (!readable.length) {
    throw new UnknownFileError();
  }
  return readable;
}

/** A file that cannot be read is named, and the others go on. */
async function readEach(files: SourceFile[], read: Read) {
  const sources: ImportSource[] = [];
  const unknown: string[] = [];
  const faults: string[] = [];
  for (const [index, file] of files.entries()) {
    try {
      const pace = nthStretch(file.pace, index, files.length);
      sources.push(await read({ ...file, pace }));
    } catch (error) {
      const isItsOwn =
        error instanceof ExplainedError && !(error instanceof TooMuchError);
      if (files.length === 1 || !isItsOwn) {
        throw error;
      }
      if (error instanceof UnknownFileError) {
        unknown.push(file.name);
      } else {
        faults.push(`${file.name} is left out. ${error.message}`);
      }
    }
  }
  const notices = [...faults, ...leftOutNotice('Files', unknown)];
  return joinedSources([{ notices }, ...sources]);
}

/** A workbook, a KMZ, or any download that holds files which `read` takes. */
export async function readZip(file: SourceFile, read: Read) {
  const { device, uri } = file;
  const { depth, total } = file.unpacking ?? { depth: 0, total: { bytes: 0 } };
  if (depth === MOST_LAYERS) {
    throw new UnknownFileError();
  }
  const entries = await device.zip.list(uri).catch(refuseDamagedZip(device));
  const isWorkbook = entries.some(({ path }) => path === WORKBOOK);
  const readable = isWorkbook
    ? entries.filter(({ path }) => isWorkbookPart(path))
    : readableEntries(entries);
  // A large archive among other files is more likely photos than places.
  const isBulky = ({ path, size }: ZipEntry) =>
    readable.length > 1 && ARCHIVE.test(path) && size > MAX_IMPORT_BYTES / 2;
  const wanted = readable.filter(entry => !isBulky(entry));
  wanted.forEach(entry => (total.bytes += entry.size));
  checkSize(total.bytes);

  const paths = wanted.map(entry => entry.path);
  const folder = `${device.files.cacheFolder}/import${'/.inner'.repeat(depth)}`;
  const fileAt = (path: string): SourceFile => ({
    ...file,
    uri: `${folder}/${path}`,
    name: baseName(path),
    unpacking: { depth: depth + 1, total },
  });
  try {
    await device.zip
      .unpack(uri, folder, { only: paths })
      .catch(refuseDamagedZip(device));
    const source = isWorkbook
      ? await readWorkbook(new Map(paths.map(path => [path, fileAt(path)])))
      : await readEach(paths.map(fileAt), read);
    const bulky = readable.filter(isBulky).map(({ path }) => baseName(path));
    const notices = leftOutNotice('Large files', bulky);
    return joinedSources([source, { notices }]);
  } finally {
    await discard(device, folder);
  }
}
