import { appOn, expect } from './app';

export const expectSynced = app => expect(app.text(/^Synced$/)).toBeVisible();

export async function syncNow(app) {
  await app.tab('Settings');
  await app.button('Sync now').click();
  await expectSynced(app);
}

export async function openSecondDevice(context) {
  const second = appOn(await context.newPage(), 'second');
  await second.open();
  return second;
}
