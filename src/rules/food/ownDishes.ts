import type {
  Dish,
  DishGuess,
  FoodGuess,
  Look,
  PhotoStudy,
} from '@/types/food';
import { uniqueBy } from '@/utils/collections';
import {
  asFoodGuess,
  isConfident,
  MAX_GUESSES,
  servingCalories,
  WORTH_OFFERING_FROM,
} from './foodGuess';
import { likeness, meanLook } from './likeness';

/** A dish from the journal that may be in the photo. */
export interface OwnDish {
  name: string;
  kcal: number | null;
  /** The row of the table that has this name. */
  listed: Dish | null;
  /** Its photo that is most like the new one. */
  nearest: Look;
  latest: Look[];
  /** Its latest photos from the place of the new one. */
  here: Look[];
}

/** The fit at which a person's own dish is as likely as the whole table. */
const EVEN_FIT = 0.63;
const SHARPNESS = 25;
const SAME_PLACE_BONUS = 0.08;
/** How much it counts when the table also sees a dish of that name. */
const TABLE_SUPPORT = 300;
/** A name that the table has and does not see in the photo starts well behind one that it lacks. */
const UNSEEN_NAME = 0.05;
/** How much it counts when the table's best dish is more like the new photo than like the old ones. */
const TABLE_DISSENT = 0.45;

function oddsOf(own: OwnDish, study: PhotoStudy): number {
  const { look, tableLook, guesses, foodShare } = study;
  const fitTo = (known: Look) =>
    likeness(look, known) -
    TABLE_DISSENT * (likeness(tableLook, look) - likeness(tableLook, known));
  const fit = Math.max(
    fitTo(own.nearest),
    fitTo(meanLook(own.latest)),
    own.here.length ? fitTo(meanLook(own.here)) + SAME_PLACE_BONUS : -1,
  );
  const general = own.listed && (own.listed.kindOf ?? own.listed.name);
  const support = guesses.find(guess => guess.general === general);
  return (
    foodShare *
    ((own.listed ? UNSEEN_NAME : 1) +
      TABLE_SUPPORT * (support?.confidence ?? 0)) *
    Math.exp(SHARPNESS * (fit - EVEN_FIT))
  );
}

/**
 * Lets a person's own dishes compete with the table's. The table's best is always among the
 * answers, and stays first if it is sure while several own dishes split their vote.
 */
export function withOwnDishes(study: PhotoStudy, dishes: OwnDish[]): FoodGuess {
  const tableBest = asFoodGuess(study.guesses);
  const unclaimed = new Map(study.guesses.map(guess => [guess.dish, guess]));
  const weighed = dishes
    .map(own => ({ own, odds: oddsOf(own, study) }))
    .sort((a, b) => b.odds - a.odds);
  const total = weighed.reduce((sum, { odds }) => sum + odds, 1);
  const sureKcal = isConfident(tableBest) ? tableBest.kcal : null;

  const remembered = weighed.map(({ own, odds }): DishGuess => {
    const { name, kcal, listed } = own;
    const claimed = unclaimed.get(listed?.name ?? '');
    unclaimed.delete(listed?.name ?? '');
    return {
      dish: name,
      kcal: kcal ?? (listed ? servingCalories(listed) : sureKcal),
      confidence: odds + (claimed?.confidence ?? 0),
      eaten: own.here.length ? 'here' : 'before',
    };
  });
  const ranked = [...remembered, ...unclaimed.values()]
    .map(guess => ({ ...guess, confidence: guess.confidence / total }))
    .sort((a, b) => b.confidence - a.confidence);

  if (
    !unclaimed.has(tableBest.dish) ||
    tableBest.confidence < WORTH_OFFERING_FROM
  ) {
    return asFoodGuess(ranked);
  }
  const offered = ranked.filter(
    guess => guess.confidence >= WORTH_OFFERING_FROM,
  );
  const leaders =
    isConfident(tableBest) && !ranked.some(isConfident)
      ? [tableBest]
      : [
          ...offered.slice(0, MAX_GUESSES - 1),
          { ...tableBest, confidence: WORTH_OFFERING_FROM },
        ];
  return asFoodGuess(uniqueBy([...leaders, ...ranked], guess => guess.dish));
}
