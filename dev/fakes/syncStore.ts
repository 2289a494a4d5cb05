import type { Core } from '@/services/core';
import { createSyncStore } from '@/services/sync/syncStore';
import type { SyncStore } from '@/types/sync';
import { type CloudSpace, createFakeCloud, type FakeCloud } from './cloud';

/** A store that keeps records in memory. `cloud.behaviour` makes it delay, go offline or refuse. */
export function createFakeSyncStore(
  core: Core,
  space?: CloudSpace,
): SyncStore & { cloud: FakeCloud } {
  const cloud = createFakeCloud(core.device.files, space);
  const device = { ...core.device, cloud };
  return { ...createSyncStore({ ...core, device }), cloud };
}
