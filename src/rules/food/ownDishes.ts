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
/** A name that the table has needs a photo of nearly the same plate to win by its look alone. */
const LISTED_NAME = 0.015;
/**
 * How many times the table's vote for a dish counts again once it is logged. A better fit adds
 * little: dishes that the table confuses look alike too, and most of them are not logged.
 */
const TABLE_VOTE = { atEvenFit: 10, sharpness: 6 };
const SAME_PLACE = 7;
/** How much it counts when the table's best dish is more like the new photo than like the old ones. */
const TABLE_DISSENT = 0.45;

function oddsOf(own: OwnDish, study: PhotoStudy): number {
  const { look, tableLook, guesses, foodShare } = study;
  const general = own.listed && (own.listed.kindOf ?? own.listed.name);
  const vote = guesses.find(guess => guess.general === general)?.confidence;

  function oddsFrom(known: Look) {
    const dissent = likeness(tableLook, look) - likeness(tableLook, known);
    const lead = likeness(look, known) - TABLE_DISSENT * dissent - EVEN_FIT;
    const byLook = (own.listed ? LISTED_NAME : 1) * Math.exp(SHARPNESS * lead);
    const boost = TABLE_VOTE.atEvenFit * Math.exp(TABLE_VOTE.sharpness * lead);
    return foodShare * (byLook + boost * (vote ?? 0));
  }
  return Math.max(
    oddsFrom(own.nearest),
    oddsFrom(meanLook(own.latest)),
    own.here.length ? SAME_PLACE * oddsFrom(meanLook(own.here)) : 0,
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
