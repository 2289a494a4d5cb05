import { signOut, turnSyncOn, uploadJournal } from '@/services/sync/controls';
import { syncNow } from '@/services/sync/engine';
import { eraseCloudCopy } from '@/services/sync/eraseCloud';
import { chosenCloud } from '@/services/sync/runner';
import { switchCloud } from '@/services/sync/switchCloud';
import { createCloudSpace, createFakeCloud } from '../../dev/fakes/cloud';
import { logDish } from '../support/core';
import {
  dishesOn,
  namesIn,
  openDevice,
  openPair,
  photoBytes,
  preferencesOn,
  problemOn,
  requestsOfSync,
  syncInTurn,
  syncWithoutPhotos,
  takePhoto,
  textIn,
} from './devices';

/** An iPhone and an iPad on iCloud. The iPhone lacks the iPad's photo, and its latest entry. */
async function openAppleDevices() {
  const { a: phone, b: pad, space: icloud, clock } = await openPair();
  const drive = createCloudSpace('google');
  for (const { device } of [phone, pad]) {
    const google = createFakeCloud(device.files, drive);
    device.cloud.kind = 'icloud';
    device.secondCloud = Object.assign(google, {
      behaviour: 'signedOut',
      signIn: async () => (google.behaviour = 'normal'),
      signOut: async () => (google.behaviour = 'signedOut'),
    });
  }
  const photo = await takePhoto(pad);
  await logDish(pad, { photos: [photo] });
  await syncNow(pad);
  await syncWithoutPhotos(phone);
  phone.device.network.set({ online: true, wifi: true });
  await logDish(pad, { dishName: 'Udon' });
  await syncNow(pad);
  const android = await openDevice(drive, { clock });
  return { phone, pad, android, icloud, drive, photo };
}

async function move(core, kind, options) {
  const to = kind === 'drive' ? core.device.secondCloud : core.device.cloud;
  const obstacle = await switchCloud(core, to, {}, options);
  await syncNow(core);
  return obstacle;
}

test('switching takes everything along, so that an Android phone gets it', async () => {
  const { phone, pad, android, photo } = await openAppleDevices();
  await logDish(android, { dishName: 'Pho' });
  await syncNow(android);
  await move(phone, 'drive');
  await syncNow(android);

  expect(await dishesOn(android)).toEqual(['Bifana', 'Pho', 'Udon']);
  expect(await dishesOn(phone)).toEqual(['Bifana', 'Pho', 'Udon']);
  expect(await photoBytes(android, photo.id)).toEqual(
    await photoBytes(pad, photo.id),
  );
});

test('a device left behind stops, and brings its changes when it follows', async () => {
  const { phone, pad, icloud } = await openAppleDevices();
  await move(phone, 'drive');
  await logDish(pad, { dishName: 'Pho' });
  await syncNow(pad);
  expect(problemOn(pad)).toBe('moved');
  expect(textIn(icloud)).not.toContain('Pho');

  await move(pad, 'drive');
  await syncNow(phone);
  expect(await dishesOn(phone)).toEqual(['Bifana', 'Pho', 'Udon']);
  expect([problemOn(pad), preferencesOn(pad).leftovers]).toEqual([null, []]);
});

test('a device that stays is not asked again', async () => {
  const { phone, pad, icloud } = await openAppleDevices();
  await move(phone, 'drive');
  await syncNow(pad);
  await uploadJournal(pad);
  await logDish(pad, { dishName: 'Pho' });
  await syncNow(pad);

  expect(problemOn(pad)).toBeNull();
  expect(textIn(icloud)).toContain('Pho');
});

test('erasing the old copy leaves sync on, and the sign that says where the journal went', async () => {
  const { phone, pad, icloud, drive } = await openAppleDevices();
  await move(phone, 'drive');
  const inDrive = namesIn(drive);
  expect(preferencesOn(phone).leftovers).toMatchObject([
    { cloud: 'icloud', reason: 'moved' },
  ]);
  await eraseCloudCopy(phone, {}, { cloud: phone.device.cloud });
  await syncInTurn(phone, pad);

  expect(namesIn(icloud).map(name => name.split('-')[0])).toEqual([
    'moved',
    'erased',
  ]);
  expect(namesIn(drive)).toEqual(inDrive);
  expect(preferencesOn(phone)).toMatchObject({
    syncEnabled: true,
    leftovers: [],
  });
  expect([problemOn(phone), problemOn(pad)]).toEqual([null, 'moved']);
});

test('switching back lets the device that was left behind carry on', async () => {
  const { phone, pad, android } = await openAppleDevices();
  await move(phone, 'drive');
  await syncNow(pad);
  await logDish(phone, { dishName: 'Pho' });
  await move(phone, 'icloud');
  await syncInTurn(pad, android);

  expect([phone, pad, android].map(problemOn)).toEqual([null, null, 'moved']);
  expect(await dishesOn(pad)).toEqual(['Bifana', 'Pho', 'Udon']);
  expect(preferencesOn(phone).leftovers).toMatchObject([{ cloud: 'drive' }]);
});

test('following old news does not send the journal round in circles', async () => {
  const { phone, pad } = await openAppleDevices();
  await move(phone, 'drive');
  await syncNow(pad);
  await move(phone, 'icloud');
  await move(pad, 'drive');
  await syncNow(phone);
  expect([phone, pad].map(problemOn)).toEqual([null, 'moved']);

  await move(pad, 'icloud');
  await syncNow(phone);
  expect([phone, pad].map(problemOn)).toEqual([null, null]);
});

test('declining to sign in changes nothing', async () => {
  const { phone, icloud } = await openAppleDevices();
  const before = namesIn(icloud);
  phone.device.secondCloud.signIn = async () => {};

  await expect(move(phone, 'drive')).rejects.toThrow(
    'You are not signed in to Google Drive, so your journal has not moved.',
  );
  expect([chosenCloud(phone).kind, namesIn(icloud)]).toEqual([
    'icloud',
    before,
  ]);
});

test('a cloud that cannot give its photos is left only on the user’s word, and is not offered for erasing', async () => {
  const { phone } = await openAppleDevices();
  phone.device.cloud.photos.read = async () => false;
  expect(await move(phone, 'drive')).toBe('waiting');
  expect(chosenCloud(phone).kind).toBe('icloud');

  expect(await move(phone, 'drive', { anyway: true })).toBeNull();
  expect(preferencesOn(phone)).toMatchObject({ cloud: 'drive', leftovers: [] });
});

test('signing out stops sync, and another account then has to be agreed to', async () => {
  const { phone, drive } = await openAppleDevices();
  await move(phone, 'drive');
  await signOut(phone);
  expect([
    preferencesOn(phone).syncEnabled,
    await requestsOfSync(phone),
  ]).toEqual([false, 0]);
  await turnSyncOn(phone);
  expect(problemOn(phone)).toBe('signedOut');

  drive.accountId = 'someone-else';
  await phone.device.secondCloud.signIn();
  await syncNow(phone);
  expect(problemOn(phone)).toBe('accountChanged');
});

test('a cloud that was left is signed in to for erasing its old copy, and then signed out of', async () => {
  const { phone, drive } = await openAppleDevices();
  const google = phone.device.secondCloud;
  await move(phone, 'drive');
  await move(phone, 'icloud');
  await google.signOut();
  await eraseCloudCopy(phone, {}, { cloud: google });

  expect([textIn(drive), await google.account(null)]).toEqual([
    expect.stringMatching(/^\s*$/),
    null,
  ]);
});
