import countryToCurrency from 'country-to-currency';
import { preferencesAtom } from '@/store/atoms/preferences';
import type { EntryValues } from '@/types/drafts';
import type { Core } from '../core';
import { loadBorders } from '../places/loadBorders';
import { tableOf } from './table';

const BY_COUNTRY: Record<string, string | undefined> = countryToCurrency;

/** The currency of the country, else the last one used, else the device's. */
export const currencyFor = (
  { store, device }: Core,
  countryCode: string | null,
): string | null =>
  BY_COUNTRY[countryCode ?? ''] ??
  store.get(preferencesAtom).lastCurrency ??
  device.region.currency;

/** The user's choice, else what the rest of the meal was paid in. */
export const currencyOfForm = async (
  core: Core,
  form: Pick<EntryValues, 'currency' | 'place' | 'time'>,
) =>
  form.currency ??
  (await tableOf(core.journal, form))?.currency ??
  currencyFor(core, form.place && (await loadBorders()).countryAt(form.place));

/** The currency that the form's price is read in. With no price, nothing is looked up. */
export const currencyOfPrice = (core: Core, form: EntryValues) =>
  form.price ? currencyOfForm(core, form) : null;
