import { loadFamilyTable } from '@/db/families/loadFamilyTable';
import { dishNamesWith, wordsResembling } from '@/db/search/spelling';
import type { Sql } from '@/db/sql';
import { likeliestPair, likeliestWord } from '@/rules/search/spelling';

/** "Wine" is spelt rightly, and is no slip for "wings". "Lasagna" may still mean "lasagne". */
async function isAnotherDish(typed: string, meant: string) {
  const { meanings } = await loadFamilyTable();
  const [one, other] = [meanings.get(typed), meanings.get(meant)];
  return one?.is === 'family'
    ? other?.is !== 'family' || other.family !== one.family
    : one?.is === 'cuisine';
}

/** The word of the journal that was most likely meant, or null. */
export async function respellWord(db: Sql, typed: string) {
  const meant = likeliestWord(typed, await wordsResembling(db, typed));
  return meant && !(await isAnotherDish(typed, meant)) ? meant : null;
}

/** Mends a slip that only the neighbouring word shows up, as in "pad tai". */
export async function respellPair(db: Sql, words: string[]) {
  for (let second = 1; second < words.length; second++) {
    const [one = '', other = ''] = words.slice(second - 1);
    const meant = likeliestPair(
      `${one} ${other}`,
      await dishNamesWith(db, one, other),
    );
    if (meant) {
      return [
        ...words.slice(0, second - 1),
        meant,
        ...words.slice(second + 1),
      ].join(' ');
    }
  }
  return null;
}
