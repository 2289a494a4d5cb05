import { openJournal } from '@/db/journal';
import { isDamaged, isFileDamaged, usualPageSize } from '@/db/recovery';
import { launchProgressAtom, repairFailureAtom } from '@/store/atoms/launch';
import type { Device, Unsubscribe } from '@/types/platform';
import { latestOnly } from '@/utils/async';
import { errorCode } from '@/utils/errors';
import { logError, logged, onLogged } from '@/utils/log';
import { createPace } from '@/utils/pace';
import { type Core, openCore } from '../core';
import { syncNow } from '../sync/engine';
import { runnerOf } from '../sync/runner';
import { openDamagedFile } from './damagedFile';
import { claimPhotoFolder, keepPhotoFiles } from './photoFolder';
import { salvage } from './salvage';

type Host = Pick<Core, 'device' | 'store'>;

/** A file keeps this ending until it has been salvaged, so a killed app goes on at the next launch. */
const UNREAD = '.unread';
const SIGN_OF_DAMAGE = /databaseDamaged|diskError|SyntaxError/;

const setAside = ({ files, newId, moveDatabase }: Device) =>
  moveDatabase(`${files.damagedFolder}/${newId()}.sqlite${UNREAD}`);

const showProgress = ({ store }: Host, fraction: number) =>
  store.set(launchProgressAtom, shown =>
    shown && Math.abs(fraction - shown.fraction) < 0.01
      ? shown
      : { doing: 'Repairing your journal', fraction },
  );

async function salvageSetAside(host: Host) {
  const { files } = host.device;
  const setAsideFiles = await files.list(files.damagedFolder);
  for (const { name } of setAsideFiles.filter(file =>
    file.name.endsWith(UNREAD),
  )) {
    const uri = `${files.damagedFolder}/${name}`;
    const pace = createPace({ onProgress: share => showProgress(host, share) });
    showProgress(host, 0);
    const journal = await openJournal(host.device);
    await journal
      .write(async writer => {
        const pageSize = await usualPageSize(writer);
        await salvage(
          writer,
          await openDamagedFile(files, uri, pageSize),
          pace,
        );
        await keepPhotoFiles(writer, files);
      })
      .finally(journal.close);
    await files.move(uri, uri.slice(0, -UNREAD.length));
  }
}

/** Opens the journal, repairing it first if it is too damaged to open. */
export async function openRepaired(host: Host): Promise<Core> {
  const open = () =>
    salvageSetAside(host).then(() => openCore(host.device, host.store));
  try {
    return await open();
  } catch (error) {
    if (
      !SIGN_OF_DAMAGE.test(`${errorCode(error)} ${error}`) ||
      !(await isFileDamaged(host.device))
    ) {
      throw error;
    }
    logError('journal.open', error);
    await setAside(host.device);
    return await open();
  } finally {
    host.store.set(launchProgressAtom, null);
  }
}

/** The app cannot go on without a journal, so a failure waits for the user to try again. */
async function untilItWorks({ store }: Host, step: () => Promise<void>) {
  for (;;) {
    try {
      return await step();
    } catch (error) {
      logError('journal.repair', error);
      await new Promise<void>(retry =>
        store.set(repairFailureAtom, { error, retry }),
      );
      store.set(repairFailureAtom, null);
    }
  }
}

/** Changes the file under the running app, so that an open editor keeps what is typed in it. */
export async function repairIfDamaged(core: Core): Promise<void> {
  const { device, journal, store } = core;
  if (await isDamaged(journal)) {
    showProgress(core, 0);
    await runnerOf(core)
      .errand(() =>
        journal.reopen(async () => {
          await untilItWorks(core, () => setAside(device));
          await untilItWorks(core, () => salvageSetAside(core));
        }),
      )
      .finally(() => store.set(launchProgressAtom, null));
    await claimPhotoFolder(core);
    void syncNow(core);
  }
}

/** Every failure is logged, so whichever part of the app meets damage, this hears of it. */
export function watchForDamage(core: Core): Unsubscribe {
  const check = latestOnly(() =>
    repairIfDamaged(core).catch(logged('journal.check')),
  );
  return onLogged(({ event, causes }) => {
    if (!event.startsWith('journal.') && SIGN_OF_DAMAGE.test(causes.join())) {
      check();
    }
  });
}
