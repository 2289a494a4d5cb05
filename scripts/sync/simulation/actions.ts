import { hasQueuedChanges } from '@/db/sync/outbox';
import { openCore } from '@/services/core';
import { purgeExpired } from '@/services/purge';
import { uploadJournal } from '@/services/sync/controls';
import { syncNow } from '@/services/sync/engine';
import { syncQuestionAtom, syncStatusAtom } from '@/store/atoms/sync';
import { checkPlaces, checkSynced, observe } from './checks';
import { checkNothingDamaged } from './cutReplies';
import { EDITS } from './edits';
import type { Phone } from './phone';
import { Crash } from './power';
import type { World } from './world';

/** Picks by weight, and logs the choice. */
export function choose<T>(
  { random, log }: World,
  choices: Record<string, readonly [number, T]>,
): T {
  const all = Object.entries(choices);
  let point = random.below(all.reduce((sum, [, [weight]]) => sum + weight, 0));
  for (const [name, [weight, choice]] of all) {
    point -= weight;
    if (point < 0) {
      log.push(name);
      return choice;
    }
  }
  throw new Error('There is nothing to choose from');
}

export const edit = (world: World, phone: Phone) =>
  observe(world, phone, () => choose(world, EDITS)(phone, world.random));

export const purge = (world: World, phone: Phone) =>
  observe(world, phone, () => purgeExpired(phone.core));

/** Syncs, saying yes if the app asks before uploading. True when nothing is left to do. */
export async function sync(world: World, phone: Phone): Promise<boolean> {
  const { core } = phone;
  if (world.time < phone.offlineUntil) {
    return false;
  }
  await syncNow(core);
  if (core.store.get(syncQuestionAtom)) {
    phone.consent.agreed();
    await uploadJournal(core);
  }
  const { problem } = core.store.get(syncStatusAtom);
  world.log.push(`(${problem ?? 'synced'})`);
  const synced = !problem && !(await hasQueuedChanges(core.journal));
  if (problem === 'fault' && !phone.power.isDead()) {
    world.faults.push({ kind: 'false alarm', detail: 'Sync met a bug' });
  }
  checkNothingDamaged(world, phone);
  checkPlaces(world, phone);
  if (synced) {
    checkSynced(world, phone);
  }
  phone.upload();
  return synced;
}

/** Runs `action`, which may be cut short at any step, and then starts the app again. */
export async function mayCrash(
  { random, faultRate, log }: World,
  phone: Phone,
  action: () => unknown,
) {
  const { power, core } = phone;
  if (random.chance(faultRate)) {
    power.failAfter(random.below(random.pick([30, 150])));
  }
  try {
    await action();
  } catch (error) {
    if (!(error instanceof Crash)) {
      throw error;
    }
  }
  const crashed = power.isDead();
  power.failAfter(Infinity);
  if (crashed) {
    log.push('(crash)');
    phone.consent.crashed();
    phone.core = await openCore(core.device);
  }
}
