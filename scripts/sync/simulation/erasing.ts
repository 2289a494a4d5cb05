import { chooseSync } from '@/services/sync/controls';
import { eraseCloudCopy } from '@/services/sync/eraseCloud';
import { forgetLeftover } from '@/services/sync/leftovers';
import type { CloudFile } from '@/types/cloud';
import { ExplainedError } from '@/utils/errors';
import type { Phone } from './phone';
import type { World } from './world';

const isSign = (name: string) => name.startsWith('erased-');

const hasSynced = ({ database }: Phone) =>
  database.query(
    "SELECT 1 FROM sync_batches WHERE homeCount AND state = 'read'",
  ).length > 0;

/** Watches one phone's requests for an upload that its user should have been asked about. */
export function createConsentWatch(world: World) {
  /** Signs that were there already when another phone first erased the cloud. */
  let oldSigns: Set<string> | null = null;
  let sawErasure = false;
  /** Its records when the cloud was last emptied. */
  let wiped: string[] = [];

  function noneIsBack() {
    const text = [...world.space.files.values()]
      .map(file => Buffer.from(file.bytes).toString())
      .join();
    return !wiped.some(id => text.includes(id));
  }

  return {
    erasing(signs: Iterable<string>) {
      oldSigns ??= new Set(signs);
    },
    emptied(ids: string[]) {
      wiped = ids;
    },
    agreed() {
      [oldSigns, sawErasure, wiped] = [null, false, []];
    },
    /** It may have died before it could note what it saw. */
    crashed() {
      sawErasure = false;
    },
    listed(files: CloudFile[]) {
      sawErasure ||= files.some(
        ({ name }) => isSign(name) && oldSigns?.has(name) === false,
      );
      return files;
    },
    writing(name: string) {
      if (isSign(name)) {
        world.signs.add(name);
        return;
      }
      if (sawErasure || (wiped.length && noneIsBack())) {
        world.faults.push({
          kind: 'journal came back',
          detail: `${name} went up unasked`,
        });
      }
      wiped = [];
    },
  };
}

export type ConsentWatch = ReturnType<typeof createConsentWatch>;

/** To be called once the cloud holds no batch. */
export function noteEmptied(phones: readonly Phone[]) {
  for (const phone of phones.filter(hasSynced)) {
    phone.consent.emptied(phone.records().map(record => record.id));
  }
}

/** The erasure may stop anywhere. The phone keeps its journal, and its user turns sync on again. */
export async function eraseCloud(
  world: World,
  eraser: Phone,
  phones: readonly Phone[],
) {
  const { core, database, consent } = eraser;
  const others = phones.filter(phone => phone !== eraser);
  const signsBefore = world.signs.size;
  others.filter(hasSynced).forEach(phone => phone.consent.erasing(world.signs));
  world.erasing = true;
  try {
    await eraseCloudCopy(core);
    if (world.signs.size === signsBefore) {
      world.faults.push({
        kind: 'journal came back',
        detail: 'Erasing left no sign',
      });
    }
  } catch (error) {
    if (!(error instanceof ExplainedError)) {
      throw error;
    }
  }
  world.erasing = false;
  if (!database.query('SELECT 1 FROM sync_batches').length) {
    consent.agreed();
  }
  await forgetLeftover(core, core.device.cloud.kind);
  await chooseSync(core, true);
  eraser.upload();
}
