import type { TipInput } from '@/services/tips/editTip';
import { LISBON } from './lisbon';
import { TRAVELS } from './travels';

/** A made-up journal of three years: its places, company and opinions are invented. */
export const SAMPLE_PLACES = [...LISBON, ...TRAVELS];

export const SAMPLE_TIPS: TipInput[] = [
  {
    name: 'Bar Txoko Berri',
    town: 'San Sebastián',
    link: null,
    notes: 'The tortilla is gone by one.',
    tagNames: ['cheap eats'],
  },
];
