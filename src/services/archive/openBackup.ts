import { damagedFile, foreignFile } from '@/rules/archive/refusals';
import {
  inspectZip,
  totalSize,
  type ZipContents,
} from '@/rules/archive/zipContents';
import type { Job } from '@/types/job';
import type { Device } from '@/types/platform';
import type { ZipEntry } from '@/types/zip';
import { stopIfCancelled } from '@/utils/async';
import { partOfJob } from '@/utils/pace';
import type { Core } from '../core';
import { checkReferences, splitIntoPages } from './backupPages';
import { checkpoint, stageOf } from './job';
import {
  discard,
  requireSpace,
  restoreFolder,
  throwKnownCause,
} from './workspace';

const OPENING_BYTES = 256;

// The phones' library compares every file with every path asked for, so it is asked for few or for all.
const MOST_PATHS_TO_PICK = 32;

interface BackupZip extends ZipContents {
  uri: string;
}

export interface Backup {
  exportedAt: number;
  /** Its records, as files in the cache: see backupPages.ts. */
  pages: string[];
  /** Null for a bare journal.json. */
  zip: BackupZip | null;
}

export const unpackedUri = (device: Device, entry: ZipEntry): string =>
  `${restoreFolder(device)}/unpacked/${entry.path}`;

/** Leaves each wanted file whole at its `unpackedUri`, or throws the reason why not. */
export async function unpack(
  device: Device,
  zip: BackupZip,
  wanted: readonly ZipEntry[],
  job: Job,
): Promise<void> {
  const only =
    wanted.length <= MOST_PATHS_TO_PICK
      ? wanted.map(entry => entry.path)
      : undefined;
  await requireSpace(device, only ? totalSize(wanted) : zip.size);
  try {
    const folder = `${restoreFolder(device)}/unpacked`;
    await device.zip.unpack(zip.uri, folder, { ...job, only });
    // The limits were checked against the sizes that the zip claims.
    for (const entry of wanted) {
      stopIfCancelled(job.signal);
      const file = await device.files.stat(unpackedUri(device, entry));
      if (file?.size !== entry.size) {
        throw new Error(`${entry.path} is not the size that the zip says`);
      }
    }
  } catch (error) {
    stopIfCancelled(job.signal);
    await throwKnownCause(device, error);
    throw damagedFile(error);
  }
}

/** Goes by content, because mail and chat apps rename files. */
async function findJournalFile(device: Device, uri: string, job: Job) {
  const opening = new TextDecoder().decode(
    await device.files.readBytes(uri, { start: 0, length: OPENING_BYTES }),
  );
  if (opening.trimStart().startsWith('{')) {
    return { zip: null, uri };
  }
  if (!opening.startsWith('PK')) {
    throw opening ? foreignFile() : damagedFile();
  }
  const entries = await device.zip.list(uri).catch(error => {
    throw damagedFile(error);
  });
  const zip = { ...inspectZip(entries), uri };
  await unpack(device, zip, [zip.journal], stageOf(job, 'reading'));
  return { zip, uri: unpackedUri(device, zip.journal) };
}

export const closeBackup = (device: Device): Promise<void> =>
  discard(device, restoreFolder(device));

/** Reads and checks an exported zip, or its bare JSON. It changes nothing but the cache, which holds one backup at a time. */
export async function openBackup(
  { device, journal }: Core,
  pickedUri: string,
  job: Job = {},
): Promise<Backup> {
  const { files } = device;
  try {
    checkpoint(job, 'reading', 0);
    const { zip, uri } = await findJournalFile(
      device,
      pickedUri,
      partOfJob(job, 0, 0.1),
    );
    const backup = await splitIntoPages(files, uri, partOfJob(job, 0.1, 0.7));
    if (zip) {
      await discard(device, uri);
    }
    await checkReferences(journal, files, backup.pages, partOfJob(job, 0.7, 1));
    return { ...backup, zip };
  } catch (error) {
    await closeBackup(device);
    throw error;
  }
}
