import { createStore } from 'jotai/vanilla';
import { format1Imports } from '@/db/import/format1';
import { type Journal, openJournal } from '@/db/journal';
import { launchProgressAtom } from '@/store/atoms/launch';
import { networkAtom } from '@/store/atoms/network';
import type { Device } from '@/types/platform';
import { logged } from '@/utils/log';
import { loadPreferences } from './preferences';

/** The running app without its screens. Services take it as their first argument. */
export interface Core {
  device: Device;
  journal: Journal;
  store: ReturnType<typeof createStore>;
}

async function upgradeImports(core: Core) {
  if ((await format1Imports(core.journal)).length) {
    const { upgradeFormat1Imports } = await import('./import/format1');
    await upgradeFormat1Imports(core);
  }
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
  await upgradeImports(core).catch(logged('import.upgrade'));
  return core;
}
