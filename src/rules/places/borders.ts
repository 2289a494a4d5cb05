import { iso1A2Codes } from '@rapideditor/country-coder';
import type { Point } from '@/types/geo';
import { countryName } from '../venues/areaNames';

/** The country, or a territory such as Hong Kong, whose borders hold the point. Null at sea. */
export const countryAt = ({ lat, lng }: Point): string | null =>
  // Smallest first, with codes such as the Canaries' and the EU's, which name no country.
  iso1A2Codes([lng, lat]).find(countryName) ?? null;
