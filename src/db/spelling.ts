import type { Sql } from './sql';

const SHORTLIST = 12;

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
      `${letters[0]}\u{10FFFF}`,
      letters.length,
      ...pairs,
      SHORTLIST,
    ],
  );
}
