import { clearArchiveFiles } from '@/services/archive/workspace';
import { sweepOrphanPhotos } from '@/services/photos/sweep';
import { claimPhotoFolder } from '@/services/recovery/photoFolder';
import { clearStalePicks } from '@/services/roll/picks';
import { createFakeClock } from '../../dev/fakes/clock';
import { createCloudSpace, createFakeCloud } from '../../dev/fakes/cloud';
import { createNodeDevice } from '../../dev/node/device';
import { createNodeFiles } from '../../dev/node/files';
import { createNodeDriver } from '../../dev/node/sqlite';
import { createRandom } from '../../dev/random';
import { newFolder } from '../archive/support';
import { openTestCore } from '../support/core';
import { nameTowns } from '../support/towns';

/** Later than any file's date, so that each launch's sweep finds all files old enough. */
const FIRST_DAY = Date.UTC(2090, 3, 3, 12);

async function launch(device) {
  const core = await openTestCore(device);
  await claimPhotoFolder(core);
  await clearArchiveFiles(device);
  await clearStalePicks(core);
  await sweepOrphanPhotos(core);
  return core;
}

/** A device that can be killed before any write to its database, files, settings or cloud, and then starts again. */
async function openMortal({ space, ...shared }) {
  let countdown = Infinity;
  let isWriting = false;
  /** Once it is dead, nothing can tidy up either. */
  function spend(writes) {
    countdown -= writes;
    if (countdown < 0) {
      throw new Error('Killed');
    }
  }
  function mortal(adapter, ...verbs) {
    for (const verb of verbs) {
      const write = adapter[verb];
      adapter[verb] = async (...args) => {
        spend(1);
        return write(...args);
      };
    }
    return adapter;
  }

  const sqlite = createNodeDriver();
  async function execute(sql, params) {
    spend(Number(isWriting));
    isWriting =
      sql.startsWith('BEGIN') ||
      (isWriting && sql !== 'COMMIT' && sql !== 'ROLLBACK');
    return sqlite.execute(sql, params);
  }
  const files = mortal(
    createNodeFiles(newFolder()),
    ...['writeBytes', 'writeText', 'appendText', 'move', 'copy', 'remove'],
  );
  const device = createNodeDevice({
    ...shared,
    files,
    cloud: createFakeCloud(files, space),
    openDatabase: async () => ({ ...sqlite, execute }),
  });
  mortal(device.settings, 'setItem');
  mortal(device.cloud.batches, 'write', 'remove');
  mortal(device.cloud.photos, 'write', 'remove');

  const phone = {
    core: await launch(device),

    /** Gives false if the work did not live to finish. */
    async survives(writes, work) {
      countdown = writes;
      await work().catch(error => countdown < 0 || Promise.reject(error));
      const wasKilled = countdown < 0;
      countdown = Infinity;
      if (wasKilled) {
        await (isWriting && execute('ROLLBACK', []));
        phone.core = await launch(device);
      }
      await nameTowns(phone.core);
      return !wasKilled;
    },
  };
  return phone;
}

/** One cloud and one clock, so that "later" means the same on every device. */
export function createWorld(seed) {
  const clock = createFakeClock(FIRST_DAY);
  const shared = {
    clock,
    space: createCloudSpace(),
    newId: createRandom(-seed).uuid,
  };
  return {
    random: createRandom(seed),
    clock,
    openPhone: () => openMortal(shared),
  };
}
