import type { Sql } from './sql';

const SHORTLIST = 12;
const LAST_LETTER = '\u{10FFFF}';

/** Whether any of the journal's words holds this one. Most searches are for a word's start, which is quick. */
export const isInVocabulary = async (db: Sql, word: string) =>
  !!(await db.get(
    `SELECT 1 FROM vocabulary WHERE word BETWEEN ? AND ?
     UNION ALL SELECT 1 FROM vocabulary WHERE instr(word, ?) LIMIT 1`,
    [word, word + LAST_LETTER, word],
  ));

/** The journal's words with the same first letter, about the same length and the most letter pairs in common. */
export function wordsResembling(db: Sql, word: string): Promise<string[]> {
  const letters = [...word];
  const pairs = letters
    .slice(1)
    .map((letter, index) => letters[index] + letter);
  const shared = pairs.map(() => '(instr(word, ?) > 0)').join(' + ');
  return db.column(
    `SELECT word FROM vocabulary
     WHERE word BETWEEN ? AND ? AND abs(length(word) - ?) <= 2
     ORDER BY ${shared} DESC, uses DESC LIMIT ?`,
    [
      `${letters[0]}`,
      letters[0] + LAST_LETTER,
      letters.length,
      ...pairs,
      SHORTLIST,
    ],
  );
}
