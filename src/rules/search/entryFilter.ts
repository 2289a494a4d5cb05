import type { EntryFilter } from '@/types/search';

export const NO_FILTER: EntryFilter = {
  tagKeys: [],
  minRating: 1,
  maxRating: 5,
  fromDay: null,
  toDay: null,
  family: null,
  cuisine: null,
  city: null,
  order: 'date',
};

export const limitsRating = ({ minRating, maxRating }: EntryFilter): boolean =>
  minRating > NO_FILTER.minRating || maxRating < NO_FILTER.maxRating;

export const countFilters = (filter: EntryFilter): number =>
  filter.tagKeys.length +
  Number(limitsRating(filter)) +
  [
    filter.fromDay ?? filter.toDay,
    filter.family,
    filter.cuisine,
    filter.city,
  ].filter(Boolean).length;
