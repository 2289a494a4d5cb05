import { unspaced, wordsOf } from './names';
import { matchWeight, WEIGHTS } from './ranking';
import { type Language, LANGUAGES, soundOf } from './sounds';
import { isCommonWord } from './venueNames';

/** Fewer letters than these turn up by chance. */
const LETTERS = { ofCuisine: 3, insideSound: 4, ofPartSound: 5 };
const LATIN_WORDS = /^[ -~]+$/;

/** What search knows of a venue. Its name and cuisine are folded. */
export interface Candidate {
  name: string;
  cuisine: string;
  /** The language's capital, then the sound of each spelling, with spaces between. */
  sounds: string;
}

export interface Match {
  weight: number;
  /** Some of the typed words are not in the venue. */
  partial: boolean;
  /** It says too little to be offered from further than across the street. */
  onlyBeside?: boolean;
  bySound?: boolean;
}

const longest = (words: string[]) =>
  words.reduce((a, b) => (b.length > a.length ? b : a), '');

function soundWeight(sound: string, whole: string, parts: string[]) {
  if (sound === whole) {
    return WEIGHTS.sameSound;
  }
  if (sound.startsWith(whole)) {
    return WEIGHTS.wordStarts;
  }
  if (whole.length < LETTERS.insideSound) {
    return Infinity;
  }
  if (sound.endsWith(whole)) {
    return WEIGHTS.wordStarts;
  }
  return sound.includes(whole) ||
    parts.every(part => part.length > 2 && sound.includes(part))
    ? WEIGHTS.inside
    : Infinity;
}

/** Typed words, made ready to be tried against many venues. */
export function readVenueQuery(words: string[]) {
  const own = words.filter(word => !isCommonWord(word));
  const telling = own.length ? own : words;
  const [first = ''] = telling;
  // A title may start with a name that is all common words, such as "The Kitchen".
  const [opener = '', second = ''] = words;
  const opening =
    opener === first || opener.length > 3 ? opener : opener + second;
  const typed = words.join('');
  const languages =
    LATIN_WORDS.test(typed) && /[a-z]/.test(typed) ? LANGUAGES : [];
  const heard = new Map(
    languages.map(language => {
      const sound = (text: string) => soundOf(text, language);
      // A first word as short as "Da" says nothing until the next is added.
      const leads = telling.map((_, at) =>
        sound(telling.slice(0, at + 1).join('')),
      );
      return [
        language,
        {
          whole: sound(typed),
          parts: words.map(sound),
          own: leads.at(-1) ?? '',
          lead: leads.find(lead => lead.length >= LETTERS.ofPartSound),
        },
      ];
    }),
  );

  function byName({ name, cuisine }: Candidate): Match | null {
    const weight =
      matchWeight(name, words) ??
      (unspaced(name).startsWith(typed) ? WEIGHTS.wordStarts : null);
    if (weight) {
      return { weight, partial: false };
    }
    const theirs = wordsOf(name);
    const cuisines = wordsOf(cuisine);
    const isFound = (word: string) =>
      theirs.some(their => their.startsWith(word)) ||
      (word.length >= LETTERS.ofCuisine &&
        cuisines.some(each => each.startsWith(word)));
    if (
      words.every(isFound) ||
      theirs.some((_, at) => theirs.slice(at).join('').startsWith(typed))
    ) {
      return { weight: WEIGHTS.wordStarts, partial: false };
    }
    const startsWith = (all: string[], some: string[]) =>
      some.length > 0 && some.every((word, at) => all[at] === word);
    const theirOwn = theirs.filter(word => !isCommonWord(word));
    if (startsWith(words, theirs) || startsWith(own, theirOwn)) {
      return {
        weight: WEIGHTS.startOfTitle,
        partial: true,
        onlyBeside: !theirOwn.length,
      };
    }
    const isWholeWord = (word: string) =>
      theirs.includes(word) || cuisines.includes(word);
    return own.length && own.every(isWholeWord)
      ? { weight: WEIGHTS.ownWords, partial: true }
      : null;
  }

  function bySound(sounds: string): Match | null {
    const query = heard.get(sounds.charAt(0) as Language);
    if (!query) {
      return null;
    }
    const theirs = sounds.slice(1).split(' ');
    const weight = Math.min(
      ...theirs.map(sound => soundWeight(sound, query.whole, query.parts)),
    );
    if (weight < Infinity) {
      return { weight, partial: false, bySound: true };
    }
    // The rest of a guidebook's name is often a translation, as in "Liqun Roast Duck".
    const { own: ownSound, lead } = query;
    const partWeight = theirs.some(
      sound => sound === ownSound || (words.length > 1 && sound === lead),
    )
      ? WEIGHTS.startOfTitle
      : lead &&
        theirs.some(
          sound => sound.includes(ownSound) || sound.startsWith(lead),
        ) &&
        WEIGHTS.ownWords;
    return partWeight
      ? { weight: partWeight, partial: true, bySound: true }
      : null;
  }

  return {
    /** A venue can match only if one of these is in that column, which is quick to tell. */
    clues: {
      name: [...new Set([first, opening])],
      cuisine: first.length >= LETTERS.ofCuisine ? [first] : [],
      sounds: [...heard].map(([language, { lead, own: ownSound, parts }]) => ({
        language,
        // Its ends may merge with the words around it.
        clue:
          (parts.length > 1 ? (lead ?? ownSound).slice(1, -1) : ownSound) ||
          longest(parts),
      })),
    },
    match(candidate: Candidate): Match | null {
      const named = byName(candidate);
      const sounded =
        named?.weight === WEIGHTS.exact ? null : bySound(candidate.sounds);
      if (!named || !sounded) {
        return named ?? sounded;
      }
      if (named.partial !== sounded.partial) {
        return named.partial ? sounded : named;
      }
      return sounded.weight < named.weight ? sounded : named;
    },
  };
}

export type VenueQuery = ReturnType<typeof readVenueQuery>;
