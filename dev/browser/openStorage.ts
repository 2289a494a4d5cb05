import { takeErrand } from '../settings';
import { serveDeviceFiles } from './files';
import { createBrowserDriver } from './sqlite';
import { claimStorage, wipeStorage } from './storage';

/** It imports none of the app, so that SQLite can start while that loads. */
export async function openStorage() {
  await Promise.all([claimStorage(), serveDeviceFiles()]);
  const errand = takeErrand();
  if (errand?.kind === 'reset') {
    await wipeStorage();
  }
  return { errand, driver: createBrowserDriver() };
}

export type OpenStorage = Awaited<ReturnType<typeof openStorage>>;
