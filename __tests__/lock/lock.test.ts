import { createStore } from 'jotai/vanilla';
import { MINUTE } from '@/constants/time';
import { setLock, startLock, unlock } from '@/services/lock/lock';
import { countingOutings } from '@/services/lock/outings';
import { loadPreferences } from '@/services/preferences';
import { lockedAtom } from '@/store/atoms/lock';
import { createFakeClock } from '../../dev/fakes/clock';
import { createNodeDevice } from '../../dev/node/device';

const settle = () => new Promise(setImmediate);

/** As on Android, the camera and the prompt each send the app to the background. */
async function launch({
  android = true,
  locked = true,
  passcode = 'right',
} = {}) {
  const clock = createFakeClock();
  const phone = { passcode, minutesInCamera: 1, hidden: false, prompts: 0 };
  const host = createNodeDevice({
    clock,
    onBackground: listener => (phone.leave = listener),
    onForeground: listener => (phone.comeBack = listener),
    photoInput: {
      async takePhoto() {
        phone.leave();
        clock.advance(phone.minutesInCamera * MINUTE);
      },
    },
    lock: {
      promptsLeaveApp: android,
      hasPasscode: async () => phone.passcode !== 'none',
      hideInSwitcher: async hidden => (phone.hidden = hidden),
      async verify() {
        phone.prompts += 1;
        if (android) {
          phone.leave();
        }
        setImmediate(phone.comeBack);
        return phone.passcode === 'right';
      },
    },
  });
  if (locked) {
    await host.settings.setItem('preferences', '{"lockJournal":true}');
  }
  Object.assign(phone, { device: countingOutings(host), store: createStore() });
  phone.isLocked = () =>
    settle()
      .then(settle)
      .then(() => phone.store.get(lockedAtom));
  startLock(phone);
  await loadPreferences(phone);
  await phone.isLocked();
  return phone;
}

describe.each([true, false])('on Android: %s', android => {
  test('it is off until the owner turns it on, and only the owner can turn it off', async () => {
    const phone = await launch({ android, locked: false });
    phone.leave();
    phone.comeBack();
    expect([await phone.isLocked(), phone.hidden, phone.prompts]).toEqual([
      false,
      false,
      0,
    ]);

    await setLock(phone, true);
    expect([await phone.isLocked(), phone.hidden]).toEqual([false, true]);
    phone.passcode = 'wrong';
    await setLock(phone, false);
    expect(phone.hidden).toBe(true);
  });

  test('it asks once at launch and on return, and a refusal leaves it locked', async () => {
    const phone = await launch({ android, passcode: 'wrong' });
    expect([await phone.isLocked(), phone.prompts]).toEqual([true, 1]);
    phone.passcode = 'right';
    await unlock(phone);
    expect(await phone.isLocked()).toBe(false);

    phone.leave();
    expect(await phone.isLocked()).toBe(true);
    phone.comeBack();
    expect([await phone.isLocked(), phone.prompts]).toEqual([false, 3]);
  });
});

test('a device with no passcode is never locked out, and cannot turn the lock on', async () => {
  const phone = await launch({ passcode: 'none' });
  expect(await phone.isLocked()).toBe(false);
  await setLock(phone, false);
  await expect(setLock(phone, true)).rejects.toThrow('Set a passcode');
});

test.each([
  ['a minute in Android’s camera', true, 1, false],
  ['an hour in Android’s camera', true, 60, true],
  ['leaving the app from the iPhone’s camera', false, 1, true],
])('after %s', async (_trip, android, minutesInCamera, locked) => {
  const phone = await launch({ android });
  Object.assign(phone, { minutesInCamera, passcode: 'wrong' });
  await phone.device.photoInput.takePhoto();
  phone.comeBack();
  expect(await phone.isLocked()).toBe(locked);
});
