import type { KeyValueStore } from '@/types/platform';
import { DEVICE_NAME, readSettings } from '../settings';
import { showHostNotice } from './notices';

const PREFIX = `${DEVICE_NAME}/`;

export const browserSettings: KeyValueStore = {
  getItem: async key => localStorage.getItem(PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
};

/** The database can have one owner, so a second tab waits for the first to close. */
export function claimStorage(): Promise<void> {
  let hide = () => {};
  const timer = setTimeout(() => {
    hide = showHostNotice(
      'This preview is open in another tab. Close that tab to carry on here.',
      {
        stay: true,
      },
    );
  }, 1000);
  return new Promise(resolve => {
    void navigator.locks.request(DEVICE_NAME, () => {
      clearTimeout(timer);
      hide();
      resolve();
      return new Promise(() => {});
    });
  });
}

export async function wipeStorage(): Promise<void> {
  Object.keys(localStorage)
    .filter(key => key.startsWith(PREFIX))
    .forEach(key => localStorage.removeItem(key));
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle(DEVICE_NAME, { create: true });
  // Granted once the last page's database worker has let go of its files.
  await navigator.locks.request(`${PREFIX}database`, () =>
    root.removeEntry(DEVICE_NAME, { recursive: true }),
  );
}

export function failIfDiskFull(): void {
  if (readSettings().diskFull) {
    throw new Error('ENOSPC: no space left on device');
  }
}
