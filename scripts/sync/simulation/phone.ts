import { openCore } from '@/services/core';
import type { AnyRecord } from '@/types/records';
import { createNodeDevice } from '../../../dev/node/device';
import type { Database } from './database';
import { createConsentWatch } from './erasing';
import { createMemoryFiles } from './memoryFiles';
import { createPower } from './power';
import { createUnreliableCloud } from './unreliableCloud';
import type { World } from './world';

/** The real app on a simulated phone. The database and `contents` are all that outlives a crash. */
export async function startPhone(
  world: World,
  database: Database,
  contents = new Map<string, Uint8Array>(),
) {
  const power = createPower(database.abandonTransaction);
  const { files, images } = createMemoryFiles(contents, power);
  const quirks = { clockError: 0, duringRequest: async () => {} };
  const consent = createConsentWatch(world);
  const { cloud, upload, dropUploads } = createUnreliableCloud(
    world,
    files,
    power,
    consent,
    () => quirks.duringRequest(),
    () =>
      database.query('SELECT 1 FROM sync_signs WHERE NOT answered').length > 0,
  );
  const device = createNodeDevice({
    files,
    images,
    cloud,
    clock: {
      now: () => world.time + quirks.clockError,
      uptime: () => world.time,
      utcOffsetAt: () => 0,
    },
    newId: world.random.uuid,
    openDatabase: async () => ({
      async execute(sql, params) {
        power.step();
        return database.query(sql, params);
      },
      async close() {},
    }),
  });

  return {
    core: await openCore(device),
    offlineUntil: 0,
    database,
    contents,
    power,
    quirks,
    consent,
    upload,
    dropUploads,
    records: () =>
      database
        .query<{ body: string }>('SELECT body FROM records ORDER BY id, type')
        .map(row => JSON.parse(row.body) as AnyRecord),
  };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

export const backUp = ({ database, contents }: Phone) => ({
  image: database.image(),
  contents: new Map(contents),
});

export type Backup = ReturnType<typeof backUp>;
