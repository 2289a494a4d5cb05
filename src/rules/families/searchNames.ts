import type { DishClass } from '@/types/families';
import { singular } from '../search/runs';
import { isUnspaced, phraseKeys } from './nameWords';

/** How many letters of a name find it. A foreign one needs more, as there are so many of them. */
const ENOUGH = { english: 4, local: 5, unspaced: 2 };

/** The names by which search finds a family or cuisine. */
export const searchNamesOf = ({ name, localNames }: DishClass) =>
  phraseKeys([name, ...localNames]).map((phrase, index) => ({
    phrase,
    shortest: Math.min(
      (index ? phrase : singular(phrase)).length,
      ENOUGH[isUnspaced(phrase) ? 'unspaced' : index ? 'local' : 'english'],
    ),
  }));
