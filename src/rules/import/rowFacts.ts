import type { ImportRow } from '@/types/imports';
import type { Clock } from '@/types/platform';
import { mealDateLabel, starsLabel } from '@/utils/format';
import { dotted } from '@/utils/text';
import { mealTimeOf } from './dates';

/** One line by which a person knows a row again. */
export const rowFacts = (
  { dish, rating, time, tags }: ImportRow,
  offsetAt: Clock['utcOffsetAt'],
): string =>
  dotted(
    dish,
    rating && starsLabel(rating),
    rating && time && mealDateLabel(mealTimeOf(time, offsetAt)),
    tags.join(', '),
  );
