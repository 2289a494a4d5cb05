import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { locate } from '@/services/location';
import { locationAccessAtom, positionAtom } from '@/store/atoms/location';
import { useCore } from './useCore';

export function usePosition() {
  const core = useCore();
  return {
    position: useAtomValue(positionAtom),
    access: useAtomValue(locationAccessAtom),
    /** Gets a fresh fix, asking for permission if that has never been asked. */
    refresh: useCallback(() => locate(core, { ask: true }), [core]),
  };
}
