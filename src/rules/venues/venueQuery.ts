import { VENUE_COLUMNS } from './layout';
import { isLatin, wordsOf } from './names';
import { type Match, matchWeight, WEIGHTS } from './ranking';
import { clueIn } from './sieve';
import { readSoundQuery } from './soundQuery';
import { isCommonWord } from './venueNames';

const MIN_CUISINE_LETTERS = 3;

/** What search knows of a venue. Its name and cuisine are folded. The functions may have to unpack a column. */
interface Candidate {
  name: string;
  cuisine(): string;
  sounds(): string;
}

const startsWith = (all: string[], some: string[]) =>
  some.length > 0 && some.every((word, at) => all[at] === word);

function better(a: Match | null, b: Match | null): Match | null {
  if (!a || !b) {
    return a ?? b;
  }
  const prefersB = a.partial === b.partial ? b.weight < a.weight : a.partial;
  return prefersB ? b : a;
}

/** Typed words, made ready to be tried against many venues. */
export function readVenueQuery(words: string[]) {
  const own = words.filter(word => !isCommonWord(word));
  const telling = own.length ? own : words;
  const typed = words.join('');
  const sounds = readSoundQuery(words, telling);

  function byName({ name, cuisine }: Candidate): Match | null {
    const weight = matchWeight(name, words);
    if (weight) {
      return { weight, partial: false };
    }
    const theirs = wordsOf(name);
    const cuisines = wordsOf(cuisine());
    const isFound = (word: string) =>
      (word.length < MIN_CUISINE_LETTERS
        ? theirs
        : [...theirs, ...cuisines]
      ).some(their => their.startsWith(word));
    if (
      words.every(isFound) ||
      theirs.some((_, at) => theirs.slice(at).join('').startsWith(typed))
    ) {
      return { weight: WEIGHTS.wordStarts, partial: false };
    }
    const theirOwn = theirs.filter(word => !isCommonWord(word));
    if (startsWith(words, theirs)) {
      return {
        weight: WEIGHTS.startOfTitle,
        partial: true,
        onlyBeside: !theirOwn.length,
      };
    }
    if (startsWith(own, theirOwn)) {
      return { weight: WEIGHTS.looseStartOfTitle, partial: true };
    }
    return own.length &&
      own.every(word => theirs.includes(word) || cuisines.includes(word))
      ? { weight: WEIGHTS.ownWords, partial: true }
      : null;
  }

  const [first = ''] = telling;
  // A title may start with a name that is all common words, such as "The Kitchen".
  const [opener = '', second = ''] = words;
  const opening =
    opener === first || opener.length > 3 ? opener : opener + second;
  return {
    /** A venue can match only if one of these is in that column, which is quick to tell. */
    clues: {
      name: [...new Set([first, opening])].map(text =>
        clueIn(VENUE_COLUMNS.name, text),
      ),
      cuisine:
        first.length >= MIN_CUISINE_LETTERS && isLatin(first)
          ? [clueIn(VENUE_COLUMNS.cuisine, first)]
          : [],
      sounds: sounds.clues,
    },
    match: (candidate: Candidate) =>
      better(
        byName(candidate),
        sounds.clues.length ? sounds.match(candidate.sounds()) : null,
      ),
  };
}

export type VenueQuery = ReturnType<typeof readVenueQuery>;
