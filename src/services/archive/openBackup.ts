import {
  JOURNAL_FILE,
  MAX_BACKUP_BYTES,
  MAX_JOURNAL_BYTES,
} from '@/constants/archive';
import {
  type JournalFile,
  parseJournalFile,
} from '@/rules/archive/journalFile';
import { isLink } from '@/rules/archive/references';
import { checkSize, damagedFile, foreignFile } from '@/rules/archive/refusals';
import {
  inspectZip,
  totalSize,
  type ZipContents,
} from '@/rules/archive/zipContents';
import type { Job } from '@/types/job';
import type { Device } from '@/types/platform';
import type { ZipEntry } from '@/types/zip';
import { checkpoint } from './job';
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

export interface Backup extends JournalFile {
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
      const file = await device.files.stat(unpackedUri(device, entry));
      if (file?.size !== entry.size) {
        throw new Error(`${entry.path} is not the size that the zip says`);
      }
    }
  } catch (error) {
    await throwKnownCause(device, error);
    throw damagedFile();
  }
}

async function readZip(device: Device, uri: string, signal?: AbortSignal) {
  const entries = await device.zip.list(uri).catch(() => {
    throw damagedFile();
  });
  const zip = { ...inspectZip(entries), uri };
  try {
    await unpack(device, zip, [zip.journal], { signal });
    return {
      zip,
      text: await device.files.readText(unpackedUri(device, zip.journal)),
    };
  } finally {
    await discard(device, restoreFolder(device));
  }
}

/** Goes by content, because mail and chat apps rename files. */
async function readBackup(device: Device, uri: string, signal?: AbortSignal) {
  const { files } = device;
  const size = (await files.stat(uri))?.size ?? 0;
  const opening = String.fromCharCode(
    ...(await files.readBytes(uri, { start: 0, length: OPENING_BYTES })),
  );
  if (opening.startsWith('PK')) {
    checkSize('This backup', size, MAX_BACKUP_BYTES);
    return readZip(device, uri, signal);
  }
  if (!opening.trimStart().startsWith('{')) {
    throw size ? foreignFile() : damagedFile();
  }
  checkSize(JOURNAL_FILE, size, MAX_JOURNAL_BYTES);
  return { zip: null, text: await files.readText(uri) };
}

/** Reads and checks an exported zip, or its bare JSON. It changes nothing. */
export async function openBackup(
  device: Device,
  uri: string,
  job: Job = {},
): Promise<Backup> {
  checkpoint(job, 'reading', 0);
  const { zip, text } = await readBackup(device, uri, job.signal);
  const { exportedAt, records } = parseJournalFile(text);
  return {
    zip,
    exportedAt,
    // Whatever a file says, restoring it deletes no entry, place, photo or tag.
    records: records.filter(record => !record.deleted || isLink(record)),
  };
}
