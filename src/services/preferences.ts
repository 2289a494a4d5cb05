import { preferencesAtom } from '@/store/atoms/preferences';
import type { Preferences } from '@/types/preferences';
import type { Core } from './core';

type Host = Pick<Core, 'device' | 'store'>;

const STORAGE_KEY = 'preferences';

export async function loadPreferences({ device, store }: Host): Promise<void> {
  const saved = await device.settings.getItem(STORAGE_KEY);
  store.set(preferencesAtom, initial => ({
    ...initial,
    distanceUnit: device.region.distanceUnit,
    ...(JSON.parse(saved ?? '{}') as Partial<Preferences>),
  }));
}

export const hasSavedPreferences = async ({ device }: Host): Promise<boolean> =>
  (await device.settings.getItem(STORAGE_KEY)) !== null;

export function updatePreferences(
  { device, store }: Host,
  changes: Partial<Preferences>,
): Promise<void> {
  const next = { ...store.get(preferencesAtom), ...changes };
  store.set(preferencesAtom, next);
  return device.settings.setItem(STORAGE_KEY, JSON.stringify(next));
}
