import type { Rating } from '@/types/records';
import type { PictureName } from './pictures';
import type { SampleDish } from './types';

type Course = [
  dish: string,
  rating: Rating,
  price: number | null,
  picture?: PictureName | null,
  more?: Partial<SampleDish>,
];

/** The dishes of one sitting, some days ago, by the clock at its place. */
export const meal = (
  daysAgo: number,
  clock: string,
  companions: string[],
  ...courses: Course[]
): SampleDish[] =>
  courses.map(([dish, rating, price, picture, more], course) => ({
    dish,
    rating,
    daysAgo,
    clock,
    course,
    companions,
    price: price ?? undefined,
    pictures: picture ? [picture] : [],
    ...more,
  }));

export const tagged = (...tags: string[]) => ({ tags });
