import { arrivingFiles, isCameraAwaited } from '@/db/editor/drafts';
import { forgetPicks, picksWith, settlePicks } from '@/db/roll/picks';
import type { FileSystem } from '@/types/files';
import type { PickFate } from '@/types/roll';
import { logged } from '@/utils/log';
import type { Core } from '../core';

export const pickedFolder = (files: FileSystem): string =>
  `${files.cacheFolder}/picked`;

export const pickUri = ({ device }: Core, file: string): string =>
  `${pickedFolder(device.files)}/${file}`;

const withPreview = (file: string) => [file, `${file}.small.jpg`] as const;

/** The small copy that the model looks at, and that shows a photo while it is set aside. */
export const previewUri = (core: Core, file: string): string =>
  pickUri(core, withPreview(file)[1]);

/** Removes the picker's copies. The next launch clears any that are missed. */
export async function removePicked(core: Core, files: readonly string[]) {
  for (const file of files.flatMap(withPreview)) {
    await core.device.files
      .remove(pickUri(core, file))
      .catch(logged('roll.removePicked'));
  }
}

/** For launch: removes the originals, positions and all, that a killed app left and no roll needs. */
export async function clearStalePicks(core: Core): Promise<void> {
  const { files, photoInput } = core.device;
  if (photoInput.abandonedShot && !(await isCameraAwaited(core.journal))) {
    await photoInput.abandonedShot();
  }
  const names = (await files.list(pickedFolder(files))).map(file => file.name);
  if (names.length) {
    const waiting = new Set([
      ...(await picksWith(core.journal, 'waiting')),
      ...(await picksWith(core.journal, 'aside')).flatMap(withPreview),
      ...(await arrivingFiles(core.journal)),
    ]);
    await removePicked(
      core,
      names.filter(name => !waiting.has(name)),
    );
  }
}

/** The copies go even when the write fails, since they may be what has filled the disk. */
export async function leaveOut(
  core: Core,
  files: readonly string[],
  fate: PickFate,
  from?: PickFate,
): Promise<void> {
  if (files.length) {
    await core.journal
      .write(writer => settlePicks(writer, files, fate, from))
      .finally(() => removePicked(core, files));
  }
}

/** The dishes that are already made stay. */
export const stopPicks = async (core: Core) =>
  leaveOut(core, await picksWith(core.journal, 'waiting'), 'cancelled');

/** Makes photos that were set aside wait again, this time to be taken as food. */
export const bringBackPicks = (core: Core, files: readonly string[]) =>
  core.journal.write(async writer => {
    await forgetPicks(writer);
    await settlePicks(writer, files, 'waiting', 'aside');
  });
