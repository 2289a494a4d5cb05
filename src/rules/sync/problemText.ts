import type { Cloud } from '@/types/cloud';
import type { SyncProblem } from '@/types/sync';

/** Why sync has stopped, and what to do about it. */
export function describeProblem(
  problem: SyncProblem,
  { name, signIn }: Pick<Cloud, 'name' | 'signIn'>,
): { title: string; advice: string } {
  switch (problem) {
    case 'offline':
      return {
        title: 'You are offline',
        advice: 'Changes are saved here and will sync when you reconnect.',
      };
    case 'signedOut':
      return {
        title: `Not signed in to ${name}`,
        advice: signIn
          ? 'Sign in to keep a private copy of your journal and have it on your other devices.'
          : `Sign in to ${name} in this device’s Settings, and allow Spoonmark to use ${name} Drive.`,
      };
    case 'cloudFull':
      return {
        title: `${name} is full`,
        advice: `Free some space in ${name}. Until then, new changes stay on this device.`,
      };
    case 'deviceFull':
      return {
        title: 'This device is out of storage',
        advice: 'Free some space, then sync again.',
      };
    case 'updateNeeded':
      return {
        title: 'Update Spoonmark',
        advice:
          'Another device syncs with a newer version. Sync is paused until you update this one.',
      };
    case 'unavailable':
      return {
        title: `${name} is not answering`,
        advice: 'Your changes are safe on this device.',
      };
    case 'waiting':
      return {
        title: `Waiting for ${name}`,
        advice: 'Some files are still on their way. There is nothing to do.',
      };
    case 'accountChanged':
      return {
        title: `The ${name} account has changed`,
        advice:
          'This journal was synced with another account. Nothing has been sent to this one.',
      };
    case 'cloudEmptied':
      return {
        title: `Your journal is no longer in ${name}`,
        advice:
          'The cloud copy was erased. Nothing has been deleted from this device.',
      };
  }
}
