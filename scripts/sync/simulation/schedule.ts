import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { forgetSyncState } from '@/db/sync/state';
import { createCloudSpace } from '../../../dev/fakes/cloud';
import { choose, edit, mayCrash, purge, sync } from './actions';
import { checkOutcome } from './checks';
import { type Database, openDatabase } from './database';
import { erasePhone } from './erasePhone';
import { eraseCloud, noteEmptied } from './erasing';
import { upgradeFromFormatOne } from './formatOne';
import { backUp, type Backup, type Phone, startPhone } from './phone';
import { createWorld, type World } from './world';

const LENGTHS = [20, 30, 40, 60];
const MAX_SETTLING_ROUNDS = 12;
const CLOCK_ERRORS = [0, MINUTE, -HOUR, 40 * DAY, 365 * DAY, -365 * DAY];

/** Emptied and used again by each schedule. */
const databases: Database[] = [];

async function newPhone(world: World, index: number) {
  const database = (databases[index] ??= openDatabase());
  database.empty();
  const phone = await startPhone(world, database);
  await phone.core.journal.write(forgetSyncState);
  return phone;
}

/** Plays one random life of three phones. Gives them all, with any that were replaced. */
async function live(world: World): Promise<Phone[]> {
  const { random } = world;
  const inUse = await Promise.all([0, 1, 2].map(n => newPhone(world, n)));
  const all = [...inUse];
  const uploadFromOldPhone = random.chance(0.4)
    ? await upgradeFromFormatOne(world, inUse)
    : () => {};
  let backup: Backup | undefined;
  /** Phones as they were when erased, with the app's word that the cloud had everything. */
  const entrusted: Backup[] = [];

  async function restore({ image, contents }: Backup) {
    const copy = await startPhone(
      world,
      openDatabase(image),
      new Map(contents),
    );
    all.push(copy);
    return copy;
  }

  /** What only the cloud has is rightly lost with it, so those phones are restored into a drawer first. */
  async function withoutTheCloud(loseIt: () => unknown) {
    for (const erased of entrusted.splice(0)) {
      await restore(erased);
    }
    await loseIt();
  }

  function emptyCloud(accountId: string) {
    world.space = Object.assign(createCloudSpace(random.uuid()), { accountId });
    world.removed = [];
    all.forEach(phone => phone.dropUploads());
    noteEmptied(all);
  }

  async function editAndSync(phone: Phone, times: number) {
    for (let count = 0; count < times; count++) {
      await edit(world, phone);
      await sync(world, phone);
    }
  }

  async function syncAllAtOnce() {
    const syncs = inUse.map(phone => sync(world, phone));
    await Promise.allSettled(syncs);
    await Promise.all(syncs);
  }

  /** The phone that it replaces goes into a drawer until the end. */
  async function clone(phone: Phone) {
    const copy = await restore(backup ?? backUp(phone));
    inUse[random.below(inUse.length)] = copy;
  }

  const erase = (phone: Phone) =>
    erasePhone(world, phone, async warned =>
      warned ? restore(backUp(phone)) : entrusted.push(backUp(phone)),
    );

  async function wait(phone: Phone) {
    world.time += random.pick([2, 31, 45]) * DAY;
    await purge(world, phone);
  }

  const events: Record<string, [number, (phone: Phone) => unknown]> = {
    edit: [50, phone => edit(world, phone)],
    sync: [50, phone => sync(world, phone)],
    allSync: [15, syncAllAtOnce],
    editAndSync: [20, phone => editAndSync(phone, 1)],
    busyDay: [1, phone => editAndSync(phone, 24)],
    purge: [16, phone => purge(world, phone)],
    wait: [16, wait],
    skew: [6, phone => (phone.quirks.clockError = random.pick(CLOCK_ERRORS))],
    goOffline: [3, phone => (phone.offlineUntil = world.time + 90 * DAY)],
    loseUploads: [2, phone => phone.dropUploads()],
    backUp: [2, phone => (backup = backUp(phone))],
    clone: [2, clone],
    oldPhoneUploads: [4, uploadFromOldPhone],
    wipeCloud: [
      2,
      () => withoutTheCloud(() => emptyCloud(world.space.accountId)),
    ],
    eraseCloud: [
      3,
      phone => withoutTheCloud(() => eraseCloud(world, phone, all)),
    ],
    erasePhone: [4, erase],
    changeAccount: [1, () => withoutTheCloud(() => emptyCloud(random.uuid()))],
  };

  for (const end = random.pick(LENGTHS); world.step < end; world.step++) {
    const phone = random.pick(inUse);
    world.time += random.pick([0, 5 * SECOND, HOUR]);
    world.log.push(`\nphone ${all.indexOf(phone)}:`);
    let edited = false;
    phone.quirks.duringRequest = async () => {
      if (!edited) {
        edited = true;
        await edit(world, phone);
      }
    };
    await mayCrash(world, phone, () => choose(world, events)(phone));
    world.takenBack = [];
  }
  // Release 1.0 also sends again what the cloud has lost.
  uploadFromOldPhone();
  return all;
}

/** With faults at an end, the phones must reach a round in which nothing more happens. */
async function settle(world: World, phones: readonly Phone[]) {
  const cloudFiles = () => [...world.space.files.keys()].join();
  world.faultRate = 0;
  phones.forEach(phone => (phone.offlineUntil = 0));
  for (let round = 0; round < MAX_SETTLING_ROUNDS; round++) {
    const before = cloudFiles();
    let quiet = true;
    world.time += DAY;
    world.log.push('\nsettling:');
    for (const phone of phones) {
      quiet = (await sync(world, phone)) && quiet;
      world.takenBack = [];
    }
    if (quiet && cloudFiles() === before) {
      return;
    }
  }
  world.faults.push({ kind: 'divergence', detail: 'Sync never goes idle' });
}

export async function runSchedule(seed: number): Promise<World> {
  const world = createWorld(seed);
  const phones = await live(world);
  await settle(world, phones);
  const newcomer = await newPhone(world, 3);
  await settle(world, [newcomer]);
  await checkOutcome(world, [newcomer, ...phones]);
  phones
    .filter(({ database }) => !databases.includes(database))
    .forEach(({ database }) => database.close());
  return world;
}
