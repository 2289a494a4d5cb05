import { createFakeClock } from '../../dev/fakes/clock';
import { createCloudSpace } from '../../dev/fakes/cloud';
import { createNodeDriver } from '../../dev/node/sqlite';
import { createRandom } from '../../dev/random';
import { openPhone } from '../archive/support';
import { openTestCore } from '../support/core';
import { nameTowns } from '../support/towns';

class Killed extends Error {}

/** A device that can be killed before any statement of a transaction, and then starts again. */
async function openMortal(overrides) {
  const real = createNodeDriver();
  let countdown = Infinity;
  let isWriting = false;
  const execute = async (sql, params) => {
    if (countdown < 0 || (isWriting && --countdown < 0)) {
      throw new Killed();
    }
    isWriting =
      sql.startsWith('BEGIN') ||
      (isWriting && sql !== 'COMMIT' && sql !== 'ROLLBACK');
    return real.execute(sql, params);
  };
  const phone = {
    core: await openPhone({
      ...overrides,
      openDatabase: async () => ({ ...real, execute }),
    }),

    /** Gives false if the work did not live to finish. */
    async survives(statements, work) {
      countdown = statements;
      await work().catch(error => countdown < 0 || Promise.reject(error));
      const wasKilled = countdown < 0;
      countdown = Infinity;
      if (wasKilled) {
        await execute('ROLLBACK', []);
        phone.core = await openTestCore(phone.core.device);
      }
      await nameTowns(phone.core);
      return !wasKilled;
    },
  };
  return phone;
}

/** Two devices with one cloud and one clock, so that "later" means the same on both. */
export async function openTwoPhones(seed) {
  const random = createRandom(seed);
  const clock = createFakeClock();
  const shared = {
    clock,
    space: createCloudSpace(),
    newId: createRandom(-seed).uuid,
  };
  return {
    random,
    clock,
    phones: [await openMortal(shared), await openMortal(shared)],
  };
}
