import type { DeviceLock } from '@/types/platform';
import { pause } from '@/utils/async';
import { readSettings } from '../settings';
import { showHostNotice } from './notices';

const GLANCE = 700;

/** The "Face or passcode" control gives the answer. Leaving the browser tab is leaving the app. */
export const browserLock: DeviceLock = {
  promptsLeaveApp: true,
  hasPasscode: async () => readSettings().passcode !== 'none',
  async verify(reason) {
    const hide = showHostNotice(`The device checks your face: ${reason}`, {
      stay: true,
    });
    await pause(GLANCE);
    hide();
    return readSettings().passcode === 'right';
  },
  async hideInSwitcher() {},
};
