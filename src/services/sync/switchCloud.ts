import { readCursor } from '@/db/sync/cursor';
import { rememberSigns } from '@/db/sync/signs';
import { readSyncState } from '@/db/sync/state';
import { signKindOf } from '@/rules/sync/fileNames';
import { syncStatusAtom } from '@/store/atoms/sync';
import type { Cloud } from '@/types/cloud';
import type { Job } from '@/types/job';
import type { SyncProblem } from '@/types/sync';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { checkAccount, reachAccount, signInIfNeeded } from './account';
import { chooseSync, explainAs, startAfresh } from './controls';
import { syncNow } from './engine';
import { putUpSign } from './eraseCloud';
import { forgetLeftover, leftoverIn, noteLeftover } from './leftovers';
import { fetchAllPhotos } from './photos/fetchAll';
import { readCloud } from './pull';
import { chosenCloud, cloudFiles, reportStatus, runnerOf } from './runner';
import { asProblem, SyncError } from './syncError';

/** Signs in if need be, and gives the signs there that say that the journal has left. */
async function reachDestination(core: Core, cloud: Cloud) {
  await signInIfNeeded(core, cloud);
  await reachAccount(core, cloud, null);
  const files = await cloudFiles(core, cloud).batches.list();
  return files.filter(({ name }) => signKindOf(name) === 'moved');
}

/** Takes all that the cloud in use has, and tells the other devices, unless one of them has. */
async function leaveCloud(
  core: Core,
  job: Job,
  isFollowing: boolean,
): Promise<null> {
  const cloud = chosenCloud(core);
  const account = await checkAccount(core);
  const problem = await readCloud(core, await readCursor(core.journal)).then(
    ({ complete }) => (complete ? null : ('waiting' as const)),
    asProblem('sync.leave'),
  );
  if (problem && problem !== 'moved' && problem !== 'cloudEmptied') {
    throw new SyncError(problem);
  }
  await fetchAllPhotos(core, cloud, job);
  if (isFollowing || problem === 'moved') {
    return null;
  }
  if (!(await putUpSign(core, cloud, 'moved'))) {
    throw new SyncError('cloudFull');
  }
  if (problem !== 'cloudEmptied' && (await readCursor(core.journal)).length) {
    await noteLeftover(core, { cloud: cloud.kind, account, reason: 'moved' });
  }
  return null;
}

/**
 * Moves the journal to another cloud, and starts the upload. When the cloud in use cannot be left
 * in good order, nothing changes and the reason is given, unless the user says to go `anyway`.
 */
export async function switchCloud(
  core: Core,
  to: Cloud,
  job: Job = {},
  { anyway = false } = {},
): Promise<SyncProblem | null> {
  const { journal, store } = core;
  const isFollowing = store.get(syncStatusAtom).problem === 'moved';

  async function move() {
    const from = chosenCloud(core).kind;
    const signs = await reachDestination(core, to);
    // The journal is coming back. A device that only follows may itself be behind the news.
    for (const { id, name } of isFollowing ? [] : signs) {
      await cloudFiles(core, to).batches.remove(id);
      await rememberSigns(journal, [{ name, answered: true }]);
    }
    const hasSynced = (await readSyncState(journal)).account !== null;
    const obstacle =
      hasSynced && !anyway
        ? await leaveCloud(core, job, isFollowing).catch(
            asProblem('sync.leave'),
          )
        : null;
    if (!obstacle) {
      await updatePreferences(core, { cloud: to.kind });
      await startAfresh(core);
      await forgetLeftover(core, to.kind);
      if (!leftoverIn(core, from)) {
        await forgetLeftover(core, from);
      }
      await chooseSync(core, true);
      reportStatus(core, { account: null });
      void syncNow(core);
    }
    return obstacle;
  }
  return runnerOf(core)
    .errand(move, job.signal)
    .catch(explainAs(to, 'your journal has not moved'));
}
