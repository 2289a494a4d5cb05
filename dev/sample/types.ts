import type { Point } from '@/types/geo';
import type { Rating } from '@/types/records';
import type { PictureName } from './pictures';

export interface SampleDish {
  dish: string;
  rating: Rating;
  daysAgo?: number;
  notes?: string;
  tags?: string[];
  price?: number;
  kcal?: number;
  pictures?: PictureName[];
}

export interface SamplePlace extends Point {
  name: string;
  currency?: string;
  notes?: string;
  tags?: string[];
  /** With none, it is a place to try. */
  dishes: SampleDish[];
}
