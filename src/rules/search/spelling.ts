import distance from 'damerau-levenshtein';
import Fuse from 'fuse.js';

/** A word of the journal that a typed one may have meant. */
export interface KnownWord {
  word: string;
  /** Whether it is in the name of a dish, a family or a cuisine. */
  ofDish: boolean;
}

const ONE_SLIP_FROM = 5;
const TWO_SLIPS_FROM = 7;
const ONE_IN_FIVE = { threshold: 0.2, isCaseSensitive: true };

const slips = (one: string, other: string) => distance(one, other).steps;
const letters = (word: string) => [...word].sort().join('');
const undoubled = (word: string) => word.replace(/(.)\1/g, '$1');

/** Whether the typing has a slip and is unfinished, as "carbno" is for "carbonara". */
const isOnItsWay = (typed: string, word: string) =>
  typed.length >= ONE_SLIP_FROM &&
  word.length > typed.length &&
  new Fuse([word], ONE_IN_FIVE).search(typed).length > 0;

/** How unlikely it is that `word` was meant: about the number of slips. */
function doubt(typed: string, { word, ofDish }: KnownWord): number {
  const count = slips(typed, word);
  const length = Math.max(typed.length, word.length);
  const isLong = length >= ONE_SLIP_FROM;
  if (!ofDish && !isLong) {
    return Infinity;
  }
  // The right letters in the wrong order: "stake" is nearer to "steak" than to "stale".
  if (count <= (isLong ? 2 : 1) && letters(typed) === letters(word)) {
    return 0.8;
  }
  if (count === 1) {
    return undoubled(typed) === undoubled(word) ? 0.7 : 1;
  }
  if (count === 2 && length >= TWO_SLIPS_FROM) {
    return 2;
  }
  return ofDish && isOnItsWay(typed, word) ? 2.5 : Infinity;
}

/** People search for dishes, so another word has to be clearly nearer. */
const NOT_A_DISH = 0.75;

/** The likeliest of `known`, which come most used first, or null when none is near. */
export function likeliestWord(typed: string, known: KnownWord[]) {
  const [best] = known
    .map(one => ({
      ...one,
      doubt: doubt(typed, one) + (one.ofDish ? 0 : NOT_A_DISH),
    }))
    .filter(one => one.doubt < Infinity)
    .sort((one, other) => one.doubt - other.doubt);
  return best?.word ?? null;
}

/** Two words of one of `names` that are one slip from `pair`, unless a name has the pair as typed. */
export function likeliestPair(pair: string, names: string[]): string | null {
  const pairs = names.flatMap(name =>
    name
      .split(' ')
      .flatMap((word, index, words) =>
        index ? `${words[index - 1]} ${word}` : [],
      ),
  );
  return names.some(name => name.includes(pair))
    ? null
    : (pairs.find(one => slips(pair, one) === 1) ?? null);
}
