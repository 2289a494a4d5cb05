import countryToCurrency from 'country-to-currency';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { EntryValues } from '@/types/drafts';
import type { Core } from '../core';
import { areaAt } from '../places/ensurePlace';

const BY_COUNTRY: Record<string, string | undefined> = countryToCurrency;

/** The currency of the country, else the last one used, else the device's. */
export const currencyFor = (
  { store, device }: Core,
  countryCode: string | null,
): string | null =>
  BY_COUNTRY[countryCode ?? ''] ??
  store.get(preferencesAtom).lastCurrency ??
  device.region.currency;

export const currencyOfForm = async (
  core: Core,
  { currency, place }: Pick<EntryValues, 'currency' | 'place'>,
) =>
  currency ??
  currencyFor(core, place && (await areaAt(core, place)).countryCode);
