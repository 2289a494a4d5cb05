import type { SyncStore } from '@/types/sync';
import type { Core } from '../core';
import { pull } from './pull';
import { push } from './push';

/** The one store, over the batch files of whichever cloud the device has. */
export const createSyncStore = (core: Core): SyncStore => ({
  pull: since => pull(core, since),
  push: changes => push(core, changes),
});
