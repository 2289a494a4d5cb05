import { cloudOfKind } from '@/rules/sync/clouds';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { CloudKind, LeftoverCopy } from '@/types/cloud';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';
import { chosenCloud } from './runner';

const leftoversOf = ({ store }: Core) => store.get(preferencesAtom).leftovers;

const othersThan = (core: Core, kind: CloudKind) =>
  leftoversOf(core).filter(({ cloud }) => cloud !== kind);

export const leftoverIn = (core: Core, kind: CloudKind) =>
  leftoversOf(core).find(({ cloud }) => cloud === kind);

export const noteLeftover = (core: Core, copy: LeftoverCopy) =>
  updatePreferences(core, {
    leftovers: [...othersThan(core, copy.cloud), copy],
  });

/** Nothing more is wanted of a cloud that is not in use, so the device signs out of it. */
export async function forgetLeftover(core: Core, kind: CloudKind) {
  const cloud = cloudOfKind(core.device, kind);
  await updatePreferences(core, { leftovers: othersThan(core, kind) });
  if (cloud !== chosenCloud(core)) {
    await cloud.signOut?.();
  }
}
