import { networkAtom } from '@/store/atoms/network';
import { waitingForWifiAtom } from '@/store/atoms/sync';
import type { SyncProblem, SyncProgress } from '@/types/sync';
import type { Core } from '../../core';
import { isSyncOn, runnerOf } from '../runner';
import { asProblem } from '../syncError';

const AT_ONCE = 4;
const MAX_WANTED = 60;

/** The work that moves each photo, by its id, in order of priority. */
export type Transfers = Map<string, () => Promise<SyncProblem | null>>;

export interface TransferOptions {
  onProgress?(progress: SyncProgress): void;
  /** Asked before each round. */
  carryOn?(): boolean;
}

export const mayMovePhotos = (core: Core): boolean =>
  isSyncOn(core) &&
  core.store.get(networkAtom).online &&
  !core.store.get(waitingForWifiAtom);

/** Says that a photo with no file is on screen, so that it is fetched next. */
export function wantPhoto(core: Core, id: string): void {
  const runner = runnerOf(core);
  const others = runner.wantedPhotos.filter(other => other !== id);
  runner.wantedPhotos = [id, ...others].slice(0, MAX_WANTED);
}

function takeNext(core: Core, transfers: Transfers) {
  const taken = [];
  for (const ids of [runnerOf(core).wantedPhotos, transfers.keys()]) {
    for (const id of ids) {
      const transfer = transfers.get(id);
      if (transfer && taken.length === AT_ONCE) {
        return taken;
      }
      if (transfer) {
        transfers.delete(id);
        taken.push(transfer);
      }
    }
  }
  return taken;
}

/** Runs a few at a time, those on screen first. It gives up when a whole round fails. */
export async function runTransfers(
  core: Core,
  transfers: Transfers,
  { onProgress, carryOn = () => true }: TransferOptions,
): Promise<SyncProblem | null> {
  const total = transfers.size;
  let problem: SyncProblem | null = null;
  while (transfers.size && carryOn()) {
    const results = await Promise.allSettled(
      takeNext(core, transfers).map(transfer => transfer()),
    );
    for (const result of results) {
      if (result.status === 'rejected') {
        problem = asProblem('sync.photo')(result.reason);
      } else if (result.value) {
        problem ??= result.value;
      } else {
        runnerOf(core).photosMoved += 1;
      }
    }
    if (results.every(result => result.status === 'rejected')) {
      break;
    }
    onProgress?.({ done: total - transfers.size, total });
  }
  return problem;
}
