import { logText, withLogLine } from '@/rules/problemLog';
import { problemLogAtom } from '@/store/atoms/problemLog';
import type { KeptLogLine } from '@/types/log';
import type { Unsubscribe } from '@/types/platform';
import { latestOnly } from '@/utils/async';
import { logged, onLogged } from '@/utils/log';
import { version } from '../../package.json';
import type { Core } from './core';

type Host = Pick<Core, 'device' | 'store'>;

const STORAGE_KEY = 'problemLog';

async function loadLog({ device, store }: Host) {
  const saved = await device.settings.getItem(STORAGE_KEY);
  store.set(problemLogAtom, JSON.parse(saved ?? '[]') as KeptLogLine[]);
}

/** Keeps what is logged beside the settings, so that the log works when the database does not. */
export function startProblemLog(host: Host): Unsubscribe {
  const { device, store } = host;
  const loaded = loadLog(host).catch(logged('log.load'));
  const save = latestOnly(async () => {
    const text = JSON.stringify(store.get(problemLogAtom));
    // Logging this failure would never end. The lines stay in memory for the next save.
    await Promise.allSettled([device.settings.setItem(STORAGE_KEY, text)]);
  });
  return onLogged(async line => {
    await loaded;
    store.set(problemLogAtom, kept =>
      withLogLine(kept, line, device.clock.now()),
    );
    save();
  });
}

export async function shareProblemLog({ device, store }: Host): Promise<void> {
  const uri = `${device.files.cacheFolder}/Spoonmark-log.txt`;
  const heading = `Spoonmark ${version}`;
  await device.files.writeText(
    uri,
    logText(heading, store.get(problemLogAtom)),
  );
  await device.documents.share(uri, 'text/plain');
}
