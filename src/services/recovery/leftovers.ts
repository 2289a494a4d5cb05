import { readDeviceState, saveDeviceState } from '@/db/deviceState';
import { forgetPhotoFiles, strayPhotoIds } from '@/db/photos/photoUse';
import { countEntries, unmendedEntries } from '@/db/recovery';
import { totalSize } from '@/rules/archive/zipContents';
import type { Job } from '@/types/job';
import type { RecoveryStanding } from '@/types/recovery';
import { packZip, photoSources } from '../archive/packZip';
import { exportFolder } from '../archive/workspace';
import type { Core } from '../core';
import { removeUnusedPhotos } from '../photos/sweep';

const MOST_TO_CHECK = 20;
const ABOUT_THE_PHOTOS =
  'Spoonmark kept these photos when it lost the entries that they belonged to.\n';

/** Null when nothing has gone wrong with this device's journal. */
export async function recoveryStanding({
  journal,
  device: { files },
}: Core): Promise<RecoveryStanding | null> {
  const report = await readDeviceState(journal, 'recovery');
  return (
    report && {
      report,
      entries: await countEntries(journal),
      toCheck:
        report.cause === 'damaged'
          ? await unmendedEntries(journal, report.partialIds, MOST_TO_CHECK)
          : [],
      strayPhotos: (await strayPhotoIds(journal)).length,
      damagedBytes: totalSize(await files.list(files.damagedFolder)),
    }
  );
}

export const markReportSeen = ({ journal }: Core) =>
  journal.write(async writer => {
    const report = await readDeviceState(writer, 'recovery');
    await saveDeviceState(
      writer,
      'recovery',
      report && { ...report, seen: true },
    );
  });

/** Gives the zip. */
export async function zipStrayPhotos({ journal, device }: Core, job: Job) {
  const folder = exportFolder(device);
  const about = `${folder}/About.txt`;
  await device.files.remove(folder);
  await device.files.writeText(about, ABOUT_THE_PHOTOS);
  const photos = await photoSources(device, await strayPhotoIds(journal));
  const uri = `${folder}/Spoonmark-photos.zip`;
  await packZip(
    device,
    uri,
    [{ uri: about, size: ABOUT_THE_PHOTOS.length }, ...photos],
    job,
  );
  return uri;
}

export async function deleteStrayPhotos(core: Core): Promise<void> {
  const ids = await core.journal.write(async writer => {
    const strays = await strayPhotoIds(writer);
    await forgetPhotoFiles(writer, strays);
    return strays;
  });
  await removeUnusedPhotos(core, ids);
}

export async function deleteDamagedFiles({ device, journal }: Core) {
  await device.files.remove(device.files.damagedFolder);
  journal.announce('device_state');
}
