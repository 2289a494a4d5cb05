import { preferencesAtom } from '@/store/atoms/preferences';
import type { CloudKind, LeftoverCopy } from '@/types/cloud';
import type { Core } from '../core';
import { updatePreferences } from '../preferences';

const leftoversOf = ({ store }: Core) => store.get(preferencesAtom).leftovers;

const othersThan = (core: Core, kind: CloudKind) =>
  leftoversOf(core).filter(({ cloud }) => cloud !== kind);

export const leftoverIn = (core: Core, kind: CloudKind) =>
  leftoversOf(core).find(({ cloud }) => cloud === kind);

export const noteLeftover = (core: Core, copy: LeftoverCopy) =>
  updatePreferences(core, {
    leftovers: [...othersThan(core, copy.cloud), copy],
  });

export const forgetLeftover = (core: Core, kind: CloudKind) =>
  updatePreferences(core, { leftovers: othersThan(core, kind) });
