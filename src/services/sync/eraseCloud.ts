import { rememberSigns } from '@/db/sync/signs';
import { type SignKind, signKindOf, signName } from '@/rules/sync/fileNames';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { Cloud, CloudFile } from '@/types/cloud';
import type { Job } from '@/types/job';
import type { Core } from '../core';
import { checkAccount, reachAccount, signInIfNeeded } from './account';
import { chooseSync, explainAs, startAfresh } from './controls';
import { forgetLeftover, leftoverIn, noteLeftover } from './leftovers';
import { fetchAllPhotos } from './photos/fetchAll';
import { chosenCloud, cloudFiles, runnerOf } from './runner';
import { problemOf } from './syncError';

export interface CloudErasure {
  /** The one in use, unless this names one that the journal has left. */
  cloud?: Cloud;
  /** Skips fetching the photos that this device lacks. */
  withoutPhotos?: boolean;
}

/** Null when the cloud is too full to take even an empty file. */
export async function putUpSign(
  core: Core,
  cloud: Cloud,
  kind: SignKind,
): Promise<CloudFile | null> {
  const name = signName(kind, core.device.newId());
  await rememberSigns(core.journal, [{ name, answered: kind === 'erased' }]);
  try {
    return await cloudFiles(core, cloud).batches.write(name, '');
  } catch (error) {
    if (problemOf(error) === 'cloudFull') {
      return null;
    }
    throw error;
  }
}

async function emptyCloud(core: Core, cloud: Cloud, job: Job) {
  const { batches, photos } = cloudFiles(core, cloud);
  // First, or another device would mend the first few files to go.
  const sign = await putUpSign(core, cloud, 'erased');
  const removed = new Set<string>();
  const stays = ({ id, name }: CloudFile) =>
    removed.has(id) || name === sign?.name || signKindOf(name) === 'moved';
  const remaining = async () =>
    [
      ...(await batches.list()).map(file => ({ file, from: batches })),
      ...(await photos.list()).map(file => ({ file, from: photos })),
    ].filter(({ file }) => !stays(file));

  // Listings lag, so it goes on until one shows nothing new.
  for (let left = await remaining(); left.length; left = await remaining()) {
    const total = removed.size + left.length;
    for (const { file, from } of left) {
      await from.remove(file.id);
      job.onProgress?.(removed.add(file.id).size / total);
    }
  }
  if (!sign) {
    await putUpSign(core, cloud, 'erased');
  }
}

/** What an erasure that stopped early has left behind. */
export function erasureOutcome(core: Core, cloud = chosenCloud(core)): string {
  if (leftoverIn(core, cloud.kind)?.reason !== 'partlyErased') {
    const isOff = !core.store.get(preferencesAtom).syncEnabled;
    return `nothing was erased${isOff && cloud === chosenCloud(core) ? '. Sync is off' : ''}`;
  }
  return cloud === chosenCloud(core)
    ? 'the cloud copy is not fully erased. Sync is off'
    : 'the old copy is not fully erased';
}

/**
 * Deletes the journal from a cloud, and turns sync off if that is the one in use.
 * Nothing changes until the cloud has answered and given this device the photos that it lacks.
 */
export function eraseCloudCopy(
  core: Core,
  job: Job = {},
  { cloud = chosenCloud(core), withoutPhotos }: CloudErasure = {},
): Promise<void> {
  async function erase() {
    await signInIfNeeded(core, cloud);
    const leftover = leftoverIn(core, cloud.kind);
    const account = await (leftover
      ? reachAccount(core, cloud, leftover.account)
      : checkAccount(core));
    await cloudFiles(core, cloud).batches.list();
    if (!withoutPhotos) {
      await fetchAllPhotos(core, cloud, job);
    }
    job.onProgress?.(0);
    if (cloud === chosenCloud(core)) {
      await chooseSync(core, false);
      await startAfresh(core);
    }
    await noteLeftover(core, {
      cloud: cloud.kind,
      account,
      reason: 'partlyErased',
    });
    await emptyCloud(core, cloud, job);
    await forgetLeftover(core, cloud.kind);
  }
  return runnerOf(core)
    .errand(erase, job.signal)
    .catch(error => explainAs(cloud, erasureOutcome(core, cloud))(error));
}
