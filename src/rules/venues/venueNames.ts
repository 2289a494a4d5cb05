import { nameWords } from './names';

const SMALL_WORDS = new Set(
  nameWords('the and la le les il el o a da de e et y'),
);

export const VENUE_KINDS = new Set(
  nameWords(`
  restaurant restaurante ristorante restoran cafe caffe cafeteria coffee bar pub bistro bistrot
  brasserie trattoria osteria pizzeria taverna taberna tavern tasca cervejaria cerveceria cantina
  taqueria izakaya diner bakery boulangerie patisserie pastelaria pasteleria pasticceria panaderia
  gelateria steakhouse`),
);

/** Guidebooks add these to a name, or translate them, and signs leave them out. */
const DESCRIPTIONS = new Set(
  nameWords(`
  of at in by du del di do dos das no ta to tou dr house shop store kitchen grill deli eatery
  pizza burger sushi ramen soba udon tonkatsu tempura noodle noodles dumpling dumplings hotpot
  bbq roast fried duck chicken beef pork seafood tea honten honke`),
);

/** Whether many unrelated venues have this folded word in their name. */
export const isCommonWord = (word: string): boolean =>
  SMALL_WORDS.has(word) || VENUE_KINDS.has(word) || DESCRIPTIONS.has(word);

/** The name without a branch or a slogan: "Obicà - Duomo" is signed "Obicà". */
export const signedName = (name: string): string =>
  name.split(/\s[-–|]\s|\s?\(/)[0] || name;

/** A name's words for what kind of venue it is, and the words that are its own. */
export function nameParts(name: string) {
  const all = nameWords(name);
  const telling = all.filter(word => !SMALL_WORDS.has(word));
  const own = telling.filter(word => !VENUE_KINDS.has(word));
  return {
    kinds: telling.filter(word => VENUE_KINDS.has(word)),
    own: own.length ? own : all,
  };
}

function signsAgree(a: string, b: string): boolean {
  const [mine, theirs] = [nameParts(a), nameParts(b)];
  return (
    mine.own.length > 0 &&
    mine.own.join('') === theirs.own.join('') &&
    (!mine.kinds.length ||
      !theirs.kinds.length ||
      mine.kinds.some(kind => theirs.kinds.includes(kind)))
  );
}

/**
 * "Ramiro" may be "Cervejaria Ramiro" and "Obicà" may be "Obicà - Duomo", but "Café Roma"
 * is not "Pizzeria Roma", nor is one named branch another.
 */
export const namesAgree = (a: string, b: string): boolean =>
  signsAgree(a, b) ||
  signsAgree(signedName(a), b) ||
  signsAgree(a, signedName(b));
