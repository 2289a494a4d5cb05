import { arrivingFiles } from '@/db/drafts';
import { addPicks, settlePicks, waitingPicks } from '@/db/roll';
import type { FileSystem } from '@/types/files';
import type { PickFate } from '@/types/roll';
import type { Core } from '../core';
import { discardSkipped } from './finish';

export const pickedFolder = (files: FileSystem): string =>
  `${files.cacheFolder}/picked`;

export const pickUri = ({ device }: Core, file: string): string =>
  `${pickedFolder(device.files)}/${file}`;

/** Removes the picker's copies. The next launch clears any that are missed. */
export async function removePicked(core: Core, files: readonly string[]) {
  for (const file of files) {
    await core.device.files.remove(pickUri(core, file)).catch(() => undefined);
  }
}

/** For launch: removes the originals, positions and all, that a killed app left and no roll needs. */
export async function clearStalePicks(core: Core): Promise<void> {
  const { files } = core.device;
  const names = (await files.list(pickedFolder(files))).map(file => file.name);
  if (names.length) {
    const waiting = new Set([
      ...(await waitingPicks(core.journal)),
      ...(await arrivingFiles(core.journal)),
    ]);
    await removePicked(
      core,
      names.filter(name => !waiting.has(name)),
    );
  }
}

/** Notes what was picked before any of it is read, so that the work outlives the app. */
export async function queuePicks(core: Core, uris: readonly string[]) {
  const files = uris.map(uri => uri.replace(pickUri(core, ''), ''));
  try {
    // Otherwise a skipped photo that is picked again would count as known.
    await discardSkipped(core);
    await core.journal.write(writer => addPicks(writer, files));
  } catch (error) {
    await removePicked(core, files);
    throw error;
  }
}

/** The copies go even when the write fails, since they may be what has filled the disk. */
export async function leaveOut(
  core: Core,
  files: readonly string[],
  fate: PickFate,
): Promise<void> {
  if (files.length) {
    await core.journal
      .write(writer => settlePicks(writer, files, fate))
      .finally(() => removePicked(core, files));
  }
}

/** The meals that are already made stay. */
export const cancelPicks = async (core: Core) =>
  leaveOut(core, await waitingPicks(core.journal), 'cancelled');
