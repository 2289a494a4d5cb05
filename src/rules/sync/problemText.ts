import type { Cloud } from '@/types/cloud';
import type { SyncProblem } from '@/types/sync';
import { CLOUD_NAMES, otherKind } from './clouds';

/** Why sync has stopped, and what to do about it. */
export function describeProblem(
  problem: SyncProblem,
  { kind, signIn }: Pick<Cloud, 'kind' | 'signIn'>,
): { title: string; advice: string } {
  const name = CLOUD_NAMES[kind];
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
    case 'fault':
      return {
        title: 'Sync went wrong on this device',
        advice:
          'Your changes are still here. If it keeps happening, export the problem log in Settings and send it with a report.',
      };
    case 'waiting':
      return {
        title: `Waiting for ${name}`,
        advice: 'Some files are still on their way. There is nothing to do.',
      };
    case 'missing':
      return {
        title: `${name} is not showing your journal`,
        advice:
          'This can pass in a few minutes. Nothing is sent meanwhile, and nothing is deleted from this device.',
      };
    case 'accountChanged':
      return {
        title: `The ${name} account has changed`,
        advice:
          'This journal was synced with another account. Nothing has been sent to this one.',
      };
    case 'cloudEmptied':
      return {
        title: `The copy in ${name} was erased`,
        advice:
          'This device still has its journal, and sends nothing until you say so.',
      };
    case 'moved':
      return {
        title: `Your journal has moved to ${CLOUD_NAMES[otherKind(kind)]}`,
        advice: `Another of your devices has left ${name}. Changes stay on this one until you choose.`,
      };
  }
}

/** "You are offline, so nothing was erased." */
export function problemAndOutcome(
  problem: SyncProblem,
  cloud: Pick<Cloud, 'kind' | 'signIn'>,
  outcome: string,
): string {
  const name = CLOUD_NAMES[cloud.kind];
  const sentences: Partial<Record<SyncProblem, string>> = {
    signedOut: `You are not signed in to ${name}`,
    updateNeeded: 'Spoonmark needs an update',
    waiting: `${name} is still moving files`,
  };
  const cause = sentences[problem] ?? describeProblem(problem, cloud).title;
  return `${cause}, so ${outcome}.`;
}
