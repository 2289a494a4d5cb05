import { listOf, type Sql } from '../sql';

const SHORTLIST = 60;
const LAST_LETTER = '\u{10FFFF}';

/** The names of the journal's dishes, families and cuisines, folded. */
const DISH_NAMES = `(
  SELECT spelling AS name FROM class_names WHERE spelling IS NOT NULL
  UNION ALL SELECT dishKey FROM dish_totals)`;

/** Whether any of the journal's words holds this one. Most searches are for a word's start, which is quick. */
export const isInVocabulary = async (db: Sql, word: string) =>
  !!(await db.get(
    `SELECT 1 FROM vocabulary WHERE word BETWEEN ? AND ?
     UNION ALL SELECT 1 FROM vocabulary WHERE instr(word, ?) LIMIT 1`,
    [word, word + LAST_LETTER, word],
  ));

/**
 * The journal's words that may be a slip or two from this one, nearest and most used first.
 * One that is a slip away has at most one letter that was not typed. So have many others, but
 * a slip also leaves the word's start or end as it was. Like them, `word` has no punctuation.
 */
export function wordsResembling(db: Sql, word: string): Promise<string[]> {
  const { length } = [...word];
  const start = [...word].slice(0, 3).join('');
  return db.column(
    `SELECT word FROM (
       SELECT word, uses FROM vocabulary
       UNION ALL SELECT spelling, 1 FROM class_names WHERE spelling IS NOT NULL)
     WHERE length(word) BETWEEN ? AND ? AND word NOT GLOB ? OR word BETWEEN ? AND ?
     ORDER BY length(trim(word, ?)) + abs(length(word) - ?) > 2,
       substr(word, 1, 2) <> substr(?, 1, 2) AND substr(word, -2) <> substr(?, -2), uses DESC LIMIT ?`,
    [
      length - 2,
      length + 2,
      `*[^${word}]*[^${word}]*`,
      start,
      start + LAST_LETTER,
      word,
      length,
      word,
      word,
      SHORTLIST,
    ],
  );
}

/** Those of the words that are in the name of a dish, a family or a cuisine. */
export const dishWordsAmong = (db: Sql, words: string[]) =>
  db.column<string>(
    `SELECT value FROM json_each(?) WHERE EXISTS (
       SELECT 1 FROM ${DISH_NAMES}
       WHERE instr(name, value) AND ' ' || name || ' ' GLOB '*[^a-z]' || value || '[^a-z]*')`,
    [listOf(words)],
  );

/** The names of dishes, families and cuisines with a word after `first`, or one before `second`. */
export const dishNamesWith = (db: Sql, first: string, second: string) =>
  db.column<string>(
    `SELECT name FROM ${DISH_NAMES} WHERE instr(' ' || name, ?) OR instr(name || ' ', ?) LIMIT ?`,
    [` ${first} `, ` ${second} `, SHORTLIST],
  );
