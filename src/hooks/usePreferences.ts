import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { updatePreferences } from '@/services/preferences';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { Preferences } from '@/types/preferences';
import { useCore } from './useCore';
import { useFeedback } from './useFeedback';

export function usePreference<Name extends keyof Preferences>(name: Name) {
  return useAtomValue(
    useMemo(() => atom(get => get(preferencesAtom)[name]), [name]),
  );
}

export function useUpdatePreferences() {
  const core = useCore();
  const { attempt } = useFeedback();
  return (changes: Partial<Preferences>) =>
    attempt('That setting could not be saved.', () =>
      updatePreferences(core, changes),
    );
}
