import { totalSize } from '@/rules/archive/zipContents';
import { photoFileName } from '@/rules/photos/photoFiles';
import type { Job } from '@/types/job';
import type { Device } from '@/types/platform';
import { checkpoint, stageOf } from './job';
import { requireSpace } from './workspace';

export async function sourcesIn({ files }: Device, folder: string) {
  const found = await files.list(folder);
  return found.map(file => ({ ...file, uri: `${folder}/${file.name}` }));
}

/** The files of those of these photos that are on the device. */
export async function photoSources(device: Device, ids: readonly string[]) {
  const wanted = new Set(ids.map(photoFileName));
  const stored = await sourcesIn(device, device.files.photoFolder);
  return stored.filter(file => wanted.has(file.name));
}

/** Lists the zip afterwards, so that none is shared that is incomplete. Gives its size. */
export async function packZip(
  device: Device,
  uri: string,
  sources: readonly { uri: string; size: number }[],
  job: Job,
): Promise<number> {
  const size = totalSize(sources);
  await requireSpace(device, size);
  checkpoint(job, 'packing', 0);
  const uris = sources.map(source => source.uri);
  await device.zip.pack(uri, uris, stageOf(job, 'packing'));
  if (totalSize(await device.zip.list(uri)) !== size) {
    throw new Error('The zip is incomplete');
  }
  checkpoint(job, 'packing', 1);
  return size;
}
