import { isBreak, wordsOf } from './names';

/** Within a walk, how well the name matches counts for more than the distance. */
const WALK_METRES = 1000;

/** A venue this close is offered on the strength of a title's first words alone. */
export const BESIDE_METRES = 150;

export const WEIGHTS = {
  exact: 1,
  sameSound: 1.5,
  wholeWords: 3,
  /** The text starts with the name, and goes on. */
  startOfTitle: 5,
  wordStarts: 6,
  /** The same, once words such as "café" are left out of both. */
  looseStartOfTitle: 12,
  inside: 15,
  /** The name has only those of the words that say something. */
  ownWords: 20,
};

export interface Match {
  weight: number;
  /** Some of the typed words are not in the venue. */
  partial: boolean;
  /** It says too little to be offered from beyond `BESIDE_METRES`. */
  onlyBeside?: boolean;
  bySound?: boolean;
}

function partWeight(name: string, part: string): number {
  let weight = Infinity;
  for (let at = name.indexOf(part); at >= 0; at = name.indexOf(part, at + 1)) {
    if (!isBreak(name.charAt(at - 1))) {
      weight = Math.min(weight, WEIGHTS.inside);
    } else if (isBreak(name.charAt(at + part.length))) {
      return WEIGHTS.wholeWords;
    } else {
      weight = WEIGHTS.wordStarts;
    }
  }
  return weight;
}

/** How loosely a folded name matches, from 1 for the same words. Null when a word is missing. */
export function matchWeight(name: string, query: string[]): number | null {
  let weight = WEIGHTS.wholeWords;
  for (const part of query) {
    weight = Math.max(weight, partWeight(name, part));
  }
  if (weight === WEIGHTS.wholeWords) {
    return wordsOf(name).join(' ') === query.join(' ') ? WEIGHTS.exact : weight;
  }
  return weight === Infinity ? null : weight;
}

/** Matches are listed by this, lowest first. With no weight it is the best possible that far away. */
export const matchCost = (metres: number, weight = WEIGHTS.exact): number =>
  (metres + WALK_METRES) * weight;
