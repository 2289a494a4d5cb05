import { takeErrand } from '../settings';
import { serveDeviceFiles } from './files';
import { type BrowserDriver, createBrowserDriver } from './sqlite';
import { claimStorage, wipeStorage } from './storage';

// Before the first launch there is no table to ask.
export const isEmpty = (driver: BrowserDriver) =>
  driver.execute('SELECT 1 FROM records LIMIT 1', []).then(
    rows => !rows.length,
    () => true,
  );

/** It imports none of the app, so that SQLite can start while that loads. */
export async function openStorage() {
  let driver = createBrowserDriver();
  await Promise.all([claimStorage(), serveDeviceFiles()]);
  const errand = takeErrand();
  if (errand?.kind === 'reset') {
    driver.end();
    await wipeStorage();
    driver = createBrowserDriver();
  }
  return { errand, driver, wasEmpty: !errand && isEmpty(driver) };
}

export type OpenStorage = Awaited<ReturnType<typeof openStorage>>;
