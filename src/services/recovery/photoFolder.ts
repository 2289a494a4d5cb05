import { readDeviceState, saveDeviceState } from '@/db/deviceState';
import { registerPhotoFiles } from '@/db/photos/photos';
import { strayPhotoIds, unsavedPhotoIds } from '@/db/photos/photoUse';
import type { Sql } from '@/db/sql';
import { hasRecords } from '@/db/sync/counts';
import { photoFileName, photoIdOfFile } from '@/rules/photos/photoFiles';
import type { FileSystem } from '@/types/files';
import type { RecoveryReport } from '@/types/recovery';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';

const STORAGE_KEY = 'launchId';

/** Notes every photo file as kept, so that none is swept and each is there when its entry returns. */
export async function keepPhotoFiles(db: Sql, files: FileSystem) {
  const unsaved = new Set(await unsavedPhotoIds(db));
  const ids = (await files.list(files.photoFolder)).flatMap(({ name }) => {
    const id = photoIdOfFile(name);
    return name === photoFileName(id) && !unsaved.has(id) ? id : [];
  });
  await registerPhotoFiles(db, ids);
}

async function launchIds({ device, journal }: Core) {
  const [settings, database] = await Promise.all([
    device.settings.getItem(STORAGE_KEY),
    readDeviceState(journal, 'launchId'),
  ]);
  return { settings, database, agree: !!database && settings === database };
}

/** Only then is a file that the database does not know a leftover, rather than someone's only copy. */
export const knowsPhotoFolder = async (core: Core): Promise<boolean> =>
  (await launchIds(core)).agree;

async function whatHappened(
  db: Sql,
  { settings, database }: { settings: string | null; database: string | null },
): Promise<RecoveryReport | null> {
  const hasStrays = (await strayPhotoIds(db)).length > 0;
  if ((hasStrays || (settings && !database)) && !(await hasRecords(db))) {
    return { cause: 'missing', seen: false };
  }
  // A database with no id is from format 1, whose few leftovers are no cause for alarm.
  return hasStrays ? { cause: 'strayPhotos', seen: !database } : null;
}

/** For launch. A database that is not the one of the last launch is new, or an older copy. */
export async function claimPhotoFolder(core: Core): Promise<void> {
  const { device, journal } = core;
  const earlier = await launchIds(core);
  const launchId = device.newId();
  await journal.write(async writer => {
    if (!earlier.agree) {
      await keepPhotoFiles(writer, device.files);
      const report = await whatHappened(writer, earlier);
      const standing = await readDeviceState(writer, 'recovery');
      if (report && (standing?.seen ?? true)) {
        await saveDeviceState(writer, 'recovery', report);
      }
    }
    await saveDeviceState(writer, 'launchId', launchId);
    await saveDeviceState(writer, 'clock', journal.steadyTime());
  });
  await device.settings.setItem(STORAGE_KEY, launchId);
  if (earlier.settings && !earlier.database) {
    await updatePreferences(core, { lastSyncAt: null });
  }
}

/** For when the database is thrown away on purpose, so that the next launch does not miss it. */
export const forgetLastLaunch = ({ device }: Core): Promise<void> =>
  device.settings.setItem(STORAGE_KEY, '');
