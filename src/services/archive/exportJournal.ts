import { countDrafts } from '@/db/editor/drafts';
import { localDay, mealTimeAt } from '@/rules/meals/mealTime';
import type { ExportedJournal } from '@/types/archive';
import type { Job } from '@/types/job';
import type { Core } from '../core';
import { fetchMissingPhotos } from '../sync/photos/fetchAll';
import { checkpoint } from './job';
import { packZip, photoSources, sourcesIn } from './packZip';
import { discard, exportFolder, throwKnownCause } from './workspace';
import { writeTextFiles } from './writeTextFiles';

/** Makes one zip of the whole journal in the cache, in place of the last one. */
export async function exportJournal(
  core: Core,
  job: Job = {},
): Promise<ExportedJournal> {
  const { device } = core;
  const today = localDay(
    mealTimeAt(device.clock.now(), device.clock.utcOffsetAt),
  );
  const name = `Spoonmark-${today}.zip`;
  const folder = exportFolder(device);
  const textFolder = `${folder}/text`;
  const uri = `${folder}/${name}`;
  try {
    checkpoint(job, 'writing', 0);
    await device.files.remove(folder);
    await fetchMissingPhotos(core, job);
    const { photoIds, ...counts } = await writeTextFiles(core, textFolder, job);
    const photos = await photoSources(device, photoIds);
    const texts = await sourcesIn(device, textFolder);
    const size = await packZip(device, uri, [...texts, ...photos], job);
    await discard(device, textFolder);
    return {
      ...counts,
      uri,
      name,
      size,
      photos: photos.length,
      photosLeftOut: photoIds.length - photos.length,
      draftsLeftOut: await countDrafts(core.journal),
    };
  } catch (error) {
    await throwKnownCause(device, error).finally(() => discard(device, folder));
    throw error;
  }
}
