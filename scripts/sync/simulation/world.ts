import type { AnyRecord } from '@/types/records';
import { createCloudSpace, type StoredFile } from '../../../dev/fakes/cloud';
import { createRandom } from '../../../dev/random';
import type { FieldEdit } from './fieldOracle';

export type FaultKind =
  | 'divergence'
  | 'lost write'
  | 'delete came back'
  | 'journal came back'
  | 'false alarm';

/** What the phones of one schedule share, and what an all-seeing observer notes. */
export function createWorld(seed: number) {
  const random = createRandom(seed);
  return {
    random,
    time: Date.UTC(2026, 0),
    step: 0,
    faultRate: random.pick([0.02, 0.08, 0.2]),
    lateUploads: random.chance(0.5),
    space: createCloudSpace(),
    removed: [] as StoredFile[],
    /** The step at which each file came or went, by id. */
    changedAt: new Map<string, number>(),
    /** Every version that a user or a purge has made, on any phone. */
    written: [] as AnyRecord[],
    edits: [] as FieldEdit[],
    /** Text that was on offer on a phone when its user erased it. */
    declined: [] as { id: string; text: string }[],
    /** Records that some phone has purged. */
    purged: new Set<string>(),
    /** The names of all signs of erasure, and whether one is under way. */
    signs: new Set<string>(),
    erasing: false,
    /** Late uploads taken back in this step. That ends an erasure, of which a sync under way cannot know. */
    takenBack: [] as StoredFile[],
    faults: [] as { kind: FaultKind; detail: string }[],
    log: [] as string[],
  };
}

export type World = ReturnType<typeof createWorld>;
