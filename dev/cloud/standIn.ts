/** What the Drive stand-in and its clients agree on, beyond Drive's own API. */
export const STAND_IN_PATH = '/drive-stand-in';
export const WIPE_PATH = '/wipe';
export const CONDITION_HEADER = 'X-Stand-In-Condition';

/** `throttled` refuses, and `cut` cuts short, the first try at each request. */
export type CloudCondition =
  'normal' | 'slow' | 'throttled' | 'cut' | 'hanging' | 'full' | 'signedOut';

/** A token is the account's name, so no sign-in is needed. */
export const tokenFor = (account: string): string =>
  encodeURIComponent(account);
