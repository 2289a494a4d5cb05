import { MEGABYTE } from '@/constants/archive';
import { sizeLabel } from '@/rules/archive/refusals';
import type { Device } from '@/types/platform';
import { ExplainedError, isDiskFull } from '@/utils/errors';
import { logged } from '@/utils/log';

type Host = Pick<Device, 'files'>;

/** Left free so that the journal can still save. */
const SPARE_BYTES = 20 * MEGABYTE;

export const exportFolder = ({ files }: Host) => `${files.cacheFolder}/export`;
export const restoreFolder = ({ files }: Host) =>
  `${files.cacheFolder}/restore`;

/**
 * Removes the last export and what an interrupted restore left. It belongs at
 * launch: Android reports a share as done before the other app has read the file.
 */
export async function clearArchiveFiles(device: Host): Promise<void> {
  const { files } = device;
  // The picker's copy of a backup, and thumbnails on their way, lie loose in the cache.
  for (const { name } of await files.list(files.cacheFolder)) {
    await files.remove(`${files.cacheFolder}/${name}`);
  }
  await files.remove(exportFolder(device));
  await files.remove(restoreFolder(device));
}

export async function requireSpace({ files }: Host, bytes: number) {
  const lacking = bytes + SPARE_BYTES - (await files.freeBytes());
  if (lacking > 0) {
    throw new ExplainedError(
      `This device is out of storage. Free about ${sizeLabel(lacking)} and try again.`,
    );
  }
}

/**
 * Throws when a failure's cause is known. Native zip and image errors often do not
 * say that the disk is full, so this also looks.
 */
export async function throwKnownCause(device: Host, error: unknown) {
  if (isDiskFull(error) || error instanceof ExplainedError) {
    throw error;
  }
  await requireSpace(device, 0);
}

/** Tidying must not hide the outcome of the work, and the next launch tries again. */
export const discard = ({ files }: Host, uri: string): Promise<void> =>
  files.remove(uri).catch(logged('cache.remove'));

/** Removes the picker's copy of a file, and never the user's own. */
export async function discardPicked(device: Host, uri: string): Promise<void> {
  if (uri.startsWith(`${device.files.cacheFolder}/`)) {
    await discard(device, uri);
  }
}
