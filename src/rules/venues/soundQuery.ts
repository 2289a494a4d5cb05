import { VENUE_COLUMNS } from './layout';
import { type Match, WEIGHTS } from './ranking';
import { clueIn } from './sieve';
import { type Language, LANGUAGES, soundOf } from './sounds';

/** Fewer letters than these turn up by chance. */
const LETTERS = { ofWord: 3, inside: 4, ofLead: 5 };
const LATIN_WORDS = /^(?=.*[a-z])[ -~]+$/;

function hear(words: string[], telling: string[], language: Language) {
  const sound = (some: string[]) => soundOf(some.join(''), language);
  // A first word as short as "Da" says nothing until the next is added.
  const leads = telling
    .slice(0, LETTERS.ofLead)
    .map((_, at) => sound(telling.slice(0, at + 1)));
  return {
    language,
    whole: sound(words),
    parts: words.map(word => sound([word])),
    own: sound(telling),
    lead: leads.find(lead => lead.length >= LETTERS.ofLead),
  };
}

type Heard = ReturnType<typeof hear>;

function fullWeight(sound: string, { whole, parts }: Heard): number {
  if (sound.startsWith(whole)) {
    return sound === whole ? WEIGHTS.sameSound : WEIGHTS.wordStarts;
  }
  if (whole.length < LETTERS.inside) {
    return Infinity;
  }
  if (sound.endsWith(whole)) {
    return WEIGHTS.wordStarts;
  }
  const isInside = (part: string) =>
    part.length >= LETTERS.ofWord && sound.includes(part);
  return isInside(whole) || parts.every(isInside) ? WEIGHTS.inside : Infinity;
}

/** The rest of a guidebook's name is often a translation, as in "Chongqing Noodle House". */
function partialWeight(sound: string, { own, lead }: Heard): number {
  if (sound === own || sound === lead) {
    return WEIGHTS.startOfTitle;
  }
  return lead && (sound.includes(own) || sound.startsWith(lead))
    ? WEIGHTS.ownWords
    : Infinity;
}

function cluesOf({ language, whole, parts, own, lead }: Heard): string[] {
  if (whole.length < LETTERS.inside) {
    return [language + whole, ` ${whole}`];
  }
  // The ends of a part may merge with the words around it.
  return [(parts.length > 1 && (lead ?? own).slice(1, -1)) || own || whole];
}

/** Latin words as they would sound in each language. `telling` leaves out the common ones. */
export function readSoundQuery(words: string[], telling: string[]) {
  const heard = LATIN_WORDS.test(words.join(''))
    ? LANGUAGES.map(language => hear(words, telling, language))
    : [];
  return {
    clues: heard.flatMap(query =>
      cluesOf(query).map(text => ({
        ...clueIn(VENUE_COLUMNS.sounds, text),
        language: query.language,
      })),
    ),

    /** `sounds` is the language's capital, then the sound of each spelling, with spaces between. */
    match(sounds: string): Match | null {
      const query =
        sounds && heard.find(({ language }) => sounds.startsWith(language));
      if (!query) {
        return null;
      }
      const theirs = sounds.slice(1).split(' ');
      const full = Math.min(...theirs.map(sound => fullWeight(sound, query)));
      const partial = full === Infinity;
      const weight = partial
        ? Math.min(...theirs.map(sound => partialWeight(sound, query)))
        : full;
      return weight === Infinity ? null : { weight, partial, bySound: true };
    },
  };
}
