import { countDrafts } from '@/db/drafts';
import { inspectZip, totalSize } from '@/rules/archive/zipContents';
import { localDay, mealTimeAt } from '@/rules/mealTime';
import { photoFileName } from '@/rules/photoFiles';
import type { ExportedJournal } from '@/types/archive';
import type { FileInfo } from '@/types/files';
import type { Job } from '@/types/job';
import type { Device } from '@/types/platform';
import type { Core } from '../core';
import { fetchMissingPhotos } from '../sync/photos/fetchAll';
import { checkpoint, stageOf } from './job';
import {
  discard,
  exportFolder,
  requireSpace,
  throwKnownCause,
} from './workspace';
import { writeTextFiles } from './writeTextFiles';

type Source = FileInfo & { uri: string };

async function sourcesIn({ files }: Device, folder: string): Promise<Source[]> {
  const found = await files.list(folder);
  return found.map(file => ({ ...file, uri: `${folder}/${file.name}` }));
}

/** Lists the zip afterwards as a restore would, so that none is shared that cannot be read back. */
async function pack(device: Device, uri: string, sources: Source[], job: Job) {
  const size = totalSize(sources);
  await requireSpace(device, size);
  checkpoint(job, 'packing', 0);
  const uris = sources.map(source => source.uri);
  await device.zip.pack(uri, uris, stageOf(job, 'packing'));
  if (inspectZip(await device.zip.list(uri)).size !== size) {
    throw new Error('The zip is incomplete');
  }
  checkpoint(job, 'packing', 1);
  return size;
}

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
    const wanted = new Set(photoIds.map(photoFileName));
    const stored = await sourcesIn(device, device.files.photoFolder);
    const photos = stored.filter(file => wanted.has(file.name));
    const texts = await sourcesIn(device, textFolder);
    const size = await pack(device, uri, [...texts, ...photos], job);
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
