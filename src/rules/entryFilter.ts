import type { EntryFilter } from '@/types/search';

export const NO_FILTER: EntryFilter = {
  tagKeys: [],
  minRating: 1,
  maxRating: 5,
  fromDay: null,
  toDay: null,
  order: 'date',
};

export const limitsRating = ({ minRating, maxRating }: EntryFilter): boolean =>
  minRating > NO_FILTER.minRating || maxRating < NO_FILTER.maxRating;

export const countFilters = (filter: EntryFilter): number =>
  filter.tagKeys.length +
  Number(limitsRating(filter)) +
  Number(!!(filter.fromDay ?? filter.toDay));
