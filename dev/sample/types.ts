import type { Point } from '@/types/geo';
import type { Rating } from '@/types/records';
import type { PictureName } from './pictures';

export interface SampleDish {
  dish: string;
  rating: Rating;
  daysAgo?: number;
  /** `HH:mm` at the place. Left out, it was lunch. */
  clock?: string;
  /** How many dishes of its meal came before it. */
  course?: number;
  companions?: string[];
  notes?: string;
  tags?: string[];
  price?: number;
  kcal?: number;
  pictures?: PictureName[];
}

export interface SamplePlace extends Point {
  name: string;
  latinName?: string;
  category?: string;
  cuisine?: string;
  home?: boolean;
  favourite?: boolean;
  currency?: string;
  notes?: string;
  tags?: string[];
  /** With none, it is a place to try. */
  dishes: SampleDish[];
}
