import { foldText } from '@/utils/fold';

const BREAKS = /[\s,.:;!?&+/|()"“”«»·、。・「」–—-]+/;

/** Whether a word may start or end beside this character. An empty one is the name's edge. */
export const isBreak = (character: string): boolean =>
  !(character >= 'a' && character <= 'z') &&
  (!character || BREAKS.test(character));

/** The words of a folded name. Punctuation is dropped, unless there is nothing else. */
export function wordsOf(folded: string): string[] {
  const words = folded.split(BREAKS).filter(Boolean);
  return words.length ? words : (folded.match(/\S+/g) ?? []);
}

/** So that "timeout" is found in "Time Out". */
export const unspaced = (text: string): string => text.replace(/[ -]/g, '');

export const NON_LATIN_LETTERS = /[^\P{L}\p{Script=Latin}\p{Script=Common}]/gu;

export const isLatin = (name: string): boolean =>
  !name.match(NON_LATIN_LETTERS);

export const nameWords = (name: string): string[] => wordsOf(foldText(name));

/** Names with the same key are the same name, however they are spaced and accented. */
export const nameKey = (name: string): string => nameWords(name).join('');

/** As `nameKey`, and "St Louis" is "Saint Louis". */
export const cityKey = (name: string): string =>
  nameWords(name)
    .map(word => (word === 'saint' || word === 'sankt' ? 'st' : word))
    .join('');
