import { createStore } from 'jotai/vanilla';
import { type Journal, openJournal } from '@/db/journal';
import { launchProgressAtom } from '@/store/atoms/launch';
import { networkAtom } from '@/store/atoms/network';
import type { Device } from '@/types/platform';
import { logged } from '@/utils/log';
import { upgradeFormat1Imports } from './import/format1';
import { loadPreferences } from './preferences';

/** The running app without its screens. Services take it as their first argument. */
export interface Core {
  device: Device;
  journal: Journal;
  store: ReturnType<typeof createStore>;
}

export async function openCore(
  device: Device,
  store = createStore(),
): Promise<Core> {
  const [network] = await Promise.all([
    device.network.current(),
    loadPreferences({ device, store }),
  ]);
  const journal = await openJournal(device, {
    onProgress: fraction =>
      store.set(launchProgressAtom, {
        doing: 'Updating your journal',
        fraction,
      }),
  });
  store.set(networkAtom, network);
  device.network.subscribe(state => store.set(networkAtom, state));
  const core = { device, journal, store };
  // A failure changes nothing, and the next launch tries again.
  await upgradeFormat1Imports(core).catch(logged('import.upgrade'));
  return core;
}
