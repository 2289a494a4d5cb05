import type { PlaceFields } from '@/types/records';

/** The names of a place's city and country that search finds it by. */
export const areaNames = ({
  city,
}: Pick<PlaceFields, 'city' | 'countryCode'>): string[] => (city ? [city] : []);
