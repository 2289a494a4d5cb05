import currencyByCountry from 'country-to-currency';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { Core } from '../core';

export const currencyAt = (
  { store, device }: Core,
  place: { countryCode: string | null },
) =>
  (currencyByCountry as Record<string, string>)[place.countryCode ?? ''] ??
  store.get(preferencesAtom).lastCurrency ??
  device.region.currency;
