import { JOURNAL_FILE, MAX_PHOTO_BYTES } from '@/constants/archive';
import type { ZipEntry } from '@/types/zip';
import { ExplainedError } from '@/utils/errors';
import { photoFileName, photoIdOfFile } from '../photos/photoFiles';
import { checkSize, foreignFile, quoted } from './refusals';

const LEADS_OUTSIDE = /^(?:[/\\]|[a-z]:)|(?:^|[/\\])\.\.(?:[/\\]|$)|\0/i;

export interface ZipContents {
  journal: ZipEntry;
  /** By photo id. */
  photos: Map<string, ZipEntry>;
  /** Of all its files, unpacked. */
  size: number;
}

export const totalSize = (files: readonly { size: number }[]): number =>
  files.reduce((sum, file) => sum + file.size, 0);

/** Unzipping a backup and zipping it again puts it in a folder, so any folder will do. */
function findJournal(entries: readonly ZipEntry[]): ZipEntry {
  const [journal, another] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${JOURNAL_FILE}`),
  );
  if (!journal) {
    throw foreignFile();
  }
  if (another) {
    throw new ExplainedError(
      'This zip holds more than one journal. Restore them one at a time.',
    );
  }
  return journal;
}

/** Finds a backup's parts in a zip's listing, and refuses what is unsafe to unpack. */
export function inspectZip(entries: readonly ZipEntry[]): ZipContents {
  const stray = entries.find(entry => LEADS_OUTSIDE.test(entry.path));
  if (stray) {
    throw new ExplainedError(
      `This zip is not safe to open: the file name ${quoted(stray.path)} leads outside its folder.`,
    );
  }
  const journal = findJournal(entries);
  if (entries.some(entry => entry.isEncrypted)) {
    throw new ExplainedError(
      'This zip has a password. Zip its files again without one.',
    );
  }
  const folder = journal.path.slice(0, -JOURNAL_FILE.length);
  const photos = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const id = photoIdOfFile(entry.path.slice(folder.length));
    if (entry.path === folder + photoFileName(id)) {
      checkSize(`The photo ${quoted(entry.path)}`, entry.size, MAX_PHOTO_BYTES);
      photos.set(id, entry);
    }
  }
  return { journal, photos, size: totalSize(entries) };
}
